import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, rmdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { CLOSE_CODES, type Message } from '@alumni/contract';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { formOf, PDF } from '../test/files';
import { admin, freshSettings, PATIENCE, ServerProcess, wholeThread } from '../test/process';
import { connect } from '../test/socket';
import { filesUnder, rowsAtRest } from '../test/stored';
import { PASSWORD } from '../test/world';
import { embeddedFolder } from './platform/database/embedded';
import { uploadsIn } from './platform/file-store';

const KILLS = 20;
const IN_FLIGHT = 4;

const server = await new ServerProcess(await freshSettings()).start();
afterAll(() => server.stop('SIGKILL'));

const talks = [await server.talk(), await server.talk()];
const writers = talks.flatMap(({ student, worker, threadId }) =>
  [student, worker].map((actor) => ({ actor, threadId, acknowledged: [] as Message[] })),
);
const acknowledgements = () => writers.reduce((sum, { acknowledged }) => sum + acknowledged.length, 0);

/** Keeps messages in flight until the socket closes. Like the app, it sends again only what was not acknowledged. */
async function chat({ actor, threadId, acknowledged }: (typeof writers)[number]) {
  const { socket, send, closed } = await connect(server.url, actor.token);
  let sent = acknowledged.length;
  const sendNext = () =>
    send({ type: 'send', threadId, text: 'How is the work?', clientId: `message-${sent++}` });
  socket.on('error', () => undefined);
  socket.on('message', (data) => {
    const { message } = JSON.parse(data.toString());
    if (message?.senderId !== actor.id || message.clientId !== `message-${acknowledged.length}`) return;
    acknowledged.push(message);
    sendNext();
  });
  for (let count = 0; count < IN_FLIGHT; count++) sendNext();
  return { closed };
}

const uploaded: string[] = [];

async function keepUploading() {
  const [{ student, threadId }] = talks;
  const call = server.world.client(student.token);
  const upload = () =>
    call('uploadAttachment', { params: { id: threadId }, form: formOf({ file: ['a.pdf', PDF] }) });
  for (let done; (done = await upload().catch(() => null));) uploaded.push(done.url.split('/').at(-1) ?? '');
}

async function expectNothingLost() {
  for (const { actor, threadId, acknowledged } of writers) {
    const stored = (await wholeThread(server.callAs(actor), threadId)).filter(
      ({ senderId, clientId }) => senderId === actor.id && clientId?.startsWith('message-'),
    );
    expect(stored.slice(0, acknowledged.length)).toEqual(acknowledged);
    expect(stored.map(({ clientId }) => clientId)).toEqual(stored.map((_, index) => `message-${index}`));
  }
}

test(
  'killed twenty times during chat and uploads, it keeps each acknowledged message once and in order',
  { timeout: 600_000 },
  async () => {
    for (const more of fc.sample(fc.integer({ min: 5, max: 60 }), { seed: 9, numRuns: KILLS })) {
      const killAt = acknowledgements() + more;
      const uploading = keepUploading();
      const lines = await Promise.all(writers.map(chat));
      await vi.waitUntil(() => acknowledgements() >= killAt, { ...PATIENCE, interval: 1 });
      await server.stop('SIGKILL');
      await Promise.all([uploading, ...lines.map(({ closed }) => closed)]);
      await server.start();
    }
    await expectNothingLost();
    expect(uploaded.length).toBeGreaterThan(0);
  },
);

test.skipIf(process.env.TEST_DATABASE_URL)(
  'it exits, rather than hangs, when the embedded database cannot write',
  async () => {
    // Each checkpoint writes a file of this name, and panics if it cannot, as it does on a full disk.
    const obstacle = join(
      embeddedFolder(server.settings.DATA_DIR),
      'pg_logical',
      'replorigin_checkpoint.tmp',
    );
    await vi.waitFor(() => mkdirSync(obstacle));
    onTestFinished(() => rmdirSync(obstacle));
    expect((await admin(server.settings, 'maintain')).code).toBe(1);
    expect(await server.exited).toBe(1);
    expect(server.printed.stderr).toContain('The embedded database stopped');
  },
);

// Windows has no SIGTERM, and no npm that a test can spawn without a shell.
test.skipIf(process.platform === 'win32')(
  'SIGTERM to npm start finishes the calls under way, tells sockets to reconnect and leaves no orphan file',
  async () => {
    await server.stop('SIGKILL');
    // What a kill leaves if it falls between a file and its record, or between an erasure and its files.
    const store = uploadsIn(server.settings.DATA_DIR);
    for (const ownerId of [talks[0].student.id, randomUUID()])
      await store.write({ ownerId, id: randomUUID() }, PDF);

    await server.start(['npm', 'start', '--ignore-scripts']);
    await expectNothingLost();
    const lines = await Promise.all(writers.map(chat));
    const slowCall = request(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slowCall, 'continue');

    const exited = server.stop();
    for (const { closed } of lines) expect(await closed).toBe(CLOSE_CODES.restarting);
    slowCall.end(JSON.stringify({ email: talks[0].student.email, password: PASSWORD }));
    expect((await once(slowCall, 'response'))[0].resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
    expect(server.printed.stdout).not.toContain('"level":50');

    const { files, messages } = await rowsAtRest(server.settings);
    expect(filesUnder(store.root)).toEqual(
      files.map((file) => join(`${file.owner_id}`, `${file.id}`)).sort(),
    );
    expect(files.map(({ id }) => id)).toEqual(expect.arrayContaining(uploaded));
    const stored = new Set(messages.map(({ id }) => id));
    expect(writers.flatMap(({ acknowledged }) => acknowledged).filter(({ id }) => !stored.has(id))).toEqual(
      [],
    );
  },
);
