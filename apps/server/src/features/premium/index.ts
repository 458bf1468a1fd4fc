import { demoRoutes, routes } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { newestFirst } from '../../platform/paging';
import { cancel, renewAllDue, renewEarly, settleRenewals, subscribe, subscriptionOf } from './subscription';
import { pointLedger } from './tables';

export const premium: Feature = {
  routes(api, { config }) {
    api.handle(routes.getSubscription, (reading, { caller }) => subscriptionOf(reading, caller.id, config));

    for (const [route, change] of [
      [routes.subscribe, subscribe],
      [routes.restoreSubscription, settleRenewals],
      [routes.cancelSubscription, cancel],
    ] as const) {
      api.write(route, async (work, { caller }) => {
        await change(work, caller.id, config);
        return subscriptionOf(work, caller.id, config);
      });
    }

    if (config.demo) {
      api.write(demoRoutes.renewEarly, async (work, { caller, body }) => {
        await renewEarly(work, caller.id, new Date(body.due), config);
        return subscriptionOf(work, caller.id, config);
      });
    }

    api.handle(routes.listPoints, async ({ db }, { caller, query }) => {
      const paging = newestFirst(pointLedger.at, pointLedger.id, query);
      const rows = await db
        .select()
        .from(pointLedger)
        .where(and(eq(pointLedger.userId, caller.id), paging.where))
        .orderBy(...paging.orderBy)
        .limit(paging.limit);
      return paging.page(
        rows,
        ({ at, id }) => [at, id],
        ({ id, delta, reason, at }) => ({ id, delta, reason, at: at.toISOString() }),
      );
    });
  },

  jobs: [{ name: 'renew subscriptions', every: 'minute', run: renewAllDue }],
};
