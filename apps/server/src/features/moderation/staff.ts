import { ApiError } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { and, eq, not } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import { oldestFirst } from '../../platform/paging';
import type { Services } from '../../services';
import { acceptPassword } from '../accounts/credentials';
import { logAction } from './log';
import { endSessions, isOnStaff } from './sessions';
import { moderators } from './tables';

export function staffRoutes(api: Api, { transact }: Services): void {
  api.handle(consoleRoutes.listModerators, async ({ db }, { query }) => {
    const paging = oldestFirst(moderators.createdAt, moderators.id, query);
    return paging.page(
      await db
        .select()
        .from(moderators)
        .where(paging.where)
        .orderBy(...paging.orderBy)
        .limit(paging.limit),
      ({ createdAt, id }) => [createdAt, id],
      ({ id, name, email, createdAt, shutOutAt }) => ({
        id,
        name,
        email,
        createdAt: createdAt.toISOString(),
        shutOutAt: shutOutAt?.toISOString() ?? null,
      }),
    );
  });

  api.handle(consoleRoutes.addModerator, async (_, { caller, body: { name, email, password } }) => {
    const passwordHash = await acceptPassword(password, 'password');
    return transact(async (work) => {
      const [added] = await work.db
        .insert(moderators)
        .values({ name, email, passwordHash, createdAt: work.now })
        .onConflictDoUpdate({
          target: moderators.email,
          set: { name, passwordHash, shutOutAt: null },
          setWhere: not(isOnStaff),
        })
        .returning();
      if (!added)
        throw ApiError.atField('email_taken', 'email', 'A moderator with this e-mail already exists.');
      await logAction(work, caller, 'add_moderator', { colleagueId: added.id });
      return DONE;
    });
  });

  api.write(consoleRoutes.shutOutModerator, async (work, { caller, params }) => {
    if (params.id === caller.id)
      throw new ApiError('not_allowed', { message: 'Ask another moderator to shut you out.' });
    // Two who shut each other out take turns here, so that one of them always remains.
    const staff = await work.db
      .select()
      .from(moderators)
      .where(isOnStaff)
      .orderBy(moderators.id)
      .for('no key update');
    if (!staff.some(({ id }) => id === caller.id)) throw new ApiError('signed_out');
    found(
      await work.db
        .update(moderators)
        .set({ shutOutAt: work.now })
        .where(and(eq(moderators.id, params.id), isOnStaff))
        .returning(),
      'This moderator has already been shut out.',
    );
    await endSessions(work, params.id);
    await logAction(work, caller, 'shut_out', { colleagueId: params.id });
    return DONE;
  });
}
