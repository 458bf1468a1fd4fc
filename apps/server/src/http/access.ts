import { type Access, ApiError, mayParticipate } from '@alumni/contract';
import { type Caller, findCaller, type Member } from '../features/accounts/sessions';
import { findModerator, type Moderator } from '../features/moderation/sessions';
import type { Reading } from '../platform/work';

/** Who a handler is given, for each level of access. */
export interface Callers {
  anyone: null;
  signedIn: Caller;
  active: Caller;
  member: Member;
  participant: Member;
  moderator: Moderator;
}

export async function admit<Level extends Access>(
  reading: Reading,
  level: Level,
  token: string | undefined,
): Promise<Callers[Level]>;
export async function admit(
  reading: Reading,
  level: Access,
  token: string | undefined,
): Promise<Callers[Access]> {
  if (level === 'anyone') return null;
  if (level === 'moderator') {
    const moderator = token && (await findModerator(reading, token));
    if (!moderator) throw new ApiError('signed_out');
    return moderator;
  }

  const caller = token && (await findCaller(reading, token));
  if (!caller) throw new ApiError('signed_out');
  if (level === 'signedIn') return caller;
  if (caller.suspension) throw new ApiError('suspended', { suspension: caller.suspension });
  if (level === 'active') return caller;
  if (!caller.profile) throw new ApiError('profile_required');
  if (level === 'participant' && !mayParticipate(caller.profile)) throw new ApiError('not_verified');
  return caller;
}
