import { expect, type Page } from '@playwright/test';

/** Headless Chromium shows no notifications, so the page keeps them. Returns a tap on the one with a title. */
export async function catchNotifications(page: Page) {
  await page.evaluate(`window.raised = new Map();
    window.Notification = class {
      static permission = 'granted';
      constructor(title) { raised.set(title, this); }
      close() {}
    }; undefined`);
  return async (title: string) => {
    await expect.poll(() => page.evaluate('[...raised.keys()]')).toContain(title);
    await page.evaluate(`raised.get(${JSON.stringify(title)}).onclick()`);
  };
}
