import { ApiError, type Thread } from '@alumni/contract';
import { and, eq, or, type Placeholder, type SQL } from 'drizzle-orm';
import { found } from '../../platform/database/queries';
import { announceChange, type Reading, type Work } from '../../platform/work';
import { hasBlocked, inGoodStanding } from '../safety/standing';
import { type ThreadRow, threads } from './tables';

type Members = Pick<ThreadRow, 'firstId' | 'secondId'>;

/** What can close a thread, from each side. */
export interface Standing {
  firstIsWell: boolean;
  secondIsWell: boolean;
  firstBlocks: boolean;
  secondBlocks: boolean;
}

export function standingColumns(now: Date | Placeholder): Record<keyof Standing, SQL<boolean>> {
  return {
    firstIsWell: inGoodStanding(threads.firstId, now),
    secondIsWell: inGoodStanding(threads.secondId, now),
    firstBlocks: hasBlocked(threads.firstId, threads.secondId),
    secondBlocks: hasBlocked(threads.secondId, threads.firstId),
  };
}

export function membersOf({ firstId, secondId }: Members): string[] {
  return [firstId, secondId].filter((id) => id !== null);
}

export function otherMember({ firstId, secondId }: Members, userId: string): string | null {
  return firstId === userId ? secondId : firstId;
}

export function hasMember(userId: string): SQL | undefined {
  return or(eq(threads.firstId, userId), eq(threads.secondId, userId));
}

export function inOrder(one: string, other: string): [firstId: string, secondId: string] {
  return one < other ? [one, other] : [other, one];
}

export function threadBetween(one: string, other: string): SQL | undefined {
  const [firstId, secondId] = inOrder(one, other);
  return and(eq(threads.firstId, firstId), eq(threads.secondId, secondId));
}

export function stateFor(thread: Members, standing: Standing, userId: string): Thread['state'] {
  const isFirst = thread.firstId === userId;
  if (otherMember(thread, userId) === null) return 'withdrawn';
  if (isFirst ? standing.firstBlocks : standing.secondBlocks) return 'blocked_by_you';
  if (!(isFirst ? standing.firstIsWell : standing.secondIsWell)) return 'not_verified';
  const { firstIsWell, secondIsWell, firstBlocks, secondBlocks } = standing;
  return firstIsWell && secondIsWell && !firstBlocks && !secondBlocks ? 'open' : 'unavailable';
}

/** Why this user may not write to this thread, or null if they may. */
export function writingBar(thread: Members, standing: Standing, userId: string): ApiError | null {
  if (!membersOf(thread).includes(userId)) return new ApiError('not_found');
  const state = stateFor(thread, standing, userId);
  if (state === 'open') return null;
  if (state === 'blocked_by_you')
    return new ApiError('unavailable', { message: 'You have blocked this person.' });
  return new ApiError(state === 'not_verified' ? state : 'unavailable');
}

export async function findThread({ db }: Reading, threadId: string, userId: string): Promise<ThreadRow> {
  return found(
    await db
      .select()
      .from(threads)
      .where(and(eq(threads.id, threadId), hasMember(userId))),
  );
}

export async function findOpenThread(
  { db, now }: Reading,
  threadId: string,
  userId: string,
): Promise<ThreadRow> {
  const { thread, ...standing } = found(
    await db
      .select({ thread: threads, ...standingColumns(now) })
      .from(threads)
      .where(eq(threads.id, threadId)),
  );
  const bar = writingBar(thread, standing, userId);
  if (bar) throw bar;
  return thread;
}

/** Has everyone who talks with this user refresh their threads, after a change in the user's standing. */
export async function announceToPartners(work: Work, userId: string): Promise<void> {
  const theirs = await work.db.select().from(threads).where(hasMember(userId));
  announceChange(
    work,
    theirs.flatMap((thread) => otherMember(thread, userId) ?? []),
    'threads',
  );
}
