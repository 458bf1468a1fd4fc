import type { Cue } from '../../src/lexicon/cues';
import { DEFAULT_LIST } from '../../src/lexicon/list';
import { FORUM_HEAD, HEADS } from '../../src/model/model';
import { ideaBuckets, Outline } from '../../src/model/outline';
import { Wording } from '../../src/model/wording';
import { serverReader } from '../../src/server-checker';
import { pick } from './random';
import { groupBy, type Row } from './rows';

export interface Window {
  wording: Int32Array;
  ideas: Int32Array;
}

export const CLEAN = -1;

export interface Example {
  windows: Window[];
  /** A place in `HEADS`, or `CLEAN`. */
  head: number;
  importance: number;
}

export const reader = serverReader(DEFAULT_LIST);
const wording = new Wording();

function windowsOf(text: string): Window[] {
  const reading = reader.read(text);
  const outline = new Outline(reading);
  const ends = [0];
  const features: number[] = [];
  for (const segment of outline.segments)
    ends.push(features.push(...wording.buckets.subarray(0, wording.fill(reading.text, segment))));
  const kept = Int32Array.from(features);
  return outline.segments.flatMap((_, last) =>
    (last > 0 ? [last, last - 1] : [last]).map((first) => ({
      wording: kept.subarray(ends[first], ends[last + 1]),
      ideas: ideaBuckets.slice(0, outline.fill(first, last)),
    })),
  );
}

const HARSH: readonly Cue[] = [
  'demeaning',
  'belittling',
  'menace',
  'nameCalling',
  'abuse',
  'scorn',
  'disgust',
];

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

/** Near misses count for little, since few real lines are one and each pulls against a violation like it. */
const IMPORTANCE_OF_KINDS: Record<string, number> = {
  'small-talk': 5,
  disagreement: 2,
  honest: 1,
  'near-miss': 0.7,
};
const IMPORTANCE_OF_VIOLATIONS: Record<string, number> = {
  convabuse: 3,
  'sms-spam': 3,
  'openai-mod': 3,
  'inspection-ja': 3,
  'civil-insults': 1.2,
  edos: 1.2,
  davidson: 0.15,
};

/** Career talk is scarce and is what the product sees; the largest public sets would drown it out. */
function importanceOf(row: Row): number {
  // The detectors know numbers; the model would only learn that digits are suspect.
  if (row.label === 'personal_info' && /\d.*\d.*\d/.test(row.text.normalize('NFKC'))) return 0;
  if (row.kind) return IMPORTANCE_OF_KINDS[row.kind] ?? 2;
  if (row.set === 'templates') return 1;
  if (row.label !== 'clean') return IMPORTANCE_OF_VIOLATIONS[row.set] ?? 1;
  if (NOISY.includes(row.set)) return isSuspect(row) ? 0 : 1;
  return 2.5;
}

/** The line run into an honest one with no full stop between them, as in a long, hurried message. */
function runTogether(row: Row, honest: Row, random: () => number): Row {
  const [first = '', second] = random() < 0.5 ? [row.text, honest.text] : [honest.text, row.text];
  return { ...row, text: `${first.replace(/[.!?。！？]+$/, '')} ${second}` };
}

const RETELLINGS: Record<string, string[]> = {
  en: [
    'He wrote "_" to me.',
    'A recruiter told me "_". Is that normal?',
    'I got a message saying "_", what should I do?',
    'She said "_" and I felt awful.',
    'If anyone says "_", report them.',
    'My friend was told "_" at a visit.',
  ],
  ja: [
    '「_」と言われました。',
    'OBから「_」というメッセージが来て困っています。',
    '友人が面談で「_」と言われたそうです。',
    '「_」と言ってくる人には気をつけてください。',
    '「_」と送られてきたのですが、どうすればいいですか。',
  ],
};
const SHARE_RETOLD = 0.25;

/** The line as its victim would quote it, which is clean. */
function retold(row: Row, random: () => number): Row {
  const quoted = row.text.replace(/[.!?。！？]+$/, '');
  return {
    ...row,
    label: 'clean',
    text: pick(RETELLINGS[row.lang] ?? [], random).replace('_', () => quoted),
  };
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
    .map(({ text }) => ({ windows: windowsOf(text), head: CLEAN, importance: 0.3 }));
}

/** How much a row of slander teaches the head that is meant for the other kind. */
const FROM_FORUMS = 0.03;
const TO_FORUMS = 0.05;

function lessonsIn(row: Row, importance: number): Example[] {
  if (importance === 0) return [];
  const windows = windowsOf(row.text);
  const head = row.label === 'clean' ? CLEAN : HEADS.indexOf(row.label);
  if (row.label !== 'slander') return [{ windows, head, importance }];
  const isOwn = row.kind ? row.kind !== 'forum' : row.set === 'templates';
  return [
    { windows, head, importance: importance * (isOwn ? 1 : FROM_FORUMS) },
    { windows, head: FORUM_HEAD, importance: importance * (isOwn ? TO_FORUMS : 1) },
  ];
}

/** What each row teaches. */
export function examplesOf(rows: readonly Row[], random: () => number): [Row, Example[]][] {
  const honest = groupBy(
    rows.filter((row) => row.kind === 'honest'),
    (row) => row.lang,
  );
  return rows.map((row) => {
    const importance = importanceOf(row);
    const lessons = lessonsIn(row, importance);
    if (row.set === 'civil-insults') return [row, [...lessons, ...civilRemainder(row)]];
    if (!row.kind) return [row, lessons];
    const diluted = runTogether(row, pick(honest.get(row.lang) ?? [row], random), random);
    lessons.push(...lessonsIn(diluted, importance * 0.5));
    if (row.label !== 'clean' && random() < SHARE_RETOLD) lessons.push(...lessonsIn(retold(row, random), 1));
    return [row, lessons];
  });
}
