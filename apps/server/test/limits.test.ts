import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { CLOSE_CODES, LIMITS, routes } from '@alumni/contract';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { files } from '../src/features/attachments/tables';
import { reports } from '../src/features/safety/tables';
import { ALL_ROUTES, lineOf, prepare, rightfulCaller, send } from './every-route/calling';
import { newScene } from './every-route/scene';
import { formOf, PDF, picture } from './files';
import { codeOf, refusal } from './refusal';
import { sharedServer, startTestServer } from './server';
import { connect } from './socket';
import { PASSWORD, unique } from './world';

const server = await sharedServer();
const { url, world, services } = server;
const pdfOf = (bytes: number) => Buffer.concat([PDF], bytes);

async function talk() {
  const scene = await newScene(server);
  const params = { id: await scene.thread() };
  const upload = (content: Buffer) =>
    scene.student.call('uploadAttachment', { params, form: formOf({ file: ['a', content] }) });

  /** An upload that sends this much of a file, and never its end. */
  function startUpload(bytes: number) {
    const request = httpRequest(`${url}/api/threads/${params.id}/attachments`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${scene.student.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
    });
    onTestFinished(() => void request.destroy());
    request.on('error', () => undefined);
    request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    request.write(pdfOf(bytes));
    return {
      request,
      answer: new Promise((resolve) => request.once('response', (response) => resolve(json(response)))),
    };
  }
  return { ...scene, params, upload, startUpload };
}

describe('size', () => {
  test('the longest message fits a body and a frame, and one more character does not', async () => {
    const { student, params } = await talk();
    const text = '👨‍👩‍👧‍👦'.repeat(LIMITS.message);
    const socket = await connect(url, student.token);
    socket.send({ type: 'send', threadId: params.id, text });
    expect((await socket.next('message')).message.text).toBe(text);
    expect((await student.call('sendMessage', { params, body: { text } })).text).toBe(text);
    expect(
      (await refusal(student.call('sendMessage', { params, body: { text: `${text}.` } }))).message,
    ).toContain('4,000 characters');
  });

  test('a larger body is refused, and a larger frame closes its socket', async () => {
    const { student, params } = await talk();
    const text = 'a'.repeat(LIMITS.bodyBytes);
    expect(await refusal(student.call('sendMessage', { params, body: { text } }))).toEqual({
      code: 'too_large',
      message: 'A request may be at most 128 KB.',
    });
    const socket = await connect(url, student.token);
    socket.send({ type: 'send', threadId: params.id, text });
    expect(await socket.closed).toBe(1009);
  });

  test('nesting deeper than the schema’s is refused at its field', async () => {
    const { student, params } = await talk();
    const body = `{"type":"send","threadId":"${params.id}","text":${'['.repeat(60_000)}${']'.repeat(60_000)}}`;
    const headers = { authorization: `Bearer ${student.token}`, 'content-type': 'application/json' };
    const response = await fetch(`${url}/api/threads/${params.id}/messages`, {
      method: 'POST',
      headers,
      body,
    });
    const { socket, next } = await connect(url, student.token);
    socket.send(body);
    for (const answer of [await response.json(), await next('error')])
      expect(answer).toMatchObject({ code: 'invalid_input', fields: { text: 'Enter your message.' } });
  });

  test('every list refuses a page larger than the limit', async () => {
    const scene = await newScene(server);
    const lists = ALL_ROUTES.filter(
      ([, { access, query }]) => access !== 'moderator' && query && 'limit' in Object(query).shape,
    );
    expect(lists.length).toBeGreaterThan(10);
    for (const [name, route] of lists) {
      const [request, { token }] = [
        await prepare(lineOf(name), scene),
        await rightfulCaller(lineOf(name), scene),
      ];
      const ask = (limit: number) => send(url, route, token, { ...request, query: { limit } });
      expect((await ask(LIMITS.maxPageSize)).outcome, name).toBe('ok');
      expect((await ask(LIMITS.maxPageSize + 1)).text, name).toContain('Ask for 1 to 100 items.');
    }
  });
});

