import { documentsForm, formOf, picture } from '../apps/server/test/files';
import { haveTextsRefused, latestCaseAbout, messageOf, report } from '../apps/server/test/moderator';
import { unique, type World } from '../apps/server/test/world';
import { notice, queueRows, region, test } from './support/console';
import { expect, expectAccessible } from './support/fixtures';
import { button, input } from './support/steps';

async function reportedMessage(world: World, text: string) {
  const scene = await messageOf(world, text);
  await report(scene.student, 'message', scene.message.id);
  return scene;
}

test('a queue is worked from the keyboard alone', async ({ world, deskAt }) => {
  const { worker } = await reportedMessage(world, 'First thing');
  for (const text of ['Second thing', 'Third thing']) await reportedMessage(world, text);
  const desk = await deskAt('/reported');
  async function press(key: string, opens: string) {
    await desk.keyboard.press(key);
    await expect(region(desk, 'Evidence')).toContainText(opens);
  }
  await expect(region(desk, 'Evidence')).toContainText('First thing');

  await test.step('letters typed into the reason are no shortcuts, and are kept while away', async () => {
    await desk.keyboard.press('y');
    await expect(input(desk, 'Reason')).toBeFocused();
    await desk.keyboard.type('jokes, rudeness');
    await input(desk, 'Reason').dispatchEvent('keydown', { key: 'Enter', isComposing: true });
    await desk.keyboard.press('Escape');
    await press('j', 'Second thing');
    await expect(desk.getByRole('radio', { name: 'No penalty' })).toBeChecked();
    await press('k', 'First thing');
    await expect(input(desk, 'Reason')).toHaveValue('jokes, rudeness');
  });

  await test.step('Back and reload keep the place', async () => {
    await desk.goBack();
    await expect(region(desk, 'Evidence')).toContainText('Second thing');
    await desk.reload();
    await expect(region(desk, 'Evidence')).toContainText('Second thing');
    await expect(queueRows(desk)).toHaveCount(3);
  });

  await test.step('each decision opens the next case', async () => {
    await desk.keyboard.press('d');
    await expect(button(desk, 'Dismiss the case')).toBeFocused();
    await expectAccessible(desk);
    await press('Enter', 'Third thing');
    await press('Control+Enter', 'First thing');
    await expect(notice(desk)).toContainText('Content removed.');
    await desk.keyboard.press('r');
    await desk.keyboard.press('s');
    await expect(input(desk, 'Reason')).toBeFocused();
    await desk.keyboard.type('Threats');
    await desk.keyboard.press('Enter');
    await expect(desk.getByText('No reports are waiting')).toBeVisible();
    await expect(notice(desk)).toHaveText(/^Suspended for 30 days/);
    expect((await worker.call('getAccount')).status).toBe('suspended');
  });
});

test('a case stays put when a worse one arrives, and shows a colleague’s decision', async ({
  world,
  moderator,
  deskAt,
}) => {
  const { student, worker } = await reportedMessage(world, 'A mild thing');
  const desk = await deskAt('/reported');
  await expect(region(desk, 'Evidence')).toContainText('A mild thing');
  const { id } = await latestCaseAbout(moderator.call, worker);
  await moderator.call('decideCase', { params: { id }, body: { remove: false, penalty: null } });
  await student.call('report', {
    body: { targetType: 'user', targetId: worker.id, rule: 'sexual', reason: 'Worse' },
  });

  await expect(queueRows(desk)).toHaveText([/^Sexual content/]);
  await expect(region(desk, 'Decided')).toContainText('Dismissed a case');
  await expect(region(desk, 'Evidence')).toContainText('A mild thing');
});

test('an attachment opens, and a false flag is dismissed with its phrase allowed', async ({
  world,
  moderator,
  deskAt,
}) => {
  const word = unique();
  await moderator.call('saveWords', { body: { lines: word, list: 'watched', rule: 'solicitation' } });
  const text = `I work in the ${word} team at head office`;
  const { worker, threadId } = await messageOf(world, text);
  const params = { id: threadId };
  const form = formOf({ file: ['office.png', await picture().png().toBuffer()] });
  const { url: attachmentUrl } = await worker.call('uploadAttachment', { params, form });
  await worker.call('sendMessage', { params, body: { attachmentUrl } });

  const desk = await deskAt('/flagged');
  await desk.getByRole('button', { name: 'office' }).click();
  await expect(desk.getByRole('img', { name: 'office' })).toHaveJSProperty('naturalWidth', 60);
  await expectAccessible(desk);
  await desk.keyboard.press('Escape');

  await button(desk, 'Dismiss').click();
  await desk.getByRole('checkbox', { name: 'allow a phrase' }).check();
  await expect(input(desk, 'Phrase to allow')).toHaveValue(`the ${word} team`);
  await input(desk, 'Phrase to allow').fill(word);
  await button(desk, 'Dismiss the case').click();
  await expect(desk.getByRole('alert')).toContainText('on a word list already');
  await input(desk, 'Phrase to allow').fill(`${word} team`);
  await button(desk, 'Dismiss the case').click();
  await expect(desk.getByText('No flags are waiting')).toBeVisible();
  expect((await moderator.call('tryText', { body: { text } })).verdict).toBe('pass');
});

