import type { Visit } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import type { Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { messages } from '../threads/tables';
import { appendNotice, changeMessages } from '../threads/writing';
import { type VisitRow, visits } from './tables';
import { findVisit } from './view';

/** The visit as it stands once both of its people are locked. */
export async function lockVisit(work: Work, id: string, userId: string): Promise<Visit> {
  const { studentId, workerId } = await findVisit(work.db, id, userId);
  await lockUsers(work, studentId, workerId);
  return findVisit(work.db, id, userId);
}

/** Updates the visit and its card. The notice goes to the foot of the thread, since the card may be far up. */
export async function changeVisit(
  work: Work,
  visit: Visit,
  change: Partial<VisitRow>,
  notice?: { text: string; by: string | null },
): Promise<Visit> {
  await work.db.update(visits).set(change).where(eq(visits.id, visit.id));
  await changeMessages(work, eq(messages.id, visit.messageId));
  if (notice) await appendNotice(work, visit.threadId, notice.by, notice.text);
  return findVisit(work.db, visit.id, visit.studentId);
}
