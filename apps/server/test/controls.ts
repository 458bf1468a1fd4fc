import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, routes } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { carryOut } from '../src/admin/orders';
import { users } from '../src/features/accounts/tables';
import { profiles } from '../src/features/profiles/tables';
import { suspensions } from '../src/features/safety/tables';
import { type Decision, decideVerification } from '../src/features/verification/decisions';
import { submissions } from '../src/features/verification/tables';
import { runJobs } from '../src/jobs';
import { type Clock, DAY, shifted } from '../src/platform/clock';
import { found } from '../src/platform/database/queries';
import { announceChange } from '../src/platform/work';
import type { Services } from '../src/services';
import type { Fault } from './world';

/** Runs with real time, and can be pushed ahead of it. */
export class MovableClock implements Clock {
  private aheadBy = 0;

  now() {
    return new Date(Date.now() + this.aheadBy);
  }

  advance(milliseconds: number) {
    this.aheadBy += milliseconds;
  }
}

/** The switchboard: it delays, fails or refuses the calls that a test names, in front of the real routes. */
function addSwitchboard(app: FastifyInstance) {
  let faults: Fault[] = [];
  const losingAnswer = new WeakSet();
  app.post<{ Body: Fault }>('/test/faults', async ({ body }) => faults.push({ times: 1, ...body }));
  app.delete('/test/faults', async () => (faults = []));

  app.addHook('preHandler', async (request) => {
    const fault = faults.find(({ route, userId, times = 0 }) => {
      const { method, path } = routes[route];
      return (
        times > 0 &&
        method === request.method &&
        path === request.routeOptions.url &&
        (!userId || userId === request.caller?.id)
      );
    });
    if (!fault) return;
    fault.times = (fault.times ?? 1) - 1;
    if (fault.delayMs) await sleep(fault.delayMs);
    if (fault.refuse) throw new ApiError(fault.refuse);
    if (fault.fail === 'before') throw new ApiError('server_error');
    if (fault.fail === 'after') losingAnswer.add(request);
  });
  app.addHook('preSerialization', async (request) => {
    if (losingAnswer.delete(request)) throw new ApiError('server_error');
  });
}

/** Shortcuts over HTTP, so that tests in another process can use them too. */
export function addControls(app: FastifyInstance, services: Services, clock: MovableClock) {
  addSwitchboard(app);

  app.post<{ Body: { milliseconds: number } }>('/test/clock', async ({ body }) => {
    clock.advance(body.milliseconds);
    await runJobs(services, 'minute');
    return {};
  });

  app.post<{ Body: { userId: string; recruiter: boolean } }>('/test/approve', async ({ body }) => {
    await services.db
      .update(profiles)
      .set({ verifyStatus: 'approved', isRecruiter: body.recruiter })
      .where(eq(profiles.userId, body.userId));
    return {};
  });

  app.post<{ Body: { userId: string; decision: Decision } }>('/test/decide', async ({ body }) => {
    await services.transact(async (work) => {
      const { id } = found(
        await work.db.select().from(submissions).where(eq(submissions.userId, body.userId)),
        'This worker has sent no documents.',
      );
      await decideVerification(work, id, body.decision);
    });
    return {};
  });

  app.post<{ Body: { userId: string; reason: string } }>('/test/suspend', async ({ body }) => {
    await services.transact(async (work) => {
      await work.db.insert(suspensions).values({ ...body, until: shifted(work.now, 30 * DAY) });
      announceChange(work, [body.userId], 'account');
    });
    return {};
  });

  app.post<{ Body: { email: string } }>('/test/reset-link', async ({ body }) => {
    const output = { progress: () => undefined, write: async () => undefined };
    return {
      printed: await carryOut(services, app.listeningOrigin, { name: 'reset-password', ...body }, output),
    };
  });

  app.post<{ Body: { userId: string } }>('/test/premium', async ({ body }) => {
    await services.db
      .update(users)
      .set({ premiumUntil: shifted(clock.now(), 30 * DAY) })
      .where(eq(users.id, body.userId));
    return {};
  });
}
