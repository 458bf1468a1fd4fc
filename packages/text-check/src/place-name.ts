import { concernAt, conclude, type Concern } from './findings';
import { exceptions, phrases } from './lexicon/phrases';
import { ALWAYS_DOUBTFUL, ALWAYS_PRIVATE, DOUBTFUL, PRIVATE } from './lexicon/places';
import { Matcher } from './match/matcher';
import { termsFor, type Reach, type Term } from './match/term';
import { FoldedText } from './text/folded-text';
import type { Finding } from './types';

type Severity = Concern['verdict'];

const REASONS: Record<Severity, string> = {
  refuse: 'Names a private place or a drinking place.',
  flag: 'May name a private place or a drinking place.',
};

const terms = (verdict: Severity, reach: Reach, list: string): Term<Severity>[] =>
  termsFor(verdict, reach, phrases(list), exceptions(list));

let matcher: Matcher<Severity> | undefined;

export function placeConcerns(text: FoldedText): Concern[] {
  matcher ??= new Matcher([
    ...terms('refuse', 'anywhere', ALWAYS_PRIVATE),
    ...terms('refuse', 'sought', PRIVATE),
    ...terms('flag', 'anywhere', ALWAYS_DOUBTFUL),
    ...terms('flag', 'sought', DOUBTFUL),
  ]);
  return matcher.find(text).map((match) => {
    const verdict = match.likeness === 'doubtful' ? 'flag' : match.meaning;
    return concernAt(match, verdict, 'unsafe_meeting', REASONS[verdict]);
  });
}

/** The rules for a visit's place name that hold whatever the word list says. */
export function checkPlaceName(name: string): Finding {
  const text = new FoldedText().read(name);
  return conclude(text, placeConcerns(text));
}
