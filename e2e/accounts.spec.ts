import { PASSWORD, unique } from '../apps/server/test/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, input, openAs, PICTURE } from './support/steps';

test('acceptance 1: a new worker whose documents are pending cannot send a talk request', async ({
  world,
  page,
}) => {
  const university = unique();
  await world.student({ displayName: 'Haru Mori', university });
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New here? Create an account').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await input(page, 'E-mail').fill(`${unique()}@example.com`);
  await input(page, 'Password').fill(PASSWORD);
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await page.getByRole('radio', { name: 'Working person' }).click();
  await button(page, 'Save and continue').click();
  await expect(input(page, 'Name')).toBeFocused();
  await expectAccessible(page);
  const profile = {
    Name: 'Aiko Tanaka',
    University: '早稲田大学',
    'Graduation year': '２０１８',
    Company: '青空商事',
    'Job type': 'Sales',
    'Year you joined': '2018',
  };
  for (const [label, text] of Object.entries(profile)) await input(page, label).fill(text);
  await button(page, 'Industry: Choose').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Trading' }).click();
  await page.getByRole('checkbox', { name: /^I accept/ }).press('Space');
  await button(page, 'Save and continue').click();

  await expect(page).toHaveURL('/verification');
  await button(page, 'Take photo: identity document').click();
  await expect(page.getByText('No access to the camera or photos')).toBeVisible();
  await expectAccessible(page);
  for (const source of ['Choose a file: identity document', 'Choose photo: affiliation document']) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, source).click();
    await (await chooser).setFiles(PICTURE);
  }
  await expect(page.getByRole('img', { name: /^Your \w+ document$/ })).toHaveCount(2);
  await input(page, 'Legal name').fill('田中 愛子');
  await expectAccessible(page);
  await button(page, 'Send for review').click();
  await expect(page.getByRole('heading', { name: 'Your documents are in review' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Go to Search').click();
  await page.getByRole('searchbox').fill(university);
  await page.getByRole('button', { name: new RegExp(`Haru Mori.*${university}`) }).click();
  await expect(button(page, 'Send talk request')).toBeDisabled();
  await expect(page.getByText('Verification pending')).toBeVisible();
  await expectAccessible(page);
});

test('a pasted link survives signing in, a reload and Back', async ({ world, page }) => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await page.goto(`/people/${worker.id}`);
  await input(page, 'E-mail').fill(student.email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Send talk request')).toBeEnabled();
  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Find someone to ask' })).toBeVisible();
});

test('a pasted link keeps its query through signing in', async ({ world, page }) => {
  const student = await world.student();
  await page.goto('/talks?view=visits');
  await input(page, 'E-mail').fill(student.email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'No upcoming visits' })).toBeVisible();
});

test('a refused form scrolls to its first error, also one that is not in a text box', async ({
  world,
  phoneOf,
}) => {
  const page = await phoneOf(await world.unverifiedWorker(), '/verification', {
    viewport: { width: 360, height: 480 },
  });
  await input(page, 'Legal name').fill('佐藤 健');
  for (let attempt = 0; attempt < 2; attempt++) {
    await button(page, 'Send for review').click();
    await expect(page.getByText('Add a photo of this document.').first()).toBeInViewport({ ratio: 1 });
  }
});

test('the browser’s Back asks before it loses an edit', async ({ world, page }) => {
  await openAs(page, await world.student(), '/my-page');
  await button(page, 'Edit profile').click();
  await input(page, 'Bio').fill('Half a thought');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Bio')).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/edit-profile');

  await button(page, 'Save').click();
  await expect(page).toHaveURL('/my-page');
  await button(page, 'View profile').click();
  await expect(page.getByText('Half a thought')).toBeVisible();
});

test('a suspended user reaches nothing but the notice', async ({ world, page }) => {
  const student = await world.student();
  await world.suspend(student, 'Repeated insults');
  await openAs(page, student, '/talks');
  await expect(page).toHaveURL('/suspended');
  await expect(page.getByText('Repeated insults')).toBeVisible();
  await expectAccessible(page);
});

test('two tabs of one browser follow one sign-in and one sign-out', async ({ world, page, context }) => {
  const student = await world.student();
  const other = await context.newPage();
  for (const tab of [other, page]) {
    await tab.goto('/my-page');
    await expect(button(tab, 'Sign in')).toBeVisible();
  }
  await input(page, 'E-mail').fill(student.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(other.getByRole('heading', { name: 'Find someone to ask' })).toBeVisible();

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('a mistyped link says so, and offers no retry', async ({ world, phoneOf }) => {
  const page = await phoneOf(await world.student(), '/threads/nonsense');
  await expect(page.getByRole('heading', { name: 'This link or id is not valid.' })).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});
