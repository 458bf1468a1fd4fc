import { sql } from 'drizzle-orm';
import { OperatorError } from '../operator-error';
import { keepListening } from './listening';
import { migrate, readMigrations } from './migrations';
import { openPool } from './pool';
import { only } from './queries';
import type { Database } from './types';

/** With no migrations folder, the tables are left as they are. */
export async function openPostgres(connectionString: string, migrationsFolder?: string): Promise<Database> {
  const settings = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const { db, withConnection, pool } = openPool(settings);
  const stops: (() => Promise<void>)[] = [];

  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Could not connect to the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  if (migrationsFolder) await migrate(db, readMigrations(migrationsFolder));

  return {
    kind: 'postgres',
    db,
    withConnection,
    listen: async (channel, listener) => void stops.push(await keepListening(settings, channel, listener)),
    runAlone: (name, task) =>
      db.transaction(async (holder) => {
        const { rows } = await holder.execute<{ held: boolean }>(
          sql`select pg_try_advisory_xact_lock(hashtext(${name})) as held`,
        );
        if (only(rows).held) await task();
      }),
    close: async () => void (await Promise.all([...stops.map((stop) => stop()), pool.end()])),
  };
}
