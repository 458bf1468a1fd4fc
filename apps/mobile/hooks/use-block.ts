import { confirm, showToast } from '@/lib/prompts';
import { queryClient, refreshAll, routeKey } from '@/lib/query-cache';
import { useRouteWrite } from './use-route-write';

/** Returns the action that asks, then blocks someone everywhere at once. */
export function useBlock(onBlocked?: () => void): (person: { id: string; name: string }) => Promise<void> {
  const write = useRouteWrite('block', {
    onDone: (_done, { params }) => {
      onBlocked?.();
      showToast('Blocked. You can undo this from My page.');
      queryClient.removeQueries({ queryKey: routeKey('getPerson', { params }) });
      void refreshAll();
    },
  });
  return async ({ id, name }) => {
    const agreed = await confirm({
      title: `Block ${name}?`,
      message: 'You will not see or message each other, and any open visit is cancelled. They are not told.',
      confirmLabel: 'Block',
      danger: true,
    });
    if (agreed) await write.run({ params: { id } });
  };
}
