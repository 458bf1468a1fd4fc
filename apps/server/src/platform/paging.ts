import { ApiError, id, type Page, type PageQuery } from '@alumni/contract';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  const position = schema.safeParse(cursor.split('_'));
  if (!position.success)
    throw ApiError.atField('invalid_input', 'cursor', 'Use the "next" of the page before as the cursor.');
  return position.data;
}

/** Makes a page from rows fetched with a limit of one more than its size. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => (string | number)[],
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(view),
    next: last === undefined ? null : positionOf(last).join('_'),
  };
}

export const timeAndId = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform((ms) => new Date(Number(ms))),
  id,
]);

export interface TimePaging {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  page<Row, Item>(rows: Row[], keyOf: (row: Row) => [Date, string], view: (row: Row) => Item): Page<Item>;
}

/** Keyset paging by a time and an id, whose cost does not grow with depth. */
function byTime(order: typeof asc, time: SQLWrapper, tieBreak: SQLWrapper, query: PageQuery): TimePaging {
  const beyond = sql.raw(order === asc ? '>' : '<');
  const after = readCursor(timeAndId, query.cursor);
  return {
    where:
      after &&
      sql`(${time}, ${tieBreak}) ${beyond} (${after[0].toISOString()}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [order(time), order(tieBreak)],
    limit: query.limit + 1,
    page: (rows, keyOf, view) =>
      toPage(
        rows,
        query.limit,
        (row) => keyOf(row).map((part) => (part instanceof Date ? part.getTime() : part)),
        view,
      ),
  };
}

export function newestFirst(time: SQLWrapper, tieBreak: SQLWrapper, query: PageQuery): TimePaging {
  return byTime(desc, time, tieBreak, query);
}

export function oldestFirst(time: SQLWrapper, tieBreak: SQLWrapper, query: PageQuery): TimePaging {
  return byTime(asc, time, tieBreak, query);
}
