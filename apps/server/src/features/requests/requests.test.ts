import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import type { Actor } from '../../../test/world';

const { world } = await sharedServer();
const pair = () => Promise.all([world.student(), world.worker()]);
const ask = (from: Actor, to: Actor) => from.call('sendRequest', { body: { toId: to.id, presetId: 1 } });

test('only the recipient’s acceptance opens a thread, with the preset as its first message', async () => {
  const [student, worker] = await pair();
  const params = { id: (await ask(student, worker)).id };
  await refusal(student.call('acceptRequest', { params }));
  expect((await student.call('listThreads')).items).toEqual([]);
  const { threadId } = await worker.call('acceptRequest', { params });
  expect((await worker.call('listMessages', { params: { id: threadId } })).items).toMatchObject([
    { senderId: student.id, text: 'May I ask about your daily work?' },
  ]);
});

test('an unverified worker can neither ask nor be asked', async () => {
  const [student, worker] = await Promise.all([world.student(), world.unverifiedWorker()]);
  expect((await refusal(ask(worker, student))).code).toBe('not_verified');
  await refusal(ask(student, worker));
  expect((await student.call('getRequestAllowance')).left).toBe(5);
});

test('seven requests at once stop at five, until the next day', async () => {
  const student = await world.student();
  const workers = await Promise.all(Array.from({ length: 7 }, () => world.worker()));
  const outcomes = await Promise.all(
    workers.map((worker) =>
      ask(student, worker).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.toSorted()).toEqual([...Array(2).fill('daily_limit'), ...Array(5).fill('pending')]);
  await world.advance({ days: 1 });
  expect((await student.call('getRequestAllowance')).left).toBe(5);
});

test('crossed requests open one thread', async () => {
  const [student, worker] = await pair();
  await Promise.all([ask(student, worker), ask(worker, student)]);
  expect((await student.call('listThreads')).items).toHaveLength(1);
});

test('a declined sender waits thirty days', async () => {
  const [student, worker] = await pair();
  const { id } = await ask(student, worker);
  expect((await refusal(ask(student, worker))).code).toBe('already_open');
  await worker.call('declineRequest', { params: { id } });
  await world.advance({ days: 29 });
  expect((await refusal(ask(student, worker))).code).toBe('declined_recently');
  await world.advance({ days: 1 });
  expect((await ask(student, worker)).state).toBe('pending');
});

test('a request expires after a week', async () => {
  const [student, worker] = await pair();
  const { id } = await ask(student, worker);
  await world.advance({ days: 7 });
  expect((await refusal(worker.call('acceptRequest', { params: { id } }))).code).toBe('wrong_state');
  expect((await student.call('listRequests', { query: { box: 'sent' } })).items).toMatchObject([
    { id, state: 'expired' },
  ]);
});

test('asking another student needs Premium', async () => {
  const [student, other] = await Promise.all([world.student(), world.student()]);
  expect((await refusal(ask(student, other))).code).toBe('premium_required');
  await world.makePremium(student);
  const { id, text } = await ask(student, other);
  expect((await other.call('listRequests')).items).toMatchObject([{ id, text, state: 'pending' }]);
});
