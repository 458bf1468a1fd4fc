import { phrases } from '../lexicon/phrases';
import { spell } from '../match/spelling';
import { ALPHABET, codeOf, DIGIT, isLetter } from '../text/characters';
import type { FoldedText, Range } from '../text/folded-text';

/** Digits written together, however they were spelled. */
export interface DigitGroup extends Range {
  digits: string;
  /** What lies between this group and the one before. */
  separator: string;
}

/** Groups of digits with nothing but separators between them. */
export interface DigitRun extends Range {
  groups: DigitGroup[];
  digits: string;
}

const DIGIT_NAMES = [
  'zero, oh, o, 零, ゼロ, れい, まる',
  'one, l, i, 一, 壱, いち, ichi',
  'two, 二, 弐, にー, にい, に, ni',
  'three, 三, 参, さん, san',
  'four, 四, よん, し, yon',
  'five, 五, ごー, ごう, ご, go',
  'six, 六, ろく, roku',
  'seven, 七, なな, しち, nana',
  'eight, 八, はち, hachi',
  'nine, 九, きゅう, きゅー, く, kyu, kyuu',
];

/** By first letter, longest first. */
const NAMES = new Map<number, { letters: string; digit: string }[]>([
  [codeOf('○'), [{ letters: '○', digit: '0' }]],
]);
DIGIT_NAMES.forEach((names, digit) => {
  for (const { letters } of phrases(names).map(spell)) {
    const alike = [...(NAMES.get(codeOf(letters)) ?? []), { letters, digit: String(digit) }];
    NAMES.set(
      codeOf(letters),
      alike.sort((a, b) => b.letters.length - a.letters.length),
    );
  }
});

const SEPARATING_WORDS = ['の', 'はいふん', 'dash', 'hyphen', 'dot', 'then'];
const REPEATING_WORDS = Object.entries({ double: 2, triple: 3 });
/** These tie digits into a time, a range or an amount. */
const BINDING_SYMBOLS = [...':~%¥$£€'].map(codeOf);
const WIDEST_SEPARATOR = 9;

interface Digits {
  digits: string;
  to: number;
}

function namedDigitAt(text: FoldedText, at: number): Digits | null {
  const name = NAMES.get(text.code(at))?.find(({ letters }) => text.holds(letters, at));
  return name ? { digits: name.digit, to: at + name.letters.length } : null;
}

function digitsAt(text: FoldedText, at: number): Digits | null {
  if (text.kind(at) === DIGIT) return { digits: String.fromCharCode(text.code(at)), to: at + 1 };
  for (const [word, times] of REPEATING_WORDS) {
    const repeated =
      text.holds(word, at) && text.code(at + word.length + 1) && namedDigitAt(text, at + word.length + 1);
    if (repeated) return { digits: repeated.digits.repeat(times), to: repeated.to };
  }
  const named = namedDigitAt(text, at);
  if (!named) return null;
  // The fold cuts long runs of one letter short, but remembers how long they were.
  const [start, end] = text.span({ from: at, to: named.to });
  const isCutRun =
    named.to === at + 1 && text.code(at - 1) === text.code(at) && text.code(at - 2) === text.code(at);
  return isCutRun ? { digits: named.digits.repeat(end - start), to: named.to } : named;
}

const isEverydayWord = (text: FoldedText, at: number): boolean =>
  'にしごくi'.includes(text.slice(at, at + 1));

function readGroup(text: FoldedText, from: number, separator: string): DigitGroup | null {
  const group = { from, to: from, digits: '', separator };
  // Up to the last figure: what stays if the letters after it turn out to start a word ("5 in", 「5678に」).
  let figures = { ...group };
  let last = from;
  for (let next = digitsAt(text, from); next; next = digitsAt(text, group.to)) {
    last = group.to;
    group.digits += next.digits;
    group.to = next.to;
    if (text.kind(last) === DIGIT) figures = { ...group };
  }
  const startsWord = text.kind(last) === ALPHABET && text.kind(group.to) === ALPHABET;
  const isParticle =
    last === figures.to && group.to === last + 1 && isEverydayWord(text, last) && last > from;
  const kept = startsWord || isParticle ? figures : group;
  return kept.digits === '' ? null : kept;
}

function endOfSeparator(text: FoldedText, from: number): number {
  let at = from;
  while (at < text.length && at - from < WIDEST_SEPARATOR) {
    const code = text.code(at);
    if (isLetter(text.kind(at))) {
      const word = SEPARATING_WORDS.find((separating) => text.holds(separating, at));
      if (!word) break;
      at += word.length;
    } else if (BINDING_SYMBOLS.includes(code) || code === codeOf('○')) break;
    else at++;
  }
  return at;
}

export function readDigitRun(text: FoldedText, at: number): DigitRun {
  // "o9o" and "zero9zero" start before their first figure.
  const zero = ['zero', 'o'].find(
    (name) => text.holds(name, at - name.length) && text.kind(at - name.length - 1) !== ALPHABET,
  );
  const from = at - (zero?.length ?? 0);
  const run: DigitRun = { from, to: from, groups: [], digits: '' };
  for (let group = readGroup(text, from, ''); group;) {
    run.groups.push(group);
    run.digits += group.digits;
    run.to = group.to;
    const next = endOfSeparator(text, run.to);
    group = next > run.to && digitsAt(text, next) ? readGroup(text, next, text.slice(run.to, next)) : null;
  }
  return run;
}
