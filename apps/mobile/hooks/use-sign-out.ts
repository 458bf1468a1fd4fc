import { confirm } from '@/lib/prompts';
import { api } from '@/services/api';
import { endSession } from '@/services/session';

async function signOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Your account stays. What is saved on this device is cleared.',
    confirmLabel: 'Sign out',
  });
  if (!agreed) return;
  // The device forgets the session at once, even offline, where it is left to expire on the server.
  api('logout').catch(() => {});
  await endSession();
}

export function useSignOut(): () => void {
  return () => void signOut();
}
