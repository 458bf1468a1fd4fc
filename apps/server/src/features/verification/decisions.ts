import { ApiError } from '@alumni/contract';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { found } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import { announceChange, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { deleteFiles } from '../attachments/storage';
import { files } from '../attachments/tables';
import { profiles } from '../profiles/tables';
import { announceToPartners } from '../threads/membership';
import { cancelOpenVisits } from '../visits/cancellation';
import { documents, submissions } from './tables';

/** Erases submissions with their documents and legal name. */
export async function eraseSubmissions(work: Work, store: FileStore, which: SQL): Promise<void> {
  const theirFiles = work.db
    .select({ id: documents.fileId })
    .from(documents)
    .innerJoin(submissions, eq(submissions.id, documents.submissionId))
    .where(which);
  await deleteFiles(work, store, inArray(files.id, theirFiles));
  await work.db.delete(submissions).where(which);
}

async function changeStatus(
  work: Work,
  userId: string,
  change: Partial<typeof profiles.$inferInsert>,
): Promise<void> {
  await work.db.update(profiles).set(change).where(eq(profiles.userId, userId));
  announceChange(work, [userId], 'account', 'threads');
  await announceToPartners(work, userId);
}

/** Takes away an approval, or a place in the queue, until fresh documents are approved. The user must be locked. */
export async function resetVerification(work: Work, store: FileStore, userId: string): Promise<void> {
  await eraseSubmissions(work, store, eq(submissions.userId, userId));
  await changeStatus(work, userId, { verifyStatus: 'none', verifyReason: null, isRecruiter: false });
  await cancelOpenVisits(work, userId);
}

export type Decision = { approve: true; recruiter: boolean } | { approve: false; reason: string };

/** Returns the worker's id. Fails if the documents have been replaced or decided on since the moderator opened them. */
export async function decideVerification(
  work: Work,
  submissionId: string,
  decision: Decision,
): Promise<string> {
  const isIt = eq(submissions.id, submissionId);
  const { userId } = found(
    await work.db.select().from(submissions).where(isIt),
    'The worker has since withdrawn or replaced these documents.',
  );
  await lockUsers(work, userId);
  const decided = await work.db
    .update(submissions)
    .set({ decidedAt: work.now })
    .where(and(isIt, isNull(submissions.decidedAt)))
    .returning();
  if (decided.length === 0)
    throw new ApiError('wrong_state', { message: 'These documents have already been decided on.' });
  await changeStatus(
    work,
    userId,
    decision.approve
      ? {
          verifyStatus: 'approved',
          verifyReason: null,
          isRecruiter: decision.recruiter,
          recruiterRequestedAt: null,
        }
      : { verifyStatus: 'rejected', verifyReason: decision.reason },
  );
  return userId;
}
