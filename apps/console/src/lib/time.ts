import { DateTime } from 'luxon';

const read = (instant: string): DateTime => DateTime.fromISO(instant, { locale: 'en-GB' });

export const formatDate = (instant: string): string => read(instant).toLocaleString(DateTime.DATE_MED);

export const formatTime = (instant: string): string => read(instant).toLocaleString(DateTime.DATETIME_MED);

export const formatClock = (instant: string): string => read(instant).toLocaleString(DateTime.TIME_SIMPLE);

export function formatAge(instant: string): string {
  const time = read(instant);
  return time.diffNow().as('minutes') > -1 ? 'Just now' : (time.toRelative({ style: 'short' }) ?? '');
}
