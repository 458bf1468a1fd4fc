import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { documentsForm } from '../../test/files';
import { freshPostgresUrl, startTestServer, temporaryFolder } from '../../test/server';
import { allRows } from '../../test/stored';
import { openInMemory } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { uploadsIn } from '../platform/file-store';
import { endSchema } from './archive';
import { writeBackup } from './backup';
import { saveBackup } from './backup-file';
import { inspectBackup } from './inspect';
import { carryOut } from './orders';
import type { Output } from './output';
import { restoreBackup } from './restore';

const { services, world, url, close } = await startTestServer({ onDisk: true });
const targetUrl = await freshPostgresUrl();
const target = await (targetUrl ? openPostgres(targetUrl) : openInMemory());
afterAll(() => Promise.all([close(), target.close()]));

const file = join(temporaryFolder(), 'backup.tar.gz');
const progress = () => undefined;

async function applicant() {
  const worker = await world.unverifiedWorker();
  await worker.call('submitVerification', { form: await documentsForm() });
  return worker;
}

const [stayer, leaver] = [await applicant(), await applicant()];
const { student, threadId } = await world.talk();

async function restoreInto(store: ReturnType<typeof uploadsIn>) {
  return restoreBackup(target, {
    backup: await inspectBackup(file, progress),
    store,
    replace: false,
    progress,
  });
}

test('the service goes on during a backup, which holds one instant', async () => {
  const before = await allRows(services.db);
  let meanwhile: Promise<unknown> | undefined;
  await saveBackup(file, (save) => {
    const write: Output['write'] = async (bytes) => {
      await (meanwhile ??= Promise.all([
        student.call('sendMessage', { params: { id: threadId }, body: { text: 'Sent during the backup' } }),
        leaver.call('deleteAccount'),
      ]));
      await save(bytes);
    };
    return targetUrl
      ? writeBackup(services.db, services.files, { write, progress })
      : carryOut(services, url, { name: 'backup' }, { write, progress });
  });

  const crowded = uploadsIn(temporaryFolder());
  const stranger = { ownerId: student.id, id: threadId };
  await crowded.write(stranger, Buffer.from('not in the backup'));
  await expect(restoreInto(crowded)).rejects.toThrow('holds 1 upload that the backup does not');
  expect(await crowded.keysOf(await crowded.owners())).toEqual([stranger]);
  expect(await allRows(target.db)).toEqual({});

  const store = uploadsIn(temporaryFolder());
  await restoreInto(store);
  // The leaver's pictures were erased before they could be copied, so no record is left pointing at them.
  const files = before.files.filter((row) => row.owner_id === stayer.id);
  const documents = before.documents.filter((row) => files.some(({ id }) => id === row.file_id));
  expect(await allRows(target.db)).toEqual({ ...before, files, documents });
  expect((await store.idsOf(stayer.id)).sort()).toEqual(files.map(({ id }) => id).sort());
});

test('an upload that a backup lacks may have any id that the database takes', () => {
  const end = { sequences: [], missingUploads: ['1a2ef0ab-01d3-eb84-7bf5-fb3004239cf9'] };
  expect(endSchema.parse(end)).toEqual(end);
});

test('a backup says which uploads it could not find, and fails if it finds none', async () => {
  const backUp = () => writeBackup(services.db, services.files, { progress, write: async () => undefined });
  const [first, second] = await services.files.keysOf([stayer.id]);
  await services.files.remove([first]);
  expect(await backUp()).toContain('left out: 1 upload');
  await services.files.remove([second]);
  await expect(backUp()).rejects.toThrow('None of the uploads');
});
