import type { ADVANCE_CUES } from './advances';
import type { CONTACT_CUES } from './contact';
import type { CONTEMPT_CUES } from './contempt';
import type { CONTEXT_CUES, GRAMMAR_CUES } from './context';
import type { DEALING_CUES } from './dealings';
import type { DETAIL_CUES } from './details';
import type { MEETING_CUES } from './meeting';
import type { SEXUAL_CUES } from './sexual';
import type { SLANDER_CUES } from './slander';
import type { SMALL_TALK_CUES } from './small-talk';
import type { SOLICITATION_CUES } from './solicitation';
import type { TALK_CUES } from './talk';

/** A cue is an idea that many everyday words express. None is wrong alone; contexts and patterns combine them. */
export type Cue = keyof (typeof CONTEXT_CUES &
  typeof GRAMMAR_CUES &
  typeof DETAIL_CUES &
  typeof TALK_CUES &
  typeof SMALL_TALK_CUES &
  typeof ADVANCE_CUES &
  typeof CONTEMPT_CUES &
  typeof DEALING_CUES &
  typeof CONTACT_CUES &
  typeof MEETING_CUES &
  typeof SEXUAL_CUES &
  typeof SLANDER_CUES &
  typeof SOLICITATION_CUES);
