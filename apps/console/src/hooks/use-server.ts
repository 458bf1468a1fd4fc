import type { CallArguments, Page, RouteInput, RouteOutput } from '@alumni/contract';
import type { ConsoleRoutes } from '@alumni/contract/console';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '../lib/server';

const LIVE_REFRESH_MS = 5000;
const PAGE_SIZE = 50;

type Name = keyof ConsoleRoutes;
type Input<N extends Name> = RouteInput<ConsoleRoutes[N]>;
type Output<N extends Name> = RouteOutput<ConsoleRoutes[N]>;
type PagedName = { [N in Name]: Output<N> extends Page<unknown> ? N : never }[Name];
type ItemOf<N extends PagedName> = Output<N> extends Page<infer Item> ? Item : never;

export interface Loading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface Pages<Item> extends Loading<Item[]> {
  /** Fetches the pages again, and returns what they now hold. */
  refetch(): Promise<Item[]>;
  /** Undefined on the last page. */
  loadMore: (() => void) | undefined;
}

interface Options {
  /** Fetches again every few seconds. Only for routes whose reading is not logged. */
  live?: boolean;
}

function fetchRoute<N extends Name>(name: N, input: object): Promise<Output<N>> {
  return call(name, ...([input] as CallArguments<ConsoleRoutes[N]>));
}

export function useRead<N extends Name>(
  name: N,
  input: Input<N>,
  { live }: Options = {},
): Loading<Output<N>> {
  return useQuery({
    queryKey: [name, input],
    queryFn: () => fetchRoute(name, input),
    refetchInterval: live && LIVE_REFRESH_MS,
  });
}

/** While a changed query loads, the last one's items stay on screen. */
export function usePages<N extends PagedName>(
  name: N,
  input: Input<N> & { query?: object },
  { live }: Options = {},
): Pages<ItemOf<N>> & { firstPage: Output<N> | undefined } {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [name, input],
    queryFn: async ({ pageParam: cursor }) =>
      (await fetchRoute(name, {
        ...input,
        query: { ...input.query, cursor, limit: PAGE_SIZE },
      })) as Output<N> & Page<ItemOf<N>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    refetchInterval: live && LIVE_REFRESH_MS,
  });
  const itemsOf = (pages: Page<ItemOf<N>>[]): ItemOf<N>[] => pages.flatMap(({ items }) => items);
  return {
    data: data && itemsOf(data.pages),
    firstPage: data?.pages[0],
    error,
    refetch: async () => itemsOf((await refetch()).data?.pages ?? []),
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}

/** A private file, at an address that works only in this tab and while it is on screen. */
export function useFileUrl<N extends 'getDocument' | 'getCaseFile'>(
  name: N,
  input: Input<N>,
  type: string,
): Loading<string> {
  const file = useQuery({
    queryKey: [name, input],
    queryFn: async () =>
      URL.createObjectURL(new Blob([(await fetchRoute(name, input)) as ArrayBuffer], { type })),
    staleTime: 'static',
  });
  const url = file.data;
  useEffect(() => () => (url ? URL.revokeObjectURL(url) : undefined), [url]);
  return file;
}
