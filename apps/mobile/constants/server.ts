import { Platform } from 'react-native';

/** The server's address, with no slash at its end. A web build talks to the server that served it. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_BASE_URL ||
  (Platform.OS === 'web' ? window.location.origin : 'http://localhost:4000')
).replace(/\/+$/, '');
