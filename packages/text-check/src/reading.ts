import type { Cue } from './lexicon/cues';
import { GRAMMAR_CUES } from './lexicon/cues/context';
import { Matcher } from './match/matcher';
import { termsFor, type Match, type Term } from './match/term';
import { exceptions, phrases } from './lexicon/phrases';
import { STOP } from './text/characters';
import { FoldedText, type Range } from './text/folded-text';
import type { ListEntry } from './types';

export type Word = Match<ListEntry>;
export type Hint = Match<Cue>;
export type CueLexicon = Partial<Record<Cue, string>>;

/** How far a word's context reaches in a text without punctuation. */
const LONGEST_HALF_SENTENCE = 120;

/** One text, folded, with the listed words and the cues that were found in it, each in order of their starts. */
export class Reading {
  readonly words: Word[] = [];
  readonly hints: Hint[] = [];
  readonly allowed: Range[] = [];

  constructor(readonly text: FoldedText) {}

  isAllowed({ from, to }: Range): boolean {
    const { allowed } = this;
    return allowed.length > 0 && to <= (allowed[firstFrom(allowed, from + 1) - 1]?.to ?? 0);
  }

  /** The sentence that holds the range, without its full stop. */
  sentenceAround(range: Range): Range {
    const { kinds, length } = this.text;
    const stop = STOP;
    const first = Math.max(range.from - LONGEST_HALF_SENTENCE, 0);
    const end = Math.min(range.to + LONGEST_HALF_SENTENCE, length);
    let { from, to } = range;
    while (from > first && kinds[from - 1] !== stop) from--;
    while (to < end && kinds[to] !== stop) to++;
    return { from, to };
  }

  /** That sentence with the one before it and the one after it. */
  passageAround(range: Range): Range {
    const { from, to } = this.sentenceAround(range);
    return this.sentenceAround({ from: Math.max(from - 3, 0), to: Math.min(to + 3, this.text.length) });
  }

  /** The first hint of one of `cues` that starts in the range. */
  find(cues: readonly Cue[], { from, to }: Range): Hint | undefined {
    for (let index = firstFrom(this.hints, from); index < this.hints.length; index++) {
      const hint = this.hints[index];
      if (!hint || hint.from >= to) break;
      if (cues.includes(hint.meaning)) return hint;
    }
    return undefined;
  }

  has(cues: readonly Cue[], range: Range): boolean {
    return this.find(cues, range) !== undefined;
  }
}

/** The index of the first range that starts at `at` or later. */
export function firstFrom(ranges: readonly Range[], at: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ranges[middle]?.from ?? 0) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function cueTerms(lexicons: readonly CueLexicon[]): Term<Cue>[] {
  return lexicons.flatMap((lexicon) =>
    Object.entries(lexicon).flatMap(([cue, list]) =>
      termsFor(cue as Cue, 'cue', phrases(list), exceptions(list)),
    ),
  );
}

const isHint = (match: Match<ListEntry | Cue>): match is Hint => typeof match.meaning === 'string';

/** A masked word can be read as dozens of listed ones. Of those that would be judged alike, one is enough. */
function addWord(words: Word[], word: Word): void {
  const { list, rule, context } = word.meaning;
  for (let index = words.length - 1; index >= 0 && words[index]?.from === word.from; index--) {
    const { to, likeness, meaning } = words[index] as Word;
    const isAlike = meaning.list === list && meaning.rule === rule && meaning.context === context;
    if (isAlike && to === word.to && likeness === word.likeness) return;
  }
  words.push(word);
}

/** Reads texts for a word list and a set of cues at once. A reading is good until the next one is made. */
export class Reader {
  private readonly text = new FoldedText();
  private readonly grammar = new Matcher(cueTerms([GRAMMAR_CUES]));
  private readonly matcher: Matcher<ListEntry | Cue>;

  constructor(entries: readonly ListEntry[], cues: readonly Term<Cue>[]) {
    const listed = entries.flatMap((entry) =>
      termsFor(entry, entry.list === 'allowed' ? 'literal' : 'sought', [entry.text], entry.except),
    );
    this.matcher = new Matcher<ListEntry | Cue>([...listed, ...cues]);
  }

  read(typed: string): Reading {
    const reading = new Reading(this.text.read(typed));
    for (const match of this.matcher.find(reading.text)) {
      if (isHint(match)) reading.hints.push(match);
      else if ((match as Word).meaning.list !== 'allowed') addWord(reading.words, match as Word);
      // Keeping only those that reach further leaves the list in order of ends too.
      else if (!reading.isAllowed(match)) reading.allowed.push(match);
    }
    if (reading.words.length > 0) this.addGrammar(reading);
    return reading;
  }

  private addGrammar(reading: Reading): void {
    let readTo = 0;
    for (const word of reading.words) {
      if (word.to <= readTo) continue;
      const { from, to } = reading.sentenceAround(word);
      for (const hint of this.grammar.find(reading.text, Math.max(from, readTo), to))
        reading.hints.push(hint);
      readTo = to;
    }
    reading.hints.sort((a, b) => a.from - b.from);
  }
}
