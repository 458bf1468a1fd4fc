import { and, eq, gt } from 'drizzle-orm';
import { digest } from '../../platform/secrets';
import type { Reading } from '../../platform/work';
import { moderators, moderatorSessions } from './tables';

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
    .where(and(eq(moderatorSessions.tokenDigest, digest(token)), gt(moderatorSessions.endsAt, now)));
  return moderator;
}
