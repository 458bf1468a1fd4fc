import { checkAcross } from './across';
import { REFUSAL_CUES, sharedConcerns } from './checker';
import { conclude, refuses } from './findings';
import { ADVANCE_CUES } from './lexicon/cues/advances';
import { CONTACT_CUES } from './lexicon/cues/contact';
import { CONTEMPT_CUES } from './lexicon/cues/contempt';
import { DEALING_CUES } from './lexicon/cues/dealings';
import { MEETING_CUES } from './lexicon/cues/meeting';
import { SEXUAL_CUES } from './lexicon/cues/sexual';
import { SLANDER_CUES } from './lexicon/cues/slander';
import { SMALL_TALK_CUES } from './lexicon/cues/small-talk';
import { SOLICITATION_CUES } from './lexicon/cues/solicitation';
import { TALK_CUES } from './lexicon/cues/talk';
import { Model, type Weights } from './model/model';
import { cueTerms, Reader } from './reading';
import type { ListEntry, ServerChecker } from './types';

const ALL_CUES = cueTerms([
  ...REFUSAL_CUES,
  TALK_CUES,
  SMALL_TALK_CUES,
  CONTACT_CUES,
  MEETING_CUES,
  SEXUAL_CUES,
  SLANDER_CUES,
  SOLICITATION_CUES,
  ADVANCE_CUES,
  CONTEMPT_CUES,
  DEALING_CUES,
]);

export const serverReader = (entries: readonly ListEntry[]): Reader => new Reader(entries, ALL_CUES);

export function checkerWith(entries: readonly ListEntry[], weights: Weights): ServerChecker {
  const reader = serverReader(entries);
  const model = new Model(weights);
  return {
    check(text, surface) {
      const reading = reader.read(text);
      const concerns = sharedConcerns(reading, surface);
      if (concerns.some(refuses)) return conclude(reading.text, concerns);
      model.flag(reading, concerns);
      return conclude(reading.text, concerns, model.leaning);
    },
    checkAcross: (texts) => checkAcross(reader, texts),
  };
}
