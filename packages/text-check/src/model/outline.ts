import type { Concern } from '../findings';
import { PATTERNS } from '../lexicon/patterns';
import { findPatterns } from '../patterns';
import type { Reading } from '../reading';
import { ideaBucket, mix } from './buckets';
import { hashOf, ideasIn, type Idea, type IdeasBySegment, type Mention } from './ideas';
import { MOOD_MARKS, neighbour, readMood } from './frame';
import { segmentsOf, type Segment } from './segments';

const isSuspect = ({ idea }: Mention): boolean => idea.isSuspect;
const NONE: readonly never[] = [];
const HASHES = new Map(
  PATTERNS.flatMap(({ rule, reason }) => [rule, reason]).map((name) => [name, hashOf(name)]),
);

/** Room for every idea and every pair of them. Like the next two, it is reused from window to window. */
export const ideaBuckets = new Int32Array(1 << 14);
const present: Idea[] = [];
const mood = new Int32Array(MOOD_MARKS);

/** A reading as the model takes it: segments, with the ideas and patterns in each. A window is a run of them. */
export class Outline {
  readonly segments: readonly Segment[];
  /** The sum of the tilts of the ideas in the window last filled. */
  tilt = 0;
  private readonly ideas: IdeasBySegment;
  private readonly patterns: (Concern[] | undefined)[];

  constructor(private readonly reading: Reading) {
    const segments = (this.segments = segmentsOf(reading));
    this.ideas = ideasIn(reading, segments);
    this.patterns = new Array<Concern[] | undefined>(segments.length);
    let index = 0;
    for (const { at, concern } of findPatterns(reading)) {
      while (index < segments.length - 1 && at >= (segments[index]?.to ?? 0)) index++;
      (this.patterns[index] ??= []).push(concern);
    }
  }

  patternsIn(segment: number): readonly Concern[] {
    return this.patterns[segment] ?? NONE;
  }

  /** Whether the segment holds more than the ideas of any career talk. */
  isSuspect(segment: number): boolean {
    return this.patterns[segment] !== undefined || (this.ideas[segment] ?? NONE).some(isSuspect);
  }

  /**
   * Fills `ideaBuckets` for the window from segment `first` to `last`, and returns how many there are: its patterns,
   * its mood, each idea, and each telling idea paired with its neighbours, the mood and every other idea.
   */
  fill(first: number, last: number): number {
    const buckets = ideaBuckets;
    const { text } = this.reading;
    let count = 0;
    for (let index = first; index <= last; index++) {
      for (const { rule, reason } of this.patternsIn(index)) {
        const bucket = ideaBucket(HASHES.get(reason) ?? 0);
        if (buckets.subarray(0, count).includes(bucket)) continue;
        buckets[count++] = bucket;
        buckets[count++] = ideaBucket(HASHES.get(rule) ?? 0);
      }
      for (const { from, to, idea } of this.ideas[index] ?? NONE) {
        if (!idea.isTelling) continue;
        buckets[count++] = ideaBucket(mix(idea.hash + 1, neighbour(text, from - 1, -1)));
        buckets[count++] = ideaBucket(mix(idea.hash + 2, neighbour(text, to, 1)));
      }
    }
    readMood(text, this.segments[last] as Segment, mood);
    for (let mark = 0; mark < MOOD_MARKS; mark++) buckets[count++] = ideaBucket(mood[mark] ?? 0);

    const ideas = this.gather(first, last);
    this.tilt = 0;
    for (let one = 0; one < ideas; one++) {
      const idea = present[one] as Idea;
      this.tilt += idea.tilt;
      buckets[count++] = ideaBucket(idea.hash);
      if (!idea.isTelling) continue;
      const paired = mix(5, idea.hash);
      for (let mark = 0; mark < MOOD_MARKS; mark++)
        buckets[count++] = ideaBucket(mix(paired, mood[mark] ?? 0));
      for (let two = 0; two < ideas; two++) {
        const other = present[two] as Idea;
        if (!other.isTelling || other.hash < idea.hash)
          buckets[count++] = ideaBucket(mix(paired, other.hash));
      }
    }
    return count;
  }

  /** Puts each idea of the window in `present` once, with those that carry over from beside it. */
  private gather(first: number, last: number): number {
    let count = 0;
    for (let index = Math.max(first - 1, 0); index <= last + 1 && index < this.ideas.length; index++) {
      const isInside = index >= first && index <= last;
      for (const { idea } of this.ideas[index] ?? NONE) {
        if (!isInside && !idea.carries) continue;
        let seen = 0;
        while (seen < count && present[seen] !== idea) seen++;
        if (seen === count) present[count++] = idea;
      }
    }
    return count;
  }
}
