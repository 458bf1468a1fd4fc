import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { afterAll, expect, test } from 'vitest';
import { documentsForm } from '../../../test/files';
import { codeOf } from '../../../test/refusal';
import { startTestServer } from '../../../test/server';
import { PASSWORD, unique } from '../../../test/world';
import { firstModeratorLink } from './sign-in';

const { world, url, services, close } = await startTestServer();
afterAll(close);

const consoleAs = (token: string | null) =>
  createApiClient(consoleRoutes, { baseUrl: url, token: () => token });
const code = (await firstModeratorLink(services, url))?.split('#')[1] ?? '';
const first = { code, name: 'Mod', email: 'mod@example.com', password: PASSWORD };
const guessedCode = await codeOf(
  consoleAs(null)('createFirstModerator', { body: { ...first, code: 'guess' } }),
);
const moderator = consoleAs((await consoleAs(null)('createFirstModerator', { body: first })).token);

async function submit(worker: Awaited<ReturnType<typeof world.account>>) {
  const legalName = unique();
  await worker.call('submitVerification', { form: await documentsForm({ legalName }) });
  const submission = (await moderator('listSubmissions')).items.find((item) => item.legalName === legalName);
  if (!submission) throw new Error('The submission is not in the queue.');
  return { params: { id: submission.id }, document: { params: { id: submission.documents[0].id } } };
}

test('only the printed link creates the first moderator, once', async () => {
  expect(guessedCode).toBe('not_allowed');
  expect(
    await codeOf(consoleAs(null)('createFirstModerator', { body: { ...first, email: 'b@example.com' } })),
  ).toBe('not_allowed');
  expect(await firstModeratorLink(services, url)).toBeNull();
  const { moderator: signedIn } = await consoleAs(null)('signIn', {
    body: { email: ' MOD@example.com', password: PASSWORD },
  });
  expect(signedIn).toEqual({ id: expect.any(String), name: 'Mod', email: 'mod@example.com' });
});

test('a rejected worker sees the reason, resubmits and is approved', async () => {
  const worker = await world.unverifiedWorker();
  const stale = await submit(worker);
  await moderator('reject', { params: stale.params, body: { reason: 'Blurred' } });
  expect((await worker.call('getAccount')).profile).toMatchObject({
    verifyStatus: 'rejected',
    verifyReason: 'Blurred',
  });

  const { params } = await submit(worker);
  expect(await codeOf(moderator('approve', { params: stale.params, body: {} }))).toBe('not_found');
  await moderator('approve', { params, body: { recruiter: true } });
  expect((await worker.call('getAccount')).profile).toMatchObject({
    verifyStatus: 'approved',
    isRecruiter: true,
  });
  expect((await moderator('listRecruiters', { query: { cursor: '' } })).items).toMatchObject([
    { userId: worker.id },
  ]);
  await moderator('setRecruiter', { params: { id: worker.id }, body: { recruiter: false } });
  expect((await worker.call('getAccount')).profile?.isRecruiter).toBe(false);
});

test('only moderators open documents, which are erased 30 days after the decision', async () => {
  const worker = await world.unverifiedWorker();
  const { params, document } = await submit(worker);
  expect((await moderator('getDocument', document)).byteLength).toBeGreaterThan(0);
  expect(await codeOf(consoleAs(worker.token)('getDocument', document))).toBe('signed_out');
  expect(await codeOf(worker.call('getFile', document))).toBe('not_found');

  await moderator('approve', { params, body: {} });
  await world.advance({ days: 29 });
  expect(await services.files.idsOf(worker.id)).toHaveLength(2);
  await world.advance({ days: 1 });
  expect(await services.files.idsOf(worker.id)).toEqual([]);
});
