import { BUCKET_COUNT } from '../../src/model/buckets';
import { HEADS, ideaValue, wordingValue, type Weights } from '../../src/model/model';
import { CLEAN, type Example, type Window } from './examples';
import { shuffled } from './random';

export type Fitted = Omit<Weights, 'thresholds'>;

const EPOCHS = 12;
const LEARNING_RATE = 0.6;
/** Damps the first steps of a feature, so that one seen once or twice stays small. */
const CAUTION = 0.05;
/** The share of features hidden at each step, so that no lesson rests on one word that other writers will not use. */
const DROPOUT = 0.3;
const SMALLEST_ERROR = 0.005;

const HEAD_COUNT = HEADS.length;
const BIAS = Int32Array.of(BUCKET_COUNT);

/** Softmax regression with clean text as the reference class, by AdaGrad. */
class Learner {
  /** One row for each bucket, and a last one for the biases. */
  readonly weights = new Float32Array((BUCKET_COUNT + 1) * HEAD_COUNT);
  private readonly squares = new Float32Array(this.weights.length).fill(CAUTION);
  private readonly scores = new Float64Array(HEAD_COUNT);

  /** The scores are overwritten by the next call. */
  score({ wording, ideas }: Window): Float64Array {
    this.scores.fill(0);
    this.add(wording, wordingValue(wording.length));
    this.add(ideas, ideaValue(ideas.length));
    this.add(BIAS, 1);
    return this.scores;
  }

  learn(window: Window, answer: number, importance: number): void {
    const odds = this.score(window);
    let total = 1;
    for (let head = 0; head < HEAD_COUNT; head++) {
      // Two heads of one rule are not rivals.
      const isTwin = head !== answer && HEADS[head] === HEADS[answer];
      total += odds[head] = isTwin ? 0 : Math.exp(odds[head] ?? 0);
    }
    for (let head = 0; head < HEAD_COUNT; head++) {
      const error = ((odds[head] ?? 0) / total - (head === answer ? 1 : 0)) * importance;
      if (Math.abs(error) < SMALLEST_ERROR) continue;
      this.step(window.wording, head, error * wordingValue(window.wording.length));
      this.step(window.ideas, head, error * ideaValue(window.ideas.length));
      this.step(BIAS, head, error);
    }
  }

  private add(buckets: Int32Array, value: number): void {
    const { weights, scores } = this;
    for (let head = 0; head < HEAD_COUNT; head++) {
      let sum = 0;
      for (let index = 0; index < buckets.length; index++)
        sum += weights[(buckets[index] ?? 0) * HEAD_COUNT + head] ?? 0;
      scores[head] = (scores[head] ?? 0) + sum * value;
    }
  }

  private step(buckets: Int32Array, head: number, gradient: number): void {
    const { weights, squares } = this;
    for (let index = 0; index < buckets.length; index++) {
      const at = (buckets[index] ?? 0) * HEAD_COUNT + head;
      const square = (squares[at] = (squares[at] ?? 0) + gradient * gradient);
      weights[at] = (weights[at] ?? 0) - (LEARNING_RATE * gradient) / Math.sqrt(square);
    }
  }
}

/** A label belongs to a whole text, so each step learns from the window that the checker would judge it by. */
function decidingWindow(
  learner: Learner,
  { windows, head }: Example,
  isFirstEpoch: boolean,
): Window | undefined {
  if (windows.length < 2) return windows[0];
  const strengths = windows.map((window) => {
    if (isFirstEpoch) return window.wording.length;
    const scores = learner.score(window);
    return head === CLEAN ? scores.reduce((a, b) => Math.max(a, b)) : (scores[head] ?? 0);
  });
  return windows[strengths.indexOf(Math.max(...strengths))];
}

function thinned({ wording, ideas }: Window, random: () => number): Window {
  const isKept = (): boolean => random() >= DROPOUT;
  return { wording: wording.filter(isKept), ideas: ideas.filter(isKept) };
}

/** The weights after each epoch but the first are averaged, so that the last few rows do not sway them. */
export function fit(examples: readonly Example[], random: () => number): Fitted {
  const learner = new Learner();
  const mean = new Float32Array(learner.weights.length);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const example of shuffled(examples, random)) {
      const window = decidingWindow(learner, example, epoch === 0);
      if (window) learner.learn(thinned(window, random), example.head, example.importance);
    }
    if (epoch > 0)
      learner.weights.forEach((weight, at) => (mean[at] = (mean[at] ?? 0) + weight / (EPOCHS - 1)));
  }
  const rows = mean.subarray(0, -HEAD_COUNT);
  const scale = rows.reduce((largest, weight) => Math.max(largest, Math.abs(weight)), 0) / 127;
  return {
    table: new Int8Array(rows.map((weight) => Math.round(weight / scale))),
    scale,
    biases: [...mean.subarray(-HEAD_COUNT)],
  };
}
