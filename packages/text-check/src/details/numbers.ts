import { isValidPhoneNumber } from 'libphonenumber-js/min';
import type { Cue } from '../lexicon/cues';
import type { Reading } from '../reading';
import { isMyNumber, passesLuhn } from './checksums';
import { detailAt, widened, type Detail } from './detail';
import type { DigitGroup, DigitRun } from './digit-runs';

const FEWEST_DIGITS = 7;
const MOST_DIGITS = 19;
/** A run with more groups than this is a table, not a way to pass on a number. */
const MOST_GROUPS_TRIED = 24;
const PHONE = 'a phone number';

export const JAPANESE_MOBILE = /^(?:0|81)[5-9]0\d{8}$/;
/** Free and shared-cost lines belong to businesses. */
const isBusinessLine = (groups: DigitGroup[]): boolean => /^0(?:120|570|800$)/.test(groups[0]?.digits ?? '');
const YEAR = /^(?:19[5-9]|20[0-4])\d$/;
const AMOUNT_AFTER =
  /^ ?(?:円|万|億|人|名|件|株|点|%|yen|jpy|usd|dollars|people|users|units|shares|views|points)/;
const MOBILE_REST = /^(?:\D{1,30}\d{4}){2}(?!\d)/;
const IN_LINK = /(?:https?:|www\.|\.[a-z]{2,4}\/)[!-~]*$/;

/** Dates, years, clock times and figures with thousands separators. */
function isCalendarOrAmount(groups: DigitGroup[]): boolean {
  const separators = groups.slice(1).map((group) => group.separator);
  if (
    separators.length > 0 &&
    separators.every((separator) => separator === ',' || groups[groups.length - 1]?.digits === '000')
  ) {
    if (groups.slice(1).every((group) => group.digits.length === 3)) return true;
  }
  const isShort = (group: DigitGroup): boolean => group.digits.length <= 2;
  const isYear = (group: DigitGroup): boolean => YEAR.test(group.digits);
  if (groups.some(isYear) && groups.every((group) => isYear(group) || isShort(group))) return true;
  const isDatePart = (group: DigitGroup): boolean => isShort(group) && Number(group.digits) <= 31;
  return groups.some((group) => group.digits.length === 2) && groups.every(isDatePart);
}

interface Candidate {
  digits: string;
  /** The lengths of its groups, such as `3-4-4`; one length when it is written whole or digit by digit. */
  shape: string;
  /** Commas and slashes part the items of a list more often than the groups of a number. */
  isList: boolean;
  isInternational: boolean;
}

function isPhoneNumber({ digits, shape, isList, isInternational }: Candidate): boolean {
  if (digits.length > 15) return false;
  if (isInternational) return JAPANESE_MOBILE.test(digits) || isValidPhoneNumber(`+${digits}`);
  if (digits.startsWith('0') && JAPANESE_MOBILE.test(digits)) return true;
  if (isList) return false;
  if (/^(?:1-)?3-3-4$/.test(shape)) return isValidPhoneNumber(digits, 'US');
  if (!/^0[1-9]/.test(digits) || !/^(?:1[01]|[2-5]-[1-4]-[34]|[2-5]-[6-8])$/.test(shape)) return false;
  return isValidPhoneNumber(digits, 'JP') || isValidPhoneNumber(digits, 'GB');
}

/** A number that its own form gives away. */
function byForm(groups: DigitGroup[], isInternational: boolean): [what: string, certain: boolean] | null {
  const digits = groups.map((group) => group.digits).join('');
  if (digits.length < 9 || isCalendarOrAmount(groups)) return null;
  const shape =
    groups.length === digits.length ? `${digits.length}` : groups.map((g) => g.digits.length).join('-');
  const isList = groups.slice(1).some((group) => /[,、/]/.test(group.separator));
  if (isPhoneNumber({ digits, shape, isList, isInternational })) return [PHONE, !isBusinessLine(groups)];
  if (isList) return null;
  if (/^(?:1[456]|4-4-4-4|4-6-[45])$/.test(shape) && /^[2-6]/.test(digits)) {
    if (passesLuhn(digits)) return ['a card number', true];
    if (shape === '4-4-4-4') return ['a card number', false];
  }
  if (/^(?:12|4-4-4)$/.test(shape) && isMyNumber(digits)) return ['a My Number', false];
  return /^(?:3-3-4|3-4-4|3-2-4)$/.test(shape) || (isInternational && digits.length <= 15)
    ? [PHONE, false]
    : null;
}

