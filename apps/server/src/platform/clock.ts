import { DateTime } from 'luxon';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shifted(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/** The calendar day that holds `now` in the service's zone, over which daily limits run. */
export function dayAround(now: Date, timeZone: string): { start: Date; end: Date } {
  const start = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');
  return { start: start.toJSDate(), end: start.plus({ days: 1 }).toJSDate() };
}
