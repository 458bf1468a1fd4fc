import { ApiError } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { and, eq } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { only } from '../../platform/database/queries';
import { digest, newToken } from '../../platform/secrets';
import type { Services } from '../../services';
import { acceptPassword, checkPassword } from '../accounts/credentials';
import { logAction } from './log';
import { endSessions, isOnStaff, startSession } from './sessions';
import { moderators, moderatorSessions, setupCodes } from './tables';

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
    const [moderator] = await reading.db
      .select()
      .from(moderators)
      .where(and(eq(moderators.email, email), isOnStaff));
    const matches = await checkPassword(reading, {
      account: `moderator ${email}`,
      address: request.ip,
      password,
      storedHash: moderator?.passwordHash,
    });
    if (!moderator || !matches) throw new ApiError('wrong_credentials');
    return { token: await startSession(reading, moderator.id), moderator };
  });

  api.handle(consoleRoutes.getModerator, async (_, { caller }) => caller);

  api.handle(consoleRoutes.changePassword, async (reading, { caller, body, request }) => {
    const isCaller = eq(moderators.id, caller.id);
    const matches = await checkPassword(reading, {
      account: `moderator ${caller.email}`,
      address: request.ip,
      password: body.currentPassword,
      storedHash: only(await reading.db.select().from(moderators).where(isCaller)).passwordHash,
    });
    if (!matches)
      throw ApiError.atField('invalid_input', 'currentPassword', 'This is not your current password.');
    const passwordHash = await acceptPassword(body.newPassword, 'newPassword');
    return transact(async (work) => {
      await work.db.update(moderators).set({ passwordHash }).where(isCaller);
      await endSessions(work, caller.id, caller.sessionId);
      await logAction(work, caller, 'change_password');
      return DONE;
    });
  });

  api.write(consoleRoutes.signOut, async ({ db }, { caller }) => {
    await db.delete(moderatorSessions).where(eq(moderatorSessions.id, caller.sessionId));
    return DONE;
  });
}
