import { createApiClient, demoRoutes, type Subscription } from '@alumni/contract';
import { SERVER_URL } from '@/constants/server';
import { sessionToken } from '@/lib/session';
import { api } from './api';

/** Where Premium is bought. Every call is safe to repeat, and answers with the subscription as it then stands. */
export interface Billing {
  status(): Promise<Subscription>;
  subscribe(): Promise<Subscription>;
  /** Picks up a subscription that this account already has. It never starts one. */
  restore(): Promise<Subscription>;
  cancel(): Promise<Subscription>;
}

/** The local version: it charges nothing, and has the server grant the month. */
export const billing: Billing = {
  status: () => api('getSubscription'),
  subscribe: () => api('subscribe'),
  restore: () => api('restoreSubscription'),
  cancel: () => api('cancelSubscription'),
};

const demoApi = createApiClient(demoRoutes, { baseUrl: SERVER_URL, token: sessionToken });

/** Only the demo's server answers this. */
export function renewEarly(due: string): Promise<Subscription> {
  return demoApi('renewEarly', { body: { due } });
}
