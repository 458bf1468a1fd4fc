import { LIMITS } from '@alumni/contract';
import { router } from 'expo-router';
import { useRouteWrite } from '@/hooks/use-route-write';
import { confirm, showToast, type Question } from '@/lib/prompts';
import { REQUEST_ROUTES } from '@/lib/talks/stale-routes';
import { askToNotify } from './use-alerts';

/** The props of a button. */
interface Answer {
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
}

/** What can be done with a pending request to or from the person named. */
export function useRequestAnswers(
  id: string,
  name: string,
): Record<'accept' | 'decline' | 'withdraw', Answer> {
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

  function answer(write: typeof accept | typeof decline | typeof withdraw, question?: Question): Answer {
    const onPress = async (): Promise<void> => {
      if (!question || (await confirm(question))) await write.run({ params: { id } });
    };
    return { onPress, busy: write.busy, disabled };
  }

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
