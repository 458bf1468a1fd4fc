import type { CaseDetail, CaseSummary } from '@alumni/contract/console';
import { and, desc, eq, getTableColumns, gt, lt, ne, notExists, sql } from 'drizzle-orm';
import { found } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { profiles } from '../profiles/tables';
import { cases, reports, snapshots } from '../safety/tables';
import { type MessageRow, messages } from '../threads/tables';
import { comments, posts } from '../timeline/tables';
import { onlyRow, type Selection } from './selection';

// All of a private chat that a case opens to moderators.
const MESSAGES_EACH_SIDE = 10;

/** Holds none of the case's text, since listing is not logged. */
export async function loadCases(
  db: Db,
  { where, orderBy, limit }: Selection,
): Promise<(CaseSummary & { severity: number })[]> {
  const keptText = db
    .select({ id: snapshots.id })
    .from(snapshots)
    .where(and(eq(snapshots.caseId, cases.id), ne(snapshots.text, '')));
  const rows = await db
    .select({
      ...getTableColumns(cases),
      authorName: profiles.displayName,
      reportCount: db.$count(reports, eq(reports.caseId, cases.id)),
      refusalsOnly: sql<boolean>`${and(eq(cases.targetType, 'user'), notExists(keptText))}`,
    })
    .from(cases)
    .leftJoin(profiles, eq(profiles.userId, cases.authorId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, openedAt: row.openedAt.toISOString() }));
}

export async function findCase(db: Db, id: string): Promise<CaseSummary> {
  return found(
    await loadCases(db, onlyRow(cases.id, id)),
    'There is no such case. A case is erased with its author’s account.',
  );
}

export async function messagesAround(db: Db, { targetType, targetId }: CaseSummary): Promise<MessageRow[]> {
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

export async function questionAbove(
  db: Db,
  { targetType, targetId }: CaseSummary,
): Promise<CaseDetail['question']> {
  if (targetType !== 'comment') return null;
  const [post] = await db
    .select({ text: posts.text, removed: posts.removed })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(eq(comments.id, targetId));
  return post ? { ...post, text: post.removed ? '' : post.text } : null;
}
