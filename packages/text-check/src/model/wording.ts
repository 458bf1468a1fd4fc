import type { Reading } from '../reading';
import { ALPHABET, codeOf, DIGIT, HIRAGANA, KANJI, PAUSE, SPACE, STOP } from '../text/characters';
import type { FoldedText, Range } from '../text/folded-text';

/** Spaced scripts hash into a part of their own, so that the many English features do not drown the others. */
const BITS = 16;
const SPACED_BITS = 17;
export const BUCKET_COUNT = 2 ** BITS + 2 ** SPACED_BITS;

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
const QUESTION_MARK = codeOf('?');

const isSeparator = (kind: number): boolean => kind === SPACE || kind === STOP || kind === PAUSE;

export const mix = (hash: number, value: number): number =>
  Math.imul(hash ^ value, 0x9e3779b1) ^ (hash >>> 15);
export const bucketOf = (hash: number): number => Math.imul(hash, 0x85ebca6b) >>> (32 - BITS);
const spacedBucketOf = (hash: number): number =>
  (Math.imul(hash, 0x85ebca6b) >>> (32 - SPACED_BITS)) + (1 << BITS);

/** What a digit means when it stands among letters. */
const DIGITS_AS_LETTERS = [...'oizeasgtbg'].map(codeOf);

/**
 * Cuts a reading into segments and hashes their wording. Allowed phrases give no features. The buffers are reused
 * from text to text.
 */
export class Wording {
  buckets = new Int32Array(1024);
  segments: Segment[] = [];
  private count = 0;
  /** What the segment so far ends in, since runs of letters pass over spaces and symbols. */
  private last = 0;
  private lastTwo = 0;
  private lastFour = 0;
  private stemBefore = 0;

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
    let from = start;
    while (from < limit && isSeparator(kinds[from] ?? 0)) from++;

    const firstFeature = this.count;
    this.last = this.lastTwo = this.lastFour = 0;
    this.stemBefore = 1;
    let hasLetters = false;
    let size = 0;
    let at = from;
    while (at < limit && size < SIZE_AT_MOST) {
      const kind = kinds[at] ?? 0;
      if (kind >= DIGIT) {
        const room = SIZE_AT_MOST - size;
        const isJapanese = kind >= HIRAGANA;
        const end = isJapanese
          ? this.readJapanese(text, at, Math.min(limit, at + Math.ceil(room / SIZE_OF_JAPANESE)))
          : this.readWord(text, at, Math.min(limit, at + room));
        size += (end - at) * (isJapanese ? SIZE_OF_JAPANESE : 1);
        at = end;
        hasLetters = true;
        continue;
      }
      const code = codes[at++] ?? 0;
      if (kind === STOP ? code === QUESTION_MARK : !isSeparator(kind))
        this.buckets[this.count++] = bucketOf(mix(3, code));
      if (kind === STOP || ++size > (kind === PAUSE ? SIZE_AT_COMMA : SIZE_AT_SPACE)) break;
    }

    const to = kinds[at - 1] === SPACE ? at - 1 : at;
    if (hasLetters) this.segments.push({ from, to, firstFeature, endFeature: this.count });
    else this.count = firstFeature;
    return at;
  }

  /** Adds the word, its stem paired with the one before, and each run of four letters. Returns its end. */
  private readWord({ codes, kinds }: FoldedText, from: number, limit: number): number {
    const { buckets } = this;
    let { count, lastFour } = this;
    let word = 0;
    let stem = 0;
    let at = from;
    for (; at < limit; at++) {
      let code = codes[at] ?? 0;
      if (kinds[at] !== ALPHABET) {
        if (kinds[at] !== DIGIT) break;
        const isAmongLetters = at > from && kinds[at - 1] === ALPHABET && kinds[at + 1] === ALPHABET;
        code = isAmongLetters ? (DIGITS_AS_LETTERS[code - ANY_DIGIT] ?? 0) : ANY_DIGIT;
      }
      word = mix(word, code);
      if (at - from < STEM_LENGTH) stem = word;
      lastFour = (lastFour << 8) | (code & 0xff);
      buckets[count] = spacedBucketOf(mix(4, lastFour));
      count += +(lastFour >>> 24 !== 0);
    }
    buckets[count++] = spacedBucketOf(mix(this.stemBefore, stem + 2));
    buckets[count++] = spacedBucketOf(word);
    this.count = count;
    this.lastFour = lastFour;
    this.stemBefore = stem;
    this.last = word & 0xffff;
    this.lastTwo = 0;
    return at;
  }

  /**
   * Adds each run of one to three characters, but for one kana or two hiragana, which say nothing. Adding a
   * condition to `count`, where a branch would be mispredicted, keeps the loop fast. Returns the run's end.
   */
  private readJapanese({ codes, kinds }: FoldedText, from: number, limit: number): number {
    const { buckets } = this;
    let { count, last, lastTwo } = this;
    let kindBefore = 0;
    let at = from;
    for (let kind = kinds[at] ?? 0; at < limit && kind >= HIRAGANA; kind = kinds[++at] ?? 0) {
      const code = codes[at] ?? 0;
      const two = Math.imul((last << 16) | code, 0x9e3779b1);
      buckets[count] = bucketOf(code);
      count += +(kind === KANJI);
      buckets[count] = bucketOf(two ^ (two >>> 15));
      count += +(kind !== HIRAGANA) | +(kindBefore !== HIRAGANA);
      buckets[count] = bucketOf(lastTwo ^ code);
      count += +(lastTwo !== 0);
      last = code;
      lastTwo = two;
      kindBefore = kind;
    }
    this.count = count;
    this.last = last;
    this.lastTwo = lastTwo;
    return at;
  }
}
