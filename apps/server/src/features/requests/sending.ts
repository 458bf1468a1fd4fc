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
import { found, only } from '../../platform/database/queries';
import type { Reading, Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { changePoints } from '../premium/points';
import { findVisibleProfile } from '../profiles/visibility';
import { deliverOne, findSent } from '../threads/delivery';
import { acceptRequest, announceRequest, expireRequests } from './answering';
import { relationTo } from './relation';
import { type RequestRow, talkRequests } from './tables';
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

/** The request that this client id made, or the other person's, which it crossed and left a message in. */
async function findRepeated(
  work: Work,
  senderId: string,
  toId: string,
  clientId: string,
): Promise<RequestRow | undefined> {
  for (const request of await work.db.select().from(talkRequests).where(requestBetween(senderId, toId))) {
    const { fromId, threadId } = request;
    const isIt =
      fromId === senderId
        ? request.clientId === clientId
        : threadId && (await findSent(work, [{ threadId, senderId, clientId }])).length > 0;
    if (isIt) return request;
  }
  return undefined;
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
  const repeated = clientId && (await findRepeated(work, caller.id, toId, clientId));
  if (repeated) return talkRequestOf(repeated, caller.profile, other, now);

  await expireRequests(work, requestBetween(caller.id, toId));
  const relation = await relationTo(work, caller, other);

  // Each has asked the other, so the thread opens with both presets, and costs no request.
  if (relation.state === 'received') {
    const stillPending = and(eq(talkRequests.id, relation.requestId), eq(talkRequests.state, 'pending'));
    const theirs = found(await db.select().from(talkRequests).where(stillPending).for('no key update'));
    const accepted = await acceptRequest(work, theirs, other, caller.profile);
    await deliverOne(work, {
      threadId: accepted.threadId as string,
      senderId: caller.id,
      clientId: clientId ?? null,
      kind: 'text',
      text: presetText(caller.profile.role, other.role, presetId),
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
