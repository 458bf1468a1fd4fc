import { LIMITS } from '@alumni/contract';
import { unique } from '../apps/server/test/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, openAs } from './support/steps';

test('Search scrolls on past its first page, in a browser that is never idle', async ({ world, page }) => {
  await page.addInitScript('window.requestIdleCallback = () => 1');
  const university = unique();
  for (let made = 0; made <= LIMITS.pageSize; made++)
    await world.student({ displayName: `Student ${made}`, university });
  const worker = await world.worker();
  const { items } = await worker.call('searchPeople', { query: { university, limit: LIMITS.maxPageSize } });
  await openAs(page, worker);
  await page.getByRole('searchbox').fill(university);
  await expect(button(page, 'Clear the search')).toBeVisible();
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(items[LIMITS.pageSize].name, { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ timeout: 30_000 });
});

test('a search stays in the address through another tab and a reload, and leaves it when cleared', async ({
  world,
  phoneOf,
}) => {
  const university = unique();
  const [student] = await Promise.all([
    world.student(),
    world.student({ displayName: 'Aiko Peer', university, industries: ['trading'] }),
    world.student({ displayName: 'Jun Peer', university }),
  ]);
  const page = await phoneOf(student, '/?industry=trading');
  await page.getByRole('tab', { name: 'Students' }).click();
  await page.getByRole('searchbox').fill(university);
  await expect(page).toHaveURL(new RegExp(`university=${university}`));

  for (const name of ['Timeline', 'Search']) await page.getByRole('tab', { name }).click();
  await expect(page).toHaveURL(new RegExp(`university=${university}`));
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue(university);
  await expect(page.getByRole('button', { name: /Peer/ })).toHaveText([/Aiko Peer/]);

  await button(page, 'Remove filter Trading').click();
  await expect(page.getByText('Jun Peer')).toBeVisible();
  await button(page, 'Clear the search').click();
  await page.getByRole('tab', { name: 'Working people' }).click();
  await expect(page).toHaveURL('/');
});

test('the join-year filter asks a free user for Premium, and works for a member', async ({ world, page }) => {
  const company = unique();
  const [student] = await Promise.all([
    world.student(),
    world.worker({ displayName: 'Aiko Early', company, joinYear: 2012 }),
    world.worker({ displayName: 'Ken Late', company, joinYear: 2022 }),
  ]);
  await openAs(page, student);
  await button(page, 'Filters').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Join year/ }).click();
  await button(page, 'Not now').click();

  await world.makePremium(student);
  await page.reload();
  await page.getByRole('searchbox').fill(company);
  await expect(page.getByText('Aiko Early')).toBeVisible();
  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Join year' }).fill('22');
  await button(page, 'Show results').click();
  await expect(page.getByText(/four digits/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Join year' }).fill('２０２２年');
  await button(page, 'Show results').click();
  await expect(page.getByText('Ken Late')).toBeVisible();
  await expect(page.getByText('Aiko Early')).toHaveCount(0);
  await expectAccessible(page);
});

test('a profile can be reported and blocked, and is then gone', async ({ world, page }) => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await openAs(page, student, `/people/${worker.id}`);
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Report').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('They asked for my address.');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Send report').click();
  await expect(page.getByText(/^Report sent/)).toBeVisible();

  await button(page, 'Block').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(page).toHaveURL('/');
  await page.goto(`/people/${worker.id}`);
  await expect(page.getByRole('heading', { name: 'This profile is not available.' })).toBeVisible();
});

test('Search keeps its list while offline, and recovers by itself', async ({ world, page, context }) => {
  const company = unique();
  const [student] = await Promise.all([world.student(), world.worker({ company })]);
  await openAs(page, student);
  await page.getByRole('searchbox').fill(company);
  await expect(page.getByRole('button', { name: /No reviews yet/ })).toHaveCount(1);
  await context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await page.getByRole('button', { name: new RegExp(company) }).click();
  await expect(page.getByRole('heading', { name: 'Not saved on this device' })).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(button(page, 'Send talk request')).toBeEnabled();
});
