import { createApiClient, routes, type ApiError } from '@alumni/contract';
import { SERVER_URL } from '@/constants/server';
import { showToast } from '@/lib/prompts';
import { refresh, updateAccount } from '@/lib/query-cache';
import { sessionToken } from '@/lib/session';
import { recheckNetwork } from './network';
import { endSession } from './session';

/** What a failure means for the whole app, whichever call met it. */
function followFailure(error: ApiError, token: string | null): void {
  if (error.status === 0) recheckNetwork();
  // A late answer to an earlier session says nothing about this one.
  if (token === null || token !== sessionToken()) return;
  switch (error.code) {
    case 'signed_out':
      void endSession();
      return showToast(error.message, { tone: 'danger' });
    case 'suspended':
      return updateAccount({ status: 'suspended', suspension: error.body.suspension ?? null });
    case 'not_verified':
    case 'premium_required':
    case 'profile_required':
      return void refresh('getAccount');
    case 'text_refused':
      return void refresh('getRefuseList');
  }
}

export const api = createApiClient(routes, {
  baseUrl: SERVER_URL,
  token: sessionToken,
  onError: followFailure,
});
