import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { getTableName } from 'drizzle-orm';
import { databaseIdentity } from '../features/upkeep/tables';
import { foreignUploadsWarning, ownsUploads } from '../features/upkeep/uploads-claim';
import { PATHS } from '../paths';
import { type Config, originOf } from '../platform/config';
import { embeddedFolder } from '../platform/database/embedded';
import { migrate, readMigrations } from '../platform/database/migrations';
import type { Database } from '../platform/database/types';
import { uploadsIn } from '../platform/file-store';
import { FolderInUseError } from '../platform/folder-lock';
import { OperatorError } from '../platform/operator-error';
import type { Progress } from '../platform/progress';
import { openDatabase, openServices } from '../services';
import { writeBackup } from './backup';
import { hasTable } from './catalogue';
import { sendOrder } from './channel';
import { inspectBackup } from './inspect';
import { carryOut, type Order } from './orders';
import type { Output } from './output';
import { restoreBackup } from './restore';

// How long to wait for a process that holds the folder and takes no orders, such as a server that is starting.
const PATIENCE_MS = 60_000;
const RETRY_MS = 250;

function noService(config: Config): OperatorError {
  const place = config.databaseUrl ? 'the database at DATABASE_URL' : config.dataDir;
  return new OperatorError(
    `There is no Alumni Match service in ${place}. Set DATA_DIR and DATABASE_URL as they are for the server.`,
  );
}

async function runHere(config: Config, database: Database, order: Order, output: Output): Promise<string> {
  const { db } = database;
  const store = uploadsIn(config.dataDir);
  if (!(await hasTable(db, 'drizzle.__drizzle_migrations'))) throw noService(config);
  if ((await hasTable(db, getTableName(databaseIdentity))) && !(await ownsUploads(db, store)))
    throw new OperatorError(foreignUploadsWarning(store));
  // A backup made before an upgrade must not be what upgrades the database.
  if (order.name === 'backup') return writeBackup(db, store, output);
  await migrate(db, readMigrations(PATHS.migrations));
  return carryOut(await openServices(config, { database }), originOf(config, config.port), order, output);
}

/** Carries out an order in this process, or has the server do it if that holds the embedded database. */
export async function runOrder(config: Config, order: Order, output: Output): Promise<string> {
  if (!config.databaseUrl && !existsSync(embeddedFolder(config.dataDir))) throw noService(config);
  for (const giveUpAt = Date.now() + PATIENCE_MS; ; await sleep(RETRY_MS)) {
    const result = config.databaseUrl ? undefined : await sendOrder(config.dataDir, order, output);
    if (result !== undefined) return result;
    const database = await openDatabase(config).catch((error: unknown) => {
      if (!(error instanceof FolderInUseError) || Date.now() > giveUpAt) throw error;
    });
    if (database) return runHere(config, database, order, output).finally(() => database.close());
    output.progress(`Waiting for another process that is using ${config.dataDir}`);
  }
}

export async function runRestore(
  config: Config,
  file: string,
  replace: boolean,
  progress: Progress,
): Promise<string> {
  const backup = await inspectBackup(file, progress);
  progress('Opening the database');
  const database = await openDatabase(config).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
    throw new OperatorError(`A server is using ${config.dataDir}. Stop it, then restore.`);
  });
  return restoreBackup(database, { backup, store: uploadsIn(config.dataDir), replace, progress }).finally(
    () => database.close(),
  );
}
