import type { RouteName } from '@alumni/contract';
import { useRouteWrite, type RouteWrite } from '@/hooks/use-route-write';
import { THREAD_ROUTES, VISIT_ROUTES } from '@/lib/stale-routes';
import { useTalkClient } from './use-talks';

/** A write that adds or changes a card in a thread. The card shows it even while the socket is down. */
export function useThreadWrite<Name extends RouteName>(name: Name, threadId: string): RouteWrite<Name> {
  const client = useTalkClient();
  return useRouteWrite(name, {
    refresh: [...THREAD_ROUTES, ...VISIT_ROUTES],
    onDone: () => client.catchUp(threadId),
  });
}
