import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import type { VisitBody } from '../../../test/world';

const { world } = await sharedServer();
const PLEDGE = { noAlcohol: true };

async function propose(changes: Partial<VisitBody> = {}, given = {}) {
  const talk = await world.talk(given);
  const visit = await talk.student.call('proposeVisit', {
    params: { id: talk.threadId },
    body: await world.visitPlan(changes),
  });
  return { ...talk, params: { id: visit.id } };
}

test.each([
  [{ endTime: '21:01' }, 'visit_too_late'],
  [{ startTime: '05:59' }, 'visit_too_early'],
  [{ date: '2020-01-01' }, 'visit_out_of_range'],
  [{ placeName: 'Karaoke Box A' }, 'visit_private_place'],
  [{ placeName: 'ｶﾗｵｹ館' }, 'visit_private_place'],
  [{ noAlcohol: false }, 'invalid_input'],
])('a plan with %o is refused as %s', async (changes, code) => {
  const refused = await refusal(propose(changes));
  expect([refused.code, Object.keys(refused.fields)]).toEqual([code, Object.keys(changes)]);
});

test('a visit may end at 21:00 in Tokyo, and needs both pledges', async () => {
  const { student, worker, params } = await propose({ endTime: '21:00', placeName: 'Homewood Cafe' });
  await refusal(student.call('acceptVisit', { params, body: PLEDGE }));
  await refusal(worker.call('acceptVisit', { params, body: { noAlcohol: false } }));
  expect(await worker.call('acceptVisit', { params, body: PLEDGE })).toMatchObject({
    state: 'accepted',
    end: expect.stringContaining('T12:00:00'),
    accepterPledgedAt: expect.any(String),
  });
});

test('a counter-proposal replaces the proposal', async () => {
  const { student, worker, params } = await propose();
  const { id } = await worker.call('counterVisit', {
    params,
    body: await world.visitPlan({ endTime: '16:00' }),
  });
  expect(await student.call('getVisit', { params })).toMatchObject({ state: 'declined', replaced: true });
  expect((await student.call('acceptVisit', { params: { id }, body: PLEDGE })).state).toBe('accepted');
});

test('of two overlapping visits accepted at once, one is refused', async () => {
  const worker = await world.worker();
  const proposals = [await propose({}, { worker }), await propose({ startTime: '14:30' }, { worker })];
  const outcomes = await Promise.all(
    proposals.map(({ params }) =>
      worker.call('acceptVisit', { params, body: PLEDGE }).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['accepted', 'visit_overlap']);
});

test('the calendar file escapes the place name', async () => {
  const { student, worker, params } = await propose({ placeName: 'Cafe; East, 2F' });
  await worker.call('acceptVisit', { params, body: PLEDGE });
  expect(Buffer.from(await student.call('getVisitCalendar', { params })).toString()).toContain(
    String.raw`LOCATION:Cafe\; East\, 2F`,
  );
});
