import { codeOf, isKana, isLetter, isSpacedLetter, MASK, PAUSE, SPACE, STOP } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import type { Likeness, Term } from './term';

/** Characters that mean themselves in most texts, and another letter in a disguise. */
// prettier-ignore
export const STAND_INS = [
  '0o', '1il', '3e', '4a', '5s', '6g', '7t', '8b', '9g', '@a', '$s', '!i', '|il', '+t', '€e', '¥y', 'li', 'vu',
  '力か', '工え', '口ろ', '卜と', '夕た', '二に', '八は', '千ち', '才お', '一ー', '-ー', 'つっ', 'ゕか', 'ぁあ', 'ぃい', 'ぇえ', 'ぉお',
];

/** For each code, up to two codes that it may stand for, one in each half. */
export const standsFor = new Int32Array(0x10000);
for (const row of STAND_INS) standsFor[codeOf(row)] = row.charCodeAt(1) | ((row.charCodeAt(2) || 0) << 16);

/** These may stretch a word even where they stand once. */
export const DRAWLING_KANA = 'ーっぁぃぅぇぉ';

const DRAWLS = 1;
const DRAWLS_WHEN_REPEATED = 2;
const STANDS_IN = 4;
const quirks = new Uint8Array(0x10000);
for (const row of STAND_INS) quirks[codeOf(row)] = STANDS_IN;
for (const kana of DRAWLING_KANA) quirks[codeOf(kana)] = (quirks[codeOf(kana)] ?? 0) | DRAWLS;
for (const kana of 'あいうえお') quirks[codeOf(kana)] = DRAWLS_WHEN_REPEATED;

export const mayStandIn = (code: number): boolean => (quirks[code] ?? 0) >= STANDS_IN;

const LONGEST_STRETCH = 9;
const APOSTROPHE = codeOf("'");

/** Whether the letter at `at` can only be itself: no stand-in, and no stretching of the letter before it. */
export function isPlainLetter(codes: Uint16Array, at: number): boolean {
  const code = codes[at] ?? 0;
  if (code === codes[at - 1]) return false;
  const quirk = quirks[code];
  return quirk === 0 || (quirk === DRAWLS_WHEN_REPEATED && code !== codes[at + 1]);
}

/** The cell after the one at `at` and whatever only stretches it, as in "fuuuck" and 「きもーーい」. */
export function endOfStretch(text: FoldedText, at: number): number {
  const { codes } = text;
  const limit = Math.min(text.length, at + LONGEST_STRETCH);
  let end = at + 1;
  if (codes[end] !== codes[at] && quirks[codes[end] ?? 0] === 0) return end;
  for (; end < limit; end++) {
    const code = codes[end] ?? 0;
    if (code === codes[at]) continue;
    const drawl = quirks[code];
    if (drawl === 0 || drawl === STANDS_IN || !isKana(text.kind(at))) break;
    if (drawl === DRAWLS_WHEN_REPEATED && code !== codes[end + 1] && code !== codes[end - 1]) break;
  }
  return text.kinds[at] === MASK ? at + 1 : end;
}

/** What was done to a term's letters to give the cells that matched it. */
interface Changes {
  standIns: number;
  masks: number;
  stretches: number;
  /** Letters written twice, which ordinary words do too: "looser", 「ブース」. */
  doublings: number;
  /** Places inside a word with something between its letters; those with a space; those that end a clause. */
  gaps: number;
  spaces: number;
  pauses: number;
  lostBreaks: number;
}

function changesIn(text: FoldedText, { spelling }: Term<unknown>, path: Int32Array): Changes {
  const { letters, breaks } = spelling;
  const changes = {
    standIns: 0,
    masks: 0,
    stretches: 0,
    doublings: 0,
    gaps: 0,
    spaces: 0,
    pauses: 0,
    lostBreaks: 0,
  };
  for (let letter = 0; letter < letters.length; letter++) {
    const at = path[letter] ?? 0;
    if (text.kind(at) === MASK) changes.masks++;
    else if (text.code(at) !== letters.charCodeAt(letter)) changes.standIns++;

    const next = letter + 1 < letters.length ? (path[letter + 1] ?? 0) : endOfStretch(text, at);
    const stretchEnd = next > at + 1 ? Math.min(next, endOfStretch(text, at)) : next;
    if (stretchEnd === at + 2 && text.code(at - 1) !== text.code(at)) changes.doublings++;
    else if (stretchEnd > at + 1) changes.stretches++;

    let space = false;
    let pause = false;
    for (let between = stretchEnd; between < next; between++) {
      const kind = text.kind(between);
      space ||= kind === SPACE || text.code(between) === APOSTROPHE;
      pause ||= kind === STOP || kind === PAUSE;
    }
    if (breaks.includes(letter + 1)) {
      if (stretchEnd === next) changes.lostBreaks++;
      else if (pause && !breaksFreely(text, stretchEnd)) changes.pauses++;
    } else if (stretchEnd < next) {
      changes.gaps++;
      if (space) changes.spaces++;
      if (pause) changes.pauses++;
    }
  }
  return changes;
}

