import { z } from 'zod';
import { byId, clientId, done, instant, pageOf, pageQuery } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { userText } from '../core/text';
import { personSchema } from './profiles';

/** Comments are counted no further than this. */
export const MOST_COMMENTS_COUNTED = 100;

export const postInput = z.object({
  text: userText('post', { label: 'your question', max: LIMITS.post }),
  showInitials: z.boolean('Use true or false.').default(false),
  clientId,
});

export const commentInput = z.object({
  text: userText('comment', { label: 'your comment', max: LIMITS.comment }),
  clientId,
});

const writingSchema = z.object({
  id: z.string(),
  /** Null under initials, even for the author. */
  author: personSchema.nullable(),
  initials: z.string(),
  mine: z.boolean(),
  /** Empty once removed. */
  text: z.string(),
  removed: z.boolean(),
  createdAt: instant,
});
/** What a post and a comment have in common. */
export type Writing = z.infer<typeof writingSchema>;

export const postSchema = writingSchema.extend({
  showInitials: z.boolean(),
  /** Of the comments that the caller can see. */
  commentCount: z.int(),
  /** Null unless a boost is running. */
  boostedUntil: instant.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = writingSchema.extend({
  postId: z.string(),
  /** Written by the post's author. */
  byAsker: z.boolean(),
});
export type PostComment = z.infer<typeof commentSchema>;

export const timelineRoutes = {
  listPosts: {
    method: 'GET',
    path: '/api/posts',
    summary: 'The timeline: boosted questions, then the newest',
    query: pageQuery,
    response: pageOf(postSchema),
  },
  createPost: {
    method: 'POST',
    path: '/api/posts',
    access: 'participant',
    summary: 'Ask a public question, by name or under initials',
    body: postInput,
    response: postSchema,
  },
  getPost: {
    method: 'GET',
    path: '/api/posts/:id',
    summary: 'One question',
    params: byId,
    response: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/api/posts/:id',
    summary: 'Delete the caller’s own question, with its comments',
    params: byId,
    response: done,
  },
  boostPost: {
    method: 'POST',
    path: '/api/posts/:id/boost',
    access: 'participant',
    summary: `Spend ${LIMITS.boostPoints} points to keep the caller’s question at the top for ${LIMITS.boostHours} hours`,
    params: byId,
    body: z.object({ clientId }),
    response: postSchema,
  },
  listComments: {
    method: 'GET',
    path: '/api/posts/:id/comments',
    summary: 'A question’s comments, oldest first',
    params: byId,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  createComment: {
    method: 'POST',
    path: '/api/posts/:id/comments',
    access: 'participant',
    summary: 'Comment on a question. One who asked under initials comments on it under initials',
    params: byId,
    body: commentInput,
    response: commentSchema,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/api/comments/:id',
    summary: 'Delete the caller’s own comment',
    params: byId,
    response: done,
  },
} as const satisfies RouteTable;
