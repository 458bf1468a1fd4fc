import { ALPHABET, codeOf, DIGIT, isLetter, isSpacedLetter, MASK, SPACE } from '../text/characters';
import { FoldedText } from '../text/folded-text';
import { endOfStretch, likenessOf, standsFor } from './disguises';
import type { Match, Term } from './term';
import { NONE, ROOT, Trie } from './trie';
import { hasWordEdges } from './word-edges';

/** The most spaces and symbols that may lie between two letters of a term. */
const WIDEST_GAP = 8;
const MOST_MASKS = 5;
const ANY_MASK = '○';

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
    this.path = new Int32Array(forms.reduce((longest, [key]) => Math.max(longest, key.length), 1));
  }

  /** The matches in order of their starts. */
  find(text: FoldedText): Match<Meaning>[] {
    this.text = text;
    this.matches = [];
    if (this.exceptions.length > 0) this.exceptions = [];
    const { kinds, length } = text;
    let inWord = false;
    for (let at = 0; at < length; at++) {
      const kind = kinds[at] ?? 0;
      const isSpaced = isSpacedLetter(kind);
      if (kind === MASK) this.follow(this.trie.child(ROOT, codeOf(ANY_MASK)), 0, at);
      else if (kind !== SPACE && (!inWord || !isSpaced || this.startsInsideWords)) this.read(ROOT, 0, at);
      inWord = isSpaced;
    }
    return this.exceptions.length > 0 ? withoutExcepted(this.matches, this.exceptions) : this.matches;
  }

  /** Reads the cell at `at` as the letter after `node`, in each way that it can be read. */
  private read(node: number, depth: number, at: number): void {
    const code = this.text.codes[at] ?? 0;
    const child = this.trie.child(node, code);
    if (child !== NONE) this.follow(child, depth, at);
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

  private follow(node: number, depth: number, at: number): void {
    if (node === NONE) return;
    this.path[depth] = at;
    const stretchEnd = endOfStretch(this.text, at);
    const terms = this.trie.valuesAt(node);
    if (terms) this.report(terms, at, stretchEnd);
    if (this.trie.firstChild(node) === NONE) return;
    this.readOn(node, depth + 1, at + 1);
    if (stretchEnd > at + 1 && isLetter(this.text.kind(at))) this.readOn(node, depth + 1, stretchEnd);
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

  private report(terms: Term<Meaning>[], last: number, stretchEnd: number): void {
    const { text, path } = this;
    if (text.kinds[last] === ALPHABET && text.kinds[stretchEnd] === ALPHABET && !this.startsInsideWords)
      return;
    const from = path[0] ?? 0;
    const to = text.kinds[last] === DIGIT ? last + 1 : stretchEnd;
    for (const term of terms) {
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
