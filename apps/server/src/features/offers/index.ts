import { routes } from '@alumni/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { announceChange } from '../../platform/work';
import { findVisibleProfile } from '../profiles/visibility';
import { answerOffer, listOffers, offerRefusal, sendOffer } from './offers';
import {
  answerPosting,
  closeOverduePostings,
  closePosting,
  listPostings,
  postingRefusal,
  publishPosting,
} from './postings';
import { offers, postings } from './tables';
import { obstacleOf } from './view';

export const offering: Feature = {
  routes(api, { config: { timeZone } }) {
    api.write(
      routes.sendOffer,
      (work, { caller, body }) => sendOffer(work, caller, body, timeZone),
      ({ id }) => ({ type: 'offer', id }),
    );
    api.handle(routes.getOfferObstacle, async (reading, { caller, params }) => {
      const other = await findVisibleProfile(reading, caller.id, params.id);
      return obstacleOf(await offerRefusal(reading, caller, other, timeZone));
    });
    api.handle(routes.listOffers, (reading, { caller, query }) => listOffers(reading, caller.id, query));
    api.write(routes.acceptOffer, (work, { caller, params }) =>
      answerOffer(work, caller, params.id, 'accepted'),
    );
    api.write(routes.declineOffer, (work, { caller, params }) =>
      answerOffer(work, caller, params.id, 'declined'),
    );

    api.write(
      routes.publishPosting,
      (work, { caller, body }) => publishPosting(work, caller, body, timeZone),
      ({ id }) => ({ type: 'posting', id }),
    );
    api.handle(routes.getPostingObstacle, async (reading, { caller }) =>
      obstacleOf(await postingRefusal(reading, caller, timeZone)),
    );
    api.handle(routes.listPostings, (reading, { caller, query }) =>
      listPostings(reading, caller.id, query, timeZone),
    );
    api.write(routes.acceptPosting, (work, { caller, params }) =>
      answerPosting(work, caller, params.id, 'accepted', timeZone),
    );
    api.write(routes.declinePosting, (work, { caller, params }) =>
      answerPosting(work, caller, params.id, 'declined', timeZone),
    );
    api.write(routes.closePosting, (work, { caller, params }) =>
      closePosting(work, caller, params.id, timeZone),
    );
  },

  jobs: [
    {
      name: 'close overdue postings',
      every: 'night',
      run: ({ transact, config }) => transact((work) => closeOverduePostings(work, config.timeZone)),
    },
  ],

  // A block does not stand in the way of a report: the reporter may have blocked the author first.
  reportables: {
    offer: {
      async find({ db }, id, reporterId) {
        const [offer] = await db
          .select()
          .from(offers)
          .where(and(eq(offers.id, id), eq(offers.toId, reporterId), not(offers.removed)));
        return offer && { authorId: offer.fromId, text: `${offer.title}\n${offer.body}` };
      },
      async setRemoved(work, id, removed) {
        const [offer] = await work.db.update(offers).set({ removed }).where(eq(offers.id, id)).returning();
        if (offer) announceChange(work, [offer.fromId, offer.toId], 'offers');
      },
    },
    posting: {
      async find({ db }, id) {
        const [posting] = await db
          .select()
          .from(postings)
          .where(and(eq(postings.id, id), not(postings.removed)));
        return posting && { authorId: posting.recruiterId, text: `${posting.title}\n${posting.body}` };
      },
      async setRemoved(work, id, removed) {
        await work.db.update(postings).set({ removed }).where(eq(postings.id, id));
        announceChange(work, 'everyone', 'offers');
      },
    },
  },
};
