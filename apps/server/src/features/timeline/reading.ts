import {
  id,
  LIMITS,
  MOST_COMMENTS_COUNTED,
  type Page,
  type PageQuery,
  type Post,
  type PostComment,
} from '@alumni/contract';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { HOUR, shifted } from '../../platform/clock';
import { found } from '../../platform/database/queries';
import { oldestFirst, readCursor, timeAndId, toPage } from '../../platform/paging';
import type { Reading } from '../../platform/work';
import { profiles } from '../profiles/tables';
import { comments, type PostRow, posts } from './tables';
import { commentOf, postOf, type PostRecord } from './view';
import { visibleTo } from './visibility';

export const POST_GONE = 'This question is no longer available.';

const [moment] = timeAndId.def.items;
const feedCursor = z.tuple([moment, z.enum(['boosted', 'newest']), moment, id]);

function selectPosts(
  { db, now }: Reading,
  viewerId: string,
  where: SQL | undefined,
  newestBy: SQLWrapper,
  limit: number,
): Promise<PostRecord[]> {
  const counted = sql`select from ${comments}
    where ${comments.postId} = ${posts.id} and ${visibleTo(viewerId, comments, now)}
    limit ${sql.raw(String(MOST_COMMENTS_COUNTED))}`;
  return db
    .select({
      post: posts,
      profile: profiles,
      commentCount: sql<number>`(select count(*)::int from (${counted}) as counted)`,
    })
    .from(posts)
    .innerJoin(profiles, eq(profiles.userId, posts.authorId))
    .where(and(where, visibleTo(viewerId, posts, now)))
    .orderBy(desc(newestBy), desc(posts.id))
    .limit(limit);
}

export async function findPost(reading: Reading, viewerId: string, postId: string): Promise<PostRecord> {
  return found(await selectPosts(reading, viewerId, eq(posts.id, postId), posts.createdAt, 1), POST_GONE);
}

/**
 * Boosted posts, then the rest. The cursor keeps the time of the first page,
 * so that a boost that starts or ends meanwhile neither repeats a post nor skips one.
 */
export async function readFeed(reading: Reading, viewerId: string, query: PageQuery): Promise<Page<Post>> {
  const cursor = readCursor(feedCursor, query.cursor);
  const [asOf, part] = cursor ?? [reading.now, 'boosted'];
  const boosted = sql`(${posts.boostedUntil} > ${asOf}
    and ${posts.boostedUntil} <= ${shifted(asOf, LIMITS.boostHours * HOUR)} and not ${posts.removed})`;
  const past = (time: SQLWrapper): SQL | undefined =>
    cursor && sql`(${time}, ${posts.id}) < (${cursor[2].toISOString()}::timestamptz, ${cursor[3]}::uuid)`;
  const wanted = query.limit + 1;

  const top =
    part === 'boosted'
      ? await selectPosts(
          reading,
          viewerId,
          and(boosted, past(posts.boostedUntil)),
          posts.boostedUntil,
          wanted,
        )
      : [];
  const unboosted = and(sql`${boosted} is not true`, part === 'newest' ? past(posts.createdAt) : undefined);
  const rest = await selectPosts(reading, viewerId, unboosted, posts.createdAt, wanted - top.length);

  return toPage(
    [...top, ...rest],
    query.limit,
    (record) => {
      const { boostedUntil, createdAt, id: postId } = record.post;
      return boostedUntil && top.includes(record)
        ? [asOf.getTime(), 'boosted', boostedUntil.getTime(), postId]
        : [asOf.getTime(), 'newest', createdAt.getTime(), postId];
    },
    (record) => postOf(record, viewerId, reading.now),
  );
}

export async function readComments(
  { db, now }: Reading,
  viewerId: string,
  post: PostRow,
  query: PageQuery,
): Promise<Page<PostComment>> {
  const paging = oldestFirst(comments.createdAt, comments.id, query);
  const rows = await db
    .select({ comment: comments, profile: profiles })
    .from(comments)
    .innerJoin(profiles, eq(profiles.userId, comments.authorId))
    .where(and(eq(comments.postId, post.id), paging.where, visibleTo(viewerId, comments, now)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ comment }) => [comment.createdAt, comment.id],
    ({ comment, profile }) => commentOf(comment, profile, post, viewerId),
  );
}
