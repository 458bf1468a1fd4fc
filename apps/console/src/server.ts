import { createApiClient } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const REFRESH_MS = 5000;

export const queries = new QueryClient({
  defaultOptions: { queries: { retry: false, refetchOnWindowFocus: false } },
});

/** Kept for the tab alone, so that closing it signs the moderator out of a shared computer. */
export const useSession = create<{ token: string | null }>()(
  persist(() => ({ token: null as string | null }), {
    name: 'moderator',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function refreshAll(): Promise<void> {
  return queries.invalidateQueries();
}

export function forgetSession(): void {
  useSession.setState({ token: null });
  queries.clear();
}

export const call = createApiClient(consoleRoutes, {
  baseUrl: '',
  token: () => useSession.getState().token,
  onError: ({ code }) => code === 'signed_out' && forgetSession(),
});
