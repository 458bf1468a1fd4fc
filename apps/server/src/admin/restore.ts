import { id as anyId } from '@alumni/contract';
import { getTableName, sql } from 'drizzle-orm';
import { files } from '../features/attachments/tables';
import { setupCodes } from '../features/moderation/tables';
import { claimUploads } from '../features/upkeep/uploads-claim';
import { PATHS } from '../paths';
import { SERVING_LOCK } from '../platform/database/listening';
import { lockSchema, migrate, readMigrations } from '../platform/database/migrations';
import { isAnyOf } from '../platform/database/queries';
import type { Database, Db } from '../platform/database/types';
import { eraseOldCopies } from '../platform/database/vacuum';
import type { FileKey, FileStore } from '../platform/file-store';
import { OperatorError } from '../platform/operator-error';
import type { Progress } from '../platform/progress';
import { END, notABackup, readArchive, START } from './archive';
import { hasTable, recordTables, type Table, tableNamed } from './catalogue';
import type { Backup } from './inspect';
import { counted } from './output';

export interface Restoring {
  backup: Backup;
  store: FileStore;
  /** Lets the backup take the place of existing records and uploads. */
  replace: boolean;
  progress: Progress;
}

async function refuseIfServing(transaction: Db): Promise<void> {
  const { rows } = await transaction.execute(
    sql.raw(`select 1 where pg_try_advisory_xact_lock(${SERVING_LOCK})`),
  );
  if (rows.length === 0)
    throw new OperatorError('A server is using this database. Stop every one, then restore.');
}

async function clearDatabase(transaction: Db, replace: boolean): Promise<void> {
  const tables = await recordTables(transaction);
  // A server that was started and never used holds nothing but the link that it printed.
  for (const { name } of replace ? [] : tables.filter(({ name }) => name !== getTableName(setupCodes))) {
    if ((await transaction.execute(sql`select 1 from ${tableNamed(name)} limit 1`)).rows.length > 0)
      throw new OperatorError(
        'This database already holds records. Add --replace to erase them and restore.',
      );
  }
  if (await hasTable(transaction, 'drizzle.__drizzle_migrations'))
    await transaction.execute(sql`drop schema drizzle, public cascade; create schema public`);
}

/** Tables arrive in any order, so foreign keys are checked once, at the end. */
async function withoutForeignKeys<Result>(transaction: Db, task: () => Promise<Result>): Promise<Result> {
  const { rows: keys } = await transaction.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await transaction.execute(sql.raw(drop));
  const result = await task();
  for (const { add } of keys) await transaction.execute(sql.raw(add));
  return result;
}

async function insertRecords(transaction: Db, table: Table, json: Buffer): Promise<number> {
  const columns = sql.join(table.columns.map(sql.identifier), sql`, `);
  const { rows } = await transaction.execute<{ count: string }>(sql`
    with added as (
      insert into ${tableNamed(table.name)} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${tableNamed(table.name)}, ${json.toString()}::json)
      returning 1)
    select count(*) from added`);
  return Number(rows[0]?.count);
}

/** Uploads never change, so they can go straight to their place. */
async function load(
  transaction: Db,
  { backup, store, progress }: Restoring,
  added: FileKey[],
): Promise<{ records: number; uploads: Set<string>; strangers: Set<string> }> {
  const tables = await recordTables(transaction);
  for (const { name } of tables) {
    // A migration may have seeded rows, and a trigger has done its work on these already.
    await transaction.execute(
      sql`delete from ${tableNamed(name)}; alter table ${tableNamed(name)} disable trigger user`,
    );
  }
  const uploads = new Set<string>();
  // Tables that an operator made beside ours, which no migration makes again.
  const strangers = new Set<string>();
  let records = 0;
  for await (const { path, content } of readArchive(backup.file)) {
    const [kind, folder = '', id = ''] = path.split('/');
    const table = kind === 'records' && tables.find(({ name }) => name === folder);
    if (table) {
      records += await insertRecords(transaction, table, content);
    } else if (kind === 'records') {
      strangers.add(folder);
    } else if (kind === 'uploads' && [folder, id].every((part) => anyId.safeParse(part).success)) {
      const key = { ownerId: folder, id };
      uploads.add(id);
      if ((await store.sizeOf(key)) !== content.length) {
        added.push(key);
        await store.write(key, content);
      }
    } else if (path !== START && path !== END) throw notABackup(backup.file);
    progress(`Restored ${counted(records, 'record')} and ${counted(uploads.size, 'upload')} so far`);
  }
  for (const { name } of tables)
    await transaction.execute(sql`alter table ${tableNamed(name)} enable trigger user`);
  return { records, uploads, strangers };
}

/**
 * Builds the tables as they were when the backup was made, fills them, and applies the migrations made since.
 * It is one transaction, so a failure or a crash leaves the database as it was.
 */
export async function restoreBackup({ db, kind }: Database, restoring: Restoring): Promise<string> {
  const { backup, store, replace, progress } = restoring;
  const migrations = readMigrations(PATHS.migrations);

  const added: FileKey[] = [];
  const { records, uploads, strangers, others } = await db.transaction(async (transaction) => {
    try {
      await lockSchema(transaction);
      await refuseIfServing(transaction);
      await clearDatabase(transaction, replace);
      await migrate(
        transaction,
        migrations.filter(({ folderMillis }) => folderMillis <= backup.migration),
      );
      const loaded = await withoutForeignKeys(transaction, () => load(transaction, restoring, added));

      progress('Finishing');
      for (const { name, value } of backup.sequences)
        await transaction.execute(sql`select setval(format('public.%I', ${name}::text), ${value}::bigint)`);
      await transaction.delete(files).where(isAnyOf(files.id, backup.missingUploads));
      await migrate(transaction, migrations);

      const others = (await store.keysOf(await store.owners())).filter(({ id }) => !loaded.uploads.has(id));
      if (others.length > 0 && !replace)
        throw new OperatorError(
          `${store.root} holds ${counted(others.length, 'upload')} that the backup does not. Restore a newer backup, use an empty DATA_DIR, or add --replace to erase them.`,
        );
      return { ...loaded, others };
    } catch (error) {
      await store.remove(added);
      throw error;
    }
  });

  await claimUploads(db, store);
  await store.remove(others);
  for (const { name } of await recordTables(db)) {
    progress(`Gathering statistics on ${name}`);
    if (await db.$count(sql`(select 1 from ${tableNamed(name)} limit 1) as one`))
      await db.execute(sql`vacuum (analyze) ${tableNamed(name)}`);
  }
  if (kind === 'embedded') await eraseOldCopies(db);
  return [
    `Restored ${counted(records, 'record')} and ${counted(uploads.size, 'upload')}, as of ${backup.madeAt}.`,
    ...[...strangers].map((name) => `Left out the table ${name}, which is not one of Alumni Match's.`),
  ].join('\n');
}
