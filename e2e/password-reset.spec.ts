import { expect, expectAccessible, test } from './support/fixtures';
import { button, input } from './support/steps';

test('the operator’s link sets a new password and signs in, once', async ({ world, request, newWindow }) => {
  const { email } = await world.student();
  const { printed } = await (await request.post('/test/reset-link', { data: { email } })).json();
  const link = /http\S+/.exec(printed)?.[0] ?? '';
  async function choose(password: string) {
    const page = await newWindow();
    await page.goto(link);
    await input(page, 'New password').fill(password);
    await button(page, 'Save and sign in').click();
    return page;
  }

  const page = await choose('password');
  await expect(page.getByText('This password is too common')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'New password').fill('fern-river-compass');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('searchbox')).toBeVisible();

  const again = await choose('moss-valley-ribbon');
  await expect(again.getByText('This link has been used or has expired')).toBeVisible();
});
