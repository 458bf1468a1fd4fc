import type { BrowserContextOptions, Page } from '@playwright/test';
import { createModerator, type Desk, signInAs } from '../../apps/server/test/moderator';
import { test as base } from './fixtures';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

const staffed = new Set<string>();

interface Fixtures {
  /** A moderator's session. The queues start empty, whatever earlier tests left on this server. */
  moderator: { token: string; call: Desk };
  /** A desktop window on the console, signed in as that moderator. */
  deskAt(path: string, options?: BrowserContextOptions): Promise<Page>;
}

async function emptyQueues(call: Desk) {
  for (const queue of ['reported', 'flagged'] as const) {
    for (const { id } of (await call('listCases', { query: { queue } })).items)
      await call('decideCase', { params: { id }, body: { remove: false, penalty: null } });
  }
  for (const { id } of (await call('listSubmissions')).items)
    await call('approve', { params: { id }, body: {} });
}

export const test = base.extend<Fixtures>({
  moderator: async ({ server: { url, greeting } }, provide) => {
    if (!staffed.has(url)) await createModerator(url, greeting);
    staffed.add(url);
    const moderator = await signInAs(url);
    await emptyQueues(moderator.call);
    await provide(moderator);
  },

  deskAt: ({ moderator: { token }, newWindow }, provide) =>
    provide(async (path, options) => {
      const page = await newWindow({ ...DESKTOP, ...options });
      await page.goto('/health');
      await page.evaluate(
        (kept) => sessionStorage.setItem('moderator', kept),
        JSON.stringify({ state: { token }, version: 0 }),
      );
      await page.goto(`/console${path}`);
      return page;
    }),
});

export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
export const queueRows = (page: Page) => page.getByRole('navigation', { name: 'Queue' }).getByRole('link');
export const notice = (page: Page) => page.getByRole('status');
