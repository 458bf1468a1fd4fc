import type { Account, OwnProfile, ServiceInfo } from '@alumni/contract';
import { use, useState } from 'react';
import { AccountContext } from '@/context/account';
import { STAGE_HOMES, stageOf } from '@/lib/session';
import { useRouteQuery } from './use-route-query';

/** A screen may draw once more after sign-out, on its way off, and keeps what it last had. */
function useHeld<T>(value: T | null | undefined): T {
  const [held, hold] = useState(value);
  if (value && value !== held) hold(value);
  const current = value ?? held;
  if (!current) throw new Error('This screen needs a signed-in account with a profile.');
  return current;
}

export function useAccount(): Account {
  return useHeld(use(AccountContext));
}

/** For screens under `(member)`, where there always is one. */
export function useProfile(): OwnProfile {
  return useHeld(use(AccountContext)?.profile);
}

/** The first screen for this user as things stand, signed in or not. */
export function useHome(): string {
  return STAGE_HOMES[stageOf(use(AccountContext))];
}

export function useServiceInfo(): ServiceInfo | undefined {
  return useRouteQuery('getServiceInfo', {}).data;
}
