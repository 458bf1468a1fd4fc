import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppState, type AppStateStatus } from 'react-native';
import { notifier } from '@/services/notifier';
import * as sockets from '@/services/socket';
import { fill, openApp, press, see, seeNo, seePath, setOnline } from '../support/app';
import { offerFile, readUri } from '../support/phone';
import { world } from '../support/world';
import { ScriptedSocket } from './scripted-socket';

const PLEDGE = 'I pledge that no alcohol will be served';
const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

const restores: (() => void)[] = [];
afterEach(() => restores.splice(0).forEach((restore) => restore()));

function spy(...target: Parameters<typeof jest.spyOn>) {
  const spied = jest.spyOn(...target);
  restores.push(() => spied.mockRestore());
  return spied;
}

function scriptSocket() {
  const wire = new ScriptedSocket();
  spy(sockets, 'openSocket').mockImplementation(wire.open);
  return wire;
}

async function write(text: string) {
  await fill({ Message: text });
  await press('Send');
}

test('a request is sent from the picker and shows as waiting', async () => {
  const [student, worker] = [await world.student(), await world.worker()];
  await openApp(`/people/${worker.id}/request`, student);
  await press('Could you tell me how you chose your company?', 'radio');
  await press('Send request');
  await seePath(`/people/${worker.id}`);
  expect((await worker.call('listRequests')).items).toMatchObject([{ presetId: 2, state: 'pending' }]);
});

test('past the day’s limit and with no points, the picker explains the limit and sends nothing', async () => {
  const student = await world.student();
  for (let sent = 0; sent < 5; sent++) {
    await student.call('sendRequest', { body: { toId: (await world.worker()).id, presetId: 1 } });
  }
  const worker = await world.worker();
  await openApp(`/people/${worker.id}/request`, student);
  await see(/No free requests left today/);
  await press('May I ask about your daily work?', 'radio');
  await press('Send request');
  await see('You have used today’s 5 requests');
  await see(/part of Premium/);
  await press('Not now');
  expect((await worker.call('listRequests')).items).toEqual([]);
});

test('accepting a request opens its thread, and chat flows both ways', async () => {
  const [student, worker] = [await world.student(), await world.worker()];
  await student.call('sendRequest', { body: { toId: worker.id, presetId: 1 } });
  await openApp('/talks', worker);
  await press('Accept');
  await write('よろしくお願いします');
  const latest = async () => (await student.call('listThreads')).items[0];
  await waitFor(async () => expect((await latest()).lastMessage.text).toBe('よろしくお願いします'));
  await student.call('sendMessage', { params: { id: (await latest()).id }, body: { text: 'Thank you' } });
  await see('Thank you');
});

