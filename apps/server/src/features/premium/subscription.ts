import { ApiError, LIMITS, type Subscription } from '@alumni/contract';
import { and, eq, lte } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { MINUTE, shifted } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { found } from '../../platform/database/queries';
import { announceChange, type Reading, type Work } from '../../platform/work';
import type { Services } from '../../services';
import { lockUsers } from '../accounts/locks';
import { users } from '../accounts/tables';
import { changePoints, isPremium } from './points';
import { type SubscriptionRow, subscriptions } from './tables';

// Renewing a little early keeps Premium from lapsing between two runs of the job.
const RENEWAL_LEAD = 5 * MINUTE;

function endOf({ startedAt, monthsGranted }: SubscriptionRow, { timeZone }: Config): Date {
  return DateTime.fromJSDate(startedAt, { zone: timeZone }).plus({ months: monthsGranted }).toJSDate();
}

async function save(work: Work, row: SubscriptionRow): Promise<SubscriptionRow> {
  await work.db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: subscriptions.userId, set: row });
  announceChange(work, [row.userId], 'account');
  return row;
}

/** Counting the month and granting its points in one step, under the user's lock, is what makes it happen once. */
async function grantMonth(work: Work, before: SubscriptionRow, config: Config): Promise<SubscriptionRow> {
  const row = await save(work, { ...before, monthsGranted: before.monthsGranted + 1 });
  await work.db
    .update(users)
    .set({ premiumUntil: endOf(row, config) })
    .where(eq(users.id, row.userId));
  await changePoints(work, row.userId, LIMITS.monthlyPoints, 'monthly_grant');
  return row;
}

/** Locks the user and applies every renewal that is due. While billing is off, a due subscription ends instead. */
export async function settleRenewals(
  work: Work,
  userId: string,
  config: Config,
): Promise<SubscriptionRow | undefined> {
  await lockUsers(work, userId);
  let [row] = await work.db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  while (row?.renews && endOf(row, config) <= shifted(work.now, RENEWAL_LEAD)) {
    row = await (config.billingEnabled
      ? grantMonth(work, row, config)
      : save(work, { ...row, renews: false }));
  }
  return row;
}

export async function subscribe(work: Work, userId: string, config: Config): Promise<void> {
  if (!config.billingEnabled) throw new ApiError('billing_off');
  const row = await settleRenewals(work, userId, config);
  if (row && endOf(row, config) > work.now) await save(work, { ...row, renews: true });
  else await grantMonth(work, { userId, startedAt: work.now, monthsGranted: 0, renews: true }, config);
}

export async function cancel(work: Work, userId: string, config: Config): Promise<void> {
  const row = await settleRenewals(work, userId, config);
  if (row?.renews) await save(work, { ...row, renews: false });
}

/** Naming the renewal by when it is due makes a repeated call do nothing. */
export async function renewEarly(work: Work, userId: string, due: Date, config: Config): Promise<void> {
  const row = await settleRenewals(work, userId, config);
  if (!row?.renews || !config.billingEnabled)
    throw new ApiError('wrong_state', { message: 'There is no renewal to bring forward.' });
  if (endOf(row, config).getTime() === due.getTime()) await grantMonth(work, row, config);
}

export async function subscriptionOf(
  { db, now }: Reading,
  userId: string,
  { billingEnabled }: Config,
): Promise<Subscription> {
  const row = found(
    await db
      .select({ premiumUntil: users.premiumUntil, points: users.points, renews: subscriptions.renews })
      .from(users)
      .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
      .where(eq(users.id, userId)),
  );
  return {
    isPremium: isPremium(row, now),
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    renews: billingEnabled && row.renews === true,
    points: row.points,
  };
}

/** A transaction for each user, so that no lock is held for long and one failure holds up nobody else. */
export async function renewAllDue({ db, clock, config, log, transact }: Services): Promise<void> {
  const due = await db
    .select({ id: users.id })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(and(eq(subscriptions.renews, true), lte(users.premiumUntil, shifted(clock.now(), RENEWAL_LEAD))));
  for (const { id } of due) {
    await transact((work) => settleRenewals(work, id, config)).catch((err: unknown) =>
      log.warn({ err }, 'A renewal failed, and will be tried again'),
    );
  }
}
