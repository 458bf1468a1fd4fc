import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, openApp, press, see } from './support/app';
import { cachedFiles, offerFile, phone } from './support/phone';
import { failOnce, pendingWorker, world } from './support/world';

async function choosePhoto(document: string) {
  offerFile();
  await press(`Choose photo: ${document} document`);
  await screen.findByLabelText(`Your ${document} document`);
}

async function addBoth() {
  await choosePhoto('identity');
  await choosePhoto('affiliation');
  await fill({ 'Legal name': '田中 愛子' });
}

it('sends a camera shot and a library photo, compressed, and leaves neither on the phone', async () => {
  const worker = await world.unverifiedWorker();
  await openApp('/verification', worker);
  await press('Send for review');
  expect(await screen.findAllByText('Add a photo of this document.')).toHaveLength(2);

  offerFile();
  await press('Take photo: identity document');
  await press('Take the photo');
  await screen.findByLabelText('Your identity document');
  phone.imageSize = { width: 800, height: 500 };
  await choosePhoto('affiliation');
  await fill({ 'Legal name': '田中 愛子' });
  await press('I recruit for my company', 'checkbox');
  await press('Send for review');

  await see('Your documents are in review');
  expect(phone.savedImages).toEqual([
    { width: 2200, height: 1650, format: 'jpeg' },
    { width: 800, height: 500, format: 'jpeg' },
  ]);
  expect((await worker.call('getAccount')).profile).toMatchObject({
    verifyStatus: 'pending',
    recruiterRequested: true,
  });
  await waitFor(() => expect(cachedFiles()).toEqual([]));
});

it('explains a refused camera, and offers the settings and a file picker', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.cameraAllowed = false;
  await openApp('/verification', await world.unverifiedWorker());
  await press('Take photo: identity document');
  await see(/needs a picture of this document/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  offerFile('notes.jpg', 'image/jpeg', Buffer.from('not an image'));
  await press('Choose a file: identity document');
  await see(/^This image could not be read/);

  offerFile('licence.jpg', 'image/jpeg');
  await press('Choose a file: identity document');
  expect(await screen.findByLabelText('Your identity document')).toBeOnTheScreen();
});

it('shows why documents were rejected, and takes new ones even if the first upload fails', async () => {
  const worker = await pendingWorker();
  await openApp('/verification', worker);
  await see('Your documents are in review');
  await world.decide(worker, { approve: false, reason: 'The photo is blurred.' });
  await see('The photo is blurred.');

  await addBoth();
  await failOnce(worker, 'submitVerification');
  await press('Send for review');
  await press('Retry');
  await see('Your documents are in review');
});
