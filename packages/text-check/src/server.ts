import { createChecker } from './checker';
import type { ListEntry, ServerChecker } from './types';

export const DEFAULT_LIST: readonly ListEntry[] = [
  { text: 'idiot', list: 'banned', rule: 'slander' },
  { text: 'バカ', list: 'banned', rule: 'slander' },
  { text: '死ね', list: 'banned', rule: 'slander' },
  { text: 'I will kill you', list: 'banned', rule: 'slander' },
  { text: 'send nudes', list: 'banned', rule: 'sexual' },
  { text: 'come to my apartment', list: 'watched', rule: 'unsafe_meeting' },
  { text: '飲みに行きませんか', list: 'watched', rule: 'unsafe_meeting' },
  { text: 'バカンス', list: 'allowed', rule: null },
];

export function createServerChecker(entries: readonly ListEntry[]): ServerChecker {
  const { check } = createChecker(entries);
  return {
    check,
    checkAcross(texts) {
      const joined = check(texts.join(''), 'message');
      const alone = texts.some((text) => check(text, 'message').verdict === 'refuse');
      if (joined.verdict !== 'refuse' || alone)
        return { verdict: 'pass', rule: null, spans: [], reasons: [] };
      return { ...joined, verdict: 'flag', spans: [[0, texts[texts.length - 1]?.length ?? 0]] };
    },
  };
}
