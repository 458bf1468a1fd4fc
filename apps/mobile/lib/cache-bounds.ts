import type { RouteName } from '@alumni/contract';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

type StoredQuery = DehydratedState['queries'][number];

/** Android reads at most 2 MB from one entry, and a Japanese character takes three bytes. */
export const STORED_CHARACTERS = 600_000;
const STORED_PAGES = 3;
const ALWAYS_KEPT: readonly unknown[] = [
  'getAccount',
  'getServiceInfo',
  'getRefuseList',
  'listThreads',
] satisfies RouteName[];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function slimmed(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, STORED_PAGES), pageParams: data.pageParams.slice(0, STORED_PAGES) }
    : data;
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const;
  return { ...query, promise: undefined, state: { ...query.state, ...settled, data: kept } };
}

/** What to keep on the device: the essentials, then the most recently fetched, for as long as they fit. */
export function boundQueries(queries: readonly StoredQuery[]): StoredQuery[] {
  const essential = (query: StoredQuery): number => Number(ALWAYS_KEPT.includes(query.queryKey[0]));
  let room = STORED_CHARACTERS;
  return queries
    .map(slimmed)
    .sort((a, b) => essential(b) - essential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const length = JSON.stringify(query).length + 1;
      if (length > room) return false;
      room -= length;
      return true;
    });
}
