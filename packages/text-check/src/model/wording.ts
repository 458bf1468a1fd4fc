import { ALPHABET, codeOf, DIGIT, HIRAGANA, KANJI } from '../text/characters';
import type { FoldedText, Range } from '../text/folded-text';
import { japaneseBucket, mix, spacedBucket } from './buckets';
import { isSeparator, SIZE_AT_MOST } from './segments';

const FEATURES_PER_CELL = 3;
const STEM_LENGTH = 5;
const ROOT_LENGTH = 4;
const ANY_DIGIT = codeOf('0');
const QUESTION_MARK = codeOf('?');

/** What a digit means when it stands among letters. */
const DIGITS_AS_LETTERS = [...'oizeasgtbg'].map(codeOf);

/** Hashes the words and runs of characters in one segment at a time. */
export class Wording {
  readonly buckets = new Int32Array((SIZE_AT_MOST + 1) * FEATURES_PER_CELL);
  private count = 0;
  /** What the segment so far ends in, since runs of letters pass over spaces and symbols. */
  private last = 0;
  private lastTwo = 0;
  private stemBefore = 0;

  /** Fills `buckets` and returns how many there are. */
  fill(text: FoldedText, { from, to }: Range): number {
    const { codes, kinds } = text;
    this.count = this.last = this.lastTwo = 0;
    this.stemBefore = 1;
    for (let at = from; at < to;) {
      const kind = kinds[at] ?? 0;
      if (kind >= DIGIT) {
        at = kind >= HIRAGANA ? this.readJapanese(text, at, to) : this.readWord(text, at, to);
        continue;
      }
      const code = codes[at++] ?? 0;
      if (code === QUESTION_MARK || !isSeparator(kind))
        this.buckets[this.count++] = spacedBucket(mix(3, code));
    }
    return this.count;
  }

  /** Adds the word, its root, and its stem paired with the one before. Returns its end. */
  private readWord({ codes, kinds }: FoldedText, from: number, limit: number): number {
    const { buckets } = this;
    let { count } = this;
    let word = 0;
    let stem = 0;
    let root = 0;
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
      if (at - from < ROOT_LENGTH) root = word;
    }
    buckets[count++] = spacedBucket(mix(this.stemBefore, stem + 2));
    buckets[count++] = spacedBucket(word);
    buckets[count++] = spacedBucket(root + 1);
    this.count = count;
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
      buckets[count] = japaneseBucket(code);
      count += +(kind === KANJI);
      buckets[count] = japaneseBucket(two ^ (two >>> 15));
      count += +(kind !== HIRAGANA) | +(kindBefore !== HIRAGANA);
      buckets[count] = japaneseBucket(lastTwo ^ code);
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
