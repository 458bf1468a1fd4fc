import type { RouteName, ServerFrame } from '@alumni/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { useConnection } from '@/lib/connection';
import { queryClient, refresh } from '@/lib/query-cache';
import { onSessionEnd } from '@/lib/session';
import { staleRoutes } from '@/lib/stale-routes';
import { TalkClient } from '@/lib/talks/talk-client';
import { newClientId } from '@/utils/client-id';
import { api } from './api';
import { recheckNetwork } from './network';
import { openSocket } from './socket';

/** A burst of frames costs one fetch of each route. */
const REFRESH_DELAY_MS = 250;

export function createTalkClient(userId: string): TalkClient {
  const client = new TalkClient({ userId, api, openSocket, storage: AsyncStorage, newClientId });
  const forget = onSessionEnd(() => {
    client.stop();
    forget();
  });
  return client;
}

function keepCacheFresh(client: TalkClient): () => void {
  const stale = new Set<RouteName>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshStale(): void {
    timer = undefined;
    void refresh(...stale);
    stale.clear();
  }

  function follow(frame: ServerFrame): void {
    // A closed thread is not fetched again, and would keep the text as its last message.
    if (frame.type === 'removed') queryClient.removeQueries({ queryKey: ['getThread'], type: 'inactive' });
    for (const name of staleRoutes(frame)) stale.add(name);
    if (stale.size > 0) timer ??= setTimeout(refreshStale, REFRESH_DELAY_MS);
  }

  const stopHearing = client.onFrame(follow);
  return () => {
    stopHearing();
    clearTimeout(timer);
  };
}

/** Keeps the client connected while the app is in front and online, until the returned function is called. */
export function runTalks(client: TalkClient): () => void {
  function follow(): void {
    // A phone freezes a backgrounded socket without closing it. A hidden browser tab keeps its own alive.
    const asleep = Platform.OS !== 'web' && AppState.currentState === 'background';
    if (asleep || !useConnection.getState().online) client.pause();
    else void client.resume();
  }

  const appState = AppState.addEventListener('change', follow);
  const stops = [
    keepCacheFresh(client),
    useConnection.subscribe(({ online }, before) => online !== before.online && follow()),
    client.store.subscribe(({ socket }, before) => {
      if (socket === before.socket) return;
      // The account's answer says whether the session ended or a suspension began.
      if (socket === 'refused') void refresh('getAccount');
      if (socket === 'connecting' && before.socket === 'live') recheckNetwork();
    }),
  ];
  follow();
  return () => {
    appState.remove();
    stops.forEach((stop) => stop());
    client.pause();
  };
}
