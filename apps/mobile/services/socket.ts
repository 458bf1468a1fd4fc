import { SERVER_URL } from '@/constants/server';
import { sessionToken } from '@/lib/session';
import { webSocketTo } from '@/lib/talks/live-socket';

export const openSocket = webSocketTo(
  () => `${SERVER_URL.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(sessionToken() ?? '')}`,
);
