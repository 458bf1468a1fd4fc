import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

export interface FileKey {
  ownerId: string;
  id: string;
}

/** Uploads on disk, one folder for each owner, so that erasing a user is removing a folder. */
export class FileStore {
  constructor(readonly root: string) {}

  async write(key: FileKey, bytes: Buffer): Promise<void> {
    await mkdir(join(this.root, key.ownerId), { recursive: true, mode: 0o700 });
    await writeFile(this.pathOf(key), bytes, { mode: 0o600, flush: true });
  }

  async read(key: FileKey): Promise<Readable> {
    return (await open(this.pathOf(key))).createReadStream();
  }

  async writtenAt(key: FileKey): Promise<Date> {
    return (await stat(this.pathOf(key))).mtime;
  }

  async remove(keys: FileKey[]): Promise<void> {
    await Promise.all(keys.map((key) => rm(this.pathOf(key), { force: true })));
  }

  async removeOwner(ownerId: string): Promise<void> {
    await rm(join(this.root, ownerId), { recursive: true, force: true });
  }

  async owners(): Promise<string[]> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    return readdir(this.root);
  }

  idsOf(ownerId: string): Promise<string[]> {
    return readdir(join(this.root, ownerId));
  }

  private pathOf({ ownerId, id }: FileKey): string {
    return join(this.root, ownerId, id);
  }
}
