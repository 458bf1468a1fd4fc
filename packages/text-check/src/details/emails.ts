import type { Hint, Reading } from '../reading';
import { detailAt, widened, type Detail } from './detail';

const WHAT = 'an e-mail address';

/** Folded text is in hiragana. */
const DOT = String.raw`(?:\.|。| \. | ?[(\[{<]? ?(?:dot|d0t|どっと|てん) ?[)\]}>]? ?| ?[(\[]\.[)\]] ?)`;
const ENDING = String.raw`(?:com|c0m|net|org|edu|jp|io|me|co|uk|info|こむ|ねっと|じぇーぴー)(?![a-z])`;
const PROVIDER = String.raw`(?:g ?mail|gma1l|yahoo|outlook|hotmail|icloud|docomo|ezweb|proton(?:mail)?|じーめーる|gめーる|やふー)`;
const NAME = String.raw`[a-z0-9][a-z0-9._+-]{0,40}`;

const NAME_BEFORE = new RegExp(`${NAME}(?: ?[(\\[])? ?$`);
const DOMAIN_AFTER = new RegExp(`^(?:[a-z0-9-]{1,40}\\.){1,4}[a-z]{2,12}`);
const LOOSE_DOMAIN_AFTER = new RegExp(`^[)\\]]? ?(?:(?:[a-z0-9-]{1,30}${DOT}){1,3}${ENDING}|${PROVIDER})`);
const SPACED_OUT = /^ ?(?:[a-z0-9-] ){3,30}(?:\.|dot) (?:c o m|n e t|j p|o r g|c o)/;
const FILE_ENDING = /\.(?:png|jpe?g|webp|pdf|gif|svg)$/;

export function emailAt({ text }: Reading, at: number): Detail | null {
  const after = text.slice(at + 1, at + 80);
  const plain = DOMAIN_AFTER.exec(after);
  const domain = plain ?? LOOSE_DOMAIN_AFTER.exec(after) ?? SPACED_OUT.exec(after);
  if (!domain || FILE_ENDING.test(domain[0].replace(/^(?:[a-z0-9-]+\.){2,}.*/, ''))) return null;
  const name = NAME_BEFORE.exec(text.slice(at - 44, at));
  if (!name || /^\d+(?:\.\d+)+$/.test(name[0])) return null;
  // "Engineer @ Example.com" names an employer.
  const isEmployer = /^[a-z]{2,} $/.test(name[0]) && !new RegExp(PROVIDER).test(domain[0]);
  return detailAt({ from: at - name[0].length, to: at + 1 + domain[0].length }, WHAT, !isEmployer);
}

const MARKED_AT = String.raw` ?(?:[(\[{<_-] ?(?:at|あっと(?:まーく)?) ?[)\]}>_-]|あっと(?:まーく)?|at ?mark|[★☆○]) ?`;
const SPELLED = new RegExp(
  `(${NAME})(?:(${MARKED_AT})| at )((?:(?:[a-z0-9-]{1,30}|${PROVIDER})${DOT}){1,3}${ENDING}|${PROVIDER})`,
);
/** Words that come before "at" in an ordinary sentence about a company or its site. */
const NOT_A_NAME =
  /^(?:[a-z]+(?:ing|ed|er|ers|ship|ships|tion|tions|ment|ly|able|ist)|work|works|apply|look|us|me|it|is|are|am|was|up|out|here|online|more|them|site|page|jobs?|roles?|intern|team|careers?|details|found|be|now|years?|time|people|staff|life|one|info|form|listings?|offer|interview|sales|design|culture)$/;

/** An address with its signs spelled out, found from its last part. */
export function spelledEmailAt(reading: Reading, domain: Hint): Detail | null {
  const from = Math.max(domain.from - 80, 0);
  const before = reading.text.slice(from, domain.to + 16);
  const match = /at|あっと|[★☆○]/.test(before) ? SPELLED.exec(before) : null;
  if (!match) return null;
  const [whole, name = '', markedAt, host = ''] = match;
  const range = { from: from + match.index, to: from + match.index + whole.length };
  if (markedAt) return detailAt(range, WHAT, true);

  const isSpelled = /dot|d0t|どっと/.test(host);
  const isMailbox = /^(?:g ?mail|gma1l|hotmail|icloud)/.test(host);
  const looksLikeName = /[\d._]/.test(name);
  if (!looksLikeName && NOT_A_NAME.test(name))
    return isSpelled && isMailbox ? detailAt(range, WHAT, true) : null;
  if (isSpelled || isMailbox) return detailAt(range, WHAT, isSpelled || looksLikeName);
  return looksLikeName || reading.has(['mailing'], widened(range, 24, 0))
    ? detailAt(range, WHAT, false)
    : null;
}
