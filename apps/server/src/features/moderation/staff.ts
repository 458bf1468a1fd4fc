import { ApiError } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { eq } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { newestFirst } from '../../platform/paging';
import type { Services } from '../../services';
import { acceptPassword } from '../accounts/credentials';
import { logAction } from './log';
import { moderationLog, moderators } from './tables';

export function staffRoutes(api: Api, { transact }: Services): void {
  api.handle(consoleRoutes.listModerators, async ({ db }) => ({
    items: await db.select().from(moderators).orderBy(moderators.createdAt),
  }));

  api.handle(consoleRoutes.addModerator, async (_, { caller, body: { name, email, password } }) => {
    const passwordHash = await acceptPassword(password, 'password');
    return transact(async (work) => {
      const added = await work.db
        .insert(moderators)
        .values({ name, email, passwordHash, createdAt: work.now })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0)
        throw ApiError.atField('email_taken', 'email', 'A moderator with this e-mail already exists.');
      await logAction(work, caller, 'add_moderator', null);
      return DONE;
    });
  });

  api.handle(consoleRoutes.listLog, async ({ db }, { query }) => {
    const { id, at, action, userId, moderatorId } = moderationLog;
    const paging = newestFirst(at, id, query);
    const rows = await db
      .select({ id, at, action, userId, moderator: moderators.name })
      .from(moderationLog)
      .innerJoin(moderators, eq(moderators.id, moderatorId))
      .where(paging.where)
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.page(
      rows,
      (row) => [row.at, row.id],
      (row) => ({ ...row, at: row.at.toISOString() }),
    );
  });
}
