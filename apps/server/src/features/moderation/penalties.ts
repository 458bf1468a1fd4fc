import { CLOSE_CODES, LIMITS } from '@alumni/contract';
import type { Penalty } from '@alumni/contract/console';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import { found } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import { announceChange, type Reading, type Work } from '../../platform/work';
import { eraseAccount } from '../accounts/erasure';
import { lockUsers } from '../accounts/locks';
import { cardsHeldBy } from '../safety/standing';
import { suspensions, yellowCards } from '../safety/tables';
import { announceToPartners } from '../threads/membership';
import { cancelOpenVisits } from '../visits/cancellation';
import { logAction } from './log';
import type { Moderator } from './sessions';

interface Sentence {
  userId: string;
  penalty: Penalty;
  reason: string;
  caseId?: string;
  clientId?: string;
}

const endOfSuspension = (start: Date): Date => shifted(start, LIMITS.suspensionDays * DAY);

export function suspensionOf(userId: string, now: Date): SQL | undefined {
  return and(eq(suspensions.userId, userId), gt(suspensions.until, now));
}

/** Newest first. */
export function cardsOf({ db }: Reading, userId: string): Promise<(typeof yellowCards.$inferSelect)[]> {
  return db.select().from(yellowCards).where(cardsHeldBy(userId)).orderBy(desc(yellowCards.createdAt));
}

export async function penalise(
  work: Work,
  files: FileStore,
  moderator: Moderator,
  { userId, penalty, reason, caseId, clientId }: Sentence,
): Promise<void> {
  const { db, now } = work;
  await lockUsers(work, userId);
  await logAction(work, moderator, penalty, { userId, caseId, clientId });
  if (penalty === 'delete') return eraseAccount(work, files, userId);
  if (penalty === 'card') {
    await db.insert(yellowCards).values({ userId, caseId, reason, createdAt: now });
    announceChange(work, [userId], 'account');
    if ((await cardsOf(work, userId)).length < LIMITS.cardsToSuspend) return;
  }

  const [running] = await db.select().from(suspensions).where(suspensionOf(userId, now));
  const suspendedDirectly = running !== undefined && !running.byCards;
  const suspension = {
    reason,
    until: endOfSuspension(now),
    byCards: penalty === 'card' && !suspendedDirectly,
  };
  await db
    .insert(suspensions)
    .values({ userId, ...suspension })
    .onConflictDoUpdate({ target: suspensions.userId, set: suspension });
  await cancelOpenVisits(work, userId);
  await announceToPartners(work, userId);
  work.announce({ kind: 'disconnect', userId, code: CLOSE_CODES.suspended });
}

export async function liftSuspension(work: Work, moderator: Moderator, userId: string): Promise<void> {
  const lifted = await work.db.delete(suspensions).where(suspensionOf(userId, work.now)).returning();
  if (lifted.length === 0) return;
  await logAction(work, moderator, 'lift', { userId });
  await announceToPartners(work, userId);
}

/** Leaves the user with no more of a suspension than their remaining cards would have brought. */
async function shortenSuspension(work: Work, moderator: Moderator, userId: string): Promise<void> {
  const { db, now } = work;
  const byCards = and(suspensionOf(userId, now), eq(suspensions.byCards, true));
  if (!(await db.$count(suspensions, byCards))) return;
  const cards = await cardsOf(work, userId);
  const latest = cards.length >= LIMITS.cardsToSuspend ? cards[0] : undefined;
  if (!latest || endOfSuspension(latest.createdAt) <= now) return liftSuspension(work, moderator, userId);
  await db
    .update(suspensions)
    .set({ reason: latest.reason, until: endOfSuspension(latest.createdAt) })
    .where(byCards);
}

export async function undoCard(work: Work, moderator: Moderator, cardId: string): Promise<void> {
  const held = and(eq(yellowCards.id, cardId), isNull(yellowCards.undoneAt));
  const { userId, caseId } = found(
    await work.db.select().from(yellowCards).where(held),
    'This card has already been taken back.',
  );
  await lockUsers(work, userId);
  found(await work.db.update(yellowCards).set({ undoneAt: work.now }).where(held).returning());
  await logAction(work, moderator, 'undo_card', { userId, caseId });
  announceChange(work, [userId], 'account');
  await shortenSuspension(work, moderator, userId);
}
