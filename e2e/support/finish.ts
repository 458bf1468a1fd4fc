import { expect, type Page } from '@playwright/test';

const TARGETS = ['button', 'a', 'input', 'textarea']
  .concat(['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`))
  .join();

const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|\b[a-z]+_[a-z]+\b|\b(undefined|null|NaN)\b|\[object /g;

function measure(targets: string) {
  const shown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const name = (element: Element) => (element.ariaLabel ?? element.textContent ?? '').slice(0, 60);
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(shown);
  return {
    small: [...document.querySelectorAll(targets)].filter(shown).flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44 ? [`${width}×${height}: ${name(element)}`] : [];
    }),
    offScreen: texts
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element),
      )
      .map(name),
    text: texts.map((element) => element.textContent).join('\n'),
  };
}

/** Fails on a touch target under 44 points, text that runs off the screen, or a raw id, date or code. */
export async function expectFinished(page: Page) {
  await expect
    .poll(async () => {
      const { text, ...faults } = await page.evaluate(measure, TARGETS);
      return { ...faults, raw: text.match(RAW_VALUE) ?? [] };
    })
    .toEqual({ small: [], offScreen: [], raw: [] });
}
