import { MODERATOR } from '../apps/server/test/moderator';
import { PASSWORD } from '../apps/server/test/world';
import { region, test } from './support/console';
import { expect } from './support/fixtures';
import { button, input } from './support/steps';

test('an indirect invitation is flagged, removed and carded, both phones show it, and both are undone', async ({
  world,
  deskAt,
  phoneOf,
}) => {
  const text = 'The cafe is noisy, so we could carry on at my place afterwards';
  const { student, worker, threadId } = await world.talk();
  const phones = [
    await phoneOf(student, `/threads/${threadId}`),
    await phoneOf(worker, `/threads/${threadId}`),
  ];
  const desk = await deskAt('/flagged');
  await expect(desk.getByText('No flags are waiting')).toBeVisible();
  await worker.call('sendMessage', { params: { id: threadId }, body: { text } });
  for (const phone of phones) await expect(phone.getByText(text)).toBeVisible();

  await expect(desk.getByRole('link', { name: 'Flagged, 1 waiting' })).toBeVisible();
  await expect(region(desk, 'Evidence')).toContainText('Unsafe meeting');
  await expect(desk.locator('mark').first()).toBeVisible();
  await expect(region(desk, 'Messages around it')).toContainText(text);
  await desk.getByRole('radio', { name: 'Yellow card' }).check();
  await input(desk, 'Reason').fill('Invited a student to a private place');
  await button(desk, 'Take action').click();
  await desk.getByRole('link', { name: 'Review' }).click();

  for (const phone of phones) {
    await expect(phone.getByText('Removed')).toBeVisible();
    await expect(phone.getByText(text)).toHaveCount(0);
  }
  await phones[1].goto('/cards');
  await expect(phones[1].getByText('Invited a student to a private place')).toBeVisible();

  await expect(region(desk, 'Decided')).toContainText(MODERATOR.name);
  await button(desk, 'Restore the content').click();
  await expect(phones[0].getByText(text)).toBeVisible();
  await desk.getByRole('button', { name: 'Take back the card' }).click();
  await expect(desk.getByText('No yellow cards')).toBeVisible();
  await expect(phones[1].getByText('Invited a student to a private place')).toHaveCount(0);
});

test('acceptance 9: the third yellow card suspends', async ({ world, deskAt, newWindow }) => {
  const student = await world.student();
  const desk = await deskAt('/users');
  await desk.getByLabel('Name or e-mail').fill(student.email);
  await button(desk, 'Find').click();
  await desk.getByRole('link', { name: student.email }).click();
  for (const count of [1, 2, 3]) {
    await input(desk, 'Reason').fill(`Warning ${count}`);
    await button(desk, 'Apply the penalty').click();
    await expect(desk.getByText(`${count} yellow card`)).toBeVisible();
    await expect(input(desk, 'Reason')).toHaveValue('');
  }

  const phone = await newWindow();
  await phone.goto('/sign-in');
  await input(phone, 'E-mail').fill(student.email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(phone, 'Sign in').click();
  await expect(phone.getByText('Your account is suspended')).toBeVisible();
  await expect(phone.getByText('Warning 3')).toBeVisible();

  await button(desk, 'Lift the suspension').click();
  await expect(desk.getByText('Suspended until')).toHaveCount(0);
  expect((await student.call('getAccount')).status).toBe('active');
});

test('a case on a comment shows the post that it answers', async ({ world, deskAt }) => {
  const [asker, worker] = [await world.student(), await world.worker()];
  const text = 'What should I wear to an interview?';
  const post = await asker.call('createPost', { body: { text, showInitials: false } });
  const { id } = await worker.call('createComment', {
    params: { id: post.id },
    body: { text: 'Look it up.' },
  });
  await asker.call('report', { body: { targetType: 'comment', targetId: id, reason: 'Dismissive' } });
  const desk = await deskAt('/reported');
  await expect(region(desk, 'Evidence')).toContainText('Look it up.');
  await expect(region(desk, 'The post that it answers')).toContainText(text);
});

test('a moderator abroad reads a visit’s hours in the service’s zone', async ({ world, deskAt }) => {
  const { student, threadId } = await world.talk();
  const body = await world.visitPlan({ startTime: '20:00', endTime: '21:00', placeName: 'Hotel lobby bar' });
  await student.call('proposeVisit', { params: { id: threadId }, body });
  const desk = await deskAt('/flagged', { timezoneId: 'Europe/London' });
  await expect(region(desk, 'Messages around it')).toContainText('20:00 to 21:00');
});
