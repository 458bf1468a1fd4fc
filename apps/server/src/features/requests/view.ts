import { LIMITS, presetText, type TalkRequest } from '@alumni/contract';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import type { ProfileRow } from '../profiles/tables';
import { personOf } from '../profiles/view';
import { type RequestRow, talkRequests } from './tables';

export const REQUEST_LIFE = LIMITS.requestLifeDays * DAY;

/** Pending and not yet due to expire, whether or not the job has got to it. */
export function isAwaitingAnswer(now: Date): SQL | undefined {
  return and(eq(talkRequests.state, 'pending'), gt(talkRequests.createdAt, shifted(now, -REQUEST_LIFE)));
}

export function requestBetween(one: string, other: string): SQL | undefined {
  const { fromId, toId } = talkRequests;
  return or(and(eq(fromId, one), eq(toId, other)), and(eq(fromId, other), eq(toId, one)));
}

export function talkRequestOf(
  row: RequestRow,
  viewer: ProfileRow,
  other: ProfileRow,
  now: Date,
): TalkRequest {
  const { id, fromId, toId, presetId, threadId } = row;
  const [from, to] = fromId === viewer.userId ? [viewer, other] : [other, viewer];
  const expiresAt = shifted(row.createdAt, REQUEST_LIFE);
  return {
    id,
    fromId,
    toId,
    presetId,
    threadId,
    other: personOf(other),
    text: presetText(from.role, to.role, presetId),
    state: row.state === 'pending' && expiresAt <= now ? 'expired' : row.state,
    createdAt: row.createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}
