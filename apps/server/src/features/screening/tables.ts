import { type ListEntry, RULES } from '@alumni/text-check';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { owner, users } from '../accounts/tables';

/** Moderators' changes are kept apart from the default list, so that a release can improve the defaults under them. */
export const wordListChanges = pgTable(
  'word_list_changes',
  {
    /** The `termKey` of the word. */
    key: text().primaryKey(),
    /** Null takes a default word off the list. */
    entry: jsonb().$type<ListEntry>(),
    /** Whose words a moderator took from a case to allow. The phrase is erased with them. */
    quotedUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    changedAt: instant().notNull(),
  },
  (table) => [index().on(table.quotedUserId)],
);

/** A day's refused texts. The fingerprint tells them apart; the text is never kept. */
export const refusals = pgTable(
  'refusals',
  {
    userId: owner(),
    fingerprint: text().notNull(),
    rule: text({ enum: RULES }).notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.fingerprint] })],
);
