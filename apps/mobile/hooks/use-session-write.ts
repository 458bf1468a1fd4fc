import { endSession, startSession } from '@/services/session';
import { useRouteWrite, type RouteWrite } from './use-route-write';

/** A write that answers with a session, and signs in with it. */
export function useSignIn<Name extends 'login' | 'register' | 'resetPassword'>(name: Name): RouteWrite<Name> {
  return useRouteWrite(name, {
    onDone: (session) => startSession(session as Parameters<typeof startSession>[0]),
  });
}

export function useDeleteAccount(): RouteWrite<'deleteAccount'> {
  return useRouteWrite('deleteAccount', { onDone: endSession });
}
