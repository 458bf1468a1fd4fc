import { routes, type ApiError, type Route, type RouteName } from '@alumni/contract';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useOnline } from '@/lib/connection';
import { showToast } from '@/lib/prompts';
import { refresh } from '@/lib/query-cache';
import { newClientId } from '@/utils/client-id';
import { asApiError } from '@/utils/failure';
import { callRoute, type Input, type Output } from './use-route-query';

interface Options<Name extends RouteName> {
  /** Routes whose answers this write changes. */
  refresh?: RouteName[];
  onDone?: (output: Output<Name>, input: Input<Name>) => unknown;
}

export interface RouteWrite<Name extends RouteName> {
  /** Rejects with an `ApiError`, for a form or a caller that shows the failure itself. */
  send: (input: Input<Name>) => Promise<Output<Name>>;
  /** Never rejects: a failure shows as a toast, with Retry where that could help. */
  run: (input: Input<Name>) => Promise<Output<Name> | undefined>;
  busy: boolean;
  /** Busy or offline. */
  disabled: boolean;
  error: ApiError | null;
}

function takesClientId(route: Route): boolean {
  return 'clientId' in ((route.body as z.ZodObject | undefined)?.shape ?? {});
}

/** A write. The same input goes under the same client id until it succeeds, so a retry cannot do it twice. */
export function useRouteWrite<Name extends RouteName>(
  name: Name,
  options: Options<Name> = {},
): RouteWrite<Name> {
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const clientIds = useRef(new Map<string, string>());

  function withClientId(input: Input<Name>, key: string): Input<Name> {
    if (!takesClientId(routes[name])) return input;
    const { body } = input as { body?: { clientId?: string } };
    const clientId = body?.clientId ?? clientIds.current.get(key) ?? newClientId();
    clientIds.current.set(key, clientId);
    return { ...input, body: { ...body, clientId } };
  }

  async function send(input: Input<Name>): Promise<Output<Name>> {
    const key = JSON.stringify({ ...input, form: undefined });
    setBusy(true);
    setError(null);
    try {
      const output = await callRoute(name, withClientId(input, key));
      clientIds.current.delete(key);
      await options.onDone?.(output, input);
      return output;
    } catch (failure) {
      const known = asApiError(failure);
      setError(known);
      throw known;
    } finally {
      setBusy(false);
      // Also after a failure: the write may have landed, or been refused because the screen was out of date.
      void refresh(...(options.refresh ?? []));
    }
  }

  async function run(input: Input<Name>): Promise<Output<Name> | undefined> {
    return send(input).catch(({ message, retryable }: ApiError) => {
      const action = retryable ? { label: 'Retry', onPress: () => void run(input) } : undefined;
      showToast(message, { tone: 'danger', action });
      return undefined;
    });
  }

  return { send, run, busy, disabled: busy || !online, error };
}
