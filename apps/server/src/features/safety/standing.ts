import { and, eq, isNull, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { yellowCards } from './tables';

/** A user's id, or a column or expression that holds one. */
type UserRef = SQLWrapper | string;

// Nesting the subquery keeps its outer columns qualified, which Drizzle otherwise strips in a select list.
const exists = (subquery: SQL): SQL<boolean> => sql<boolean>`exists (${subquery})`;

export function hasBlocked(blocker: UserRef, blocked: UserRef): SQL<boolean> {
  return exists(sql`select from blocks b where b.blocker_id = ${blocker} and b.blocked_id = ${blocked}`);
}

export function blockedBetween(one: UserRef, other: UserRef): SQL<boolean> {
  return sql<boolean>`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
}

export function isSuspended(user: UserRef, now: Date | Placeholder): SQL<boolean> {
  return exists(sql`select from suspensions s where s.user_id = ${user} and s.until > ${now}`);
}

/** A student or an approved worker, and not suspended. */
export function inGoodStanding(user: UserRef, now: Date | Placeholder): SQL<boolean> {
  const participates = exists(
    sql`select from profiles p where p.user_id = ${user} and (p.role = 'student' or p.verify_status = 'approved')`,
  );
  return sql<boolean>`(${participates} and not ${isSuspended(user, now)})`;
}

export function cardsHeldBy(userId: string): SQL | undefined {
  return and(eq(yellowCards.userId, userId), isNull(yellowCards.undoneAt));
}
