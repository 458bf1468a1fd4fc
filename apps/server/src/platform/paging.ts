import { ApiError, id, type Page, type PageQuery } from '@alumni/contract';
import { desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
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

const timeAndId = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform((ms) => new Date(Number(ms))),
  id,
]);

export interface NewestFirst {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  page<Row, Item>(rows: Row[], keyOf: (row: Row) => [Date, string], view: (row: Row) => Item): Page<Item>;
}

/** Keyset paging by a time and an id, whose cost does not grow with depth. */
export function newestFirst(time: SQLWrapper, tieBreak: SQLWrapper, query: PageQuery): NewestFirst {
  const after = readCursor(timeAndId, query.cursor);
  return {
    where: after && sql`(${time}, ${tieBreak}) < (${after[0].toISOString()}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [desc(time), desc(tieBreak)],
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
