import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { only } from './queries';
import type { Db } from './types';

export function readMigrations(migrationsFolder: string): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder });
}

/** Held to the end of the transaction, by whatever creates, changes or drops tables. */
export async function lockSchema(transaction: Db): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
}

/** The `when` in the journal of the last migration applied, or 0. */
export async function lastMigration(db: Db): Promise<number> {
  const { rows } = await db.execute<{ last: string | null }>(
    sql`select max(created_at) as last from drizzle.__drizzle_migrations`,
  );
  return Number(only(rows).last);
}

/** Keeps the same record as Drizzle's migrator, which can neither stop part-way nor join a transaction. */
export function migrate(db: Db, migrations: MigrationMeta[]): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockSchema(transaction);
    await transaction.execute(sql`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
    const last = await lastMigration(transaction);
    for (const { sql: statements, hash, folderMillis } of migrations) {
      if (folderMillis <= last) continue;
      for (const statement of statements) await transaction.execute(sql.raw(statement));
      await transaction.execute(
        sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
      );
    }
  });
}
