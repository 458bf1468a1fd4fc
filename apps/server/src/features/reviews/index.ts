import { ApiError, type Review, routes, type Visit } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DONE } from '../../http/api';
import { only } from '../../platform/database/queries';
import { newestFirst } from '../../platform/paging';
import { announceChange, type Work } from '../../platform/work';
import { refreshReputation } from '../profiles/reputation';
import { profiles } from '../profiles/tables';
import { findVisibleProfile } from '../profiles/visibility';
import { fileReport } from '../safety/reporting';
import { messages } from '../threads/tables';
import { changeMessages } from '../threads/writing';
import { lockVisit } from '../visits/change';
import { type ReviewRow, reviews } from './tables';

function reviewOf({ id, stars, comment, removed, createdAt }: ReviewRow, studentInitials: string): Review {
  return {
    id,
    studentInitials,
    removed,
    stars: removed ? null : stars,
    comment: removed ? '' : comment,
    createdAt: createdAt.toISOString(),
  };
}

/** A block does not stand in the way: a visit that took place can always be reviewed. */
async function lockCompletedVisit(work: Work, id: string, studentId: string): Promise<Visit> {
  const visit = await lockVisit(work, id, studentId);
  if (visit.studentId !== studentId)
    throw new ApiError('not_allowed', { message: 'Only the student reviews a visit.' });
  if (visit.state !== 'completed')
    throw new ApiError('wrong_state', { message: 'A visit can be reviewed once it is completed.' });
  return visit;
}

export const reviewing: Feature = {
  routes(api, { reportables }) {
    api.write(
      routes.reviewVisit,
      async (work, { caller, params, body }) => {
        const {
          id: visitId,
          studentId,
          workerId,
          messageId,
        } = await lockCompletedVisit(work, params.id, caller.id);
        const [earlier] = await work.db.select().from(reviews).where(eq(reviews.visitId, visitId));
        if (earlier && earlier.clientId !== body.clientId) throw new ApiError('already_reviewed');
        if (earlier) return reviewOf(earlier, caller.profile.initials);

        const review = only(
          await work.db
            .insert(reviews)
            .values({ ...body, visitId, studentId, workerId, createdAt: work.now })
            .returning(),
        );
        await refreshReputation(work, workerId);
        await changeMessages(work, eq(messages.id, messageId));
        announceChange(work, [studentId, workerId], 'people', 'account');
        return reviewOf(review, caller.profile.initials);
      },
      ({ id }) => ({ type: 'review', id }),
    );

    api.write(routes.answerConduct, async (work, { caller, params, body }) => {
      const visit = await lockCompletedVisit(work, params.id, caller.id);
      if (body.keptRules) return DONE;
      await fileReport(work, reportables, {
        reporterId: caller.id,
        target: { type: 'user', id: visit.workerId },
        rule: 'unsafe_meeting',
        reason: `A completed visit did not keep to the rules. ${body.details}`.trim(),
        clientId: `visit:${visit.id}`,
      });
      return DONE;
    });

    api.handle(routes.listReviews, async (reading, { caller, params, query }) => {
      const worker = await findVisibleProfile(reading, caller.id, params.id);
      const paging = newestFirst(reviews.createdAt, reviews.id, query);
      const rows = await reading.db
        .select({ review: reviews, initials: profiles.initials })
        .from(reviews)
        .innerJoin(profiles, eq(profiles.userId, reviews.studentId))
        .where(and(eq(reviews.workerId, worker.userId), paging.where))
        .orderBy(...paging.orderBy)
        .limit(paging.limit);
      return paging.page(
        rows,
        ({ review }) => [review.createdAt, review.id],
        ({ review, initials }) => reviewOf(review, initials),
      );
    });
  },

  reportables: {
    review: {
      async find({ db }, id) {
        const [review] = await db
          .select()
          .from(reviews)
          .where(and(eq(reviews.id, id), eq(reviews.removed, false)));
        return review && { authorId: review.studentId, text: review.comment };
      },
      async setRemoved(work, id, removed) {
        const [review] = await work.db.update(reviews).set({ removed }).where(eq(reviews.id, id)).returning();
        if (!review) return;
        await refreshReputation(work, review.workerId);
        announceChange(work, 'everyone', 'people');
      },
    },
  },
};
