import { usePagedRoute } from './use-route-query';

/** Follows these lists while their tabs are closed, so that they can be read offline and removed text does not stay stored. */
export function useKeptLists(): void {
  usePagedRoute('listPosts', {});
  usePagedRoute('listOffers', { query: { box: 'received' } });
  usePagedRoute('listPostings', { query: { box: 'open' } });
}
