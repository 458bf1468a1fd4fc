import type { Page } from '@playwright/test';
import { World } from '../apps/server/test/world';
import { expect, expectAccessible, startEmptyServer, test } from './support/fixtures';
import { button, message, openAs } from './support/steps';

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 10: a deleted account’s posts disappear and its messages read "Withdrawn user"', async ({
  newWindow,
}) => {
  // A server of its own, so that the timeline ends up empty.
  const server = await startEmptyServer();
  try {
    const { student, worker, threadId } = await new World(server.url).talk();
    const [named, unnamed, said] = ['What is a day like?', 'Is overtime common?', 'Thank you for accepting'];
    await student.call('createPost', { body: { text: named } });
    await student.call('createPost', { body: { text: unnamed, showInitials: true } });
    await student.call('sendMessage', { params: { id: threadId }, body: { text: said } });
    await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'You are welcome' } });

    const [leaver, stayer] = [
      await newWindow({ baseURL: server.url }),
      await newWindow({ baseURL: server.url }),
    ];
    await openAs(stayer, worker, `/threads/${threadId}`);
    await expect(message(stayer, said)).toBeVisible();
    await button(stayer, 'Back').click();
    await stayer.getByRole('tab', { name: /Timeline/ }).click();
    await expect(stayer.getByRole('article')).toHaveCount(2);
    await expect.poll(() => stored(stayer)).toContain(unnamed);

    await openAs(leaver, student, '/my-page');
    await button(leaver, 'Delete account').click();
    await expect(button(leaver, 'Delete my account')).toBeVisible();
    await expectAccessible(leaver);
    await button(leaver, 'Delete my account').click();
    await expectAccessible(leaver);
    await button(leaver, 'Delete for good').click();
    await expect(leaver).toHaveURL('/sign-in');
    await expect.poll(() => stored(leaver)).toBe('{}');

    await expect(stayer.getByText('Be the first to ask a question.')).toBeVisible();
    await expect.poll(() => stored(stayer)).not.toMatch(new RegExp(`Tanaka|day like|overtime|${said}`));
    await stayer.getByRole('tab', { name: /Talks/ }).click();
    await stayer.getByRole('button', { name: /Withdrawn user/ }).click();
    await expect(stayer.getByRole('heading', { name: 'Withdrawn user' })).toBeVisible();
    await expect(message(stayer, 'Withdrawn user')).toHaveCount(2);
    await expect(message(stayer, 'You are welcome')).toBeVisible();
  } finally {
    await server.stop();
  }
});
