import { closeSync, fsyncSync, openSync, statSync } from 'node:fs';

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export function flush(path: string): void {
  const isFolder = statSync(path).isDirectory();
  // Windows cannot open a folder, and journals changes to one by itself.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
