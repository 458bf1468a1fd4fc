import type { ServerFrame, Visit } from '@alumni/contract';
import { expect, test } from 'vitest';
import { ME, ModelThread, THEM, THREAD } from '../../test/talks/model-thread';
import { alertForFrame, alertsForInbox, alertsForVerification, remindersFor } from './alerts';

test('a new message from the other side alerts without quoting it', () => {
  const thread = new ModelThread();
  const alert = alertForFrame(thread.post('my secret'), ME);
  expect(alert).toMatchObject({ title: 'New message', path: `/threads/${THREAD}` });
  expect(JSON.stringify(alert)).not.toContain('secret');

  const quiet = [thread.post('mine', ME), thread.toggle(0), thread.toggle(0)];
  expect(quiet.map((frame) => alertForFrame(frame, ME))).toEqual([null, null, null]);
});

test.each([
  ['pending', THEM, ME, '/talks'],
  ['accepted', ME, THEM, `/threads/${THREAD}`],
  ['pending', ME, THEM, undefined],
  ['accepted', THEM, ME, undefined],
  ['declined', ME, THEM, undefined],
] as const)('a request that is %s, from %s to %s, leads to %s', (state, fromId, toId, path) => {
  const frame: ServerFrame = { type: 'request_state', requestId: 'r', state, fromId, toId, threadId: THREAD };
  expect(alertForFrame(frame, ME)?.path).toBe(path);
});

test('polling tells of what the socket has not', () => {
  const none = { unreadMessages: 0, pendingRequests: 0, openOffers: 0 };
  const some = { unreadMessages: 2, pendingRequests: 1, openOffers: 1 };
  expect(alertsForInbox(none, some, false).map(({ id }) => id)).toEqual(['requests', 'messages', 'offers']);
  expect(alertsForInbox(none, some, true).map(({ id }) => id)).toEqual(['offers']);
  expect(alertsForInbox(some, none, false)).toEqual([]);
});

test('either verification result reads the same on a locked screen', () => {
  expect(alertsForVerification('pending', 'approved')).toHaveLength(1);
  expect(alertsForVerification('pending', 'rejected')).toEqual(alertsForVerification('pending', 'approved'));
  expect(alertsForVerification('none', 'pending')).toEqual([]);
});

test('a visit is recalled an hour ahead, unless that has passed', () => {
  const at = (start: string) => ({ id: start, threadId: THREAD, start }) as Visit;
  const reminders = remindersFor(
    [at('2027-01-07T05:30:00Z'), at('2027-01-07T09:00:00Z')],
    Date.parse('2027-01-07T05:00:00Z'),
  );
  expect(reminders.map((reminder) => reminder.at)).toEqual([Date.parse('2027-01-07T08:00:00Z')]);
});
