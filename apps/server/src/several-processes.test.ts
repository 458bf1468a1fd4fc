import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { formOf, PDF } from '../test/files';
import { freshSettings, PATIENCE, ServerProcess, wholeThread } from '../test/process';
import { codeOf } from '../test/refusal';
import { runOnPostgres } from '../test/server';
import { connect } from '../test/socket';
import { unique } from '../test/world';
import { readConfig } from './platform/config';
import { createLogger } from './platform/logger';
import { announceChange } from './platform/work';
import { openServices, type Services } from './services';

describe.skipIf(!process.env.TEST_DATABASE_URL)('two processes on one PostgreSQL', () => {
  let one: ServerProcess;
  let other: ServerProcess;
  /** A third member of the service, for what no route does. */
  let third: Services;

  beforeAll(async () => {
    const settings = await freshSettings();
    [one, other] = [new ServerProcess(settings), new ServerProcess(settings)];
    await Promise.all([one.start(), other.start()]);
    third = await openServices(readConfig(settings), { log: createLogger('silent') });
  });
  afterAll(() => Promise.all([one.stop('SIGKILL'), other.stop('SIGKILL'), third.close()]));

  /** The student is on the first process, which made the talk, and the worker on the other. */
  async function talkAcross() {
    const talk = await one.talk();
    const { threadId } = talk;
    const [near, far] = [
      await connect(one.url, talk.student.token),
      await connect(other.url, talk.worker.token),
    ];
    const refusalOfFar = async (text: string) => {
      const clientId = randomUUID();
      far.send({ type: 'send', threadId, text, clientId });
      return (await far.next('error', (frame) => frame.clientId === clientId)).code;
    };
    return { ...talk, near, far, refusalOfFar };
  }

  test('both start at once on an empty database', async () => {
    for (const { world, printed } of [one, other]) {
      expect(await world.client()('health')).toEqual({ ok: true });
      expect(printed.stdout + printed.stderr).not.toMatch(/"level":[456]0/);
    }
  });

  test('messages written on both at once reach both sides, once each', async () => {
    const { student, threadId, near, far } = await talkAcross();
    for (let count = 0; count < 60; count++) {
      // One is longer than a notification can be.
      const text = count === 30 ? '就職活動の相談です。'.repeat(390) : 'How is the work?';
      for (const side of [near, far])
        side.send({ type: 'send', threadId, text, clientId: `message-${count}` });
    }
    const heard = ({ frames }: typeof near) =>
      frames.flatMap((frame) => (frame.type === 'message' ? frame.message : []));
    await vi.waitUntil(() => [near, far].every((side) => heard(side).length >= 120), PATIENCE);
    const stored = (await wholeThread(student.call, threadId)).slice(1);
    for (const side of [near, far])
      expect(heard(side).sort((a, b) => a.sentAt.localeCompare(b.sentAt))).toEqual(stored);
  });

  test('a file uploaded to one is served by the other', async () => {
    const { student, threadId } = await one.talk();
    const form = formOf({ file: ['a.pdf', PDF] });
    const { url } = await student.call('uploadAttachment', { params: { id: threadId }, form });
    const params = { id: url.split('/').at(-1) ?? '' };
    expect(Buffer.from(await other.callAs(student)('getFile', { params }))).toEqual(PDF);
  });

  test('a block stops a socket that is open on the other', async () => {
    const { student, worker, threadId, near, far, refusalOfFar } = await talkAcross();
    far.send({ type: 'send', threadId, text: 'Hello' });
    await near.next('message');
    await student.call('block', { params: { id: worker.id } });
    expect(await refusalOfFar('Hello again')).toBe('unavailable');
  });

  test('a suspension closes the socket on the other, and stops its calls', async () => {
    const { worker, far } = await talkAcross();
    await other.callAs(worker)('listThreads');
    const moderator = await one.moderator();
    await moderator('penalise', { params: { id: worker.id }, body: { penalty: 'suspend', reason: 'Spam' } });
    expect(await far.closed).toBe(CLOSE_CODES.suspended);
    expect(await codeOf(other.callAs(worker)('listThreads'))).toBe('suspended');
  });

  test('signing out closes the socket on the other, and stops its calls', async () => {
    const { worker, far } = await talkAcross();
    await other.callAs(worker)('listThreads');
    await worker.call('logout');
    expect(await far.closed).toBe(CLOSE_CODES.signedOut);
    expect(await codeOf(other.callAs(worker)('listThreads'))).toBe('signed_out');
  });

  async function ban(word: string) {
    const moderator = await one.moderator();
    await moderator('saveWords', { body: { lines: word, list: 'banned', rule: 'solicitation' } });
  }

  test('a word banned on one is refused by the other', async () => {
    const { far, refusalOfFar } = await talkAcross();
    const word = unique();
    await ban(word);
    await far.next('changed', ({ topic }) => topic === 'refuse_list');
    expect(await refusalOfFar(`What about ${word}?`)).toBe('text_refused');
  });

  test('an event for thousands of users, or one too large to carry, still reaches the other', async () => {
    const { worker, far } = await talkAcross();
    const crowd = [...Array.from({ length: 3000 }, () => randomUUID()), worker.id];
    await third.transact(async (work) => announceChange(work, crowd, 'timeline'));
    await far.next('changed', ({ topic }) => topic === 'timeline');

    const frame = { type: 'error', code: 'not_allowed', rule: 'none', message: 'あ'.repeat(3000) } as const;
    await third.transact(async (work) => work.announce({ kind: 'frame', to: [worker.id], frame }));
    expect(await far.closed).toBe(CLOSE_CODES.restarting);
  });

  test('what a process misses while it cannot listen is made good', async () => {
    const { student, worker, threadId, far } = await talkAcross();
    const database = new URL(one.settings.DATABASE_URL ?? '').pathname.slice(1);
    const allowConnections = (allowed: boolean) =>
      runOnPostgres(`alter database ${database} allow_connections ${allowed}`);
    const warmPools = (server: ServerProcess) =>
      Promise.all(Array.from({ length: 8 }, () => server.callAs(worker)('listThreads')));
    await Promise.all([one, other].map(warmPools));
    await allowConnections(false);
    onTestFinished(async () => void (await allowConnections(true)));
    await third.db.execute(sql`
      select pg_terminate_backend(pid) from pg_locks
      where locktype = 'advisory' and mode = 'ShareLock' and objid = hashtext('serving')::oid
        and database = (select oid from pg_database where datname = current_database())`);
    expect(await far.closed).toBe(CLOSE_CODES.restarting);

    // Meanwhile the other process takes a new socket, and builds its word list again.
    const deaf = await connect(other.url, worker.token);
    const send = (text: string) =>
      other.callAs(worker)('sendMessage', { params: { id: threadId }, body: { text } });
    await send('Hello');
    const word = unique();
    await ban(word);
    await allowConnections(true);

    expect(await deaf.closed).toBe(CLOSE_CODES.restarting);
    expect(await codeOf(send(`What about ${word}?`))).toBe('text_refused');
    const back = await connect(other.url, worker.token);
    const { id } = await student.call('sendMessage', {
      params: { id: threadId },
      body: { text: 'Are you back?' },
    });
    await back.next('message', ({ message }) => message.id === id);
  });
});
