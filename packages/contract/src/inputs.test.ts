import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { consoleRoutes } from './console';
import {
  calendarDate,
  clockTime,
  email,
  isBlank,
  routes,
  textFieldsOf,
  userText,
  visitPlanError,
  year,
} from './index';

const RUN = { seed: 20270106, numRuns: 200 };
const minuteOfDay = fc.integer({ min: 0, max: 24 * 60 - 1 });
const clock = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test('every string that a route takes is declared as screened or exempt', () => {
  for (const [name, { body, query, params, multipart }] of [routes, consoleRoutes].flatMap(Object.entries))
    for (const schema of [body, query, params, multipart?.fields].filter(Boolean))
      expect(() => textFieldsOf(schema), name).not.toThrow();
  expect(textFieldsOf(routes.sendMessage.body)).toEqual([{ path: ['text'], surface: 'message' }]);
});

test.each([
  z.string(),
  z.string().optional(),
  z.array(z.string()),
  z.any(),
  z.looseObject({}),
  z.record(z.string(), z.int()),
])('undeclared text is caught (%#)', (note) => {
  expect(() => textFieldsOf(z.object({ note }))).toThrow('"note" could carry unscreened text');
});

test('a time reads the same in full-width digits', () => {
  fc.assert(
    fc.property(minuteOfDay, (minutes) => {
      const wide = clock(minutes).replace(/./g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0));
      expect(clockTime.parse(wide)).toBe(clock(minutes));
    }),
    RUN,
  );
});

test('a visit passes exactly when it lies between 06:00 and 21:00', () => {
  fc.assert(
    fc.property(minuteOfDay, minuteOfDay, (start, end) => {
      const plan = {
        date: '2027-03-02',
        startTime: clock(start),
        endTime: clock(end),
        placeName: 'Station Cafe',
      };
      const passes = visitPlanError(plan, 'Asia/Tokyo', new Date('2027-03-01')) === null;
      expect(passes).toBe(start >= 6 * 60 && start < end && end <= 21 * 60);
    }),
    {
      ...RUN,
      examples: [
        [360, 1260],
        [359, 1260],
        [360, 1261],
        [600, 600],
      ],
    },
  );
});

test.each([
  '2027-3-1',
  ' 2027/03/01 ',
  '2027.3.1',
  '20270301',
  '２０２７－０３－０１',
  '2027ー3ー1',
  '2027年3月1日',
  '2027 年 3 月 1 日（月）',
  '1 Mar 2027',
  '01-MAR-2027',
  'march 1st, 2027',
  'Mar 1 2027',
  'Monday, 1 March 2027',
])('%s is 1 March 2027', (typed) => {
  expect(calendarDate.parse(typed)).toBe('2027-03-01');
});

test.each(['01/03/2027', '3/1', '27-03-01', '2027-02-30', 'Tuesday, 1 March 2027'])(
  'the date %s is not guessed at',
  (typed) => {
    expect(calendarDate.safeParse(typed).error?.message).toContain('such as 2027-03-01');
  },
);

test.each([
  [
    '14:30',
    [
      '14:30:00',
      ' 14 : 30',
      '14.30',
      '1430',
      '2:30 PM',
      '2.30pm',
      '2:30 p.m.',
      '14時30分',
      '１４時半',
      '午後2時半',
      '午後 2:30',
    ],
  ],
  ['09:00', ['9:00', '9am', '9 A.M.', '9時', '午前９時', '9時0分']],
  ['12:00', ['12pm', '午後0時', '午後12時']],
])('each spelling of %s reads the same', (time, spellings) => {
  expect(spellings.map((typed) => clockTime.safeParse(typed).data ?? typed)).toEqual(
    spellings.map(() => time),
  );
});

test.each(['9', '25:00', '14:60', '14:3'])('the time %s is not guessed at', (typed) => {
  expect(clockTime.safeParse(typed).data).toBeUndefined();
});

test('a year is read from digits alone', () => {
  for (const typed of [' 2028', '２０２８', '2028年', '2028 年度', '2028年卒'])
    expect(year.parse(typed)).toBe(2028);
  for (const typed of ['28', '0x7ec', '2e3', '']) expect(year.safeParse(typed).success).toBe(false);
});

test('what pasting brings along unseen is dropped, and counts as blank', () => {
  expect(email.parse('\ufeff Ｙｕｉ＠Example.com\u200b\r\n')).toBe('yui@example.com');
  for (const text of ['\u200b\u3000', '\u2800', '\uffa0', '\x07\n', '\ufe0f'])
    expect(isBlank(text)).toBe(true);
});

test('overlong text is refused before it is normalised, which could take seconds', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const name = userText('profile', { label: 'a name', max: 50, singleLine: true });
  const schemas = [email, routes.register.body.shape.password, name, year, calendarDate, clockTime];
  const accepted = schemas.filter((schema) => schema.safeParse(`a${'\u0301\u0316'.repeat(2000)}`).success);
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([accepted, calls]).toEqual([[], 0]);
});
