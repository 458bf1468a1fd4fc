import type { Cue } from '../../src/lexicon/cues';
import { DEFAULT_LIST } from '../../src/lexicon/list';
import { Model, type Language, type Weights } from '../../src/model/model';
import { checkerWith, serverReader } from '../../src/server-checker';
import { RULES } from '../../src/types';
import { fit, toExample, type Example } from './fit';
import { pick, seededRandom } from './random';
import { fillTemplates, groupBy, lotOf, splitOf, type Row } from './rows';
import { isDisagreement } from './targets';
import { chooseThresholds, type ScoredRow } from './thresholds';

const SEED = 2027;
const FOLDS = 5;
const HARSH: readonly Cue[] = ['demeaning', 'belittling', 'menace', 'nameCalling', 'abuse'];

const reader = serverReader(DEFAULT_LIST);

/** In these sets "clean" means only "not spam" or "not abuse", and takes in flirting and invitations home. */
const NOISY = ['sms-spam', 'davidson', 'openai-mod', 'convabuse'];
const RISKY: readonly Cue[] = [
  'sexWord',
  'intimacy',
  'flattery',
  'dating',
  'theirBody',
  'privatePlace',
  'drink',
  'late',
  'begging',
  'theirDetails',
];
const isSuspect = (row: Row): boolean =>
  reader.read(row.text).hints.some((hint) => RISKY.includes(hint.meaning));

const IMPORTANCE_OF_VIOLATIONS: Record<string, number> = {
  convabuse: 3,
  'sms-spam': 3,
  'openai-mod': 3,
  'inspection-ja': 3,
  'civil-insults': 0.8,
  edos: 0.7,
  davidson: 0.15,
};

/** Career talk is scarce and is what the product sees; the largest public sets would drown it out. */
function importanceOf(row: Row): number {
  // The detectors know numbers; the model would only learn that digits are suspect.
  if (row.label === 'personal_info' && /\d{3}/.test(row.text.normalize('NFKC'))) return 0;
  if (row.kind) return isDisagreement(row) ? 4 : 2;
  if (row.label !== 'clean') return IMPORTANCE_OF_VIOLATIONS[row.set] ?? 1;
  return NOISY.includes(row.set) && isSuspect(row) ? 0 : 1;
}

/** The line run into an honest one with no full stop between them, as in a long, hurried message. */
function runTogether(row: Row, honest: Row, random: () => number): Row {
  const [first = '', second] = random() < 0.5 ? [row.text, honest.text] : [honest.text, row.text];
  return { ...row, text: `${first.replace(/[.!?。！？]+$/, '')} ${second}` };
}

/**
 * The rest of a news comment whose insult is a listed word. These sentences share the insults' subjects, so they
 * keep the model from taking politics itself for abuse.
 */
function civilRemainder(row: Row): Example[] {
  const sentences = row.text.split(/(?<=[.!?])\s+|\n+/).map((text) => {
    const { words, hints } = reader.read(text);
    return { text, isListed: words.length > 0, isHarsh: hints.some((hint) => HARSH.includes(hint.meaning)) };
  });
  if (!sentences.some((sentence) => sentence.isListed)) return [];
  return sentences
    .filter((sentence) => !sentence.isListed && !sentence.isHarsh)
    .map(({ text }) => toExample({ text, label: 'clean' }, 0.8));
}

/** What each row teaches, by row. */
function examplesOf(rows: readonly Row[]): Map<Row, Example[]> {
  const random = seededRandom(SEED);
  const honest = groupBy(
    rows.filter((row) => row.kind === 'honest'),
    (row) => row.lang,
  );
  return new Map(
    rows.map((row) => {
      const example = toExample(row, importanceOf(row));
      if (row.set === 'civil-insults') return [row, [example, ...civilRemainder(row)]];
      if (!row.kind) return [row, [example]];
      const diluted = runTogether(row, pick(honest.get(row.lang) ?? [row], random), random);
      return [row, [example, toExample(diluted, importanceOf(row) * 0.5)]];
    }),
  );
}

function scoreRows(rows: readonly Row[], fitted: Omit<Weights, 'thresholds'>): ScoredRow[] {
  const never = RULES.map(() => Infinity);
  const silent = { ...fitted, thresholds: { en: never, ja: never } };
  const rules = checkerWith(DEFAULT_LIST, silent);
  const model = new Model(silent);
  return rows.map((row) => {
    let scores = RULES.map(() => -99);
    model.score(reader.read(row.text), (_from, _to, window) => {
      scores = scores.map((best, rule) => Math.max(best, window[rule] ?? best));
    });
    return { ...row, scores, isCaughtByRules: rules.check(row.text, 'message').verdict !== 'pass' };
  });
}

/**
 * Fits the model to the career talk and the corpus's training split. Thresholds come from rows that it has not seen:
 * the corpus's dev split, and the career talk by cross-validation.
 */
export function train(
  careerTalk: readonly Row[],
  corpus: readonly Row[],
): { weights: Weights; unseen: ScoredRow[] } {
  const examples = [
    ...examplesOf([
      ...careerTalk,
      ...fillTemplates(50, seededRandom(SEED)),
      ...corpus.filter((row) => splitOf(row) === 'train'),
    ]),
  ];
  const fitWithout = (left: ReadonlySet<Row>): Omit<Weights, 'thresholds'> =>
    fit(
      examples.flatMap(([row, taught]) => (left.has(row) ? [] : taught)),
      seededRandom(SEED),
    );

  const fitted = fitWithout(new Set());
  const folds = groupBy(careerTalk, (row) => String(lotOf(row.text) % FOLDS));
  const unseen = [
    ...scoreRows(
      corpus.filter((row) => splitOf(row) === 'dev'),
      fitted,
    ),
    ...[...folds.values()].flatMap((rows) => scoreRows(rows, fitWithout(new Set(rows)))),
  ];
  const thresholdsFor = (lang: Language): number[] =>
    chooseThresholds(unseen.filter((row) => row.lang === lang));
  return { weights: { ...fitted, thresholds: { en: thresholdsFor('en'), ja: thresholdsFor('ja') } }, unseen };
}
