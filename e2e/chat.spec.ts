import type { Page, WebSocketRoute } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, choose, composer, download, message, PDF, write } from './support/steps';

/** Stands between the page and the real socket, from its next load. */
async function tapSocket(page: Page) {
  const line = { down: false, losesSends: false, socket: undefined as WebSocketRoute | undefined };
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (line.down) return socket.close();
    line.socket = socket;
    const server = socket.connectToServer();
    socket.onMessage((text) => (line.losesSends && String(text).includes('"send"')) || server.send(text));
  });
  await page.reload();
  await expect.poll(() => line.socket).toBeDefined();
  return line;
}

test('two people chat live, with unread counts, and Enter spares a Japanese conversion', async ({
  world,
  phoneOf,
}) => {
  const { student, worker, threadId } = await world.talk();
  const mine = await phoneOf(student, `/threads/${threadId}`);
  const theirs = await phoneOf(worker, '/talks');
  await write(mine, 'はじめまして <b>よろしく</b>');
  const row = theirs.getByRole('button', { name: /はじめまして.*unread/ });
  await row.click();
  await expect(message(theirs, 'はじめまして <b>よろしく</b>')).toBeVisible();
  await expectAccessible(theirs);
  await expect.poll(async () => (await worker.call('getInbox')).unreadMessages).toBe(0);

  await composer(theirs).fill('こちらこそ');
  await composer(theirs).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await expect(composer(theirs)).toHaveValue('こちらこそ');
  await composer(theirs).press('Enter');
  await expect(message(mine, 'こちらこそ')).toBeVisible();
  await expect(composer(theirs)).toHaveValue('');
});

test('acceptance 5: a banned word is refused, and the text stays in the composer', async ({
  world,
  phoneOf,
}) => {
  const { student, threadId } = await world.talk();
  const page = await phoneOf(student, `/threads/${threadId}`);
  await write(page, 'You are an idiot');
  await expect(page.getByRole('alert')).toContainText(/Slander is against the community rules.*idiot/);
  await expect(composer(page)).toHaveValue('You are an idiot');
  await expectAccessible(page);
  expect((await student.call('listMessages', { params: { id: threadId } })).items).toHaveLength(1);
});

test('the server’s refusal wins over a list that is out of date', async ({ world, phoneOf }) => {
  const { student, threadId } = await world.talk();
  const page = await phoneOf(student, '/rules');
  await page.route('**/api/refuse-list*', (route) =>
    route.fulfill({ json: { version: 'old', entries: [] } }),
  );
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key !== 'session-token' && localStorage.removeItem(key)),
  );
  await page.goto(`/threads/${threadId}`);
  await write(page, 'You are an idiot');
  await expect(page.getByRole('alert')).toContainText('Slander');
  await expect(composer(page)).toHaveValue('You are an idiot');
  await expect(message(page, 'You are an idiot')).toBeHidden();
});

test('acceptance 11: offline, Talks shows cached threads and the banner, and sending is disabled', async ({
  world,
  phoneOf,
}) => {
  const { student, worker, threadId } = await world.talk();
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'Ask me anything' } });
  const page = await phoneOf(student, `/threads/${threadId}`);
  await expect(message(page, 'Ask me anything')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /Talks/ }).click();
  const row = page.getByRole('button', { name: /Ask me anything/ });
  await expect(row).toBeVisible();
  await page.getByRole('tab', { name: /Search/ }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /Talks/ }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(message(page, 'Ask me anything')).toBeVisible();
  await composer(page).fill('Written on the train');
  await expect(button(page, 'Send')).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await worker.call('getThread', { params: { id: threadId } })).lastMessage?.text)
    .toBe('Written on the train');
});

test('after a drop it disables sending, reconnects and catches up', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  const page = await phoneOf(student, `/threads/${threadId}`);
  const line = await tapSocket(page);
  await composer(page).fill('Still there?');
  await expect(button(page, 'Send')).toBeEnabled();

  line.down = true;
  await line.socket?.close();
  await expect(page.getByText('Connecting…')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'While you were away' } });
  line.down = false;
  await expect(message(page, 'While you were away')).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();
});

