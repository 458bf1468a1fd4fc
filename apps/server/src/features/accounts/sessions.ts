import { CLOSE_CODES, LIMITS, type Suspension } from '@alumni/contract';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import { builtOnce } from '../../platform/database/prepared';
import { digest, newToken } from '../../platform/secrets';
import type { Reading, Work } from '../../platform/work';
import { type ProfileRow, profiles } from '../profiles/tables';
import { suspensions } from '../safety/tables';
import { sessions, type UserRow, users } from './tables';

export interface Caller {
  id: string;
  user: UserRow;
  profile: ProfileRow | null;
  suspension: Suspension | null;
  sessionId: string;
  sessionEndsAt: Date;
}

/** A caller who has set up their profile. */
export interface Member extends Caller {
  profile: ProfileRow;
}

const callerByToken = builtOnce((db) => {
  const now = sql.placeholder('now');
  return db
    .select({
      sessionId: sessions.id,
      sessionEndsAt: sessions.endsAt,
      user: users,
      profile: profiles,
      suspension: suspensions,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(suspensions, and(eq(suspensions.userId, users.id), gt(suspensions.until, now)))
    .where(and(eq(sessions.tokenDigest, sql.placeholder('tokenDigest')), gt(sessions.endsAt, now)))
    .prepare('caller_by_token');
});

/** Never cached, so that a sign-out or suspension on any process holds from the very next call. */
export async function findCaller({ db, now }: Reading, token: string): Promise<Caller | undefined> {
  const [row] = await callerByToken(db).execute({ tokenDigest: digest(token), now });
  if (!row) return undefined;
  const suspension = row.suspension && {
    reason: row.suspension.reason,
    until: row.suspension.until.toISOString(),
  };
  return { ...row, id: row.user.id, suspension };
}

export async function startSession({ db, now }: Work, userId: string): Promise<string> {
  const token = newToken();
  await db
    .insert(sessions)
    .values({ userId, tokenDigest: digest(token), endsAt: shifted(now, LIMITS.sessionDays * DAY) });
  return token;
}

export async function endSession(work: Work, { id, sessionId }: Caller): Promise<void> {
  await work.db.delete(sessions).where(eq(sessions.id, sessionId));
  work.announce({ kind: 'disconnect', userId: id, code: CLOSE_CODES.signedOut, onlySession: sessionId });
}

export async function endAllSessions(work: Work, userId: string, exceptSession?: string): Promise<void> {
  await work.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), exceptSession ? ne(sessions.id, exceptSession) : undefined));
  work.announce({ kind: 'disconnect', userId, code: CLOSE_CODES.signedOut, exceptSession });
}
