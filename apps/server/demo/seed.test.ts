import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { afterAll, expect, test } from 'vitest';
import { DAY } from '../src/platform/clock';
import { codeOf } from '../test/refusal';
import { startTestServer } from '../test/server';
import { DEMO_PASSWORD } from './accounts';
import { BANNED_SAMPLE } from './guide';
import { seed } from './seed';

const { world, url, services, clock, close } = await startTestServer({ demo: true });
afterAll(close);
await seed(services, url, () => clock.advance(2 * DAY));

const credentials = (name: string) => ({ body: { email: `${name}@example.com`, password: DEMO_PASSWORD } });
const signIn = async (name: string) => world.client((await world.client()('login', credentials(name))).token);

test('the students have what the printed guide promises', async () => {
  const [yui, sora] = [await signIn('yui'), await signIn('sora')];
  expect(await yui('getInbox')).toMatchObject({ openOffers: 2, pendingRequests: 1 });
  expect((await yui('listPostings')).items).toHaveLength(1);
  expect((await yui('listPosts')).items).toHaveLength(5);
  expect((await sora('listOffers')).items).toEqual([]);

  const params = { id: (await yui('listThreads')).items[0].id };
  expect(await codeOf(yui('sendMessage', { params, body: { text: BANNED_SAMPLE } }))).toBe('text_refused');
  const { items } = await yui('listMessages', { params });
  expect(items.at(-1)?.entrySheet?.state).toBe('requested');
  const visit = items.find(({ kind }) => kind === 'visit')?.visit;
  expect((await yui('completeVisit', { params: { id: visit.id } })).state).toBe('completed');
});

test('every queue has work, and one more card suspends Daiki', async () => {
  const consoleAs = (token: string | null) =>
    createApiClient(consoleRoutes, { baseUrl: url, token: () => token });
  const moderator = consoleAs((await consoleAs(null)('signIn', credentials('moderator'))).token);
  expect(await moderator('countQueues')).toMatchObject({ verification: 1, reported: 1, flagged: 1 });
  expect(await (await signIn('daiki'))('getAccount')).toMatchObject({ yellowCards: 2, status: 'active' });
});
