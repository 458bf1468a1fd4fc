import type { Page, TargetType } from '@alumni/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { formOf, PDF } from '../../../test/files';
import {
  createModerator,
  type Desk,
  haveTextsRefused,
  latestCaseAbout,
  messageOf,
  report,
  signInAs,
} from '../../../test/moderator';
import { codeOf, refusal } from '../../../test/refusal';
import { startTestServer } from '../../../test/server';
import { type Actor, studentProfile, unique } from '../../../test/world';
import { firstModeratorLink } from './sign-in';

const { world, url, services, close } = await startTestServer();
afterAll(close);
await createModerator(url, await firstModeratorLink(services, url));

// Tests move the clock past the end of a session.
let desk: Desk;
beforeEach(async () => {
  desk = (await signInAs(url)).call;
});

const DISMISS = { remove: false, penalty: null };
const REMOVE = { remove: true, penalty: null };
const caseOf = async (author: Actor) => ({ id: (await latestCaseAbout(desk, author)).id });

test('a queue pages worst first, then oldest, and a decision between pages skips nothing', async () => {
  const reporter = await world.student();
  const authors: string[] = [];
  for (const rule of ['slander', 'sexual', 'personal_info', 'slander', 'sexual'] as const) {
    const { id } = await world.student();
    await reporter.call('report', { body: { targetType: 'user', targetId: id, rule, reason: 'Look' } });
    authors.push(id);
  }
  const seen: string[] = [];
  let cursor: Page<unknown>['next'] = '';
  while (cursor !== null) {
    const page = await desk('listCases', { query: { queue: 'reported', limit: 2, cursor } });
    seen.push(...page.items.map(({ authorId }) => authorId));
    await desk('decideCase', { params: { id: page.items[0].id }, body: DISMISS });
    cursor = page.next;
  }
  expect(seen).toEqual([1, 4, 0, 3, 2].map((index) => authors[index]));
  expect((await desk('countQueues')).reported).toBe(2);
});

test('a case opens ten messages each side and their attachments, and never names the reporter', async () => {
  const { student, worker, threadId, send } = await messageOf(world, 'Hello');
  const params = { id: threadId };
  async function sendFile() {
    const { url: attachmentUrl } = await worker.call('uploadAttachment', {
      params,
      form: formOf({ file: ['notes.pdf', PDF] }),
    });
    return worker.call('sendMessage', { params, body: { attachmentUrl } });
  }
  const far = await sendFile();
  for (let count = 0; count < 10; count++) await send('Good morning');
  const near = await sendFile();
  await report(student, 'message', near.id);

  const about = await caseOf(worker);
  const fileOf = (messageId: string) => desk('getCaseFile', { params: { ...about, messageId } });
  const { around, reports } = await desk('getCase', { params: about });
  expect(around).toHaveLength(11);
  expect(reports).toEqual([{ rule: null, reason: 'Please look', createdAt: expect.any(String) }]);
  expect(Buffer.from(await fileOf(near.id))).toEqual(PDF);
  expect((await desk('listLog')).items[0]).toMatchObject({ action: 'open_attachment', caseId: about.id });
  expect(await codeOf(fileOf(far.id))).toBe('not_found');

  await desk('decideCase', { params: about, body: REMOVE });
  expect(await codeOf(fileOf(near.id))).toBe('not_found');
});

type Scene = (
  text: string,
) => Promise<{ author: Actor; reader: Actor; id: string; shown(): Promise<unknown> }>;

const pair = async () => ({ author: await world.worker({ recruiter: true }), reader: await world.student() });

const SCENES: Record<TargetType, Scene> = {
  async user(bio) {
    const [author, reader] = [await world.worker({ bio }), await world.student()];
    return {
      author,
      reader,
      id: author.id,
      shown: () => reader.call('getPerson', { params: { id: author.id } }),
    };
  },
  async message(text) {
    const { worker: author, student: reader, threadId, message } = await messageOf(world, text);
    return {
      author,
      reader,
      id: message.id,
      shown: () => reader.call('listMessages', { params: { id: threadId } }),
    };
  },
  async review(comment) {
    const { student: author, worker: reader, visit } = await world.completedVisit();
    desk = (await signInAs(url)).call;
    const { id } = await author.call('reviewVisit', {
      params: { id: visit.id },
      body: { stars: 1, comment },
    });
    return { author, reader, id, shown: () => reader.call('listReviews', { params: { id: reader.id } }) };
  },
  async post(text) {
    const { author, reader } = await pair();
    const { id } = await author.call('createPost', { body: { text } });
    return { author, reader, id, shown: () => reader.call('getPost', { params: { id } }) };
  },
  async comment(text) {
    const { author, reader } = await pair();
    const params = { id: (await reader.call('createPost', { body: { text: 'Any advice?' } })).id };
    const { id } = await author.call('createComment', { params, body: { text } });
    return { author, reader, id, shown: () => reader.call('listComments', { params }) };
  },
  async offer(body) {
    const { author, reader } = await pair();
    const { id } = await author.call('sendOffer', {
      body: { toId: reader.id, kind: 'scout', title: 'Join us', body },
    });
    return { author, reader, id, shown: () => reader.call('listOffers') };
  },
  async posting(body) {
    const { author, reader } = await pair();
    const { id } = await author.call('publishPosting', {
      body: { title: 'Summer', body, deadline: await world.dateIn(30) },
    });
    return { author, reader, id, shown: () => reader.call('listPostings') };
  },
};

