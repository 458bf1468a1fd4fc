import { codeOf, DIGIT, HIRAGANA, isLetter, MASK, PAUSE, STOP } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { DRAWLING_KANA, STAND_INS } from './disguises';
import type { Form } from './forms';

/** What is known of one letter, or of two in a row: a term goes on from them, a listed word does, or one ends. */
const BEGINS_TERM = 1;
const BEGINS_LISTED = 2;
const ALWAYS_WALK = 4;
/** Known of one letter alone, in the bit that it lets through: "ー" may be put into any listed word. */
const DRAWLS = BEGINS_LISTED << 3;

const SLOT_BITS = 15;
const extend = (hash: number, code: number): number => Math.imul(hash ^ code, 0x9e3779b1);
const begin = (code: number): number => code << 16;
const slotOf = (hash: number): number => hash >>> (32 - SLOT_BITS);

const bitOfThree = (hash: number): number => 16 << ((hash >>> 15) & 3);

/** By kind: `BEGINS_TERM` where the cell may be a gap or a mask inside a word. A clause's end is judged apart. */
const MAY_INTERRUPT = Uint8Array.from({ length: 16 }, (_, kind) =>
  kind < HIRAGANA && kind !== STOP && kind !== PAUSE ? BEGINS_TERM : 0,
);

/** The flags of the letters before a cell that call for a walk whatever it is, since it may be a gap or a stretch. */
const oddness = (letter: number, kind: number, isDoubled: number): number =>
  ALWAYS_WALK | ((letter & DRAWLS) >> 3) | (MAY_INTERRUPT[kind] ?? 0) | isDoubled;

function mark(table: Uint8Array | Int32Array, slot: number, flags: number): void {
  table[slot] = (table[slot] ?? 0) | flags;
}

/**
 * The first three letters of every term. A Japanese word can start at any cell, and this rules out most cells by
 * arithmetic alone, where a walk of the trie would cost several mispredicted branches.
 */
export class Openings {
  /** For each code, its flags, and above them the code that it is hashed as: the one that it may stand in for. */
  private readonly letters = new Int32Array(0x10000).map((_, code) => code << 8);
  /** By hash, the flags of two letters, and in the upper four bits whether three begin a term. */
  private readonly runs = new Uint8Array(1 << SLOT_BITS);
  /** The cells at which `find` last saw that a term may start. */
  cells = new Int32Array(256);
  private count = 0;

  constructor(
    forms: readonly Form<unknown>[],
    private readonly insideWords: boolean,
  ) {
    const { letters } = this;
    for (const row of STAND_INS) if (codeOf(row) >= 0x80) letters[codeOf(row)] = row.charCodeAt(1) << 8;
    for (const form of forms) this.add(form);
    for (const row of STAND_INS) {
      const inherited = (letters[row.charCodeAt(1)] ?? 0) & 0xff;
      mark(letters, codeOf(row), codeOf(row) < 0x80 ? ALWAYS_WALK : inherited);
    }
    for (const kana of DRAWLING_KANA) mark(letters, codeOf(kana), DRAWLS);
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
      if (kind >= MASK || ((this.letters[codes[at] ?? 0] ?? 0) & 0xff) !== 0) this.cells[this.count++] = at;
      at++;
      // Digits and the alphabet are neighbouring kinds.
      if (kind >= DIGIT && !this.insideWords) while (((kinds[at] ?? 0) - DIGIT) >>> 0 < 2) at++;
    }
    return this.count;
  }

  private add({ key, term }: Form<unknown>): void {
    const length = term.spelling.breaks[0] ?? key.length;
    const goesOn = term.reach === 'cue' ? BEGINS_TERM : BEGINS_TERM | BEGINS_LISTED;
    mark(this.letters, codeOf(key), length === 1 ? ALWAYS_WALK : goesOn);
    if (codeOf(key) < 0x80 || length === 1) return;
    const [first = 0, second = 0, third = 0] = [0, 1, 2].map(
      (at) => (this.letters[key.charCodeAt(at)] ?? 0) >> 8,
    );
    const two = extend(begin(first), second);
    const three = extend(two, third);
    mark(this.runs, slotOf(two), length === 2 ? ALWAYS_WALK : goesOn);
    if (length > 2) mark(this.runs, slotOf(three), bitOfThree(three));
  }

  /** Reads one run of Japanese and returns its end. */
  private findInJapanese(text: FoldedText, from: number, to: number): number {
    const { codes, kinds } = text;
    const { letters, runs, cells } = this;
    const firstJapanese = HIRAGANA;
    let { count } = this;
    let at = from;
    let first = letters[codes[at] ?? 0] ?? 0;
    let second = letters[codes[at + 1] ?? 0] ?? 0;
    let oddSecond = oddness(
      second,
      kinds[at + 1] ?? 0,
      +(second === first) | +(codes[at + 1] === codes[at + 2]),
    );
    let walks: number;
    do {
      const code = codes[at + 2] ?? 0;
      const third = letters[code] ?? 0;
      const oddThird = oddness(third, kinds[at + 2] ?? 0, +(third === second) | +(code === codes[at + 3]));
      const two = extend(begin(first >> 8), second >> 8);
      const three = extend(two, third >> 8);
      const ofTwo = (runs[slotOf(two)] ?? 0) & -(first & BEGINS_TERM);
      const ofThree = (runs[slotOf(three)] ?? 0) & -(ofTwo & BEGINS_TERM);
      walks = (first & oddSecond) | (ofTwo & oddThird) | (ofThree & bitOfThree(three));
      cells[count] = at;
      count += +(walks !== 0);
      first = second;
      second = third;
      oddSecond = oddThird;
    } while (++at < to && (kinds[at] ?? 0) >= firstJapanese);
    // A word goes on past a clause's end only if it is spaced out letter by letter, as in 「き。も。い」.
    const mayBeSpacedOut = at === from + 1 || !isLetter(text.kind(at + 1)) || !isLetter(text.kind(at + 2));
    if (walks === 0 && mayBeSpacedOut) cells[count++] = at - 1;
    this.count = count;
    return at;
  }
}
