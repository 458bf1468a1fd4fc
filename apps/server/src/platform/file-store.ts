import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { id as anyId } from '@alumni/contract';
import { flushFolder } from './flush';

// Node's 64 KB would take 160 trips to the thread pool for the largest file.
const READ_BYTES = 256 * 1024;

export interface FileKey {
  ownerId: string;
  id: string;
}

export function ifMissing<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => {
    if (error.code !== 'ENOENT') throw error;
    return value;
  };
}

/** Uploads on disk, one folder for each owner, so that erasing a user is removing a folder. */
export class FileStore {
  constructor(readonly root: string) {}

  async write(key: FileKey, bytes: Buffer): Promise<void> {
    const folder = join(this.root, key.ownerId);
    const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(this.pathOf(key), bytes, { mode: 0o600, flush: true });
    await flushFolder(folder);
    if (isNew) await flushFolder(this.root);
  }

  async read(key: FileKey): Promise<Readable> {
    return (await open(this.pathOf(key))).createReadStream({ highWaterMark: READ_BYTES });
  }

  /** Undefined if the file is not there. */
  async sizeOf(key: FileKey): Promise<number | undefined> {
    return (await stat(this.pathOf(key)).catch(ifMissing(undefined)))?.size;
  }

  async remove(keys: FileKey[]): Promise<void> {
    await Promise.all(keys.map((key) => rm(this.pathOf(key), { force: true })));
  }

  async removeOwner(ownerId: string): Promise<void> {
    await rm(join(this.root, ownerId), { recursive: true, force: true });
  }

  /** Whatever else lies in the folder, such as lost+found, is not ours. */
  async owners(): Promise<string[]> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    return (await readdir(this.root)).filter((name) => anyId.safeParse(name).success);
  }

  idsOf(ownerId: string): Promise<string[]> {
    return readdir(join(this.root, ownerId)).catch(ifMissing([]));
  }

  async keysOf(ownerIds: string[]): Promise<FileKey[]> {
    const keys: FileKey[] = [];
    for (const ownerId of ownerIds) for (const id of await this.idsOf(ownerId)) keys.push({ ownerId, id });
    return keys;
  }

  private pathOf({ ownerId, id }: FileKey): string {
    return join(this.root, ownerId, id);
  }
}

export function uploadsIn(dataDir: string): FileStore {
  return new FileStore(join(dataDir, 'uploads'));
}
