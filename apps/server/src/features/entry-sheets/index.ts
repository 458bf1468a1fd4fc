import { ApiError, type Message, routes } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { found, only } from '../../platform/database/queries';
import type { Target } from '../safety/cases';
import { deliverOne, findSent } from '../threads/delivery';
import { lockStudentAndWorker } from '../threads/pairing';
import { draftOf } from '../threads/sending';
import { messages } from '../threads/tables';
import { changeMessages } from '../threads/writing';
import { entrySheets } from './tables';

const THINGS = 'Entry sheet corrections';

const itself = ({ id }: Message): Target => ({ type: 'message', id });

export const entrySheetCorrection: Feature = {
  routes(api) {
    api.write(
      routes.requestCorrection,
      async (work, { caller, params, body }) => {
        const { studentId } = await lockStudentAndWorker(work, params.id, caller.id, THINGS);
        if (studentId !== caller.id)
          throw new ApiError('not_allowed', { message: 'Only the student asks for a correction.' });
        const draft = draftOf(params.id, caller.id, body);
        const [repeated] = await findSent(work, [draft]);
        if (repeated) return repeated;
        const sheet = only(
          await work.db.insert(entrySheets).values({ threadId: params.id, studentId }).returning(),
        );
        return deliverOne(work, { ...draft, kind: 'entry_sheet', entrySheetId: sheet.id });
      },
      itself,
    );

    api.write(
      routes.returnCorrection,
      async (work, { caller, params, body }) => {
        const isIt = eq(entrySheets.id, params.id);
        const { id, threadId } = found(await work.db.select().from(entrySheets).where(isIt));
        const { workerId } = await lockStudentAndWorker(work, threadId, caller.id, THINGS);
        if (workerId !== caller.id)
          throw new ApiError('not_allowed', { message: 'Only the working person returns a correction.' });
        const draft = draftOf(threadId, caller.id, body);
        const [repeated] = await findSent(work, [draft]);
        if (repeated) return repeated;

        const returned = await work.db
          .update(entrySheets)
          .set({ state: 'returned' })
          .where(and(isIt, eq(entrySheets.state, 'requested')))
          .returning();
        if (returned.length === 0)
          throw new ApiError('wrong_state', { message: 'This entry sheet has already been returned.' });
        await changeMessages(work, eq(messages.entrySheetId, id));
        return deliverOne(work, { ...draft, kind: 'correction', entrySheetId: id });
      },
      itself,
    );
  },
};
