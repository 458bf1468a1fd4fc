import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { PASSWORD } from '../../../test/world';
import { issueResetCode } from './password-reset';

const { services, world } = await sharedServer();

const NEW_PASSWORD = 'fern-river-compass';
const codeFor = async (email: string) =>
  (await services.transact((work) => issueResetCode(work, email))) ?? '';
const reset = (code: string, newPassword = NEW_PASSWORD) =>
  world.client()('resetPassword', { body: { code, newPassword } });
const SPENT = { fields: { code: expect.stringContaining('used or has expired') } };

test('a code ends after a day, with a newer code, or with a change of password', async () => {
  const { email, call } = await world.account();
  const [replaced, expiring] = [await codeFor(email), await codeFor(email)];
  expect(await refusal(reset(replaced))).toMatchObject(SPENT);
  await world.advance({ days: 1 });
  expect(await refusal(reset(expiring))).toMatchObject(SPENT);

  const overtaken = await codeFor(email);
  await call('changePassword', { body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } });
  expect(await refusal(reset(overtaken))).toMatchObject(SPENT);
});

test('a refused password does not use the code up, and two resets at once make one', async () => {
  const code = await codeFor((await world.account()).email);
  expect(await refusal(reset(code, 'password'))).toMatchObject({
    fields: { newPassword: expect.any(String) },
  });
  const outcomes = await Promise.allSettled([reset(code), reset(code)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
