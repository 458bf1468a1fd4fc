import { unique, World } from '../apps/server/test/world';
import { expect, expectAccessible, startEmptyServer, test } from './support/fixtures';
import { button, input, openAs } from './support/steps';

test('acceptance 7: a free student meets the premium prompt, and once subscribed can ask another student', async ({
  world,
  phoneOf,
}) => {
  const [student, other] = [await world.student(), await world.student()];
  const page = await phoneOf(student, `/people/${other.id}`);
  await button(page, 'Send talk request').click();
  await expect(page.getByText('Talk requests between students are part of Premium.')).toBeVisible();
  await button(page, 'See Premium').click();
  await expect(page.getByText(/Nothing is charged/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Subscribe').click();
  await expect(button(page, 'Cancel subscription')).toBeVisible();

  const refreshed = page.waitForResponse(`**/api/people/${other.id}`);
  await button(page, 'Back').click();
  await refreshed;
  await button(page, 'Send talk request').click();
  await page.getByRole('radio').first().click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Request sent. Waiting for their answer.')).toBeVisible();
  expect((await other.call('listRequests')).items).toMatchObject([{ fromId: student.id, state: 'pending' }]);
});

test('acceptance 8: a renewal adds 60 points and a ledger row', async ({ world, phoneOf }) => {
  const page = await phoneOf(await world.student(), '/my-page');
  await button(page, 'Subscribe').click();
  await expect(button(page, 'Cancel subscription')).toBeVisible();
  await expect(button(page, 'Demo: renew now')).toBeHidden();
  await page.getByRole('button', { name: /^Points\s*60 points/ }).click();
  const grants = page.getByText('Monthly Premium points');
  await expect(grants).toHaveCount(1);

  await world.advance({ days: 31 });
  await expect(page.getByRole('heading', { name: '120 points' })).toBeVisible();
  await expect(grants).toHaveCount(2);
  await expectAccessible(page);
});

test('the demo’s button brings the next renewal forward', async ({ newWindow }) => {
  const demo = await startEmptyServer('--demo');
  try {
    const page = await newWindow({ baseURL: demo.url });
    await openAs(page, await new World(demo.url).student(), '/my-page');
    await button(page, 'Subscribe').click();
    await button(page, 'Demo: renew now').click();
    await expect(page.getByRole('button', { name: /^Points\s*120 points/ })).toBeVisible();
  } finally {
    await demo.stop();
  }
});

test('a locked filter leads to Premium, and is open on coming back', async ({ world, phoneOf }) => {
  const company = unique();
  await Promise.all([world.worker({ company, joinYear: 2015 }), world.worker({ company, joinYear: 2022 })]);
  const page = await phoneOf(await world.student());
  await page.getByRole('searchbox').fill(company);
  const matches = page.getByRole('button', { name: company });
  await expect(matches).toHaveCount(2);
  await button(page, 'Filters').click();
  await page.getByRole('button', { name: /^Join year/ }).click();
  await button(page, 'See Premium').click();
  await button(page, 'Subscribe').click();
  await expect(button(page, 'Cancel subscription')).toBeVisible();
  await button(page, 'Back').click();
  await input(page, 'Join year').fill('２０１５');
  await button(page, 'Show results').click();
  await expect(matches).toHaveCount(1);
});
