import { expect, expectAccessible, test } from './support/fixtures';
import { button, message } from './support/steps';

test('acceptance 2: the chosen preset reaches the recipient as a pending request', async ({
  world,
  phoneOf,
}) => {
  const [student, worker] = [await world.student(), await world.worker()];
  const theirs = await phoneOf(worker, '/talks');
  await expect(theirs.getByText('No talks yet — find someone in Search')).toBeVisible();
  await expectAccessible(theirs);

  const mine = await phoneOf(student, `/people/${worker.id}`);
  await button(mine, 'Send talk request').click();
  await expect(mine.getByText('5 of 5 free requests left today')).toBeVisible();
  await expect(mine.getByRole('radio')).toHaveCount(6);
  await mine.getByRole('radio').nth(1).click();
  await expectAccessible(mine);
  await button(mine, 'Send request').click();
  await expect(mine).toHaveURL(new RegExp(`/people/${worker.id}$`));

  const preset = 'Could you tell me how you chose your company?';
  await expect(theirs.getByText(preset)).toBeVisible();
  await expect(theirs.getByText('Pending', { exact: true })).toBeVisible();
  await expectAccessible(theirs);
  await button(theirs, 'Accept').click();
  await expect(message(theirs, preset)).toBeVisible();
});

test('a withdrawn request leaves the recipient’s list, and a declined one says so', async ({
  world,
  phoneOf,
}) => {
  const [student, worker] = [await world.student(), await world.worker()];
  const ask = () => student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
  await ask();
  const theirs = await phoneOf(worker, '/talks');
  await expect(button(theirs, 'Accept')).toBeVisible();
  const mine = await phoneOf(student, '/talks');
  await button(mine, '1 sent request waiting').click();
  await expectAccessible(mine);
  await button(mine, 'Withdraw').click();
  await button(mine, 'Withdraw request').click();
  await expect(button(theirs, 'Accept')).toBeHidden();

  await ask();
  await button(theirs, 'Decline').click();
  await button(theirs, 'Decline request').click();
  await expect(mine.getByText('Declined', { exact: true })).toBeVisible();
});
