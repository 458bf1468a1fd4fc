import { OFFER_ANSWERS, OFFER_STATES, SENT_OFFER_KINDS } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    fromId: owner(),
    toId: owner(),
    kind: text({ enum: SENT_OFFER_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    state: text({ enum: OFFER_STATES }).notNull().default('sent'),
    removed: boolean().notNull().default(false),
    threadId: uuid(),
    clientId: text(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (table) => [
    uniqueIndex('offers_one_open_per_pair')
      .on(table.toId, table.fromId)
      .where(sql`${table.state} = 'sent'`),
    uniqueIndex().on(table.fromId, table.clientId),
    index().on(table.fromId, table.createdAt, table.id),
    index().on(table.toId, table.createdAt, table.id),
  ],
);
export type OfferRow = typeof offers.$inferSelect;

export const postings = pgTable(
  'internship_postings',
  {
    id: primaryId(),
    recruiterId: owner(),
    title: text().notNull(),
    body: text().notNull(),
    deadline: date({ mode: 'string' }).notNull(),
    /** By its recruiter, or by the nightly job once the deadline has passed. */
    closed: boolean().notNull().default(false),
    removed: boolean().notNull().default(false),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.recruiterId, table.clientId),
    index().on(table.recruiterId, table.createdAt, table.id),
    index()
      .on(table.createdAt, table.id)
      .where(sql`not ${table.closed}`),
  ],
);
export type PostingRow = typeof postings.$inferSelect;

export const postingAnswers = pgTable(
  'posting_answers',
  {
    postingId: uuid()
      .notNull()
      .references(() => postings.id, { onDelete: 'cascade' }),
    studentId: owner(),
    answer: text({ enum: OFFER_ANSWERS }).notNull(),
    threadId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.postingId, table.studentId] }), index().on(table.studentId)],
);
export type PostingAnswerRow = typeof postingAnswers.$inferSelect;
