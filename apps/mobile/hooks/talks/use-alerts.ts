import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useRouteQuery } from '@/hooks/use-route-query';
import { onSessionEnd } from '@/lib/session';
import {
  alertForFrame,
  alertsForInbox,
  alertsForVerification,
  remindersFor,
  type Alert,
} from '@/lib/talks/alerts';
import type { TalkClient } from '@/lib/talks/talk-client';
import { notifier } from '@/services/notifier';

const POLL_MS = 60_000;
/** Long enough for the user's own tap, such as Accept, to bring them to the screen concerned. */
const SETTLE_MS = 1000;

onSessionEnd(() => void notifier.clear());

/** Asks for permission at a moment when the user has begun to wait for something. */
export function askToNotify(): void {
  notifier.register().catch(console.warn);
}

function useChange<T>(value: T | undefined, onChange: (before: T, after: T) => void): void {
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== undefined && value !== undefined && last.current !== value)
      onChange(last.current, value);
    last.current = value;
  }, [value, onChange]);
}

function useReminders(): void {
  const visits = useRouteQuery('listUpcomingVisits', {}, { refetchInterval: 5 * POLL_MS }).data?.items;
  useEffect(() => {
    if (visits) void notifier.remind(remindersFor(visits, Date.now()));
  }, [visits]);
  // The member screens also close on a suspension, which cancels every visit.
  useEffect(() => () => void notifier.remind([]), []);
}

/** Raises notifications from the socket and from polling, and opens the screen of one that is tapped. */
export function useAlerts(client: TalkClient): void {
  const userId = useAccount().id;
  const { verifyStatus } = useProfile();
  const pathname = usePathname();
  const here = useRef(pathname);
  useEffect(() => {
    here.current = pathname;
  }, [pathname]);

  const raise = useCallback((alert: Alert): void => {
    if (AppState.currentState !== 'active' || here.current !== alert.path) void notifier.show(alert);
  }, []);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    const stopHearing = client.onFrame((frame) => {
      const alert = alertForFrame(frame, userId);
      if (!alert) return;
      clearTimeout(timers.get(alert.id));
      timers.set(alert.id, setTimeout(raise, SETTLE_MS, alert));
    });
    return () => {
      stopHearing();
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [client, userId, raise]);

  useChange(useRouteQuery('getInbox', {}, { refetchInterval: POLL_MS }).data, (before, after) =>
    alertsForInbox(before, after, client.store.getState().socket === 'live').forEach(raise),
  );
  useChange(verifyStatus, (before, after) => {
    alertsForVerification(before, after).forEach(raise);
    if (after === 'pending') askToNotify();
  });
  useReminders();
  useEffect(() => notifier.onReceive((path) => router.navigate(path)), []);
}
