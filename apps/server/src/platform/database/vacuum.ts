// Upkeep of the embedded database, which has no autovacuum and no checkpointer. Other queries run between the statements.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Progress } from '../progress';
import type { Db } from './types';

/** Frees dead rows and refreshes statistics at about autovacuum's thresholds, then lets the log be cut. */
export async function vacuumWhatChanged(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const { rows } = await db.execute<{ name: string }>(sql`
    select relid::regclass::text as name
    from pg_stat_all_tables join pg_class on oid = relid
    where relkind = 'r' and greatest(n_dead_tup, n_ins_since_vacuum) > 50 + 0.1 * reltuples`);
  for (const { name } of rows) {
    await db.execute(sql`vacuum ${sql.raw(name)}`);
    await db.execute(sql`analyze ${sql.raw(name)}`);
  }
  await db.execute(sql`checkpoint`);
}

/** ANALYZE alone would keep the old samples of a table that is now empty. */
function resample(db: Db, table: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`
      delete from pg_statistic
      where starelid = ${table}::regclass
        or starelid in (select indexrelid from pg_index where indrelid = ${table}::regclass)`);
    await transaction.execute(sql`analyze ${sql.raw(table)}`);
  });
}

/** A crash in the middle of a rewrite leaves a copy of the table that nothing would ever remove. */
function removeStrayFiles(db: Db, folder: string): Promise<void> {
  // The transaction holds the only session, so no table is being made meanwhile.
  return db.transaction(async (transaction) => {
    const { rows } = await transaction.execute<{ path: string }>(sql`
      select 'base/' || oid || '/' || name as path
      from pg_database, pg_ls_dir('base/' || oid) as name
      where datname = current_database() and name ~ '^[0-9]+'
        and substring(name from '^[0-9]+')::oid not in (
          select pg_relation_filenode(oid) from pg_class where pg_relation_filenode(oid) is not null)`);
    for (const { path } of rows) await rm(join(folder, path), { force: true });
  });
}

/** Erases the copies that statistics and the log keep of rows that are gone. */
export async function eraseOldCopies(db: Db): Promise<void> {
  await db.execute(sql`vacuum full pg_statistic, pg_statistic_ext_data`);
  await db.execute(sql`select pg_switch_wal()`);
  await db.execute(sql`checkpoint`);
}

/** Writes every table and index afresh, so that the files hold only what is still in them. */
export async function rewriteFiles(db: Db, folder: string, progress: Progress): Promise<void> {
  // A table that never held a row is left alone: once it is known to be empty, plans for it shun its indexes.
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and (reltuples >= 0 or pg_relation_size(oid) > 0)
    order by 1`);
  for (const [index, { name }] of tables.entries()) {
    progress(`Rewriting ${name} (table ${index + 1} of ${tables.length})`);
    await db.execute(sql`vacuum full ${sql.raw(name)}`);
    // A rewrite forgets which pages are all visible, which index-only scans need.
    await db.execute(sql`vacuum ${sql.raw(name)}`);
    await resample(db, name);
  }
  await eraseOldCopies(db);
  await removeStrayFiles(db, folder);
}
