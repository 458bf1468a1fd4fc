import { describe, expect, test } from 'vitest';
import { marked, outcome, server } from './checkers';

describe('a disguised insult is refused, and marked as it was typed', () => {
  test.each([
    ['capitals', 'What an ', 'IMBECILE', '.'],
    ['full width', 'you ', 'ｍｏｒｏｎ', ''],
    ['half-width kana', 'あんたは', 'ｸｽﾞ', 'だ'],
    ['hiragana for katakana', 'お前は', 'ばか', 'だな'],
    ['accents', 'you ', 'mörön', ''],
    ['combining accents', 'you ', 'moro\u0301n\u0303', ''],
    ['Cyrillic look-alikes', 'you ', 'mоrоn', ''],
    ['mathematical letters', 'you ', '𝐦𝐨𝐫𝐨𝐧', '!'],
    ['kanji look-alikes', 'お前は', 'バ力', 'だ'],
    ['digits', 'you ', 'm0r0n', ''],
    ['symbols for letters', 'you ', 'a$$hole', ''],
    ['stretched letters', 'you ', 'moooorooonnnnn', ''],
    ['drawled kana', 'お前', 'キモーーーい', ''],
    ['spaces', 'you ', 'm o r o n', ''],
    ['dots', 'you ', 'W.H.O.R.E', ''],
    ['spaced kana', 'お前は ', 'バ　カ', ''],
    ['asterisks', '', 'f**k you', ''],
    ['a run of masks', 'you ', 'w***e', '!'],
    ['a drawl inside a word', 'お前は', 'バーカ', ''],
    ['circles', 'お前は', 'バ○', 'だ'],
    ['zero-width characters', 'you ', 'mo\u200bro\u00adn', ''],
    ['two words run together', 'you are a ', 'dumbslut', ''],
    ['no spaces around English', 'あなたは', 'moron', 'です'],
    ['emoji before it', '👩‍👩‍👦 you ', 'moron', ''],
  ])('%s', (_, before, word, after) => {
    const text = before + word + after;
    const finding = server.check(text, 'message');
    expect(finding).toMatchObject({ verdict: 'refuse', rule: 'slander' });
    expect(marked(text, finding)).toEqual([word]);
  });
});

describe('an accident of spelling passes', () => {
  test.each([
    ['inside a word', 'The Scunthorpe plant makes flame retardant'],
    ['across spaces', 'This pen is from the careers fair'],
    ['across an apostrophe', "Who're you meeting tomorrow?"],
    ['beside an accent', 'I met Mme Cuntépré from the Lyon office'],
    ['a doubled letter', 'The dress code is looser on Fridays'],
    ['stress marks', '**Who** should I ask?'],
    ['a blank for a name', '○○大学の○○と申します'],
    ['a long vowel', '合同説明会のブースでお待ちしています'],
    ['other voicing', '週末はハカの動画を見ました'],
    ['inside katakana', 'ユニセックスの服とシネマ事業に興味があります'],
    ['inside hiragana', '始めたばかりですし、時間もないしね'],
    ['across a comma', '準備すれば、かなり違います'],
    ['an idiom', '交通費も馬鹿にならないので必死ね'],
    ['joined emoji', 'Off to Sendai with the kids 👩‍👩‍👦'],
    ['no letters', '？！ 🎉'],
    ['nothing', ''],
  ])('%s', (_, text) => expect(outcome(text)).toBe('pass'));

  test.each(['Dickinson', 'Matsushita', 'Kinki University', 'Cummings', '設楽', 'くずはモール'])(
    'the name %s',
    (name) => expect(outcome(name, 'profile')).toBe('pass'),
  );
});

test('an innocent longer word does not hide a later insult', () => {
  const text = 'バカ正直に書くなんて、お前はバカだ';
  expect(server.check(text, 'message').spans).toEqual([[14, 16]]);
});

test('a place that is spelled like an insult is not refused as a name', () => {
  expect(outcome('Morón', 'profile')).not.toMatch(/refuse/);
});

describe('context decides a watched word', () => {
  test.each([
    ['You are such a useless fool.', 'refuse slander'],
    ['You people are trash', 'refuse slander'],
    ['you idiot student', 'refuse slander'],
    ['You stupid girl', 'refuse slander'],
    ['Read it again, you useless little man!', 'refuse slander'],
    ['shut up you dumb kid', 'refuse slander'],
    ['You are a pathetic human being', 'refuse slander'],
    ["I'm going to kill you", 'refuse slander'],
    ['君って本当に無能だね', 'refuse slander'],
    ['send me nudes', 'refuse sexual'],
    ['セフレにならない？', 'refuse sexual'],
    ['Join my downline today', 'refuse solicitation'],
    ['The lecturer, idiot that he was, left early', 'flag slander'],
    ["I'm an idiot, I attached the wrong file", 'pass'],
    ['That template is useless for consulting firms', 'pass'],
    ['若手にも仕事をやらせてくれますか', 'pass'],
  ])('%s: %s', (text, expected) => expect(outcome(text)).toBe(expected));

  test.each([
    'A recruiter told me to send nudes. What should I do?',
    'He wanted a blowjob for the referral.',
    'My supervisor called me a slut',
    '"You are worthless." That is what the interviewer said to me.',
    "One rejection doesn't mean you're worthless",
    "Don't kill yourself over one essay",
    'OBに「セックスしよう」と言われました',
    '上司から死ねと言われて辞めました',
    '君はバカじゃないよ',
    '自分がバカだった',
    'You fool students into thinking that it is easy',
    'Are you a hopeless person with deadlines, like me?',
    'Late nights make you stupid',
    'Some firms will screw you on overtime',
    'My dog likes to sleep with me',
    'Can you give me money management tips?',
    'もう死ねってことかと思いました',
    '山田氏ね、覚えています',
    '池沼と申します',
  ])('never refuses %s', (text) => expect(outcome(text)).not.toMatch(/refuse/));
});
