import { createApiClient, routes } from '@alumni/contract';
import { DateTime, Settings } from 'luxon';

const publicCall = createApiClient(routes, { baseUrl: '', token: () => null });

/** Visits end by 21:00 in the service's zone, so a moderator anywhere reads every time in that zone. */
export async function adoptServiceZone(): Promise<string> {
  const { timeZone } = await publicCall('getServiceInfo');
  Settings.defaultZone = timeZone;
  return timeZone;
}

const read = (instant: string): DateTime => DateTime.fromISO(instant, { locale: 'en-GB' });

export const formatDate = (instant: string): string => read(instant).toLocaleString(DateTime.DATE_MED);

export const formatTime = (instant: string): string => read(instant).toLocaleString(DateTime.DATETIME_MED);

export const formatClock = (instant: string): string => read(instant).toLocaleString(DateTime.TIME_SIMPLE);

export function formatAge(instant: string): string {
  const time = read(instant);
  return time.diffNow().as('minutes') > -1 ? 'Just now' : (time.toRelative({ style: 'short' }) ?? '');
}
