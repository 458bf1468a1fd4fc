import { useEffect, useMemo, useReducer } from 'react';
import { useServiceInfo } from '@/hooks/use-account';
import { serverNow } from '@/lib/server-clock';

/** The service's time zone and its time now, by which visits start. */
export interface VisitClock {
  zone: string;
  now: number;
}

const TICK_MS = 30_000;

/** Undefined until the service has been heard from once. */
export function useVisitClock(): VisitClock | undefined {
  const info = useServiceInfo();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const now = Math.floor(serverNow().getTime() / TICK_MS) * TICK_MS;
  const zone = info?.timeZone;
  return useMemo(() => (zone ? { zone, now } : undefined), [zone, now]);
}
