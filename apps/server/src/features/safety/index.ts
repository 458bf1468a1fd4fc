import { routes } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DONE } from '../../http/api';
import { newestFirst } from '../../platform/paging';
import { profiles } from '../profiles/tables';
import { shownName } from '../profiles/view';
import { block, unblock } from './blocking';
import { fileReport } from './reporting';
import { cardsHeldBy } from './standing';
import { blocks, yellowCards } from './tables';

export const safety: Feature = {
  routes(api, { reportables }) {
    api.write(
      routes.report,
      async (work, { caller, body: { targetType, targetId, rule = null, reason, clientId } }) => {
        await fileReport(work, reportables, {
          reporterId: caller.id,
          target: { type: targetType, id: targetId },
          rule,
          reason,
          clientId,
        });
        return DONE;
      },
    );

    api.write(routes.block, async (work, { caller, params }) => {
      await block(work, caller.id, params.id);
      return DONE;
    });

    api.write(routes.unblock, async (work, { caller, params }) => {
      await unblock(work, caller.id, params.id);
      return DONE;
    });

    api.handle(routes.listBlocks, async ({ db }, { caller, query }) => {
      const paging = newestFirst(blocks.createdAt, blocks.blockedId, query);
      const rows = await db
        .select({ at: blocks.createdAt, profile: profiles })
        .from(blocks)
        .innerJoin(profiles, eq(profiles.userId, blocks.blockedId))
        .where(and(eq(blocks.blockerId, caller.id), paging.where))
        .orderBy(...paging.orderBy)
        .limit(paging.limit);
      return paging.page(
        rows,
        ({ at, profile }) => [at, profile.userId],
        ({ at, profile }) => ({
          id: profile.userId,
          name: shownName(profile),
          initials: profile.initials,
          blockedAt: at.toISOString(),
        }),
      );
    });

    api.handle(routes.listYellowCards, async ({ db }, { caller, query }) => {
      const paging = newestFirst(yellowCards.createdAt, yellowCards.id, query);
      const rows = await db
        .select()
        .from(yellowCards)
        .where(and(cardsHeldBy(caller.id), paging.where))
        .orderBy(...paging.orderBy)
        .limit(paging.limit);
      return paging.page(
        rows,
        (card) => [card.createdAt, card.id],
        ({ id, reason, createdAt }) => ({ id, reason, createdAt: createdAt.toISOString() }),
      );
    });
  },
};
