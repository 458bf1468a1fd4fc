import { id, matchKey, type Page, type PageQuery } from '@alumni/contract';
import type { UserSummary } from '@alumni/contract/console';
import { and, type Column, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging';
import type { Reading } from '../../platform/work';
import { users } from '../accounts/tables';
import { profiles } from '../profiles/tables';
import { isSuspended } from '../safety/standing';

const userPosition = z.tuple([id]);

/** Walks two narrow indexes in id order, one of e-mails and one of folded names, and stops at a full page. */
export async function lookUpUsers(
  { db, now }: Reading,
  { text, cursor, limit }: PageQuery & { text: string },
): Promise<Page<UserSummary>> {
  const key = matchKey(text);
  if (!key) return { items: [], next: null };
  const [after] = readCursor(userPosition, cursor) ?? [];
  const holdsKey = (userId: Column, column: Column): SQL | undefined =>
    and(after ? gt(userId, after) : undefined, sql`strpos(${column}, ${key}) > 0`);

  const matches = union(
    db
      .select({ id: users.id })
      .from(users)
      .where(holdsKey(users.id, users.email))
      .orderBy(users.id)
      .limit(limit + 1),
    db
      .select({ id: profiles.userId })
      .from(profiles)
      .where(holdsKey(profiles.userId, profiles.nameKey))
      .orderBy(profiles.userId)
      .limit(limit + 1),
  );
  const rows = await db
    .select({
      id: users.id,
      email: users.email,
      name: profiles.displayName,
      affiliation: sql<string | null>`coalesce(${profiles.company}, ${profiles.university})`,
      suspended: isSuspended(users.id, now),
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(inArray(users.id, matches))
    .orderBy(users.id);
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => row,
  );
}
