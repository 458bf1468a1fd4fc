import { clientFrameSchema } from '@alumni/contract';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../server';
import { connect } from '../socket';
import { PASSWORD } from '../world';
import { ALL_ROUTES, lineOf, prepare, send } from './calling';
import { EXPECTATIONS } from './expectations';
import { type CallerKind, CALLERS, type Line, student } from './lines';
import { newPerson, type Person } from './people';
import { newScene, type Scene } from './scene';
import { leaksIn, MODERATORS, secretOf } from './secrets';

const server = await startTestServer();
afterAll(server.close);

const announced = vi.spyOn(server.services.sockets, 'apply');
const framesSeen = new Set<string>();
const tokens = new Set<string>();

afterEach(() => {
  for (const [event] of announced.mock.calls.splice(0)) {
    if (event.kind !== 'frame') continue;
    framesSeen.add(event.frame.type);
    for (const reader of event.to === 'everyone' ? [null] : event.to)
      expect(leaksIn(JSON.stringify(event.frame), reader), `in a ${event.frame.type} frame`).toEqual([]);
  }
});

async function userOf(kind: CallerKind, line: Line, scene: Scene) {
  if (kind === 'stranger') return newPerson(server, line.owner);
  return kind === 'unverified' ? scene.worker : scene[line.owner];
}

/** Does to the scene what makes this user that kind of caller. */
async function become(kind: CallerKind, user: Person, scene: Scene) {
  const other = user === scene.student ? scene.worker : scene.student;
  if (kind === 'blocked') await other.call('block', { params: { id: user.id } });
  if (kind === 'unverified') await scene.loseApproval();
  if (kind === 'suspended') await server.world.suspend(user, secretOf(user.id, MODERATORS));
}

type Attempt = (
  token: string | null,
  request: Awaited<ReturnType<typeof prepare>>,
) => Promise<{ outcome: string; everything: string }>;

/** What each of the seven callers gets. No answer may hold what its reader must not have. */
async function outcomesOf(line: Line, onlyReads: boolean, attempt: Attempt) {
  const outcomes: Record<string, string> = {};
  let scene: Scene | undefined;
  for (const kind of CALLERS) {
    scene ??= await newScene(server);
    const user = await userOf(kind, line, scene);
    const request = await prepare(line, scene, user);
    await become(kind, user, scene);
    const token =
      kind === 'nobody' ? null : kind === 'moderator' ? (await scene.moderator()).token : user.token;
    if (token) tokens.add(token);

    const { outcome, everything } = await attempt(token, request);
    outcomes[kind] = outcome;
    // A password or a reset code makes its bearer the account's owner, whatever token they also carry.
    const signedInAs = /"token":.*?"id":"([\w-]+)"/.exec(everything)?.[1];
    const reader =
      signedInAs ?? { nobody: null, moderator: MODERATORS }[kind as string] ?? (token && user.id);
    expect(leaksIn(everything, reader), `sent to ${kind}`).toEqual([]);
    if (
      outcome !== 'signed_out' &&
      (kind === 'blocked' || kind === 'unverified' || (outcome === 'ok' && !onlyReads))
    )
      scene = undefined;
  }
  return outcomes;
}

test.each(ALL_ROUTES)('%s answers each caller as expected, and leaks nothing', async (name, route) => {
  const line = lineOf(name);
  const attempt: Attempt = (token, request) => send(server.url, route, token, request);
  expect(await outcomesOf(line, route.method === 'GET', attempt)).toEqual(line.outcomes);
});

const FRAMES: Record<string, Line> = {
  send: student('not_found', 'unavailable', 'not_verified', (s) => ({
    body: { threadId: s.thread(), text: s.between() },
  })),
  ping: student('ok', 'ok', 'ok'),
};

test.each(clientFrameSchema.options.map(({ shape }) => shape.type.value))(
  'a %s frame answers each caller as expected, and leaks nothing',
  async (type) => {
    const attempt: Attempt = async (token, { body }) => {
      const socket = await connect(server.url, token ?? '').catch((error: Error) => error.message);
      if (typeof socket === 'string')
        return {
          outcome: socket.replace(/.*401/, 'signed_out').replace(/.*403/, 'suspended'),
          everything: '',
        };
      socket.send({ ...(body as object), type });
      const answer = await vi.waitUntil(() => socket.frames[1], { timeout: 20_000, interval: 5 });
      return {
        outcome: answer.type === 'error' ? answer.code : 'ok',
        everything: JSON.stringify(socket.frames),
      };
    };
    expect(await outcomesOf(FRAMES[type], false, attempt)).toEqual(FRAMES[type].outcomes);
  },
);

test('the table has no line for a route that is gone', () => {
  expect(Object.keys(EXPECTATIONS).sort()).toEqual(ALL_ROUTES.map(([name]) => name).sort());
});

test('the calls above sent every kind of event, and logged no secret, token or password', () => {
  expect([...framesSeen].sort()).toEqual(['changed', 'message', 'removed', 'request_state']);
  const log = server.logs.join('');
  expect(log).toContain('/api/threads');
  expect(leaksIn(log, null)).toEqual([]);
  expect((log.match(/[\w-]{43}/g) ?? []).filter((word) => tokens.has(word))).toEqual([]);
  expect(log).not.toContain(PASSWORD);
});
