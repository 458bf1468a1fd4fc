import { DateTime } from 'luxon';
import { serverNow } from '@/lib/server-clock';

function read(instant: string, zone?: string): DateTime {
  return DateTime.fromISO(instant, { locale: 'en-US', zone });
}

/** "6 Jan 2027", in the phone's zone unless another is given. */
export function formatDay(instant: string, zone?: string): string {
  return read(instant, zone).toFormat('d LLL yyyy');
}

/** "14:05". */
export function formatClock(instant: string, zone?: string): string {
  return read(instant, zone).toFormat('HH:mm');
}

/** For a row in a list: "14:05" today, then "Yesterday", "6 Jan" and "6 Jan 2026". */
export function formatRecent(instant: string): string {
  const time = read(instant);
  const now = DateTime.fromJSDate(serverNow());
  if (time.hasSame(now, 'day')) return formatClock(instant);
  if (time.hasSame(now.minus({ days: 1 }), 'day')) return 'Yesterday';
  return time.hasSame(now, 'year') ? time.toFormat('d LLL') : formatDay(instant);
}
