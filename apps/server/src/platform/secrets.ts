import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token. Tokens are random, so a fast hash is enough. */
export function digest(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(password: string, stored: string | undefined): Promise<boolean> {
  if (stored !== undefined) return verify(stored, password);
  await hashPassword(password);
  return false;
}
