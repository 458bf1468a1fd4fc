import { consoleRoutes, type LogEntry, type LoggedAction, READINGS } from '@alumni/contract/console';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Api } from '../../http/api';
import type { Db } from '../../platform/database/types';
import { newestFirst } from '../../platform/paging';
import type { Reading, Work } from '../../platform/work';
import { profiles } from '../profiles/tables';
import type { Selection } from './selection';
import type { Moderator } from './sessions';
import { moderationLog, moderators } from './tables';

type About = Pick<typeof moderationLog.$inferInsert, 'userId' | 'caseId' | 'colleagueId' | 'clientId'>;

export const changedSomething = notInArray(moderationLog.action, READINGS);

export async function logAction(
  { db, now }: Reading,
  moderator: Moderator,
  action: LoggedAction,
  about: About = {},
): Promise<void> {
  await db.insert(moderationLog).values({ ...about, moderatorId: moderator.id, action, at: now });
}

/** Whether the log already holds this request's action. A retry that overtakes the first try waits for it here. */
export async function isRepeat({ db }: Work, moderator: Moderator, clientId?: string): Promise<boolean> {
  if (!clientId) return false;
  await db
    .select({ id: moderators.id })
    .from(moderators)
    .where(eq(moderators.id, moderator.id))
    .for('no key update');
  const sameRequest = and(eq(moderationLog.clientId, clientId), eq(moderationLog.moderatorId, moderator.id));
  return (await db.$count(moderationLog, sameRequest)) > 0;
}

export async function loadLog(db: Db, { where, orderBy, limit }: Selection): Promise<LogEntry[]> {
  const { id, at, action, userId, caseId, moderatorId, colleagueId } = moderationLog;
  const colleagues = alias(moderators, 'colleagues');
  const subject = sql<string | null>`coalesce(${profiles.displayName}, ${colleagues.name})`;
  const rows = await db
    .select({ id, at, action, userId, caseId, subject, moderator: moderators.name })
    .from(moderationLog)
    .innerJoin(moderators, eq(moderators.id, moderatorId))
    .leftJoin(colleagues, eq(colleagues.id, colleagueId))
    .leftJoin(profiles, eq(profiles.userId, userId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export function logRoutes(api: Api): void {
  api.handle(consoleRoutes.listLog, async ({ db }, { query }) => {
    const paging = newestFirst(moderationLog.at, moderationLog.id, query);
    const where = and(paging.where, query.show === 'changes' ? changedSomething : undefined);
    return paging.page(
      await loadLog(db, { ...paging, where }),
      ({ at, id }) => [new Date(at), id],
      (entry) => entry,
    );
  });
}
