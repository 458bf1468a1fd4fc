import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { PATHS } from '../../paths';
import { lockFolder } from '../folder-lock';
import { exitWithMessage, OperatorError } from '../operator-error';
import { migrate, readMigrations } from './migrations';
import { openPool } from './pool';
import { ThreadSocket } from './thread-socket';
import type { Database } from './types';

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

async function connect(folder: string | undefined, unlock?: () => void): Promise<Database> {
  const thread = new Worker(PATHS.databaseThread, { workerData: folder, execArgv: [] });
  await once(thread, 'message').catch((error: Error) => {
    unlock?.();
    throw new OperatorError(`Could not open the embedded database in ${folder}: ${error.message}`);
  });
  // Nothing can be served without it, and the next start recovers every commit.
  const giveUp = (): void =>
    exitWithMessage(
      new OperatorError(`The embedded database stopped. See that ${folder} has free space, and start again.`),
    );
  thread.once('exit', giveUp);

  // It has one session, so transactions take turns at one connection.
  const { db, pool } = openPool({
    stream: () => new ThreadSocket(thread),
    max: 1,
    idleTimeoutMillis: 0,
    user: 'postgres',
    database: 'postgres',
    ssl: false,
  });
  return {
    kind: 'embedded',
    db,
    runAlone: (_name, task) => task(),
    close: async () => {
      await pool.end();
      thread.off('exit', giveUp).postMessage('close');
      await once(thread, 'exit');
      unlock?.();
    },
  };
}

/** With no migrations folder, the tables are left as they are. */
export async function openEmbedded(dataDir: string, migrationsFolder?: string): Promise<Database> {
  const database = await connect(embeddedFolder(dataDir), lockFolder(dataDir));
  if (migrationsFolder) await migrate(database.db, readMigrations(migrationsFolder));
  return database;
}

export async function openInMemory(migrationsFolder?: string): Promise<Database> {
  const database = await connect(undefined);
  if (migrationsFolder) await migrate(database.db, readMigrations(migrationsFolder));
  return database;
}
