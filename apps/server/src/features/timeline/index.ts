import { routes } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature, Reportable } from '../../feature';
import { announceChange } from '../../platform/work';
import { findPost, readComments, readFeed } from './reading';
import { comments, posts, type WritingTable } from './tables';
import { postOf } from './view';
import { boostPost, createComment, createPost, deleteOwn } from './writing';

/** Blocks play no part: reporting outlasts one, and an answer that depended on one would point to the author. */
function reportableIn(table: WritingTable): Reportable {
  return {
    async find({ db }, id) {
      const [writing] = await db
        .select({ authorId: table.authorId, text: table.text })
        .from(table)
        .where(and(eq(table.id, id), eq(table.removed, false)));
      return writing;
    },
    async setRemoved(work, id, removed) {
      await work.db.update(table).set({ removed }).where(eq(table.id, id));
      announceChange(work, 'everyone', 'timeline');
    },
  };
}

export const timeline: Feature = {
  routes(api) {
    api.handle(routes.listPosts, (reading, { caller, query }) => readFeed(reading, caller.id, query));

    api.handle(routes.getPost, async (reading, { caller, params }) =>
      postOf(await findPost(reading, caller.id, params.id), caller.id, reading.now),
    );

    api.handle(routes.listComments, async (reading, { caller, params, query }) => {
      const { post } = await findPost(reading, caller.id, params.id);
      return readComments(reading, caller.id, post, query);
    });

    api.write(
      routes.createPost,
      (work, { caller, body }) => createPost(work, caller, body),
      ({ id }) => ({ type: 'post', id }),
    );

    api.write(
      routes.createComment,
      (work, { caller, params, body }) => createComment(work, caller, params.id, body),
      ({ id }) => ({ type: 'comment', id }),
    );

    api.write(routes.boostPost, (work, { caller, params, body }) =>
      boostPost(work, caller.id, params.id, body.clientId),
    );

    api.write(routes.deletePost, (work, { caller, params }) => deleteOwn(work, posts, caller.id, params.id));

    api.write(routes.deleteComment, (work, { caller, params }) =>
      deleteOwn(work, comments, caller.id, params.id),
    );
  },

  reportables: { post: reportableIn(posts), comment: reportableIn(comments) },
};
