import { useEffect } from 'react';
import { queryClient, routeKey } from '@/lib/query-cache';
import { usePagedRoute } from './use-route-query';

/** Follows these lists while their tabs are closed, so that they can be read offline and erased text does not stay stored. */
export function useKeptLists(): void {
  usePagedRoute('listPosts', {});
  usePagedRoute('listOffers', { query: { box: 'received' } });
  usePagedRoute('listPostings', { query: { box: 'open' } });
  const threads = usePagedRoute('listThreads', {}).items;

  // A closed thread is not fetched again, and would keep the name and last message of someone who has left.
  useEffect(() => {
    for (const thread of threads ?? []) {
      const queryKey = routeKey('getThread', { params: { id: thread.id } });
      queryClient.setQueriesData({ queryKey, type: 'inactive' }, thread);
    }
  }, [threads]);
}
