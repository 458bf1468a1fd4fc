import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { connect } from '../../../test/socket';
import { type Actor, unique } from '../../../test/world';
import { cases } from '../safety/tables';
import { createMessageQueue, draftOf } from './sending';
import { appendNotice } from './writing';

const { world, url, services, logs } = await sharedServer();
const say = (sender: Actor, id: string, text: string) =>
  sender.call('sendMessage', { params: { id }, body: { text } });
const casesOn = ({ id }: Actor) => services.db.select().from(cases).where(eq(cases.authorId, id));

async function textsIn(reader: Actor, id: string, query = {}) {
  return (await reader.call('listMessages', { params: { id }, query })).items.map(({ text }) => text);
}

test('a message arrives live, once for each client id, and stays out of the logs', async () => {
  const { student, worker, threadId } = await world.talk();
  const [sender, reader] = await Promise.all([connect(url, student.token), connect(url, worker.token)]);
  const text = unique();
  const frame = { type: 'send', threadId, text, clientId: 'first' };
  sender.send(frame);
  const { message } = await reader.next('message');
  sender.send(frame);
  for (let copy = 0; copy < 2; copy++) expect((await sender.next('message')).message.id).toBe(message.id);
  expect((await textsIn(worker, threadId)).slice(1)).toEqual([text]);
  expect(logs).not.toEqual([]);
  for (const secret of [text, student.token, worker.token])
    expect(logs.filter((line) => line.includes(secret))).toEqual([]);
});

test.each(['you idiot', 'ｙｏｕ ＩＤＩＯＴ'])(
  '"%s" is refused with its rule and never stored',
  async (text) => {
    const { student, worker, threadId } = await world.talk();
    const sender = await connect(url, worker.token);
    sender.send({ type: 'send', threadId, text, clientId: 'rude' });
    expect(await sender.next('error')).toMatchObject({
      code: 'text_refused',
      rule: 'slander',
      clientId: 'rude',
    });
    expect((await refusal(say(worker, threadId, text))).rule).toBe('slander');
    expect(await textsIn(student, threadId)).toHaveLength(1);
  },
);

test('history pages back, catches up and counts what is unread', async () => {
  const { student, worker, threadId } = await world.talk();
  const params = { id: threadId };
  const sent = [];
  for (const text of ['Hello', 'Welcome', 'Ask away']) sent.push(await say(worker, threadId, text));
  expect(await textsIn(student, threadId, { after: sent[0].sentAt })).toEqual(['Welcome', 'Ask away']);
  expect(await textsIn(student, threadId, { before: sent[2].sentAt, limit: 2 })).toEqual([
    'Hello',
    'Welcome',
  ]);
  expect((await student.call('getThread', { params })).unread).toBe(3);
  await student.call('markRead', { params, body: { upTo: sent[1].sentAt } });
  expect((await student.call('getInbox')).unreadMessages).toBe(1);
});

test('messages sent at once get different times', async () => {
  const { student, worker, threadId } = await world.talk();
  const sent = await Promise.all(
    Array.from({ length: 12 }, (_, turn) => say(turn % 2 ? student : worker, threadId, 'Hello')),
  );
  expect(new Set(sent.map(({ sentAt }) => sentAt)).size).toBe(12);
});

test('a stranger can neither read nor write', async () => {
  const [{ threadId }, stranger] = await Promise.all([world.talk(), world.student()]);
  expect((await refusal(textsIn(stranger, threadId))).code).toBe('not_found');
  const socket = await connect(url, stranger.token);
  socket.send({ type: 'send', threadId, text: 'Hello' });
  expect((await socket.next('error')).code).toBe('not_found');
});

test('a block stops a socket that is already open', async () => {
  const { student, worker, threadId } = await world.talk();
  const socket = await connect(url, worker.token);
  await student.call('block', { params: { id: worker.id } });
  socket.send({ type: 'send', threadId, text: 'Hello' });
  expect((await socket.next('error')).code).toBe('unavailable');
});

test.each([[['Are you on LINE? Add me on LINE']], [['090', '1234', '5678']]])(
  '%j is delivered and opens a case',
  async (texts) => {
    const { student, worker, threadId } = await world.talk();
    for (const text of texts) await say(worker, threadId, text);
    expect((await textsIn(student, threadId)).slice(1)).toEqual(texts);
    expect(await casesOn(worker)).toMatchObject([{ state: 'open', flagged: true, rule: 'personal_info' }]);
  },
);

test('a split number is seen when another process took one of its parts', async () => {
  const { worker, threadId } = await world.talk();
  const elsewhere = createMessageQueue(services.transact, services.wordList);
  await say(worker, threadId, '090');
  await elsewhere.add({ draft: draftOf(threadId, worker.id, { text: '1234' }), flags: [] });
  expect(await casesOn(worker)).toEqual([]);
  await say(worker, threadId, '5678');
  expect(await casesOn(worker)).toMatchObject([{ rule: 'personal_info' }]);
});

test('a message that fails to be written fails its transaction, with the cause', async () => {
  const { student, threadId } = await world.talk();
  const before = await textsIn(student, threadId);
  const failing = services.transact(async (work) => {
    await appendNotice(work, threadId, null, 'Undone');
    await appendNotice(work, threadId, crypto.randomUUID(), 'From nobody');
  });
  await expect(failing).rejects.toMatchObject({ cause: { code: '23503' } });
  expect(await textsIn(student, threadId)).toEqual(before);
});
