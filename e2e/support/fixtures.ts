import { fileURLToPath } from 'node:url';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { spawnTestServer } from '../../apps/server/test/spawn';
import { type Actor, World } from '../../apps/server/test/world';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

type RunningServer = Awaited<ReturnType<typeof spawnTestServer>>;

/** A server with nobody on it, for a test that must not share the worker's. */
export function startEmptyServer(...flags: '--demo'[]) {
  return spawnTestServer(ROOT, '--on-disk', ...flags);
}

interface Fixtures {
  world: World;
  /** A browser window of its own. An uncaught error in it fails the test. */
  newWindow(options?: BrowserContextOptions): Promise<Page>;
  /** A window on the app, signed in as this person. */
  phoneOf(actor: Actor, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startEmptyServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  world: async ({ server }, provide) => {
    const world = new World(server.url);
    await provide(world);
    await world.clearFaults();
  },

  newWindow: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phoneOf: ({ newWindow, server }, provide) =>
    provide(async (actor, path = '/', options) => {
      const localStorage = [{ name: 'session-token', value: actor.token }];
      const page = await newWindow({
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      await page.goto(path);
      return page;
    }),
});

export { expect };
export { expectAccessible } from './accessibility';
