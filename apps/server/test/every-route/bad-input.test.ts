import { errorBodySchema, type Route, sendFrameSchema } from '@alumni/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { formOf, PDF, picture } from '../files';
import { startTestServer } from '../server';
import { connect } from '../socket';
import { ALL_ROUTES, lineOf, prepare, type Request, rightfulCaller, send } from './calling';
import { fieldPathsOf, withField } from './fields';
import { anyValue, ODD_FORMATS, ODD_VALUES, SEARCH } from './odd-values';
import { newScene } from './scene';

const server = await startTestServer();
afterAll(server.close);

const PARTS = ['params', 'query', 'body'] as const;
const URL_TOO_LONG = 431;

function pathsOf(route: Route) {
  const fields = PARTS.flatMap((part) => fieldPathsOf(route[part]).map((path) => [part, ...path]));
  return route.method === 'GET' ? fields : [['body'], ...fields];
}

function expectAnswered({ status, text }: { status: number; text: string }) {
  expect(status).toBeLessThan(500);
  if (status >= 400 && status !== URL_TOO_LONG)
    expect(errorBodySchema.parse(JSON.parse(text)).message).not.toBe('');
}

/** Sends changed copies of a route's valid call. If an earlier one has used up the scene, it goes again in a new one. */
async function callerOf(name: string, route: Route) {
  const line = lineOf(name);
  async function start() {
    const scene = await newScene(server);
    return {
      request: await prepare(line, scene),
      token: (await rightfulCaller(line, scene)).token,
      used: false,
    };
  }
  let current = await start();
  async function attempt(change: (request: Request) => Request) {
    const answer = await send(server.url, route, current.token, change(current.request));
    expectAnswered(answer);
    if (answer.outcome === 'ok') current.used = route.method !== 'GET';
    else if (current.used && answer.status > 400 && answer.status < 410) {
      current = await start();
      await attempt(change);
    }
  }
  return { valid: current.request, attempt };
}

test.each(ALL_ROUTES.filter(([, route]) => PARTS.some((part) => route[part])))(
  '%s never fails on odd input',
  async (name, route) => {
    const { valid, attempt } = await callerOf(name, route);
    function accepts(path: string[], value: unknown) {
      const part = path[0] as (typeof PARTS)[number];
      return path.length > 1 && route[part]?.safeParse(withField(valid, path, value)[part]).success;
    }
    // Every odd value meets the schema here. Those that it lets through could upset a handler, and are all sent.
    const letThrough = pathsOf(route).flatMap((path) => {
      const isFreeText = path.at(-1) !== 'cursor' && accepts(path, 'ordinary');
      return ODD_VALUES.filter(
        (value) =>
          accepts(path, value) && value !== undefined && !(isFreeText && ODD_FORMATS.includes(value)),
      ).map((value): [string[], unknown] => [path, value]);
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...pathsOf(route)), anyValue, (path, value) =>
        attempt((request) => withField(request, path, value)),
      ),
      { ...SEARCH, examples: letThrough, numRuns: letThrough.length + SEARCH.numRuns },
    );
  },
);

test.each(ALL_ROUTES.filter(([, route]) => route.multipart))(
  '%s never fails on an odd form',
  async (name, route) => {
    const { attempt } = await callerOf(name, route);
    const photo = await picture().jpeg().toBuffer();
    const text = anyValue.map((value) => (typeof value === 'string' ? value : String(JSON.stringify(value))));
    const damaged = fc
      .tuple(fc.nat(photo.length), fc.uint8Array())
      .map(([cut, rest]) => Buffer.concat([photo.subarray(0, cut), rest]));
    const file = fc.tuple(text, fc.oneof(fc.constantFrom(PDF, photo), damaged));
    const { files = [], fields } = route.multipart ?? {};
    const parts = Object.fromEntries([
      ...files.map((part) => [part, fc.oneof({ weight: 5, arbitrary: file }, text)]),
      ...fieldPathsOf(fields).map(([part]) => [part, fc.oneof(fc.constant('true'), text)]),
    ]);
    await fc.assert(
      fc.asyncProperty(fc.record(parts), (given) =>
        attempt((request) => ({ ...request, form: formOf(given as Parameters<typeof formOf>[0]) })),
      ),
      { ...SEARCH, numRuns: SEARCH.numRuns * 4 },
    );
  },
);

test('every odd frame is answered, and the socket stays open', async () => {
  const { student, thread } = await newScene(server);
  const valid = { type: 'send', threadId: await thread(), text: 'Hello' };
  const { socket, frames } = await connect(server.url, student.token);
  const paths = [[], ...fieldPathsOf(sendFrameSchema)];
  const changed = (path: string[], value: unknown) => JSON.stringify(withField(valid, path, value)) ?? '';
  const examples = paths.flatMap((path) => ODD_VALUES.map((value): [string] => [changed(path, value)]));
  const anyFrame = fc.oneof(
    fc.tuple(fc.constantFrom(...paths), anyValue).map((change) => changed(...change)),
    fc.uint8Array(),
  );

  await fc.assert(
    fc.asyncProperty(anyFrame, async (frame) => {
      await new Promise((resolve) => socket.once('message', resolve).send(frame));
      expect(frames.at(-1)).not.toMatchObject({ code: 'server_error' });
    }),
    { ...SEARCH, examples, numRuns: examples.length + SEARCH.numRuns * 5 },
  );
  expect(socket.readyState).toBe(socket.OPEN);
});

test.each([
  ['/auth/login', 'application/json', '{"email":'],
  ['/auth/login', 'application/json', '{"__proto__":{"email":"a@example.com"}}'],
  ['/auth/login', 'application/json', new Uint8Array([0x22, 0xff, 0xfe, 0x22])],
  ['/auth/login', 'application/x-www-form-urlencoded', 'email=a'],
  ['/auth/login', 'text/plain', 'hello'],
  ['/api/verification', 'application/json', '{}'],
  ['/api/verification', 'multipart/form-data', 'no boundary'],
  [
    '/api/verification',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="identity"; filename="a"\r\n\r\ncut',
  ],
  [
    '/api/verification',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data\r\n\r\nno name\r\n--b--',
  ],
])('%s refuses a malformed %s body (%#)', async (path, type, body) => {
  const { worker } = await newScene(server);
  const headers = { 'content-type': type, authorization: `Bearer ${worker.token}` };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({ code: 'invalid_input' });
});

test.each([
  '/%',
  '/%00',
  '/console/%ED%A0%80.js',
  '/..%2f..%2fpackage.json',
  '/api/%00',
  `/${'a'.repeat(5000)}.js`,
])('an odd address is turned away (%#)', async (path) => {
  const response = await fetch(server.url + path);
  expect([400, 404]).toContain(response.status);
  expectAnswered({ status: response.status, text: await response.text() });
});

test('none of that was logged as a fault of ours', () => {
  expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
