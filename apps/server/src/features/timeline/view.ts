import type { Post, PostComment, Writing } from '@alumni/contract';
import type { ProfileRow } from '../profiles/tables';
import { personOf } from '../profiles/view';
import type { CommentRow, PostRow } from './tables';

export interface PostRecord {
  post: PostRow;
  profile: ProfileRow;
  commentCount: number;
}

function writingOf(row: PostRow | CommentRow, profile: ProfileRow, viewerId: string): Writing {
  return {
    id: row.id,
    author: row.underInitials === null ? personOf(profile) : null,
    initials: row.underInitials ?? profile.initials,
    mine: row.authorId === viewerId,
    text: row.removed ? '' : row.text,
    removed: row.removed,
    createdAt: row.createdAt.toISOString(),
  };
}

export function runningBoost({ boostedUntil, removed }: PostRow, now: Date): Date | null {
  return !removed && boostedUntil !== null && boostedUntil > now ? boostedUntil : null;
}

export function postOf({ post, profile, commentCount }: PostRecord, viewerId: string, now: Date): Post {
  return {
    ...writingOf(post, profile, viewerId),
    showInitials: post.underInitials !== null,
    commentCount,
    boostedUntil: runningBoost(post, now)?.toISOString() ?? null,
  };
}

export function commentOf(
  comment: CommentRow,
  profile: ProfileRow,
  post: PostRow,
  viewerId: string,
): PostComment {
  return {
    ...writingOf(comment, profile, viewerId),
    postId: post.id,
    byAsker: comment.authorId === post.authorId,
  };
}
