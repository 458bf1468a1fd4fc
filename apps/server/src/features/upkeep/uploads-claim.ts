import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { only } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import type { FileStore } from '../../platform/file-store';
import { files } from '../attachments/tables';
import { databaseIdentity } from './tables';

// Started with a wrong or forgotten DATABASE_URL, a server would take every upload for an orphan.
// So a file beside the uploads names the database that holds their records.
const claimFile = (store: FileStore): string => `${store.root}.id`;

function claimant(store: FileStore): string | undefined {
  return existsSync(claimFile(store)) ? readFileSync(claimFile(store), 'utf8') : undefined;
}

async function identityOf(db: Db): Promise<string> {
  await db.insert(databaseIdentity).values({}).onConflictDoNothing();
  return only(await db.select().from(databaseIdentity)).id;
}

export async function claimUploads(db: Db, store: FileStore): Promise<void> {
  writeFileSync(claimFile(store), await identityOf(db), { mode: 0o600, flush: true });
}

/** Whether the uploads are this database's. It claims them if there are none, or if no other database has. */
export async function ownsUploads(db: Db, store: FileStore): Promise<boolean> {
  const claimed = claimant(store);
  if (claimed === (await identityOf(db))) return true;
  const isFree =
    (await store.owners()).length === 0 ||
    (!claimed && (await db.select({ id: files.id }).from(files).limit(1)).length > 0);
  if (isFree) await claimUploads(db, store);
  return isFree;
}

export function foreignUploadsWarning(store: FileStore): string {
  return `The uploads in ${store.root} belong to another database. Check DATA_DIR and DATABASE_URL. If both are right, delete ${claimFile(store)}.`;
}
