import type { Span } from '../types';
import {
  codeOf,
  DIGIT,
  foldCharacter,
  INVISIBLE,
  isKana,
  isLetter,
  isSpacedLetter,
  MASK,
  SPACE,
  STOP,
  SYMBOL,
  VOICING,
} from './characters';

/** Cells of a folded text; the end is exclusive. */
export interface Range {
  from: number;
  to: number;
}

/** No word has a letter more than this many times in a row, so longer runs are cut to it. */
const LONGEST_RUN = 3;
const LONG_VOWEL = codeOf('ー');
const TILDE = codeOf('~');
const ASTERISK = codeOf('*');
const FULL_STOP = codeOf('.');
const isExclaiming = (code: number): boolean => code === 0x21 || code === 0x3f;

/** Held apart, since finding it on each of the engine's many kinds of string costs more than calling it. */
const { charCodeAt } = String.prototype;

/** Filled as characters are met: the one cell that a UTF-16 unit folds to, or 0. */
const singleCells = new Int32Array(0x10000);
const otherCells = new Map<number, number[]>();
const MOST_REMEMBERED = 4096;

function cellsOf(point: number): number[] {
  const known = otherCells.get(point);
  if (known) return known;
  const cells = foldCharacter(point);
  const isSurrogate = point >= 0xd800 && point <= 0xdfff;
  if (cells.length === 1 && point <= 0xffff && !isSurrogate) singleCells[point] = cells[0] ?? 0;
  else if (otherCells.size < MOST_REMEMBERED) otherCells.set(point, cells);
  return cells;
}

/**
 * A text with its disguises of case, width, accent, script and invisible characters undone, as a row of cells that
 * each know where they were typed. One is reused from text to text, so that checking allocates next to nothing.
 */
export class FoldedText {
  length = 0;
  codes = new Uint16Array(256);
  kinds = new Uint8Array(256);
  private starts = new Int32Array(256);
  private ends = new Int32Array(256);
  private hasAsterisk = false;
  private typed = '';

  read(typed: string): this {
    this.length = 0;
    this.typed = typed;
    this.hasAsterisk = false;
    this.reserve(typed.length);
    for (let at = this.readPlain(typed, 0); at < typed.length; at = this.readPlain(typed, at)) {
      const cell = singleCells[typed.charCodeAt(at)] ?? 0;
      if (cell !== 0) {
        this.append(cell, at, ++at);
        continue;
      }
      const start = at;
      const point = typed.codePointAt(at) ?? 0;
      const cells = cellsOf(point);
      at += point > 0xffff ? 2 : 1;
      this.reserve(this.length + cells.length + typed.length - at);
      // An accent folds to nothing, but belongs to the letter before it.
      if (cells.length === 0 && this.length > 0) this.ends[this.length - 1] = at;
      for (const part of cells) this.append(part, start, at);
    }
    this.codes[this.length] = 0;
    this.kinds[this.length] = STOP;
    if (this.hasAsterisk) this.unmaskEmphasis();
    return this;
  }

  code(at: number): number {
    return at >= 0 && at < this.length ? (this.codes[at] ?? 0) : 0;
  }

  /** Beyond either end, the text reads as a full stop. */
  kind(at: number): number {
    return at >= 0 && at < this.length ? (this.kinds[at] ?? STOP) : STOP;
  }

  slice(from: number, to: number): string {
    let text = '';
    for (let at = Math.max(from, 0); at < Math.min(to, this.length); at++)
      text += String.fromCharCode(this.code(at));
    return text;
  }

  /** Whether these folded letters stand at `at`. */
  holds(letters: string, at: number): boolean {
    for (let letter = 0; letter < letters.length; letter++) {
      if (this.code(at + letter) !== letters.charCodeAt(letter)) return false;
    }
    return true;
  }

  hasLetters(from: number, to: number): boolean {
    for (let at = from; at < to; at++) if (isLetter(this.kind(at))) return true;
    return false;
  }

