import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../apps/server/test/world';
import { expect, expectAccessible, type RunningServer, test } from './support/fixtures';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const MODERATOR = { name: 'Mio Abe', email: 'mio@example.com', password: PASSWORD };
const staffed = new Set<string>();

async function signInToConsole(page: Page, { url, greeting }: RunningServer) {
  if (!staffed.has(url)) {
    const call = createApiClient(consoleRoutes, { baseUrl: url, token: () => null });
    await call('createFirstModerator', { body: { ...MODERATOR, code: greeting.split('#')[1] } });
    staffed.add(url);
  }
  await page.goto('/console');
  await page.getByLabel('E-mail').fill(MODERATOR.email);
  await page.getByLabel('Password').fill(MODERATOR.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
}

test('an indirect invitation is flagged, removed and carded, and both phones show it', async ({
  server,
  world,
  newWindow,
  phoneOf,
}) => {
  const text = 'The cafe is noisy, so we could carry on at my place afterwards';
  const { student, worker, threadId } = await world.talk();
  const phones = [
    await phoneOf(student, `/threads/${threadId}`),
    await phoneOf(worker, `/threads/${threadId}`),
  ];
  await worker.call('sendMessage', { params: { id: threadId }, body: { text } });
  for (const phone of phones) await expect(phone.getByText(text)).toBeVisible();

  const desk = await signInToConsole(await newWindow(DESKTOP), server);
  await desk.getByRole('link', { name: /^Flagged/ }).click();
  await desk
    .getByRole('button', { name: /^Unsafe meeting/ })
    .last()
    .click();
  await expect(desk.locator('blockquote.target')).toContainText(text);
  await expect(desk.locator('mark').first()).toBeVisible();
  await expectAccessible(desk);
  await desk.getByLabel('Penalty').selectOption('card');
  await desk.getByLabel('Reason').fill('Invited a student to a private place');
  await desk.getByRole('button', { name: 'Take action' }).click();

  for (const phone of phones) {
    await expect(phone.getByText('Removed')).toBeVisible();
    await expect(phone.getByText(text)).toHaveCount(0);
  }
  await phones[1].goto('/cards');
  await expect(phones[1].getByText('Invited a student to a private place')).toBeVisible();
});

test('acceptance 9: the third yellow card suspends', async ({ server, world, newWindow }) => {
  const student = await world.student();
  const desk = await signInToConsole(await newWindow(DESKTOP), server);
  await desk.getByRole('link', { name: 'Users' }).click();
  await desk.getByLabel('Name or e-mail').fill(student.email);
  await desk.getByRole('button', { name: 'Find' }).click();
  await desk.getByRole('link', { name: student.email }).click();
  for (const count of [1, 2, 3]) {
    await desk.getByLabel('Reason').fill(`Warning ${count}`);
    await desk.getByRole('button', { name: 'Apply the penalty' }).click();
    await expect(desk.getByText(`Yellow cards: ${count}`)).toBeVisible();
    await expect(desk.getByLabel('Reason')).toHaveValue('');
  }
  await expectAccessible(desk);

  const phone = await newWindow();
  await phone.goto('/sign-in');
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(student.email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await expect(phone.getByText('Your account is suspended')).toBeVisible();
  await expect(phone.getByText('Warning 3')).toBeVisible();
});

test('a word banned in the console is refused at once, and the change is logged', async ({
  server,
  newWindow,
}) => {
  const desk = await signInToConsole(await newWindow(DESKTOP), server);
  await desk.getByRole('link', { name: 'Word lists' }).click();
  await desk.getByLabel('Words or phrases').fill('glorpvend');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('paragraph').filter({ hasText: 'glorpvend' })).toBeVisible();
  await desk.getByLabel('Try a message').fill('Try ＧＬＯＲＰＶＥＮＤ today');
  await desk.getByRole('button', { name: 'Check' }).click();
  await expect(desk.getByRole('status')).toHaveText('Refused: Slander');
  await expectAccessible(desk);

  for (const [section, text] of [
    ['Moderators', MODERATOR.email],
    ['Log', 'Changed the word lists'],
  ]) {
    await desk.getByRole('link', { name: section, exact: true }).click();
    await expect(desk.getByText(text)).toBeVisible();
    await expectAccessible(desk);
  }
});
