// The embedded database runs one transaction at a time, so these bite when TEST_DATABASE_URL names PostgreSQL.
import { type ApiError, LIMITS } from '@alumni/contract';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { deliverOne } from '../src/features/threads/delivery';
import { messages } from '../src/features/threads/tables';
import { newModerator, newPerson } from './every-route/people';
import { newScene, type Scene } from './every-route/scene';
import { startTestServer } from './server';
import { connect } from './socket';

const server = await startTestServer();
afterAll(server.close);
const { db } = server.services;

const ROUNDS = { repeats: process.env.TEST_DATABASE_URL ? 4 : 0 };
const times = <Made>(count: number, make: (index: number) => Made) =>
  Array.from({ length: count }, (_, index) => make(index));
const workers = (count: number) => Promise.all(times(count, () => newPerson(server, 'worker')));

/** How many of the calls ended in each way. */
async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        ({ code }: ApiError) => code,
      ),
    ),
  ))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

test('requests at once stop at the daily limit', ROUNDS, async () => {
  const { student } = await newScene(server);
  const calls = (await workers(9)).map(({ id }) =>
    student.call('sendRequest', { body: { toId: id, presetId: 1 } }),
  );
  expect(await tally(calls)).toEqual({ ok: LIMITS.requestsPerDay, daily_limit: 4 });
});

test('requests at once spend no more points than there are', ROUNDS, async () => {
  const { student, points } = await newScene(server);
  await points();
  const calls = (await workers(10)).map(({ id }) =>
    student.call('sendRequest', { body: { toId: id, presetId: 1, spendPoint: true } }),
  );
  expect(await tally(calls)).toEqual({ ok: LIMITS.requestsPerDay + 3, not_enough_points: 2 });
  expect((await student.call('getAccount')).points).toBe(0);
  expect((await student.call('listPoints')).items.map(({ delta }) => delta).sort()).toEqual([-1, -1, -1, 3]);
});

test('boosts at once spend the same points once', ROUNDS, async () => {
  const { student, points } = await newScene(server);
  await points();
  const posts = await Promise.all(
    times(4, () => student.call('createPost', { body: { text: 'Any advice?' } })),
  );
  expect(await tally(posts.map(({ id }) => student.call('boostPost', { params: { id }, body: {} })))).toEqual(
    { ok: 1, not_enough_points: 3 },
  );
});

test('a request sent again at once is one request', ROUNDS, async () => {
  const { student, worker } = await newScene(server);
  const sent = await Promise.all(
    times(4, () => student.call('sendRequest', { body: { toId: worker.id, presetId: 1, clientId: 'a' } })),
  );
  expect(new Set(sent.map(({ id }) => id)).size).toBe(1);
});

test(
  'crossed requests open one thread with both presets, even under the same client id and sent twice',
  ROUNDS,
  async () => {
    const { student, worker } = await newScene(server);
    const cross = () =>
      Promise.all([
        student.call('sendRequest', { body: { toId: worker.id, presetId: 1, clientId: 'a' } }),
        worker.call('sendRequest', { body: { toId: student.id, presetId: 1, clientId: 'a' } }),
      ]);
    await cross();
    const again = await cross();
    const { items } = await student.call('listThreads');
    expect(again.map(({ threadId }) => threadId)).toEqual(times(2, () => items[0].id));
    const sent = (await student.call('listMessages', { params: { id: items[0].id } })).items;
    expect(sent.map(({ senderId }) => senderId).sort()).toEqual([student.id, worker.id].sort());
  },
);

test('a request is accepted or withdrawn, never both', ROUNDS, async () => {
  const { student, worker, request } = await newScene(server);
  const params = { id: await request() };
  const [accepted, withdrawn] = await Promise.allSettled([
    worker.call('acceptRequest', { params }),
    student.call('withdrawRequest', { params }),
  ]);
  expect(accepted.status).not.toBe(withdrawn.status);
  expect((await student.call('listThreads')).items).toHaveLength(accepted.status === 'fulfilled' ? 1 : 0);
});

test('a visit is reviewed once', ROUNDS, async () => {
  const { student, worker, completedVisit } = await newScene(server);
  const params = { id: await completedVisit() };
  const calls = times(5, (index) =>
    student.call('reviewVisit', { params, body: { stars: 4, clientId: `try-${index}` } }),
  );
  expect(await tally(calls)).toEqual({ ok: 1, already_reviewed: 4 });
  expect((await worker.call('getAccount')).profile?.rating).toEqual({ average: 4, count: 1 });
});

