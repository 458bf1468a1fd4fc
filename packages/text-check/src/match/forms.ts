import { isSpacedLetter, SPACE } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import type { Term } from './term';

export const ANY_MASK = '○';

/** Gaps are kept as bits, one for each letter that a space comes before. These two equal no gaps, nor each other. */
export const NOT_PLAIN = -1;
const NEVER_PLAIN = -2;
const MOST_GAP_BITS = 30;

/** One key under which a term is found. */
export interface Form<Meaning> {
  key: string;
  term: Term<Meaning>;
  meaning: Meaning;
  /** Most matches are cues, written as listed. One that has these gaps is accepted with no look at its term. */
  plainGaps: number;
}

function plainGapsOf({ reach, spelling }: Term<unknown>): number {
  const { letters, breaks, closer, startsInKatakana } = spelling;
  if (reach !== 'cue' || closer !== 0 || startsInKatakana || letters.length >= MOST_GAP_BITS)
    return NEVER_PLAIN;
  return breaks.reduce((gaps, letter) => gaps | (1 << letter), 0);
}

/** A term is also sought as a plural, and with its first letter masked, which no walk from a letter would find. */
export function formsOf<Meaning>(term: Term<Meaning>): Form<Meaning>[] {
  const { meaning, spelling, reach } = term;
  const { letters, endsInAlphabet, startsSpaced } = spelling;
  const plainGaps = plainGapsOf(term);
  const forms = [{ key: letters, term, meaning, plainGaps }];
  if (endsInAlphabet && letters.length >= 4 && !letters.endsWith('s')) {
    const key = `${letters}s`;
    forms.push({ key, term: { ...term, spelling: { ...spelling, letters: key } }, meaning, plainGaps });
  }
  if ((reach === 'sought' || reach === 'anywhere') && letters.length >= (startsSpaced ? 5 : 3))
    forms.push({ key: ANY_MASK + letters.slice(1), term, meaning, plainGaps });
  return forms;
}

const joins = (kinds: Uint8Array, at: number): boolean =>
  isSpacedLetter(kinds[at] ?? 0) && isSpacedLetter(kinds[at + 1] ?? 0);

/** The gaps on a walk that ends at `depth`, if each is one space and the walk neither starts nor ends in a word. */
export function gapsOn({ kinds }: FoldedText, path: Int32Array, depth: number): number {
  const first = path[0] ?? 0;
  const last = path[depth] ?? 0;
  if (depth >= MOST_GAP_BITS || (first > 0 && joins(kinds, first - 1)) || joins(kinds, last))
    return NOT_PLAIN;
  if (last - first === depth) return 0;
  let gaps = 0;
  for (let letter = 1; letter <= depth; letter++) {
    const at = path[letter] ?? 0;
    const step = at - (path[letter - 1] ?? 0);
    if (step === 1) continue;
    if (step > 2 || kinds[at - 1] !== SPACE) return NOT_PLAIN;
    gaps |= 1 << letter;
  }
  return gaps;
}