/** A phrase runs on over a comma, but not into the next sentence. */
const breaksFreely = (text: FoldedText, at: number): boolean => text.kind(at) === PAUSE;

const isLoneLetter = (text: FoldedText, at: number): boolean =>
  isSpacedLetter(text.kind(at)) && !isLetter(text.kind(at - 1)) && !isLetter(text.kind(at + 1));

/** Whether spaced-out letters are part of a longer spaced-out word, as in "c l a s s". */
function continuesSpacedOut(text: FoldedText, first: number, last: number): boolean {
  const isWordItself =
    'aiu'.includes(String.fromCharCode(text.code(first - 2))) && !isLoneLetter(text, first - 4);
  return isLoneLetter(text, last + 2) || (isLoneLetter(text, first - 2) && !isWordItself);
}

const readsLAsI = (text: FoldedText, letters: string, path: Int32Array): boolean =>
  [...letters].some((letter, index) => letter === 'i' && text.code(path[index] ?? 0) === codeOf('l'));

/** 「○○さん」 and 「○○大学」 stand for any name. */
const isInBlank = (text: FoldedText, at: number): boolean =>
  text.kind(at) === MASK && (text.kind(at - 1) === MASK || text.kind(at + 1) === MASK);

function masksAreFair(
  text: FoldedText,
  term: Term<unknown>,
  masks: number,
  first: number,
  last: number,
): boolean {
  const { letters, startsSpaced } = term.spelling;
  if (term.reach === 'cue')
    return letters.length >= 3 && masks * 3 <= letters.length && text.kind(last) !== MASK;
  if (startsSpaced) return letters.length >= 3 && text.kind(last + 1) !== MASK;
  return (masks === 1 || masks * 2 < letters.length) && !isInBlank(text, first) && !isInBlank(text, last);
}

/** Judges whether the cells on `path` are the term, perhaps in disguise, or only an accident of other words. */
export function likenessOf(text: FoldedText, term: Term<unknown>, path: Int32Array): Likeness | null {
  const { letters, breaks, startsSpaced } = term.spelling;
  const { length } = letters;
  const first = path[0] ?? 0;
  const last = path[length - 1] ?? 0;
  if (
    breaks.length === 0 &&
    last === first + length - 1 &&
    text.holds(letters, first) &&
    endOfStretch(text, last) === last + 1
  )
    return 'plain';
  const { standIns, masks, stretches, doublings, gaps, spaces, pauses, lostBreaks } = changesIn(
    text,
    term,
    path,
  );
  const isSpacedOut = gaps > 0 && gaps === length - 1 - breaks.length;

  if (term.reach === 'literal') {
    const joinsWords = lostBreaks > 0 && startsSpaced && term.isException;
    const splitsWords = term.isException && gaps > 0 && (!isSpacedOut || breaks.length > 0);
    return masks + stretches > 0 || joinsWords || splitsWords ? null : 'plain';
  }
  if (standIns + masks === length) return null;
  // An "l" passes for an "I" in "ldiot", but "fall" is no "fail".
  if (standIns > 0 && (term.reach === 'cue' || length < 5) && readsLAsI(text, letters, path)) return null;
  if (masks > 0 && !masksAreFair(text, term, masks, first, last)) return null;
  if (lostBreaks > 0 && length <= (term.reach === 'cue' ? 6 : 5) && !term.spelling.isContraction) return null;
  if (lostBreaks > 0 && text.code(first) <= codeOf('9')) return null;
  if (pauses > 0 && !(isSpacedOut && (length > 2 || !isLetter(text.kind(first - 1))))) return null;

  const doubledInside = doublings - (endOfStretch(text, last) === last + 2 ? 1 : 0);
  if (startsSpaced) {
    if (doublings > 0 && (term.reach === 'cue' || length < (doubledInside > 0 ? 5 : 4))) return null;
    if (isSpacedOut && length <= 4 && term.reach !== 'cue' && continuesSpacedOut(text, first, last))
      return null;
    if (spaces > 0 && !isSpacedOut && term.reach !== 'anywhere') {
      // One word of a phrase may be spaced out alone: "you are s t u p i d".
      if (breaks.length > 0 && spaces >= 2 && spaces === gaps && (length >= 7 || term.reach !== 'cue'))
        return 'disguised';
      return term.reach === 'sought' && length >= 5 && spaces === 1 ? 'doubtful' : null;
    }
  } else if (doubledInside > 0 && (term.reach === 'cue' || length < 3)) return null;

  return standIns + masks + stretches + gaps > 0 ? 'disguised' : 'plain';
}
