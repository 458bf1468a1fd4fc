import { concernAt, type Concern } from '../findings';
import type { Reading } from '../reading';
import { HIRAGANA } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { RULES, type Rule } from '../types';
import { Ideas } from './ideas';
import { Wording, type Segment } from './wording';

export type Language = 'en' | 'ja';

export interface Weights {
  /** One signed byte for each rule in each bucket. */
  table: Int8Array;
  /** What a step of one in the table is worth. */
  scale: number;
  biases: number[];
  /** For each rule, the score from which a window is flagged. */
  thresholds: Record<Language, number[]>;
}

/** A window is one segment or a few in a row, so a violation scores the same however much text surrounds it. */
export const WIDEST_WINDOW = 2;
export const IDEA_VALUE = 0.2;
/** Wording counts for less in a longer window; the constant keeps a word or two from counting for too much. */
export const wordingValue = (features: number): number =>
  3 / Math.sqrt((features + 20) * Math.sqrt(features + 20));

/** Is given each window with its log odds for each rule against clean text. The scores are then overwritten. */
export type WindowVisitor = (from: number, to: number, scores: Float64Array) => void;

function languageOf(text: FoldedText, from: number, to: number): Language {
  for (let at = from; at < to; at++) if (text.kind(at) >= HIRAGANA) return 'ja';
  return 'en';
}

const REASONS: Record<Rule, string> = {
  slander: 'Reads like an insult, a threat or hate.',
  sexual: 'Reads like a sexual remark or advance.',
  solicitation: 'Reads like a sales pitch or recruiting.',
  personal_info: 'Reads like passing on or asking for contact details.',
  unsafe_meeting: 'Reads like an invitation to an unsafe meeting.',
};

/** Two sentences that each score under this are not worth scoring together. */
const HOPELESS = -2.5;
const RULE_COUNT = RULES.length;

/** A linear model over hashed wording and ideas, with one score for each rule. */
export class Model {
  private readonly wording = new Wording();
  private readonly ideas = new Ideas();
  /** For each of the last few segments, and then for one window's ideas, a sum for each rule. */
  private readonly sums = new Int32Array((WIDEST_WINDOW + 1) * RULE_COUNT);
  private readonly scores = new Float64Array(RULE_COUNT);
  private readonly best = new Float64Array(RULE_COUNT);

  private readonly rows: DataView;

  constructor(private readonly weights: Weights) {
    this.rows = new DataView(weights.table.buffer);
  }

  /** How strongly the text last flagged pointed to a rule. */
  readonly leaning = (rule: Rule): number => this.best[RULES.indexOf(rule)] ?? 0;

  /** Visits every window, narrowest first among those that end together. */
  score(reading: Reading, visit: WindowVisitor): void {
    const { sums, scores, ideas } = this;
    const { scale, biases } = this.weights;
    const { segments, buckets } = this.wording.read(reading);
    ideas.read(reading, segments);
    let lastHopeful = -1;
    for (let last = 0; last < segments.length; last++) {
      const segment = segments[last] as Segment;
      this.sum(last % WIDEST_WINDOW, buckets, segment.firstFeature, segment.endFeature);
      for (let first = last; first >= 0 && first > last - WIDEST_WINDOW; first--) {
        if (first < last && lastHopeful < first) break;
        const { from, firstFeature } = segments[first] ?? segment;
        this.sum(WIDEST_WINDOW, ideas.buckets, 0, ideas.fill(first, last));
        const value = wordingValue(segment.endFeature - firstFeature);
        for (let rule = 0; rule < RULE_COUNT; rule++) {
          let total = (sums[WIDEST_WINDOW * RULE_COUNT + rule] ?? 0) * IDEA_VALUE;
          for (let index = first; index <= last; index++) {
            total += (sums[(index % WIDEST_WINDOW) * RULE_COUNT + rule] ?? 0) * value;
          }
          scores[rule] = total * scale + (biases[rule] ?? 0);
          if (first === last && (scores[rule] ?? 0) > HOPELESS) lastHopeful = last;
        }
        visit(from, segment.to, scores);
      }
    }
  }

  flag(reading: Reading, concerns: Concern[]): void {
    const { best } = this;
    const { thresholds } = this.weights;
    let flaggedFrom = -1;
    best.fill(-Infinity);
    this.score(reading, (from, to, scores) => {
      let top = 0;
      let isOver = false;
      for (let rule = 0; rule < RULE_COUNT; rule++) {
        const score = scores[rule] ?? 0;
        if (score > (best[rule] ?? 0)) best[rule] = score;
        if (score > (scores[top] ?? 0)) top = rule;
        if (score < (thresholds.en[rule] ?? 0) && score < (thresholds.ja[rule] ?? 0)) continue;
        isOver ||= score >= (thresholds[languageOf(reading.text, from, to)][rule] ?? 0);
      }
      const rule = RULES[top];
      // A wider window adds nothing to a flagged sentence inside it.
      if (!isOver || !rule || flaggedFrom >= from) return;
      flaggedFrom = from;
      concerns.push(concernAt({ from, to }, 'flag', rule, REASONS[rule]));
    });
  }

  /** Reads four weights at once and keeps the five sums in variables, since this loop is most of the model's time. */
  private sum(slot: number, buckets: Int32Array, from: number, to: number): void {
    const { rows, sums } = this;
    let a = 0,
      b = 0,
      c = 0,
      d = 0,
      e = 0;
    for (let index = from; index < to; index++) {
      const row = (buckets[index] ?? 0) * 5;
      const four = rows.getInt32(row, true);
      a = (a + ((four << 24) >> 24)) | 0;
      b = (b + ((four << 16) >> 24)) | 0;
      c = (c + ((four << 8) >> 24)) | 0;
      d = (d + (four >> 24)) | 0;
      e = (e + rows.getInt8(row + 4)) | 0;
    }
    const at = slot * RULE_COUNT;
    sums[at] = a;
    sums[at + 1] = b;
    sums[at + 2] = c;
    sums[at + 3] = d;
    sums[at + 4] = e;
  }
}
