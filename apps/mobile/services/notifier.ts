// Importing the whole package would register for remote push, which throws in Expo Go on Android.
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import {
  SchedulableTriggerInputTypes,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import type { Alert, Notifier, Reminder } from '@/lib/talks/alerts';

const channelId = 'talks';
let reminders: readonly Reminder[] = [];
let queue: Promise<void> = Promise.resolve();

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Calls run in turn, so that a cancel cannot overtake what it cancels. A failed one costs only its notification. */
function inTurn(task: () => Promise<unknown>): Promise<void> {
  queue = queue.then(task).then(() => undefined, console.warn);
  return queue;
}

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, {
    name: 'Talks and visits',
    importance: AndroidImportance.HIGH,
  });
}

async function schedule({ id, title, body, path }: Alert, trigger: NotificationTriggerInput): Promise<void> {
  if (!(await getPermissionsAsync()).granted) return;
  await openChannel();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger,
  });
}

async function scheduleReminders(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders.filter(({ at }) => at > Date.now())) {
    await schedule(reminder, { type: SchedulableTriggerInputTypes.DATE, date: reminder.at, channelId });
  }
}

/** Raises notifications on this phone alone, with no push service. */
export const notifier: Notifier = {
  async register() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'local';
    // Android reports "denied" before it has ever asked, so the status cannot decide this.
    if (!canAskAgain) return null;
    // Android 13 asks only on behalf of an app that has a channel.
    await openChannel();
    if (!(await requestPermissionsAsync()).granted) return null;
    await inTurn(scheduleReminders);
    return 'local';
  },

  onReceive(handler) {
    function open(response: NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      clearLastNotificationResponse();
      handler(path);
    }
    // The tap that launched the app came before any listener.
    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  show: (alert) => inTurn(() => schedule(alert, Platform.OS === 'android' ? { channelId } : null)),

  remind(next) {
    reminders = next;
    return inTurn(scheduleReminders);
  },

  clear() {
    void notifier.remind([]);
    return inTurn(dismissAllNotificationsAsync);
  },
};
