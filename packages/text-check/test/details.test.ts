import { describe, expect, test } from 'vitest';
import { marked, outcome, server } from './checkers';

describe('refuses, and marks', () => {
  test.each([
    ['Ring ', '080-5550-1234', ' later'],
    ['番号は', '０７０－５５５０－１２３４', 'に'],
    ['', '03 5550 1234', ''],
    ['+', '44 20 7946 0958', ''],
    ['(', '415) 555-2671', ''],
    ['', 'zero eight zero five five five zero one two three four', ''],
    ['', 'zero8zero-555zero-12three4', ''],
    ['', 'o8o 555o l234', ''],
    ['', 'ゼロハチゼロのゴーゴーゴーゼロのイチニーサンヨン', ''],
    ['', '〇八〇〇〇〇〇一二三四', 'です'],
    ['On 3/14, ', '08055501234', ''],
    ['Use ', 'sora.k+jobs@example.co.jp', '.'],
    ['', 'sora at example dot org', ''],
    ['', 'sora[at]example[dot]org', ''],
    ['', 'sora アット example ドット com', ''],
    ['', 'LINE ID: sora_0412', ''],
    ['', 'インスタは@sora.k', 'です'],
    ['https://', 'line.me/ti/p/abc123', ''],
    ['Card ', '4111 1111 1111 1111', ''],
    ['マイナンバーは', '123456789018', 'です'],
    ['口座は普通 ', '7654321', ''],
    ['I live at ', '12 Maple Street', ''],
    ['自宅は杉並区高円寺', '2-14-3', 'です'],
    ['He lives at Green Heights ', '302, 5-1-8', ' Sakuradai'],
  ])('%s%s%s', (before, detail, after) => {
    const text = before + detail + after;
    const finding = server.check(text, 'message');
    expect(finding).toMatchObject({ verdict: 'refuse', rule: 'personal_info' });
    expect(marked(text, finding)).toEqual([detail]);
  });
});

test.each([
  'Analyst 09/2021 - 08/2024',
  '2027-04-05 09:00-10:30',
  '03-14 15-16 17 18',
  'Cohorts 2021 2022 2023 2024',
  'Revenue was 1,250,000,000 yen',
  '年収は4500000円です',
  'TOEIC 870, GPA 3.4',
  'Meeting ID: 850 1234 5678',
  'https://zoom.us/j/08055501234',
  'You can apply at careers.example.com',
  'I worked at amazon.com for two years',
  'Our office is at 1-9-2 Marunouchi',
  '本社は港区芝浦3-1-21です',
  'I design ads for Instagram at LINE Yahoo',
  'logo@2x.png',
  'I live at the dorm, 10 minutes down the road',
  '住んでいるのは渋谷区で、2-3年になります',
  'Our mobile app has 1 200 000 000 installs',
  '2/3、2/4、2/10、2/17が空いています',
  '会場の郵便番号は105-0023です',
])('leaves alone %s', (text) => expect(outcome(text)).toBe('pass'));

test('refuses an address spaced out letter by letter', () => {
  expect(outcome('s o r a @ e x a m p l e . c o m')).toBe('refuse personal_info');
});

test('flags a mobile number with words between its parts', () => {
  expect(outcome('頭は070で、次に5550、終わりが1234')).toBe('flag personal_info');
});

test('flags details in an entry sheet, and refuses its other faults', () => {
  expect(outcome('Tel 080-5550-1234', 'entry_sheet')).toBe('flag personal_info');
  expect(outcome('Tel 080-5550-1234, you moron', 'entry_sheet')).toBe('refuse slander');
});

test('reads file names', () => {
  expect(outcome('call_080-5550-1234.pdf', 'file_name')).toBe('refuse personal_info');
  expect(outcome('IMG_20270105_093012.jpg', 'file_name')).toBe('pass');
  expect(outcome('Screenshot 2027-01-05 at 09.30.12.png', 'file_name')).toBe('pass');
});

describe('consecutive messages', () => {
  test.each([
    [['080', '5550', '1234'], 'personal_info'],
    [['it starts with 080', 'ok?', 'then 5550', 'and ends 1234'], 'personal_info'],
    [['sora@', 'example.com'], 'personal_info'],
    [['here it is', 'zero eight zero five five five zero', 'one two three four'], 'personal_info'],
    [['hello', 'imbe', 'cile'], 'slander'],
    [['you are', 'so worthless'], 'slander'],
    [['死', 'ね'], 'slander'],
  ])('%j is flagged', (texts, rule) => {
    const finding = server.checkAcross(texts);
    expect(finding).toMatchObject({ verdict: 'flag', rule });
    expect(finding.spans[0]?.[1]).toBeLessThanOrEqual(texts.at(-1)?.length ?? 0);
  });

  test.each([
    [[]],
    [['hi']],
    [['10:30', '11:00', '2027']],
    [['080', '5550', '1234', 'thanks']],
    [['少し', 'ね']],
  ])('%j passes', (texts) => expect(server.checkAcross(texts).verdict).toBe('pass'));
});
