import type { Reading } from '../reading';
import { ALPHABET, codeOf, DIGIT, HIRAGANA, isLetter, KANJI, PAUSE, SPACE, STOP } from '../text/characters';
import type { Range } from '../text/folded-text';

export const BUCKET_BITS = 17;

/** A sentence, or a part of a long one. Its features are `buckets[firstFeature]` up to `buckets[endFeature]`. */
export interface Segment extends Range {
  firstFeature: number;
  endFeature: number;
}

/** A segment ends at a comma past the first of these sizes, at a space past the second, and anywhere at the third. */
const SIZE_AT_COMMA = 70;
const SIZE_AT_SPACE = 110;
const SIZE_AT_MOST = 140;
/** A Japanese character says about as much as this many Latin ones. */
const SIZE_OF_JAPANESE = 3;
const FEATURES_PER_CELL = 4;
const STEM_LENGTH = 5;
const ANY_DIGIT = codeOf('0');
const FULL_STOPS = [...'.。\n'].map(codeOf);

export const mix = (hash: number, value: number): number =>
  Math.imul(hash ^ value, 0x9e3779b1) ^ (hash >>> 15);
export const bucketOf = (hash: number): number => Math.imul(hash, 0x85ebca6b) >>> (32 - BUCKET_BITS);

/** What a digit means when it stands among letters. */
const DIGITS_AS_LETTERS = [...'oizeasgtbg'].map(codeOf);

/**
 * Cuts a reading into segments and hashes their wording: words, stems, word pairs and runs of four letters in
 * spaced scripts, and runs of one to three characters in Japanese. Runs pass over spaces and symbols, so spacing a
 * word out does not hide it. Allowed phrases give no features. The buffers are reused from text to text.
 */
export class Wording {
  buckets = new Int32Array(1024);
  segments: Segment[] = [];
  private count = 0;

  read(reading: Reading): this {
    const { length } = reading.text;
    if (this.buckets.length < (length + 1) * FEATURES_PER_CELL) {
      this.buckets = new Int32Array((length + 1) * FEATURES_PER_CELL * 2);
    }
    this.segments = [];
    this.count = 0;
    let from = 0;
    for (const allowed of reading.allowed) {
      while (from < allowed.from) from = this.readSegment(reading, from, allowed.from);
      from = allowed.to;
    }
    while (from < length) from = this.readSegment(reading, from, length);
    return this;
  }

  /** Returns where the next segment starts. */
  private readSegment({ text }: Reading, start: number, limit: number): number {
    const { codes, kinds } = text;
    const { buckets } = this;
    let from = start;
    while (from < limit && (kinds[from] === SPACE || kinds[from] === STOP || kinds[from] === PAUSE)) from++;

    let { count } = this;
    let size = 0;
    let word = 0;
    let wordLength = 0;
    let wordBefore = 1;
    let lastFour = 0;
    let last = 0;
    let lastTwo = 0;
    let at = from;
    while (at < limit) {
      const kind = kinds[at] ?? 0;
      let code = codes[at++] ?? 0;
      size++;
      if (kind === ALPHABET || kind === DIGIT) {
        if (kind === DIGIT) {
          const isAmongLetters = kinds[at] === ALPHABET && kinds[at - 2] === ALPHABET;
          code = isAmongLetters ? (DIGITS_AS_LETTERS[code - ANY_DIGIT] ?? 0) : ANY_DIGIT;
        }
        word = mix(word, code);
        lastFour = (lastFour << 8) | (code & 0xff);
        if (at - from > 3) buckets[count++] = bucketOf(mix(4, lastFour));
        const endsWord = at === limit || (kinds[at] !== ALPHABET && kinds[at] !== DIGIT);
        if (++wordLength === STEM_LENGTH || (endsWord && wordLength < STEM_LENGTH)) {
          buckets[count++] = bucketOf(mix(wordBefore, word + 2));
          wordBefore = word;
        }
        if (endsWord) {
          buckets[count++] = bucketOf(word);
          last = word;
          lastTwo = word = wordLength = 0;
        }
      } else if (isLetter(kind)) {
        const two = mix(mix(2, last), code);
        buckets[count] = bucketOf(code);
        // One kana, or two hiragana, say nothing. Adding, not branching, keeps this loop fast.
        count += +(kind === KANJI);
        buckets[count] = bucketOf(two);
        count += +(kind !== HIRAGANA || text.kind(at - 2) !== HIRAGANA);
        if (lastTwo !== 0) buckets[count++] = bucketOf(mix(lastTwo, code));
        last = code;
        lastTwo = two;
        size += SIZE_OF_JAPANESE - 1;
      } else {
        if (kind !== SPACE && kind !== PAUSE && !FULL_STOPS.includes(code))
          buckets[count++] = bucketOf(mix(3, code));
        if (kind === STOP || size > (kind === PAUSE ? SIZE_AT_COMMA : SIZE_AT_SPACE)) break;
      }
      if (size > SIZE_AT_MOST) break;
    }

    if (text.hasLetters(from, at)) {
      const to = kinds[at - 1] === SPACE ? at - 1 : at;
      this.segments.push({ from, to, firstFeature: this.count, endFeature: count });
      this.count = count;
    }
    return at;
  }
}
