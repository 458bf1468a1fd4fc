import { dehydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boundQueries, STORED_CHARACTERS } from './cache-bounds';

function stored(entries: [key: string, data: unknown][]) {
  const client = new QueryClient();
  entries.forEach(([key, data], index) => client.setQueryData([key], data, { updatedAt: index + 1 }));
  return boundQueries(dehydrate(client).queries);
}

it('stays within its bound and keeps the account, however much was fetched since', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(STORED_CHARACTERS * 1.2), { maxLength: 12 }), (sizes) => {
      const kept = stored([
        ['getAccount', { id: 'me' }],
        ...sizes.map((size, index): [string, string] => [`list${index}`, 'あ'.repeat(size)]),
      ]);
      expect(JSON.stringify(kept).length).toBeLessThanOrEqual(STORED_CHARACTERS + 1);
      expect(kept[0]?.queryKey).toEqual(['getAccount']);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('drops the least recently fetched first', () => {
  const large = 'x'.repeat(STORED_CHARACTERS * 0.4);
  const kept = stored([
    ['old', large],
    ['newer', large],
    ['newest', large],
  ]);
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['newest', 'newer']);
});

it('keeps the first pages of a long list, with their cursors', () => {
  const [list] = stored([['searchPeople', { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] }]]);
  expect(list?.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
