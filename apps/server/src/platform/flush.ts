import { closeSync, fsyncSync, openSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';

// Windows cannot open a folder, and journals changes to one by itself.
const FOLDERS_OPEN = process.platform !== 'win32';

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export function flush(path: string): void {
  const isFolder = statSync(path).isDirectory();
  if (isFolder && !FOLDERS_OPEN) return;
  const descriptor = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** For a running server, where waiting for the disk must not hold up other calls. */
export async function flushFolder(path: string): Promise<void> {
  if (!FOLDERS_OPEN) return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
