import { CLOSE_CODES, LIMITS } from '@alumni/contract';
import type { Penalty } from '@alumni/contract/console';
import { and, eq, isNull } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import { found } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import { announceChange, type Work } from '../../platform/work';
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
}

async function holdsTooManyCards({ db }: Work, userId: string): Promise<boolean> {
  return (await db.$count(yellowCards, cardsHeldBy(userId))) >= LIMITS.cardsToSuspend;
}

export async function penalise(
  work: Work,
  files: FileStore,
  moderator: Moderator,
  { userId, penalty, reason, caseId }: Sentence,
): Promise<void> {
  const { db, now } = work;
  await lockUsers(work, userId);
  await logAction(work, moderator, penalty, userId);
  if (penalty === 'delete') return eraseAccount(work, files, userId);
  if (penalty === 'card') {
    await db.insert(yellowCards).values({ userId, caseId, reason, createdAt: now });
    announceChange(work, [userId], 'account');
    if (!(await holdsTooManyCards(work, userId))) return;
  }

  const [running] = await db.select().from(suspensions).where(eq(suspensions.userId, userId));
  const suspendedDirectly = running !== undefined && running.until > now && !running.byCards;
  const suspension = {
    reason,
    until: shifted(now, LIMITS.suspensionDays * DAY),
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

export async function liftSuspension(
  work: Work,
  moderator: Moderator,
  userId: string,
  onlyIfByCards = false,
): Promise<void> {
  const lifted = await work.db
    .delete(suspensions)
    .where(and(eq(suspensions.userId, userId), onlyIfByCards ? eq(suspensions.byCards, true) : undefined))
    .returning();
  if (lifted.length === 0) return;
  await logAction(work, moderator, 'lift', userId);
  await announceToPartners(work, userId);
}

export async function undoCard(work: Work, moderator: Moderator, cardId: string): Promise<void> {
  const held = and(eq(yellowCards.id, cardId), isNull(yellowCards.undoneAt));
  const { userId } = found(await work.db.select().from(yellowCards).where(held));
  await lockUsers(work, userId);
  found(await work.db.update(yellowCards).set({ undoneAt: work.now }).where(held).returning());
  await logAction(work, moderator, 'undo_card', userId);
  announceChange(work, [userId], 'account');
  if (!(await holdsTooManyCards(work, userId))) await liftSuspension(work, moderator, userId, true);
}
