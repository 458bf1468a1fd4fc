import { DEFAULT_LIST } from '../../src/lexicon/list';
import { Ideas } from '../../src/model/ideas';
import { IDEA_VALUE, WIDEST_WINDOW, wordingValue, type Weights } from '../../src/model/model';
import { BUCKET_COUNT, Wording } from '../../src/model/wording';
import { serverReader } from '../../src/server-checker';
import { RULES } from '../../src/types';
import { shuffled } from './random';
import type { Row } from './rows';

interface Window {
  wording: Int32Array;
  ideas: Int32Array;
}

export interface Example {
  windows: Window[];
  /** The rule's place in `RULES`, or -1 for clean text. */
  rule: number;
  importance: number;
}

const EPOCHS = 5;
const LEARNING_RATE = 0.7;
/** Damps the first steps of a feature, so that one seen once or twice stays small. */
const CAUTION = 0.05;

const reader = serverReader(DEFAULT_LIST);
const wording = new Wording();
const ideas = new Ideas();

export function toExample({ text, label }: Pick<Row, 'text' | 'label'>, importance: number): Example {
  const reading = reader.read(text);
  const { segments, buckets } = wording.read(reading);
  const kept = buckets.slice(0, segments[segments.length - 1]?.endFeature ?? 0);
  ideas.read(reading, segments);
  const windows = segments.flatMap(({ firstFeature }, first) =>
    segments.slice(first, first + WIDEST_WINDOW).map(({ endFeature }, extra) => ({
      wording: kept.subarray(firstFeature, endFeature),
      ideas: ideas.buckets.slice(0, ideas.fill(first, first + extra)),
    })),
  );
  return { windows, rule: label === 'clean' ? -1 : RULES.indexOf(label), importance };
}

const RULE_COUNT = RULES.length;
const BIAS = Int32Array.of(BUCKET_COUNT);

/** Softmax regression with clean text as the reference class, by AdaGrad. */
class Learner {
  /** One row for each bucket, and a last one for the biases. */
  readonly weights = new Float32Array((BUCKET_COUNT + 1) * RULE_COUNT);
  private readonly squares = new Float32Array(this.weights.length).fill(CAUTION);

  score({ wording, ideas }: Window, rule: number): number {
    const ofWording = this.sum(wording, rule) * wordingValue(wording.length);
    return ofWording + this.sum(ideas, rule) * IDEA_VALUE + this.sum(BIAS, rule);
  }

  learn(window: Window, answer: number, importance: number): void {
    const odds = RULES.map((_, rule) => Math.exp(this.score(window, rule)));
    const total = odds.reduce((sum, value) => sum + value, 1);
    odds.forEach((value, rule) => {
      const error = (value / total - (rule === answer ? 1 : 0)) * importance;
      if (Math.abs(error) < 0.005) return;
      this.step(window.wording, rule, error * wordingValue(window.wording.length));
      this.step(window.ideas, rule, error * IDEA_VALUE);
      this.step(BIAS, rule, error);
    });
  }

  private sum(buckets: Int32Array, rule: number): number {
    const { weights } = this;
    let sum = 0;
    for (let index = 0; index < buckets.length; index++)
      sum += weights[(buckets[index] ?? 0) * RULE_COUNT + rule] ?? 0;
    return sum;
  }

  private step(buckets: Int32Array, rule: number, gradient: number): void {
    const { weights, squares } = this;
    for (let index = 0; index < buckets.length; index++) {
      const at = (buckets[index] ?? 0) * RULE_COUNT + rule;
      const square = (squares[at] = (squares[at] ?? 0) + gradient * gradient);
      weights[at] = (weights[at] ?? 0) - (LEARNING_RATE * gradient) / Math.sqrt(square);
    }
  }
}

/** A label belongs to a whole text, so each step learns from the window that the checker would judge it by. */
function decidingWindow(
  learner: Learner,
  { windows, rule }: Example,
  isFirstEpoch: boolean,
): Window | undefined {
  if (windows.length < 2) return windows[0];
  const strengths = windows.map((window) => {
    if (isFirstEpoch) return window.wording.length;
    return rule >= 0
      ? learner.score(window, rule)
      : Math.max(...RULES.map((_, any) => learner.score(window, any)));
  });
  return windows[strengths.indexOf(Math.max(...strengths))];
}

export function fit(examples: readonly Example[], random: () => number): Omit<Weights, 'thresholds'> {
  const learner = new Learner();
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const example of shuffled(examples, random)) {
      const window = decidingWindow(learner, example, epoch === 0);
      if (window) learner.learn(window, example.rule, example.importance);
    }
  }
  const rows = learner.weights.subarray(0, -RULES.length);
  const scale = rows.reduce((largest, weight) => Math.max(largest, Math.abs(weight)), 0) / 127;
  return {
    table: Int8Array.from(rows, (weight) => Math.round(weight / scale)),
    scale,
    biases: [...learner.weights.subarray(-RULES.length)],
  };
}
