import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CLOSE_CODES } from '@alumni/contract';
import { afterAll, expect, test } from 'vitest';
import { formOf, PDF } from '../../test/files';
import { admin, freshSettings, ROOT, ServerProcess, type Settings } from '../../test/process';
import { codeOf } from '../../test/refusal';
import { temporaryFolder } from '../../test/server';
import { connect } from '../../test/socket';
import { filesHolding, filesUnder, rowsAtRest } from '../../test/stored';
import { PASSWORD, unique } from '../../test/world';
import { readAddress } from './address';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const onWindows = process.platform === 'win32';

// Too long a path to hold a socket.
const settings = {
  ...(await freshSettings()),
  DATA_DIR: join(temporaryFolder(), '同窓会のデータ '.repeat(6), 'data'),
};
const server = await new ServerProcess(settings).start();
afterAll(() => server.stop());

const { student, worker, threadId } = await server.talk();
const params = { id: threadId };
const { url: attachmentUrl } = await student.call('uploadAttachment', {
  params,
  form: formOf({ file: ['a.pdf', PDF] }),
});
await student.call('sendMessage', { params, body: { text: '添付します 🙂 "a\\b"\nThanks', attachmentUrl } });

const folder = temporaryFolder();
const backup = join(folder, 'service.tar.gz');

async function expectFailure(given: Settings, command: string[], message: string) {
  const { code, stdout, stderr } = await admin(given, ...command);
  expect({ code, stdout, lastLine: stderr.trim().split('\n').at(-1) }).toEqual({
    code: 1,
    stdout: '',
    lastLine: expect.stringContaining(message),
  });
}

function uploadsOf({ DATA_DIR }: Settings) {
  const root = join(DATA_DIR, 'uploads');
  return filesUnder(root).map((path) => [path, readFileSync(join(root, path))]);
}

test('reset-password prints a link that works once, and ends the old sessions', async () => {
  const { closed } = await connect(server.url, worker.token);
  const { stdout } = await admin(settings, 'reset-password', ` ${worker.email.toUpperCase()}`);
  const body = {
    code: /\/reset-password\?code=(\S+)/.exec(stdout)?.[1] ?? '',
    newPassword: 'fern-river-compass',
  };
  const call = server.world.client();
  expect((await call('resetPassword', { body })).account.id).toBe(worker.id);
  expect(await closed).toBe(CLOSE_CODES.signedOut);
  expect(await codeOf(call('resetPassword', { body }))).toBe('invalid_input');
  expect(await codeOf(call('login', { body: { email: worker.email, password: PASSWORD } }))).toBe(
    'wrong_credentials',
  );
  await call('login', { body: { email: worker.email, password: body.newPassword } });
});

test('mistakes are named, and leave nothing behind', async () => {
  const elsewhere = { DATA_DIR: join(folder, 'elsewhere') };
  await expectFailure(settings, ['reset-password', 'nobody@example.com'], 'No account has the e-mail');
  await expectFailure(settings, ['backup', join(folder, 'none', 'a')], 'its folder does not exist');
  await expectFailure(elsewhere, ['backup', backup], 'There is no Alumni Match service');
  await expectFailure(elsewhere, ['restore', join(ROOT, 'README.md')], 'is not an Alumni Match backup');
  expect(readdirSync(folder)).toEqual([]);
});

test.skipIf(onPostgres)('maintain leaves no deleted text in any file', async () => {
  const leaver = await server.talk();
  const words = unique();
  for (let count = 0; count < 5; count++)
    await leaver.student.call('sendMessage', {
      params: { id: leaver.threadId },
      body: { text: `I like ${words}` },
    });
  // This also puts samples of the text into the planner's statistics.
  await admin(settings, 'maintain');
  await leaver.student.call('deleteAccount');
  const traces = () => [words, leaver.student.email].map((text) => filesHolding(settings.DATA_DIR, text));
  for (const files of traces()) expect(files).not.toEqual([]);

  expect(await admin(settings, 'maintain')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('done'),
  });
  expect(traces()).toEqual([[], []]);
  expect(filesHolding(settings.DATA_DIR, student.email)).not.toEqual([]);
});

