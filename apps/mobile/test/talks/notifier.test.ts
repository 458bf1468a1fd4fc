import Permissions from 'expo-notifications/build/NotificationPermissionsModule';
import Scheduler from 'expo-notifications/build/NotificationScheduler';
import Emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';
import { notifier } from '@/services/notifier';

const alert = { id: 'thread', title: 'New message', body: 'Tap to open the talk.', path: '/threads/thread' };
const scheduled = new Map<string, unknown>();
let status = 'undetermined';
let canAskAgain = true;

beforeEach(async () => {
  const permission = async () => ({ status, granted: status === 'granted', canAskAgain });
  jest.mocked(Permissions.getPermissionsAsync).mockImplementation(permission);
  jest
    .mocked(Permissions.requestPermissionsAsync)
    .mockClear()
    .mockImplementation(() => ((status = 'granted'), permission()));
  jest
    .mocked(Scheduler.scheduleNotificationAsync)
    .mockImplementation(async (id, _content, trigger) => scheduled.set(id, trigger));
  jest
    .mocked(Scheduler.cancelAllScheduledNotificationsAsync)
    .mockImplementation(async () => scheduled.clear());
  await notifier.remind([]);
});

test('reminders wait for permission, and go when their visit does', async () => {
  status = Platform.OS === 'android' ? 'denied' : 'undetermined';
  canAskAgain = true;
  const at = Date.now() + 3_600_000;
  await notifier.remind([{ ...alert, id: 'visit', at }]);
  expect(scheduled.size).toBe(0);

  expect(await notifier.register()).toBe('local');
  expect(scheduled.get('visit')).toMatchObject({ type: 'date', timestamp: at });

  void notifier.remind([{ ...alert, id: 'visit', at }]);
  await notifier.remind([]);
  expect(scheduled.size).toBe(0);
});

test('someone who said no is not asked again', async () => {
  status = 'denied';
  canAskAgain = false;
  expect(await notifier.register()).toBeNull();
  expect(Permissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an alert shows at once, on its channel on Android', async () => {
  status = 'granted';
  await notifier.show(alert);
  expect(scheduled.get('thread')).toEqual(
    Platform.OS === 'android' ? { type: 'channel', channelId: 'talks' } : null,
  );
});

test('the tap that launched the app is heard, and then forgotten', () => {
  const notification = { request: { content: { data: { path: alert.path } } } };
  jest.mocked(Emitter.getLastNotificationResponse).mockReturnValueOnce({ notification });
  const open = jest.fn();
  notifier.onReceive(open)();
  expect(open.mock.calls).toEqual([[alert.path]]);
  expect(Emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
