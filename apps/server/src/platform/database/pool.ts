import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Connection, Connections, Db } from './types';

const over = (client: pg.Pool | pg.PoolClient): Db => drizzle({ client, casing: 'snake_case' });

function connectionOf(client: pg.PoolClient): Connection {
  return {
    db: over(client),
    together(start) {
      const { stream } = client.connection;
      stream.cork();
      try {
        return start();
      } finally {
        stream.uncork();
      }
    },
  };
}

export function openPool(settings: pg.PoolConfig): Connections & { pool: pg.Pool } {
  const pool = new pg.Pool({ ...settings, pipeline: true });
  // The query in flight fails by itself, and the pool drops the connection. An unheard error would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = over(pool);
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const withConnection: Connections['withConnection'] = async (task) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? connectionOf(client);
    connections.set(client, connection);
    return task(connection).finally(() => client.release());
  };
  // Drizzle's own never gives a connection back if BEGIN fails, so restarts of PostgreSQL would empty the pool.
  db.transaction = (task, config) => withConnection((connection) => connection.db.transaction(task, config));
  return { db, withConnection, pool };
}
