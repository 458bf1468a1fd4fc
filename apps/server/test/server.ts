import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { buildApp } from '../src/http/app';
import { PATHS } from '../src/paths';
import { readConfig } from '../src/platform/config';
import { openInMemory } from '../src/platform/database/embedded';
import { createLogger } from '../src/platform/logger';
import { openServices } from '../src/services';
import { addControls, MovableClock } from './controls';
import { World } from './world';

export function temporaryFolder() {
  return mkdtempSync(join(process.env.TEST_RUN_FOLDER ?? tmpdir(), 'alumni-match-'));
}

export async function runOnPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_DATABASE_URL, or undefined if that is not set. */
export async function freshPostgresUrl() {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const name = `${process.env.TEST_RUN_NAME ?? 'test'}_${randomUUID().slice(0, 8)}`;
  await runOnPostgres(`create database ${name}`);
  return Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
}

export interface TestServerOptions {
  /** Settings, named as in the environment. */
  settings?: Record<string, string | undefined>;
  /** Keeps the embedded database in files, as in production, rather than in memory. */
  onDisk?: boolean;
  demo?: boolean;
}

/** The real app on a loopback port, with a movable clock and the switchboard. It runs no job until a test asks. */
export async function startTestServer({ settings, onDisk, demo = false }: TestServerOptions = {}) {
  const folder = temporaryFolder();
  const databaseUrl =
    settings && 'DATABASE_URL' in settings ? settings.DATABASE_URL : await freshPostgresUrl();
  const config = {
    ...readConfig({
      PORT: '0',
      DATA_DIR: folder,
      DATABASE_URL: databaseUrl,
      RATE_LIMIT: '1000000',
      LOG_LEVEL: 'debug',
      ...settings,
    }),
    demo,
  };
  const clock = new MovableClock();
  const logs: string[] = [];
  const log = createLogger('debug', {
    write(line) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });
  const database = databaseUrl || onDisk ? undefined : await openInMemory(PATHS.migrations);
  const services = await openServices(config, { clock, log, database });
  const app = await buildApp(services, (bare) => addControls(bare, services, clock));
  await services.wordList.current();
  const url = await app.listen({ host: '127.0.0.1', port: config.port });

  async function close() {
    await app.close();
    await services.close();
    await rm(folder, { recursive: true, force: true });
  }
  return { url, app, services, clock, logs, world: new World(url), close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

let shared: Promise<TestServer> | undefined;

/** One server for all the test files of a worker. Its clock only moves forward, and others' people are on it. */
export function sharedServer() {
  return (shared ??= startTestServer());
}
