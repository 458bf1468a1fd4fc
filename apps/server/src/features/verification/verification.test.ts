import { LIMITS } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { documentsForm } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { submissions } from './tables';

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

test('documents and the legal name are erased thirty days after the decision', async () => {
  const worker = await world.unverifiedWorker();
  await worker.call('submitVerification', { form: await documentsForm() });
  await world.decide(worker, { approve: true, recruiter: false });
  const kept = async () => [
    (await services.files.idsOf(worker.id)).length,
    await services.db.$count(submissions, eq(submissions.userId, worker.id)),
  ];
  await world.advance({ days: LIMITS.documentLifeDays - 1 });
  expect(await kept()).toEqual([2, 1]);
  await world.advance({ days: 1 });
  expect(await kept()).toEqual([0, 0]);
  expect((await worker.call('getAccount')).profile?.verifyStatus).toBe('approved');
});
