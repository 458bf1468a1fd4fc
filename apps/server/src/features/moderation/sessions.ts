import { and, eq, gt, isNull, lte, ne } from 'drizzle-orm';
import { HOUR, shifted } from '../../platform/clock';
import { digest, newToken } from '../../platform/secrets';
import type { Reading } from '../../platform/work';
import { moderators, moderatorSessions } from './tables';

const SESSION_LIFE = 12 * HOUR;

export const isOnStaff = isNull(moderators.shutOutAt);

export interface Moderator {
  id: string;
  email: string;
  name: string;
  sessionId: string;
}

export async function findModerator({ db, now }: Reading, token: string): Promise<Moderator | undefined> {
  const [moderator] = await db
    .select({
      id: moderators.id,
      email: moderators.email,
      name: moderators.name,
      sessionId: moderatorSessions.id,
    })
    .from(moderatorSessions)
    .innerJoin(moderators, eq(moderators.id, moderatorSessions.moderatorId))
    .where(
      and(eq(moderatorSessions.tokenDigest, digest(token)), gt(moderatorSessions.endsAt, now), isOnStaff),
    );
  return moderator;
}

export async function startSession({ db, now }: Reading, moderatorId: string): Promise<string> {
  const token = newToken();
  await db.delete(moderatorSessions).where(lte(moderatorSessions.endsAt, now));
  await db
    .insert(moderatorSessions)
    .values({ moderatorId, tokenDigest: digest(token), endsAt: shifted(now, SESSION_LIFE) });
  return token;
}

export async function endSessions({ db }: Reading, moderatorId: string, keptId?: string): Promise<void> {
  await db
    .delete(moderatorSessions)
    .where(
      and(
        eq(moderatorSessions.moderatorId, moderatorId),
        keptId ? ne(moderatorSessions.id, keptId) : undefined,
      ),
    );
}
