import type { Cue } from '../lexicon/cues';
import type { Reading } from '../reading';
import { bucketOf, mix, type Segment } from './wording';

/** A cue, or a kind of listed word, as the model sees it. It lets one lesson cover every way of saying a thing. */
export interface Idea {
  hash: number;
  /** Common ideas count only beside a telling one. */
  isTelling: boolean;
  /** Colours the sentences on either side too. */
  carries: boolean;
}

const UNUSED: readonly string[] = [
  'filler',
  'you',
  'proposition',
  'spelledDigit',
  'mailDomain',
  'pointer',
] satisfies Cue[];
const CARRYING: readonly string[] = ['reported', 'warning', 'declining'] satisfies Cue[];
// prettier-ignore
const COMMON: readonly string[] = [
  'youAre', 'selfIs', 'denial', 'supposing', 'reported', 'warning', 'topic', 'thirdParty', 'addressee', 'inviting', 'suggesting',
  'declining', 'asking', 'laughing', 'careerTalk', 'habit', 'publicPlace', 'premises', 'meeting', 'money', 'recruiting',
  'generalising', 'switching', 'stayingInApp', 'official', 'reference', 'phone', 'mailing', 'residence',
] satisfies Cue[];

const hashOf = (name: string): number =>
  [...name].reduce((hash, letter) => mix(hash, letter.charCodeAt(0)), 7);

const known = new Map<string, Idea | null>(UNUSED.map((name) => [name, null]));

function ideaNamed(name: string): Idea | null {
  let idea = known.get(name);
  if (idea === undefined) {
    idea = { hash: hashOf(name), isTelling: !COMMON.includes(name), carries: CARRYING.includes(name) };
    known.set(name, idea);
  }
  return idea;
}

/** The distinct ideas in each segment. */
export function ideasIn(reading: Reading, segments: readonly Segment[]): Idea[][] {
  const ideas = segments.map((): Idea[] => []);
  let index = 0;
  const note = (at: number, name: string): void => {
    while (at >= (segments[index]?.to ?? Infinity)) index++;
    const idea = ideaNamed(name);
    const inSegment = ideas[index];
    if (idea && at >= (segments[index]?.from ?? Infinity) && !inSegment?.includes(idea))
      inSegment?.push(idea);
  };
  for (const { from, meaning, likeness } of reading.hints) {
    note(from, meaning);
    if (likeness === 'disguised' && ideaNamed(meaning)?.isTelling) note(from, 'disguise');
  }
  index = 0;
  for (const { from, meaning, likeness } of reading.words) {
    if (meaning.context) note(from, `${meaning.rule} ${meaning.context}`);
    if (likeness === 'disguised') note(from, 'disguise');
  }
  return ideas;
}

/** The features of segments `first` to `last`: each idea, and each pair in which one is telling. */
export function ideaBuckets(ideas: readonly Idea[][], first: number, last: number): number[] {
  const present: Idea[] = [];
  for (let index = Math.max(first - 1, 0); index <= last + 1 && index < ideas.length; index++) {
    const isInside = index >= first && index <= last;
    for (const idea of ideas[index] ?? [])
      if ((isInside || idea.carries) && !present.includes(idea)) present.push(idea);
  }
  const buckets: number[] = [];
  for (const idea of present) {
    buckets.push(bucketOf(idea.hash));
    if (!idea.isTelling) continue;
    for (const other of present) {
      if (!other.isTelling || other.hash < idea.hash)
        buckets.push(bucketOf(mix(mix(5, idea.hash), other.hash)));
    }
  }
  return buckets;
}