test('a refusal on the socket returns the text, and a removal replaces it', async () => {
  const { student, threadId } = await world.talk();
  const wire = scriptSocket();
  wire.script.answer = ({ clientId }) => [
    {
      type: 'error',
      code: 'text_refused',
      rule: 'solicitation',
      message: 'Solicitation is against the rules.',
      clientId,
    },
  ];
  await openApp(`/threads/${threadId}`, student);
  await write('A newly listed phrase');
  await see('Solicitation is against the rules.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('A newly listed phrase');

  const [opening] = (await student.call('listMessages', { params: { id: threadId } })).items;
  act(() =>
    wire.play({ type: 'removed', threadId, messageId: opening.id, changedAt: '2999-01-01T00:00:00.000Z' }),
  );
  await see('Removed');
  await seeNo(opening.text);
});

test('the socket closes in the background, and the thread catches up on return', async () => {
  const { student, worker, threadId } = await world.talk();
  const wire = scriptSocket();
  const listeners = jest.mocked(AppState.addEventListener).mockClear().mock;
  const become = (state: AppStateStatus) =>
    act(() => {
      AppState.currentState = state;
      listeners.calls.forEach(([type, listener]) => type === 'change' && listener(state));
    });
  await openApp(`/threads/${threadId}`, student);
  await see('May I ask about your daily work?');
  become('background');
  expect(wire.isOpen).toBe(false);
  await worker.call('sendMessage', { params: { id: threadId }, body: { text: 'While you were away' } });
  become('active');
  await see('While you were away');
});

test('offline, a thread can be read but not written to', async () => {
  const { student, threadId } = await world.talk();
  await openApp(`/threads/${threadId}`, student);
  await see('May I ask about your daily work?');
  setOnline(false);
  await fill({ Message: 'On the train' });
  await see(/You are offline/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  setOnline(true);
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test('a PDF is uploaded from disk, and opens through the share sheet', async () => {
  const { student, threadId } = await world.talk();
  await openApp(`/threads/${threadId}/entry-sheet`, student);
  offerFile('志望動機 #1.pdf', 'application/pdf', PDF);
  await press('Choose file');
  await screen.findByRole('button', { name: 'Remove attachment' });
  await press('Ask for correction');
  await see('Requested');
  // iOS never answers when a share is chosen and then cancelled.
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  await press(/志望動機/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([readUri(uri).equals(PDF), options.mimeType]).toEqual([true, 'application/pdf']);
  await waitFor(() => expect(screen.getByRole('button', { name: /志望動機/ })).toBeEnabled());
});

test('the visit form names a private place and a missing pledge together', async () => {
  const { student, threadId } = await world.talk();
  await openApp(`/threads/${threadId}/visit`, student);
  await fill({ 'Place name': 'ｶﾗｵｹ館' });
  await press('Send proposal');
  await see(/Visits cannot be in a home/);
  await see(/Tick the pledge/);

  await fill({ 'Place name': 'Homewood Cafe' });
  await press(PLEDGE, 'checkbox');
  await press('Send proposal');
  await see('Waiting for their answer.');
});

test('an accepted visit sets a reminder, which goes when the other side cancels', async () => {
  const { student, worker, threadId } = await world.talk();
  const visit = await worker.call('proposeVisit', {
    params: { id: threadId },
    body: await world.visitPlan(),
  });
  const remind = spy(notifier, 'remind');
  await openApp(`/threads/${threadId}`, student);
  await press(PLEDGE, 'checkbox');
  await press('Accept');
  const at = Date.parse(visit.start) - 3_600_000;
  await waitFor(() => expect(remind).toHaveBeenLastCalledWith([expect.objectContaining({ at })]));
  await worker.call('cancelVisit', { params: { id: visit.id } });
  await see('Cancelled');
  await waitFor(() => expect(remind).toHaveBeenLastCalledWith([]));
});

test('a message raises a notification, whose tap opens the thread', async () => {
  const { student, worker, threadId } = await world.talk();
  const wire = scriptSocket();
  const show = spy(notifier, 'show');
  const onReceive = spy(notifier, 'onReceive');
  await openApp('/talks', student);
  await see(/May I ask/);
  const message = await worker.call('sendMessage', {
    params: { id: threadId },
    body: { text: 'Private words' },
  });
  act(() => wire.play({ type: 'message', message }));
  await waitFor(() => expect(show).toHaveBeenCalledTimes(1));
  act(() => onReceive.mock.calls[0][0](show.mock.calls[0][0].path));
  await seePath(`/threads/${threadId}`);
});

test('a student can say that a visit broke the rules without reviewing it', async () => {
  const { student, worker, threadId, visit } = await world.acceptedVisit();
  await world.advance({ days: 2 });
  await worker.call('completeVisit', { params: { id: visit.id } });
  await openApp(`/threads/${threadId}`, student);
  await press('Did it keep to the rules?');
  await press('No', 'radio');
  await fill({ 'What happened (optional)': 'They ordered beer.' });
  await press('Send answer');
  await see(/A moderator will look into it/);
  await see('Write a review');
});
