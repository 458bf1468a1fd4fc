import type { Page, Post, RouteName } from '@alumni/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient, routeKey } from './query-cache';

export const TIMELINE_ROUTES: RouteName[] = ['listPosts', 'getPost', 'listComments'];

/** The feed's copy of a post, which lets its page open at once, and offline. */
export function postInFeed(id: string): Post | undefined {
  const feed = queryClient.getQueryData<InfiniteData<Page<Post>>>(routeKey('listPosts'));
  return feed?.pages.flatMap((page) => page.items).find((post) => post.id === id);
}
