import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { clockTime, routes, textFieldsOf, visitPlanError } from './index';

const RUN = { seed: 20270106, numRuns: 200 };
const minuteOfDay = fc.integer({ min: 0, max: 24 * 60 - 1 });
const clock = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test('every string that a route takes is declared as screened or exempt', () => {
  for (const [name, { body, query, params, multipart }] of Object.entries(routes))
    for (const schema of [body, query, params, multipart?.fields].filter(Boolean))
      expect(() => textFieldsOf(schema), name).not.toThrow();
  expect(textFieldsOf(routes.sendMessage.body)).toEqual([{ path: ['text'], surface: 'message' }]);
});

test.each([z.string(), z.string().optional(), z.array(z.string()), z.any()])(
  'undeclared text is caught (%#)',
  (note) => {
    expect(() => textFieldsOf(z.object({ note }))).toThrow('"note" could carry unscreened text');
  },
);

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
