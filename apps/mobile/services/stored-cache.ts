import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { boundQueries } from '@/lib/cache-bounds';
import { isGone, queryClient } from '@/lib/query-cache';
import { sessionToken } from '@/lib/session';

const KEY = 'query-cache';
const WRITE_DELAY_MS = 500;
const version = Constants.expoConfig?.version;

export async function restoreCache(): Promise<void> {
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}');
    // Another version of the app may have stored other shapes.
    if (stored.version === version) hydrate(queryClient, stored);
  } catch {
    // The app works without a cache, and the next write replaces one that cannot be read.
  }
}

async function writeCache(): Promise<void> {
  if (sessionToken() === null) return;
  const { queries } = dehydrate(queryClient, {
    // By default a failed refetch would erase the very data that is needed offline.
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isGone(state.error),
  });
  // With a full disk, an old copy could show what has since been removed.
  await AsyncStorage.setItem(KEY, JSON.stringify({ version, queries: boundQueries(queries) })).catch(() =>
    AsyncStorage.removeItem(KEY),
  );
}

/** Stores the cache as it changes, until the returned function is called. */
export function storeCache(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      void writeCache();
    }, WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Empties the cache, and with it everything else that the app has put in AsyncStorage. */
export async function eraseCache(): Promise<void> {
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