test('moderators who decide one case at once give one card', ROUNDS, async () => {
  const { student, openCase } = await newScene(server);
  const call = {
    params: { id: await openCase() },
    body: { remove: true, penalty: 'card', reason: 'Rude' },
  } as const;
  const moderators = await Promise.all(times(4, () => newModerator(server)));
  expect(await tally(moderators.map((moderator) => moderator.call('decideCase', call)))).toEqual({
    ok: 1,
    wrong_state: 3,
  });
  expect((await student.call('getAccount')).yellowCards).toBe(1);
});

test('of overlapping visits accepted at once, one stands', ROUNDS, async () => {
  const { student, plan } = await newScene(server);
  const proposals = [];
  for (const worker of await workers(4)) {
    const { threadId } = await server.world.talk({ student, worker });
    proposals.push({
      worker,
      ...(await student.call('proposeVisit', { params: { id: threadId }, body: plan(2) })),
    });
  }
  const calls = proposals.map(({ worker, id }) =>
    worker.call('acceptVisit', { params: { id }, body: { noAlcohol: true } }),
  );
  expect(await tally(calls)).toEqual({ ok: 1, visit_overlap: 3 });
});

test('no message or visit gets past a block', ROUNDS, async () => {
  const { student, worker, thread, plan } = await newScene(server);
  const params = { id: await thread() };
  const socket = await connect(server.url, student.token);
  const sends = times(6, (index) => {
    socket.send({ type: 'send', threadId: params.id, text: 'Hello' });
    return student.call('proposeVisit', { params, body: plan(2 + index) });
  });
  const outcomes = tally(sends);
  await worker.call('block', { params: { id: student.id } });
  const atBlock = await db.$count(messages, eq(messages.threadId, params.id));

  expect(['ok', 'unavailable']).toEqual(expect.arrayContaining(Object.keys(await outcomes)));
  await server.services.messageQueue.settled();
  const { items } = await worker.call('listMessages', { params });
  expect(items).toHaveLength(atBlock);
  expect(items.filter(({ visit }) => visit?.state === 'proposed')).toEqual([]);
});

test.each(['student', 'worker'] as const)(
  'a %s who leaves amid other calls leaves nothing, and fails none',
  ROUNDS,
  async (role) => {
    const scene = await newScene(server);
    const { student, worker, plan, upload } = scene;
    const [params, targetId, post] = [
      { id: await scene.thread() },
      await scene.message(),
      { id: await scene.post() },
    ];
    const visit = { id: await scene.completedVisit() };
    const leaver = scene[role];
    const [first, ...calls] = [
      () => upload(),
      ...times(3, () => () => leaver.call('sendMessage', { params, body: { text: 'Add me on LINE' } })),
      () => worker.call('report', { body: { targetType: 'message', targetId, reason: 'Odd.' } }),
      () => student.call('report', { body: { targetType: 'user', targetId: worker.id, reason: 'Odd.' } }),
      () => worker.call('proposeVisit', { params, body: plan(2) }),
      () => worker.call('createComment', { params: post, body: { text: 'Yes.' } }),
      () => student.call('reviewVisit', { params: visit, body: { stars: 1 } }),
      () => worker.call('askToBeRecruiter'),
    ];
    const outcomes = await tally([first(), leaver.call('deleteAccount'), ...calls.map((call) => call())]);

    expect(outcomes).not.toHaveProperty('server_error');
    const { items } = await scene[role === 'student' ? 'worker' : 'student'].call('listMessages', { params });
    expect(
      items.filter(({ senderId, withdrawn, text }) => senderId === leaver.id || (withdrawn && text)),
    ).toEqual([]);
    expect(await server.services.files.idsOf(leaver.id).catch(() => [])).toEqual([]);
  },
);

/** Starts the call while a message from the student is written and not yet committed, and says whether it waited. */
async function duringSend(scene: Scene, call: () => Promise<unknown>) {
  const threadId = await scene.thread();
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let answered = false;
  const { answer, waited } = await server.services.transact(async (work) => {
    await deliverOne(work, { threadId, senderId: scene.student.id, kind: 'text', text: 'In flight' });
    const answer = call().finally(() => (answered = true));
    await vi.waitUntil(async () => answered || (await db.execute(waiting)).rows.length > 0, {
      timeout: 20_000,
    });
    return { answer, waited: !answered };
  });
  await answer;
  const { items } = await scene.worker.call('listMessages', { params: { id: threadId } });
  return { waited, last: items.at(-1) };
}

test.runIf(process.env.TEST_DATABASE_URL)(
  'a block waits for a message in flight, and deletion erases it',
  async () => {
    const [one, another] = [await newScene(server), await newScene(server)];
    expect(
      await duringSend(one, () => one.worker.call('block', { params: { id: one.student.id } })),
    ).toMatchObject({ waited: true, last: { text: 'In flight' } });
    expect(await duringSend(another, () => another.student.call('deleteAccount'))).toMatchObject({
      waited: true,
      last: { text: '', withdrawn: true },
    });
  },
);
