import { CLOSE_CODES, LIMITS } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { formOf, PDF } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { connect } from '../../../test/socket';
import { PASSWORD, unique } from '../../../test/world';

const { app, world, url, services } = await sharedServer();
const login = (email: string, password = PASSWORD) => world.client()('login', { body: { email, password } });
const register = (email: string, password = PASSWORD) =>
  world.client()('register', { body: { email, password } });

async function tablesHolding(text: string) {
  const { rows } = await services.db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const found = await services.db.execute(
      sql`select 1 from ${sql.identifier(tablename)} t where strpos(t::text, ${text}) > 0`,
    );
    if (found.rows.length > 0) holding.push(tablename);
  }
  return holding;
}

test('an e-mail address ignores case and outer spaces', async () => {
  const { id, email } = await world.account();
  expect((await login(` ${email.toUpperCase()} `)).account.id).toBe(id);
  expect((await refusal(register(email.toUpperCase()))).code).toBe('email_taken');
});

test.each(['Password123', 'aaaaaaaaaaaa', 'x7!kq'])(
  'the password %s is refused beside its field',
  async (password) => {
    expect((await refusal(register(`${unique()}@example.com`, password))).fields).toHaveProperty('password');
  },
);

test('ten wrong passwords pause sign-in for a quarter of an hour', async () => {
  const { id, email } = await world.account();
  for (let guess = 0; guess < 10; guess++)
    expect((await refusal(login(email, 'not the one'))).code).toBe('wrong_credentials');
  expect((await refusal(login(email))).code).toBe('too_many_attempts');
  await world.advance({ minutes: 16 });
  expect((await login(email)).account.id).toBe(id);
});

test('guesses from all over one IPv6 network do not lock the owner out', async () => {
  const { id, email } = await world.account();
  const from = (remoteAddress: string, password: string) =>
    app.inject({ method: 'POST', url: '/auth/login', remoteAddress, body: { email, password } });
  for (let guess = 0; guess < 10; guess++) await from(`2001:db8::${guess}`, 'not the one');
  expect((await from('2001:db8::99', 'not the one')).statusCode).toBe(429);
  expect((await from('192.0.2.1', PASSWORD)).json().account.id).toBe(id);
});

test('signing out ends that session and closes its socket', async () => {
  const student = await world.student();
  const otherPhone = world.client((await login(student.email)).token);
  const { closed } = await connect(url, student.token);
  await student.call('logout');
  expect(await closed).toBe(CLOSE_CODES.signedOut);
  expect((await refusal(student.call('getAccount'))).code).toBe('signed_out');
  expect((await otherPhone('getAccount')).id).toBe(student.id);
});

test('a new password ends the other sessions', async () => {
  const user = await world.account();
  const otherPhone = world.client((await login(user.email)).token);
  await user.call('changePassword', {
    body: { currentPassword: PASSWORD, newPassword: 'quiet-maple-ferry' },
  });
  expect((await refusal(otherPhone('getAccount'))).code).toBe('signed_out');
  expect((await user.call('getAccount')).id).toBe(user.id);
  expect((await refusal(login(user.email))).code).toBe('wrong_credentials');
});

test('a session expires', async () => {
  const user = await world.account();
  await world.advance({ days: LIMITS.sessionDays + 1 });
  expect((await refusal(user.call('getAccount'))).code).toBe('signed_out');
});

test('deleting an account leaves no trace in any table or file', async () => {
  const { student, worker, threadId, visit } = await world.completedVisit();
  const words = unique();
  const params = { id: threadId };
  const file = await student.call('uploadAttachment', {
    params,
    form: formOf({ file: [`${words}.pdf`, PDF] }),
  });
  const message = await student.call('sendMessage', {
    params,
    body: { text: words, attachmentUrl: file.url },
  });
  await student.call('reviewVisit', { params: { id: visit.id }, body: { stars: 2, comment: words } });
  await worker.call('report', { body: { targetType: 'message', targetId: message.id, reason: 'Odd.' } });
  await worker.call('report', { body: { targetType: 'user', targetId: student.id, reason: 'Odd.' } });
  const traces = [student.id, student.email, words];
  for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([]);
  expect(await services.files.owners()).toContain(student.id);

  await student.call('deleteAccount');

  for (const trace of traces) expect(await tablesHolding(trace)).toEqual([]);
  await expect.poll(() => services.files.owners()).not.toContain(student.id);
  const { items } = await worker.call('listMessages', { params });
  expect(items.find(({ id }) => id === message.id)).toMatchObject({
    withdrawn: true,
    text: '',
    attachment: null,
  });
  expect((await worker.call('getAccount')).profile?.rating).toEqual({ average: null, count: 0 });
});
