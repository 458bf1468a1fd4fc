import { sendFrameSchema, textFieldsOf, userText } from '@alumni/contract';
import { SURFACES } from '@alumni/text-check';
import { eq, like } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { cases, snapshots } from '../../src/features/safety/tables';
import { screenedPartOf } from '../../src/http/api';
import { sharedServer } from '../server';
import { connect } from '../socket';
import { refusal } from '../refusal';
import { studentProfile, unique, workerProfile } from '../world';
import { ALL_ROUTES, lineOf, prepare, send } from './calling';
import { withField } from './fields';
import { newScene } from './scene';

const server = await sharedServer();
const REFUSED = 'You are an idiot';
const doubtful = () => `Add me on LINE ${unique()}`;

const TEXT_FIELDS = ALL_ROUTES.flatMap(([name, route]) =>
  (route.body ? textFieldsOf(route.body) : []).map((field) => ({ name, route, ...field })),
);

async function casesHolding(text: string) {
  const rows = await server.services.db
    .select({ authorId: cases.authorId })
    .from(cases)
    .innerJoin(snapshots, eq(snapshots.caseId, cases.id))
    .where(like(snapshots.text, `${text}%`));
  return rows.map(({ authorId }) => authorId);
}

test('some route carries the text of every surface', () => {
  expect(new Set([...TEXT_FIELDS.map(({ surface }) => surface), 'file_name'])).toEqual(new Set(SURFACES));
});

test.each(TEXT_FIELDS)('$name screens $path', async ({ name, route, path }) => {
  const [line, scene] = [lineOf(name), await newScene(server)];
  const author = scene[line.owner];
  const request = await prepare(line, scene);
  const write = (text: string) =>
    send(server.url, route, author.token, withField(request, ['body', ...path], text));

  expect(JSON.parse((await write(REFUSED)).text)).toMatchObject({
    code: 'text_refused',
    rule: 'slander',
    fields: { [path.join('.')]: expect.stringContaining('idiot') },
  });
  const text = doubtful();
  expect((await write(text)).outcome).toBe('ok');
  expect(await casesHolding(text)).toEqual([author.id]);
});

test('a first profile is screened as an edited one is', async () => {
  const user = await server.world.account();
  expect((await refusal(user.call('saveProfile', { body: workerProfile({ company: REFUSED }) }))).rule).toBe(
    'slander',
  );
  const bio = doubtful();
  await user.call('saveProfile', { body: studentProfile({ bio }) });
  expect(await casesHolding(bio)).toEqual([user.id]);
});

test('a send frame is screened', async () => {
  expect(textFieldsOf(sendFrameSchema)).toEqual([{ path: ['text'], surface: 'message' }]);
  const { student, thread } = await newScene(server);
  const [threadId, socket, text] = [await thread(), await connect(server.url, student.token), doubtful()];
  socket.send({ type: 'send', threadId, text: REFUSED });
  expect((await socket.next('error')).rule).toBe('slander');
  socket.send({ type: 'send', threadId, text });
  await socket.next('message');
  expect(await casesHolding(text)).toEqual([student.id]);
});

test.each([
  ['as a browser sends it', String],
  ['as a phone sends it', encodeURIComponent],
])('a file’s name is screened, %s', async (_, encode) => {
  const { student, thread, upload } = await newScene(server);
  expect((await refusal(upload(encode('死ね')))).rule).toBe('slander');
  const name = doubtful();
  await student.call('sendMessage', {
    params: { id: await thread() },
    body: { attachmentUrl: await upload(encode(name)) },
  });
  expect(await casesHolding(name)).toEqual([student.id]);
});

const note = userText('message', { label: 'a note', max: 10 });

test.each([
  { body: z.object({ note: z.string() }) },
  { body: z.object({ notes: z.array(note) }) },
  { body: z.looseObject({}) },
  { query: z.object({ note: z.string() }) },
  { query: z.object({ note }) },
  { multipart: { files: [], fields: z.object({ note }) } },
])('the server will not serve a route whose text would skip screening (%#)', (parts) => {
  const route = {
    method: 'POST',
    path: '/api/notes',
    summary: '',
    response: z.object({}),
    ...parts,
  } as const;
  expect(() => screenedPartOf(route)).toThrow(/screened/);
});
