import { codeOf, DIGIT, HIRAGANA, isLetter, MASK, PAUSE, STOP } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { DISGUISING } from './disguises';

/** What is known of one letter, or of two in a row. The upper four bits of a slot hold three in a row. */
const BEGINS_TERM = 1;
const ALWAYS_WALK = 2;
const MAY_DISGUISE = 4;

const pairHash = (first: number, second: number): number => Math.imul((first << 16) | second, 0x9e3779b1);
const tripleHash = (pair: number, third: number): number => Math.imul(pair ^ third, 0x85ebca6b);
const slotOf = (hash: number): number => hash >>> 17;
const tripleBit = (hash: number): number => 16 << ((hash >>> 15) & 3);

/** By kind: 1 where the cell may be a gap or a mask inside a Japanese word. A clause's end is judged apart. */
const MAY_INTERRUPT = Uint8Array.from(
  { length: 16 },
  (_, kind) => +(kind < HIRAGANA && kind !== STOP && kind !== PAUSE),
);

function mark(table: Uint8Array, slot: number, flags: number): void {
  table[slot] = (table[slot] ?? 0) | flags;
}

/**
 * The first one, two and three letters of every term. A Japanese word can start at any cell, and this rules out most
 * cells by arithmetic alone, where a walk of the trie would cost several mispredicted branches.
 */
export class Openings {
  private readonly ofOne = new Uint8Array(0x10000);
  private readonly ofMore = new Uint8Array(0x8000);
  /** The cells at which `find` last saw that a term may start. */
  cells = new Int32Array(256);
  private count = 0;

  constructor(private readonly insideWords: boolean) {
    for (const character of DISGUISING) mark(this.ofOne, codeOf(character), MAY_DISGUISE);
  }

  add(key: string, firstBreak = key.length): void {
    const pair = pairHash(key.charCodeAt(0), key.charCodeAt(1));
    const triple = tripleHash(pair, key.charCodeAt(2));
    mark(this.ofOne, codeOf(key), firstBreak === 1 ? ALWAYS_WALK : BEGINS_TERM);
    if (codeOf(key) < 0x80) return;
    if (firstBreak > 1) mark(this.ofMore, slotOf(pair), firstBreak === 2 ? ALWAYS_WALK : BEGINS_TERM);
    if (firstBreak > 2) mark(this.ofMore, slotOf(triple), tripleBit(triple));
  }

  /** Fills `cells` and returns how many there are. */
  find(text: FoldedText, from: number, to: number): number {
    if (this.cells.length <= to) this.cells = new Int32Array(to * 2);
    const { codes, kinds } = text;
    this.count = 0;
    for (let at = from; at < to;) {
      const kind = kinds[at] ?? 0;
      if (kind >= HIRAGANA) {
        at = this.findInJapanese(text, at, to);
        continue;
      }
      if (kind >= MASK || this.ofOne[codes[at] ?? 0] !== 0) this.cells[this.count++] = at;
      at++;
      // Digits and the alphabet are neighbouring kinds.
      if (kind >= DIGIT && !this.insideWords) while (((kinds[at] ?? 0) - DIGIT) >>> 0 < 2) at++;
    }
    return this.count;
  }

  /** Reads one run of Japanese and returns its end. An "odd" letter may be a gap, a stand-in or a stretch. */
  private findInJapanese(text: FoldedText, from: number, to: number): number {
    const { codes, kinds } = text;
    const { ofOne, ofMore, cells } = this;
    const firstJapanese = HIRAGANA;
    let { count } = this;
    let at = from;
    let first = codes[at] ?? 0;
    let second = codes[at + 1] ?? 0;
    let ofFirst = ofOne[first] ?? 0;
    let ofSecond = ofOne[second] ?? 0;
    let oddSecond = ((ofSecond >> 2) & 1) | (MAY_INTERRUPT[kinds[at + 1] ?? 0] ?? 0) | +(second === first);
    let walks: number;
    do {
      const third = codes[at + 2] ?? 0;
      const ofThird = ofOne[third] ?? 0;
      const repeats = +(third === second);
      const oddThird = ((ofThird >> 2) & 1) | (MAY_INTERRUPT[kinds[at + 2] ?? 0] ?? 0) | repeats;
      const pair = pairHash(first, second);
      const triple = tripleHash(pair, third);
      walks =
        (ofFirst & (ALWAYS_WALK | MAY_DISGUISE | oddSecond | repeats)) |
        ((ofMore[slotOf(pair)] ?? 0) & (ALWAYS_WALK | oddThird | +(third === codes[at + 3]))) |
        ((ofMore[slotOf(triple)] ?? 0) & tripleBit(triple));
      cells[count] = at;
      count += +(walks !== 0);
      first = second;
      second = third;
      ofFirst = ofSecond;
      ofSecond = ofThird;
      oddSecond = oddThird;
    } while (++at < to && (kinds[at] ?? 0) >= firstJapanese);
    // A word goes on past a clause's end only if it is spaced out letter by letter, as in 「き。も。い」.
    const mayBeSpacedOut = at === from + 1 || !isLetter(text.kind(at + 1)) || !isLetter(text.kind(at + 2));
    if (walks === 0 && mayBeSpacedOut) cells[count++] = at - 1;
    this.count = count;
    return at;
  }
}
