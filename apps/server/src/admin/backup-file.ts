import { createWriteStream, rmSync, statSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { flush } from '../platform/flush';
import { OperatorError } from '../platform/operator-error';
import type { Output } from './output';

/** Compresses what `produce` writes into an owner-only file, which takes its name only once it is whole and on disk. */
export async function saveBackup<Result>(
  file: string,
  produce: (write: Output['write']) => Promise<Result>,
): Promise<Result> {
  function cannotWrite(error: NodeJS.ErrnoException): never {
    const cause = {
      ENOENT: 'its folder does not exist',
      ENOSPC: 'the disk is full',
      EACCES: 'permission denied',
    };
    throw new OperatorError(
      `Could not write ${file}: ${cause[error.code as keyof typeof cause] ?? error.code}.`,
    );
  }
  const partial = `${file}.${process.pid}.partial`;
  await (await open(partial, 'wx', 0o600).catch(cannotWrite)).close();
  const discard = (): void => rmSync(partial, { force: true });
  process.once('exit', discard);

  // Most of the bytes are pictures, which no effort would shrink.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });
  try {
    if (statSync(file, { throwIfNoEntry: false })?.isFile() === false)
      throw new OperatorError(`${file} is not a file. Name the file to write, such as backup.tar.gz.`);
    const [result] = await Promise.all([
      produce((bytes) => new Promise((resolve) => gzip.write(bytes, () => resolve()))).finally(() =>
        gzip.end(),
      ),
      pipeline(gzip, createWriteStream(partial)).catch(cannotWrite),
    ]);
    flush(partial);
    await rename(partial, file).catch(cannotWrite);
    flush(dirname(file));
    return result;
  } finally {
    discard();
    process.off('exit', discard);
  }
}
