import { documentsForm } from '../apps/server/test/files';
import { latestCaseAbout, messageOf, MODERATOR, report } from '../apps/server/test/moderator';
import { PASSWORD, unique } from '../apps/server/test/world';
import { DESKTOP, notice, region, test } from './support/console';
import { expect, expectAccessible } from './support/fixtures';
import { button, input } from './support/steps';

const LONG_NAME = '勅使河原左衛門三郎アレクサンドラ真理子'.repeat(2);
const LONG_COMPANY = '株式会社東京海上日動あんしんグローバルソリューションズ'.repeat(3);
const RAW_VALUE = /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|\b[a-z]+_[a-z]+\b|\b(undefined|null|NaN)\b/;

test('every page opens from its link, in light and dark, with long Japanese text', async ({
  world,
  moderator,
  deskAt,
}) => {
  const long = {
    displayName: LONG_NAME,
    initials: 'TM',
    company: LONG_COMPANY,
    bio: 'よろしくお願いします。'.repeat(40),
  };
  const applicant = await world.unverifiedWorker(long);
  await applicant.call('submitVerification', {
    form: await documentsForm({ legalName: LONG_NAME, wantsRecruiter: 'true' }),
  });
  const text = `${'本日はありがとうございました。'.repeat(8)}今度二人で飲みに行きませんか？`;
  const { student, worker, message } = await messageOf(
    world,
    text,
    await world.worker({ ...long, recruiter: true }),
  );
  await report(student, 'message', message.id, '何度も誘われて困っています。'.repeat(6));
  const { id } = await latestCaseAbout(moderator.call, worker);
  for (const penalty of ['card', 'card', 'suspend'] as const)
    await moderator.call('penalise', {
      params: { id: worker.id },
      body: { penalty, reason: '不適切な誘いがありました。'.repeat(3) },
    });

  const desk = await deskAt('/log');
  for (const [path, shows] of [
    ['/verification', 'They ask to be a recruiter'],
    ['/reported', 'Suspended until'],
    [`/flagged/${id}`, 'Suspended until'],
    [`/cases/${id}`, 'Suspended until'],
    [`/cases/${worker.id}`, 'There is no such case'],
    ['/recruiters', LONG_COMPANY],
    ['/users?text=あれくさんどら', worker.email],
    [`/users/${worker.id}`, 'Unsafe meeting'],
    ['/words?list=watched&text=a', 'Show more'],
    ['/moderators', MODERATOR.email],
    ['/log?show=changes', 'Gave a yellow card'],
    ['/password', 'Current password'],
    ['/nowhere', 'There is no page at this address'],
  ]) {
    await test.step(path, async () => {
      await desk.goto(`/console${path}`);
      await expect(desk.getByRole('main')).toContainText(shows);
      await expect(desk.getByRole('progressbar')).toHaveCount(0);
      expect(await desk.getByRole('main').innerText()).not.toMatch(RAW_VALUE);
      expect(
        await desk.evaluate(() => document.documentElement.scrollWidth - innerWidth),
      ).toBeLessThanOrEqual(0);
      for (const colorScheme of ['light', 'dark'] as const) {
        await desk.emulateMedia({ colorScheme });
        await expectAccessible(desk);
      }
    });
  }
});

test('words are pasted, edited and removed, and the test box follows', async ({ deskAt }) => {
  const desk = await deskAt('/words');
  const box = region(desk, 'Test box');
  await input(desk, 'Text to try').fill('Try ＧＬＯＲＰＶＥＮＤ today');
  await button(desk, 'Check').click();
  await expect(box).toContainText('breaks no rule');

  await button(desk, 'Add words').click();
  await input(desk, 'Words or phrases').fill('glorpvend\n\n  ｇｌｏｒｐｚｉｇ \nグロルプ');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('alert')).toContainText('Choose the rule');
  await expectAccessible(desk);
  await desk.getByLabel('Rule', { exact: true }).selectOption('Solicitation');
  await button(desk, 'Save').click();
  await expect(box).toContainText('Refused: Solicitation');
  await expect(box.locator('mark')).toHaveText('ＧＬＯＲＰＶＥＮＤ');

  await desk.getByLabel('Filter the lists').fill('GLORP');
  await expect(button(desk, 'Banned words (2)')).toBeVisible();
  await button(desk, 'Edit glorpvend').click();
  await desk.getByLabel('List', { exact: true }).selectOption('Watched words');
  await button(desk, 'Save').click();
  await expect(box).toContainText('Sent and flagged: Solicitation');

  await button(desk, 'Watched words (1)').click();
  await button(desk, 'Remove glorpvend').click();
  await button(desk, 'Remove').click();
  await expect(box).toContainText('breaks no rule');
});

