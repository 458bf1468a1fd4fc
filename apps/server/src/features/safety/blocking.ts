import { ApiError } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import { announceChange, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { withdrawRequestsBetween } from '../requests/answering';
import { threadBetween } from '../threads/membership';
import { lockThreads } from '../threads/writing';
import { cancelOpenVisits } from '../visits/cancellation';
import { blocks } from './tables';

// Both apps only refresh: the blocked person sees what they would for a suspension or a lapsed approval.
function refreshBoth(work: Work, ...pair: string[]): void {
  announceChange(work, pair, 'threads', 'people', 'offers', 'timeline');
}

export async function block(work: Work, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('not_allowed', { message: 'You cannot block yourself.' });
  await lockUsers(work, blockerId, blockedId);
  // Waits for messages in flight, so that none lands after the block.
  await lockThreads(work, threadBetween(blockerId, blockedId));
  const added = await work.db
    .insert(blocks)
    .values({ blockerId, blockedId, createdAt: work.now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  await withdrawRequestsBetween(work, blockerId, blockedId);
  await cancelOpenVisits(work, blockerId, blockedId);
  refreshBoth(work, blockerId, blockedId);
}

export async function unblock(work: Work, blockerId: string, blockedId: string): Promise<void> {
  const lifted = await work.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning();
  if (lifted.length > 0) refreshBoth(work, blockerId, blockedId);
}
