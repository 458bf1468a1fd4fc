import type { BrowserContextOptions, Page } from '@playwright/test';
import { PASSWORD, World } from '../../apps/server/test/world';
import { expect, expectAccessible, test } from './fixtures';
import { button, card, choose, input, message, PICTURE, pledge, propose, write } from './steps';

const COMPANY = 'Hoshizora Shipping';
const PRESET = 'Could you tell me how you chose your company?';

async function register(page: Page, email: string, role: string, profile: Record<string, string>) {
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: role }).click();
  for (const [label, text] of Object.entries(profile)) await input(page, label).fill(text);
  await page.getByRole('checkbox', { name: /^I accept/ }).press('Space');
}

/** Three people go from an empty server to an accepted visit, with nothing but their screens. */
export async function arrangeVisitFromNothing(
  { url, greeting }: { url: string; greeting: string },
  newWindow: (options: BrowserContextOptions) => Promise<Page>,
) {
  const worker = await newWindow({ baseURL: url });
  const student = await newWindow({ baseURL: url });
  const moderator = await newWindow({ baseURL: url, viewport: { width: 1280, height: 800 } });
  const workerCard = student.getByRole('button', { name: COMPANY });

  await test.step('a worker registers and sends documents', async () => {
    await register(worker, 'aiko@example.com', 'Working person', {
      Name: 'Aiko Tanaka',
      University: 'Waseda University',
      'Graduation year': '2018',
      Company: COMPANY,
      'Job type': 'Sales',
      'Year you joined': '2018',
    });
    await button(worker, 'Industry: Choose').click();
    await worker.getByRole('radio', { name: 'Trading' }).click();
    await button(worker, 'Save and continue').click();
    await choose(worker, 'Choose photo: identity document', PICTURE);
    await choose(worker, 'Choose photo: affiliation document', PICTURE);
    await expect(worker.getByRole('img', { name: /^Your \w+ document$/ })).toHaveCount(2);
    await input(worker, 'Legal name').fill('田中 愛子');
    await button(worker, 'Send for review').click();
    await expect(worker.getByRole('heading', { name: 'Your documents are in review' })).toBeVisible();
  });

  await test.step('the first moderator approves them', async () => {
    const [setupLink] = /http\S+\/console\/setup\S+/.exec(greeting) ?? [];
    expect(setupLink).toBeDefined();
    await moderator.goto(setupLink as string);
    await moderator.getByLabel('Name').fill('Mika Ito');
    await moderator.getByLabel('E-mail').fill('mika@example.com');
    await moderator.getByLabel('Password').fill(PASSWORD);
    await expectAccessible(moderator);
    await button(moderator, 'Create account').click();
    for (const name of ['Identity document', 'Affiliation document']) {
      const picture = moderator.getByRole('img', { name });
      await expect(picture).toBeVisible();
      await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
    }
    await expectAccessible(moderator);
    await button(moderator, 'Approve').click();
    await expect(moderator.getByText('No documents are waiting')).toBeVisible();
  });

  await test.step('a student registers, finds the worker and sends a preset', async () => {
    await register(student, 'haru@example.com', 'Student', {
      Name: 'Haru Mori',
      University: 'Waseda University',
      'Graduation year': String(new Date().getFullYear() + 1),
    });
    await button(student, 'Save and continue').click();
    await student.getByRole('searchbox').fill(COMPANY);
    await workerCard.click();
    await button(student, 'Send talk request').click();
    await student.getByRole('radio', { name: PRESET }).click();
    await button(student, 'Send request').click();
    await expect(student).toHaveURL(/\/people\/[^/]+$/);
  });

  await test.step('the worker accepts, and they chat live', async () => {
    await worker.goto('/talks');
    await button(worker, 'Accept').click();
    await expect(message(worker, PRESET)).toBeVisible();
    await student.goto('/talks');
    await student.getByRole('button', { name: /Aiko Tanaka/ }).click();
    await expect(message(student, PRESET)).toBeVisible();
    await write(worker, 'Gladly. Shall we meet?');
    await expect(message(student, 'Gladly. Shall we meet?')).toBeVisible();
    await write(student, 'ぜひお願いします。');
    await expect(message(worker, 'ぜひお願いします。')).toBeVisible();
  });

  const world = new World(url);
  await test.step('a visit is proposed, countered and accepted', async () => {
    await button(student, 'Propose visit').click();
    await propose(student, { Date: await world.dateIn(1), 'Place name': 'Station Cafe' });
    await button(worker, 'Counter-propose').click();
    await propose(worker, { 'Start time': '16:00', 'End time': '17:00' });
    await expect(card(student, 'Replaced')).toBeVisible();
    await pledge(student).click();
    await button(student, 'Accept').click();
    await expect(card(worker, 'Accepted')).toContainText('16:00–17:00');
  });

  return { student, workerCard };
}
