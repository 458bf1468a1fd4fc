import { once } from 'node:events';
import { CLOSE_CODES, TARGET_TYPES, type TargetType } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import WebSocket from 'ws';
import { toApiError } from '../../src/http/errors';
import { startTestServer } from '../server';
import { connect } from '../socket';
import { PASSWORD, unique, workerProfile } from '../world';
import { ALL_ROUTES, lineOf, prepare, type Request, send } from './calling';
import type { Person } from './people';
import { newScene, type Scene } from './scene';
import { leaksIn } from './secrets';

const server = await startTestServer();
afterAll(server.close);

const READS = ALL_ROUTES.filter(
  ([, { method, access }]) => method === 'GET' && access !== 'anyone' && access !== 'moderator',
);
const OTHER_LISTS: Record<string, Request['query']> = {
  listRequests: { box: 'sent' },
  listOffers: { box: 'sent' },
  listPostings: { box: 'own' },
};

/** A scene with one of everything, and a way to fetch all that someone can read of it. */
async function fullScene() {
  const scene = await newScene(server);
  const calls: [string, (typeof READS)[number][1], Request][] = [];
  for (const [name, route] of READS) {
    const request = await prepare(lineOf(name), scene);
    calls.push([name, route, request]);
    if (name in OTHER_LISTS)
      calls.push([`${name}, other box`, route, { ...request, query: OTHER_LISTS[name] }]);
  }

  async function readBy({ id, token }: Person) {
    const answers: Record<string, string> = {};
    for (const [name, route, request] of calls) {
      const { text, everything } = await send(server.url, route, token, request);
      expect(leaksIn(everything, id), name).toEqual([]);
      // A calendar file is stamped with the time of its making.
      answers[name] = text.replace(/DTSTAMP.*/, '');
    }
    return answers;
  }
  return { scene, readBy };
}

async function listen({ token }: Person) {
  const socket = await connect(server.url, token);
  return async () => {
    socket.send({ type: 'ping' });
    await socket.next('pong');
    return socket.frames.filter(({ type }) => type !== 'ready' && type !== 'pong');
  };
}

type Item = [TargetType, id: string, author: Person, reporter: Person];

async function reportableItems(scene: Scene) {
  const { student, worker } = scene;
  const items: Item[] = [
    ['message', await scene.message(), student, worker],
    ['message', await scene.visitCard(), student, worker],
    ['review', await scene.review(), student, worker],
    ['post', await scene.post(), student, worker],
    ['comment', await scene.comment(), worker, student],
    ['offer', await scene.offer(), worker, student],
    ['posting', await scene.posting(), worker, student],
    ['user', worker.id, worker, student],
  ];
  expect(new Set(items.map(([type]) => type))).toEqual(new Set(TARGET_TYPES));
  return items;
}

test.each(['student', 'worker'] as const)(
  'a %s who is reported can read and hear nothing of it',
  async (role) => {
    const { scene, readBy } = await fullScene();
    const items = (await reportableItems(scene)).filter(([, , author]) => author === scene[role]);
    const [before, heard] = [await readBy(scene[role]), await listen(scene[role])];

    for (const [type, id, , reporter] of items) await scene.report(reporter, type, id);
    const params = { id: await scene.completedVisit() };
    if (role === 'worker') await scene.student.call('answerConduct', { params, body: { keptRules: false } });

    expect(await readBy(scene[role])).toEqual(before);
    expect(await heard()).toEqual([]);
  },
);

test('removed text leaves every response and event', async () => {
  const { scene, readBy } = await fullScene();
  const { student, worker } = scene;
  const typed = { university: unique(), jobType: unique(), bio: unique() };
  const { displayName, useInitials } = worker.profile;
  await worker.call('saveProfile', { body: workerProfile({ displayName, useInitials, ...typed }) });
  const ofProfile = [...Object.values(typed), worker.profile.employment?.company as string];
  const ofItems = Object.values(scene.words);
  const shown = async (reader: Person, words: string[]) => {
    // Search and the lists of postings show other scenes' workers, who have the same company.
    const { searchPeople: _, listPostings, ...answers } = await readBy(reader);
    const text = JSON.stringify(answers) + listPostings.replace(/"company":".*?"/g, '');
    return words.filter((word) => text.includes(word));
  };
  expect(await shown(student, [...ofItems, ...ofProfile])).toEqual([...ofItems, ...ofProfile]);
  const heard = [await listen(student), await listen(worker)];

  for (const [type, id, , reporter] of await reportableItems(scene))
    await scene.remove(scene.report(reporter, type, id));

  expect(await shown(student, [...ofItems, ...ofProfile])).toEqual([]);
  expect(await shown(worker, ofItems)).toEqual([]);
  for (const frames of heard) {
    const text = JSON.stringify(await frames());
    expect(ofItems.filter((word) => text.includes(word))).toEqual([]);
  }
});

