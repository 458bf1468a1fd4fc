import { expect, onTestFinished, test, vi } from 'vitest';
import { sharedServer } from '../test/server';
import { unique } from '../test/world';
import type { Job } from './feature';
import { lastDue, runIfDue } from './jobs';
import { createLogger } from './platform/logger';
import { openServices, type Services } from './services';

const { services } = await sharedServer();
const log = createLogger('silent');

const at = (time: string, from = services): Services => ({
  ...from,
  log,
  clock: { now: () => new Date(time) },
});
const newJob = (every: Job['every']) => ({ name: unique(), every, run: vi.fn(async () => undefined) });

test.each([
  ['2027-01-06T03:29:59+09:00', 'Asia/Tokyo', '2027-01-05T03:30:00+09:00'],
  ['2027-01-06T03:30:00+09:00', 'Asia/Tokyo', '2027-01-06T03:30:00+09:00'],
  ['2027-01-06T23:59:00+09:00', 'Asia/Tokyo', '2027-01-06T03:30:00+09:00'],
  ['2027-03-14T03:10:00-04:00', 'America/New_York', '2027-03-13T03:30:00-05:00'],
])('at %s in %s, night jobs last fell due at %s', (now, zone, due) => {
  expect(lastDue('night', new Date(now), zone)).toEqual(new Date(due));
});

test('a night job runs once a night, and catches up on a night when the server was down', async () => {
  const job = newJob('night');
  const runsBy = async (time: string) => {
    await runIfDue(at(`${time}:00+09:00`), job);
    return job.run.mock.calls.length;
  };
  expect(await runsBy('2027-01-06T03:30')).toBe(1);
  expect(await runsBy('2027-01-06T15:00')).toBe(1);
  expect(await runsBy('2027-01-07T03:29')).toBe(1);
  expect(await runsBy('2027-01-07T11:00')).toBe(2);
  expect(await runsBy('2027-01-07T11:30')).toBe(2);
});

test('a job that failed is tried again, and a clock that was once years ahead does not stop it', async () => {
  const job = newJob('night');
  job.run.mockRejectedValueOnce(new Error('No space left'));
  for (const time of ['2037-01-06T00:00Z', '2037-01-06T01:00Z', '2027-01-06T00:00Z'])
    await runIfDue(at(time), job);
  expect(job.run).toHaveBeenCalledTimes(3);
});

test.skipIf(!process.env.TEST_DATABASE_URL)(
  'two servers run each turn of a job once, whether they come together or one after the other',
  async () => {
    const second = await openServices(services.config, { log });
    onTestFinished(() => second.close());
    const job = newJob('minute');
    // The second asks while the first is in the middle of it.
    job.run.mockImplementationOnce(
      async () => void (await runIfDue(at('2027-01-06T10:00:01Z', second), job)),
    );
    await runIfDue(at('2027-01-06T10:00:00Z'), job);
    await runIfDue(at('2027-01-06T10:00:02Z', second), job);
    expect(job.run).toHaveBeenCalledTimes(1);

    await Promise.all([services, second].map((one) => runIfDue(at('2027-01-06T10:01:00Z', one), job)));
    expect(job.run).toHaveBeenCalledTimes(2);
  },
);
