import { ApiError, type PointReason } from '@alumni/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import { announceChange, type Work } from '../../platform/work';
import { type UserRow, users } from '../accounts/tables';
import { pointLedger } from './tables';

export function isPremium({ premiumUntil }: Pick<UserRow, 'premiumUntil'>, now: Date): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

/** The only way that a balance changes, so that it always equals the ledger's sum. */
export async function changePoints(
  work: Work,
  userId: string,
  delta: number,
  reason: PointReason,
): Promise<void> {
  const changed = await work.db
    .update(users)
    .set({ points: sql`${users.points} + ${delta}` })
    .where(and(eq(users.id, userId), gte(users.points, -delta)))
    .returning({ id: users.id });
  if (changed.length === 0) throw new ApiError('not_enough_points');
  await work.db.insert(pointLedger).values({ userId, delta, reason, at: work.now });
  announceChange(work, [userId], 'account');
}
