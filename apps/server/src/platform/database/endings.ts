import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// Wherever a text holds a key, one of its endings starts with that key. Unlike pairs or trigrams,
// this reads no entry of the index but those that match, even when every e-mail shares a domain.

/** As many characters as the database's `endings` function keeps of each. */
const KEPT = 20;

/** The expression for a GIN index that serves `holdsByIndex`. */
export function endingsOf(column: SQLWrapper): SQL {
  return sql`endings(${column})`;
}

export function holds(column: SQLWrapper, key: string): SQL {
  return sql`strpos(${column}, ${key}) > 0`;
}

export function holdsByIndex(column: SQLWrapper, key: string): SQL {
  const start = [...key].slice(0, KEPT).join('').replace(/['\\]/g, '$&$&');
  return sql`(${endingsOf(column)} @@ ${`'${start}':*`}::tsquery and ${holds(column, key)})`;
}
