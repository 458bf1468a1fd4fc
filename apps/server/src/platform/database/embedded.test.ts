import { fsyncSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../../../test/server';
import { PATHS } from '../../paths';
import { FolderInUseError, lockFolder } from '../folder-lock';

vi.mock('node:fs', async (original) => {
  const fs = await original<{ fsyncSync: typeof fsyncSync }>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit is flushed to disk', async () => {
  // Another test file may have loaded the module already, with the unwatched fsync.
  const { openEmbedded } = await import('./embedded?watched');
  const database = await openEmbedded(temporaryFolder(), PATHS.migrations);
  onTestFinished(() => database.close());
  await database.db.execute(sql`create table notes (text text)`);
  vi.mocked(fsyncSync).mockClear();
  await database.db.execute(sql`insert into notes values ('kept')`);
  expect(fsyncSync).toHaveBeenCalled();
});

test('a folder has one user at a time', () => {
  const folder = temporaryFolder();
  const unlock = lockFolder(folder);
  expect(() => lockFolder(folder)).toThrow(FolderInUseError);
  unlock();
  lockFolder(folder)();
});
