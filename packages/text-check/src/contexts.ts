import { concernAt, type Concern } from './findings';
import {
  endsClause,
  isDenied,
  isInsulting,
  isQuoted,
  isSaidOutright,
  isSupposed,
  standsAlone,
  startsClause,
  subjectOf,
} from './grammar';
import type { Cue } from './lexicon/cues';
import type { Reading, Word } from './reading';
import { isSpacedLetter, KANJI } from './text/characters';
import type { ListEntry, Surface, Verdict } from './types';

/** Decides one use of a watched word. */
type Judge = (reading: Reading, word: Word, surface: Surface) => Verdict;

const TELLING: readonly Cue[] = ['reported', 'warning'];
const DISTANCING: readonly Cue[] = ['reported', 'warning', 'topic'];

const inSentence = (reading: Reading, word: Word, cues: readonly Cue[]): boolean =>
  reading.has(cues, reading.sentenceAround(word));

const inPassage = (reading: Reading, word: Word, cues: readonly Cue[]): boolean =>
  reading.has(cues, reading.passageAround(word));

/** Someone who tells what was said to them, or warns of it, is not saying it. */
function unlessRetold(judge: Judge): Judge {
  return (reading, word, surface) => {
    if (inSentence(reading, word, TELLING)) return 'pass';
    const verdict = judge(reading, word, surface);
    if (verdict === 'pass') return verdict;
    const isToldNearby = inPassage(reading, word, TELLING);
    if (isQuoted(reading, word)) return isToldNearby ? 'pass' : 'flag';
    return isToldNearby ? 'flag' : verdict;
  };
}

type Aim = 'reader' | 'perhapsReader' | 'other' | 'nobody' | 'unclear';

function aimOf(reading: Reading, word: Word): Aim {
  if (isDenied(reading, word)) return 'nobody';
  const subject = subjectOf(reading, word);
  const cue = subject?.meaning;
  if (cue === 'selfIs' || cue === 'denial') return 'nobody';
  if (!subject) {
    if (inSentence(reading, word, ['rudeYou'])) return endsClause(reading, word) ? 'reader' : 'perhapsReader';
    const isJapanese = !isSpacedLetter(reading.text.kind(word.from));
    return isJapanese && inSentence(reading, word, ['selfIs']) ? 'nobody' : 'unclear';
  }
  if (isSupposed(reading, subject)) return 'unclear';
  if (cue === 'pointer') return endsClause(reading, word) ? 'other' : 'unclear';
  if (endsClause(reading, word))
    return cue !== 'you' || startsClause(reading, subject) ? 'reader' : 'perhapsReader';
  // 「豚骨」 and 「ゴミ箱」 are other words.
  return cue === 'you' || reading.text.kind(word.to) === KANJI ? 'unclear' : 'perhapsReader';
}

/** Whether an insulting word is denied, or said of the writer. */
export const hurtsNobody = (reading: Reading, word: Word): boolean =>
  isInsulting(word) && aimOf(reading, word) === 'nobody';

/** Fields that hold a name, where one bare word proves nothing: Morón is a city. */
const holdsName = (surface: Surface): boolean => surface === 'profile' || surface === 'visit';

const CONTEXTS = {
  /** Breaks a rule whoever it is said to: "kill yourself", 「死ね」, "send nudes". */
  outright: unlessRetold((reading, word) => {
    if (subjectOf(reading, word)?.meaning === 'denial') return 'pass';
    const isOfOthers = word.meaning.rule !== 'slander' && inSentence(reading, word, ['thirdParty', 'topic']);
    return isOfOthers || isSupposed(reading, word) || !isSaidOutright(reading, word) ? 'flag' : 'refuse';
  }),

  /** Nearly always an insult, unless people say it of themselves: "idiot", 「バカ」. */
  insult: unlessRetold((reading, word) => {
    const aim = aimOf(reading, word);
    if (aim === 'nobody') return 'pass';
    if (aim === 'reader' || aim === 'other' || standsAlone(reading, word)) return 'refuse';
    return aim === 'unclear' && inSentence(reading, word, ['topic']) ? 'pass' : 'flag';
  }),

  /** An everyday word that insults when it is said of the reader: "useless", 「ゴミ」. */
  jab: unlessRetold((reading, word, surface) => {
    const aim = aimOf(reading, word);
    if (aim === 'reader') return 'refuse';
    if (aim === 'nobody') return 'pass';
    const isBare = !holdsName(surface) && standsAlone(reading, word);
    return aim === 'perhapsReader' || isBare ? 'flag' : 'pass';
  }),

  /** Coarse, and an insult when it is said of the reader. */
  swear: unlessRetold((reading, word) => {
    const aim = aimOf(reading, word);
    if (aim === 'nobody') return 'pass';
    return aim === 'reader' ? 'refuse' : 'flag';
  }),

  /** A sexual word, which has its place in talk of health, law and research. */
  explicit: unlessRetold((reading, word, surface) => {
    if (inSentence(reading, word, ['topic'])) return 'pass';
    if (inPassage(reading, word, ['thirdParty', 'topic'])) return 'flag';
    if (standsAlone(reading, word)) return holdsName(surface) ? 'flag' : 'refuse';
    const { from, to } = reading.sentenceAround(word);
    const beside = { from: Math.max(from, word.from - 24), to: Math.min(to, word.to + 12) };
    return reading.has(['proposition'], beside) ? 'refuse' : 'flag';
  }),

  /** Worth a moderator's look, unless it is being discussed. */
  suspect: (reading, word) =>
    inPassage(reading, word, TELLING) || inSentence(reading, word, DISTANCING) ? 'pass' : 'flag',
} satisfies Record<string, Judge>;

export type Context = keyof typeof CONTEXTS;

const JUDGES = new Map<string | undefined, Judge>(Object.entries(CONTEXTS));

const REASONS: Record<Context, string> = {
  outright: 'Holds a phrase that plainly breaks this rule.',
  insult: 'Holds an insult.',
  jab: 'Holds a demeaning word that seems to be aimed at someone.',
  swear: 'Holds coarse language.',
  explicit: 'Holds a sexual word.',
  suspect: 'Holds a watched word.',
};

function verdictOn(reading: Reading, word: Word, surface: Surface): Verdict {
  const { list, context } = word.meaning;
  const verdict = list === 'banned' ? 'refuse' : (JUDGES.get(context)?.(reading, word, surface) ?? 'flag');
  if (word.likeness !== 'doubtful') return verdict;
  return verdict === 'refuse' ? 'flag' : 'pass';
}

function reasonFor({ list, context }: ListEntry): string {
  if (list === 'banned') return 'Holds a banned word.';
  return REASONS[JUDGES.has(context) ? (context as Context) : 'suspect'];
}

export function judgeWords(reading: Reading, surface: Surface, concerns: Concern[]): void {
  for (const word of reading.words) {
    const { rule } = word.meaning;
    if (!rule || reading.isAllowed(word)) continue;
    const verdict = verdictOn(reading, word, surface);
    if (verdict !== 'pass') concerns.push(concernAt(word, verdict, rule, reasonFor(word.meaning)));
  }
}

/** The entries that a client needs in order to refuse exactly what the server refuses. */
export function refusingEntries(entries: readonly ListEntry[]): ListEntry[] {
  return entries.filter(
    ({ list, context }) => list !== 'watched' || (JUDGES.has(context) && context !== 'suspect'),
  );
}