  isCapital(at: number): boolean {
    const code = charCodeAt.call(this.typed, this.starts[at] ?? 0);
    return at < this.length && code >= 0x41 && code <= 0x5a;
  }

  /** Where the cells were typed. */
  span({ from, to }: Range): Span {
    return [this.starts[from] ?? 0, this.ends[to - 1] ?? 0];
  }

  /** Copies letters and the single spaces after them, which is most of any text. Returns where it had to stop. */
  private readPlain(typed: string, from: number): number {
    const { codes, kinds, starts, ends } = this;
    const table = singleCells;
    const firstLetter = DIGIT << 16;
    const space = (SPACE << 16) | 0x20;
    let { length } = this;
    let last = (this.kind(length - 1) << 16) | this.code(length - 1);
    let at = from;
    for (const end = typed.length; at < end; at++) {
      const cell = table[charCodeAt.call(typed, at)] ?? 0;
      if (cell < firstLetter ? cell !== space || last < firstLetter : (cell & 0xffff) === (last & 0xffff))
        break;
      codes[length] = cell;
      kinds[length] = cell >> 16;
      starts[length] = at;
      ends[length++] = at + 1;
      last = cell;
    }
    this.length = length;
    return at;
  }

  private append(cell: number, start: number, end: number): void {
    const { codes, kinds, length } = this;
    let code = cell & 0xffff;
    let kind = cell >> 16;
    if (kind < DIGIT) {
      const before = this.kind(length - 1);
      const codeBefore = this.code(length - 1);
      if (kind === INVISIBLE) return;
      if (kind === VOICING) return this.voiceLast(code, end);
      if (kind === SPACE) {
        if (before === SPACE || before === STOP) return;
        if (codeBefore === FULL_STOP || isExclaiming(codeBefore)) kinds[length - 1] = STOP;
      } else if (isKana(before) && (code === LONG_VOWEL || code === TILDE)) {
        code = LONG_VOWEL;
        kind = before;
      } else if (isExclaiming(code) && !isSpacedLetter(before) && before !== SPACE) kind = STOP;
      else if (code === ASTERISK) this.hasAsterisk = true;
    }
    if (length >= LONGEST_RUN && codes[length - 1] === code && kind !== DIGIT && kind !== MASK) {
      if (codes[length - 2] === code && codes[length - 3] === code) {
        this.ends[length - 1] = end;
        return;
      }
    }
    codes[length] = code;
    kinds[length] = kind;
    this.starts[length] = start;
    this.ends[length] = end;
    this.length = length + 1;
  }

  private voiceLast(mark: number, end: number): void {
    const last = this.length - 1;
    if (!isKana(this.kind(last))) return;
    this.codes[last] = codeOf(String.fromCharCode(this.code(last), mark).normalize('NFC'));
    this.ends[last] = end;
  }

  /** Asterisks around words, as in `**who**`, stress them and hide no letters. */
  private unmaskEmphasis(): void {
    let opening: Range | null = null;
    for (let from = 0, to = 1; from < this.length; from = to++) {
      if (this.code(from) !== ASTERISK) continue;
      while (this.code(to) === ASTERISK) to++;
      const opens = !isSpacedLetter(this.kind(from - 1)) && isLetter(this.kind(to));
      if (opening && opening.to - opening.from === to - from && !isSpacedLetter(this.kind(to))) {
        this.kinds.fill(SYMBOL, opening.from, opening.to).fill(SYMBOL, from, to);
        opening = null;
      } else if (opens) opening = { from, to };
    }
  }

  private reserve(cells: number): void {
    // The matcher looks a few cells past the end.
    if (cells + 4 < this.codes.length) return;
    const grown = <Row extends Uint8Array | Uint16Array | Int32Array>(row: Row, larger: Row): Row => {
      larger.set(row);
      return larger;
    };
    this.codes = grown(this.codes, new Uint16Array(cells * 2));
    this.kinds = grown(this.kinds, new Uint8Array(cells * 2));
    this.starts = grown(this.starts, new Int32Array(cells * 2));
    this.ends = grown(this.ends, new Int32Array(cells * 2));
  }
}
