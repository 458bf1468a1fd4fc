import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';

const { world } = await sharedServer();
const body = { stars: 4, comment: 'Clear and kind.' };

test('the student reviews a completed visit once, under initials', async () => {
  const { student, worker, visit } = await world.completedVisit();
  const params = { id: visit.id };
  await refusal(worker.call('reviewVisit', { params, body }));
  await student.call('reviewVisit', { params, body });
  expect((await refusal(student.call('reviewVisit', { params, body }))).code).toBe('already_reviewed');
  const ofWorker = { params: { id: worker.id } };
  expect((await student.call('getPerson', ofWorker)).rating).toEqual({ average: 4, count: 1 });
  const { items } = await worker.call('listReviews', ofWorker);
  expect(items).toMatchObject([body]);
  expect(JSON.stringify(items)).not.toContain('Tanaka');
});

test('a visit cannot be reviewed before it starts, nor cancelled after', async () => {
  const { student, worker, visit } = await world.acceptedVisit();
  const params = { id: visit.id };
  expect((await refusal(student.call('reviewVisit', { params, body }))).code).toBe('wrong_state');
  await world.advance({ days: 2 });
  expect((await refusal(worker.call('cancelVisit', { params }))).code).toBe('wrong_state');
});
