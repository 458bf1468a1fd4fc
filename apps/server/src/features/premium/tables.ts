import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

export type PointReason = 'monthly_grant' | 'extra_request' | 'post_boost';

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
