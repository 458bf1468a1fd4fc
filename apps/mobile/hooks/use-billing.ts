import type { ApiError, Subscription } from '@alumni/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useOnline } from '@/lib/connection';
import { showToast } from '@/lib/prompts';
import { queryClient, refresh, routeKey, updateAccount } from '@/lib/query-cache';
import { billing } from '@/services/billing';
import type { RouteQuery } from './use-route-query';

const queryKey = routeKey('getSubscription');

export function useSubscription(): RouteQuery<Subscription> {
  return useQuery({ queryKey, queryFn: billing.status });
}

export interface BillingStep {
  call: () => Promise<Subscription>;
  /** What to tell the user afterwards. */
  outcome: (subscription: Subscription) => string;
}

interface BillingRunner {
  run: (step: BillingStep) => void;
  /** Busy or offline. */
  disabled: boolean;
  failure: { message: string | undefined; onRetry: (() => void) | undefined };
}

/** Runs one step at a time, and shows its result everywhere at once. */
export function useBilling(): BillingRunner {
  const online = useOnline();
  const { mutate, isPending, error, variables } = useMutation<Subscription, ApiError, BillingStep>({
    mutationFn: (step) => step.call(),
    // A purchase must fail there and then, and not go out by itself when the network returns.
    networkMode: 'always',
    onSuccess: (subscription, step) => {
      const { isPremium, premiumUntil, points } = subscription;
      queryClient.setQueryData(queryKey, subscription);
      updateAccount({ isPremium, premiumUntil, points });
      showToast(step.outcome(subscription));
    },
    onSettled: () =>
      void refresh('getSubscription', 'getAccount', 'getServiceInfo', 'listPoints', 'getPerson'),
  });
  const onRetry = error?.retryable && online ? () => mutate(variables) : undefined;
  return { run: mutate, disabled: isPending || !online, failure: { message: error?.message, onRetry } };
}
