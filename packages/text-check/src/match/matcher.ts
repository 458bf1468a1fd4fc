import { ALPHABET, codeOf, DIGIT, isLetter, MASK, SPACE } from '../text/characters';
import { FoldedText } from '../text/folded-text';
import { endOfStretch, isPlainLetter, likenessOf, mayStandIn, standsFor } from './disguises';
import { Openings } from './openings';
import type { Match, Term } from './term';
import { NONE, ROOT, Trie } from './trie';
import { hasWordEdges } from './word-edges';

/** The most spaces and symbols that may lie between two letters of a term. */
const WIDEST_GAP = 8;
const MOST_MASKS = 4;
const ANY_MASK = '○';
const MASK_CODE = codeOf(ANY_MASK);

/** A term is also sought as a plural, and with its first letter masked, which no walk from a letter would find. */
function keyedForms<Meaning>(term: Term<Meaning>): [string, Term<Meaning>][] {
  const { letters, endsInAlphabet, startsSpaced } = term.spelling;
  const forms: [string, Term<Meaning>][] = [[letters, term]];
  if (endsInAlphabet && letters.length >= 4 && !letters.endsWith('s')) {
    forms.push([`${letters}s`, { ...term, spelling: { ...term.spelling, letters: `${letters}s` } }]);
  }
  const isSought = term.reach === 'sought' || term.reach === 'anywhere';
  if (isSought && letters.length >= (startsSpaced ? 5 : 3)) forms.push([ANY_MASK + letters.slice(1), term]);
  return forms;
}

/**
 * Finds every term in one pass. From each cell where a word can start it walks a trie, branching where a cell can
 * be read in more than one way. No walk is longer than the longest term, so time is linear in the text.
 */
export class Matcher<Meaning> {
  private readonly trie: Trie<Term<Meaning>>;
  private readonly openings: Openings;
  private readonly startsInsideWords: boolean;
  /** The cell that each letter of the walk so far was read from. */
  private readonly path: Int32Array;
  private text = new FoldedText();
  private matches: Match<Meaning>[] = [];
  private exceptions: Match<Meaning>[] = [];
  private masks = 0;

  constructor(terms: readonly Term<Meaning>[]) {
    const forms = terms.flatMap(keyedForms);
    this.trie = new Trie(forms);
    this.startsInsideWords = terms.some((term) => term.reach === 'anywhere');
    this.openings = new Openings(this.startsInsideWords);
    for (const [key, term] of forms) this.openings.add(key, term.spelling.breaks[0]);
    this.path = new Int32Array(forms.reduce((longest, [key]) => Math.max(longest, key.length), 1));
  }

  /** The matches that start between `from` and `to`, in order of their starts. */
  find(text: FoldedText, from = 0, to = text.length): Match<Meaning>[] {
    this.text = text;
    this.matches = [];
    if (this.exceptions.length > 0) this.exceptions = [];
    const count = this.openings.find(text, from, to);
    const { cells } = this.openings;
    for (let index = 0; index < count; index++) {
      const at = cells[index] ?? 0;
      if (text.kinds[at] === MASK) this.follow(this.trie.child(ROOT, MASK_CODE), 0, at);
      else this.read(ROOT, 0, at);
    }
    return this.exceptions.length > 0 ? withoutExcepted(this.matches, this.exceptions) : this.matches;
  }

  /** Reads the cell at `at` as the letter after `node`, in each way that it can be read. */
  private read(node: number, depth: number, at: number): void {
    const code = this.text.codes[at] ?? 0;
    const child = this.trie.child(node, code);
    if (child !== NONE) this.follow(child, depth, at);
    if (!mayStandIn(code)) return;
    for (let others = standsFor[code] ?? 0; others !== 0; others >>>= 16) {
      this.follow(this.trie.child(node, others & 0xffff), depth, at);
    }
  }

  private readMask(node: number, depth: number, at: number): void {
    if (this.masks === MOST_MASKS) return;
    this.masks++;
    for (let child = this.trie.firstChild(node); child !== NONE; child = this.trie.nextSibling(child)) {
      this.follow(child, depth, at);
    }
    this.masks--;
  }

  /** Goes on from a node that the cell at `from` led to. Plain letters, which most are, need no branching. */
  private follow(start: number, startDepth: number, from: number): void {
    const { trie, path, startsInsideWords } = this;
    const { codes, kinds } = this.text;
    for (
      let node = start, depth = startDepth, at = from;
      node !== NONE;
      node = trie.child(node, codes[++at] ?? 0)
    ) {
      path[depth] = at;
      if ((kinds[at + 1] ?? 0) < DIGIT || !isPlainLetter(codes, at + 1)) return this.branch(node, depth, at);
      const isMidWord = kinds[at + 1] === ALPHABET && kinds[at] === ALPHABET && !startsInsideWords;
      if (!isMidWord && trie.hasValues(node)) this.report(node, at, at + 1);
      depth++;
    }
  }

  private branch(node: number, depth: number, at: number): void {
    const stretchEnd = endOfStretch(this.text, at);
    if (this.trie.hasValues(node)) this.report(node, at, stretchEnd);
    if (!this.trie.hasChildren(node)) return;
    const { codes } = this.text;
    this.readOn(node, depth + 1, at + 1);
    if (!isLetter(this.text.kind(at))) return;
    // The term may go on after the whole stretch, or with a letter of it, as in 「ビビビッチ」.
    for (let next = at + 2; next <= stretchEnd; next++) {
      if (next === stretchEnd || codes[next] !== codes[next - 1]) this.readOn(node, depth + 1, next);
    }
  }

  /** Seeks the next letter at `from`, or past the spaces and symbols there. */
  private readOn(node: number, depth: number, from: number): void {
    const { kinds, length } = this.text;
    for (let at = from; at < length && at <= from + WIDEST_GAP; at++) {
      const kind = kinds[at] ?? 0;
      if (kind === MASK) {
        if (at === from) this.readMask(node, depth, at);
        // A run of masks either hides letters or separates them, never some of each.
        if (kinds[from - 1] === MASK) return;
      } else if (kind !== SPACE) this.read(node, depth, at);
      if (kind >= DIGIT) return;
    }
  }

  private report(node: number, last: number, stretchEnd: number): void {
    const { text, path } = this;
    if (text.kinds[last] === ALPHABET && text.kinds[stretchEnd] === ALPHABET && !this.startsInsideWords)
      return;
    const from = path[0] ?? 0;
    const to = text.kinds[last] === DIGIT ? last + 1 : stretchEnd;
    for (const term of this.trie.valuesAt(node)) {
      if (!hasWordEdges(text, term, from, to)) continue;
      const likeness = likenessOf(text, term, path);
      if (!likeness) continue;
      (term.isException ? this.exceptions : this.matches).push({ from, to, meaning: term.meaning, likeness });
    }
  }
}

function withoutExcepted<Meaning>(matches: Match<Meaning>[], exceptions: Match<Meaning>[]): Match<Meaning>[] {
  const exceptedUntil = new Map<Meaning, number>();
  let next = 0;
  return matches.filter((match) => {
    for (
      let exception = exceptions[next];
      exception && exception.from <= match.from;
      exception = exceptions[++next]
    ) {
      exceptedUntil.set(exception.meaning, Math.max(exception.to, exceptedUntil.get(exception.meaning) ?? 0));
    }
    return match.to > (exceptedUntil.get(match.meaning) ?? 0);
  });
}
