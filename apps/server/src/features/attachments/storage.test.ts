import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { PDF } from '../../../test/files';
import { codeOf } from '../../../test/refusal';
import { sharedServer, temporaryFolder } from '../../../test/server';
import { uploadsIn } from '../../platform/file-store';
import type { Services } from '../../services';
import { eraseAccount } from '../accounts/erasure';
import { databaseIdentity } from '../upkeep/tables';
import { ownsUploads } from '../upkeep/uploads-claim';
import { downloadOf, storeFiles, sweepOrphans } from './storage';

const { services, world, url } = await sharedServer();

async function newUpload() {
  const file = { name: 'a.pdf', mediaType: 'application/pdf', content: PDF, width: null, height: null };
  return { ownerId: (await world.account()).id, threadId: null, files: [file, file] };
}

const succeed = async () => undefined;
const lostConnection = () => Promise.reject(new Error('Connection lost'));

test('an upload that is cut off leaves no file', async () => {
  const { student, threadId } = await world.talk();
  const upload = request(`${url}/api/threads/${threadId}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${student.token}`, 'content-type': 'multipart/form-data; boundary=b' },
  });
  upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  await new Promise((written) => upload.write(Buffer.concat([PDF, Buffer.alloc(4_000_000)]), written));
  await once(upload.destroy(), 'error');
  await student.call('listThreads');
  expect(await services.files.idsOf(student.id)).toEqual([]);
});

test('an upload whose record fails leaves no file, even with the database down', async () => {
  const upload = await newUpload();
  await expect(storeFiles(services, upload, lostConnection)).rejects.toThrow();
  await expect(storeFiles({ ...services, transact: lostConnection }, upload, succeed)).rejects.toThrow();
  expect(await services.files.idsOf(upload.ownerId)).toEqual([]);
});

test('an upload whose commit went through unanswered keeps its files', async () => {
  const upload = await newUpload();
  const transact: Services['transact'] = (task) => services.transact(task).then(lostConnection);
  await expect(storeFiles({ ...services, transact }, upload, succeed)).rejects.toThrow();
  expect(await services.files.idsOf(upload.ownerId)).toHaveLength(2);
});

test('a sweep between an upload’s files and their records loses nothing', async () => {
  const upload = await newUpload();
  const transact: Services['transact'] = async (task) => {
    await sweepOrphans(services);
    expect(await services.files.idsOf(upload.ownerId)).toEqual([]);
    return services.transact(task);
  };
  await storeFiles({ ...services, transact }, upload, succeed);
  await sweepOrphans(services);
  expect(await services.files.idsOf(upload.ownerId)).toHaveLength(2);
});

test('a sweep spares the uploads of another database', async () => {
  const files = uploadsIn(temporaryFolder());
  const key = { ownerId: randomUUID(), id: randomUUID() };
  const rolledBack = services.db.transaction(async (transaction) => {
    await transaction.delete(databaseIdentity);
    expect(await ownsUploads(transaction, files)).toBe(true);
    transaction.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');
  await files.write(key, PDF);
  await sweepOrphans({ ...services, files });
  expect(await files.idsOf(key.ownerId)).toEqual([key.id]);
});

test('an upload that loses a race with deletion leaves no folder, and its file is not found', async () => {
  const upload = await newUpload();
  const [row] = await storeFiles(services, upload, async (_, rows) => rows);
  await services.transact((work) => eraseAccount(work, services.files, upload.ownerId));
  expect(await codeOf(downloadOf(services.files, row))).toBe('not_found');
  expect(await codeOf(storeFiles(services, upload, succeed))).toBe('not_found');
  await sweepOrphans(services);
  expect(await services.files.owners()).not.toContain(upload.ownerId);
});
