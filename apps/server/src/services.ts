import type { Logger } from 'pino';
import type { Reportables } from './feature';
import { FEATURES } from './features';
import { WordListCache } from './features/screening/word-list';
import { createMessageQueue, type MessageQueue } from './features/threads/sending';
import { relayMessagesFromElsewhere } from './features/threads/relay';
import { foreignUploadsWarning, ownsUploads } from './features/upkeep/uploads-claim';
import { PATHS } from './paths';
import { Bus } from './platform/bus';
import { type Clock, systemClock } from './platform/clock';
import type { Config } from './platform/config';
import { openEmbedded } from './platform/database/embedded';
import { openPostgres } from './platform/database/postgres';
import type { Database, Db } from './platform/database/types';
import { type FileStore, uploadsIn } from './platform/file-store';
import { createLogger } from './platform/logger';
import { Sockets } from './platform/sockets';
import { createTransact, type Transact } from './platform/work';

export interface Services {
  config: Config;
  clock: Clock;
  log: Logger;
  database: Database;
  /** Outside any transaction. Using it inside `transact` hangs the embedded database. */
  db: Db;
  transact: Transact;
  files: FileStore;
  sockets: Sockets;
  wordList: WordListCache;
  messageQueue: MessageQueue;
  reportables: Reportables;
  close(): Promise<void>;
}

export type ServiceParts = Partial<Pick<Services, 'clock' | 'log' | 'database'>>;

/** With no migrations folder, the tables are left as they are. */
export function openDatabase({ databaseUrl, dataDir }: Config, migrationsFolder?: string): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl, migrationsFolder) : openEmbedded(dataDir, migrationsFolder);
}

export async function openServices(config: Config, parts: ServiceParts = {}): Promise<Services> {
  const { clock = systemClock, log = createLogger(config.logLevel) } = parts;
  const database = parts.database ?? (await openDatabase(config, PATHS.migrations));
  const { db } = database;
  const files = uploadsIn(config.dataDir);
  if (!(await ownsUploads(db, files))) log.warn(foreignUploadsWarning(files));
  const bus = new Bus(database);
  const transact = createTransact(database, bus, clock, (err) =>
    log.error({ err }, 'Work after a commit failed'),
  );
  const sockets = new Sockets(config.rateLimit);
  const wordList = new WordListCache(db);
  const messageQueue = createMessageQueue(transact, wordList);
  const relay = relayMessagesFromElsewhere(db, sockets, log);

  bus.on('events', (events) => {
    for (const event of events) {
      if (event.kind === 'word_list_changed' || event.kind === 'gap') wordList.forget();
      if (event.kind === 'message_elsewhere') relay(event);
      else sockets.apply(event);
    }
  });
  await bus.listenToOtherProcesses();

  return {
    config,
    clock,
    log,
    database,
    db,
    transact,
    sockets,
    wordList,
    messageQueue,
    files,
    reportables: Object.assign({}, ...FEATURES.map((feature) => feature.reportables)),
    close: async () => {
      await messageQueue.settled();
      await Promise.all([wordList.close(), database.close()]);
    },
  };
}