test.skipIf(onPostgres || onWindows)('only the owner can reach the admin socket', () => {
  const path = readAddress(settings.DATA_DIR)?.path ?? '';
  for (const guarded of [path, join(path, '..'), join(settings.DATA_DIR, 'admin')])
    expect(statSync(guarded).mode & 0o077).toBe(0);
});

test('reset-password --moderator prints a new password, and ends the old sessions', async () => {
  const moderator = await server.moderator();
  const email = 'mika@example.com';
  const { stdout } = await admin(settings, 'reset-password', email, '--moderator');
  expect(await codeOf(moderator('listSubmissions'))).toBe('signed_out');
  expect(await codeOf(moderator('signIn', { body: { email, password: PASSWORD } }))).toBe(
    'wrong_credentials',
  );
  const password = stdout.trim().split(' ').at(-1) ?? '';
  server.moderatorToken = (await moderator('signIn', { body: { email, password } })).token;
  await moderator('listSubmissions');
});

test('a backup of a running server lands where the command was typed, readable by its owner alone', async () => {
  const underNpm = { ...settings, npm_lifecycle_event: 'admin', INIT_CWD: folder };
  const { code, stdout, stderr } = await admin(underNpm, 'backup', 'service.tar.gz');
  expect({ code, stdout }, stderr).toEqual({
    code: 0,
    stdout: expect.stringMatching(/Backed up \d+ records and \d uploads/),
  });
  expect(readdirSync(folder)).toEqual(['service.tar.gz']);
  expect(filesUnder(settings.DATA_DIR).filter((path) => path.startsWith('copies'))).toEqual([]);
  if (!onWindows) expect(statSync(backup).mode & 0o777).toBe(0o600);
});

test('restore refuses a running server and existing records, and replaces them when told to', async () => {
  const latecomer = await server.talk();
  await expectFailure(settings, ['restore', '--replace', backup], 'A server is using');
  // This leaves a stale socket.
  await server.stop('SIGKILL');
  await expectFailure(settings, ['restore', backup], 'Add --replace');
  expect(existsSync(join(settings.DATA_DIR, 'uploads', latecomer.worker.id))).toBe(true);

  expect(await admin(settings, 'restore', '--replace', backup)).toMatchObject({ code: 0 });
  for (const { id, email } of [latecomer.student, latecomer.worker])
    for (const text of [id, email]) expect(filesHolding(settings.DATA_DIR, text)).toEqual([]);
  expect(filesUnder(settings.DATA_DIR).join()).not.toContain(latecomer.worker.id);
  await expectFailure(settings, ['reset-password', latecomer.student.email], 'No account has the e-mail');
});

test('a damaged backup is refused before anything is touched', async () => {
  const whole = readFileSync(backup);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  for (const damaged of [whole.subarray(0, -20), flipped]) {
    writeFileSync(join(folder, 'damaged'), damaged);
    await expectFailure(settings, ['restore', '--replace', join(folder, 'damaged')], 'damaged or incomplete');
  }
});

test(
  'a backup of a stopped server restores whole into the embedded database, and from there back',
  { timeout: 300_000 },
  async () => {
    const copies: Settings[] = [
      { DATA_DIR: temporaryFolder() },
      ...(onPostgres ? [await freshSettings()] : []),
    ];
    const original = { rows: await rowsAtRest(settings), uploads: uploadsOf(settings) };
    expect(original.rows.messages.map(({ text }) => text)).toContain('添付します 🙂 "a\\b"\nThanks');
    let source: Settings = settings;
    for (const copy of copies) {
      expect(await admin(source, 'backup', backup)).toMatchObject({ code: 0 });
      expect(await admin(copy, 'restore', backup)).toMatchObject({ code: 0 });
      expect({ rows: await rowsAtRest(copy), uploads: uploadsOf(copy) }).toEqual(original);
      source = copy;
    }
  },
);
