import type { Alert, Notifier } from '@/lib/talks/alerts';

/** A longer delay overflows, and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const handlers = new Set<(path: string) => void>();
const shown = new Map<string, Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];

const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

async function show({ id, title, body, path }: Alert): Promise<void> {
  if (permission() !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id });
    shown.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler(path));
    };
  } catch {
    // Chrome on Android notifies only through a service worker. The tab's count still tells.
  }
}

/** The browser's own notifications, for as long as a tab is open. */
export const notifier: Notifier = {
  async register() {
    const answer = permission() === 'default' ? await Notification.requestPermission() : permission();
    return answer === 'granted' ? 'local' : null;
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  show,

  async remind(reminders) {
    timers.forEach((timer) => clearTimeout(timer));
    timers = reminders
      .filter(({ at }) => at - Date.now() <= LONGEST_TIMER_MS)
      .map((reminder) => setTimeout(() => void show(reminder), reminder.at - Date.now()));
  },

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
    await notifier.remind([]);
  },
};
