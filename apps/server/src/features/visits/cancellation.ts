import type { Visit } from '@alumni/contract';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { messages } from '../threads/tables';
import { appendNotice } from '../threads/writing';
import { changeVisit } from './change';
import { visits } from './tables';
import { attendedBy, loadVisits } from './view';

// No cause is given, which could reveal a block.
const NOTICE = { text: 'Visit cancelled', by: null };

/** A visit that has started stands, so that nobody escapes a review. */
function loadOpen({ db, now }: Work, which: SQL | undefined): Promise<Visit[]> {
  const open = or(eq(visits.state, 'proposed'), and(eq(visits.state, 'accepted'), gt(visits.startsAt, now)));
  return loadVisits(db, and(which, open));
}

/** Cancels a user's open visits, with everyone or with one person, and tells the other side. The user must be locked. */
export async function cancelOpenVisits(work: Work, userId: string, withId?: string): Promise<void> {
  for (const visit of await loadOpen(work, and(attendedBy(userId), withId ? attendedBy(withId) : undefined)))
    await changeVisit(work, visit, { state: 'cancelled' }, NOTICE);
}

/** For a card that is being removed, and so must not be sent out again with its place name. */
export async function cancelVisitShownBy(work: Work, messageId: string): Promise<void> {
  for (const { id, threadId } of await loadOpen(work, eq(messages.id, messageId))) {
    await work.db.update(visits).set({ state: 'cancelled' }).where(eq(visits.id, id));
    await appendNotice(work, threadId, NOTICE.by, NOTICE.text);
  }
}
