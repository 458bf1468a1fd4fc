import {
  ApiError,
  LIMITS,
  presetText,
  type Relation,
  type TalkRequest,
  type talkRequestInput,
} from '@alumni/contract';
import { and, eq, gte } from 'drizzle-orm';
import type { z } from 'zod';
import { dayAround } from '../../platform/clock';
import { only } from '../../platform/database/queries';
import type { Reading, Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { changePoints } from '../premium/points';
import { findVisibleProfile } from '../profiles/visibility';
import { deliverOne } from '../threads/delivery';
import { acceptRequest, announceRequest, expireRequests } from './answering';
import { relationTo } from './relation';
import { talkRequests } from './tables';
import { requestBetween, talkRequestOf } from './view';

const REFUSALS: Record<
  Exclude<Relation['state'], 'open' | 'received'>,
  ConstructorParameters<typeof ApiError>
> = {
  self: ['not_allowed', { message: 'You cannot send a request to yourself.' }],
  not_verified: ['not_verified'],
  talking: ['already_open', { message: 'You are already talking with this person.' }],
  sent: ['already_open', { message: 'Your request is waiting for their answer.' }],
  declined_recently: ['declined_recently'],
  paused: ['paused'],
  premium_required: ['premium_required', { message: 'Sending a request to another student needs Premium.' }],
};

export async function allowanceOf(
  { db, now }: Reading,
  userId: string,
  timeZone: string,
): Promise<{ left: number; resetsAt: string }> {
  const today = dayAround(now, timeZone);
  const sent = await db.$count(
    talkRequests,
    and(eq(talkRequests.fromId, userId), gte(talkRequests.createdAt, today.start)),
  );
  return { left: Math.max(0, LIMITS.requestsPerDay - sent), resetsAt: today.end.toISOString() };
}

export async function sendRequest(
  work: Work,
  caller: Member,
  input: z.output<typeof talkRequestInput>,
  timeZone: string,
): Promise<TalkRequest> {
  const { db, now } = work;
  const { toId, presetId, clientId } = input;
  await lockUsers(work, caller.id, toId);
  const other = await findVisibleProfile(work, caller.id, toId);
  const pair = requestBetween(caller.id, toId);
  const [repeated] = clientId
    ? await db
        .select()
        .from(talkRequests)
        .where(and(pair, eq(talkRequests.clientId, clientId)))
    : [];
  if (repeated) return talkRequestOf(repeated, caller.profile, other, now);

  await expireRequests(work, pair);
  const relation = await relationTo(work, caller, other);

  // Each has asked the other, so the thread opens with both presets, and costs no request.
  if (relation.state === 'received') {
    const theirs = only(
      await db
        .update(talkRequests)
        .set({ clientId: clientId ?? null })
        .where(eq(talkRequests.id, relation.requestId))
        .returning(),
    );
    const accepted = await acceptRequest(work, theirs, other, caller.profile);
    const text = presetText(caller.profile.role, other.role, presetId);
    await deliverOne(work, {
      threadId: accepted.threadId as string,
      senderId: caller.id,
      kind: 'text',
      text,
    });
    return talkRequestOf(accepted, caller.profile, other, now);
  }
  if (relation.state !== 'open') throw new ApiError(...REFUSALS[relation.state]);

  if ((await allowanceOf(work, caller.id, timeZone)).left === 0) {
    if (!input.spendPoint) {
      throw new ApiError('daily_limit', {
        message: `You have sent today’s ${LIMITS.requestsPerDay} requests. Send more after midnight, or spend a point.`,
      });
    }
    await changePoints(work, caller.id, -LIMITS.extraRequestPoints, 'extra_request');
  }
  const request = only(
    await db
      .insert(talkRequests)
      .values({ fromId: caller.id, toId, presetId, clientId, createdAt: now })
      .returning(),
  );
  announceRequest(work, request);
  return talkRequestOf(request, caller.profile, other, now);
}