test('a new moderator signs in to a pasted link, changes their password, and is shut out', async ({
  deskAt,
  newWindow,
}) => {
  const email = `${unique()}@example.com`;
  const desk = await deskAt('/moderators');
  await input(desk, 'Name').fill('Ren Ito');
  await input(desk, 'E-mail').fill(email);
  await desk.getByLabel('First password').fill(PASSWORD);
  await button(desk, 'Add a moderator').click();
  await expect(desk.getByRole('list', { name: 'Moderators' })).toContainText(email);

  const theirs = await newWindow(DESKTOP);
  await theirs.goto('/console/password');
  await input(theirs, 'E-mail').fill(email);
  await theirs.getByLabel('Password').fill('not-the-password');
  await button(theirs, 'Sign in').click();
  await expect(theirs.getByRole('alert')).toContainText('do not match');
  await expectAccessible(theirs);
  await theirs.getByLabel('Password').fill(PASSWORD);
  await button(theirs, 'Sign in').click();
  await theirs.getByLabel('Current password').fill(PASSWORD);
  await theirs.getByLabel('New password').fill('maple-river-compass');
  await button(theirs, 'Change password').click();
  await expect(notice(theirs)).toContainText('has been changed');

  await button(desk, 'Shut out Ren Ito').click();
  await button(desk, 'Shut out').click();
  await expect(button(theirs, 'Sign in')).toBeVisible();
});

test('the recruiter flag is granted and revoked', async ({ world, deskAt }) => {
  const displayName = `Ken ${unique()}`;
  const worker = await world.worker({ displayName });
  await worker.call('askToBeRecruiter');
  const desk = await deskAt('/recruiters');
  const rowIn = (list: string) => region(desk, list).getByRole('listitem').filter({ hasText: displayName });
  await rowIn('Asking for the flag').getByRole('button', { name: 'Grant' }).click();
  await rowIn('Holding the flag').getByRole('button', { name: 'Revoke' }).click();
  await button(desk, 'Revoke the flag').click();
  await expect(rowIn('Holding the flag')).toHaveCount(0);
  expect((await worker.call('getAccount')).profile?.isRecruiter).toBe(false);
});

test('a failed load offers a retry, and retrying a card whose answer was lost gives one card', async ({
  world,
  deskAt,
}) => {
  const student = await world.student();
  const desk = await deskAt('/users');
  await desk.getByLabel('Name or e-mail').fill(student.email);
  await desk.route('**/api/console/users?*', (route) => route.abort(), { times: 1 });
  await button(desk, 'Find').click();
  await button(desk, 'Try again').click();
  await desk.getByRole('link', { name: student.email }).click();

  await desk.route('**/penalty', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await input(desk, 'Reason').fill('Rude');
  await button(desk, 'Apply the penalty').click();
  await expect(desk.getByRole('alert')).toContainText('Could not reach the server');
  await button(desk, 'Apply the penalty').click();
  await expect(notice(desk)).toContainText('Yellow card given');
  expect((await student.call('getAccount')).yellowCards).toBe(1);

  await desk.goBack();
  await expect(desk.getByLabel('Name or e-mail')).toHaveValue(student.email);
  await expect(desk.getByRole('link', { name: student.email })).toBeVisible();
});
