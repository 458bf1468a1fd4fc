import { concernAt, type Concern } from './findings';
import type { Cue } from './lexicon/cues';
import { PATTERNS, type Pattern } from './lexicon/patterns';
import type { Hint, Reading } from './reading';
import { isSpacedLetter } from './text/characters';

/** A pattern that a text fits, with where its anchor starts. The model decides whether it is flagged. */
export interface Sighting {
  at: number;
  concern: Concern;
}

/** Whoever tells of a thing, or warns of it, is not doing it. */
const RETOLD: readonly Cue[] = ['reported', 'warning'];

/** How far from its anchor a pattern's other cues may lie, in Latin letters. Japanese says as much in half. */
const REACH = 44;

const BY_ANCHOR = new Map<Cue, Pattern[]>();
for (const pattern of PATTERNS)
  BY_ANCHOR.set(pattern.anchor, [...(BY_ANCHOR.get(pattern.anchor) ?? []), pattern]);

function concernFrom(reading: Reading, anchor: Hint, pattern: Pattern): Concern | null {
  const sentence = reading.sentenceAround(anchor);
  const reach = isSpacedLetter(reading.text.kind(anchor.from)) ? REACH : REACH / 2;
  const close = {
    from: Math.max(sentence.from, anchor.from - reach),
    to: Math.min(sentence.to, anchor.to + reach),
  };
  const scope = pattern.across ? reading.passageAround(anchor) : sentence;
  const range = { from: anchor.from, to: anchor.to };
  for (const cues of pattern.near ?? []) {
    const partner = reading.find(cues, close) ?? (pattern.across && reading.find(cues, scope));
    if (!partner) return null;
    range.from = Math.min(range.from, partner.from);
    range.to = Math.max(range.to, partner.to);
  }
  if (reading.has(pattern.unless ?? [], sentence) || reading.has(RETOLD, reading.passageAround(anchor)))
    return null;
  return concernAt(range, 'flag', pattern.rule, pattern.reason);
}

/** The cues that are harmless apart and telling together, in order of their anchors. */
export function findPatterns(reading: Reading): Sighting[] {
  const sightings: Sighting[] = [];
  for (const hint of reading.hints) {
    const patterns = BY_ANCHOR.get(hint.meaning);
    if (!patterns || reading.isAllowed(hint)) continue;
    for (const pattern of patterns) {
      const concern = concernFrom(reading, hint, pattern);
      if (concern) sightings.push({ at: hint.from, concern });
    }
  }
  return sightings;
}
