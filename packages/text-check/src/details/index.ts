import { concernAt, type Concern } from '../findings';
import type { Reading } from '../reading';
import { codeOf, DIGIT } from '../text/characters';
import type { Surface } from '../types';
import { addressAt } from './addresses';
import type { Detail } from './detail';
import { readDigitRun } from './digit-runs';
import { emailAt, spelledEmailAt } from './emails';
import { handleAfter, handleAt, profileLinkAt } from './handles';
import { numberIn } from './numbers';

const AT_SIGN = codeOf('@');
const ZERO_SIGN = codeOf('○');

/** Each detector starts from a cell or cue that its kind of detail must hold, so most texts run none of them. */
function detailsIn(reading: Reading): Detail[] {
  const { text, hints } = reading;
  const { codes, kinds, length } = text;
  const details: Detail[] = [];
  const keep = (detail: Detail | null): unknown => detail && details.push(detail);
  let digitsReadTo = 0;
  let nextHint = 0;
  let hint = hints[0];
  for (let at = 0; at < length; at++) {
    let startsNumber = kinds[at] === DIGIT || codes[at] === ZERO_SIGN;
    for (; hint !== undefined && hint.from === at; hint = hints[++nextHint]) {
      if (hint.meaning === 'spelledDigit') startsNumber = true;
      else if (hint.meaning === 'mailDomain') keep(spelledEmailAt(reading, hint));
      else if (hint.meaning === 'messenger' || hint.meaning === 'accountName')
        keep(handleAfter(reading, hint));
      else if (hint.meaning === 'profileLink') keep(profileLinkAt(reading, hint));
    }
    if (codes[at] === AT_SIGN) keep(emailAt(reading, at) ?? handleAt(reading, at));
    if (!startsNumber || at < digitsReadTo) continue;
    const run = readDigitRun(text, at);
    digitsReadTo = run.to;
    keep(numberIn(reading, run) ?? addressAt(reading, run));
  }
  return details;
}

export function findDetails(reading: Reading, surface: Surface, concerns: Concern[]): void {
  for (const detail of detailsIn(reading)) {
    if (reading.isAllowed(detail)) continue;
    // Entry sheets carry their author's details as a matter of course.
    const verdict = detail.certain && surface !== 'entry_sheet' ? 'refuse' : 'flag';
    const reason = `${detail.certain ? 'Holds' : 'May hold'} ${detail.what}.`;
    concerns.push(concernAt(detail, verdict, 'personal_info', reason));
  }
}