test('a post, a comment, an offer and a posting are each shown and removed', async ({ world, deskAt }) => {
  const [{ call }, reader] = [await world.worker({ recruiter: true }), await world.student()];
  const written = { title: 'Join us', body: 'We are hiring' };
  const post = await call('createPost', { body: { text: 'What should I read?' } });
  const params = { id: post.id };
  await report(reader, 'post', post.id);
  await report(reader, 'comment', (await call('createComment', { params, body: { text: 'Anyone?' } })).id);
  await report(
    reader,
    'offer',
    (await call('sendOffer', { body: { ...written, toId: reader.id, kind: 'scout' } })).id,
  );
  await report(
    reader,
    'posting',
    (await call('publishPosting', { body: { ...written, deadline: await world.dateIn(9) } })).id,
  );

  const desk = await deskAt('/reported');
  for (const [kind, text] of [
    ['post', post.text],
    ['comment', 'Anyone?'],
    ['offer', written.body],
    ['internship posting', written.body],
  ]) {
    await expect(desk.getByRole('checkbox', { name: `Remove the ${kind}`, exact: true })).toBeChecked();
    await expect(region(desk, 'Evidence')).toContainText(text);
    await button(desk, 'Take action').click();
  }
  await expect(desk.getByText('No reports are waiting')).toBeVisible();
  expect((await reader.call('getPost', { params })).removed).toBe(true);
});

test('a case about a person removes nothing by default, and deleting asks first', async ({
  world,
  moderator,
  deskAt,
}) => {
  const [prober, reported] = [await world.student(), await world.student()];
  await haveTextsRefused(prober);
  await report(prober, 'user', reported.id);
  const desk = await deskAt('/flagged');
  await expect(region(desk, 'Evidence')).toContainText('Repeated refusals');
  await expect(desk.getByRole('checkbox')).toHaveCount(0);

  await desk.getByRole('link', { name: /^Reports/ }).click();
  await expect(desk.getByRole('checkbox', { name: 'Remove the profile’s text' })).not.toBeChecked();
  await button(desk, 'Take action').click();
  await expect(desk.getByRole('alert')).toContainText('Choose removal or a penalty');
  await desk.getByRole('radio', { name: 'Delete the account' }).check();
  await input(desk, 'Reason').fill('Scam');
  await desk.keyboard.press('Enter');
  await expect(button(desk, 'Cancel')).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  expect((await reported.call('getAccount')).status).toBe('active');

  await button(desk, 'Take action').click();
  await button(desk, 'Erase the account').click();
  await expect(desk.getByText('No reports are waiting')).toBeVisible();
  expect((await moderator.call('findUsers', { query: { text: reported.email } })).items).toEqual([]);
});

test('documents are rejected and approved, and a double click decides only one', async ({
  world,
  deskAt,
}) => {
  const workers = [];
  for (const legalName of ['First Person', 'Second Person', 'Third Person']) {
    const worker = await world.unverifiedWorker();
    await worker.call('submitVerification', { form: await documentsForm({ legalName }) });
    workers.push(worker);
  }
  const desk = await deskAt('');
  const claim = region(desk, 'What they claim');
  await expect(claim).toContainText('First Person');
  await desk.keyboard.press('r');
  await button(desk, 'Unreadable').click();
  await expect(input(desk, 'Reason')).toBeFocused();
  await desk.keyboard.press('Enter');

  await expect(claim).toContainText('Second Person');
  await button(desk, 'Approve').click();
  await expect(claim).toContainText('Third Person');
  await button(desk, 'Approve').dispatchEvent('click', { detail: 2 });
  await desk.keyboard.press('g');
  await desk.keyboard.press('Shift+A');
  await expect(desk.getByText('No documents are waiting')).toBeVisible();

  const accounts = await Promise.all(workers.map(({ call }) => call('getAccount')));
  expect(accounts.map(({ profile }) => profile)).toMatchObject([
    { verifyStatus: 'rejected', verifyReason: expect.stringContaining('blurred') },
    { verifyStatus: 'approved', isRecruiter: false },
    { verifyStatus: 'approved', isRecruiter: true },
  ]);
});
