import { LIMITS } from '@alumni/contract';
import { router } from 'expo-router';
import { useRouteWrite, type Press } from '@/hooks/use-route-write';
import { showToast, type Question } from '@/lib/prompts';
import { REQUEST_ROUTES } from '@/lib/stale-routes';
import { askToNotify } from './use-alerts';

/** What can be done with a pending request to or from the person named. */
export function useRequestAnswers(
  id: string,
  name: string,
): Record<'accept' | 'decline' | 'withdraw', Press> {
  const refresh = REQUEST_ROUTES;
  const accept = useRouteWrite('acceptRequest', {
    refresh,
    onDone: ({ threadId }) => {
      askToNotify();
      router.push(`/threads/${threadId}`);
    },
  });
  const decline = useRouteWrite('declineRequest', { refresh, onDone: () => showToast('Request declined.') });
  const withdraw = useRouteWrite('withdrawRequest', {
    refresh,
    onDone: () => showToast('Request withdrawn.'),
  });
  const disabled = accept.disabled || decline.disabled || withdraw.disabled;

  const answer = (write: typeof accept | typeof decline | typeof withdraw, question?: Question): Press => ({
    ...write.press({ params: { id } }, question),
    disabled,
  });

  return {
    accept: answer(accept),
    decline: answer(decline, {
      title: `Decline ${name}?`,
      message: `They cannot ask again for ${LIMITS.declineWaitDays} days.`,
      confirmLabel: 'Decline request',
      danger: true,
    }),
    withdraw: answer(withdraw, {
      title: 'Withdraw your request?',
      message: `${name} will no longer see it.`,
      confirmLabel: 'Withdraw request',
      cancelLabel: 'Keep it',
    }),
  };
}
