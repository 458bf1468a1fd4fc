import { codeOf, DIGIT, HIRAGANA, isSpacedLetter, SPACE } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { mix } from './buckets';
import type { Segment } from './segments';

export const MOOD_MARKS = 3;
const QUESTION_MARK = codeOf('?');

/**
 * Hashes what shows whether a sentence states, asks or invites: its last one, two and three letters in Japanese, and
 * its first one and two words in English. It is all that parts 「家に来ない？」 from 「家に来ました」.
 */
export function readMood(
  { codes, kinds }: FoldedText,
  { from, to, isJapanese }: Segment,
  marks: Int32Array,
): void {
  const asks = +(codes[to - 1] === QUESTION_MARK);
  let hash = 11;
  if (isJapanese) {
    let at = to - 1;
    while ((kinds[at] ?? 0) < HIRAGANA && at > from) at--;
    for (let mark = 0; mark < MOOD_MARKS; mark++, at--) {
      hash = mix(hash, at < from ? 0 : (codes[at] ?? 0));
      marks[mark] = mark < 2 ? hash + asks : hash;
    }
    return;
  }
  for (let mark = 0, at = from; mark < 2; mark++) {
    while (at < to && (kinds[at] ?? 0) < DIGIT) at++;
    while (at < to && (kinds[at] ?? 0) >= DIGIT) hash = mix(hash, codes[at++] ?? 0);
    marks[mark] = hash = mix(hash, 1);
  }
  marks[2] = 13 + asks;
}

const NEIGHBOUR_LENGTH = 6;

/** Hashes what stands beside a cue, reading from `start` by `step`: a word, or else one cell, such as a particle. */
export function neighbour(text: FoldedText, start: number, step: 1 | -1): number {
  let at = text.kind(start) === SPACE ? start + step : start;
  let hash = text.code(at);
  for (let letters = 1; letters < NEIGHBOUR_LENGTH && isSpacedLetter(text.kind(at)); letters++)
    if (isSpacedLetter(text.kind((at += step)))) hash = mix(hash, text.code(at));
  return hash;
}
