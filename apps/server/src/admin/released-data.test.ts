import { join } from 'node:path';
import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PDF } from '../../test/files';
import { codeOf } from '../../test/refusal';
// Written through the API of release 0.1.0, whose last migration is 0002. It is never edited.
import released from '../../test/released-rows.json';
import { freshPostgresUrl, temporaryFolder } from '../../test/server';
import { allRows } from '../../test/stored';
import { PASSWORD, World } from '../../test/world';
import { buildApp } from '../http/app';
import { PATHS } from '../paths';
import { readConfig } from '../platform/config';
import { openInMemory } from '../platform/database/embedded';
import { migrate, readMigrations } from '../platform/database/migrations';
import { openPostgres } from '../platform/database/postgres';
import { uploadsIn } from '../platform/file-store';
import { createLogger } from '../platform/logger';
import { openServices } from '../services';
import { writeBackup } from './backup';
import { saveBackup } from './backup-file';
import { tableNamed } from './catalogue';
import { inspectBackup } from './inspect';
import { restoreBackup } from './restore';

const migrations = readMigrations(PATHS.migrations);
const databaseUrl = await freshPostgresUrl();
const database = await (databaseUrl ? openPostgres(databaseUrl) : openInMemory());
afterAll(() => database.close());

const { db } = database;
const config = readConfig({ DATA_DIR: temporaryFolder() });
const store = uploadsIn(config.dataDir);
const file = join(temporaryFolder(), 'released.tar.gz');
const progress = () => undefined;

beforeAll(async () => {
  await migrate(db, migrations.slice(0, 3));
  await db.transaction(async (transaction) => {
    // Lets the tables be filled in any order.
    await transaction.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(released)) {
      const table = tableNamed(name);
      await transaction.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::json)`,
      );
    }
  });
  for (const { id, owner_id: ownerId } of released.files) await store.write({ ownerId, id }, PDF);
  await saveBackup(file, (write) => writeBackup(db, store, { write, progress }));
});

// Derived from other columns, so a migration may compute them another way.
const DERIVED = /^(search_terms|rank|\w+_key)$/;

async function expectEveryReleasedRow() {
  const now = await allRows(db);
  for (const [name, rows] of Object.entries(released)) {
    const kept = rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([key]) => !DERIVED.test(key))),
    );
    expect(now[name], name).toHaveLength(rows.length);
    expect(now[name], name).toEqual(expect.arrayContaining(kept.map((row) => expect.objectContaining(row))));
  }
}

test('a released database keeps every row through the later migrations', async () => {
  await migrate(db, migrations);
  await expectEveryReleasedRow();
});

test('a backup of a released database restores into this release', async () => {
  await store.remove(await store.keysOf(await store.owners()));
  await restoreBackup(database, {
    backup: await inspectBackup(file, progress),
    store,
    replace: true,
    progress,
  });
  await expectEveryReleasedRow();
  expect(await store.keysOf(await store.owners())).toHaveLength(released.files.length);
});

test('its people sign in and find what they left', async () => {
  const now = new Date(released.word_list_changes[0].changed_at);
  const services = await openServices(config, {
    database,
    clock: { now: () => now },
    log: createLogger('silent'),
  });
  const app = await buildApp(services);
  const world = new World(await app.listen({ host: '127.0.0.1', port: 0 }));
  const signIn = async (name: string) =>
    world.client(
      (await world.client()('login', { body: { email: `${name}@example.com`, password: PASSWORD } })).token,
    );
  try {
    const [yui, ken, ren] = [await signIn('yui'), await signIn('ken'), await signIn('ren')];
    expect((await yui('searchPeople', { query: { company: 'システムズ' } })).items).toMatchObject([
      { rating: { average: 4, count: 1 } },
    ]);
    const params = { id: (await yui('listThreads')).items[0].id };
    const { items } = await yui('listMessages', { params });
    expect(items).toHaveLength(released.messages.filter((row) => row.thread_id === params.id).length);
    expect((await ken('listThreads')).items).toHaveLength(2);
    expect(await ken('getAccount')).toMatchObject({ yellowCards: 1, profile: { isRecruiter: true } });
    expect(await codeOf(ren('listThreads'))).toBe('suspended');
    expect(await codeOf(yui('sendMessage', { params, body: { text: 'Glorpvend' } }))).toBe('text_refused');
    await yui('sendMessage', { params, body: { text: 'Thank you again.' } });

    let token: string | null = null;
    const moderator = createApiClient(consoleRoutes, { baseUrl: world.url, token: () => token });
    ({ token } = await moderator('signIn', { body: { email: 'mika@example.com', password: PASSWORD } }));
    expect((await moderator('listCases', { query: { queue: 'flagged' } })).items).toHaveLength(1);
    expect((await moderator('findUsers', { query: { text: 'Ken Sato' } })).items).toHaveLength(1);
  } finally {
    await app.close();
  }
});