test.each(Object.keys(SCENES) as TargetType[])(
  'a reported %s is shown, removed and restored',
  async (type) => {
    const text = `About ${unique()}`;
    const { author, reader, id, shown } = await SCENES[type](text);
    await report(reader, type, id);
    const params = await caseOf(author);

    await desk('decideCase', { params, body: REMOVE });
    expect(JSON.stringify(await shown())).not.toContain(text);
    expect(await desk('getCase', { params })).toMatchObject({
      targetType: type,
      removed: true,
      snapshots: [{ text: expect.stringContaining(text) }],
      actions: [{ action: 'remove', moderator: 'Mio Abe' }],
    });

    await desk('undoRemoval', { params });
    expect(JSON.stringify(await shown())).toContain(text);
    expect(await codeOf(desk('undoRemoval', { params }))).toBe('not_found');
  },
);

test('an earlier case cannot restore what a later one removed', async () => {
  const [author, reporter] = [await world.student(), await world.student()];
  async function reportAndRemove() {
    await report(reporter, 'user', author.id);
    const params = await caseOf(author);
    await desk('decideCase', { params, body: REMOVE });
    return params;
  }
  const earlier = await reportAndRemove();
  await author.call('saveProfile', { body: studentProfile({ bio: 'Second try' }) });
  const later = await reportAndRemove();

  expect(await codeOf(desk('undoRemoval', { params: earlier }))).toBe('wrong_state');
  await desk('undoRemoval', { params: later });
  expect((await desk('getCase', { params: earlier })).removed).toBe(false);
});

test('a case of refusals notes each run of them, and has nothing to remove', async () => {
  const student = await world.student();
  await haveTextsRefused(student);
  await haveTextsRefused(student);
  const params = await caseOf(student);
  expect(await desk('getCase', { params })).toMatchObject({ refusalsOnly: true, snapshots: [{}, {}] });
  expect(await codeOf(desk('decideCase', { params, body: REMOVE }))).toBe('invalid_input');
});

test('a decision sent again with its client id succeeds, and acts once', async () => {
  const { student, worker, message } = await messageOf(world, 'Hello');
  await report(student, 'message', message.id);
  const body = { remove: true, penalty: 'card', reason: 'Rude', clientId: unique() } as const;
  const params = await caseOf(worker);
  await Promise.all([desk('decideCase', { params, body }), desk('decideCase', { params, body })]);
  expect((await worker.call('getAccount')).yellowCards).toBe(1);
});

describe('allowing a phrase from a false flag', () => {
  async function falseFlag() {
    const word = unique();
    await desk('saveWords', { body: { lines: word, list: 'watched', rule: 'solicitation' } });
    const text = `Thanks. Our ${word} team is hiring.`;
    const { worker } = await messageOf(world, text);
    const params = await caseOf(worker);
    const allow = (phrase: string) => desk('decideCase', { params, body: { ...DISMISS, allow: phrase } });
    const verdict = async () => (await desk('tryText', { body: { text } })).verdict;
    return { word, worker, params, allow, verdict };
  }

  test('takes only a few words of the text, and otherwise leaves the case open', async () => {
    const { word, params, allow } = await falseFlag();
    for (const [phrase, cause] of [
      [`Our ${word} team is hiring`, 'whole sentence'],
      [`Thanks. Our ${word} team is hiring.`, '30 characters'],
      [`${word} squad`, 'in the flagged text'],
      [word, 'on a word list already'],
    ])
      expect((await refusal(allow(phrase))).fields?.allow).toContain(cause);
    expect((await desk('getCase', { params })).state).toBe('open');
  });

  test('stops the flag until its author leaves, even after an edit', async () => {
    const { word, worker, allow, verdict } = await falseFlag();
    await allow(`${word} team`);
    expect(await verdict()).toBe('pass');
    await desk('saveWords', {
      body: { lines: `our ${word}`, list: 'allowed', rule: null, replaces: `${word} team` },
    });
    expect(await verdict()).toBe('pass');

    await desk('penalise', { params: { id: worker.id }, body: { penalty: 'delete', reason: 'Severe' } });
    expect(await verdict()).toBe('flag');
    expect((await desk('listWords', { query: { text: word } })).items).toMatchObject([{ list: 'watched' }]);
  });
});
