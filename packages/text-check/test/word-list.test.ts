import { expect, test } from 'vitest';
import { createChecker, refusingEntries, termKey } from '../src';
import { createServerChecker, DEFAULT_LIST } from '../src/server';
import { allowed, banned, marked, server, serverWith } from './checkers';

test('an added banned word is refused whatever its context, but not inside a longer word', () => {
  const checker = createChecker([banned('grift'), banned('情報屋'), banned('🖕')]);
  for (const text of ['He called me a GR1FT', 'grifts', 'あの情 報 屋です', 'ok 🖕🏽']) {
    expect(checker.check(text, 'post').verdict, text).toBe('refuse');
  }
  expect(checker.check('Grifton Ltd', 'post').verdict).toBe('pass');
});

test('an entry is text, not a regular expression', () => {
  const checker = createChecker([banned('ab.*cd'), banned('(((')]);
  expect(checker.check('ab and then cd (((', 'post').verdict).toBe('pass');
  expect(checker.check('ab.*cd', 'post').verdict).toBe('refuse');
});

test('an added watched word is flagged, and is not sent to clients', () => {
  const entry = { text: 'golden ticket', list: 'watched', rule: 'solicitation' } as const;
  expect(serverWith(entry).check('A golden ticket', 'post')).toMatchObject({
    verdict: 'flag',
    rule: 'solicitation',
  });
  expect(refusingEntries([entry, banned('x')])).toEqual([banned('x')]);
});

test('an allowed phrase shields a banned word only inside it', () => {
  const checker = createChecker([banned('grift'), allowed('Grift Studio')]);
  expect(checker.check('I joined grift studio', 'post').verdict).toBe('pass');
  expect(checker.check('Grift Studio is a grift', 'post').spans).toEqual([[18, 23]]);
});

test.each([
  'Thanks for today. Why not come to my apartment, it is quieter?',
  'My mentor can teach you passive income. Want to hear more?',
  'ありがとう。今夜、二人で飲みに行きませんか？',
  'Our switchboard is 03-5550-1234',
])('allowing what was marked silences it: %s', (text) => {
  const phrases = marked(text, server.check(text, 'message'));
  expect(phrases).not.toEqual([]);
  expect(serverWith(...phrases.map(allowed)).check(text, 'message').verdict).toBe('pass');
});

test('a removed default is no longer refused', () => {
  const checker = createServerChecker(DEFAULT_LIST.filter((entry) => entry.text !== 'idiot'));
  expect(checker.check('you idiot', 'message').verdict).not.toBe('refuse');
});

test('entries that match the same text have the same key', () => {
  expect(termKey('  Ｇｅｔ-RÍCH ')).toBe('get rich');
  expect(termKey('ﾊﾞｶ')).toBe(termKey('ばか'));
  expect(termKey('ハカ')).not.toBe(termKey('バカ'));
  expect(termKey(' *?\u200b')).toBe('');
  expect(new Set(DEFAULT_LIST.map((entry) => termKey(entry.text))).size).toBe(DEFAULT_LIST.length);
});
