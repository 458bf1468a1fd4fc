import { LIMITS, type Page, type PageQuery } from '@alumni/contract';
import { type CaseSummary, consoleRoutes } from '@alumni/contract/console';
import { and, eq } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { newestFirst } from '../../platform/paging';
import type { Services } from '../../services';
import { users } from '../accounts/tables';
import { profiles } from '../profiles/tables';
import { ownProfileOf } from '../profiles/view';
import { cases, suspensions } from '../safety/tables';
import { loadCases } from './case-view';
import { isRepeat, logAction } from './log';
import { cardsOf, liftSuspension, penalise, suspensionOf, undoCard } from './penalties';
import { lookUpUsers } from './user-lookup';

async function casesAbout(db: Db, userId: string, query: PageQuery): Promise<Page<CaseSummary>> {
  const paging = newestFirst(cases.openedAt, cases.id, query);
  return paging.page(
    await loadCases(db, { ...paging, where: and(eq(cases.authorId, userId), paging.where) }),
    ({ openedAt, id }) => [new Date(openedAt), id],
    (summary) => summary,
  );
}

export function userRoutes(api: Api, { files }: Services): void {
  api.handle(consoleRoutes.findUsers, async (reading, { caller, query }) => {
    await logAction(reading, caller, 'find_users');
    return lookUpUsers(reading, query);
  });

  api.handle(consoleRoutes.getUser, async (reading, { caller, params: { id } }) => {
    const { db, now } = reading;
    const { users: user, profiles: profile } = found(
      await db.select().from(users).leftJoin(profiles, eq(profiles.userId, users.id)).where(eq(users.id, id)),
      'This account has been deleted.',
    );
    await logAction(reading, caller, 'open_user', { userId: id });
    const [suspension] = await db.select().from(suspensions).where(suspensionOf(id, now));
    return {
      id,
      email: user.email,
      name: profile?.displayName ?? null,
      joinedAt: user.createdAt.toISOString(),
      profile: profile && ownProfileOf(profile),
      suspension: suspension ? { reason: suspension.reason, until: suspension.until.toISOString() } : null,
      cards: (await cardsOf(reading, id)).map((card) => ({
        ...card,
        createdAt: card.createdAt.toISOString(),
      })),
      cases: (await casesAbout(db, id, { limit: LIMITS.pageSize })).items,
    };
  });

  api.handle(consoleRoutes.listUserCases, ({ db }, { params, query }) => casesAbout(db, params.id, query));

  api.write(consoleRoutes.penalise, async (work, { caller, params, body }) => {
    if (!(await isRepeat(work, caller, body.clientId)))
      await penalise(work, files, caller, { userId: params.id, ...body });
    return DONE;
  });

  api.write(consoleRoutes.liftSuspension, async (work, { caller, params }) => {
    await liftSuspension(work, caller, params.id);
    return DONE;
  });

  api.write(consoleRoutes.undoCard, async (work, { caller, params }) => {
    await undoCard(work, caller, params.id);
    return DONE;
  });
}
