import { ApiError } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { eq } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { HOUR, shifted } from '../../platform/clock';
import { only } from '../../platform/database/queries';
import { digest, newToken } from '../../platform/secrets';
import type { Reading } from '../../platform/work';
import type { Services } from '../../services';
import { acceptPassword, checkPassword } from '../accounts/credentials';
import { moderators, moderatorSessions, setupCodes } from './tables';

const SESSION_LIFE = 12 * HOUR;

async function startSession({ db, now }: Reading, moderatorId: string): Promise<string> {
  const token = newToken();
  await db
    .insert(moderatorSessions)
    .values({ moderatorId, tokenDigest: digest(token), endsAt: shifted(now, SESSION_LIFE) });
  return token;
}

/** Null once a moderator exists. The code rides in the fragment, which no server or proxy logs. */
export async function firstModeratorLink({ db }: Services, origin: string): Promise<string | null> {
  if (await db.$count(moderators)) return null;
  const code = newToken();
  await db.insert(setupCodes).values({ codeDigest: digest(code) });
  return `Create the first moderator with this one-time link:\n  ${origin}/console/setup#${code}`;
}

export function signInRoutes(api: Api, { transact }: Services): void {
  api.handle(consoleRoutes.createFirstModerator, async (_, { body: { code, name, email, password } }) => {
    const passwordHash = await acceptPassword(password, 'password');
    return transact(async (work) => {
      // Taking every code makes two set-ups at once take turns. A refusal rolls it back.
      const codes = await work.db.delete(setupCodes).returning();
      if (
        !codes.some(({ codeDigest }) => codeDigest === digest(code)) ||
        (await work.db.$count(moderators))
      ) {
        throw new ApiError('not_allowed', {
          message: 'This link has been used or is not valid. Sign in instead.',
        });
      }
      const moderator = only(
        await work.db
          .insert(moderators)
          .values({ name, email, passwordHash, createdAt: work.now })
          .returning(),
      );
      return { token: await startSession(work, moderator.id), moderator };
    });
  });

  api.handle(consoleRoutes.signIn, async (reading, { body: { email, password }, request }) => {
    const [moderator] = await reading.db.select().from(moderators).where(eq(moderators.email, email));
    const matches = await checkPassword(reading, {
      account: `moderator ${email}`,
      address: request.ip,
      password,
      storedHash: moderator?.passwordHash,
    });
    if (!moderator || !matches) throw new ApiError('wrong_credentials');
    return { token: await startSession(reading, moderator.id), moderator };
  });

  api.write(consoleRoutes.signOut, async ({ db }, { caller }) => {
    await db.delete(moderatorSessions).where(eq(moderatorSessions.id, caller.sessionId));
    return DONE;
  });
}
