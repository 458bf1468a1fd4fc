import { tidy } from '../core/text';

export const ROLES = ['student', 'worker'] as const;
export type Role = (typeof ROLES)[number];

export const VERIFY_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type VerifyStatus = (typeof VERIFY_STATUSES)[number];

export const WITHDRAWN_USER = 'Withdrawn user';

export interface Rating {
  average: number | null;
  count: number;
}

/** Whether someone may write to others: any student, and a worker once approved. */
export function mayParticipate(person: { role: Role; verifyStatus: VerifyStatus }): boolean {
  return person.role === 'student' || person.verifyStatus === 'approved';
}

export function ratingOf(starSum: number, count: number): Rating {
  return { average: count === 0 ? null : Math.round((starSum * 10) / count) / 10, count };
}

export function formatRating({ average, count }: Rating): string {
  return average === null ? 'No reviews yet' : `${average.toFixed(1)} (${count})`;
}

function unaccented(text: string): string {
  return tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

function dotted(letters: string[]): string {
  return letters.map((letter) => `${letter.toUpperCase()}.`).join('');
}

/** "Yui Tanaka" gives "Y.T."; a name with no Latin letters gives null. */
export function initialsOfName(name: string): string | null {
  const letters = unaccented(name)
    .split(/[ .,・]/)
    .flatMap((word) => word.match(/[a-z]/i) ?? []);
  return dotted(letters.filter((_, index) => index === 0 || index === letters.length - 1)) || null;
}

/** "yt" and "Y. T" give "Y.T."; anything but one or two Latin letters gives null. */
export function readTypedInitials(typed: string): string | null {
  const letters = unaccented(typed).replace(/[ .,・。]/g, '');
  return /^[a-z]{1,2}$/i.test(letters) ? dotted([...letters]) : null;
}

/** The form in which names are compared and searched: no case, width, accents, kana type or spaces. */
export function matchKey(text: string): string {
  return unaccented(text)
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60))
    .replace(/[ ・\u200b-\u200f]/g, '');
}

interface Identity {
  displayName: string;
  employment?: { company: string } | null;
}

/** Documents vouch for one name at one company, so changing either calls for fresh ones. */
export function needsFreshDocuments(before: Identity, after: Identity): boolean {
  return (
    matchKey(before.displayName) !== matchKey(after.displayName) ||
    matchKey(before.employment?.company ?? '') !== matchKey(after.employment?.company ?? '')
  );
}
