// A backup is a gzipped tar file. Its entries are small, so that neither side holds more than one in memory:
//   start.json, records/<table>/<n>.json (arrays of rows), uploads/<owner>/<id>, end.json
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { id } from '@alumni/contract';
import { Header, Parser } from 'tar';
import { z } from 'zod';
import { OperatorError } from '../platform/operator-error';

export const START = 'start.json';
export const END = 'end.json';

export const startSchema = z.object({
  product: z.literal('alumni-match'),
  release: z.string(),
  /** The last migration that the records had been through, by its `when` in the journal. */
  migration: z.number(),
  madeAt: z.iso.datetime(),
});

export const endSchema = z.object({
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  /** Uploads that have a record in the backup, and had left the disk by the time they were copied. */
  missingUploads: z.array(id),
});

const BLOCK = 512;
const LARGEST_ENTRY = 256 * 1024 * 1024;

export const ARCHIVE_END = Buffer.alloc(2 * BLOCK);

export function archiveEntry(path: string, content: Buffer): Buffer {
  const header = Buffer.alloc(BLOCK);
  new Header({ path, type: 'File', size: content.length, mode: 0o600, mtime: new Date() }).encode(header);
  return Buffer.concat([header, content], BLOCK + Math.ceil(content.length / BLOCK) * BLOCK);
}

export interface Entry {
  path: string;
  content: Buffer;
}

export function notABackup(file: string): OperatorError {
  return new OperatorError(`${file} is not an Alumni Match backup, or it is damaged or incomplete.`);
}

/** gzip's checksum comes last, so trust nothing until the iteration has ended. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const whole: Entry[] = [];
  const parser = new Parser({
    strict: true,
    filter: (_, entry) => 'type' in entry && entry.type === 'File',
    onReadEntry(entry) {
      if (entry.size > LARGEST_ENTRY) throw notABackup(file);
      const parts: Buffer[] = [];
      entry.on('end', () => whole.push({ path: entry.path, content: Buffer.concat(parts) }));
      entry.on('data', (part) => parts.push(part));
    },
  });
  try {
    for await (const chunk of pipeline(createReadStream(file), createGunzip(), () => undefined)) {
      parser.write(chunk as Buffer);
      yield* whole.splice(0);
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Could not read ${file} (${code}).`) : notABackup(file);
  }
}
