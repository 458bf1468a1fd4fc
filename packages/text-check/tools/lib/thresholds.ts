import { RULES } from '../../src/types';
import { groupBy, type Row } from './rows';
import { isDisagreement, isEveryday, isHonestCareerTalk, isName } from './targets';

/** A row as a model that was not trained on it saw it. */
export interface ScoredRow extends Row {
  isCaughtByRules: boolean;
  /** Its best window's score for each rule. */
  scores: number[];
}

/** The share of each kind of clean text that may be caught: under the targets, to leave room for other writers. */
const FALSE_ALARMS: [(row: Row) => boolean, number][] = [
  [(row) => isEveryday(row) && row.lang === 'en', 0.0027],
  [(row) => isEveryday(row) && row.lang === 'ja', 0.004],
  [isName, 0.003],
  [isHonestCareerTalk, 0.04],
  [isDisagreement, 0.04],
];
const CANDIDATES = Array.from({ length: 71 }, (_, step) => (step - 20) / 10);
/** Counting a row near a threshold as partly caught keeps single rows from deciding it. */
const SOFTNESS = 0.4;

export const isCaught = (row: ScoredRow, thresholds: readonly number[]): boolean =>
  row.isCaughtByRules || row.scores.some((score, rule) => score >= (thresholds[rule] ?? Infinity));

/** The share of the rows that one rule's threshold would add to what the word list and patterns catch. */
function shareAdded(rows: readonly ScoredRow[], rule: number, threshold: number): number {
  const added = rows.reduce(
    (sum, row) =>
      sum + (row.isCaughtByRules ? 0 : 1 / (1 + Math.exp((threshold - (row.scores[rule] ?? 0)) / SOFTNESS))),
    0,
  );
  return added / Math.max(rows.length, 1);
}

/**
 * One language's thresholds. Each rule's is where its catches best outweigh the price of its false alarms, and each
 * kind of clean text has its price raised until it is within its share.
 */
export function chooseThresholds(rows: readonly ScoredRow[]): number[] {
  const violations = groupBy(
    rows.filter((row) => row.label !== 'clean'),
    (row) => (row.kind ? 'career' : 'public'),
  );
  const budgets = FALSE_ALARMS.map(([isOfKind, share]) => ({
    rows: rows.filter(isOfKind),
    share,
    price: 0.01,
  }));
  const options = RULES.map((_, rule) =>
    CANDIDATES.map((threshold) => ({
      threshold,
      gain: [...violations.values()].reduce((sum, some) => sum + shareAdded(some, rule, threshold), 0),
      costs: budgets.map((budget) => shareAdded(budget.rows, rule, threshold) / budget.share),
    })),
  );
  const worth = ({ gain, costs }: { gain: number; costs: number[] }): number =>
    budgets.reduce((rest, { price }, index) => rest - price * (costs[index] ?? 0), gain);

  for (let round = 0; round < 400; round++) {
    const thresholds = options.map((some) => some.reduce((a, b) => (worth(b) > worth(a) ? b : a)).threshold);
    const over = budgets.filter(
      ({ rows, share }) => rows.filter((row) => isCaught(row, thresholds)).length > rows.length * share,
    );
    if (over.length === 0) return thresholds;
    for (const budget of over) budget.price *= 1.03;
  }
  throw new Error('The word list and patterns alone raise too many false alarms.');
}
