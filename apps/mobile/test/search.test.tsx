import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, press, see, seeNo, seePath } from './support/app';
import { watchCalls } from './support/network';
import { failOnce, pendingWorker, unique, world } from './support/world';

const requestButton = () => screen.findByRole('button', { name: 'Send talk request' });

it('filters by company and job type, and says why each person is shown', async () => {
  const company = unique('Kaisha');
  const [student] = await Promise.all([
    world.student({ industries: ['finance'] }),
    world.worker({ displayName: 'Aiko Analyst', company, industry: 'finance', jobType: 'アナリスト' }),
    world.worker({ displayName: 'Ken Seller', company, jobType: 'Sales' }),
  ]);
  await openApp('/', student);
  await press('Filters');
  await fill({ Company: company.toUpperCase(), 'Job type': 'あなりすと' });
  await press('Show results');
  expect(await screen.findByRole('button', { name: /Aiko Analyst/ })).toHaveTextContent(
    /No reviews yet.*Matches your industry/,
  );
  await seeNo('Ken Seller');

  await press(/^Remove filter Job type/);
  await see('Ken Seller');

  await fill({ 'Search by company': unique('Nowhere') });
  await see('No one matches');
});

it('puts the premium filters behind the prompt', async () => {
  await openApp('/', await world.student());
  await press('Filters');
  await press(/Minimum rating/);
  await see(/part of Premium/);
});

it('offers Retry when the list fails', async () => {
  const student = await world.student();
  await failOnce(student, 'listBlocks');
  await openApp('/blocked', student);
  await press('Retry');
  await see('You have blocked no one');
});

it('turns the request off for a worker who is not yet approved', async () => {
  const [student, worker] = await Promise.all([world.student(), pendingWorker()]);
  await openApp(`/people/${student.id}`, worker);
  expect(await requestButton()).toBeDisabled();
  await press('Verification pending');
  await seePath('/verification');
});

it('does not call a verification pending before any documents are sent', async () => {
  const [student, worker] = await Promise.all([world.student(), world.unverifiedWorker()]);
  await openApp(`/people/${student.id}`, worker);
  await press('Verification needed');
  await seePath('/verification');
});

it('follows a request from sent to withdrawn, and a pause', async () => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
  await openApp(`/people/${worker.id}`, student);
  await press('Withdraw');
  await worker.call('updateSettings', { body: { paused: true } });
  await press('Withdraw request');
  await see(/not taking new requests/);
  expect(await requestButton()).toBeDisabled();
});

it('retries a failed report under the same client id', async () => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await openApp(`/people/${worker.id}`, student);
  const calls = watchCalls();
  await press('Report');
  await press('Solicitation', 'radio');
  await fill({ 'What happened': 'They tried to sell me a seminar.' });
  await failOnce(student, 'report');
  await press('Send report');
  await press('Retry');
  await see(/^Report sent/);

  const [first, second] = calls.filter(({ path }) => path === '/api/reports');
  expect(first?.body).toMatchObject({
    targetId: worker.id,
    rule: 'solicitation',
    clientId: expect.any(String),
  });
  expect(second).toEqual(first);
});

it('takes a blocked person out of Search, and brings them back on Unblock', async () => {
  const [company, displayName] = [unique('Blocked'), unique('Jun')];
  const [student] = await Promise.all([world.student(), world.worker({ displayName, company })]);
  await openApp('/', student);
  await fill({ 'Search by company': company });
  await waitFor(() => expect(screen.getAllByText('No reviews yet')).toHaveLength(1));
  await press(new RegExp(displayName));
  await press('Block');
  await press('Block');
  await see('No one matches');

  await press('My page', 'tab');
  await press(/Blocked users/);
  await press(`Unblock ${displayName}`);
  await press(/^Unblock$/);
  await see('You have blocked no one');
  await press('Back');
  await press('Search', 'tab');
  await see(displayName);
});

it('takes back a failure’s Retry once the same write is made again', async () => {
  const student = await world.student();
  await openApp('/my-page', student);
  await failOnce(student, 'updateSettings');
  await press('Pause requests and offers', 'switch');
  await see('Retry');
  await press('Pause requests and offers', 'switch');
  await waitFor(async () => expect((await student.call('getAccount')).paused).toBe(true));
  await seeNo('Retry');
});

it('moves a switch back when its save fails, and forward on Retry', async () => {
  const student = await world.student();
  await openApp('/my-page', student);
  const pause = () => screen.getByRole('switch', { name: 'Pause requests and offers' });
  await failOnce(student, 'updateSettings');
  await press('Pause requests and offers', 'switch');
  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(pause()).not.toBeChecked());

  await press('Retry');
  await waitFor(() => expect(pause()).toBeChecked());
  expect((await student.call('getAccount')).paused).toBe(true);
});
