import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Gives the run a folder and a prefix for its databases, and removes both afterwards. */
export default async function setUp() {
  const folder = await mkdtemp(join(tmpdir(), 'alumni-match-tests-'));
  const name = `test_${process.pid}`;
  Object.assign(process.env, { TEST_RUN_FOLDER: folder, TEST_RUN_NAME: name });

  return async () => {
    await rm(folder, { recursive: true, force: true });
    if (!process.env.TEST_DATABASE_URL) return;
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    const { rows } = await client.query('select datname from pg_database where starts_with(datname, $1)', [
      `${name}_`,
    ]);
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
    await client.end();
  };
}
