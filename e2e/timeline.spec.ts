import type { Page } from '@playwright/test';
import { unique } from '../apps/server/test/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, input } from './support/steps';

const entry = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });

async function chooseOption(page: Page, text: string, option: string) {
  await entry(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: option }).click();
}

test('a question under initials is answered, boosted and deleted', async ({ world, phoneOf }) => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await student.call('subscribe');
  const question = `面接では何を聞かれましたか？ ${unique()}`;
  const asker = await phoneOf(student, '/timeline');
  await button(asker, 'Ask a question').click();
  await input(asker, 'Your question').fill(question);
  await asker.getByRole('checkbox', { name: /under my initials/ }).click();
  await expectAccessible(asker);
  await button(asker, 'Post').click();
  await expect(entry(asker, question)).toContainText('You, under initials');
  await expectAccessible(asker);

  const reader = await phoneOf(worker, '/timeline');
  await reader.getByRole('link', { name: question }).click();
  await input(reader, 'Your comment').fill('Mostly about teamwork.');
  await button(reader, 'Send comment').click();
  await expect(entry(reader, 'Mostly about teamwork.')).toContainText('Ken Sato');
  await expect(input(reader, 'Your comment')).toHaveValue('');

  await entry(asker, question).getByRole('button', { name: '1 comment' }).click();
  await input(asker, 'Your comment, as Y.T.').fill('Thank you!');
  await button(asker, 'Send comment').click();
  await expect(entry(asker, 'Thank you!')).toBeVisible();
  await reader.reload();
  await expect(entry(reader, 'Thank you!')).toContainText('Y.T.');
  await expect(entry(reader, 'Y.T.').getByRole('link')).toHaveCount(0);
  await expectAccessible(reader);

  await button(asker, 'Boost').click();
  await button(asker, 'Use 3 points').click();
  await expect(entry(asker, question)).toContainText('Boosted');
  expect((await student.call('getAccount')).points).toBe(57);

  await chooseOption(asker, question, 'Delete question');
  await button(asker, 'Delete').click();
  await expect(asker).toHaveURL('/timeline');
  await expect(entry(asker, question)).toHaveCount(0);
  await expect(reader.getByText('This question is no longer available.')).toBeVisible();
});

test('blocking hides a named question, and reporting hides one under initials', async ({
  world,
  phoneOf,
}) => {
  const [author, viewer] = await Promise.all([world.student(), world.student()]);
  const [named, unnamed] = [unique(), unique()];
  await author.call('createPost', { body: { text: named } });
  await author.call('createPost', { body: { text: unnamed, showInitials: true } });
  const page = await phoneOf(viewer, '/timeline');

  await chooseOption(page, named, 'Block Yui Tanaka');
  await button(page, 'Block').click();
  await expect(entry(page, named)).toHaveCount(0);
  await chooseOption(page, unnamed, 'Report question');
  await input(page, 'What happened').fill('This is an advert.');
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await expect(entry(page, unnamed)).toHaveCount(0);
});

test('Share hands over the question and a link that opens it', async ({ world, phoneOf }) => {
  const student = await world.student();
  const { id, text } = await student.call('createPost', { body: { text: unique() } });
  await student.call('updateSettings', { body: { snsSharePermitted: true } });
  const page = await phoneOf(student, '/timeline');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Whether a browser has a share sheet depends on the system that it runs on.
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await entry(page, text).getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Copied, with its link')).toBeVisible();

  const [copied, link] = (await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/);
  expect(copied).toBe(text);
  await page.goto(link);
  await expect(page).toHaveURL(`/posts/${id}`);
  await expect(entry(page, text)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: /Timeline/ })).toBeVisible();
});

test('the browser’s Back leaves an open composer on its own tab, with its text', async ({
  world,
  phoneOf,
}) => {
  const page = await phoneOf(await world.student());
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await button(page, 'Ask a question').click();
  await input(page, 'Your question').fill('How do I start?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(input(page, 'Your question')).toHaveValue('How do I start?');
});
