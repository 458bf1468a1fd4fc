import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { codeOf, refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import type { Actor } from '../../../test/world';
import { profiles } from '../profiles/tables';
import { closeOverduePostings } from './postings';

const { world, services } = await sharedServer();
const WORDS = { title: 'Meet our team', body: 'We would like to tell you about our work.' };

const pair = (recruiter = false) => Promise.all([world.student(), world.worker({ recruiter })]);
const outcomesOf = async (calls: Promise<unknown>[]) =>
  (
    await Promise.all(
      calls.map((call) =>
        call.then(
          () => 'done',
          ({ code }) => code,
        ),
      ),
    )
  ).toSorted();
const report = ({ call }: Actor, targetType: 'offer' | 'posting', targetId: string) =>
  call('report', { body: { targetType, targetId, reason: 'Looks like a scam' } });
const setRemoved = (type: 'offer' | 'posting', id: string, removed: boolean) =>
  services.transact((work) => services.reportables[type].setRemoved(work, id, removed));
const REMOVED = { removed: true, title: '', body: '' };

describe('scouts and offers', () => {
  const offer = (from: Actor, to: Actor, changes = {}) =>
    from.call('sendOffer', { body: { toId: to.id, kind: 'scout', ...WORDS, ...changes } });
  const received = async ({ call }: Actor) => (await call('listOffers')).items;
  const sent = async ({ call }: Actor) => (await call('listOffers', { query: { box: 'sent' } })).items;
  const waiting = async ({ call }: Actor) => (await call('getInbox')).openOffers;

  test('only its recipient accepts one, which opens one thread and settles a waiting request', async () => {
    const [student, worker] = await pair();
    await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
    const params = { id: (await offer(worker, student)).id };
    expect(await waiting(student)).toBe(1);
    for (const other of [worker, await world.student()])
      expect(await codeOf(other.call('acceptOffer', { params }))).toBe('not_found');

    const [{ threadId }] = await Promise.all([1, 2, 3].map(() => student.call('acceptOffer', { params })));
    expect((await worker.call('listMessages', { params: { id: threadId } })).items).toMatchObject([
      { kind: 'notice', text: 'Scout accepted' },
    ]);
    expect(await sent(worker)).toMatchObject([{ state: 'accepted', threadId }]);
    expect(await waiting(student)).toBe(0);
    expect((await worker.call('getInbox')).pendingRequests).toBe(0);
    expect(await codeOf(student.call('declineOffer', { params }))).toBe('wrong_state');
  });

  test('they go from an approved worker to a student who has not paused', async () => {
    const [student, worker] = await pair();
    expect(await codeOf(offer(await world.unverifiedWorker(), student))).toBe('not_verified');
    expect(await codeOf(offer(await world.student(), student))).toBe('not_allowed');
    expect(await codeOf(offer(worker, await world.worker()))).toBe('not_allowed');
    expect(await codeOf(offer(worker, student, { kind: 'internship' }))).toBe('invalid_input');

    const obstacle = async () =>
      (await worker.call('getOfferObstacle', { params: { id: student.id } })).obstacle;
    expect(await obstacle()).toBeNull();
    await student.call('updateSettings', { body: { paused: true } });
    expect(await refusal(offer(worker, student))).toEqual({ ...(await obstacle()), code: 'paused' });
  });

  test('a pair has one open, also when sent at once, and a retry returns the first', async () => {
    const [student, worker] = await pair();
    const calls = ['a', 'b', 'c', 'd'].map((clientId) => offer(worker, student, { clientId }));
    expect(await outcomesOf(calls)).toEqual([...Array(3).fill('already_open'), 'done']);

    const other = await world.student();
    const [first, again] = await Promise.all([1, 2].map(() => offer(worker, other, { clientId: 'same' })));
    expect(again).toEqual(first);
  });

  test('a declined one leaves the student’s list, and its sender waits thirty days', async () => {
    const [student, worker] = await pair();
    await student.call('declineOffer', { params: { id: (await offer(worker, student)).id } });
    expect(await received(student)).toEqual([]);
    expect(await sent(worker)).toMatchObject([{ state: 'declined' }]);
    await world.advance({ days: 29 });
    expect(await codeOf(offer(worker, student))).toBe('declined_recently');
    await world.advance({ days: 1 });
    expect((await offer(worker, student)).state).toBe('sent');
  });

  test('twenty-two at once stop at twenty until the next day, and page without loss', async () => {
    const worker = await world.worker();
    const students = await Promise.all(Array.from({ length: 22 }, () => world.student()));
    const toAll = () => outcomesOf(students.map((student) => offer(worker, student)));
    expect(await toAll()).toEqual([...Array(2).fill('daily_limit'), ...Array(20).fill('done')]);
    await world.advance({ days: 1 });
    expect(await toAll()).toEqual([...Array(20).fill('already_open'), 'done', 'done']);

    const first = await worker.call('listOffers', { query: { box: 'sent' } });
    const rest = await worker.call('listOffers', { query: { box: 'sent', cursor: first.next } });
    expect(new Set([...first.items, ...rest.items].map(({ toId }) => toId)).size).toBe(22);
  });

  test.each(['student', 'worker'])(
    'a block by the %s hides it from both, and it can still be reported',
    async (by) => {
      const [student, worker] = await pair();
      const { id } = await offer(worker, student);
      const [blocker, blocked] = by === 'student' ? [student, worker] : [worker, student];
      await blocker.call('block', { params: { id: blocked.id } });
      expect([await received(student), await sent(worker), await waiting(student)]).toEqual([[], [], 0]);
      expect(await codeOf(student.call('acceptOffer', { params: { id } }))).toBe('not_found');
      expect(await codeOf(offer(worker, student))).toBe('not_found');
      expect(await report(student, 'offer', id)).toEqual({ ok: true });
      expect(await codeOf(report(await world.student(), 'offer', id))).toBe('not_found');
    },
  );

  test('one from a suspended worker cannot be seen or accepted', async () => {
    const [student, worker] = await pair();
    const { id } = await offer(worker, student);
    await world.suspend(worker, 'Scam');
    expect([await received(student), await waiting(student)]).toEqual([[], 0]);
    expect(await codeOf(student.call('acceptOffer', { params: { id } }))).toBe('not_found');
  });

  test.each(['title', 'body'])('its %s is screened', async (field) => {
    const [student, worker] = await pair();
    expect(await refusal(offer(worker, student, { [field]: 'Call me on 090-1234-5678' }))).toMatchObject({
      code: 'text_refused',
      fields: { [field]: expect.any(String) },
    });
    expect(await received(student)).toEqual([]);
  });

  test('a removed one loses its words and cannot be accepted, until that is undone', async () => {
    const [student, worker] = await pair();
    const { id } = await offer(worker, student);
    await setRemoved('offer', id, true);
    expect([...(await received(student)), ...(await sent(worker))]).toMatchObject([REMOVED, REMOVED]);
    expect(await waiting(student)).toBe(0);
    expect(await codeOf(student.call('acceptOffer', { params: { id } }))).toBe('wrong_state');
    await setRemoved('offer', id, false);
    expect(await student.call('acceptOffer', { params: { id } })).toMatchObject(WORDS);
  });
});

describe('internship postings', () => {
  const publish = async ({ call }: Actor, changes = {}) =>
    call('publishPosting', { body: { ...WORDS, deadline: await world.dateIn(1), ...changes } });
  const seenBy = async ({ call }: Actor, id: string) =>
    (await call('listPostings')).items.find((posting) => posting.id === id);

  test('only a recruiter publishes, with a deadline from today to a year ahead', async () => {
    const [student, recruiter] = await pair(true);
    for (const other of [student, await world.worker()])
      expect(await codeOf(publish(other))).toBe('not_allowed');
    for (const deadline of [await world.dateIn(-1), await world.dateIn(367), '2027-02-30'])
      expect((await refusal(publish(recruiter, { deadline }))).fields).toHaveProperty('deadline');
    const today = await world.dateIn(0);
    expect(await publish(recruiter, { deadline: today.replaceAll('-', '／') })).toMatchObject({
      deadline: today,
      open: true,
    });
  });

  test('a free recruiter keeps one open, also when publishing at once, and Premium lifts the limit', async () => {
    const recruiter = await world.worker({ recruiter: true });
    const several = () => outcomesOf([1, 2, 3, 4].map(() => publish(recruiter)));
    expect(await several()).toEqual(['done', ...Array(3).fill('premium_required')]);
    expect((await recruiter.call('getPostingObstacle')).obstacle?.code).toBe('premium_required');
    await recruiter.call('subscribe');
    expect(await several()).toEqual(Array(4).fill('done'));
    const [first, again] = await Promise.all([1, 2].map(() => publish(recruiter, { clientId: 'same' })));
    expect(again).toEqual(first);
  });

  test('closing one, or passing its deadline, ends it and frees the place', async () => {
    const [student, recruiter] = await pair(true);
    const params = { id: (await publish(recruiter)).id };
    expect(await codeOf(student.call('closePosting', { params }))).toBe('not_found');
    await recruiter.call('closePosting', { params });
    expect(await seenBy(student, params.id)).toBeUndefined();
    expect(await codeOf(student.call('acceptPosting', { params }))).toBe('wrong_state');

    const { id } = await publish(recruiter);
    await world.advance({ days: 1 });
    await services.transact((work) => closeOverduePostings(work, services.config.timeZone));
    expect(await seenBy(student, id)).toMatchObject({ open: true });
    await world.advance({ days: 1 });
    expect(await seenBy(student, id)).toBeUndefined();
    await publish(recruiter);
    const own = await recruiter.call('listPostings', { query: { box: 'own' } });
    expect(own.items.map(({ open }) => open)).toEqual([true, false, false]);
  });

  test('accepting opens one thread with the recruiter, and declining hides it from that student alone', async () => {
    const [student, recruiter] = await pair(true);
    const other = await world.student();
    const params = { id: (await publish(recruiter)).id };
    await other.call('declinePosting', { params });
    expect(await seenBy(other, params.id)).toBeUndefined();
    expect(await codeOf((await world.worker()).call('acceptPosting', { params }))).toBe('not_allowed');

    const [{ threadId }] = await Promise.all([1, 2, 3].map(() => student.call('acceptPosting', { params })));
    expect(await seenBy(student, params.id)).toMatchObject({ answer: 'accepted', threadId });
    expect((await recruiter.call('listThreads')).items).toMatchObject([{ id: threadId, unread: 1 }]);
  });

  test.each<[string, (student: Actor, recruiter: Actor) => Promise<unknown>]>([
    ['the student’s block', (student, { id }) => student.call('block', { params: { id } })],
    ['the recruiter’s block', ({ id }, recruiter) => recruiter.call('block', { params: { id } })],
    ['a suspension', (_, recruiter) => world.suspend(recruiter, 'Scam')],
    [
      'losing the recruiter flag',
      (_, { id }) => services.db.update(profiles).set({ isRecruiter: false }).where(eq(profiles.userId, id)),
    ],
  ])('%s takes it out of reach', async (_, happen) => {
    const [student, recruiter] = await pair(true);
    const { id } = await publish(recruiter);
    expect(await seenBy(student, id)).toBeDefined();
    await happen(student, recruiter);
    expect(await seenBy(student, id)).toBeUndefined();
    expect(await codeOf(student.call('acceptPosting', { params: { id } }))).toBe('not_found');
  });

  test('it is screened, can be reported, and once removed has no words', async () => {
    const [student, recruiter] = await pair(true);
    expect(await codeOf(publish(recruiter, { body: 'Call me on 090-1234-5678' }))).toBe('text_refused');
    const { id } = await publish(recruiter);
    await report(student, 'posting', id);
    await setRemoved('posting', id, true);
    expect(await seenBy(student, id)).toMatchObject(REMOVED);
    expect(await codeOf(student.call('acceptPosting', { params: { id } }))).toBe('wrong_state');
  });
});
