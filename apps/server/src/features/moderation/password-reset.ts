import { and, eq } from 'drizzle-orm';
import { hashPassword, newToken } from '../../platform/secrets';
import type { Transact } from '../../platform/work';
import { endSessions, isOnStaff } from './sessions';
import { moderators } from './tables';

/** For a moderator with no colleague to let them back in. Null if nobody on the staff has this e-mail. */
export async function resetModeratorPassword(transact: Transact, email: string): Promise<string | null> {
  const password = newToken();
  const passwordHash = await hashPassword(password);
  return transact(async (work) => {
    const [moderator] = await work.db
      .update(moderators)
      .set({ passwordHash })
      .where(and(eq(moderators.email, email), isOnStaff))
      .returning();
    if (!moderator) return null;
    await endSessions(work, moderator.id);
    return password;
  });
}
