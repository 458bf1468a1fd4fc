import type { Work } from '../../platform/work';
import { withdrawRequestsBetween } from '../requests/answering';
import { appendMessages, openThread } from '../threads/writing';

/**
 * Opens the pair's thread with a notice from the student. Both users must be locked.
 * The notice never quotes the offer, whose words must be able to go when it is removed or its author leaves.
 */
export async function openThreadOnAcceptance(
  work: Work,
  studentId: string,
  workerId: string,
  notice: string,
): Promise<string> {
  const { threadId, locked } = await openThread(work, studentId, workerId);
  await appendMessages(work, locked, [{ threadId, senderId: studentId, kind: 'notice', text: notice }]);
  // A request that still waits asks for what they now have.
  await withdrawRequestsBetween(work, studentId, workerId);
  return threadId;
}
