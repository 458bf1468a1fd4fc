import { ApiError, LIMITS } from '@alumni/contract';
import { type CaseSummary, consoleRoutes } from '@alumni/contract/console';
import { and, desc, eq, gt, isNull, lt, type SQL } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import type { Services } from '../../services';
import { lockUsers } from '../accounts/locks';
import { downloadOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { type CaseRow, cases, reports, snapshots } from '../safety/tables';
import { type MessageRow, messages } from '../threads/tables';
import { viewMessages } from '../threads/view';
import { submissions } from '../verification/tables';
import { logAction } from './log';
import { penalise } from './penalties';

// All of a private chat that a case opens to moderators.
const MESSAGES_EACH_SIDE = 10;

const isOpen = eq(cases.state, 'open');
const inQueue = (queue: 'reported' | 'flagged'): SQL | undefined => and(isOpen, eq(cases[queue], true));

export function summaryOf(row: CaseRow): CaseSummary {
  return { ...row, openedAt: row.openedAt.toISOString() };
}

async function findCase(db: Db, id: string): Promise<CaseRow> {
  return found(await db.select().from(cases).where(eq(cases.id, id)));
}

async function messagesAround(db: Db, { targetType, targetId }: CaseRow): Promise<MessageRow[]> {
  const [target] =
    targetType === 'message' ? await db.select().from(messages).where(eq(messages.id, targetId)) : [];
  if (!target) return [];
  const inThread = eq(messages.threadId, target.threadId);
  const before = await db
    .select()
    .from(messages)
    .where(and(inThread, lt(messages.sentAt, target.sentAt)))
    .orderBy(desc(messages.sentAt))
    .limit(MESSAGES_EACH_SIDE);
  const after = await db
    .select()
    .from(messages)
    .where(and(inThread, gt(messages.sentAt, target.sentAt)))
    .orderBy(messages.sentAt)
    .limit(MESSAGES_EACH_SIDE);
  return [...before.reverse(), target, ...after];
}

export function caseRoutes(api: Api, services: Services): void {
  api.handle(consoleRoutes.countQueues, async ({ db }) => ({
    verification: await db.$count(submissions, isNull(submissions.decidedAt)),
    reported: await db.$count(cases, inQueue('reported')),
    flagged: await db.$count(cases, inQueue('flagged')),
  }));

  api.handle(consoleRoutes.listCases, async ({ db }, { query }) => ({
    items: (
      await db
        .select()
        .from(cases)
        .where(inQueue(query.queue))
        .orderBy(desc(cases.severity), cases.openedAt, cases.id)
        .limit(LIMITS.maxPageSize)
    ).map(summaryOf),
  }));

  api.handle(consoleRoutes.getCase, async (reading, { caller, params }) => {
    const { db } = reading;
    const row = await findCase(db, params.id);
    await logAction(reading, caller, 'open_case', row.authorId);
    return {
      ...summaryOf(row),
      snapshots: await db
        .select()
        .from(snapshots)
        .where(eq(snapshots.caseId, row.id))
        .orderBy(snapshots.takenAt),
      reports: await db.select().from(reports).where(eq(reports.caseId, row.id)).orderBy(reports.createdAt),
      around: await viewMessages(db, await messagesAround(db, row)),
    };
  });

  api.handle(consoleRoutes.getCaseFile, async (reading, { caller, params }) => {
    const around = await messagesAround(reading.db, await findCase(reading.db, params.id));
    const fileId = found(
      around.flatMap(({ id, attachmentId }) => (id === params.messageId && attachmentId) || []),
    );
    const file = found(await reading.db.select().from(files).where(eq(files.id, fileId)));
    await logAction(reading, caller, 'open_attachment', file.ownerId);
    return downloadOf(services.files, file);
  });

  api.write(consoleRoutes.decideCase, async (work, { caller, params, body: { remove, penalty, reason } }) => {
    const { id, authorId, targetType, targetId } = await findCase(work.db, params.id);
    await lockUsers(work, authorId);
    const state = remove || penalty ? 'actioned' : 'dismissed';
    const decided = await work.db
      .update(cases)
      .set({ state, removed: remove, decidedAt: work.now })
      .where(and(eq(cases.id, id), isOpen))
      .returning();
    if (decided.length === 0)
      throw new ApiError('wrong_state', { message: 'This case has already been decided.' });

    if (remove) await services.reportables[targetType]?.setRemoved(work, targetId, true);
    if (remove || !penalty) await logAction(work, caller, remove ? 'remove' : 'dismiss', authorId);
    if (penalty)
      await penalise(work, services.files, caller, { userId: authorId, penalty, reason, caseId: id });
    return DONE;
  });

  api.write(consoleRoutes.undoRemoval, async (work, { caller, params }) => {
    const { authorId, targetType, targetId } = found(
      await work.db
        .update(cases)
        .set({ removed: false })
        .where(and(eq(cases.id, params.id), eq(cases.removed, true)))
        .returning(),
    );
    await services.reportables[targetType]?.setRemoved(work, targetId, false);
    await logAction(work, caller, 'restore', authorId);
    return DONE;
  });
}
