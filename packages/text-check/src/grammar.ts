import type { Cue } from './lexicon/cues';
import { firstFrom, type Hint, type Reading, type Word } from './reading';
import { codeOf, isLetter, isSpacedLetter, PAUSE, SPACE, STOP } from './text/characters';
import type { Range } from './text/folded-text';

/** Who a word is said of, and whether the writer means it: as much grammar as a refusal needs. */

const LONGEST_CUE = 40;
const MOST_FILLERS = 5;
const SUBJECTS: readonly Cue[] = ['youAre', 'you', 'rudeYou', 'selfIs', 'pointer', 'denial'];
const INSULTING = ['insult', 'jab', 'swear'];

export const isInsulting = ({ meaning }: Word): boolean => INSULTING.includes(meaning.context ?? '');

/** Of the ranges that end just before `at` in the same sentence, the longest that `fits`. */
function endingAt<Found extends Range>(
  reading: Reading,
  ranges: readonly Found[],
  at: number,
  fits: (range: Found) => boolean,
): Found | undefined {
  const { text } = reading;
  let end = at;
  while (at - end < 4 && !isLetter(text.kind(end - 1)) && text.kind(end - 1) !== STOP) end--;
  for (let index = firstFrom(ranges, at - LONGEST_CUE); index < ranges.length; index++) {
    const range = ranges[index] as Found;
    if (range.from >= at) break;
    if (range.to >= end && range.to <= at && fits(range)) return range;
  }
  return undefined;
}

/** The words that lead up to an insult, past any that only strengthen it: "you are" in "you are such a fat …". */
export function subjectOf(reading: Reading, word: Range): Hint | undefined {
  let at = word.from;
  for (let step = 0; step <= MOST_FILLERS; step++) {
    const subject = endingAt(reading, reading.hints, at, (hint) => SUBJECTS.includes(hint.meaning));
    const filler =
      endingAt(reading, reading.hints, at, (hint) => hint.meaning === 'filler') ??
      endingAt(reading, reading.words, at, isInsulting);
    if (!filler || (subject && subject.from <= filler.from)) return subject;
    at = filler.from;
  }
  return undefined;
}

/** What people say before a name that they call someone, often with no comma: "shut up you idiot". */
const CALLING_OUT =
  /\b(?:shut up|shut it|listen|hey|oi|oh|go away|get lost|get out|grow up|wake up|give up|lol|bye) $/;

export function startsClause({ text }: Reading, { from }: Range): boolean {
  const kind = text.kind(text.kind(from - 1) === SPACE ? from - 2 : from - 1);
  return !isLetter(kind) || CALLING_OUT.test(text.slice(from - 10, from));
}

/** A clause may end in the person whom the insult describes: "you stupid little girl". */
const PERSON =
  /^(?: (?:little|old|young|bloody|damn|fucking))* (?:girl|boy|kid|child|woman|man|guy|lady|person|human being|human|student|intern|graduate|applicant|candidate|recruiter|mentor|foreigner|creature|thing|(?:girl|kid|student|intern)s|women) ?(?:$|[^a-z0-9 '-])/;

const ENGLISH_ENDING =
  /^ ?(?:$|[^a-z0-9 '-]|- |(?:and|who|with|that|like|if|lol|lmao|honestly|tbh|go|get|just|you)\b)/;
const JAPANESE_ENDING =
  /^(?:$|[^ぁ-ゖー\u4e00-\u9fff]|だ(?![とっけ])|で[すし]|じゃ(?:ん|ね|ないの)|や[なろでん]|か[よな]?(?![ぁ-ゖ])|な[のん]|すぎ|過ぎ|[がめよねわ](?![ぁ-ゖ\u4e00-\u9fff])|ん[だで]|ども|野郎|以下)/;

/** Whether the word is what the clause says of someone ("you are trash"), not part of more ("you trash drafts"). */
export function endsClause(reading: Reading, word: Word): boolean {
  const { text, words } = reading;
  const next = words[firstFrom(words, word.to)];
  if (next && next.from <= word.to + 1 && isInsulting(next)) return true;
  if (!isSpacedLetter(text.kind(word.from))) return JAPANESE_ENDING.test(text.slice(word.to, word.to + 12));
  const after = text.slice(word.to, word.to + 40);
  return ENGLISH_ENDING.test(after) || PERSON.test(after);
}

const LEAD_IN =
  /(?:^|[^a-z0-9 ] ?|\b(?:please|pls|just|so|now|then|and|but|well|oh|ok|go|come|lol|or|you|u|should|wanna|i (?:want|need|'d like|'d love)(?: you)? to|you want to) )$/;
const TRAIL =
  /^ (?:too|all|now|right|tonight|today|please|pls|already|or|for|so|then|when|first|baby|babe|asap|again|u)\b/;
const QUOTING_PARTICLE = /^(?:って|.(?:と(?!っと)|って|なと|なんて))/;

/** Whether a phrase is said outright ("just kill yourself"), not as a part of more ("they screw you on pay"). */
export function isSaidOutright(reading: Reading, word: Word): boolean {
  const { text } = reading;
  if (!isSpacedLetter(text.kind(word.from)))
    return !QUOTING_PARTICLE.test(text.slice(word.to - 1, word.to + 4));
  const isLedIn = text.code(word.from) === codeOf('i') || LEAD_IN.test(text.slice(word.from - 24, word.from));
  return isLedIn && (endsClause(reading, word) || TRAIL.test(text.slice(word.to, word.to + 12)));
}

const JAPANESE_DENIAL =
  /^(?:なんか|など)?(?:じゃ|では|く)(?:ない(?!の|か|です[かの])|ありません(?!か)|なく|なかっ)/;

export const isDenied = (reading: Reading, word: Word): boolean =>
  JAPANESE_DENIAL.test(reading.text.slice(word.to, word.to + 14));

/** Whether "if", "doesn't mean" or the like comes earlier in the clause. */
export function isSupposed(reading: Reading, range: Range): boolean {
  let { from } = range;
  while (range.from - from < LONGEST_CUE && ![STOP, PAUSE].includes(reading.text.kind(from - 1))) from--;
  return reading.has(['supposing'], { from, to: range.from });
}

const OPEN_QUOTATION = /[「『][^」』]*$|(?:^|[^a-z0-9])(?:"[^" ][^"]*|"|'[^' ][^']*|')$/;

export function isQuoted({ text }: Reading, { from, to }: Range): boolean {
  return OPEN_QUOTATION.test(text.slice(from - 80, from)) && /["'」』]/.test(text.slice(to, to + 80));
}

/** Whether the text is next to nothing but this word. */
export function standsAlone(reading: Reading, word: Word): boolean {
  const { text } = reading;
  return (
    !text.hasLetters(0, word.from) && !text.hasLetters(word.to + 3, text.length) && endsClause(reading, word)
  );
}
