import { ApiError, type Account, type RouteName } from '@alumni/contract';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Kept for offline reading. What is stored is bounded by size, in `cache-bounds`.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.code === 'offline',
    },
  },
});

/** Every query's key starts with its route's name. */
export function routeKey(name: RouteName, input: object = {}): QueryKey {
  return [name, input];
}

/** A closed page is not fetched again, so its copy would keep what has since been removed or erased. */
const DROPPED_WHEN_CLOSED: readonly RouteName[] = [
  'getPost',
  'listComments',
  'getPerson',
  'listReviews',
  'searchPeople',
];

/** Fetches again every query of these routes, whatever its input. */
export async function refresh(...names: RouteName[]): Promise<void> {
  for (const name of names.filter((each) => DROPPED_WHEN_CLOSED.includes(each)))
    queryClient.removeQueries({ queryKey: [name], type: 'inactive' });
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}

export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}

/** Applies a change that the server has confirmed, ahead of any older answer still on its way. */
export function updateAccount(change: Partial<Account>): void {
  const queryKey = routeKey('getAccount');
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Account>(queryKey, (account) => account && { ...account, ...change });
}

/** The server has said that the thing is gone, so a cached copy must not stand in for it. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
