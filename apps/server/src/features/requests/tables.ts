import { REQUEST_STATES } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

export const talkRequests = pgTable(
  'talk_requests',
  {
    id: primaryId(),
    fromId: owner(),
    toId: owner(),
    presetId: integer().notNull(),
    state: text({ enum: REQUEST_STATES }).notNull().default('pending'),
    threadId: uuid(),
    clientId: text(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (table) => [
    uniqueIndex('talk_requests_one_open_per_pair')
      .on(sql`least(${table.fromId}, ${table.toId})`, sql`greatest(${table.fromId}, ${table.toId})`)
      .where(sql`${table.state} = 'pending'`),
    index().on(table.fromId, table.createdAt),
    index().on(table.toId, table.createdAt),
    index()
      .on(table.createdAt)
      .where(sql`${table.state} = 'pending'`),
  ],
);
export type RequestRow = typeof talkRequests.$inferSelect;
