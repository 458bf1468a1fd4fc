import { ALPHABET, codeOf, DIGIT, isLetter, MASK, SPACE } from '../text/characters';
import { FoldedText } from '../text/folded-text';
import { endOfStretch, isPlainLetter, likenessOf, mayStandIn, standsFor } from './disguises';
import { ANY_MASK, formsOf, gapsOn, NOT_PLAIN, type Form } from './forms';
import { Openings } from './openings';
import type { Match, Term } from './term';
import { NONE, ROOT, Trie } from './trie';
import { hasWordEdges } from './word-edges';

/** The most spaces and symbols that may lie between two letters of a term. */
const WIDEST_GAP = 8;
const MOST_MASKS = 4;
/** A cue is an everyday word, which nobody masks heavily. */
const MOST_MASKS_IN_CUE = 1;
const MASK_CODE = codeOf(ANY_MASK);

/** Labels on the trie's nodes, which end a walk as soon as no term below could accept it. */
const WORD_ENDS = 1;
const LEADS_TO_LISTED = 2;
const labelsOf = ({ term }: Form<unknown>, letters: number): number =>
  (term.reach === 'cue' || term.isException ? 0 : LEADS_TO_LISTED) |
  (term.spelling.breaks.includes(letters) ? WORD_ENDS : 0);

const isInsideMaskedWord = (text: FoldedText, at: number): boolean =>
  text.kind(at - 1) === ALPHABET || (text.kind(at - 1) === MASK && text.kind(at + 1) !== ALPHABET);

/**
 * Finds every term in one pass. From each cell where a word can start it walks a trie, branching where a cell can
 * be read in more than one way. No walk is longer than the longest term, so time is linear in the text.
 */
export class Matcher<Meaning> {
  private readonly trie: Trie<Form<Meaning>>;
  private readonly openings: Openings;
  private readonly startsInsideWords: boolean;
  /** The cell that each letter of the walk so far was read from. */
  private readonly path: Int32Array;
  private text = new FoldedText();
  private matches: Match<Meaning>[] = [];
  private exceptions: Match<Meaning>[] = [];
  /** How many of the walk's letters are masks, and how many are masks or stand-ins. */
  private masks = 0;
  private guesses = 0;

  constructor(terms: readonly Term<Meaning>[]) {
    const forms = terms.flatMap(formsOf);
    this.trie = new Trie(forms, labelsOf);
    this.startsInsideWords = terms.some((term) => term.reach === 'anywhere');
    this.openings = new Openings(forms, this.startsInsideWords);
    this.path = new Int32Array(forms.reduce((longest, { key }) => Math.max(longest, key.length), 1));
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
      if (text.kinds[at] !== MASK) this.read(ROOT, 0, at);
      else if (!isInsideMaskedWord(text, at)) this.follow(this.trie.child(ROOT, MASK_CODE), 0, at);
    }
    return this.exceptions.length > 0 ? withoutExcepted(this.matches, this.exceptions) : this.matches;
  }

  /** Reads the cell at `at` as the letter after `node`, in each way that it can be read. */
  private read(node: number, depth: number, at: number): void {
    const code = this.text.codes[at] ?? 0;
    const child = this.trie.child(node, code);
    if (child !== NONE) this.follow(child, depth, at);
    if (!mayStandIn(code)) return;
    this.guesses++;
    for (let others = standsFor[code] ?? 0; others !== 0; others >>>= 16) {
      const other = this.trie.child(node, others & 0xffff);
      // One letter for another is too far-fetched for a cue.
      if (other !== NONE && (this.text.kinds[at] !== ALPHABET || this.leadsToListed(other)))
        this.follow(other, depth, at);
    }
    this.guesses--;
  }

  private readMask(node: number, depth: number, at: number): void {
    if (this.masks >= (this.leadsToListed(node) ? MOST_MASKS : MOST_MASKS_IN_CUE)) return;
    this.masks++;
    this.guesses++;
    for (let child = this.trie.firstChild(node); child < this.trie.endOfChildren(node); child++) {
      if (this.masks <= MOST_MASKS_IN_CUE || this.leadsToListed(child)) this.follow(child, depth, at);
    }
    this.masks--;
    this.guesses--;
  }

  /** Masks and then a space are a whole word, as in "f*** ", and not the start of a longer one. */
  private endsMaskedWord(node: number, at: number): boolean {
    const { kinds } = this.text;
    if (this.masks < 2 || kinds[at] !== MASK || kinds[at + 1] !== SPACE) return false;
    return (this.trie.labelsAt(node) & WORD_ENDS) === 0;
  }

  private leadsToListed(node: number): boolean {
    return (this.trie.labelsAt(node) & LEADS_TO_LISTED) !== 0;
  }

  /**
   * Goes on from a node that the cell at `from` led to. Plain letters and the single spaces between words, which
   * most cells are, need no branching.
   */
  private follow(start: number, startDepth: number, from: number): void {
    const { trie, path, startsInsideWords } = this;
    const { codes, kinds } = this.text;
    for (
      let node = start, depth = startDepth, at = from;
      node !== NONE;
      node = trie.child(node, codes[++at] ?? 0), depth++
    ) {
      path[depth] = at;
      const next = kinds[at + 1] ?? 0;
      if (next >= DIGIT && isPlainLetter(codes, at + 1)) {
        const isMidWord = next === ALPHABET && kinds[at] === ALPHABET && !startsInsideWords;
        if (!isMidWord && trie.hasValues(node)) this.report(node, depth, at + 1);
      } else if (next === SPACE && kinds[at + 2] === ALPHABET && !mayStandIn(codes[at + 2] ?? 0)) {
        if (trie.hasValues(node)) this.report(node, depth, at + 1);
        // A cue goes on past a space only where its own word ends, or where it is spaced out letter by letter.
        if (trie.labelsAt(node) === 0 && depth > 0 && kinds[at - 1] === ALPHABET) return;
        if (this.endsMaskedWord(node, at)) return;
        at++;
      } else return this.branch(node, depth, at);
    }
  }

  private branch(node: number, depth: number, at: number): void {
    const stretchEnd = endOfStretch(this.text, at);
    if (this.trie.hasValues(node)) this.report(node, depth, stretchEnd);
    if (this.trie.firstChild(node) === this.trie.endOfChildren(node)) return;
    const { codes } = this.text;
    if (this.endsMaskedWord(node, at)) return;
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

  private report(node: number, depth: number, stretchEnd: number): void {
    const { text, path } = this;
    const last = path[depth] ?? 0;
    if (text.kinds[last] === ALPHABET && text.kinds[stretchEnd] === ALPHABET && !this.startsInsideWords)
      return;
    const from = path[0] ?? 0;
    const to = text.kinds[last] === DIGIT ? last + 1 : stretchEnd;
    const gaps = this.guesses === 0 && stretchEnd === last + 1 ? gapsOn(text, path, depth) : NOT_PLAIN;
    for (const { term, meaning, plainGaps } of this.trie.valuesAt(node)) {
      if (gaps === plainGaps) {
        this.matches.push({ from, to, meaning, likeness: 'plain' });
        continue;
      }
      if (this.masks > MOST_MASKS_IN_CUE && term.reach === 'cue') continue;
      const likeness = hasWordEdges(text, term, from, to) && likenessOf(text, term, path);
      if (likeness) (term.isException ? this.exceptions : this.matches).push({ from, to, meaning, likeness });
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
