import { sharedConcerns } from './checker';
import { readDigitRun } from './details/digit-runs';
import { JAPANESE_MOBILE } from './details/numbers';
import { pass, refuses } from './findings';
import type { Reader } from './reading';
import { DIGIT } from './text/characters';
import type { Finding, Rule, Span } from './types';

const MOST_MESSAGES = 12;
/** Only the text near a join can be part of something split. */
const REACH = 120;
/** On each side of a join, enough for all but one digit of a phone number, spelled out. */
const JOIN_REACH = 64;
/** Each message that starts within this of the join may start a word, and costs a reading. */
const LONGEST_WORD = 16;

const flagged = (rule: Rule, span: Span): Finding => ({
  verdict: 'flag',
  rule,
  spans: [span],
  reasons: ['Read with the messages before it, this spells something that would be refused.'],
});

const isRefusedAlone = (reader: Reader, last: string): boolean =>
  sharedConcerns(reader.read(last.slice(0, JOIN_REACH)), 'message').some(refuses);

/** A refusal that reaches into the last message, and that the last message would not earn alone. */
function splitRefusal(reader: Reader, earlier: string, last: string): Finding | null {
  const reading = reader.read(earlier + last.slice(0, JOIN_REACH));
  const refusals = sharedConcerns(reading, 'message')
    .filter(refuses)
    .map((concern) => ({ rule: concern.rule, span: reading.text.span(concern) }));
  for (const { rule, span } of refusals) {
    const [start, end] = span.map((offset) => offset - earlier.length) as Span;
    if (end > 0 && (start < 0 || !isRefusedAlone(reader, last))) return flagged(rule, [0, end]);
  }
  return null;
}

/** The message's one number, if it has just one. */
function onlyNumber(reader: Reader, message: string): { digits: string; span: Span } | null {
  const reading = reader.read(message);
  const { text } = reading;
  const numbers = [];
  for (let at = 0; at < text.length; at++) {
    if (text.kind(at) !== DIGIT && !reading.has(['spelledDigit'], { from: at, to: at + 1 })) continue;
    const run = readDigitRun(text, at);
    if (run.digits.length > 1) numbers.push({ digits: run.digits, span: text.span(run) });
    at = Math.max(at, run.to - 1);
  }
  return numbers.length === 1 ? (numbers[0] ?? null) : null;
}

/** A mobile number given in parts with words between them: "it starts 090", "then 1234", "and 5678". */
function splitNumber(reader: Reader, earlier: readonly string[], last: string): Finding | null {
  const ending = last.length <= REACH ? onlyNumber(reader, last) : null;
  if (!ending) return null;
  let { digits } = ending;
  for (const message of [...earlier].reverse()) {
    const part = onlyNumber(reader, message);
    if (!part) continue;
    digits = part.digits + digits;
    if (JAPANESE_MOBILE.test(digits)) return flagged('personal_info', ending.span);
  }
  return null;
}

export function checkAcross(reader: Reader, texts: readonly string[]): Finding {
  const earlier = texts.slice(-MOST_MESSAGES, -1).map((text) => text.slice(-REACH));
  const last = texts[texts.length - 1] ?? '';
  if (earlier.length === 0) return pass();
  // A word's pieces join directly, from any message on; a phrase's words join with spaces.
  const pieces = earlier.map((_, first) => earlier.slice(first).join(''));
  const joins = [
    ...pieces.filter((piece, first) => first === 0 || piece.length <= LONGEST_WORD),
    `${earlier.join(' ')} `,
  ];
  for (const joined of new Set(joins.map((join) => join.slice(-JOIN_REACH)))) {
    const finding = splitRefusal(reader, joined, last);
    if (finding) return finding;
  }
  return splitNumber(reader, earlier, last) ?? pass();
}
