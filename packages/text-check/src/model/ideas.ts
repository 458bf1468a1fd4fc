import type { Cue } from '../lexicon/cues';
import { GRAMMAR_CUES } from '../lexicon/cues/context';
import type { Match } from '../match/term';
import type { Reading } from '../reading';
import type { ListEntry } from '../types';
import { bucketOf, mix, type Segment } from './wording';

/** A cue, or a kind of listed word, as the model sees it. It lets one lesson cover every way of saying a thing. */
export interface Idea {
  hash: number;
  /** Common ideas count only beside a telling one. */
  isTelling: boolean;
  /** Colours the sentences on either side too. */
  carries: boolean;
}

const UNUSED = [...Object.keys(GRAMMAR_CUES), 'spelledDigit', 'mailDomain'];
const CARRYING: readonly string[] = ['reported', 'warning', 'declining'] satisfies Cue[];
// prettier-ignore
const COMMON: readonly string[] = [
  'youAre', 'selfIs', 'denial', 'supposing', 'reported', 'warning', 'topic', 'thirdParty', 'addressee', 'inviting', 'suggesting', 'chatting',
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

const ideaOfWord = ({ rule, context }: ListEntry): Idea | null =>
  context ? ideaNamed(`${rule} ${context}`) : null;

const DISGUISE = ideaNamed('disguise');
const NO_IDEAS: readonly Idea[] = [];

/** The ideas in a reading's segments, and the features that they give to a window. Reused from text to text. */
export class Ideas {
  /** Room for every idea and every pair of them. */
  readonly buckets = new Int32Array(1 << 13);
  private bySegment: (Idea[] | undefined)[] = [];
  private readonly present: Idea[] = [];

  read(reading: Reading, segments: readonly Segment[]): void {
    this.bySegment = new Array<Idea[] | undefined>(segments.length);
    this.note(segments, reading.hints, ideaNamed);
    this.note(segments, reading.words, ideaOfWord);
  }

  /** Fills `buckets` for segments `first` to `last`, with each idea and each pair in which one is telling. */
  fill(first: number, last: number): number {
    const { present, buckets, bySegment } = this;
    let ideas = 0;
    for (let index = Math.max(first - 1, 0); index <= last + 1 && index < bySegment.length; index++) {
      const isInside = index >= first && index <= last;
      for (const idea of bySegment[index] ?? NO_IDEAS) {
        if (!isInside && !idea.carries) continue;
        let seen = 0;
        while (seen < ideas && present[seen] !== idea) seen++;
        if (seen === ideas) present[ideas++] = idea;
      }
    }
    let count = 0;
    for (let one = 0; one < ideas; one++) {
      const idea = present[one] as Idea;
      buckets[count++] = bucketOf(idea.hash);
      for (let two = 0; idea.isTelling && two < ideas; two++) {
        const other = present[two] as Idea;
        if (!other.isTelling || other.hash < idea.hash)
          buckets[count++] = bucketOf(mix(mix(5, idea.hash), other.hash));
      }
    }
    return count;
  }

  private note<Meaning>(
    segments: readonly Segment[],
    matches: Match<Meaning>[],
    ideaOf: (meaning: Meaning) => Idea | null,
  ): void {
    let index = 0;
    for (const { from, meaning, likeness } of matches) {
      while (index < segments.length && from >= (segments[index]?.to ?? 0)) index++;
      const idea = ideaOf(meaning);
      if (!idea || from < (segments[index]?.from ?? Infinity)) continue;
      const ideas = (this.bySegment[index] ??= []);
      ideas.push(idea);
      if (likeness === 'disguised' && idea.isTelling && DISGUISE) ideas.push(DISGUISE);
    }
  }
}
