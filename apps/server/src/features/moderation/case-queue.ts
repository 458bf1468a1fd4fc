import { LIMITS } from '@alumni/contract';
import { type CaseQueue, consoleRoutes } from '@alumni/contract/console';
import { and, asc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { found } from '../../platform/database/queries';
import { readCursor, timeAndId, toPage } from '../../platform/paging';
import type { Services } from '../../services';
import { downloadOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { cases, reports, snapshots } from '../safety/tables';
import { viewMessages } from '../threads/view';
import { findCase, loadCases, messagesAround, questionAbove } from './case-view';
import { changedSomething, loadLog, logAction } from './log';
import { moderationLog } from './tables';
import { countWaitingWorkers } from './verification-queue';

// Written as in the queues' indexes, with no parameter, so that the planner can match them.
const inQueue = (queue: CaseQueue): SQL => sql`${cases.state} = 'open' and ${cases[queue]}`;
const queueKey = sql`-${cases.severity}, ${cases.openedAt}, ${cases.id}`;

const queuePosition = z.tuple([z.string().regex(/^\d$/).transform(Number), ...timeAndId.def.items]);

function pastCursor(cursor: string | undefined): SQL | undefined {
  const position = readCursor(queuePosition, cursor);
  if (!position) return undefined;
  const [severity, openedAt, id] = position;
  return sql`(${queueKey}) > (${-severity}::int, ${openedAt.toISOString()}::timestamptz, ${id}::uuid)`;
}

export function caseRoutes(api: Api, services: Services): void {
  api.handle(consoleRoutes.countQueues, async ({ db }) => ({
    ...(await countWaitingWorkers(db)),
    reported: await db.$count(cases, inQueue('reported')),
    flagged: await db.$count(cases, inQueue('flagged')),
  }));

  api.handle(consoleRoutes.listCases, async ({ db }, { query: { queue, cursor, limit } }) =>
    toPage(
      await loadCases(db, {
        where: and(inQueue(queue), pastCursor(cursor)),
        orderBy: [queueKey],
        limit: limit + 1,
      }),
      limit,
      ({ severity, openedAt, id }) => [severity, Date.parse(openedAt), id],
      (summary) => summary,
    ),
  );

  api.handle(consoleRoutes.getCase, async (reading, { caller, params: { id } }) => {
    const { db } = reading;
    const summary = await findCase(db, id);
    await logAction(reading, caller, 'open_case', { userId: summary.authorId, caseId: id });
    const filed = await db.select().from(reports).where(eq(reports.caseId, id)).orderBy(reports.createdAt);
    return {
      ...summary,
      snapshots: await db.select().from(snapshots).where(eq(snapshots.caseId, id)).orderBy(snapshots.takenAt),
      reports: filed.map(({ rule, reason, createdAt }) => ({
        rule,
        reason,
        createdAt: createdAt.toISOString(),
      })),
      around: await viewMessages(db, await messagesAround(db, summary)),
      question: await questionAbove(db, summary),
      actions: await loadLog(db, {
        where: and(eq(moderationLog.caseId, id), changedSomething),
        orderBy: [asc(moderationLog.at)],
        limit: LIMITS.maxPageSize,
      }),
    };
  });

  api.handle(consoleRoutes.getCaseFile, async (reading, { caller, params }) => {
    const around = await messagesAround(reading.db, await findCase(reading.db, params.id));
    const shown = around.filter(({ id, removed }) => id === params.messageId && !removed);
    const fileId = found(shown.flatMap(({ attachmentId }) => attachmentId ?? []));
    const file = found(await reading.db.select().from(files).where(eq(files.id, fileId)));
    await logAction(reading, caller, 'open_attachment', { userId: file.ownerId, caseId: params.id });
    return downloadOf(services.files, file);
  });
}
