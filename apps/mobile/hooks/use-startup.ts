import type { Account } from '@alumni/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient, routeKey } from '@/lib/query-cache';
import { useSession } from '@/lib/session';
import { api } from '@/services/api';
import { watchNetwork } from '@/services/network';
import { refuseListQuery } from '@/services/screening';
import { restoreSession } from '@/services/session';
import { storeCache } from '@/services/stored-cache';

interface Startup {
  restored: boolean;
  /** Null while signed out, and undefined while there is a session whose account has not arrived. */
  account: Account | null | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Restores the session and cache, and from then on keeps the account, refuse list and clock fresh. */
export function useStartup(): Startup {
  const restored = useSession((session) => session.restored);
  const signedIn = useSession((session) => session.token !== null);
  useEffect(() => {
    void restoreSession();
    return watchNetwork();
  }, []);
  useEffect(() => (restored ? storeCache() : undefined), [restored]);

  const { data, error, refetch } = useQuery(
    {
      queryKey: routeKey('getAccount'),
      queryFn: ({ signal }) => api('getAccount', { signal }),
      enabled: signedIn,
      // A suspended user has no socket to be told on when it lifts.
      refetchInterval: 60_000,
    },
    queryClient,
  );
  const account = signedIn ? data : null;
  useQuery({ ...refuseListQuery, enabled: account?.status === 'active' }, queryClient);
  useQuery(
    {
      queryKey: routeKey('getServiceInfo'),
      queryFn: ({ signal }) => api('getServiceInfo', { signal }),
      enabled: signedIn,
    },
    queryClient,
  );
  return { restored, account, error, refetch };
}
