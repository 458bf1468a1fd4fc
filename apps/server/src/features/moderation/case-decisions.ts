import { ApiError } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { and, desc, eq } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import type { Services } from '../../services';
import { lockUsers } from '../accounts/locks';
import { cases } from '../safety/tables';
import { changeWords } from '../screening/word-changes';
import { findCase } from './case-view';
import { isRepeat, logAction } from './log';
import { penalise } from './penalties';
import { phraseToAllow } from './quoted-phrase';

export function decisionRoutes(api: Api, { files, reportables, transact, wordList }: Services): void {
  api.handle(consoleRoutes.decideCase, async (_, { caller, params, body }) => {
    const { remove, penalty, reason, allow, clientId } = body;
    const inForce = await wordList.current();
    return transact(async (work) => {
      if (await isRepeat(work, caller, clientId)) return DONE;
      const summary = await findCase(work.db, params.id);
      const { id, authorId, targetType, targetId } = summary;
      if (remove && summary.refusalsOnly)
        throw ApiError.atField(
          'invalid_input',
          'remove',
          'Refused text was never sent, so there is nothing to remove.',
        );
      await lockUsers(work, authorId);
      const decided = await work.db
        .update(cases)
        .set({ state: remove || penalty ? 'actioned' : 'dismissed', removed: remove, decidedAt: work.now })
        .where(and(eq(cases.id, id), eq(cases.state, 'open')))
        .returning();
      if (decided.length === 0)
        throw new ApiError('wrong_state', { message: 'This case has already been decided.' });

      const about = { userId: authorId, caseId: id, clientId };
      if (remove) await reportables[targetType]?.setRemoved(work, targetId, true);
      if (remove || !penalty) await logAction(work, caller, remove ? 'remove' : 'dismiss', about);
      if (penalty) await penalise(work, files, caller, { ...about, penalty, reason });
      if (allow) {
        await changeWords(work, await phraseToAllow(work.db, inForce, summary, allow));
        await logAction(work, caller, 'change_words', about);
      }
      return DONE;
    });
  });

  api.write(consoleRoutes.undoRemoval, async (work, { caller, params }) => {
    const { id, authorId, targetType, targetId } = await findCase(work.db, params.id);
    await lockUsers(work, authorId);
    const removals = and(
      eq(cases.targetType, targetType),
      eq(cases.targetId, targetId),
      eq(cases.removed, true),
    );
    const removers = await work.db
      .select({ id: cases.id })
      .from(cases)
      .where(removals)
      .orderBy(desc(cases.decidedAt));
    found(
      removers.filter((remover) => remover.id === id),
      'This case has no removal to undo.',
    );
    if (removers[0]?.id !== id)
      throw new ApiError('wrong_state', {
        message: 'A later case removed this too. Restore it from that one.',
      });
    // The item comes back whole, so no earlier case may go on saying that it is removed.
    await work.db.update(cases).set({ removed: false }).where(removals);
    await reportables[targetType]?.setRemoved(work, targetId, false);
    await logAction(work, caller, 'restore', { userId: authorId, caseId: id });
    return DONE;
  });
}
