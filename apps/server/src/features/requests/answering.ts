import { ApiError, presetText, type RequestState, type TalkRequest } from '@alumni/contract';
import { and, eq, lte, not, type SQL } from 'drizzle-orm';
import { shifted } from '../../platform/clock';
import { found, only } from '../../platform/database/queries';
import { announceChange, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { refreshReputation } from '../profiles/reputation';
import { type ProfileRow, profiles } from '../profiles/tables';
import { blockedBetween } from '../safety/standing';
import { findOpenThread } from '../threads/membership';
import { appendMessages, openThread } from '../threads/writing';
import { type RequestRow, talkRequests } from './tables';
import { REQUEST_LIFE, requestBetween, talkRequestOf } from './view';

export function announceRequest(work: Work, { id, fromId, toId, state, threadId }: RequestRow): void {
  work.announce({
    kind: 'frame',
    to: [fromId, toId],
    frame: { type: 'request_state', requestId: id, fromId, toId, state, threadId },
  });
}

async function settle(
  work: Work,
  which: SQL | undefined,
  state: RequestState,
  threadId: string | null = null,
): Promise<RequestRow[]> {
  const answeredAt = state === 'accepted' || state === 'declined' ? work.now : null;
  const settled = await work.db
    .update(talkRequests)
    .set({ state, threadId, answeredAt })
    .where(and(which, eq(talkRequests.state, 'pending')))
    .returning();
  for (const request of settled) announceRequest(work, request);
  if (state !== 'withdrawn')
    for (const toId of new Set(settled.map((request) => request.toId).sort()))
      await refreshReputation(work, toId);
  return settled;
}

export async function expireRequests(work: Work, which?: SQL): Promise<void> {
  await settle(work, and(which, lte(talkRequests.createdAt, shifted(work.now, -REQUEST_LIFE))), 'expired');
}

/** Both apps only refresh: hearing that their own request was withdrawn would tell someone that they were blocked. */
export async function withdrawRequestsBetween(work: Work, one: string, other: string): Promise<void> {
  const withdrawn = await work.db
    .update(talkRequests)
    .set({ state: 'withdrawn' })
    .where(and(requestBetween(one, other), eq(talkRequests.state, 'pending')))
    .returning();
  if (withdrawn.length > 0) announceChange(work, [one, other], 'threads');
}

/** Opens the thread with the request's preset as its first message. Both users must be locked. */
export async function acceptRequest(
  work: Work,
  request: RequestRow,
  from: ProfileRow,
  to: ProfileRow,
): Promise<RequestRow> {
  const { threadId, locked } = await openThread(work, from.userId, to.userId);
  await findOpenThread(work, threadId, to.userId);
  await appendMessages(work, locked, [
    { threadId, senderId: from.userId, kind: 'text', text: presetText(from.role, to.role, request.presetId) },
  ]);
  return only(await settle(work, eq(talkRequests.id, request.id), 'accepted', threadId));
}

/** Giving the same answer again changes nothing, so a retry is safe. */
export async function answerRequest(
  work: Work,
  caller: Member,
  id: string,
  answer: 'accepted' | 'declined' | 'withdrawn',
): Promise<TalkRequest> {
  const { db, now } = work;
  const isIt = and(
    eq(talkRequests.id, id),
    eq(answer === 'withdrawn' ? talkRequests.fromId : talkRequests.toId, caller.id),
    not(blockedBetween(talkRequests.fromId, talkRequests.toId)),
  );
  const { fromId, toId } = found(await db.select().from(talkRequests).where(isIt));
  await lockUsers(work, fromId, toId);
  const request = found(await db.select().from(talkRequests).where(isIt).for('no key update'));
  const other = only(
    await db
      .select()
      .from(profiles)
      .where(eq(profiles.userId, fromId === caller.id ? toId : fromId)),
  );

  const current = talkRequestOf(request, caller.profile, other, now);
  if (current.state === answer) return current;
  if (current.state !== 'pending') {
    throw new ApiError('wrong_state', {
      message: `This request has ${current.state === 'expired' ? 'expired' : `been ${current.state}`}.`,
    });
  }
  const answered =
    answer === 'accepted'
      ? await acceptRequest(work, request, other, caller.profile)
      : only(await settle(work, isIt, answer));
  return talkRequestOf(answered, caller.profile, other, now);
}
