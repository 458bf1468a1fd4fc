import type { Locator, Page } from '@playwright/test';
import { type Fault, unique } from '../apps/server/test/world';
import { expect, test } from './support/fixtures';
import { button, composer, input, message } from './support/steps';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const banner = (page: Page) => page.getByRole('alert').filter({ hasText: 'You are offline' });

/** A phone has the app's own files without a network, so only the server's answers are cut off. */
async function restartWithoutServer(page: Page) {
  await page.route(/\/(api|auth|me|health)\b/, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.goto('/');
}

test('after a restart with no network, every list comes from the cache and nothing can be sent', async ({
  world,
  phoneOf,
}) => {
  const { student, worker, threadId } = await world.talk();
  const [said, asked, offered, posted] = [unique(), unique(), unique(), unique()];
  const recruiter = await world.worker({ recruiter: true });
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: said } });
  await worker.call('createPost', { body: { text: asked } });
  const details = { body: 'Come and meet the team.' };
  await recruiter.call('sendOffer', {
    body: { ...details, title: offered, kind: 'scout', toId: student.id },
  });
  await recruiter.call('publishPosting', {
    body: { ...details, title: posted, deadline: await world.dateIn(30) },
  });
  const page = await phoneOf(student);
  const match = page.getByRole('button', { name: /No reviews yet/ }).first();

  async function readEveryList(expectSending: { enabled: boolean }) {
    await expect(match).toBeVisible();
    await openTab(page, 'Talks');
    await page.getByRole('button', { name: said }).click();
    await expect(message(page, said)).toBeVisible();
    await composer(page).fill('On my way');
    await expect(button(page, 'Send')).toBeEnabled(expectSending);
    await composer(page).clear();
    await button(page, 'Back').click();

    await openTab(page, 'Timeline');
    await page.getByRole('link', { name: asked }).click();
    await input(page, 'Your comment').fill('Good question');
    await expect(button(page, 'Send comment')).toBeEnabled(expectSending);
    await input(page, 'Your comment').clear();
    await button(page, 'Back').click();
    await button(page, 'Ask a question').click();
    await expect(button(page, 'Post')).toBeEnabled(expectSending);
    await button(page, 'Close').click();

    await openTab(page, 'Offers');
    await expect(page.getByText(offered)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Accept/ })).toBeEnabled(expectSending);
    await openTab(page, 'Internships');
    await expect(page.getByText(posted)).toBeVisible();
  }

  await readEveryList({ enabled: true });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(posted);
  await restartWithoutServer(page);
  await expect(banner(page)).toBeVisible();
  await readEveryList({ enabled: false });

  await page.unrouteAll();
  await expect(banner(page)).toHaveCount(0);
});

test('after a restart with no network, the stored list refuses in a chat, a comment and a form', async ({
  world,
  phoneOf,
}) => {
  const { student, worker } = await world.talk();
  const asked = unique();
  await worker.call('createPost', { body: { text: asked } });
  const page = await phoneOf(student);
  for (const stored of [asked, 'idiot', 'May I ask'])
    await expect
      .poll(() => page.evaluate((text) => JSON.stringify(localStorage).includes(text), stored))
      .toBe(true);
  await restartWithoutServer(page);
  await expect(banner(page)).toBeVisible();

  async function expectRefusalIn(box: Locator) {
    const refusal = page.getByRole('alert').filter({ hasText: /Slander is against.*idiot/ });
    await box.fill('You are an idiot');
    await expect(refusal).toBeVisible();
    await expect(box).toHaveValue('You are an idiot');
    await box.clear();
    await expect(refusal).toBeHidden();
  }

  await openTab(page, 'Talks');
  await page.getByRole('button', { name: 'May I ask' }).click();
  await expectRefusalIn(composer(page));
  await button(page, 'Back').click();
  await openTab(page, 'Timeline');
  await page.getByRole('link', { name: asked }).click();
  await expectRefusalIn(input(page, 'Your comment'));
  await button(page, 'Back').click();
  await button(page, 'Ask a question').click();
  await expectRefusalIn(input(page, 'Your question'));
});

test('a write whose answer was lost is marked, and Retry does it only once', async ({ world, phoneOf }) => {
  const [student, worker, scout] = await Promise.all([world.student(), world.worker(), world.worker()]);
  await student.call('subscribe');
  await scout.call('sendOffer', {
    body: { toId: student.id, kind: 'scout', title: 'Join us', body: 'Let us talk.' },
  });
  const page = await phoneOf(student, '/timeline');

  async function pressAndRetry(name: string | RegExp, route: Fault['route']) {
    await world.setFault({ route, userId: student.id, fail: 'after' });
    await page.getByRole('button', { name, exact: true }).last().click();
    await expect(page.getByText('Something went wrong on our side')).toBeVisible();
    const answered = page.waitForResponse((response) => response.request().method() === 'POST');
    await button(page, 'Retry').click();
    expect((await answered).ok()).toBe(true);
  }

  const text = unique();
  await button(page, 'Ask a question').click();
  await input(page, 'Your question').fill(text);
  await pressAndRetry('Post', 'createPost');
  await page.getByRole('link', { name: text }).click();
  await input(page, 'Your comment').fill('To be clear, I mean in finance.');
  await pressAndRetry('Send comment', 'createComment');
  await button(page, 'Boost').click();
  await pressAndRetry('Use 3 points', 'boostPost');
  const { items: posts } = await student.call('listPosts');
  expect(posts.filter(({ mine }) => mine)).toMatchObject([{ commentCount: 1 }]);
  expect((await student.call('getAccount')).points).toBe(57);

  await page.goto(`/people/${worker.id}/request`);
  await page.getByRole('radio').first().click();
  await pressAndRetry(/^Send/, 'sendRequest');
  expect((await worker.call('getInbox')).pendingRequests).toBe(1);

  await page.goto('/offers');
  await pressAndRetry(/^Accept/, 'acceptOffer');
  await expect(page).toHaveURL(/threads/);
  expect((await student.call('listThreads')).items).toHaveLength(1);
});
