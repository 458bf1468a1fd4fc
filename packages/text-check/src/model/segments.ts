import type { Reading } from '../reading';
import { DIGIT, HIRAGANA, PAUSE, PICTURE, SPACE, STOP } from '../text/characters';
import type { FoldedText, Range } from '../text/folded-text';

/** A sentence, or a part of a long one. */
export interface Segment extends Range {
  isJapanese: boolean;
}

/** A segment ends at a comma past the first of these sizes, at a space past the second, and anywhere at the third. */
const SIZE_AT_COMMA = 70;
const SIZE_AT_SPACE = 110;
export const SIZE_AT_MOST = 140;
/** By kind. A Japanese character says about as much as three Latin ones. */
const SIZES = Uint8Array.from({ length: 16 }, (_, kind) => (kind >= HIRAGANA ? 3 : 1));

export const isSeparator = (kind: number): boolean => kind === SPACE || kind === STOP || kind === PAUSE;

/** Past this size, a segment ends where people part sentences without a full stop. */
const SIZE_AT_BREAK = 15;

/** A space does so after an emoji, and after Japanese that is not spaced out letter by letter. */
const partsSentences = (kinds: Uint8Array, space: number): boolean =>
  kinds[space - 1] === PICTURE || ((kinds[space - 1] ?? 0) >= HIRAGANA && (kinds[space - 2] ?? 0) >= DIGIT);

/** Adds the segment at `start`, if it has letters, and returns where the next one starts. */
function cutOne({ kinds }: FoldedText, start: number, limit: number, segments: Segment[]): number {
  let from = start;
  while (from < limit && isSeparator(kinds[from] ?? 0)) from++;
  const sizes = SIZES;
  const stop = STOP;
  const space = SPACE;
  let kindsSeen = 0;
  let size = 0;
  let at = from;
  while (at < limit) {
    const kind = kinds[at++] ?? 0;
    kindsSeen |= 1 << kind;
    size += sizes[kind] ?? 0;
    if (kind === stop || (kind === space && size > SIZE_AT_BREAK && partsSentences(kinds, at - 1))) break;
    if (size <= SIZE_AT_COMMA) continue;
    if (kind === PAUSE || size >= (kind < DIGIT ? SIZE_AT_SPACE : SIZE_AT_MOST)) break;
  }
  const to = kinds[at - 1] === SPACE ? at - 1 : at;
  if (kindsSeen >> DIGIT !== 0) segments.push({ from, to, isJapanese: kindsSeen >> HIRAGANA !== 0 });
  return at;
}

/** Allowed phrases lie in no segment. */
export function segmentsOf({ text, allowed }: Reading): Segment[] {
  const segments: Segment[] = [];
  let from = 0;
  for (const phrase of allowed) {
    while (from < phrase.from) from = cutOne(text, from, phrase.from, segments);
    from = phrase.to;
  }
  while (from < text.length) from = cutOne(text, from, text.length, segments);
  return segments;
}
