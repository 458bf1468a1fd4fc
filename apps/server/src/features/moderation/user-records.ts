import { LIMITS } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import type { Services } from '../../services';
import { users } from '../accounts/tables';
import { profiles } from '../profiles/tables';
import { cardsHeldBy } from '../safety/standing';
import { cases, suspensions, yellowCards } from '../safety/tables';
import { summaryOf } from './case-queue';
import { logAction } from './log';
import { liftSuspension, penalise, undoCard } from './penalties';

const identity = { id: users.id, email: users.email, name: profiles.displayName };
const withProfile = eq(profiles.userId, users.id);

export function userRoutes(api: Api, { files }: Services): void {
  api.handle(consoleRoutes.findUsers, async ({ db }, { query }) => {
    const holdsText = sql`strpos(lower(concat(${users.email}, ' ', ${profiles.displayName})), lower(${query.text})) > 0`;
    return {
      items: await db
        .select(identity)
        .from(users)
        .leftJoin(profiles, withProfile)
        .where(holdsText)
        .orderBy(users.email)
        .limit(LIMITS.maxPageSize),
    };
  });

  api.handle(consoleRoutes.getUser, async (reading, { caller, params: { id } }) => {
    const { db, now } = reading;
    const user = found(
      await db.select(identity).from(users).leftJoin(profiles, withProfile).where(eq(users.id, id)),
      'This account has been deleted.',
    );
    await logAction(reading, caller, 'open_user', id);
    const [suspension] = await db
      .select()
      .from(suspensions)
      .where(and(eq(suspensions.userId, id), gt(suspensions.until, now)));
    const cards = await db
      .select()
      .from(yellowCards)
      .where(cardsHeldBy(id))
      .orderBy(desc(yellowCards.createdAt));
    return {
      ...user,
      suspension: suspension ? { reason: suspension.reason, until: suspension.until.toISOString() } : null,
      cards: cards.map((card) => ({ ...card, createdAt: card.createdAt.toISOString() })),
      cases: (
        await db
          .select()
          .from(cases)
          .where(eq(cases.authorId, id))
          .orderBy(desc(cases.openedAt))
          .limit(LIMITS.pageSize)
      ).map(summaryOf),
    };
  });

  api.write(consoleRoutes.penalise, async (work, { caller, params, body }) => {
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
