import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Db } from '../src/platform/database/types';

interface Link {
  child: string;
  column: string;
  parent: string;
  key: string;
}

async function rowsOf<Row>(db: Db, statement: string) {
  return (await db.execute(sql.raw(statement))).rows as Row[];
}

async function hasRow(db: Db, table: string, where = 'true') {
  return (await rowsOf(db, `select 1 as one from "${table}" t0 where ${where} limit 1`)).length > 0;
}

/** Every table, as the database itself lists them, so that one added later cannot be overlooked. */
export async function allTables(db: Db) {
  const listed = `select tablename::text as name from pg_tables where schemaname = 'public' order by 1`;
  return (await rowsOf<{ name: string }>(db, listed)).map(({ name }) => name);
}

function allLinks(db: Db) {
  return rowsOf<Link>(
    db,
    `select conrelid::regclass::text as child, own.attname::text as "column",
       confrelid::regclass::text as parent, other.attname::text as key
     from pg_constraint
     join pg_attribute own on own.attrelid = conrelid and own.attnum = conkey[1]
     join pg_attribute other on other.attrelid = confrelid and other.attnum = confkey[1]
     where contype = 'f'`,
  );
}

/** Each table from which no foreign keys lead to these users, and each column of user ids that names none of them. */
export async function placesWithout(db: Db, userIds: string[]) {
  const links = await allLinks(db);
  const ids = userIds.map((id) => `'${id}'`).join();

  function leadsToThem(table: string, path: string[]): string {
    const row = `t${path.length}`;
    const parentRow = `t${path.length + 1}`;
    if (table === 'users') return `${row}.id in (${ids})`;
    const ways = links
      .filter(({ child, parent }) => child === table && !path.includes(parent))
      .map(
        ({ column, parent, key }) => `exists (select from "${parent}" ${parentRow}
          where ${parentRow}."${key}" = ${row}."${column}" and (${leadsToThem(parent, [...path, table])}))`,
      );
    return ways.join(' or ') || 'false';
  }

  const places = [];
  for (const table of await allTables(db))
    if (!(await hasRow(db, table, leadsToThem(table, [])))) places.push(table);
  for (const { child, column, parent } of links)
    if (parent === 'users' && !(await hasRow(db, child, `"${column}" in (${ids})`)))
      places.push(`${child}.${column}`);
  return places;
}

export async function tablesWithRows(db: Db) {
  const filled = [];
  for (const table of await allTables(db)) if (await hasRow(db, table)) filled.push(table);
  return filled;
}

/** Each column of any table that holds one of the traces, in any letter case. */
export async function columnsHolding(db: Db, traces: string[]) {
  const columns = new Set<string>();
  for (const table of await allTables(db))
    for (const row of await rowsOf<object>(db, `select * from "${table}"`))
      for (const [column, value] of Object.entries(row))
        if (traces.some((trace) => JSON.stringify(value).toLowerCase().includes(trace)))
          columns.add(`${table}.${column}`);
  return [...columns];
}

/** Each file or folder under the root whose name or bytes hold one of the traces. */
export async function filesHolding(root: string, traces: string[]) {
  const paths = [];
  for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const bytes = entry.isFile() ? await readFile(path) : Buffer.alloc(0);
    if (traces.some((trace) => path.includes(trace) || bytes.includes(trace))) paths.push(path);
  }
  return paths;
}
