import type { PageQuery } from '@alumni/contract';
import { asc, type Column, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { newestFirst, type NewestFirst, readCursor, timeAndId } from '../../platform/paging';

/** Which rows a loader is to fetch: a page of them, or one. */
export interface Selection {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

export function onlyRow(column: Column, id: string): Selection {
  return { where: eq(column, id), orderBy: [], limit: 1 };
}

/** Keyset paging for a queue, which is worked from its old end. */
export function oldestFirst(time: SQLWrapper, tieBreak: SQLWrapper, query: PageQuery): NewestFirst {
  const after = readCursor(timeAndId, query.cursor);
  return {
    ...newestFirst(time, tieBreak, query),
    where: after && sql`(${time}, ${tieBreak}) > (${after[0].toISOString()}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [asc(time), asc(tieBreak)],
  };
}
