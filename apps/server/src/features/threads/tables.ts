import { MESSAGE_KINDS } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { files } from '../attachments/tables';
import { entrySheets } from '../entry-sheets/tables';
import { visits } from '../visits/tables';

/** One for each pair. A member's id becomes null when they leave, and the other keeps the thread. */
export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    firstId: uuid().references(() => users.id, { onDelete: 'set null' }),
    secondId: uuid().references(() => users.id, { onDelete: 'set null' }),
    firstReadAt: instant().notNull(),
    secondReadAt: instant().notNull(),
    /** The latest stamp given to a message or to a change of one. */
    clock: instant().notNull(),
    /** Not indexed, so that a message updates its thread in place. */
    lastMessageAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.firstId, table.secondId),
    index().on(table.secondId),
    check('threads_members_in_order', sql`${table.firstId} < ${table.secondId}`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    /** Null on a notice that nobody caused, and on what a withdrawn user sent. */
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    text: text().notNull(),
    attachmentId: uuid().references(() => files.id, { onDelete: 'set null' }),
    visitId: uuid().references(() => visits.id, { onDelete: 'set null' }),
    entrySheetId: uuid().references(() => entrySheets.id, { onDelete: 'set null' }),
    removed: boolean().notNull().default(false),
    sentAt: instant().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sentAt),
    index().on(table.threadId, table.changedAt),
    uniqueIndex().on(table.senderId, table.threadId, table.clientId),
    uniqueIndex()
      .on(table.attachmentId)
      .where(sql`${table.attachmentId} is not null`),
    index()
      .on(table.visitId)
      .where(sql`${table.visitId} is not null`),
    index()
      .on(table.entrySheetId)
      .where(sql`${table.entrySheetId} is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
