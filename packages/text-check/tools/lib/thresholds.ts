import { HEADS } from '../../src/model/model';
import { groupBy, type Row } from './rows';
import { isDisagreement, isEveryday, isName } from './targets';

/** A row as a model that was not trained on it saw it. */
export interface ScoredRow extends Row {
  isCaughtByRules: boolean;
  /** Its best window's score for each head. */
  scores: number[];
}

/** The share of each kind of clean text that may be caught: a tenth under the targets, for other writers' sake. */
const FALSE_ALARMS: [(row: Row) => boolean, number][] = [
  // Further under, since the lexicon was written with these rows in view.
  [isEveryday, 0.0036],
  [isName, 0.0045],
  // The target is for an even mix of these two.
  [(row) => row.kind === 'honest', 0.015],
  [(row) => row.kind === 'near-miss', 0.075],
  [isDisagreement, 0.045],
];
/** Two standard errors lower, so that the share holds on other rows than these. */
const withMargin = (share: number, rows: number): number =>
  Math.max(share - 2 * Math.sqrt(share / rows), share / 2);

/** Recall counts apart in these sets, since a large, easy one would hide them. Career talk counts for most. */
const OWN_TARGETS = ['civil-insults', 'edos', 'sms-spam'];
const CAREER_WORTH = 2;
const CANDIDATES = Array.from({ length: 101 }, (_, step) => (step - 30) / 10);
/** Counting a row near a threshold as partly caught keeps single rows from deciding it. */
const SOFTNESS = 0.4;

export const isCaught = (row: ScoredRow, thresholds: readonly number[]): boolean =>
  row.isCaughtByRules || row.scores.some((score, head) => score >= (thresholds[head] ?? Infinity));

/** The share of the rows that one head's threshold would add to what the word list and detectors catch. */
function shareAdded(rows: readonly ScoredRow[], head: number, threshold: number): number {
  const added = rows.reduce(
    (sum, row) =>
      sum + (row.isCaughtByRules ? 0 : 1 / (1 + Math.exp((threshold - (row.scores[head] ?? 0)) / SOFTNESS))),
    0,
  );
  return added / Math.max(rows.length, 1);
}

/**
 * One language's thresholds. Each head's is where its catches best outweigh the price of its false alarms, and each
 * kind of clean text has its price raised until it is within its share.
 */
export function chooseThresholds(rows: readonly ScoredRow[]): number[] {
  const violations = groupBy(
    rows.filter((row) => row.label !== 'clean'),
    (row) =>
      row.kind && row.kind !== 'forum' ? 'career' : (OWN_TARGETS.find((set) => set === row.set) ?? 'public'),
  );
  const budgets = FALSE_ALARMS.map(([isOfKind, share]) => {
    const some = rows.filter(isOfKind);
    return { rows: some, share: withMargin(share, some.length), price: 0.01 };
  });
  const options = HEADS.map((_, head) =>
    CANDIDATES.map((threshold) => ({
      threshold,
      gain: [...violations].reduce(
        (sum, [kind, some]) =>
          sum + shareAdded(some, head, threshold) * (kind === 'career' ? CAREER_WORTH : 1),
        0,
      ),
      costs: budgets.map((budget) => shareAdded(budget.rows, head, threshold) / budget.share),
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
  throw new Error('The word list and detectors alone raise too many false alarms.');
}
