import { concernAt, type Concern } from '../findings';
import type { Reading } from '../reading';
import { RULES, type Rule } from '../types';
import { ideaBuckets, Outline } from './outline';
import type { Segment } from './segments';
import { Wording } from './wording';

export type Language = 'en' | 'ja';

/**
 * The rule that each of the model's scores stands for. Slander has a second one, for the abuse of public forums,
 * whose subjects turn up in harmless chat and so need a higher threshold than a put-down in career talk.
 */
export const HEADS: readonly Rule[] = [...RULES, 'slander'];
export const FORUM_HEAD = RULES.length;
const HEAD_COUNT = HEADS.length;

export interface Weights {
  /** One signed byte for each head in each bucket. */
  table: Int8Array;
  /** What a step of one in the table is worth. */
  scale: number;
  biases: number[];
  /** For each head, the score from which a window is flagged. */
  thresholds: Record<Language, number[]>;
}

/** Each feature counts for less among many; the constant keeps one or two from counting for too much. */
const shareAmong = (features: number): number => 1 / Math.sqrt((features + 20) * Math.sqrt(features + 20));
export const wordingValue = (features: number): number => 3.5 * shareAmong(features);
export const ideaValue = (features: number): number => 2.4 * shareAmong(features);

/** A pattern holds more knowledge than its few training lines can show, so it adds to its rule's log odds. */
const PATTERN_BONUS = 1.5;
/** Two sentences that each score under this are not worth scoring together. */
const HOPELESS = -3;
/** In a text of more segments than this, wording alone would raise a false alarm somewhere, so it takes a cue too. */
const FEW_SEGMENTS = 4;

/** Is given each window with its log odds for each head against clean text. The scores are then overwritten. */
export type WindowVisitor = (first: number, last: number, scores: Float64Array) => void;

const REASONS: Record<Rule, string> = {
  slander: 'Reads like an insult, a threat or hate.',
  sexual: 'Reads like a sexual remark or advance.',
  solicitation: 'Reads like a sales pitch or recruiting.',
  personal_info: 'Reads like passing on or asking for contact details.',
  unsafe_meeting: 'Reads like an invitation to an unsafe meeting.',
};

const IDEA_SLOT = 2;

/**
 * A linear model over hashed wording and ideas. It scores windows of one segment or two in a row, so that a violation
 * scores the same however much text surrounds it.
 */
export class Model {
  private readonly wording = new Wording();
  /** For the wording of two segments, and then for one window's ideas, a sum for each head. */
  private readonly sums = new Int32Array(3 * HEAD_COUNT);
  private readonly scores = new Float64Array(HEAD_COUNT);
  private readonly best = new Float64Array(HEAD_COUNT);
  private readonly rows: DataView;

  constructor(private readonly weights: Weights) {
    this.rows = new DataView(weights.table.buffer);
  }

  /** How strongly the text last flagged pointed to a rule. */
  readonly leaning = (rule: Rule): number =>
    Math.max(this.best[HEADS.indexOf(rule)] ?? 0, this.best[HEADS.lastIndexOf(rule)] ?? 0);

  /** Visits each window worth scoring, narrowest first among those that end together. */
  score(reading: Reading, outline: Outline, visit: WindowVisitor): void {
    const { segments } = outline;
    let featuresBefore = 0;
    let wasHopeful = false;
    for (let last = 0; last < segments.length; last++) {
      if (segments.length > FEW_SEGMENTS && !wasHopeful && !outline.isSuspect(last)) {
        featuresBefore = 0;
        continue;
      }
      const features = this.read(reading, segments, last);
      const isHopeful: boolean = this.weigh(outline, last, last, features) > HOPELESS;
      visit(last, last, this.scores);
      if (last > 0 && (isHopeful || wasHopeful)) {
        featuresBefore ||= this.read(reading, segments, last - 1);
        this.weigh(outline, last - 1, last, featuresBefore + features);
        visit(last - 1, last, this.scores);
      }
      featuresBefore = features;
      wasHopeful = isHopeful;
    }
  }

  flag(reading: Reading, concerns: Concern[]): void {
    const { best } = this;
    const outline = new Outline(reading);
    let flagged = -1;
    best.fill(-Infinity);
    this.score(reading, outline, (first, last, scores) => {
      const opening = outline.segments[first] as Segment;
      const closing = outline.segments[last] as Segment;
      const thresholds = this.weights.thresholds[opening.isJapanese || closing.isJapanese ? 'ja' : 'en'];
      let top = 0;
      let isOver = false;
      for (let head = 0; head < HEAD_COUNT; head++) {
        const score = scores[head] ?? 0;
        if (score > (best[head] ?? 0)) best[head] = score;
        if (score > (scores[top] ?? 0)) top = head;
        isOver ||= score >= (thresholds[head] ?? 0);
      }
      const rule = HEADS[top];
      // A wider window adds nothing to a flagged sentence inside it.
      if (!isOver || !rule || flagged >= first) return;
      flagged = last;
      concerns.push(concernAt({ from: opening.from, to: closing.to }, 'flag', rule, REASONS[rule]));
      for (let index = first; index <= last; index++) concerns.push(...outline.patternsIn(index));
    });
  }

  /** Sums a segment's wording, and returns how many features it has. */
  private read({ text }: Reading, segments: readonly Segment[], index: number): number {
    const features = this.wording.fill(text, segments[index] as Segment);
    this.sum(index % 2, this.wording.buckets, features);
    return features;
  }

  /** Fills `scores` for a window whose wording is summed already, and returns the highest. */
  private weigh(outline: Outline, first: number, last: number, features: number): number {
    const { sums, scores } = this;
    const { scale, biases } = this.weights;
    const ideas = outline.fill(first, last);
    this.sum(IDEA_SLOT, ideaBuckets, ideas);
    const ofIdea = ideaValue(ideas);
    const value = wordingValue(features);
    let highest = -Infinity;
    for (let head = 0; head < HEAD_COUNT; head++) {
      let total = (sums[IDEA_SLOT * HEAD_COUNT + head] ?? 0) * ofIdea;
      let bonus = 0;
      for (let index = first; index <= last; index++) {
        total += (sums[(index % 2) * HEAD_COUNT + head] ?? 0) * value;
        for (const { rule } of outline.patternsIn(index)) if (rule === HEADS[head]) bonus = PATTERN_BONUS;
      }
      highest = Math.max(
        highest,
        (scores[head] = total * scale + (biases[head] ?? 0) + bonus + outline.tilt),
      );
    }
    return highest;
  }

  /** Reads a row in two loads and keeps the six sums in variables, since this loop is most of the model's time. */
  private sum(slot: number, buckets: Int32Array, count: number): void {
    const { rows, sums } = this;
    let a = 0,
      b = 0,
      c = 0,
      d = 0,
      e = 0,
      f = 0;
    for (let index = 0; index < count; index++) {
      const row = (buckets[index] ?? 0) * 6;
      const four = rows.getInt32(row, true);
      const two = rows.getInt16(row + 4, true);
      a = (a + ((four << 24) >> 24)) | 0;
      b = (b + ((four << 16) >> 24)) | 0;
      c = (c + ((four << 8) >> 24)) | 0;
      d = (d + (four >> 24)) | 0;
      e = (e + ((two << 24) >> 24)) | 0;
      f = (f + (two >> 8)) | 0;
    }
    const at = slot * HEAD_COUNT;
    sums[at] = a;
    sums[at + 1] = b;
    sums[at + 2] = c;
    sums[at + 3] = d;
    sums[at + 4] = e;
    sums[at + 5] = f;
  }
}
