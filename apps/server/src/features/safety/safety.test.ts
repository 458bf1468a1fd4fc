import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { type Actor, unique } from '../../../test/world';
import { cases } from './tables';

const { world, services } = await sharedServer();
const casesOn = ({ id }: Actor) => services.db.select().from(cases).where(eq(cases.authorId, id));

test('reports made at once on one item form one case', async () => {
  const [worker, ...reporters] = await Promise.all([world.worker(), world.student(), world.student()]);
  const body = { targetType: 'user', targetId: worker.id, reason: 'He wrote "you idiot".' };
  await Promise.all(reporters.map((reporter) => reporter.call('report', { body })));
  expect(await casesOn(worker)).toMatchObject([{ state: 'open', reported: true }]);
});

test('five different refused texts open a case, and repeats count once', async () => {
  const { worker, threadId } = await world.talk();
  const insult = (tail: string) =>
    refusal(worker.call('sendMessage', { params: { id: threadId }, body: { text: `You idiot. ${tail}` } }));
  for (const tail of ['', '', unique(), unique(), unique()]) await insult(tail);
  expect(await casesOn(worker)).toEqual([]);
  await insult(unique());
  await expect.poll(() => casesOn(worker)).toMatchObject([{ targetType: 'user', rule: 'slander' }]);
});

test('a block cancels an open visit and hides the profile', async () => {
  const { student, worker, visit } = await world.acceptedVisit();
  await student.call('block', { params: { id: worker.id } });
  expect((await student.call('getVisit', { params: { id: visit.id } })).state).toBe('cancelled');
  expect((await refusal(worker.call('getPerson', { params: { id: student.id } }))).code).toBe('not_found');
});

test('saying that a visit broke the rules files a report', async () => {
  const { student, worker, visit } = await world.completedVisit();
  await student.call('answerConduct', { params: { id: visit.id }, body: { keptRules: false } });
  expect(await casesOn(worker)).toMatchObject([{ reported: true }]);
});
