import { fsyncSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../../../test/server';
import { FolderInUseError, lockFolder } from '../folder-lock';
import { embeddedFolder, openEmbedded } from './embedded';
import type { Database } from './types';

vi.mock('node:fs', async (original) => {
  const fs = await original<{ fsyncSync: typeof fsyncSync }>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const dataDir = temporaryFolder();
let database: Database;

beforeAll(async () => {
  // What a crash during the very first start leaves behind.
  mkdirSync(`${embeddedFolder(dataDir)}.new`);
  writeFileSync(join(`${embeddedFolder(dataDir)}.new`, 'PG_VERSION'), '1');
  database = await openEmbedded(dataDir);
  await database.db.execute(sql`create table notes (text text primary key)`);
});

test('a running query leaves the event loop free', async () => {
  const slow = database.db.execute(sql`select count(*) from generate_series(1, 500000)`).then(() => 'query');
  const turns = async () => {
    for (let turn = 0; turn < 20; turn++) await new Promise(setImmediate);
    return 'event loop';
  };
  expect(await Promise.race([slow, turns()])).toBe('event loop');
  await slow;
});

test('each of many queries at once gets its own answer, among others that fail', async () => {
  const { db } = database;
  const outcomes = await Promise.allSettled(
    Array.from({ length: 60 }, (_, n) => {
      const query = sql`select ${n}::int as n, 1 / ${n % 3}::int as check`;
      return n % 2 ? db.execute(query) : db.transaction((transaction) => transaction.execute(query));
    }),
  );
  expect(
    outcomes.map((one) => (one.status === 'fulfilled' ? one.value.rows[0].n : one.reason.cause.code)),
  ).toEqual(outcomes.map((_, n) => (n % 3 ? n : '22012')));
});

test('a commit is flushed to disk', async () => {
  await database.close();
  // Another test file may have loaded the module already, with the unwatched fsync.
  const { startPglite } = await import('./pglite?watched');
  const pglite = await startPglite(embeddedFolder(dataDir));
  onTestFinished(() => pglite.close());
  vi.mocked(fsyncSync).mockClear();
  await pglite.query(`insert into notes values ('kept')`);
  expect(fsyncSync).toHaveBeenCalled();
});

test('a folder has one user at a time', () => {
  const folder = temporaryFolder();
  const unlock = lockFolder(folder);
  expect(() => lockFolder(folder)).toThrow(FolderInUseError);
  unlock();
  lockFolder(folder)();
});
