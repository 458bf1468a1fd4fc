import fc from 'fast-check';

const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF';

/** At the edges of JSON, Unicode and SQL. */
// prettier-ignore
const ODD_ANYWHERE: unknown[] = [
  undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308, [], [[]], ['a', 'b'], {}, { length: 1 }, { toString: 1 },
  '', ' \u200b', 'a\0b', 'a\ud800', '\udc00a', 'x'.repeat(5000), `a${'\u0301'.repeat(1100)}`,
  `'"\\%_{,}$1 --<b>\r\n\u202e\uffff\ufdfa👩‍💻`,
];

/** At the edges of ids, cursors and times. As free text they are nothing special. */
// prettier-ignore
export const ODD_FORMATS: unknown[] = [
  NO_SUCH_ID, `/api/files/${NO_SUCH_ID}`, `{${NO_SUCH_ID}}`,
  `0_${NO_SUCH_ID}`, `9999999999999_${LAST_ID}`, `999999_-999999_${LAST_ID}`, `-1_0_${NO_SUCH_ID}`,
  `9999999999999_boosted_0_${LAST_ID}`, `1e99_${NO_SUCH_ID}`,
  '0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999-23:59',
  '2027-02-30', '9999-12-31', '24:00', '00:00',
];

export const ODD_VALUES = [...ODD_ANYWHERE, ...ODD_FORMATS];

export const anyValue = fc.oneof(
  fc.constantFrom(...ODD_VALUES),
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)) }),
  fc.string({ unit: 'grapheme' }),
);

/** FUZZ_RUNS=500 searches far longer than every run of the tests can. */
export const SEARCH = { seed: 20270106, numRuns: Number(process.env.FUZZ_RUNS ?? 6), endOnFailure: true };