/** The longest number in any stretch of whole groups, since a number may stand next to a date or another number. */
function formIn(reading: Reading, { groups }: DigitRun): Detail | null {
  let found: Detail | null = null;
  for (const [index, first] of groups.slice(0, MOST_GROUPS_TRIED).entries()) {
    const isInternational = /(?:\+|plus |ぷらす)\(?$/.test(reading.text.slice(first.from - 5, first.from));
    if (index > 0 && !isInternational && !first.digits.startsWith('0')) continue;
    const stretch: DigitGroup[] = [];
    let count = 0;
    for (const last of groups.slice(index, index + MOST_DIGITS)) {
      if ((count += last.digits.length) > MOST_DIGITS) break;
      stretch.push(last);
      const form = byForm(stretch, isInternational);
      if (!form) continue;
      const detail = detailAt({ from: first.from, to: last.to }, ...form);
      const isWhole = stretch.length === groups.length;
      if (detail.certain ? isWhole || isInternational || !isCalendarOrAmount(groups) : isWhole && !found)
        found = detail;
    }
    if (found?.certain) break;
  }
  return found;
}

/** What the words before a number call it, and how many digits then make it certain. */
const NAMED: [cue: Cue, what: string, digits: number][] = [
  ['bankAccount', 'a bank or card number', 7],
  ['identityNumber', 'an identity number', 9],
  ['phone', PHONE, 10],
];

/** A mobile number with words between its parts: "it starts 080, the middle is 1234 and it ends 5678". */
function scatteredMobile({ text }: Reading, run: DigitRun): Detail | null {
  const rest = /^0[789]0$/.test(run.digits) && MOBILE_REST.exec(text.slice(run.to, run.to + 70));
  return rest ? detailAt(widened(run, 0, rest[0].length), PHONE, false) : null;
}

export function numberIn(reading: Reading, run: DigitRun): Detail | null {
  const { text } = reading;
  if (run.digits.length === 3) return scatteredMobile(reading, run);
  if (run.digits.length < FEWEST_DIGITS || /^0+$|^0?123456789(?:10)?$/.test(run.digits)) return null;
  const before = text.slice(run.from - 80, run.from);
  if (IN_LINK.test(before) || /[¥$£€] ?$/.test(before)) return null;
  if (AMOUNT_AFTER.test(text.slice(run.to, run.to + 9))) return null;

  const isReference = reading.has(['reference'], { from: run.from - 24, to: run.from });
  const formed = formIn(reading, run);
  if (isReference) return formed && JAPANESE_MOBILE.test(run.digits) ? { ...formed, certain: false } : null;
  if (formed?.certain) return formed;
  if (isCalendarOrAmount(run.groups) || run.digits.length > MOST_DIGITS + 5) return formed;

  const named = NAMED.find(([cue]) => reading.has([cue], widened(run, 40, 12)));
  if (!named) return formed;
  const [, what, certainFrom] = named;
  // Written whole, a phone number starts with a zero; other figures may only stand near the word.
  const isFigure = what === PHONE && run.groups.length === 1 && !run.digits.startsWith('0');
  const isRound = run.digits.endsWith('0000') && run.groups.length === 1;
  return detailAt(
    run,
    what,
    run.digits.length >= certainFrom && !isRound && !isFigure && !isBusinessLine(run.groups),
  );
}
