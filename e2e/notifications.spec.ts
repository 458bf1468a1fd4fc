import { documentsForm } from '../apps/server/test/files';
import { expect, test } from './support/fixtures';
import { catchNotifications } from './support/notifications';
import { button, openAs } from './support/steps';

test('a verification result, a request and a visit each notify, and a tap opens their screen', async ({
  world,
  newWindow,
}) => {
  const [student, worker] = [await world.student(), await world.unverifiedWorker()];
  await worker.call('submitVerification', { form: await documentsForm() });
  const page = await newWindow();
  const ready = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.once('framereceived', resolve)),
  );
  await openAs(page, worker, '/my-page');
  await ready;
  const tap = await catchNotifications(page);

  await world.decide(worker, { approve: true, recruiter: false });
  await tap('Your documents were reviewed');
  await expect(page).toHaveURL(/\/verification$/);

  await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
  await tap('New talk request');
  await button(page, 'Accept').click();
  await expect(page).toHaveURL(/\/threads\//);
  await button(page, 'Back').click();

  const params = { id: (await student.call('listThreads')).items[0].id };
  await student.call('proposeVisit', { params, body: await world.visitPlan() });
  await tap('Visit proposed');
  await expect(page).toHaveURL(new RegExp(`/threads/${params.id}$`));
  await expect(page.getByText('Station Cafe')).toBeVisible();
});
