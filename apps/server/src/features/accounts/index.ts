import { type Account, ApiError, routes } from '@alumni/contract';
import { eq, lte, sql } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DONE } from '../../http/api';
import { only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import type { Services } from '../../services';
import { acceptPassword, checkPassword } from './credentials';
import { eraseAccount } from './erasure';
import { lockUsers } from './locks';
import { redeemResetCode, setPassword } from './password-reset';
import { endSession, findCaller, startSession } from './sessions';
import { passwordResets, sessions, signInAttempts, users } from './tables';
import { accountOf } from './view';

async function signIn(work: Work, userId: string): Promise<{ token: string; account: Account }> {
  const token = await startSession(work, userId);
  const caller = await findCaller(work, token);
  if (!caller) throw new ApiError('signed_out');
  return { token, account: await accountOf(work, caller) };
}

export const accounts: Feature = {
  routes(api, { config, files, transact }) {
    api.handle(routes.health, async ({ db }) => {
      await db.execute(sql`select 1`);
      return DONE;
    });

    api.handle(routes.getServiceInfo, async ({ now }) => {
      const { timeZone, operatorContact, billingEnabled, demo } = config;
      return { timeZone, operatorContact, billingEnabled, demo, now: now.toISOString() };
    });

    api.handle(routes.register, async (_, { body }) => {
      const passwordHash = await acceptPassword(body.password, 'password');
      return transact(async (work) => {
        const [user] = await work.db
          .insert(users)
          .values({ email: body.email, passwordHash, createdAt: work.now })
          .onConflictDoNothing()
          .returning();
        if (!user) throw ApiError.atField('email_taken', 'email');
        return signIn(work, user.id);
      });
    });

    api.handle(routes.login, async (reading, { body: { email, password }, request }) => {
      const [user] = await reading.db.select().from(users).where(eq(users.email, email));
      const matches = await checkPassword(reading, {
        account: email,
        address: request.ip,
        password,
        storedHash: user?.passwordHash,
      });
      if (!user || !matches) throw new ApiError('wrong_credentials');
      return transact(async (work) => {
        // A password changed during the check must not leave a session made with the old one.
        const [current] = await lockUsers(work, user.id);
        if (current.passwordHash !== user.passwordHash) throw new ApiError('wrong_credentials');
        return signIn(work, user.id);
      });
    });

    api.write(routes.logout, async (work, { caller }) => {
      await endSession(work, caller);
      return DONE;
    });

    api.handle(routes.changePassword, async (reading, { caller, body, request }) => {
      const { email, passwordHash } = caller.user;
      if (
        !(await checkPassword(reading, {
          account: email,
          address: request.ip,
          password: body.currentPassword,
          storedHash: passwordHash,
        }))
      ) {
        throw ApiError.atField('invalid_input', 'currentPassword', 'This is not your current password.');
      }
      const newHash = await acceptPassword(body.newPassword, 'newPassword');
      await transact((work) => setPassword(work, caller.id, newHash, caller.sessionId));
      return DONE;
    });

    api.handle(routes.resetPassword, async (_, { body }) => {
      const newHash = await acceptPassword(body.newPassword, 'newPassword');
      return transact(async (work) => {
        const userId = await redeemResetCode(work, body.code);
        await setPassword(work, userId, newHash);
        return signIn(work, userId);
      });
    });

    api.handle(routes.getAccount, (reading, { caller }) => accountOf(reading, caller));

    api.write(routes.updateSettings, async (work, { caller, body }) => {
      const [{ paused, snsSharePermitted }] = await lockUsers(work, caller.id);
      const user = only(
        await work.db
          .update(users)
          .set({ paused, snsSharePermitted, ...body })
          .where(eq(users.id, caller.id))
          .returning(),
      );
      return accountOf(work, { ...caller, user });
    });

    api.write(routes.deleteAccount, async (work, { caller }) => {
      await eraseAccount(work, files, caller.id);
      return DONE;
    });
  },

  jobs: [
    {
      name: 'forget lapsed sessions, resets and attempts',
      every: 'night',
      run: async ({ db, clock }: Services): Promise<void> => {
        for (const table of [sessions, passwordResets, signInAttempts])
          await db.delete(table).where(lte(table.endsAt, clock.now()));
      },
    },
  ],
};
