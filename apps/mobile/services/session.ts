import type { Account } from '@alumni/contract';
import { hideToast, usePrompts } from '@/lib/prompts';
import { queryClient, routeKey } from '@/lib/query-cache';
import { useSession } from '@/lib/session';
import { readToken, writeToken } from './session-token';
import { eraseCache, restoreCache } from './stored-cache';

export async function restoreSession(): Promise<void> {
  // A keystore that cannot be read, as after a restore to another phone, means signing in again.
  const token = await readToken().catch(() => null);
  await (token ? restoreCache() : eraseCache());
  useSession.setState({ restored: true, token });
}

export async function startSession({ token, account }: { token: string; account: Account }): Promise<void> {
  await writeToken(token);
  hideToast();
  queryClient.setQueryData(routeKey('getAccount'), account);
  useSession.setState({ token });
}

/** Forgets the user on this device, which leads to Sign-in. */
export async function endSession(): Promise<void> {
  usePrompts.getState().question?.answer(false);
  hideToast();
  useSession.setState({ token: null, landing: null });
  await Promise.all([writeToken(null), eraseCache()]);
}
