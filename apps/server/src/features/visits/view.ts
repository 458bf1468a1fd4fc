import type { Visit } from '@alumni/contract';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { found } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { reviews } from '../reviews/tables';
import { messages } from '../threads/tables';
import { visits } from './tables';

export function attendedBy(userId: string): SQL | undefined {
  return or(eq(visits.studentId, userId), eq(visits.workerId, userId));
}

/** Soonest first. */
export async function loadVisits(db: Db, which: SQL | undefined, limit?: number): Promise<Visit[]> {
  const query = db
    .select({
      visit: visits,
      threadId: messages.threadId,
      messageId: messages.id,
      removed: messages.removed,
      reviewId: reviews.id,
    })
    .from(visits)
    .innerJoin(messages, eq(messages.visitId, visits.id))
    .leftJoin(reviews, eq(reviews.visitId, visits.id))
    .where(which)
    .orderBy(visits.startsAt);
  return (await (limit ? query.limit(limit) : query)).map(
    ({ visit: { startsAt, endsAt, ...visit }, threadId, messageId, removed, reviewId }) => ({
      ...visit,
      threadId,
      messageId,
      placeName: removed ? 'Removed' : visit.placeName,
      start: startsAt.toISOString(),
      end: endsAt.toISOString(),
      proposerPledgedAt: visit.proposerPledgedAt.toISOString(),
      accepterPledgedAt: visit.accepterPledgedAt?.toISOString() ?? null,
      reviewed: reviewId !== null,
    }),
  );
}

export async function findVisit(db: Db, id: string, userId: string): Promise<Visit> {
  return found(await loadVisits(db, and(eq(visits.id, id), attendedBy(userId))));
}
