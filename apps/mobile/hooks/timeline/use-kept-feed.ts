import { usePagedRoute } from '@/hooks/use-route-query';

/** Follows the feed while its tab is closed, so that it can be read offline and a removed post does not stay stored. */
export function useKeptFeed(): void {
  usePagedRoute('listPosts', {});
}
