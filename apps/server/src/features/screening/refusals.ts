import { LIMITS, RULE_NAMES } from '@alumni/contract';
import type { Rule } from '@alumni/text-check';
import { and, eq, lte } from 'drizzle-orm';
import { DAY, shifted } from '../../platform/clock';
import { digest } from '../../platform/secrets';
import type { Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { addToCase } from '../safety/cases';
import { refusals } from './tables';

export async function forgetOldRefusals({ db, now }: Work, userId?: string): Promise<void> {
  await db
    .delete(refusals)
    .where(and(lte(refusals.at, shifted(now, -DAY)), userId ? eq(refusals.userId, userId) : undefined));
}

/** A refusal earns no card, but several different ones in a day look like probing the filter, and open a case. */
export async function countRefusal(
  work: Work,
  userId: string,
  rule: Rule,
  distinctBy: string,
): Promise<void> {
  const { db, now } = work;
  const theirs = eq(refusals.userId, userId);
  await lockUsers(work, userId);
  await forgetOldRefusals(work, userId);
  await db
    .insert(refusals)
    .values({ userId, rule, fingerprint: digest(userId + distinctBy), at: now })
    .onConflictDoNothing();
  if ((await db.$count(refusals, theirs)) < LIMITS.refusalsToOpenCase) return;

  const counted = await db.delete(refusals).where(theirs).returning();
  const rules = [...new Set(counted.map((refusal) => RULE_NAMES[refusal.rule]))].join(', ');
  await addToCase(work, { type: 'user', id: userId }, userId, 'flag', {
    text: '',
    rule,
    spans: [],
    reasons: [
      `${counted.length} different texts were refused within a day (${rules}). Refused text is not kept.`,
    ],
  });
}
