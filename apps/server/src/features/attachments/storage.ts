import { randomUUID } from 'node:crypto';
import { ApiError, type Attachment, LIMITS } from '@alumni/contract';
import { eq, type SQL, sum } from 'drizzle-orm';
import type { Download } from '../../http/api';
import { isAnyOf, only } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { type FileKey, type FileStore, ifMissing } from '../../platform/file-store';
import type { Work } from '../../platform/work';
import type { Services } from '../../services';
import { lockUsers } from '../accounts/locks';
import { users } from '../accounts/tables';
import { ownsUploads } from '../upkeep/uploads-claim';
import type { CleanFile } from './intake';
import { type FileRow, files } from './tables';

const URL_PREFIX = '/api/files/';
const OWNERS_PER_QUERY = 500;

export function fileIdOf(url: string): string {
  return url.slice(URL_PREFIX.length);
}

export function attachmentOf({ id, name, mediaType, bytes, width, height }: FileRow): Attachment {
  return { url: URL_PREFIX + id, name, mediaType, bytes, width, height };
}

export async function downloadOf(store: FileStore, file: FileRow): Promise<Download> {
  // It may have been erased since its record was read.
  const content = await store.read(file).catch(ifMissing(undefined));
  if (!content) throw new ApiError('not_found');
  return { name: file.name, mediaType: file.mediaType, content };
}

export interface Upload {
  ownerId: string;
  threadId: string | null;
  files: (CleanFile & Partial<Pick<FileRow, 'nameFlags'>>)[];
}

/** Writes the files, then records them together with `use`. If either fails, the files are taken off the disk again. */
export async function storeFiles<Result>(
  services: Services,
  { ownerId, threadId, files: given }: Upload,
  use: (work: Work, stored: FileRow[]) => Promise<Result>,
): Promise<Result> {
  const uploadedAt = services.clock.now();
  const rows = given.map((file) => ({
    nameFlags: [],
    ...file,
    id: randomUUID(),
    ownerId,
    threadId,
    bytes: file.content.length,
    uploadedAt,
  }));
  let mayHaveCommitted = false;
  try {
    for (const row of rows) await services.files.write(row, row.content);
    return await services.transact(async (work) => {
      await lockUsers(work, ownerId);
      // A sweep takes the same lock. One that came just before it saw these files with no record.
      for (const row of rows)
        if ((await services.files.sizeOf(row)) === undefined) await services.files.write(row, row.content);
      await work.db.insert(files).values(rows);
      const { total } = only(
        await work.db
          .select({ total: sum(files.bytes) })
          .from(files)
          .where(eq(files.ownerId, ownerId)),
      );
      if (threadId && Number(total) > LIMITS.storedBytesPerUser) throw new ApiError('storage_full');
      const result = await use(work, rows);
      mayHaveCommitted = true;
      return result;
    });
  } catch (error) {
    // A connection lost during the commit does not say how that ended. If the database stays down, a sweep will tell.
    if (mayHaveCommitted) await removeUnrecorded(services, ownerId, rows).catch(() => undefined);
    else await services.files.remove(rows);
    throw error;
  }
}

export async function deleteFiles(work: Work, store: FileStore, which: SQL | undefined): Promise<void> {
  const deleted = await work.db.delete(files).where(which).returning();
  work.afterCommit(() => store.remove(deleted));
}

/** With the owner locked, no upload of theirs is between checking its files and committing their records. */
function removeUnrecorded(
  { transact, files: store }: Services,
  ownerId: string,
  suspects: FileKey[],
): Promise<void> {
  return transact(async ({ db }) => {
    const owners = await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, ownerId))
      .for('no key update');
    if (owners.length === 0) return store.removeOwner(ownerId);
    await store.remove(await unrecorded(db, [ownerId], suspects));
  });
}

async function unrecorded(db: Db, ownerIds: string[], keys: FileKey[]): Promise<FileKey[]> {
  const rows = await db.select({ id: files.id }).from(files).where(isAnyOf(files.ownerId, ownerIds));
  const recorded = new Set(rows.map(({ id }) => id));
  return keys.filter(({ id }) => !recorded.has(id));
}

/** Removes what a crash left on disk with no record: half of an upload, or the files of an erased account. */
export async function sweepOrphans(services: Services): Promise<void> {
  const { db, files: store } = services;
  if (!(await ownsUploads(db, store))) return;
  const owners = await store.owners();
  while (owners.length > 0) {
    const batch = owners.splice(0, OWNERS_PER_QUERY);
    const suspects = await unrecorded(db, batch, await store.keysOf(batch));
    const members = await db.select({ id: users.id }).from(users).where(isAnyOf(users.id, batch));
    const gone = batch.filter((ownerId) => !members.some(({ id }) => id === ownerId));
    for (const ownerId of new Set([...gone, ...suspects.map((key) => key.ownerId)]))
      await removeUnrecorded(
        services,
        ownerId,
        suspects.filter((key) => key.ownerId === ownerId),
      );
  }
}
