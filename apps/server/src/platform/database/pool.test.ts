import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openPool } from './pool';

test.skipIf(!process.env.TEST_DATABASE_URL)(
  'a connection that dies before BEGIN is given back to the pool',
  async () => {
    const { db, pool } = openPool({
      connectionString: process.env.TEST_DATABASE_URL,
      max: 1,
      connectionTimeoutMillis: 20_000,
    });
    onTestFinished(() => pool.end());
    pool.once('acquire', (client) => client.connection.stream.destroy());
    const one = () => db.transaction((transaction) => transaction.execute(sql`select 1 as one`));
    await expect(one()).rejects.toThrow('begin');
    expect((await one()).rows).toEqual([{ one: 1 }]);
  },
);
