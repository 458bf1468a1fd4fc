import { World } from '../apps/server/test/world';
import { arrangeVisitFromNothing } from './support/core-job';
import { expect, startEmptyServer, test } from './support/fixtures';
import { button, card } from './support/steps';

test('from an empty server, a student meets a verified worker and reviews the visit', async ({
  newWindow,
}) => {
  const server = await startEmptyServer();
  try {
    const { student, workerCard } = await arrangeVisitFromNothing(server, newWindow);

    await test.step('afterwards, the review shows on the worker’s card', async () => {
      await new World(server.url).advance({ days: 2 });
      await student.reload();
      await button(student, 'Mark completed').click();
      await student.getByRole('radio', { name: '4 stars' }).click();
      await student.getByRole('radio', { name: 'Yes' }).click();
      await button(student, 'Submit review').click();
      await expect(card(student, 'Reviewed')).toBeVisible();
      await student.goto('/');
      await expect(workerCard.getByText('4.0 (1)')).toBeVisible();
    });
  } finally {
    await server.stop();
  }
});
