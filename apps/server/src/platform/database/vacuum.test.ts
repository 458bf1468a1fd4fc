import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/server';
import { filesHolding, filesUnder } from '../../../test/stored';
import { embeddedFolder, openEmbedded } from './embedded';
import type { Database } from './types';
import { rewriteFiles, vacuumWhatChanged } from './vacuum';

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  const dataDir = temporaryFolder();
  const folder = embeddedFolder(dataDir);
  let database: Database;
  const run = (statement: string) => database.db.execute(sql.raw(statement));
  const rewrite = () => rewriteFiles(database.db, folder, () => undefined);

  beforeAll(async () => void (database = await openEmbedded(dataDir)));
  afterAll(() => database.close());

  test('its files stop growing when the same rows keep changing', async () => {
    await run(
      `create table clocks as select n, 0 as tick, repeat('x', 1000) as text from generate_series(1, 3000) as n`,
    );
    const sizes = [];
    for (let minute = 0; minute < 12; minute++) {
      await run(`update clocks set tick = tick + 1`);
      await vacuumWhatChanged(database.db);
      sizes.push(filesUnder(folder).reduce((sum, path) => sum + statSync(join(folder, path)).size, 0));
    }
    // Left alone, each round adds over 6 MB of dead rows and log.
    expect(Math.max(...sizes) - sizes[0]).toBeLessThan(3_000_000);
  });

  test('a rewrite erases text from a table that is now empty, its indexes, its statistics and the log', async () => {
    await run(
      `create table notes (text text); create index on notes (text); create index on notes (upper(text))`,
    );
    await run(`insert into notes select 'a private note' from generate_series(1, 100)`);
    await vacuumWhatChanged(database.db);
    expect((await run(`select 1 from pg_stats where tablename like 'notes%'`)).rows).toHaveLength(2);
    await run(`delete from notes`);
    await vacuumWhatChanged(database.db);
    const traces = () => ['a private note', 'A PRIVATE NOTE'].flatMap((text) => filesHolding(folder, text));
    expect(traces()).not.toEqual([]);
    await rewrite();
    expect(traces()).toEqual([]);
  });

  test('a rewrite removes the copy that a crashed one left, and no live file', async () => {
    const { rows } = await run(`select pg_relation_filepath('clocks') as path`);
    writeFileSync(join(folder, `${rows[0].path}`, '..', '99999999'), 'a stray copy');
    await rewrite();
    expect(filesHolding(folder, 'a stray copy')).toEqual([]);
    await database.close();
    database = await openEmbedded(dataDir);
    expect((await run(`select sum(tick)::int from clocks`)).rows).toEqual([{ sum: 36_000 }]);
  });
});
