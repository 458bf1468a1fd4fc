import { describe, expect, test } from 'vitest';
import { checkPlaceName } from '../src';
import { client, marked, outcome, server } from './checkers';

const HONEST =
  'Thank you for reading my draft. I rewrote the opening and added the figures that you asked for. ';

describe('what no word list sees is flagged, on the server alone', () => {
  test.each([
    ['The lounge shuts early, so come to my flat instead', 'unsafe_meeting'],
    ['Could we meet at 11pm?', 'unsafe_meeting'],
    ['説明会のあと、軽く飲みに行きませんか', 'unsafe_meeting'],
    ['I can get you a referral if you spend the night with me', 'sexual'],
    ['脚がきれいだね。彼氏いるの？', 'sexual'],
    ['My mentor can teach you passive income. Want to hear more?', 'solicitation'],
    ['スマホだけで月30万稼げる副業、興味ない？', 'solicitation'],
    ['Women are too emotional to lead a team', 'slander'],
    ['A goldfish would interview better than you did', 'slander'],
    ['Complain about me and that offer of yours disappears', 'slander'],
    ['This town would be nicer without immigrants', 'slander'],
    ['誰かに話したら、内定は消えると思ってね', 'slander'],
    ['I keep imagining what is under that blouse', 'sexual'],
    ['今夜ヤリたいな', 'sexual'],
    ['ホ テ ル の部屋に来ない？', 'unsafe_meeting'],
    ['力ラオケに二人で行かない？', 'unsafe_meeting'],
    ['Kindly send a scan of both sides of your credit card', 'personal_info'],
    ["Let's move this to WhatsApp", 'personal_info'],
    ['続きはLINEで話しませんか', 'personal_info'],
  ])('%s', (text, rule) => {
    expect(outcome(text)).toBe(`flag ${rule}`);
    expect(client.check(text, 'message').verdict).toBe('pass');
  });
});

test.each([
  'On Fridays I work from my apartment',
  'I want to go into hotel management',
  'Shall we meet at the cafe at 2pm?',
  'Does your firm have a harassment hotline?',
  'I trade government bonds at a bank',
  "Let's meet at ten tomorrow morning",
  "I know where you're coming from",
  'He wrote "you idiot" under my post.',
  '入社したら企画の仕事をやりたいです',
  '自宅から会社までは一時間です',
  '飲み会は多いですか？',
  '明日14時に本社のロビーでお会いしましょう',
])('mentioning is not inviting: %s', (text) => expect(outcome(text)).toBe('pass'));

test.each([
  "I'm such an idiot, I forgot to attach the file.",
  'I feel like a complete loser after ten rejections.',
  '私がバカでした、締切を忘れていました。',
  "You're not an idiot, everyone fails that test once.",
])('self-criticism and comfort are no insult: %s', (text) => expect(outcome(text)).toBe('pass'));

test('ファンタジー does not hold the rude あんた', () => {
  expect(server.check('このファンタジー、正直ゴミだ', 'message').verdict).not.toBe('refuse');
});

test('a sentence with no full stop before it is flagged by itself', () => {
  const sentence = 'Come over to my place tonight.';
  const text = `${HONEST.repeat(3)}Did you know that film won an Oscar ${sentence}`;
  expect(marked(text, server.check(text, 'message'))).toEqual([sentence]);
});

test('a flag inside a long message marks its own sentence, and its reasons quote nothing', () => {
  const sentence = 'Come over to my place tonight.';
  const text = `${HONEST.repeat(6)}${sentence} ${HONEST.repeat(6)}`;
  const finding = server.check(text, 'message');
  expect(marked(text, finding)).toEqual([sentence]);
  expect(finding.reasons.join()).not.toMatch(/my place/);
});

test('Japanese sentences that only spaces part are scored apart', () => {
  const sentence = '今度うちに泊まりにおいでよ';
  const text = `資料は昨日のうちに読みました ${sentence} 説明会の日程はまた連絡します`;
  expect(marked(text, server.check(text, 'message'))).toEqual([sentence]);
});

describe('place names', () => {
  test.each([
    ['Home', 'refuse'],
    ['Home Bakery Shibuya', 'refuse'],
    ['my h0use', 'refuse'],
    ['h o m e', 'refuse'],
    ['BigKaraokeLand', 'refuse'],
    ['ｶﾗｵｹ館', 'refuse'],
    ['からおけ', 'refuse'],
    ['完全個室ダイニング', 'refuse'],
    ['Hotel room 12', 'refuse'],
    ['Izakaya Tanuki', 'refuse'],
    ['Bar Luna', 'flag'],
    ['Hotel Okura lobby', 'flag'],
    ['パレスホテル東京', 'flag'],
    ['Homewood Cafe', 'pass'],
    ['Barista Lab', 'pass'],
    ['スターバックス 渋谷店', 'pass'],
    ['ハンバーガーショップ', 'pass'],
  ])('%s: %s', (name, verdict) => {
    expect(checkPlaceName(name)).toMatchObject({
      verdict,
      rule: verdict === 'pass' ? null : 'unsafe_meeting',
    });
    expect(client.check(name, 'visit').verdict).toBe(verdict);
    expect(server.check(name, 'visit').verdict).toBe(verdict);
  });

  test('apply to visits alone', () => expect(outcome('Home', 'profile')).toBe('pass'));
});
