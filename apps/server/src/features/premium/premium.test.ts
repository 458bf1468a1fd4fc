import { createApiClient, demoRoutes } from '@alumni/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterAll, expect, test } from 'vitest';
import { codeOf } from '../../../test/refusal';
import { sharedServer, startTestServer } from '../../../test/server';
import { type Actor, PASSWORD } from '../../../test/world';
import { DAY } from '../../platform/clock';
import { changePoints } from './points';
import { renewAllDue } from './subscription';

// Its own server, since months go by here and billing is switched off.
const { world, url, clock, services, close } = await startTestServer({ demo: true });
afterAll(close);

const ledgerOf = async ({ call }: Actor) =>
  (await call('listPoints', { query: { limit: 100 } })).items.map(({ delta }) => delta);
const goTo = (instant: string | null, offset = 0) =>
  clock.advance(Date.parse(instant) - +clock.now() + offset);
const demoCallOf = ({ token }: Actor, baseUrl = url) =>
  createApiClient(demoRoutes, { baseUrl, token: () => token });

async function subscriber() {
  const user = await world.student();
  return { ...user, until: (await user.call('subscribe')).premiumUntil };
}

test('the first month is granted once, however often and however much at once it is asked for', async () => {
  const user = await world.student();
  expect(await user.call('restoreSubscription')).toEqual({
    isPremium: false,
    premiumUntil: null,
    renews: false,
    points: 0,
  });
  await Promise.all(
    Array.from({ length: 12 }, (_, n) => user.call(n % 3 ? 'subscribe' : 'restoreSubscription')),
  );
  expect(await user.call('getSubscription')).toMatchObject({ isPremium: true, renews: true, points: 60 });
  expect((await user.call('listPoints')).items).toMatchObject([{ delta: 60, reason: 'monthly_grant' }]);
});

test('a renewal that the job, subscribing and restoring race for is granted once', async () => {
  const user = await subscriber();
  goTo(user.until);
  await Promise.all(
    [1, 2, 3].flatMap(() => [
      renewAllDue(services),
      user.call('subscribe'),
      user.call('restoreSubscription'),
    ]),
  );
  expect(await ledgerOf(user)).toEqual([60, 60]);
  expect(await user.call('getAccount')).toMatchObject({ isPremium: true, points: 120 });
});

test('the job renews before Premium lapses, and not a day sooner', async () => {
  const user = await subscriber();
  goTo(user.until, -DAY);
  await world.advance({});
  expect(await ledgerOf(user)).toEqual([60]);
  goTo(user.until, -90_000);
  await world.advance({});
  expect(await ledgerOf(user)).toEqual([60, 60]);
});

test('months missed while the server was down are each granted, and the 31st stays the 31st', async () => {
  const newYear = DateTime.fromJSDate(clock.now(), { zone: 'Asia/Tokyo' }).plus({ years: 1 }).startOf('year');
  goTo(newYear.set({ day: 31, hour: 1 }).toISO());
  const user = await subscriber();
  goTo(newYear.set({ month: 3, day: 1 }).toISO());
  await world.advance({});
  const { premiumUntil } = await user.call('getSubscription');
  expect(DateTime.fromISO(premiumUntil, { zone: 'Asia/Tokyo' }).toFormat('MM-dd')).toBe('03-31');

  goTo(newYear.set({ month: 6, day: 1 }).toISO());
  await world.advance({});
  const { account } = await world.client()('login', { body: { email: user.email, password: PASSWORD } });
  expect(account).toMatchObject({ isPremium: true, points: 5 * 60 });
});

test('cancelling keeps the month and the points, and subscribing again within it grants nothing', async () => {
  const user = await subscriber();
  for (let round = 0; round < 2; round++) {
    await user.call('subscribe');
    expect(await user.call('cancelSubscription')).toEqual({
      isPremium: true,
      premiumUntil: user.until,
      renews: false,
      points: 60,
    });
  }
  goTo(user.until, DAY);
  await world.advance({});
  expect(await user.call('restoreSubscription')).toMatchObject({ isPremium: false, points: 60 });
  expect(await user.call('subscribe')).toMatchObject({ isPremium: true, renews: true, points: 120 });
});

