import { randomUUID } from 'node:crypto';
import { ApiError, type Attachment, id as anyId, LIMITS } from '@alumni/contract';
import { eq, type SQL, sum } from 'drizzle-orm';
import type { Download } from '../../http/api';
import { HOUR } from '../../platform/clock';
import { only } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import type { Work } from '../../platform/work';
import type { Services } from '../../services';
import { lockUsers } from '../accounts/locks';
import type { CleanFile } from './intake';
import { type FileRow, files } from './tables';

const URL_PREFIX = '/api/files/';

export function fileIdOf(url: string): string {
  return url.slice(URL_PREFIX.length);
}

export function attachmentOf({ id, name, mediaType, bytes, width, height }: FileRow): Attachment {
  return { url: URL_PREFIX + id, name, mediaType, bytes, width, height };
}

export async function downloadOf(store: FileStore, file: FileRow): Promise<Download> {
  return { name: file.name, mediaType: file.mediaType, content: await store.read(file) };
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
  try {
    for (const row of rows) await services.files.write(row, row.content);
    return await services.transact(async (work) => {
      await lockUsers(work, ownerId);
      await work.db.insert(files).values(rows);
      const { total } = only(
        await work.db
          .select({ total: sum(files.bytes) })
          .from(files)
          .where(eq(files.ownerId, ownerId)),
      );
      if (threadId && Number(total) > LIMITS.storedBytesPerUser) throw new ApiError('storage_full');
      return use(work, rows);
    });
  } catch (error) {
    await services.files.remove(rows);
    throw error;
  }
}

export async function deleteFiles(work: Work, store: FileStore, which: SQL | undefined): Promise<void> {
  const deleted = await work.db.delete(files).where(which).returning();
  work.afterCommit(() => store.remove(deleted));
}

/** Removes what a crash left on disk with no record. A young file is spared: its record may be about to commit. */
export async function sweepOrphans({ db, files: store }: Services): Promise<void> {
  for (const ownerId of await store.owners()) {
    if (!anyId.safeParse(ownerId).success) continue;
    const recorded = new Set(
      (await db.select({ id: files.id }).from(files).where(eq(files.ownerId, ownerId))).map(({ id }) => id),
    );
    for (const id of await store.idsOf(ownerId)) {
      const key = { ownerId, id };
      if (!recorded.has(id) && Date.now() - (await store.writtenAt(key)).getTime() > HOUR)
        await store.remove([key]);
    }
  }
}
