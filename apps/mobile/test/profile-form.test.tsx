import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, press, see, seePath } from './support/app';
import { watchCalls } from './support/network';
import { failOnce, world } from './support/world';

it('sets up a worker typed in Japanese, and goes on to verification', async () => {
  const user = await world.account();
  await openApp('/', user);
  await press('Working person', 'radio');
  await press('Save and continue');
  await see('Enter your name.');
  await see('Enter your company.');
  await see(/^Accept the community rules/);

  await fill({
    Name: '山田　太郎',
    University: 'ﾜｾﾀﾞ大学',
    'Graduation year': '２０１８年',
    Company: '青空商事',
    'Job type': '営業',
    'Year you joined': '2018',
  });
  await press(/^Industry/);
  await press('Trading', 'radio');
  await press(/^I accept/, 'checkbox');
  await press('Save and continue');
  await see(/^Type your initials/);

  await fill({ Initials: 'ｔｙ' });
  await press('Save and continue');
  await seePath('/verification');
  expect((await user.call('getAccount')).profile).toMatchObject({
    displayName: '山田 太郎',
    initials: 'T.Y.',
    university: 'ワセダ大学',
    gradYear: 2018,
    employment: { company: '青空商事', industry: 'trading' },
  });
});

it('keeps the work fields through a change of role', async () => {
  await openApp('/', await world.account());
  await press('Working person', 'radio');
  await fill({ Company: 'Aozora' });
  await press('Student', 'radio');
  expect(screen.queryByLabelText('Company')).toBeNull();
  await press('Working person', 'radio');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Aozora');
});

it('refuses a phone number at once, and tells the server only the rule', async () => {
  const bio = 'Call me on 090-1234-5678';
  await openApp('/edit-profile', await world.student());
  const calls = watchCalls();
  await fill({ Bio: bio });
  await press('Save');
  await see(/^Personal information is against the community rules.*090-1234-5678/);
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue(bio);

  await press('Save');
  const writes = () => calls.filter(({ method }) => method !== 'GET');
  await waitFor(() => expect(writes()).toHaveLength(2));
  const [first, second] = writes();
  expect(first).toEqual({
    method: 'POST',
    path: '/api/refusals',
    body: { rule: 'personal_info', clientId: expect.any(String) },
  });
  expect(second).toEqual(first);
});

it('keeps the form after a failed save, and saves on Retry', async () => {
  const student = await world.student();
  await openApp('/edit-profile', student);
  await fill({ Bio: 'I study marine biology.' });
  await failOnce(student, 'saveProfile');
  await press('Save');
  await press('Retry');
  await see('Profile saved.');
  expect((await student.call('getAccount')).profile?.bio).toBe('I study marine biology.');
});

it('asks before Back loses an edit', async () => {
  await openApp('/edit-profile', await world.student());
  await fill({ Bio: 'Half a thought' });
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Half a thought');

  await press('Back');
  await press('Discard');
  await seePath('/');
});

it('warns a verified worker before a new company costs their approval', async () => {
  const worker = await world.worker();
  await openApp('/edit-profile', worker);
  await fill({ Company: 'Another Company' });
  await press('Save');
  await press('Cancel');
  expect((await worker.call('getAccount')).profile?.verifyStatus).toBe('approved');

  await press('Save');
  await press('Save and verify again');
  await seePath('/verification');
  await see('Identity document');
});
