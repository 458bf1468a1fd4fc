import { ApiError } from '@alumni/contract';
import { normalizeIP } from '@fastify/rate-limit';
import { dictionary } from '@zxcvbn-ts/language-common';
import { inArray, sql } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from '../../platform/clock';
import { only } from '../../platform/database/queries';
import { digest, hashPassword, passwordMatches } from '../../platform/secrets';
import type { Reading } from '../../platform/work';
import { signInAttempts } from './tables';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

/** Hashes a new password, or refuses a guessable one beside the given field. */
export function acceptPassword(password: string, field: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || new Set(password).size < 3) {
    throw ApiError.atField('invalid_input', field, 'This password is too common. Try a few unrelated words.');
  }
  return hashPassword(password);
}

async function countAttempt(
  { db, now }: Reading,
  keyDigest: string,
  allowed: number,
  period: number,
): Promise<void> {
  const endsAt = shifted(now, period);
  const lapsed = sql`${signInAttempts.endsAt} <= ${now}`;
  const tally = only(
    await db
      .insert(signInAttempts)
      .values({ keyDigest, attempts: 1, endsAt })
      .onConflictDoUpdate({
        target: signInAttempts.keyDigest,
        set: {
          attempts: sql`case when ${lapsed} then 1 else ${signInAttempts.attempts} + 1 end`,
          endsAt: sql`case when ${lapsed} then ${endsAt} else ${signInAttempts.endsAt} end`,
        },
      })
      .returning(),
  );
  if (tally.attempts > allowed) {
    const minutes = Math.ceil((tally.endsAt.getTime() - now.getTime()) / MINUTE);
    throw new ApiError('too_many_attempts', {
      message: `Too many wrong passwords. Try again in ${minutes} min.`,
    });
  }
}

export interface Attempt {
  /** Names the account, whether or not it exists. */
  account: string;
  address: string;
  password: string;
  storedHash: string | undefined;
}

/**
 * Guesses are counted for each account and never for an address alone, which a whole campus may share.
 * One address runs out long before the account does, so a stranger cannot lock its owner out.
 * Call it outside a transaction, or a refusal would roll the count back.
 */
export async function checkPassword(
  reading: Reading,
  { account, address, password, storedHash }: Attempt,
): Promise<boolean> {
  const fromAnywhere = digest(account);
  const fromAddress = `${fromAnywhere}.${digest(`${account} ${normalizeIP(address)}`)}`;
  await countAttempt(reading, fromAddress, 10, 15 * MINUTE);
  await countAttempt(reading, fromAnywhere, 100, HOUR);
  if (!(await passwordMatches(password, storedHash))) return false;
  await reading.db
    .delete(signInAttempts)
    .where(inArray(signInAttempts.keyDigest, [fromAddress, fromAnywhere]));
  return true;
}

/** Every key of an account starts with its digest, whichever address the guesses came from. */
export async function forgetAttempts({ db }: Reading, account: string): Promise<void> {
  await db.delete(signInAttempts).where(sql`starts_with(${signInAttempts.keyDigest}, ${digest(account)})`);
}
