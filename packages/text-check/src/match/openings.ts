import { codeOf, DIGIT, HIRAGANA, MASK } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { DISGUISING } from './disguises';

/** What is known of one letter, of two in a row, or of three. */
const BEGINS_TERM = 1;
const ALWAYS_WALK = 2;
const MAY_DISGUISE = 4;
const BEGINS_AS_THREE = 8;

const pairHash = (first: number, second: number): number => Math.imul((first << 16) | second, 0x9e3779b1);
const tripleHash = (pair: number, third: number): number => Math.imul(pair ^ third, 0x85ebca6b);

/**
 * The first one, two and three letters of every term. A Japanese word can start at any cell, and this rules out most
 * cells by arithmetic alone, where a walk of the trie would cost several mispredicted branches.
 */
export class Openings {
  private readonly ofOne = new Uint8Array(0x10000);
  private readonly ofMore = new Uint8Array(0x8000);
  /** The cells at which `find` last saw that a term may start. */
  cells = new Int32Array(256);

  constructor(
    keys: readonly string[],
    private readonly insideWords: boolean,
  ) {
    for (const key of keys) {
      const pair = pairHash(key.charCodeAt(0), key.charCodeAt(1));
      mark(this.ofOne, codeOf(key), key.length === 1 ? ALWAYS_WALK : BEGINS_TERM);
      if (codeOf(key) < 0x80) continue;
      if (key.length > 1) mark(this.ofMore, pair >>> 17, key.length === 2 ? ALWAYS_WALK : BEGINS_TERM);
      if (key.length > 2) mark(this.ofMore, tripleHash(pair, key.charCodeAt(2)) >>> 17, BEGINS_AS_THREE);
    }
    for (const character of DISGUISING) mark(this.ofOne, codeOf(character), MAY_DISGUISE);
  }

  /** Fills `cells` and returns how many there are. */
  find({ codes, kinds }: FoldedText, from: number, to: number): number {
    if (this.cells.length <= to) this.cells = new Int32Array(to * 2);
    const { ofOne, ofMore, cells, insideWords } = this;
    const [firstLetter, firstUnspaced] = [DIGIT, HIRAGANA];
    let count = 0;
    let at = from;
    while (at < to) {
      const kind = kinds[at] ?? 0;
      if (kind < firstUnspaced) {
        cells[count] = at;
        count += +(kind >= firstLetter || kind === MASK || ofOne[codes[at] ?? 0] !== 0);
        at++;
        if (kind >= firstLetter && !insideWords) while (((kinds[at] ?? 0) - firstLetter) >>> 0 < 2) at++;
        continue;
      }
      // Each "odd" is 1 where a letter may be a gap, a stand-in or a stretch, and so tells nothing.
      let first = codes[at] ?? 0;
      let second = codes[at + 1] ?? 0;
      let ofFirst = ofOne[first] ?? 0;
      let ofSecond = ofOne[second] ?? 0;
      let oddSecond = ((ofSecond >> 2) & 1) | +((kinds[at + 1] ?? 0) < firstUnspaced) | +(second === first);
      do {
        const third = codes[at + 2] ?? 0;
        const ofThird = ofOne[third] ?? 0;
        const repeats = +(third === second);
        const oddThird = ((ofThird >> 2) & 1) | +((kinds[at + 2] ?? 0) < firstUnspaced) | repeats;
        const pair = pairHash(first, second);
        const walks =
          (ofFirst & (ALWAYS_WALK | MAY_DISGUISE | oddSecond | repeats)) |
          ((ofMore[pair >>> 17] ?? 0) & (ALWAYS_WALK | oddThird | +(third === codes[at + 3]))) |
          ((ofMore[tripleHash(pair, third) >>> 17] ?? 0) & BEGINS_AS_THREE);
        cells[count] = at;
        count += +(walks !== 0);
        first = second;
        second = third;
        ofFirst = ofSecond;
        ofSecond = ofThird;
        oddSecond = oddThird;
      } while (++at < to && (kinds[at] ?? 0) >= firstUnspaced);
    }
    return count;
  }
}

function mark(table: Uint8Array, slot: number, flags: number): void {
  table[slot] = (table[slot] ?? 0) | flags;
}
