import { LIMITS, mayParticipate, type Relation } from '@alumni/contract';
import { and, eq, gt, or } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import type { Reading } from '../../platform/work';
import type { Member } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPremium } from '../premium/points';
import type { ProfileRow } from '../profiles/tables';
import { threadBetween } from '../threads/membership';
import { threads } from '../threads/tables';
import { talkRequests } from './tables';
import { isAwaitingAnswer, requestBetween } from './view';

const DECLINE_WAIT = LIMITS.declineWaitDays * DAY;

/** Decides both what a profile offers and what sending a request does, so that the two always agree. */
export async function relationTo({ db, now }: Reading, viewer: Member, other: ProfileRow): Promise<Relation> {
  if (viewer.id === other.userId) return { state: 'self' };
  if (!mayParticipate(viewer.profile)) return { state: 'not_verified' };

  const [thread] = await db
    .select({ id: threads.id })
    .from(threads)
    .where(threadBetween(viewer.id, other.userId));
  if (thread) return { state: 'talking', threadId: thread.id };

  const declinedLately = and(
    eq(talkRequests.fromId, viewer.id),
    eq(talkRequests.state, 'declined'),
    gt(talkRequests.answeredAt, shifted(now, -DECLINE_WAIT)),
  );
  const recent = await db
    .select()
    .from(talkRequests)
    .where(and(requestBetween(viewer.id, other.userId), or(isAwaitingAnswer(now), declinedLately)));
  const pending = recent.find(({ state }) => state === 'pending');
  if (pending) return { state: pending.fromId === viewer.id ? 'sent' : 'received', requestId: pending.id };
  const declinedAt = recent[0]?.answeredAt;
  if (declinedAt)
    return { state: 'declined_recently', until: shifted(declinedAt, DECLINE_WAIT).toISOString() };

  if (await db.$count(users, and(eq(users.id, other.userId), eq(users.paused, true))))
    return { state: 'paused' };
  const betweenStudents = viewer.profile.role === 'student' && other.role === 'student';
  return { state: betweenStudents && !isPremium(viewer.user, now) ? 'premium_required' : 'open' };
}
