import { once } from 'node:events';
import { constants, cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { sql } from 'drizzle-orm';
import { PATHS } from '../../paths';
import { lockFolder } from '../folder-lock';
import { exitWithMessage, OperatorError } from '../operator-error';
import { migrate, readMigrations } from './migrations';
import { openPool } from './pool';
import { ThreadSocket } from './thread-socket';
import type { Database, Db } from './types';

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

const copiesFolder = (dataDir: string): string => join(dataDir, 'copies');

async function connect(folder: string | undefined, unlock?: () => void): Promise<Database> {
  const thread = new Worker(PATHS.databaseThread, { workerData: folder, execArgv: [] });
  await once(thread, 'message').catch((error: Error) => {
    unlock?.();
    throw new OperatorError(
      `Could not open the embedded database in ${folder}. See that it has free space, or restore a backup into an empty DATA_DIR. (${error.message})`,
    );
  });
  // Nothing can be served without it, and the next start recovers every commit.
  const giveUp = (): void =>
    exitWithMessage(
      new OperatorError(`The embedded database stopped. See that ${folder} has free space, and start again.`),
    );
  thread.once('exit', giveUp);

  // It has one session, so transactions take turns at one connection.
  const { db, withConnection, pool } = openPool({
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
    withConnection,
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
  const unlock = lockFolder(dataDir);
  // Left by a process that ended during a backup.
  await rm(copiesFolder(dataDir), { recursive: true, force: true });
  const database = await connect(embeddedFolder(dataDir), unlock);
  if (migrationsFolder) await migrate(database.db, readMigrations(migrationsFolder));
  return database;
}

export async function openInMemory(migrationsFolder?: string): Promise<Database> {
  const database = await connect(undefined);
  if (migrationsFolder) await migrate(database.db, readMigrations(migrationsFolder));
  return database;
}

/** Gives a long read a copy of its own, so that the database's one session is held only while files are copied. */
export async function withCopy<Result>(
  db: Db,
  dataDir: string,
  read: (copy: Db) => Promise<Result>,
): Promise<Result> {
  await mkdir(copiesFolder(dataDir), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(copiesFolder(dataDir), 'database-'));
  try {
    await db.execute(sql`checkpoint`);
    // Nothing writes to the files between statements, so they are as a crash would leave them.
    await db.transaction(() =>
      cp(embeddedFolder(dataDir), folder, { recursive: true, mode: constants.COPYFILE_FICLONE }),
    );
    const copy = await connect(folder);
    return await read(copy.db).finally(() => copy.close());
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
