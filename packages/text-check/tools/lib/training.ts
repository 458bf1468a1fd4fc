import { sharedConcerns } from '../../src/checker';
import { HEADS, Model, type Language, type Weights } from '../../src/model/model';
import { Outline } from '../../src/model/outline';
import { examplesOf, reader } from './examples';
import { fit, type Fitted } from './fit';
import { seededRandom } from './random';
import { fillTemplates, groupBy, lotOf, splitOf, type Row } from './rows';
import { isEveryday } from './targets';
import { chooseThresholds, type ScoredRow } from './thresholds';

const SEED = 2027;
const FOLDS = 5;

function scoreRows(rows: readonly Row[], fitted: Fitted): ScoredRow[] {
  const model = new Model({ ...fitted, thresholds: { en: [], ja: [] } });
  return rows.map((row) => {
    const reading = reader.read(row.text);
    let scores = HEADS.map(() => -99);
    model.score(reading, new Outline(reading), (_first, _last, window) => {
      scores = scores.map((best, head) => Math.max(best, window[head] ?? best));
    });
    return { ...row, scores, isCaughtByRules: sharedConcerns(reading, 'message').length > 0 };
  });
}

/**
 * Fits the model to the career talk and the corpus's training split. Thresholds come from rows that it has not seen:
 * the corpus's dev split, and by cross-validation the career talk and the everyday talk of the training split.
 */
export function train(
  careerTalk: readonly Row[],
  corpus: readonly Row[],
): { weights: Weights; unseen: ScoredRow[] } {
  const splits = groupBy(corpus, splitOf);
  const trained = splits.get('train') ?? [];
  const random = seededRandom(SEED);
  const examples = examplesOf([...careerTalk, ...fillTemplates(50, random), ...trained], random);
  const fitWithout = (left: ReadonlySet<Row>): Fitted =>
    fit(
      examples.flatMap(([row, taught]) => (left.has(row) ? [] : taught)),
      seededRandom(SEED),
    );

  const fitted = fitWithout(new Set());
  const validated = [...careerTalk, ...trained.filter(isEveryday)];
  const folds = Array.from({ length: FOLDS }, (_, fold) =>
    validated.filter((row) => lotOf(row.text) % FOLDS === fold),
  );
  const unseen = [
    ...scoreRows(splits.get('dev') ?? [], fitted),
    ...folds.flatMap((rows) => scoreRows(rows, fitWithout(new Set(rows)))),
  ];
  const thresholdsFor = (lang: Language): number[] =>
    chooseThresholds(unseen.filter((row) => row.lang === lang));
  return { weights: { ...fitted, thresholds: { en: thresholdsFor('en'), ja: thresholdsFor('ja') } }, unseen };
}
