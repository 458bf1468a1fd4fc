import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** A connection or a transaction, on either database. */
export type Db = PgDatabase<RowsResult>;

export interface Listener {
  onPayload(payload: string): void;
  /** Listening has just begun or broken off, so payloads may have been missed. */
  onGap(): void;
}

/** Its statements run in order, and each is sent without waiting for the last. */
export interface Connection {
  db: Db;
  /** Whatever statements `start` sends before it returns travel as one write. */
  together<Result>(start: () => Result): Result;
}

export interface Connections {
  db: Db;
  withConnection<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result>;
}

export interface Database extends Connections {
  kind: 'embedded' | 'postgres';
  /** Present where other processes may share the database. */
  listen?(channel: string, listener: Listener): Promise<void>;
  /** Runs the task unless another process is running one of the same name. */
  runAlone(name: string, task: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}
