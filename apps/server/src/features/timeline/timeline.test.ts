import { LIMITS, MOST_COMMENTS_COUNTED } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { codeOf, refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { connect } from '../../../test/socket';
import { type Actor, studentProfile } from '../../../test/world';
import { changePoints } from '../premium/points';
import { cases } from '../safety/tables';
import { comments, posts } from './tables';

const { world, services, url } = await sharedServer();
const text = 'How did you prepare for group interviews?';

const ask = (author: Actor, body = {}) => author.call('createPost', { body: { text, ...body } });
const answer = (author: Actor, { id }: { id: string }, body = {}) =>
  author.call('createComment', { params: { id }, body: { text: 'Practise aloud.', ...body } });
const read = (viewer: Actor, { id }: { id: string }) => viewer.call('getPost', { params: { id } });
const boost = (author: Actor, { id }: { id: string }, clientId?: string) =>
  author.call('boostPost', { params: { id }, body: { clientId } });
const commentsOn = async (viewer: Actor, { id }: { id: string }) =>
  (await viewer.call('listComments', { params: { id } })).items;
const feedOf = async (viewer: Actor) => (await viewer.call('listPosts', { query: { limit: 100 } })).items;
const idsIn = async (viewer: Actor) => (await feedOf(viewer)).map(({ id }) => id);
const pointsOf = async (user: Actor) => (await user.call('getAccount')).points;
const report = (reporter: Actor, targetType: 'post' | 'comment', { id }: { id: string }) =>
  reporter.call('report', { body: { targetType, targetId: id, reason: 'Rude' } });
const setRemoved = (type: 'post' | 'comment', { id }: { id: string }, removed: boolean) =>
  services.transact((work) => services.reportables[type].setRemoved(work, id, removed));

async function studentWithPoints(points: number) {
  const student = await world.student();
  await services.transact((work) => changePoints(work, student.id, points, 'monthly_grant'));
  return student;
}

test('a question reaches the feed, and its asker hears of a comment', async () => {
  const [student, worker] = [await world.student(), await world.worker()];
  const post = await ask(student);
  const phone = await connect(url, student.token);
  await answer(worker, post);
  await phone.next('changed', ({ topic }) => topic === 'timeline');
  expect((await feedOf(worker)).find(({ id }) => id === post.id)).toMatchObject({
    text,
    author: { id: student.id, name: 'Yui Tanaka' },
    mine: false,
    commentCount: 1,
  });
  expect(await commentsOn(student, post)).toMatchObject([{ author: { id: worker.id }, byAsker: false }]);
});

test('a question has 1 to 280 characters, counted as a person does', async () => {
  const student = await world.student();
  await ask(student, { text: '👩‍🎓'.repeat(LIMITS.post) });
  for (const bad of ['あ'.repeat(LIMITS.post + 1), ' 　\n', 'a\0b'])
    expect(await refusal(ask(student, { text: bad }))).toMatchObject({
      fields: { text: expect.any(String) },
    });
});

test('banned text is refused with its rule, and doubtful text opens a case on the item', async () => {
  const student = await world.student();
  const doubtful = { text: 'The cafe is noisy, so we could carry on at my place afterwards' };
  const post = await ask(student, doubtful);
  const comment = await answer(student, post, doubtful);
  const banned = { text: 'Call me on 090-1234-5678' };
  expect(await refusal(ask(student, banned))).toMatchObject({ code: 'text_refused', rule: 'personal_info' });
  expect(await codeOf(answer(student, post, banned))).toBe('text_refused');
  const opened = await services.db.select().from(cases).where(eq(cases.authorId, student.id));
  expect(Object.fromEntries(opened.map((row) => [row.targetType, row.targetId]))).toEqual({
    post: post.id,
    comment: comment.id,
  });
});

test('sending twice at once makes one post, one comment and one boost', async () => {
  const student = await studentWithPoints(10);
  const twice = <Made>(make: () => Promise<Made>) => Promise.all([make(), make()]);
  const [post, samePost] = await twice(() => ask(student, { clientId: 'p' }));
  const [comment, sameComment] = await twice(() => answer(student, post, { clientId: 'c' }));
  await twice(() => boost(student, post, 'b'));
  expect([samePost.id, sameComment.id]).toEqual([post.id, comment.id]);
  expect(await pointsOf(student)).toBe(7);
});

test('one account asks at most 50 questions in 24 hours', async () => {
  const student = await world.student();
  const earlier = { authorId: student.id, text, createdAt: services.clock.now() };
  await services.db.insert(posts).values(Array(LIMITS.postsPerDay - 1).fill(earlier));
  await ask(student, { clientId: 'last' });
  await ask(student, { clientId: 'last' });
  expect(await codeOf(ask(student))).toBe('daily_limit');
  await world.advance({ days: 1 });
  await ask(student);
});

test('a worker who is not approved reads, but neither asks nor comments', async () => {
  const worker = await world.unverifiedWorker();
  const post = await ask(await world.student());
  expect(await idsIn(worker)).toContain(post.id);
  expect([await codeOf(ask(worker)), await codeOf(answer(worker, post))]).toEqual([
    'not_verified',
    'not_verified',
  ]);
});

test('only the author deletes, and a case keeps the deleted text', async () => {
  const [student, worker] = [await world.student(), await world.worker()];
  const post = await ask(student);
  const comment = await answer(worker, post);
  expect(await codeOf(worker.call('deletePost', { params: { id: post.id } }))).toBe('not_allowed');
  expect(await codeOf(student.call('deleteComment', { params: { id: comment.id } }))).toBe('not_allowed');
  await worker.call('deleteComment', { params: { id: comment.id } });
  expect(await commentsOn(student, post)).toEqual([]);

  await report(worker, 'post', post);
  await student.call('deletePost', { params: { id: post.id } });
  await student.call('deletePost', { params: { id: post.id } });
  expect(await idsIn(worker)).not.toContain(post.id);
  expect(await codeOf(answer(worker, post))).toBe('not_found');
  expect(await services.db.$count(cases, eq(cases.targetId, post.id))).toBe(1);
});

test('removal takes the text from every answer and ends the boost, until it is undone', async () => {
  const [student, worker] = [await studentWithPoints(3), await world.worker()];
  const post = await ask(student, { clientId: 'p' });
  const comment = await answer(worker, post, { clientId: 'c' });
  await boost(student, post);
  const phone = await connect(url, worker.token);
  await setRemoved('post', post, true);
  await setRemoved('comment', comment, true);
  await phone.next('changed', ({ topic }) => topic === 'timeline');

  const answers = [
    await read(student, post),
    (await feedOf(worker)).find(({ id }) => id === post.id),
    await ask(student, { clientId: 'p' }),
    await answer(worker, post, { clientId: 'c' }),
    ...(await commentsOn(worker, post)),
  ];
  expect(answers).toMatchObject(Array(5).fill({ removed: true, text: '' }));
  expect(answers[0]).toMatchObject({ boostedUntil: null });
  expect(await codeOf(answer(worker, post))).toBe('wrong_state');
  await setRemoved('post', post, false);
  expect((await read(worker, post)).text).toBe(text);
});

type Parting = (author: Actor, viewer: Actor) => Promise<unknown>;
const PARTINGS: [string, Parting][] = [
  ['blocks the viewer', (author, viewer) => author.call('block', { params: { id: viewer.id } })],
  ['is blocked by the viewer', (author, viewer) => viewer.call('block', { params: { id: author.id } })],
  ['is suspended', (author) => world.suspend(author, 'Rude')],
];

test.each(PARTINGS)('when the author %s, only what they wrote by name is hidden', async (_how, part) => {
  const [author, viewer] = [await world.student(), await world.worker()];
  const [named, unnamed, own] = [
    await ask(author),
    await ask(author, { showInitials: true }),
    await ask(viewer),
  ];
  await answer(author, unnamed);
  await answer(author, own);
  const before = [await read(viewer, unnamed), await commentsOn(viewer, unnamed)];
  await part(author, viewer);

  expect(await idsIn(viewer)).not.toContain(named.id);
  expect(await refusal(answer(viewer, named))).toEqual(await refusal(answer(viewer, { id: viewer.id })));
  expect([(await read(viewer, own)).commentCount, await commentsOn(viewer, own)]).toEqual([0, []]);
  await report(viewer, 'post', named);

  expect([await read(viewer, unnamed), await commentsOn(viewer, unnamed)]).toEqual(before);
  expect(await idsIn(viewer)).toContain(unnamed.id);
  await answer(viewer, unnamed);
});

describe('under initials', () => {
  test('nothing leads to the author, even once their profile changes', async () => {
    const [author, viewer] = [await world.student(), await world.worker()];
    const post = await ask(author, { showInitials: true });
    await author.call('saveProfile', { body: studentProfile({ displayName: 'Mei Kato' }) });
    await answer(author, post);
    const seen = [
      (await feedOf(viewer)).find(({ id }) => id === post.id),
      ...(await commentsOn(viewer, post)),
    ];
    expect(seen).toMatchObject(Array(2).fill({ author: null, initials: 'Y.T.' }));
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${author.id}|Tanaka|Kato|Waseda`));
    expect(await answer(author, await ask(viewer))).toMatchObject({ author: { id: author.id } });
  });

  test('a report hides it from the reporter alone', async () => {
    const [author, reporter, other] = [await world.student(), await world.student(), await world.student()];
    const post = await ask(author, { showInitials: true });
    await report(reporter, 'comment', await answer(author, post));
    expect(await commentsOn(reporter, post)).toEqual([]);
    await report(reporter, 'post', post);
    expect(await idsIn(reporter)).not.toContain(post.id);
    expect(await codeOf(read(reporter, post))).toBe('not_found');
    expect((await read(other, post)).commentCount).toBe(1);
  });

  test('a profile that uses initials gives no name to a named post either', async () => {
    const post = await ask(await world.student({ useInitials: true }));
    expect(JSON.stringify(await read(await world.worker(), post))).not.toContain('Tanaka');
  });
});

test('3 points keep a question first for 24 hours', async () => {
  const [student, other] = [await studentWithPoints(5), await studentWithPoints(3)];
  const post = await ask(student);
  await world.advance({ minutes: 1 });
  const newer = await ask(student);
  expect(await codeOf(boost(other, post))).toBe('not_allowed');
  await boost(student, post);
  expect(await codeOf(boost(student, post))).toBe('wrong_state');
  expect(await codeOf(boost(student, newer))).toBe('not_enough_points');
  expect(await pointsOf(student)).toBe(2);

  await world.advance({ hours: 23, minutes: 58 });
  expect((await idsIn(other))[0]).toBe(post.id);
  await world.advance({ minutes: 2 });
  expect((await feedOf(other)).slice(0, 2)).toMatchObject([
    { id: newer.id },
    { id: post.id, boostedUntil: null },
  ]);
});

test('pages of any size hold each post once, while boosts start and end', async () => {
  const student = await studentWithPoints(1000);
  const asked = await Promise.all(Array.from({ length: 8 }, () => ask(student)));
  const someOf = fc.subarray(asked);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 5 }), someOf, someOf, async (limit, early, late) => {
      await world.advance({ days: 1 });
      for (const post of early) await boost(student, post);
      const whole = (await idsIn(student)).slice(0, asked.length);
      let page = await student.call('listPosts', { query: { limit } });
      const paged = [...page.items];
      await world.advance({ days: 1 });
      for (const post of late.filter((each) => !early.includes(each))) await boost(student, post);
      while (page.next && paged.length < whole.length) {
        page = await student.call('listPosts', { query: { limit, cursor: page.next } });
        paged.push(...page.items);
      }
      expect(paged.slice(0, whole.length).map(({ id }) => id)).toEqual(whole);
    }),
    { seed: 1, numRuns: 8 },
  );
  expect(await codeOf(student.call('listPosts', { query: { cursor: 'next' } }))).toBe('invalid_input');
});

test('comments page oldest first, and their count stops at its cap', async () => {
  const student = await world.student();
  const { id } = await ask(student);
  const texts = Array.from({ length: MOST_COMMENTS_COUNTED + 5 }, (_, index) => `Answer ${index}`);
  await services.db
    .insert(comments)
    .values(
      texts.map((each, ms) => ({ postId: id, authorId: student.id, text: each, createdAt: new Date(ms) })),
    );
  const first = await student.call('listComments', { params: { id }, query: { limit: 60 } });
  const second = await student.call('listComments', {
    params: { id },
    query: { limit: 60, cursor: first.next },
  });
  expect([...first.items, ...second.items].map((comment) => comment.text)).toEqual(texts);
  expect([second.next, (await read(student, { id })).commentCount]).toEqual([null, MOST_COMMENTS_COUNTED]);
});
