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

/** Words that take a capital only to open a sentence. */
const OPENING =
  /^(?:an?|the|this|that|these|those|there|it|you|your|we|our|my|he|she|they|if|so|but|and|just|no|nobody|not|all|some|what|why|how|who|when|where|is|are|was|were|do|don|does|did|have|can|could|would|will|shall|should|let|please|maybe|come|send|give|go|get|tell|keep|take|join|with|for|in|at|people|women|yes|yeah|oh|ok|okay|well|hi|hey|hello|thanks?)\b/;

/** A space does so after an emoji, after Japanese that is not spaced out letter by letter, and before an opening. */
function partsSentences(text: FoldedText, space: number): boolean {
  const before = text.kinds[space - 1] ?? 0;
  if (before === PICTURE || (before >= HIRAGANA && (text.kinds[space - 2] ?? 0) >= DIGIT)) return true;
  return (
    text.isCapital(space + 1) && !text.isCapital(space + 2) && OPENING.test(text.slice(space + 1, space + 8))
  );
}

/** Adds the segment at `start`, if it has letters, and returns where the next one starts. */
function cutOne(text: FoldedText, start: number, limit: number, segments: Segment[]): number {
  const { kinds } = text;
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
    if (kind === stop || (kind === space && size > SIZE_AT_BREAK && partsSentences(text, at - 1))) break;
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