test('after any run of steps, the balance is the ledger’s sum and no month is granted twice', async () => {
  const step = fc.oneof(
    fc.constantFrom('subscribe', 'restoreSubscription', 'cancelSubscription'),
    fc.constant(9),
  );
  const property = fc.asyncProperty(
    fc
      .array(step, { minLength: 4, maxLength: 10 })
      .filter((steps) => steps.filter((each) => each === 9).length < 6),
    async (steps) => {
      const user = await world.student();
      const ends = new Set<string | null>([null]);
      for (const each of steps) {
        if (each === 9) await world.advance({ days: each });
        else await user.call(each);
        ends.add((await user.call('getSubscription')).premiumUntil);
      }
      const months = ends.size - 1;
      expect(await ledgerOf(user)).toEqual(Array(months).fill(60));
      expect((await user.call('getAccount')).points).toBe(months * 60);
      expect(months).toBeLessThanOrEqual(
        1 + Math.floor((steps.filter((each) => each === 9).length * 9) / 28),
      );
    },
  );
  await fc.assert(property, { seed: 60, numRuns: 8 });
});

test('with billing off nobody subscribes, and a running month ends without renewal or later back pay', async () => {
  const [user, newcomer] = [await subscriber(), await world.student()];
  services.config.billingEnabled = false;
  try {
    expect(await codeOf(newcomer.call('subscribe'))).toBe('billing_off');
    expect(await user.call('restoreSubscription')).toMatchObject({ isPremium: true, renews: false });
    goTo(user.until, DAY);
    await world.advance({});
  } finally {
    services.config.billingEnabled = true;
  }
  expect(await user.call('restoreSubscription')).toMatchObject({ isPremium: false, points: 60 });
});

test('the demo brings a renewal forward once, and no other server has the route', async () => {
  const user = await subscriber();
  const input = { body: { due: user.until } };
  await Promise.all([demoCallOf(user)('renewEarly', input), demoCallOf(user)('renewEarly', input)]);
  expect(await ledgerOf(user)).toEqual([60, 60]);

  const released = await sharedServer();
  const { method, path } = demoRoutes.renewEarly;
  expect(released.app.hasRoute({ method, url: path })).toBe(false);
});

test('extra requests cost a point each once agreed, and sent at once cannot overspend', async () => {
  const student = await subscriber();
  await services.transact((work) => changePoints(work, student.id, -57, 'post_boost'));
  const workers = await Promise.all(Array.from({ length: 11 }, () => world.worker()));
  const ask = ({ id }: Actor, spendPoint = true) =>
    student.call('sendRequest', { body: { toId: id, presetId: 1, spendPoint, clientId: id } });

  for (const worker of workers.splice(0, 5)) await ask(worker);
  expect(await codeOf(ask(workers[0], false))).toBe('daily_limit');
  expect((await student.call('getAccount')).points).toBe(3);

  await Promise.all([ask(workers[0]), ask(workers[0])]);
  expect((await student.call('getAccount')).points).toBe(2);
  const outcomes = await Promise.all(
    workers.slice(1).map((worker) =>
      ask(worker).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.toSorted()).toEqual([...Array(3).fill('not_enough_points'), 'pending', 'pending']);
  expect((await ledgerOf(student)).toSorted((a, b) => a - b)).toEqual([-57, -1, -1, -1, 60]);
  expect((await student.call('getAccount')).points).toBe(0);
});

test.each([{ joinYear: 2021 }, { minRating: 4 }, { repliesFast: true }])(
  'the filter %o opens with a subscription',
  async (query) => {
    const user = await world.student();
    expect(await codeOf(user.call('searchPeople', { query }))).toBe('premium_required');
    await user.call('subscribe');
    await expect(user.call('searchPeople', { query })).resolves.toHaveProperty('items');
  },
);
