import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from './operator-error';

export class FolderInUseError extends OperatorError {}

/** Returns the function that unlocks. The system holds the lock, so it ends with the process however that dies. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(folder, 'lock'), 'a', 0o600);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUseError(
      `Another Alumni Match process is using ${folder}. Stop it, or set DATA_DIR to another folder.`,
    );
  }
  return () => closeSync(descriptor);
}
