import { id, matchKey, type Page, type PageQuery } from '@alumni/contract';
import type { UserSummary } from '@alumni/contract/console';
import { type Column, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { holds, holdsByIndex } from '../../platform/database/endings';
import { readCursor, toPage } from '../../platform/paging';
import type { Reading } from '../../platform/work';
import { users } from '../accounts/tables';
import { profiles } from '../profiles/tables';
import { isSuspended } from '../safety/standing';

const userPosition = z.tuple([id]);

/** A key that fewer than one user in this many holds counts as rare. */
const RARE = 100;

/** A short walk in id order fills the page with a common key. A rare one has few enough matches to sort them all. */
function firstHolders(
  userId: Column,
  column: Column,
  key: string,
  after: string | undefined,
  count: number,
): SQL {
  const isLater = after ? sql`id > ${after}` : sql`true`;
  return sql`array(
    with near as (
      select id from (
        select * from (select ${userId} as id, ${column} as text from ${column.table}) everyone
        where ${isLater} order by id limit ${count * RARE}
      ) walked where ${holds(sql`text`, key)} order by id limit ${count}
    ), anywhere as materialized (
      select ${userId} as id from ${column.table} where ${holdsByIndex(column, key)}
    )
    select id from near union all (
      select id from anywhere
      where (select count(*) from near) < ${count} and ${isLater} order by id limit ${count}))`;
}

export async function lookUpUsers(
  { db, now }: Reading,
  { text, cursor, limit }: PageQuery & { text: string },
): Promise<Page<UserSummary>> {
  const key = matchKey(text);
  if (!key) return { items: [], next: null };
  const [after] = readCursor(userPosition, cursor) ?? [];
  const byEmail = firstHolders(users.id, users.email, key, after, limit + 1);
  const byName = firstHolders(profiles.userId, profiles.nameKey, key, after, limit + 1);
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
    .where(sql`${users.id} = any(${byEmail} || ${byName})`)
    .orderBy(users.id);
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => row,
  );
}
