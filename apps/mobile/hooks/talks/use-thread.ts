import type { Message, Thread } from '@alumni/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/use-account';
import { orListed, useRouteQuery, type RouteQuery } from '@/hooks/use-route-query';
import { refresh } from '@/lib/query-cache';
import { THREAD_ROUTES } from '@/lib/stale-routes';
import { canSend } from '@/lib/talks/talk-store';
import { api } from '@/services/api';
import { useTalkClient, useTalks } from './use-talks';

/** A thread, taken from the list of talks until its own answer arrives. */
export function useThread(id: string): RouteQuery<Thread> {
  return orListed(useRouteQuery('getThread', { params: { id } }), 'listThreads', id);
}

const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const NO_MESSAGES: readonly Message[] = [];

/** Marks messages read as they arrive, but only while the user can see them. */
export function useMarkRead(threadId: string): void {
  const userId = useAccount().id;
  const onScreen = useIsFocused();
  const inFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const current = useTalks((state) => canSend(state, threadId));
  const messages = useTalks((state) => state.logs[threadId]?.messages ?? NO_MESSAGES);
  const upTo = messages.filter((message) => message.senderId !== userId).at(-1)?.sentAt;
  useEffect(() => {
    if (!onScreen || !inFront || !current || !upTo) return;
    api('markRead', { params: { id: threadId }, body: { upTo } }).then(
      () => refresh(...THREAD_ROUTES),
      // The count stays until the next message, reconnection or visit to this screen.
      () => undefined,
    );
  }, [threadId, onScreen, inFront, current, upTo]);
}

/** Loads a thread's messages, and keeps them current while the screen is open. */
export function useWatchThread(id: string): void {
  const client = useTalkClient();
  useEffect(() => client.watch(id), [client, id]);
}
