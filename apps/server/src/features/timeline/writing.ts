import { ApiError, LIMITS, type Parsed, type Post, type PostComment, type Routes } from '@alumni/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { DONE } from '../../http/api';
import { DAY, HOUR, shifted } from '../../platform/clock';
import { found, only } from '../../platform/database/queries';
import { announceChange, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { changePoints } from '../premium/points';
import { findPost, POST_GONE } from './reading';
import { comments, type PostRow, posts, type WritingTable } from './tables';
import { commentOf, postOf, runningBoost } from './view';
import { visibleTo } from './visibility';

function sentAs(table: WritingTable, authorId: string, clientId: string): SQL | undefined {
  return and(eq(table.authorId, authorId), eq(table.clientId, clientId));
}

/** Holds the post against deletion and removal until the work is done. */
async function lockPost({ db, now }: Work, viewerId: string, postId: string): Promise<PostRow> {
  const shown = and(eq(posts.id, postId), visibleTo(viewerId, posts, now));
  return found(await db.select().from(posts).where(shown).for('no key update'), POST_GONE);
}

/** Far above real use, so that one account cannot bury the timeline. */
async function refuseFlood(
  { db, now }: Work,
  table: WritingTable,
  authorId: string,
  most: number,
): Promise<void> {
  const lately = and(eq(table.authorId, authorId), gt(table.createdAt, shifted(now, -DAY)));
  if ((await db.$count(table, lately)) >= most)
    throw new ApiError('daily_limit', {
      message: `You have written ${most} of these in 24 hours. Try again later.`,
    });
}

function refuseIfRemoved(post: PostRow): void {
  if (post.removed) throw new ApiError('wrong_state', { message: 'A moderator has removed this question.' });
}

export async function createPost(
  work: Work,
  { id: authorId, profile }: Member,
  { text, showInitials, clientId }: Parsed<Routes['createPost'], 'body'>,
): Promise<Post> {
  const { db, now } = work;
  await lockUsers(work, authorId);
  const [earlier] = clientId
    ? await db
        .select()
        .from(posts)
        .where(sentAs(posts, authorId, clientId))
    : [];
  if (earlier) return postOf(await findPost(work, authorId, earlier.id), authorId, now);
  await refuseFlood(work, posts, authorId, LIMITS.postsPerDay);

  const underInitials = showInitials ? profile.initials : null;
  const post = only(
    await db.insert(posts).values({ authorId, text, underInitials, clientId, createdAt: now }).returning(),
  );
  announceChange(work, [authorId], 'timeline');
  return postOf({ post, profile, commentCount: 0 }, authorId, now);
}

export async function createComment(
  work: Work,
  { id: authorId, profile }: Member,
  postId: string,
  { text, clientId }: Parsed<Routes['createComment'], 'body'>,
): Promise<PostComment> {
  const { db, now } = work;
  await lockUsers(work, authorId);
  const post = await lockPost(work, authorId, postId);
  const [earlier] = clientId
    ? await db
        .select()
        .from(comments)
        .where(sentAs(comments, authorId, clientId))
    : [];
  if (earlier && earlier.postId !== postId)
    throw ApiError.atField('invalid_input', 'clientId', 'This client id was used on another question.');
  if (earlier) return commentOf(earlier, profile, post, authorId);
  refuseIfRemoved(post);
  await refuseFlood(work, comments, authorId, LIMITS.commentsPerDay);

  const underInitials = post.authorId === authorId ? post.underInitials : null;
  const comment = only(
    await db
      .insert(comments)
      .values({ postId, authorId, text, underInitials, clientId, createdAt: now })
      .returning(),
  );
  announceChange(work, [...new Set([authorId, post.authorId])], 'timeline');
  return commentOf(comment, profile, post, authorId);
}

export async function boostPost(
  work: Work,
  authorId: string,
  postId: string,
  clientId: string | undefined,
): Promise<Post> {
  await lockUsers(work, authorId);
  const post = await lockPost(work, authorId, postId);
  if (post.authorId !== authorId)
    throw new ApiError('not_allowed', { message: 'You can boost only your own question.' });

  if (post.boostClientId !== clientId) {
    refuseIfRemoved(post);
    if (runningBoost(post, work.now))
      throw new ApiError('wrong_state', { message: 'This question is already boosted.' });
    await changePoints(work, authorId, -LIMITS.boostPoints, 'post_boost');
    await work.db
      .update(posts)
      .set({ boostedUntil: shifted(work.now, LIMITS.boostHours * HOUR), boostClientId: clientId ?? null })
      .where(eq(posts.id, postId));
    announceChange(work, [authorId], 'timeline');
  }
  return postOf(await findPost(work, authorId, postId), authorId, work.now);
}

/** Deleting what is already gone succeeds, so that a retry does. */
export async function deleteOwn(
  work: Work,
  table: WritingTable,
  authorId: string,
  id: string,
): Promise<typeof DONE> {
  const { db, now } = work;
  const deleted = await db
    .delete(table)
    .where(and(eq(table.id, id), eq(table.authorId, authorId)))
    .returning({ id: table.id });
  if (deleted.length > 0) announceChange(work, 'everyone', 'timeline');
  else if (await db.$count(table, and(eq(table.id, id), visibleTo(authorId, table, now))))
    throw new ApiError('not_allowed', { message: 'You can delete only what you wrote.' });
  return DONE;
}
