import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { digest } from '../secrets';
import type { Db } from './types';

// For the few statements that run on every call or message, where building and planning cost more than running.

/** Builds a query once for each connection. It should end in `.prepare(name)`. */
export function builtOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const bySession = new WeakMap<object, Query>();
  return (db) => {
    const query = bySession.get(db._.session) ?? build(db);
    bySession.set(db._.session, query);
    return query;
  };
}

// By then a table that gains a row with each use has outgrown any plan that reads all of it.
const USES_WHILE_SMALL = 1000;

/**
 * For a query on a table that grows as it is used, where a plan kept from the start would read every row.
 * `build` gets the name to prepare it under. That is empty at first, so that it is planned each time.
 */
export function plannedOnceGrown<Query>(
  name: string,
  build: (db: Db, name: string) => Query,
): (db: Db) => Query {
  const early = builtOnce((db) => build(db, ''));
  const late = builtOnce((db) => build(db, name));
  let uses = 0;
  return (db) => (uses++ < USES_WHILE_SMALL ? early : late)(db);
}

const dialect = new PgDialect({ casing: 'snake_case' });

/** A statement with placeholders, which each connection plans once. Its rows come as the driver reads them. */
export function prepared<Values extends Record<string, unknown>, Row = never>(
  statement: SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  const name = digest(query.sql);
  const on = builtOnce((db) => db._.session.prepareQuery(query, undefined, name, false));
  return async (db, values) => ((await on(db).execute(values)) as { rows: Row[] }).rows;
}

/** The subquery hides the number of ids from the planner, which would otherwise plan afresh for each list. */
export function isAnyOfPlaceholder(column: SQLWrapper, name: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(name)}::uuid[])::uuid[])`;
}
