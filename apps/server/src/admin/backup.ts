import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { version } from '../../../../package.json';
import { files } from '../features/attachments/tables';
import { lastMigration } from '../platform/database/migrations';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { type FileKey, type FileStore, ifMissing } from '../platform/file-store';
import { OperatorError } from '../platform/operator-error';
import { ARCHIVE_END, archiveEntry, END, type endSchema, START, type startSchema } from './archive';
import { recordTables, tableNamed } from './catalogue';
import { counted, type Output } from './output';

const ROWS_PER_ENTRY = 2000;

type End = z.infer<typeof endSchema>;

function jsonEntry(path: string, value: z.infer<typeof startSchema> | End): Buffer {
  return archiveEntry(path, Buffer.from(JSON.stringify(value)));
}

async function copyRecords(snapshot: Db, output: Output): Promise<number> {
  let copied = 0;
  for (const { name } of await recordTables(snapshot)) {
    // The database writes the JSON and later reads it, so no value passes through a JavaScript type.
    await snapshot.execute(sql`
      declare records no scroll cursor for select row_to_json(source.*)::text as json from ${tableNamed(name)} as source`);
    for (let part = 1; ; part++) {
      const { rows } = await snapshot.execute<{ json: string }>(
        sql.raw(`fetch ${ROWS_PER_ENTRY} from records`),
      );
      if (rows.length === 0) break;
      const content = Buffer.from(`[${rows.map(({ json }) => json).join(',\n')}]`);
      await output.write(archiveEntry(`records/${name}/${part}.json`, content));
      copied += rows.length;
      output.progress(`Copying ${name}: ${counted(copied, 'record')} so far`);
    }
    await snapshot.execute(sql`close records`);
  }
  return copied;
}

/** Returns the ids of those that are not on the disk. */
async function copyUploads(store: FileStore, uploads: FileKey[], output: Output): Promise<string[]> {
  const missing: string[] = [];
  for (const [index, key] of uploads.entries()) {
    output.progress(`Copying upload ${index + 1} of ${uploads.length}`);
    const content = await store.read(key).catch(ifMissing(undefined));
    if (content) await output.write(archiveEntry(`uploads/${key.ownerId}/${key.id}`, await buffer(content)));
    else missing.push(key.id);
  }
  return missing;
}

/**
 * Writes the records as they stood at one instant, then the uploads that they name. Returns a summary.
 * The records are read from `source`, which may be a copy of the database.
 */
export async function writeBackup(db: Db, store: FileStore, output: Output, source = db): Promise<string> {
  const { records, uploads, sequences } = await source.transaction(
    async (snapshot) => {
      const migration = await lastMigration(snapshot);
      const madeAt = new Date().toISOString();
      await output.write(jsonEntry(START, { product: 'alumni-match', release: version, migration, madeAt }));
      return {
        records: await copyRecords(snapshot, output),
        uploads: await snapshot.select({ ownerId: files.ownerId, id: files.id }).from(files),
        sequences: await snapshot.execute<End['sequences'][number]>(sql`
          select sequencename as name, last_value::text as value from pg_sequences
          where schemaname = 'public' and last_value is not null`),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

  const missingUploads = await copyUploads(store, uploads, output);
  // The rest were deleted, with their records, while the backup ran.
  const lost = await db.$count(files, isAnyOf(files.id, missingUploads));
  if (lost > 0 && lost === uploads.length)
    throw new OperatorError(`None of the uploads is in ${store.root}. Set DATA_DIR as it is for the server.`);
  await output.write(jsonEntry(END, { sequences: sequences.rows, missingUploads }));
  await output.write(ARCHIVE_END);

  const summary = `Backed up ${counted(records, 'record')} and ${counted(uploads.length - missingUploads.length, 'upload')}.`;
  return lost > 0
    ? `${summary} Not found in ${store.root}, and left out: ${counted(lost, 'upload')}.`
    : summary;
}
