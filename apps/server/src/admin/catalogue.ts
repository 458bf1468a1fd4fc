import { getTableName, type SQL, sql } from 'drizzle-orm';
import { databaseIdentity, jobRuns } from '../features/upkeep/tables';
import type { Db } from '../platform/database/types';

// These describe one database and its upkeep, and would be untrue of a copy.
const NOT_RECORDS: string[] = [databaseIdentity, jobRuns].map(getTableName);

export type Table = { name: string; columns: string[] };

export function tableNamed(name: string): SQL {
  return sql`public.${sql.identifier(name)}`;
}

/** Every table of records, with the columns that can be written. */
export async function recordTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows.filter(({ name }) => !NOT_RECORDS.includes(name));
}

export async function hasTable(db: Db, name: string): Promise<boolean> {
  return (await db.execute(sql`select 1 where to_regclass(${name}) is not null`)).rows.length > 0;
}
