import { CLOSE_CODES } from '@alumni/contract';
import { and, eq, isNull, or } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import { announceChange, type Work } from '../../platform/work';
import { eraseCorrections } from '../entry-sheets/erasure';
import { refreshReputation } from '../profiles/reputation';
import { talkRequests } from '../requests/tables';
import { reviews } from '../reviews/tables';
import { forgetPhrasesQuotedFrom } from '../screening/word-changes';
import { otherMember } from '../threads/membership';
import { messages, threads } from '../threads/tables';
import { changeMessages, lockThreads } from '../threads/writing';
import { cancelOpenVisits } from '../visits/cancellation';
import { forgetAttempts } from './credentials';
import { lockUsers } from './locks';
import { users } from './tables';

/**
 * Foreign keys erase whatever the user owns. This does the rest: what other people's threads
 * and ratings must show afterwards, and the files on disk.
 */
export async function eraseAccount(work: Work, files: FileStore, userId: string): Promise<void> {
  const { db } = work;
  const [{ email }] = await lockUsers(work, userId);
  const locked = await lockThreads(work, or(eq(threads.firstId, userId), eq(threads.secondId, userId)));
  const threadIds = [...locked.keys()];
  const partners = [...locked.values()].flatMap((thread) => otherMember(thread, userId) ?? []);
  const requests = await db
    .selectDistinct({ fromId: talkRequests.fromId, toId: talkRequests.toId })
    .from(talkRequests)
    .where(or(eq(talkRequests.fromId, userId), eq(talkRequests.toId, userId)));
  const correspondents = requests.map(({ fromId, toId }) => (fromId === userId ? toId : fromId));
  const reviewed = await db
    .selectDistinct({ id: reviews.workerId })
    .from(reviews)
    .where(eq(reviews.studentId, userId));

  await cancelOpenVisits(work, userId);
  await db
    .delete(threads)
    .where(and(isAnyOf(threads.id, threadIds), or(isNull(threads.firstId), isNull(threads.secondId))));
  await changeMessages(work, eq(messages.senderId, userId), {
    senderId: null,
    clientId: null,
    kind: 'text',
    text: '',
    attachmentId: null,
    visitId: null,
    entrySheetId: null,
    removed: false,
  });
  await changeMessages(work, and(isAnyOf(messages.threadId, threadIds), eq(messages.kind, 'visit')), {
    kind: 'notice',
    text: 'This visit is no longer available',
    visitId: null,
  });
  await eraseCorrections(work, files, userId);
  await forgetPhrasesQuotedFrom(work, userId);
  await db.delete(users).where(eq(users.id, userId));
  await forgetAttempts(work, email);
  for (const worker of reviewed) await refreshReputation(work, worker.id);

  announceChange(work, [...new Set([...partners, ...correspondents])], 'threads');
  // Any phone may hold their profile, posts or postings.
  announceChange(work, 'everyone', 'people', 'timeline', 'offers');
  work.announce({ kind: 'disconnect', userId, code: CLOSE_CODES.signedOut });
  work.afterCommit(() => files.removeOwner(userId));
}
