import { LIMITS } from '@alumni/contract';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { DAY } from '../../platform/clock';
import { only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { talkRequests } from '../requests/tables';
import { reviews } from '../reviews/tables';
import { profiles } from './tables';

// Everyone starts as if with two middling reviews, so one five-star visit does not outrank a long record.
const PRIOR = { stars: 3.5, reviews: 2 };
const FAST_REPLY_BONUS_STARS = 0.3;
const REQUESTS_TO_JUDGE = { least: 3, most: 50 };

/** Orders people within a tier of search. A newcomer's is zero. */
export function rankOf(starSum: number, reviewCount: number, repliesFast: boolean): number {
  const stars = (starSum + PRIOR.stars * PRIOR.reviews) / (reviewCount + PRIOR.reviews);
  return Math.round(1000 * (stars - PRIOR.stars + (repliesFast ? FAST_REPLY_BONUS_STARS : 0)));
}

async function answersWithinADay({ db }: Work, userId: string): Promise<boolean> {
  const latest = await db
    .select({ createdAt: talkRequests.createdAt, answeredAt: talkRequests.answeredAt })
    .from(talkRequests)
    .where(
      and(eq(talkRequests.toId, userId), inArray(talkRequests.state, ['accepted', 'declined', 'expired'])),
    )
    .orderBy(desc(talkRequests.createdAt))
    .limit(REQUESTS_TO_JUDGE.most);
  // A request left to expire counts as the slowest answer.
  const waits = latest
    .map(({ createdAt, answeredAt }) =>
      answeredAt ? answeredAt.getTime() - createdAt.getTime() : LIMITS.requestLifeDays * DAY,
    )
    .sort((a, b) => a - b);
  const middle = (waits.length - 1) / 2;
  const median = ((waits[Math.floor(middle)] ?? 0) + (waits[Math.ceil(middle)] ?? 0)) / 2;
  return waits.length >= REQUESTS_TO_JUDGE.least && median < DAY;
}

/** Recounts a user's rating, speed of reply and rank from their reviews and requests. */
export async function refreshReputation(work: Work, userId: string): Promise<void> {
  const isTheirs = eq(profiles.userId, userId);
  // Locked first, so that two reviews at once do not each count only itself.
  await work.db.select({ id: profiles.userId }).from(profiles).where(isTheirs).for('no key update');
  const { starSum, reviewCount } = only(
    await work.db
      .select({ starSum: sql`coalesce(sum(${reviews.stars}), 0)`.mapWith(Number), reviewCount: count() })
      .from(reviews)
      .where(and(eq(reviews.workerId, userId), eq(reviews.removed, false))),
  );
  const repliesFast = await answersWithinADay(work, userId);
  await work.db
    .update(profiles)
    .set({ starSum, reviewCount, repliesFast, rank: rankOf(starSum, reviewCount, repliesFast) })
    .where(isTheirs);
}