test('a lost message and a draft survive a reload, and Retry sends the message once', async ({
  world,
  phoneOf,
}) => {
  const { student, worker, threadId } = await world.talk();
  const page = await phoneOf(student, `/threads/${threadId}`);
  const line = await tapSocket(page);
  line.losesSends = true;
  await write(page, 'Lost on the way');
  await expect(page.getByText('Sending…')).toBeVisible();
  await composer(page).fill('下書き');

  await page.reload();
  await expect(page.getByRole('log').getByText('Not sent')).toBeVisible();
  await expect(composer(page)).toHaveValue('下書き');
  await expectAccessible(page);
  line.losesSends = false;
  await button(page, 'Retry').click();
  await expect(page.getByRole('log').getByText(/Not sent|Sending…/)).toBeHidden();
  const { items } = await worker.call('listMessages', { params: { id: threadId } });
  expect(items.filter(({ text }) => text === 'Lost on the way')).toHaveLength(1);
});

test('a long thread opens at its end, and scrolls back to its start', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  for (let count = 1; count <= 70; count++) {
    await (count % 2 ? worker : student).call('sendMessage', {
      params: { id: threadId },
      body: { text: `Line number ${count}` },
    });
  }
  const page = await phoneOf(student, `/threads/${threadId}`);
  await expect(message(page, 'Line number 70')).toBeInViewport();
  await expect(message(page, 'Line number 1')).toBeHidden();
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(message(page, 'May I ask about your daily work?')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await button(page, 'Go to the latest message').click();
  await expect(message(page, 'Line number 70')).toBeInViewport();
});

test('an image and a PDF reach the other side, which can view and save them', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  const mine = await phoneOf(student, `/threads/${threadId}`);
  const picture = {
    name: 'map.png',
    mimeType: 'image/png',
    buffer: await readFile('apps/mobile/assets/icon.png'),
  };
  for (const [source, file] of [
    ['Photo', picture],
    ['PDF or image file', PDF],
  ] as const) {
    await button(mine, 'Attach a file').click();
    await choose(mine, source, file);
    await expect(button(mine, 'Remove attachment')).toBeVisible();
    await button(mine, 'Send').click();
  }

  const theirs = await phoneOf(worker, `/threads/${threadId}`);
  expect(await download(theirs, PDF.name)).toEqual({ name: PDF.name, bytes: PDF.buffer });
  await expectAccessible(theirs);
  await button(theirs, 'View map.png').click();
  await expect(theirs.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await expectAccessible(theirs);
});

test('an entry sheet is sent, corrected and shown as returned', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  const mine = await phoneOf(student, `/threads/${threadId}`);
  await button(mine, 'Entry sheet correction').click();
  await button(mine, 'Ask for correction').click();
  await expect(mine.getByText('Attach a file.')).toBeVisible();
  await choose(mine, 'Choose file', PDF);
  await expect(button(mine, 'Remove attachment')).toBeVisible();
  await mine.getByLabel('Note (optional)').fill('志望動機を見てください');
  await expectAccessible(mine);
  await button(mine, 'Ask for correction').click();
  await expect(message(mine, 'Requested')).toBeVisible();

  const theirs = await phoneOf(worker, `/threads/${threadId}`);
  await button(theirs, 'Return correction').click();
  await theirs.getByLabel('Corrected text').fill('結論から書きましょう。');
  await expectAccessible(theirs);
  await button(theirs, 'Send correction').click();
  await expect(message(mine, '結論から書きましょう。')).toBeVisible();
  await expect(message(mine, 'Requested')).toBeHidden();
  await expect(message(theirs, 'Returned')).toHaveCount(2);
  await expectAccessible(mine);
});

test('a message can be reported, and a block closes the talk on both phones', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'Something unwelcome' } });
  const mine = await phoneOf(student, `/threads/${threadId}`);
  const theirs = await phoneOf(worker, `/threads/${threadId}`);
  await button(mine, 'Message options').click();
  await button(mine, 'Report message').click();
  await mine.getByLabel('What happened').fill('It made me uneasy.');
  await button(mine, 'Send report').click();
  await expect(mine.getByText('Report sent.')).toBeVisible();

  await button(mine, 'Talk options').click();
  await button(mine, 'Block').click();
  await expect(mine.getByText('They are not told.')).toBeVisible();
  await button(mine, 'Block').click();
  await expect(mine.getByText('You blocked this person.')).toBeVisible();
  await expect(theirs.getByText('This person cannot be reached')).toBeVisible();
  await expect(composer(theirs)).toBeHidden();
  await expectAccessible(theirs);
});

test('an open talk loses the words of someone who leaves', async ({ world, phoneOf }) => {
  const { student, worker, threadId } = await world.talk();
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'Parting words' } });
  const page = await phoneOf(student, `/threads/${threadId}`);
  await expect(message(page, 'Parting words')).toBeVisible();
  await worker.call('deleteAccount');
  await expect(message(page, 'Withdrawn user')).toBeVisible();
  await expect(page.getByText('has left the service')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Parting words');
});
