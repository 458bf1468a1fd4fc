import { concernAt, type Concern } from '../findings';
import type { Hint, Reading } from '../reading';
import { codeOf } from '../text/characters';
import type { Surface } from '../types';
import { addressAt } from './addresses';
import type { Detail } from './detail';
import { readDigitRun } from './digit-runs';
import { emailAt, spelledEmailAt } from './emails';
import { handleAfter, handleAt, profileLinkAt } from './handles';
import { numberIn } from './numbers';

const AT_SIGN = codeOf('@');
const ZERO = codeOf('0');
const ZERO_SIGN = codeOf('○');

function detailFrom(reading: Reading, hint: Hint): Detail | null {
  switch (hint.meaning) {
    case 'mailDomain':
      return spelledEmailAt(reading, hint);
    case 'messenger':
    case 'accountName':
      return handleAfter(reading, hint);
    case 'profileLink':
      return profileLinkAt(reading, hint);
    default:
      return null;
  }
}

/** Each detector starts from a cell or cue that its kind of detail must hold, so most texts run none of them. */
function detailsIn(reading: Reading): (Detail | null)[] {
  const { text } = reading;
  const details: (Detail | null)[] = [];
  const numberStarts: number[] = [];
  for (const hint of reading.hints) {
    if (hint.meaning === 'spelledDigit') numberStarts.push(hint.from);
    const detail = detailFrom(reading, hint);
    if (detail) details.push(detail);
  }
  const { codes, length } = text;
  for (let at = 0; at < length; at++) {
    const code = codes[at] ?? 0;
    if ((code - ZERO) >>> 0 < 10 || code === ZERO_SIGN) numberStarts.push(at);
    else if (code === AT_SIGN) details.push(emailAt(reading, at) ?? handleAt(reading, at));
  }
  let readTo = 0;
  for (const at of numberStarts.sort((a, b) => a - b)) {
    if (at < readTo) continue;
    const run = readDigitRun(text, at);
    readTo = run.to;
    details.push(numberIn(reading, run) ?? addressAt(reading, run));
  }
  return details;
}

export function findDetails(reading: Reading, surface: Surface, concerns: Concern[]): void {
  for (const detail of detailsIn(reading)) {
    if (!detail || reading.isAllowed(detail)) continue;
    // Entry sheets carry their author's details as a matter of course.
    const verdict = detail.certain && surface !== 'entry_sheet' ? 'refuse' : 'flag';
    const reason = `${detail.certain ? 'Holds' : 'May hold'} ${detail.what}.`;
    concerns.push(concernAt(detail, verdict, 'personal_info', reason));
  }
}
