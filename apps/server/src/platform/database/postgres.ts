import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import type { Database, Listener } from './types';

const RECONNECT_MS = 500;

/** Listens on a connection of its own, and reconnects until the returned function is called. */
async function keepListening(
  settings: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(settings);
    // Every error is followed by "end".
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
    client.once('end', () => setTimeout(reconnect, RECONNECT_MS).unref());
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  function reconnect(): void {
    if (!stopped) connect().then(listener.onResume, () => client.end());
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const settings = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool(settings);
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // The query in flight fails by itself; an unheard error event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const stops: (() => Promise<void>)[] = [];

  async function withLock(name: string, mode: 'wait' | 'skip', task: () => Promise<void>): Promise<void> {
    const holder = await pool.connect();
    try {
      const take =
        mode === 'wait'
          ? 'true as held, pg_advisory_xact_lock(hashtext($1))'
          : 'pg_try_advisory_xact_lock(hashtext($1)) as held';
      await holder.query('begin');
      const { rows } = await holder.query<{ held: boolean }>(`select ${take}`, [name]);
      if (rows[0]?.held) await task();
    } finally {
      await holder.query('rollback').then(
        () => holder.release(),
        (error: Error) => holder.release(error),
      );
    }
  }

  const db = drizzle({ client: pool, casing: 'snake_case' });
  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Could not connect to the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  await withLock('migrations', 'wait', () => migrate(db, { migrationsFolder }));

  return {
    kind: 'postgres',
    db,
    listen: async (channel, listener) => void stops.push(await keepListening(settings, channel, listener)),
    runAlone: (name, task) => withLock(name, 'skip', task),
    close: async () => void (await Promise.all([...stops.map((stop) => stop()), pool.end()])),
  };
}
