import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { messages } from '../threads/tables';
import { changeVisit } from './change';
import { visits } from './tables';
import { attendedBy, loadVisits } from './view';

/** A visit that has started stands, so that nobody escapes a review. No cause is given, which could reveal a block. */
async function cancelOpen(work: Work, which: SQL | undefined): Promise<void> {
  const open = or(
    eq(visits.state, 'proposed'),
    and(eq(visits.state, 'accepted'), gt(visits.startsAt, work.now)),
  );
  for (const visit of await loadVisits(work.db, and(which, open))) {
    await changeVisit(work, visit, { state: 'cancelled' }, { text: 'Visit cancelled', by: null });
  }
}

/** Cancels a user's open visits, with everyone or with one person, and tells the other side. The user must be locked. */
export function cancelOpenVisits(work: Work, userId: string, withId?: string): Promise<void> {
  return cancelOpen(work, and(attendedBy(userId), withId ? attendedBy(withId) : undefined));
}

export function cancelVisitShownBy(work: Work, messageId: string): Promise<void> {
  return cancelOpen(work, eq(messages.id, messageId));
}
