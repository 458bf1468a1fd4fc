import { checkPlaceName } from '@alumni/text-check';
import { DateTime } from 'luxon';
import { ApiError, ERRORS, type ErrorCode } from '../core/errors';

export const VISIT_PURPOSE = 'Job-hunting consultation';
export const EARLIEST_START = '06:00';
export const LATEST_END = '21:00';

/** A validated visit form: `2027-03-01`, `14:00`, `15:00`, as wall-clock times in the service's zone. */
export interface VisitPlan {
  date: string;
  startTime: string;
  endTime: string;
  placeName: string;
}

export function visitInterval(plan: VisitPlan, timeZone: string): { start: Date; end: Date } {
  const at = (time: string): Date => DateTime.fromISO(`${plan.date}T${time}`, { zone: timeZone }).toJSDate();
  return { start: at(plan.startTime), end: at(plan.endTime) };
}

/** The safety rules that a plan breaks, each beside its field, or null if it keeps them all. */
export function visitPlanError(plan: VisitPlan, timeZone: string, now: Date): ApiError | null {
  const { start } = visitInterval(plan, timeZone);
  const horizon = DateTime.fromJSDate(now).plus({ years: 1 }).toJSDate();
  // An end in the small hours means that the visit runs past midnight.
  const endsAtNight =
    plan.endTime > LATEST_END || (plan.endTime < EARLIEST_START && plan.endTime < plan.startTime);
  const checks: [broken: boolean, field: keyof VisitPlan, code: ErrorCode][] = [
    [endsAtNight, 'endTime', 'visit_too_late'],
    [!endsAtNight && plan.endTime <= plan.startTime, 'endTime', 'visit_ends_first'],
    [plan.startTime < EARLIEST_START, 'startTime', 'visit_too_early'],
    [checkPlaceName(plan.placeName).verdict === 'refuse', 'placeName', 'visit_private_place'],
    [start <= now || start > horizon, 'date', 'visit_out_of_range'],
  ];
  const faults = checks.filter(([broken]) => broken);
  const [first] = faults;
  if (!first) return null;
  return new ApiError(first[2], {
    fields: Object.fromEntries(faults.map(([, field, code]) => [field, ERRORS[code][1]])),
  });
}
