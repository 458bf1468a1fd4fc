import type { Account } from '@alumni/contract';
import { create } from 'zustand';

interface Session {
  /** False until the stored token and cache have been read. */
  restored: boolean;
  token: string | null;
  /** A screen to open once the user is a member, such as a link that they followed while signed out. */
  landing: string | null;
}

export const useSession = create<Session>(() => ({ restored: false, token: null, landing: null }));

export function sessionToken(): string | null {
  return useSession.getState().token;
}

/** Runs the listener whenever a session ends, so that whatever it left on the device can go too. */
export function onSessionEnd(listener: () => void): () => void {
  return useSession.subscribe(({ token }, before) => {
    if (before.token !== null && token !== before.token) listener();
  });
}

/** The first screen of each stage that an account can be in. */
export const STAGE_HOMES = {
  signedOut: '/sign-in',
  suspended: '/suspended',
  setup: '/profile-setup',
  member: '/',
} as const;
export type Stage = keyof typeof STAGE_HOMES;

export function stageOf(account: Account | null): Stage {
  if (!account) return 'signedOut';
  if (account.status === 'suspended') return 'suspended';
  return account.profile ? 'member' : 'setup';
}
