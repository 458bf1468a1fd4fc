import type { Visit } from '@alumni/contract';
import { DateTime } from 'luxon';
import { formatClock } from './dates';

/** "Thu 7 Jan 2027". */
export function formatVisitDay(visit: Visit, zone: string): string {
  return DateTime.fromISO(visit.start, { zone, locale: 'en-US' }).toFormat('ccc d LLL yyyy');
}

/** "Tokyo time", or null if this phone's clock reads the same as the service's at that moment. */
export function foreignZoneName(zone: string, at: Date): string | null {
  if (DateTime.fromJSDate(at, { zone }).offset === DateTime.fromJSDate(at).offset) return null;
  return `${zone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}

/** "14:00–15:00", and the zone if it is not the phone's. */
export function formatVisitHours(visit: Visit, zone: string): string {
  const hours = `${formatClock(visit.start, zone)}–${formatClock(visit.end, zone)}`;
  const zoneName = foreignZoneName(zone, new Date(visit.start));
  return zoneName ? `${hours} ${zoneName}` : hours;
}

/** The date in the service's zone, as the visit form holds it. */
export function wallDate(at: Date, zone: string): string {
  return DateTime.fromJSDate(at, { zone }).toISODate() ?? '';
}