describe('uploads', () => {
  const tooLarge = { code: 'too_large', fields: { file: expect.stringContaining('larger than 10 MB') } };

  test('10 MB is taken, and more is refused', async () => {
    const { upload } = await talk();
    expect((await upload(pdfOf(LIMITS.fileBytes))).bytes).toBe(LIMITS.fileBytes);
    for (const bytes of [LIMITS.fileBytes + 1, 3 * LIMITS.fileBytes])
      expect(await refusal(upload(pdfOf(bytes)))).toMatchObject(tooLarge);
  });

  test('the refusal does not wait for the end of the file', async () => {
    const { startUpload } = await talk();
    expect(await startUpload(LIMITS.fileBytes + 1000).answer).toMatchObject(tooLarge);
  });

  test('a small file that claims too many pixels is refused', async () => {
    const { upload } = await talk();
    const photo = await picture().jpeg().toBuffer();
    const size = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    for (const at of [size, size + 2]) photo.writeUInt16BE(8001, at);
    expect((await refusal(upload(photo))).message).toContain('more than 64 million pixels');
  });

  test('a user’s files may fill their space and no more, even when sent at once', async () => {
    const { student, params, upload } = await talk();
    const bytes = LIMITS.storedBytesPerUser - PDF.length;
    const earlier = {
      name: 'a.pdf',
      nameFlags: [],
      mediaType: 'application/pdf',
      uploadedAt: server.clock.now(),
    };
    await services.db.insert(files).values({ ...earlier, ownerId: student.id, threadId: params.id, bytes });
    const outcomes = await Promise.all(
      [PDF, PDF, PDF].map((file) =>
        upload(file).then(
          () => 'ok',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['ok', 'storage_full', 'storage_full']);
    expect(await services.files.idsOf(student.id)).toHaveLength(1);
  });

  test('only four may be under way, and one that is dropped frees its place', async () => {
    const { upload, startUpload } = await talk();
    const started = Array.from({ length: LIMITS.uploadsAtOnce + 1 }, () => startUpload(1000));
    expect(await Promise.race(started.map(({ answer }) => answer))).toMatchObject({
      code: 'too_many_attempts',
      message: expect.stringContaining('4 files at a time'),
    });
    for (const { request } of started) request.destroy();
    await expect.poll(() => upload(PDF), { timeout: 20_000 }).toMatchObject({ name: 'a.pdf' });
  });
});

describe('sockets', () => {
  test('one too many closes the oldest', async () => {
    const { student } = await newScene(server);
    const sockets = [];
    for (let count = 0; count <= LIMITS.socketsPerUser; count++)
      sockets.push(await connect(url, student.token));
    expect(await sockets[0].closed).toBe(CLOSE_CODES.replaced);
    expect(sockets.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(
      LIMITS.socketsPerUser,
    );
  });

  // The system's own buffers take a few megabytes before the server has to hold any.
  const MOST_UNREAD = 32 * 1024 * 1024;

  test('a reader that stops is dropped rather than queued for', async () => {
    const { student, worker, params } = await talk();
    (await connect(url, worker.token)).socket.pause();
    const body = { text: '👨‍👩‍👧‍👦'.repeat(LIMITS.message), clientId: 'once' };
    const message = await student.call('sendMessage', { params, body });
    for (
      let sent = 0;
      sent < MOST_UNREAD && services.sockets.has(worker.id);
      sent += Buffer.byteLength(body.text)
    )
      await services.transact(async (work) =>
        work.announce({ kind: 'frame', to: [worker.id], frame: { type: 'message', message } }),
      );
    await expect.poll(() => services.sockets.has(worker.id), { timeout: 5000 }).toBe(false);
  });
});

test('reports stop at a hundred in a day', async () => {
  const { student, worker } = await newScene(server);
  const earlier = { reporterId: student.id, reason: 'Odd.', createdAt: server.clock.now() };
  await services.db.insert(reports).values(Array.from({ length: LIMITS.reportsPerDay - 1 }, () => earlier));
  const report = () =>
    student.call('report', { body: { targetType: 'user', targetId: worker.id, reason: unique() } });
  await report();
  expect(await codeOf(report())).toBe('daily_limit');
  await world.advance({ days: 1 });
  await report();
});

describe('rates', async () => {
  const RATE = 20;
  const limited = await startTestServer({ settings: { RATE_LIMIT: String(RATE), TRUST_PROXY: '127.0.0.1' } });
  afterAll(limited.close);

  /** How many calls are answered before the first refusal for rate. */
  async function allowed(call: () => Promise<{ statusCode: number; headers: object; body: string }>) {
    for (let count = 0; count <= RATE * 5; count++) {
      const { statusCode, headers, body } = await call();
      if (statusCode !== 429) continue;
      expect(headers).toHaveProperty('retry-after');
      expect(JSON.parse(body).message).toMatch(/Try again in \d+ s/);
      return count;
    }
    return Infinity;
  }
  const from = (address: string, token = '') => ({
    'x-forwarded-for': address,
    authorization: `Bearer ${token}`,
  });
  const getAccount = (address: string, token?: string) => () =>
    limited.app.inject({ url: '/me', headers: from(address, token) });

  test('each user has a rate of their own, whoever shares their address', async () => {
    const { student, worker } = await newScene(limited);
    expect(await allowed(getAccount('192.0.2.1', 'stale'))).toBe(RATE * 5);
    for (const { token } of [student, worker])
      expect(await allowed(getAccount('192.0.2.1', token))).toBe(RATE);
  });

  test('the addresses of one IPv6 network count as one', async () => {
    let host = 0;
    expect(await allowed(() => getAccount(`2001:db8::${++host}`)())).toBe(RATE * 5);
  });

  test('hashing passwords and uploading have lower rates', async () => {
    const post = (path: string, headers: Record<string, string>, body?: object) =>
      limited.app.inject({ method: 'POST', url: path, headers, body });
    const signUp = () =>
      post(routes.register.path, from('192.0.2.2'), { email: `${unique()}@example.com`, password: PASSWORD });
    expect(await allowed(signUp)).toBe(RATE / 2);
    const { worker } = await newScene(limited);
    expect(await allowed(() => post(routes.submitVerification.path, from('192.0.2.2', worker.token)))).toBe(
      RATE / 20,
    );
  });

  test('frames have their rate, which a new socket does not reset', async () => {
    const { student } = await newScene(limited);
    // The count starts again with each minute of the clock.
    limited.clock.advance(60_000 - (limited.clock.now().getTime() % 60_000));
    const first = await connect(limited.url, student.token);
    for (let count = 0; count <= RATE; count++) first.send({ type: 'ping' });
    expect((await first.next('error')).code).toBe('too_many_attempts');
    expect(first.frames.filter(({ type }) => type === 'pong')).toHaveLength(RATE);

    first.socket.close();
    await expect.poll(() => limited.services.sockets.has(student.id), { timeout: 20_000 }).toBe(false);
    const second = await connect(limited.url, student.token);
    second.send({ type: 'ping' });
    await once(second.socket, 'message');
    expect(second.frames.at(-1)).toMatchObject({ code: 'too_many_attempts' });
  });
});
