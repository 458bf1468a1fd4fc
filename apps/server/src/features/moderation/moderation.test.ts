import { afterAll, expect, test } from 'vitest';
import { documentsForm } from '../../../test/files';
import { consoleAt } from '../../../test/moderator';
import { codeOf } from '../../../test/refusal';
import { startTestServer } from '../../../test/server';
import { PASSWORD, unique } from '../../../test/world';
import { firstModeratorLink } from './sign-in';

const { world, url, services, close } = await startTestServer();
afterAll(close);

const consoleAs = (token: string | null) => consoleAt(url, token);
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

// The test above outlives the first session.
const signedIn = async () => consoleAs((await consoleAs(null)('signIn', { body: first })).token);

test('a case is decided once, and its removal and card can be undone', async () => {
  const call = await signedIn();
  const { student, worker, threadId } = await world.talk();
  const thread = { params: { id: threadId } };
  const { id } = await worker.call('sendMessage', {
    ...thread,
    body: { text: 'Come to my apartment instead' },
  });
  await student.call('report', { body: { targetType: 'message', targetId: id, reason: 'Unsafe' } });
  const { items } = await call('listCases', { query: { queue: 'flagged' } });
  expect(items).toMatchObject([{ targetId: id, rule: 'unsafe_meeting' }]);
  const params = { id: items[0].id };
  expect(await call('getCase', { params })).toMatchObject({
    reports: [{ reason: 'Unsafe' }],
    around: [{}, { id }],
  });

  const decide = () =>
    call('decideCase', { params, body: { remove: true, penalty: 'card', reason: 'Private place' } });
  expect((await Promise.allSettled([decide(), decide()])).map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect((await student.call('listMessages', thread)).items[1]).toMatchObject({ removed: true, text: '' });
  const cards = (await worker.call('listYellowCards')).items;
  expect(cards).toMatchObject([{ reason: 'Private place' }]);

  await call('undoRemoval', { params });
  await call('undoCard', { params: { id: cards[0].id } });
  expect((await student.call('listMessages', thread)).items[1].text).toBe('Come to my apartment instead');
  expect((await worker.call('getAccount')).yellowCards).toBe(0);
});

test('the third card suspends for 30 days and cancels visits', async () => {
  const call = await signedIn();
  const { student, worker, visit } = await world.acceptedVisit();
  for (const reason of ['One', 'Two', 'Three']) {
    await worker.call('listThreads');
    await call('penalise', { params: { id: worker.id }, body: { penalty: 'card', reason } });
  }
  expect(await codeOf(worker.call('listThreads'))).toBe('suspended');
  expect((await student.call('getVisit', { params: { id: visit.id } })).state).toBe('cancelled');
  await world.advance({ days: 30 });
  expect((await worker.call('getAccount')).status).toBe('active');
});

test('deleting an account leaves a log entry with no link to it', async () => {
  const call = await signedIn();
  const student = await world.student();
  expect((await call('findUsers', { query: { text: student.email.toUpperCase() } })).items).toMatchObject([
    { id: student.id },
  ]);
  await call('penalise', { params: { id: student.id }, body: { penalty: 'delete', reason: 'Severe' } });
  expect(await codeOf(student.call('getAccount'))).toBe('signed_out');
  expect((await call('listLog')).items[0]).toMatchObject({ action: 'delete', userId: null });
});

test('word list changes take effect at once', async () => {
  const call = await signedIn();
  const { student, threadId } = await world.talk();
  const send = () =>
    student.call('sendMessage', { params: { id: threadId }, body: { text: 'What about Glorpvend?' } });
  await call('saveWords', {
    body: { lines: 'ｇｌｏｒｐｖｅｎｄ\r\n\n', list: 'banned', rule: 'solicitation' },
  });
  expect(await codeOf(send())).toBe('text_refused');
  await call('removeWord', { body: { text: 'GLORPVEND' } });
  expect((await send()).text).toBe('What about Glorpvend?');
});
