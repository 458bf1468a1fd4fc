import type { PointReason } from '@alumni/contract';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

export const pointLedger = pgTable(
  'point_ledger',
  {
    id: primaryId(),
    userId: owner(),
    delta: integer().notNull(),
    reason: text().$type<PointReason>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.at, table.id)],
);

export const subscriptions = pgTable('subscriptions', {
  userId: owner().primaryKey(),
  /** Months are counted from here, so that one begun on the 31st returns to the 31st after February. */
  startedAt: instant().notNull(),
  monthsGranted: integer().notNull(),
  renews: boolean().notNull(),
});
export type SubscriptionRow = typeof subscriptions.$inferSelect;
