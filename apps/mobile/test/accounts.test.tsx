import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, press, quitApp, see, seePath, setOnline } from './support/app';
import { phone } from './support/phone';
import { PASSWORD, unique, world } from './support/world';

const storedCache = async () => (await AsyncStorage.getItem('query-cache')) ?? '';

it('registers with a full-width address, and keeps the token in the keychain alone', async () => {
  const name = unique('yui');
  await openApp('/');
  await press('New here? Create an account');
  await fill({ 'E-mail': ` ${name}＠ｅｘａｍｐｌｅ.com `, Password: 'password' });
  await press('Create account');
  await see(/too common/);

  await fill({ Password: PASSWORD });
  await press('Create account');
  await see('Set up your profile');
  await waitFor(async () => expect(await storedCache()).toContain(`${name}@example.com`));
  expect(phone.keychain.get('session-token')).toEqual(expect.any(String));
  expect(await storedCache()).not.toContain(phone.keychain.get('session-token'));
});

it('keeps what was typed after a wrong password, then opens the link that was followed', async () => {
  const student = await world.student();
  await openApp('/blocked');
  await fill({ 'E-mail': student.email, Password: 'not the right one' });
  await press('Sign in');
  await see('That e-mail and password do not match.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(student.email);

  await fill({ Password: PASSWORD });
  await press('Sign in');
  await see('You have blocked no one');
});

it('leads to Sign-in when the session has ended elsewhere', async () => {
  const student = await world.student();
  await student.call('logout');
  await openApp('/my-page', student);
  await seePath('/sign-in');
  expect(phone.keychain.size).toBe(0);
});

it('shows only the notice from the moment of a suspension', async () => {
  const student = await world.student();
  await openApp('/my-page', student);
  await see('Edit profile');
  await world.suspend(student, 'Repeated insults');
  await see('Your account is suspended');
  await see('Repeated insults');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('shows Search from the cache after a restart offline, and clears it on sign-out', async () => {
  const company = unique('Cached');
  const [student] = await Promise.all([world.student(), world.worker({ company })]);
  await openApp('/', student);
  await fill({ 'Search by company': company });
  await waitFor(async () =>
    expect(await storedCache()).toContain(`"query":{"role":"worker","company":"${company}"}`),
  );
  quitApp();

  setOnline(false);
  await openApp('/');
  await see(/You are offline/);
  await fill({ 'Search by company': company });
  await see(company);

  await press('My page', 'tab');
  await press(/Sign out/);
  await press(/^Sign out$/);
  await seePath('/sign-in');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(phone.keychain.size).toBe(0);
});

it('starts without a cache that cannot be read', async () => {
  await AsyncStorage.setItem('query-cache', '{"version":');
  await openApp('/', await world.student());
  await see('Find someone to ask');
});

it('puts a wrong current password beside its field, and stays signed in', async () => {
  await openApp('/password', await world.student());
  await fill({ 'Current password': 'not the right one', 'New password': 'seven quiet lanterns' });
  await press('Save password');
  await waitFor(() => expect(screen.getByLabelText('Current password').props['aria-invalid']).toBe(true));

  await fill({ 'Current password': PASSWORD });
  await press('Save password');
  await see('Password changed.');
});

it('deletes the account only after a confirmation', async () => {
  const student = await world.student();
  await openApp('/delete-account', student);
  await press('Delete my account');
  await press('Keep it');
  await expect(student.call('getAccount')).resolves.toMatchObject({ id: student.id });

  await press('Delete my account');
  await press('Delete for good');
  await seePath('/sign-in');
  await expect(student.call('getAccount')).rejects.toMatchObject({ code: 'signed_out' });
});
