import { expect, it } from 'vitest';
import { describeFilters, filtersInForce } from './search-filters';

const all = {
  industry: 'it',
  company: ' ＡＢＣ ',
  jobType: '　',
  university: 'Keio',
  minRating: 4,
  repliesFast: false,
} as const;

it('tidies text and drops empty filters', () => {
  expect(describeFilters(filtersInForce(all, 'worker', true)).map(({ label }) => label)).toEqual([
    'IT and software',
    'Company: ABC',
    'University: Keio',
    '4+ stars',
  ]);
});

it('drops the premium filters once Premium has ended', () => {
  expect(filtersInForce(all, 'worker', false)).toEqual({
    industry: 'it',
    company: 'ABC',
    university: 'Keio',
  });
});

it('drops the filters about work in a search for students', () => {
  expect(filtersInForce(all, 'student', true)).toEqual({ industry: 'it', university: 'Keio' });
});
