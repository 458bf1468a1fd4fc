import type { z } from 'zod';
import { PATHS } from '../paths';
import { readMigrations } from '../platform/database/migrations';
import { OperatorError } from '../platform/operator-error';
import type { Progress } from '../platform/progress';
import { END, endSchema, type Entry, notABackup, readArchive, START, startSchema } from './archive';

/** A backup file that is whole, and that this release can restore. */
export type Backup = { file: string } & z.infer<typeof startSchema> & z.infer<typeof endSchema>;

function jsonOf<Value>(
  file: string,
  entry: Entry | undefined,
  path: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    if (entry?.path === path) return schema.parse(JSON.parse(entry.content.toString()));
  } catch {
    // Falls to the same message as a missing entry.
  }
  throw notABackup(file);
}

/** Reads the whole archive, so that a damaged one is refused before anything is touched. */
export async function inspectBackup(file: string, progress: Progress): Promise<Backup> {
  let start: z.infer<typeof startSchema> | undefined;
  let last: Entry | undefined;
  let bytes = 0;
  for await (last of readArchive(file)) {
    start ??= jsonOf(file, last, START, startSchema);
    bytes += last.content.length;
    progress(`Checking the backup: ${Math.round(bytes / 1e6)} MB so far`);
  }
  if (!start) throw notABackup(file);
  const { migration, release } = start;
  if (!readMigrations(PATHS.migrations).some(({ folderMillis }) => folderMillis === migration))
    throw new OperatorError(
      `${file} was made by a later release (${release}). Restore it with that one or a newer one.`,
    );
  return { file, ...start, ...jsonOf(file, last, END, endSchema) };
}
