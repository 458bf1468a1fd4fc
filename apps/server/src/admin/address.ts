import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { newToken } from '../platform/secrets';

// macOS allows 103 bytes and Linux 107, and a longer path is cut short without a word.
const LONGEST_SOCKET_PATH = 103;

// Not the system's temporary folder, whose own path may be long.
const SHORT_FOLDER = '/tmp/alumni-match-admin-';

/** Where a running server takes an operator's orders. */
export interface AdminAddress {
  path: string;
  /** A Windows pipe has no owner-only mode, so a caller must also show that they could read this. */
  secret: string;
}

const folderIn = (dataDir: string): string => join(dataDir, 'admin');
const addressFile = (dataDir: string): string => join(folderIn(dataDir), 'address.json');

export function readAddress(dataDir: string): AdminAddress | undefined {
  try {
    return JSON.parse(readFileSync(addressFile(dataDir), 'utf8')) as AdminAddress;
  } catch {
    return undefined;
  }
}

export function withdrawAddress(dataDir: string): void {
  const path = readAddress(dataDir)?.path;
  if (path?.startsWith(SHORT_FOLDER)) rmSync(dirname(path), { recursive: true, force: true });
  rmSync(folderIn(dataDir), { recursive: true, force: true });
}

function socketPathIn(folder: string): string {
  if (process.platform === 'win32') return `\\\\.\\pipe\\alumni-match-${newToken()}`;
  const path = join(folder, 'socket');
  return Buffer.byteLength(path) <= LONGEST_SOCKET_PATH ? path : join(mkdtempSync(SHORT_FOLDER), 'socket');
}

/** Call it holding the folder's lock: any address found there is then that of a process which died. */
export function publishAddress(dataDir: string): AdminAddress {
  withdrawAddress(dataDir);
  mkdirSync(folderIn(dataDir), { mode: 0o700 });
  const address = { path: socketPathIn(folderIn(dataDir)), secret: newToken() };
  writeFileSync(addressFile(dataDir), JSON.stringify(address), { mode: 0o600 });
  return address;
}
