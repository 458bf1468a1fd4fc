import { test, type Page } from '@playwright/test';
import { castOn } from '../apps/server/test/cast';

export { PASSWORD, unique } from '../apps/server/test/cast';

export const { newStudent, newWorker, newTalk, suspend, grantPremium } = castOn(
  () => test.info().project.use.baseURL as string,
);

/** Opens a path signed in. The token is stored once, so signing out holds across a reload. */
export async function openAs(page: Page, { token }: { token: string }, path = '/') {
  await page.goto('/health');
  await page.evaluate((value) => localStorage.setItem('session-token', value), token);
  await page.goto(path);
}
