import type { ApiError, Page, RouteInput, RouteName, RouteOutput, Routes } from '@alumni/contract';
import { useInfiniteQuery, useQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { isGone, queryClient, routeKey } from '@/lib/query-cache';
import { api } from '@/services/api';

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Output<Name extends RouteName> = RouteOutput<Routes[Name]>;
type PagedName = { [Name in RouteName]: Output<Name> extends Page<{ id: string }> ? Name : never }[RouteName];
type Item<Name extends PagedName> = Output<Name> extends Page<infer Each> ? Each : never;

/** The client for a route that is named by a type parameter, where its optional argument cannot be resolved. */
export const callRoute = api as <Name extends RouteName>(
  name: Name,
  input: Input<Name>,
) => Promise<Output<Name>>;

interface Options {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

interface Loadable {
  error: ApiError | null;
  refetch: () => Promise<unknown>;
}

export interface RouteQuery<Data> extends Loadable {
  data: Data | undefined;
}

interface PagedRoute<Each> extends Loadable {
  items: Each[] | undefined;
  loadMore: () => void;
  isLoadingMore: boolean;
}

/** Screens stay mounted under others, so coming back to one has to ask for fresh data. */
function useRefetchOnReturn(queryKey: QueryKey): void {
  const hash = JSON.stringify(queryKey);
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: JSON.parse(hash), exact: true, stale: true, type: 'active' } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [hash]),
  );
}

/** A GET route's answer: from the cache at once, then fresh. */
export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options: Options = {},
): RouteQuery<Output<Name>> {
  const queryKey = routeKey(name, input);
  const { data, error, refetch } = useQuery<unknown>({
    queryKey,
    queryFn: ({ signal }) => callRoute(name, { ...input, signal }),
    ...options,
  });
  useRefetchOnReturn(queryKey);
  return { data: isGone(error) ? undefined : (data as Output<Name> | undefined), error, refetch };
}

/** Stands a list's copy in for an item until its own answer arrives, so that its page opens at once, and offline. */
export function orListed<Name extends PagedName>(
  query: RouteQuery<Item<Name>>,
  list: Name,
  id: string,
): RouteQuery<Item<Name>> {
  if (query.data || isGone(query.error)) return query;
  const pages = queryClient.getQueryData<InfiniteData<Page<{ id: string }>>>(routeKey(list))?.pages;
  const listed = pages?.flatMap((page) => page.items).find((item) => item.id === id);
  return { ...query, data: listed as Item<Name> | undefined };
}

/** A route that answers in pages, as one growing list for `PagedList`. */
export function usePagedRoute<Name extends PagedName>(
  name: Name,
  input: Input<Name>,
  options: Options = {},
): PagedRoute<Item<Name>> {
  const queryKey = routeKey(name, input);
  const list = useInfiniteQuery({
    queryKey,
    queryFn: async ({ signal, pageParam: cursor }) => {
      const query = { ...(input as { query?: object }).query, cursor: cursor ?? undefined };
      const pageInput = { ...input, query, signal } as unknown as Input<Name>;
      return (await callRoute(name, pageInput)) as Page<{ id: string }>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    // A refetch reads every loaded page again, which is too much for each step back into a long list.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? 60_000 : 0),
    ...options,
  });
  useRefetchOnReturn(queryKey);
  const pages = isGone(list.error) ? undefined : list.data?.pages;
  // An item whose rank changes between two pages can arrive in both.
  const items = useMemo(
    () =>
      pages && [
        ...new Map(pages.flatMap((page) => page.items.map((item) => [item.id, item] as const))).values(),
      ],
    [pages],
  );
  return {
    items: items as Item<Name>[] | undefined,
    error: list.error,
    refetch: () => (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch()),
    loadMore: () => {
      if (list.hasNextPage && !list.isFetchingNextPage && !list.isFetchNextPageError)
        void list.fetchNextPage();
    },
    isLoadingMore: list.isFetchingNextPage && !list.isPaused,
  };
}
