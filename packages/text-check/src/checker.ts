import { judgeWords } from './contexts';
import { findDetails } from './details';
import { conclude, type Concern } from './findings';
import { CONTEXT_CUES } from './lexicon/cues/context';
import { DETAIL_CUES } from './lexicon/cues/details';
import { placeConcerns } from './place-name';
import { cueTerms, Reader, type Reading } from './reading';
import type { Checker, ListEntry, Surface } from './types';

/** Every cue that a refusal can depend on. */
export const REFUSAL_CUES = [CONTEXT_CUES, DETAIL_CUES];

/** What the client and the server both check. Nothing else can refuse, which is why they agree. */
export function sharedConcerns(reading: Reading, surface: Surface): Concern[] {
  const concerns: Concern[] = [];
  judgeWords(reading, surface, concerns);
  findDetails(reading, surface, concerns);
  return surface === 'visit' ? concerns.concat(placeConcerns(reading.text)) : concerns;
}

export function createChecker(entries: readonly ListEntry[]): Checker {
  const reader = new Reader(entries, cueTerms(REFUSAL_CUES));
  return {
    check(text, surface) {
      const reading = reader.read(text);
      return conclude(reading.text, sharedConcerns(reading, surface));
    },
  };
}
