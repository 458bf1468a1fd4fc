import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Nothing is kept once it is off screen, and nothing is fetched again unasked, since the server logs each reading.
 * Offline, a call fails and says so instead of waiting.
 */
export const queries = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, retry: false, refetchOnWindowFocus: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** Kept for the tab alone, so that closing it signs the moderator out of a shared computer. */
export const useSession = create<{ token: string | null }>()(
  persist(() => ({ token: null as string | null }), {
    name: 'moderator',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function forgetSession(): void {
  useSession.setState({ token: null });
  queries.clear();
}

export const call = createApiClient(consoleRoutes, {
  baseUrl: '',
  token: () => useSession.getState().token,
  onError: ({ code }, token) =>
    code === 'signed_out' && token === useSession.getState().token && forgetSession(),
});

export function refreshAll(): Promise<void> {
  return queries.invalidateQueries();
}
