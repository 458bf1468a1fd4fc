import { expect, test } from 'vitest';
import { documentsForm } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';

const { world, services } = await sharedServer();

test('new documents replace the old, and no user can open them', async () => {
  const worker = await world.unverifiedWorker();
  const submit = async () => worker.call('submitVerification', { form: await documentsForm() });
  await submit();
  expect((await submit()).verifyStatus).toBe('pending');
  await expect.poll(() => services.files.idsOf(worker.id)).toHaveLength(2);
  for (const id of await services.files.idsOf(worker.id))
    expect((await refusal(worker.call('getFile', { params: { id } }))).code).toBe('not_found');
});
