import { hurtsNobody } from '../contexts';
import type { Cue } from '../lexicon/cues';
import { GRAMMAR_CUES } from '../lexicon/cues/context';
import type { Match } from '../match/term';
import type { Hint, Reading, Word } from '../reading';
import type { Range } from '../text/folded-text';
import { mix } from './buckets';
import type { Segment } from './segments';

/** A cue, or a kind of listed word, as the model sees it. It lets one lesson cover every way of saying a thing. */
export interface Idea {
  hash: number;
  /** Common ideas count only beside a telling one. */
  isTelling: boolean;
  /** Worth scoring a sentence of a long text for. */
  isSuspect: boolean;
  /** Colours the sentences on either side too. */
  carries: boolean;
  /** What it adds to each log odds of its window, beyond what the model has learned. */
  tilt: number;
}

const UNUSED = [...Object.keys(GRAMMAR_CUES), 'spelledDigit', 'mailDomain'];
const CARRYING: readonly string[] = ['reported', 'warning'] satisfies Cue[];
// prettier-ignore
const COMMON: readonly string[] = [
  'youAre', 'selfIs', 'denial', 'supposing', 'reported', 'warning', 'topic', 'thirdParty', 'addressee', 'inviting', 'suggesting', 'chatting',
  'declining', 'asking', 'laughing', 'careerTalk', 'habit', 'publicPlace', 'premises', 'meeting', 'money', 'recruiting',
  'generalising', 'switching', 'stayingInApp', 'official', 'reference', 'phone', 'mailing', 'residence',
  'politics', 'pastime',
] satisfies Cue[];

// prettier-ignore
const MILD: readonly string[] = [
  'favour', 'course', 'urgency', 'photo', 'formalPhoto', 'evening', 'likening', 'sum', 'dwelling', 'kin',
] satisfies Cue[];

/** Little small talk may be trained on, so the model cannot learn how much safer it is than talk aimed at the reader. */
const TILTS: Partial<Record<string, number>> = {
  chatting: -1.5,
  pastime: -1.5,
  harmlessInsult: -1,
  addressee: 0.5,
  careerTalk: 0.5,
  favour: 0.5,
} satisfies Partial<Record<Cue | 'harmlessInsult', number>>;

export const hashOf = (name: string): number =>
  [...name].reduce((hash, letter) => mix(hash, letter.charCodeAt(0)), 7);

const known = new Map<string, Idea | null>(UNUSED.map((name) => [name, null]));

function ideaNamed(name: string): Idea | null {
  let idea = known.get(name);
  if (idea === undefined) {
    const isTelling = !COMMON.includes(name);
    const isSuspect = isTelling && !MILD.includes(name);
    idea = {
      hash: hashOf(name),
      isTelling,
      isSuspect,
      carries: CARRYING.includes(name),
      tilt: TILTS[name] ?? 0,
    };
    known.set(name, idea);
  }
  return idea;
}

const ideaOfHint = ({ meaning }: Hint): Idea | null => ideaNamed(meaning);

function ideaOfWord(reading: Reading, word: Word): Idea | null {
  const { rule, context } = word.meaning;
  return context ? ideaNamed(hurtsNobody(reading, word) ? 'harmlessInsult' : `${rule} ${context}`) : null;
}

const DISGUISE = ideaNamed('disguise');

export interface Mention extends Range {
  idea: Idea;
}

/** The ideas in each segment of a reading. */
export type IdeasBySegment = (Mention[] | undefined)[];

function note<Meaning>(
  bySegment: IdeasBySegment,
  segments: readonly Segment[],
  matches: readonly Match<Meaning>[],
  ideaOf: (match: Match<Meaning>) => Idea | null,
): void {
  let index = 0;
  for (const match of matches) {
    const { from, to, likeness } = match;
    while (index < segments.length && from >= (segments[index]?.to ?? 0)) index++;
    const idea = ideaOf(match);
    if (!idea || from < (segments[index]?.from ?? Infinity)) continue;
    const ideas = (bySegment[index] ??= []);
    ideas.push({ from, to, idea });
    if (likeness === 'disguised' && idea.isTelling && DISGUISE) ideas.push({ from, to, idea: DISGUISE });
  }
}

export function ideasIn(reading: Reading, segments: readonly Segment[]): IdeasBySegment {
  const bySegment: IdeasBySegment = new Array<Mention[] | undefined>(segments.length);
  note(bySegment, segments, reading.hints, ideaOfHint);
  note(bySegment, segments, reading.words, (word) => ideaOfWord(reading, word));
  return bySegment;
}
