import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import { recordTables, tableNamed } from '../src/admin/catalogue';
import { readConfig } from '../src/platform/config';
import type { Db } from '../src/platform/database/types';
import { openDatabase } from '../src/services';

/** Paths below the folder, sorted. */
export function filesUnder(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

export function filesHolding(folder: string, text: string) {
  return filesUnder(folder).filter((path) => readFileSync(join(folder, path)).includes(text));
}

/** Every row of every table, in a form that is the same on both databases. */
export function allRows(db: Db) {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`set local time zone 'UTC'`);
    const tables: Record<string, Record<string, unknown>[]> = {};
    for (const { name } of await recordTables(transaction)) {
      const { rows } = await transaction.execute<{ row: Record<string, unknown> }>(
        sql`select to_json(source.*) as row from ${tableNamed(name)} as source order by source.*::text collate "C"`,
      );
      tables[name] = rows.map(({ row }) => row);
    }
    return tables;
  });
}

/** The rows of a service that is not running. */
export async function rowsAtRest(settings: Record<string, string | undefined>) {
  const database = await openDatabase(readConfig(settings));
  return allRows(database.db).finally(() => database.close());
}
