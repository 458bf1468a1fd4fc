import { unique } from '../apps/server/test/world';
import { expect, expectAccessible, test } from './support/fixtures';
import { catchNotifications } from './support/notifications';
import { button, input, message, write } from './support/steps';

test('acceptance 12: a fresh account opens Offers and sees "No offers yet"', async ({ world, phoneOf }) => {
  for (const fresh of [await world.student(), await world.unverifiedWorker()]) {
    const page = await phoneOf(fresh);
    await page.getByRole('tab', { name: 'Offers' }).click();
    await expect(page.getByRole('heading', { name: 'No offers yet' })).toBeVisible();
    await expectAccessible(page);
  }
});

test('a scout notifies the student, whose acceptance opens a talk', async ({ world, phoneOf }) => {
  const university = unique();
  const [student, worker] = [await world.student({ university }), await world.worker()];
  const theirs = await phoneOf(student, '/offers?view=internships');
  const tap = await catchNotifications(theirs);
  await theirs.getByRole('tab', { name: 'My page' }).click();

  const mine = await phoneOf(worker, '/offers');
  await button(mine, 'New scout or offer').click();
  await input(mine, 'Filter by university').fill(university);
  await mine.getByRole('button', { name: university }).click();
  await input(mine, 'Title').fill('Meet our team');
  await input(mine, 'Details').fill('プロフィールを拝見しました。');
  await expectAccessible(mine);
  await button(mine, 'Send').click();
  await expect(mine.getByText('Waiting', { exact: true })).toBeVisible();

  await tap('New offer');
  await expect(theirs.getByText('プロフィールを拝見しました。')).toBeVisible();
  await expectAccessible(theirs);
  await button(theirs, 'Accept').click();
  await expect(message(theirs, 'Scout accepted')).toBeVisible();
  await write(theirs, 'Thank you for writing.');
  await button(mine, 'Open talk').click();
  await expect(message(mine, 'Thank you for writing.')).toBeVisible();
});

test('a free recruiter keeps one posting open, and can close it', async ({ world, phoneOf }) => {
  const title = `Internship ${unique()}`;
  const theirs = await phoneOf(await world.student(), '/offers?view=internships');
  const mine = await phoneOf(await world.worker({ recruiter: true }), '/offers');
  await mine.getByRole('tab', { name: 'My postings' }).click();
  await button(mine, 'Post an internship').click();
  await input(mine, 'Title').fill(title);
  await input(mine, 'Details').fill('Five days with our engineers.');
  await mine.getByLabel('Deadline', { exact: true }).fill(await world.dateIn(14));
  await expectAccessible(mine);
  await button(mine, 'Publish').click();
  await expect(theirs.getByText(title)).toBeVisible();

  await button(mine, 'Post an internship').click();
  await expect(button(mine, 'See Premium')).toBeVisible();
  await button(mine, 'Back').click();
  await button(mine, 'Close posting').click();
  await button(mine, 'Close for good').click();
  await expect(mine.getByText('Closed', { exact: true })).toBeVisible();
  await expect(theirs.getByText(title)).toBeHidden();
});
