import type { Range } from '../text/folded-text';
import { spell, type Spelling } from './spelling';

/**
 * How freely a term is matched.
 * - `sought`: a listed word, which people try to hide, so every disguise is undone.
 * - `anywhere`: the same, and inside longer words too.
 * - `cue`: an everyday word that only hints, so the far-fetched readings are left out.
 * - `literal`: an allowed phrase or exception, which a disguise must not be able to stretch over something else.
 */
export type Reach = 'sought' | 'anywhere' | 'cue' | 'literal';

export interface Term<Meaning> {
  spelling: Spelling;
  reach: Reach;
  meaning: Meaning;
  /** An exception hides the matches of the same meaning that lie inside it. */
  isException: boolean;
}

/** `doubtful` could be an accident of spacing, so it may flag but never refuse. */
export type Likeness = 'plain' | 'disguised' | 'doubtful';

export interface Match<Meaning> extends Range {
  meaning: Meaning;
  likeness: Likeness;
}

/** The terms that find `phrases`, but not inside one of `exceptions`. */
export function termsFor<Meaning>(
  meaning: Meaning,
  reach: Reach,
  phrases: readonly string[],
  exceptions: readonly string[] = [],
): Term<Meaning>[] {
  return [
    ...phrases.map((phrase) => ({ spelling: spell(phrase), reach, meaning, isException: false })),
    ...exceptions.map((phrase) => ({
      spelling: spell(phrase),
      reach: 'literal' as const,
      meaning,
      isException: true,
    })),
  ].filter((term) => term.spelling.letters !== '');
}
