import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import { useConnection } from '@/lib/connection';

// "Online" means that our server answers. Left alone, netinfo would ask one of Google's.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

/** Checks again now, for when a call or the socket has just failed. */
export function recheckNetwork(): void {
  void NetInfo.refresh();
}

/** Keeps the offline banner and the query cache informed, until the returned function is called. */
export function watchNetwork(): () => void {
  onlineManager.setEventListener(() => undefined);
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected === false ? false : isInternetReachable;
    if (typeof online !== 'boolean') return;
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckNetwork();
  });
  // In Chromium netinfo listens only for changes in the connection's quality.
  const events = Platform.OS === 'web' ? ['online', 'offline'] : [];
  events.forEach((event) => window.addEventListener(event, recheckNetwork));
  return () => {
    unsubscribe();
    appState.remove();
    events.forEach((event) => window.removeEventListener(event, recheckNetwork));
  };
}
