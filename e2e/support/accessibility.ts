import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical violation in what the page shows now. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  // Polled, since text that is still fading in lacks its contrast.
  await expect
    .poll(async () => {
      const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    })
    .toEqual([]);
}
