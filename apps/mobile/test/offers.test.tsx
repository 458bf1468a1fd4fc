import { screen } from '@testing-library/react-native';
import { fill, openApp, press, see, seePath } from './support/app';
import { failOnce, world } from './support/world';

it('keeps an offer’s text through a refusal and a failure, and sends it once', async () => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await openApp(`/people/${student.id}`, worker);
  await press('Send a scout or offer');
  await fill({ Title: 'Meet our team', Details: 'Call me on 090-1234-5678' });
  await press('Send');
  await see(/personal information/i);
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Call me on 090-1234-5678');

  await failOnce(worker, 'sendOffer');
  await fill({ Details: 'We would like to tell you about our work.' });
  await press('Send');
  await press('Retry');
  await seePath('/offers');
  await see('Waiting');
  expect((await student.call('listOffers')).items).toMatchObject([{ kind: 'scout', title: 'Meet our team' }]);
});

it('says that a student has paused offers before anything is typed', async () => {
  const [student, worker] = await Promise.all([world.student(), world.worker()]);
  await student.call('updateSettings', { body: { paused: true } });
  await openApp(`/people/${student.id}/offer`, worker);
  await see('This person has paused new requests and offers.');
  expect(screen.queryByLabelText('Details')).toBeNull();
});
