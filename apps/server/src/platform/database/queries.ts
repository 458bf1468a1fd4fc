import { ApiError } from '@alumni/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** The row that a caller asked for. A missing one and another user's get the same answer. */
export function found<Row>([row]: Row[], message?: string): Row {
  if (row === undefined) throw new ApiError('not_found', { message });
  return row;
}

/** The row that an insert, an update of a locked row, or an aggregate always returns. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

/** Like `in (…)`, with one parameter however many ids there are. */
export function isAnyOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${`{${ids.join(',')}}`}::text::uuid[])`;
}

/** Rows passed as one parameter, to be followed by `as name(column type, …)`. */
export function recordset(rows: readonly object[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json)`;
}