test('a block looks to the blocked person as a suspension would', async () => {
  const { scene, readBy } = await fullScene();
  const [moderator, params] = [await scene.moderator(), { id: scene.worker.id }];
  await moderator.call('penalise', { params, body: { penalty: 'suspend', reason: 'Rude' } });
  const whileSuspended = await readBy(scene.student);
  await moderator.call('liftSuspension', { params });
  expect(await readBy(scene.student)).not.toEqual(whileSuspended);

  await scene.worker.call('block', { params: { id: scene.student.id } });
  expect(await readBy(scene.student)).toEqual(whileSuspended);
});

test('a block does not report back on a waiting request', async () => {
  const { student, worker, request } = await newScene(server);
  await request();
  const heard = await listen(student);
  await worker.call('block', { params: { id: student.id } });
  expect(new Set((await heard()).map(({ type }) => type))).toEqual(new Set(['changed']));
});

test('nothing that others can read names a deleted user or holds their words', async () => {
  const { scene, readBy } = await fullScene();
  const { message, file, visit, review, post } = scene.words;
  const traces = [scene.student.id, message, file, visit, review, post];
  const left = async () => {
    const text = JSON.stringify(await readBy(scene.worker));
    return traces.filter((trace) => text.includes(trace));
  };
  expect(await left()).toEqual(traces);
  await scene.student.call('deleteAccount');
  expect(await left()).toEqual([]);
});

test('a question under initials, and its author’s comments, carry nothing of the author', async () => {
  const [author, reader] = [
    await server.world.student({ displayName: 'Mio Kuroda' }),
    await server.world.worker(),
  ];
  const { id } = await author.call('createPost', { body: { text: 'Is a suit needed?', showInitials: true } });
  await author.call('createComment', { params: { id }, body: { text: 'For an online one, I mean.' } });
  const read = async () =>
    JSON.stringify([
      (await reader.call('listPosts', { query: { limit: 1 } })).items,
      await reader.call('getPost', { params: { id } }),
      await reader.call('listComments', { params: { id } }),
    ]);

  const text = await read();
  expect(text).toContain('For an online one');
  expect(text).not.toMatch(new RegExp(`${author.id}|Kuroda|Waseda`));
  await reader.call('block', { params: { id: author.id } });
  expect(await read()).toBe(text);
});

const penalise = (penalty: 'suspend' | 'delete') => async (scene: Scene) =>
  (await scene.moderator()).call('penalise', {
    params: { id: scene.student.id },
    body: { penalty, reason: 'Rude' },
  });
const newPassword = 'quiet-maple-ferry';

async function changePasswordElsewhere({ student: { email } }: Scene) {
  const { token } = await server.world.client()('login', { body: { email, password: PASSWORD } });
  await server.world.client(token)('changePassword', { body: { currentPassword: PASSWORD, newPassword } });
}

test.each<[string, keyof typeof CLOSE_CODES, (scene: Scene) => Promise<unknown>]>([
  ['signing out', 'signedOut', ({ student }) => student.call('logout')],
  ['a new password', 'signedOut', changePasswordElsewhere],
  [
    'a reset',
    'signedOut',
    async ({ student, resetCode }) =>
      student.call('resetPassword', { body: { code: (await resetCode()) as string, newPassword } }),
  ],
  ['suspension', 'suspended', penalise('suspend')],
  ['leaving', 'signedOut', ({ student }) => student.call('deleteAccount')],
  ['deletion by a moderator', 'signedOut', penalise('delete')],
])('%s closes the socket at once, even one that ignores the closing', async (_, code, act) => {
  const scene = await newScene(server);
  const threadId = await scene.thread();
  const { socket, send: sendFrame, closed } = await connect(server.url, scene.student.token);
  socket.pause();

  await act(scene);
  const text = unique();
  sendFrame({ type: 'send', threadId, text });
  socket.resume();

  expect(await closed).toBe(CLOSE_CODES[code]);
  await server.services.messageQueue.settled();
  expect(JSON.stringify(await scene.worker.call('listMessages', { params: { id: threadId } }))).not.toContain(
    text,
  );
  await expect(connect(server.url, scene.student.token)).rejects.toThrow(/40[13]/);
});

test('a token sent to the wrong address, and the text of a failed query, stay out of the log', async () => {
  const { student } = await newScene(server);
  for (const path of ['/ws/', '/health', '/api/nothing']) {
    await fetch(`${server.url}${path}?token=${student.token}`);
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}${path}?token=${student.token}`);
    await once(socket, 'close').catch(() => undefined);
  }
  const text = unique();
  const failure = await server.services.db
    .execute(sql`select ${text}::text::int`)
    .catch((error: Error) => error);
  expect(String(failure)).toContain(text);
  const { log } = server.services;
  expect(toApiError(failure, { error: log.warn.bind(log) }).message).not.toContain(text);

  const written = server.logs.join('');
  expect(written).toContain('22P02');
  for (const secret of [student.token, text]) expect(written).not.toContain(secret);
});
