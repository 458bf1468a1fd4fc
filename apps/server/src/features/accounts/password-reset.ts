import { ApiError } from '@alumni/contract';
import { and, eq, gt } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import { digest, newToken } from '../../platform/secrets';
import type { Work } from '../../platform/work';
import { endAllSessions } from './sessions';
import { passwordResets, users } from './tables';

/** A code that works once within a day, replacing any earlier one. Null if nobody has this e-mail. */
export async function issueResetCode({ db, now }: Work, email: string): Promise<string | null> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return null;
  const code = newToken();
  const reset = { codeDigest: digest(code), endsAt: shifted(now, DAY) };
  await db
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  return code;
}

/** Uses up a code, and returns whose it was. */
export async function redeemResetCode({ db, now }: Work, code: string): Promise<string> {
  const [reset] = await db
    .delete(passwordResets)
    .where(and(eq(passwordResets.codeDigest, digest(code)), gt(passwordResets.endsAt, now)))
    .returning();
  if (!reset)
    throw ApiError.atField(
      'invalid_input',
      'code',
      'This link has been used or has expired. Ask the operator for a new one.',
    );
  return reset.userId;
}

export async function setPassword(
  work: Work,
  userId: string,
  passwordHash: string,
  keepSession?: string,
): Promise<void> {
  await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await work.db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endAllSessions(work, userId, keepSession);
}
