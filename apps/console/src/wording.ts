import { RULE_NAMES } from '@alumni/contract';
import type { CaseSummary, Penalty } from '@alumni/contract/console';
import { DateTime } from 'luxon';

export const PENALTY_NAMES: Record<Penalty, string> = {
  card: 'Yellow card',
  suspend: 'Suspend for 30 days',
  delete: 'Delete the account',
};

export function formatTime(instant: string): string {
  return DateTime.fromISO(instant, { locale: 'en-GB' }).toLocaleString(DateTime.DATETIME_MED);
}

export function titleOf({ rule, targetType }: CaseSummary): string {
  return `${rule ? RULE_NAMES[rule] : 'Other concern'}: ${targetType}`;
}

export function isConfirmed(penalty: string | null): boolean {
  return penalty !== 'delete' || confirm('Erase this account and everything in it? This cannot be undone.');
}
