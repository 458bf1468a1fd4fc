import { routes } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { only } from '../../platform/database/queries';
import { awaitingAnswerFrom } from '../offers/offers';
import { offers } from '../offers/tables';
import { receivedBy } from '../requests/listing';
import { talkRequests } from '../requests/tables';
import { hasMember } from '../threads/membership';
import { unreadCount } from '../threads/reading';
import { threads } from '../threads/tables';

export const inbox: Feature = {
  routes(api) {
    api.handle(routes.getInbox, async ({ db, now }, { caller }) =>
      only(
        await db
          .select({
            unreadMessages: sql`coalesce(sum(${unreadCount(caller.id)}), 0)`.mapWith(Number),
            pendingRequests: db.$count(talkRequests, receivedBy(caller.id, now)),
            openOffers: db.$count(offers, awaitingAnswerFrom(caller.id, now)),
          })
          .from(threads)
          .where(hasMember(caller.id)),
      ),
    );
  },
};
