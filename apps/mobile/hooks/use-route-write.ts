import { routes, type ApiError, type Route, type RouteName } from '@alumni/contract';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useOnline } from '@/lib/connection';
import { confirm, hideToastAbout, showToast, type Question } from '@/lib/prompts';
import { refresh } from '@/lib/query-cache';
import { newClientId } from '@/utils/client-id';
import { asApiError } from '@/utils/failure';
import { callRoute, type Input, type Output } from './use-route-query';

interface Options<Name extends RouteName> {
  /** Routes whose answers this write changes. */
  refresh?: RouteName[];
  onDone?: (output: Output<Name>, input: Input<Name>) => unknown;
}

/** The props of a button that makes a write. */
export interface Press {
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
}

export interface RouteWrite<Name extends RouteName> {
  /** Rejects with an `ApiError`, for a form or a caller that shows the failure itself. */
  send: (input: Input<Name>) => Promise<Output<Name>>;
  /** Never rejects: a failure shows as a toast, with Retry where that could help. */
  run: (input: Input<Name>) => Promise<Output<Name> | undefined>;
  /** For a button that runs the write, once the user has agreed to the question if there is one. */
  press: (input: Input<Name>, question?: Question) => Press;
  busy: boolean;
  /** Busy or offline. */
  disabled: boolean;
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
    try {
      const output = await callRoute(name, withClientId(input, key));
      clientIds.current.delete(key);
      await options.onDone?.(output, input);
      return output;
    } catch (failure) {
      throw asApiError(failure);
    } finally {
      setBusy(false);
      // Also after a failure: the write may have landed, or been refused because the screen was out of date.
      void refresh(...(options.refresh ?? []));
    }
  }

  async function run(input: Input<Name>): Promise<Output<Name> | undefined> {
    const about = JSON.stringify([name, input]);
    hideToastAbout(about);
    return send(input).catch(({ message, retryable }: ApiError) => {
      const action = retryable ? { label: 'Retry', onPress: () => void run(input) } : undefined;
      showToast(message, { tone: 'danger', action, about });
      return undefined;
    });
  }

  const disabled = busy || !online;

  function press(input: Input<Name>, question?: Question): Press {
    async function onPress(): Promise<void> {
      if (!question || (await confirm(question))) await run(input);
    }
    return { onPress, busy, disabled };
  }

  return { send, run, press, busy, disabled };
}
