import { expect, expectAccessible, test } from './support/fixtures';
import { button, card, download, pledge, propose } from './support/steps';

test('acceptance 3: a visit from 20:00 to 21:30 is refused with the time limit', async ({
  world,
  phoneOf,
}) => {
  const { student, threadId } = await world.talk();
  const page = await phoneOf(student, `/threads/${threadId}`);
  await button(page, 'Propose visit').click();
  await propose(page, { 'Start time': '20:00', 'End time': '21:30', 'Place name': 'Station Cafe' });
  await expect(page.getByText('Visits must end by 21:00.')).toBeInViewport();
  await expectAccessible(page);
  expect((await student.call('listMessages', { params: { id: threadId } })).items).toHaveLength(1);

  await page.getByLabel('End time').fill('21:00');
  await expect(page.getByText('Visits must end by 21:00.')).toBeHidden();
  await button(page, 'Send proposal').click();
  await expect(card(page, 'Proposed')).toContainText('20:00–21:00');
});

test('acceptance 4: a visit at "Karaoke Box A" is refused', async ({ world, phoneOf }) => {
  const { student, threadId } = await world.talk();
  const page = await phoneOf(student, `/threads/${threadId}/visit`, {
    viewport: { width: 360, height: 640 },
  });
  await propose(page, { 'Place name': 'Karaoke Box A' });
  await expect(page.getByText('Visits cannot be in a home, karaoke room')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Place name')).toHaveValue('Karaoke Box A');
  expect((await student.call('listMessages', { params: { id: threadId } })).items).toHaveLength(1);
});

test('a visit is countered, accepted with the pledge, saved to a calendar and cancelled', async ({
  world,
  phoneOf,
}) => {
  const { student, worker, threadId } = await world.talk();
  const mine = await phoneOf(student, `/threads/${threadId}/visit`);
  const theirs = await phoneOf(worker, `/threads/${threadId}`);
  await propose(mine, { 'Place name': '丸の内のカフェ' });
  await expect(mine).toHaveURL(new RegExp(`/threads/${threadId}$`));

  await button(theirs, 'Counter-propose').click();
  await expect(theirs.getByLabel('Place name')).toHaveValue('丸の内のカフェ');
  await propose(theirs, { 'Start time': '16:00', 'End time': '17:00' });
  await expect(card(mine, 'Replaced')).toBeVisible();
  await button(mine, 'Accept').click();
  await expect(mine.getByText('Tick the pledge to accept.')).toBeVisible();
  await expectAccessible(mine);
  await pledge(mine).click();
  await button(mine, 'Accept').click();
  await expect(card(theirs, 'Accepted')).toContainText('16:00–17:00');
  expect((await download(mine, 'Add to calendar')).bytes.toString()).toContain('LOCATION:丸の内のカフェ');

  await mine.goto('/talks?view=visits');
  await expect(card(mine, 'Accepted')).toBeVisible();
  await expectAccessible(mine);
  await button(theirs, 'Cancel visit').click();
  await button(theirs, 'Yes, cancel it').click();
  await expect(mine.getByText('No upcoming visits')).toBeVisible();
});

test('acceptance 6: after a completed visit, 4 stars show as 4.0 (1) on the worker’s card', async ({
  world,
  phoneOf,
}) => {
  const company = 'Hoshizora Shipping';
  const { student, threadId } = await world.acceptedVisit({ worker: await world.worker({ company }) });
  await world.advance({ days: 2 });
  const page = await phoneOf(student, `/threads/${threadId}`);
  await button(page, 'Mark completed').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('丁寧に教えていただきました。');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expectAccessible(page);
  await button(page, 'Submit review').click();
  await expect(card(page, 'Reviewed')).toBeVisible();
  await expect(button(page, 'Report a broken rule')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /Search/ }).click();
  await page.getByRole('searchbox').fill(company);
  await expect(page.getByRole('button', { name: company }).getByText('4.0 (1)')).toBeVisible();
});
