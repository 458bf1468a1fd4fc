import type { LoggedAction } from '@alumni/contract/console';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { cases } from '../safety/tables';

export const moderators = pgTable(
  'moderators',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    name: text().notNull(),
    passwordHash: text().notNull(),
    createdAt: instant().notNull(),
    /** One who has left keeps their row, so that the log still names them. */
    shutOutAt: instant(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

export const moderatorSessions = pgTable('moderator_sessions', {
  id: primaryId(),
  moderatorId: uuid()
    .notNull()
    .references(() => moderators.id, { onDelete: 'cascade' }),
  tokenDigest: text().notNull().unique(),
  endsAt: instant().notNull(),
});

/** The codes printed at each start until the first moderator exists. */
export const setupCodes = pgTable('setup_codes', { codeDigest: text().primaryKey() });

/** Who read or did what, to whom. It holds no text, and loses its subject when they leave. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: primaryId(),
    moderatorId: uuid()
      .notNull()
      .references(() => moderators.id),
    action: text().$type<LoggedAction>().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    caseId: uuid().references(() => cases.id, { onDelete: 'set null' }),
    colleagueId: uuid().references(() => moderators.id),
    /** Of the request that asked for the action, so that a retry does not repeat it. */
    clientId: text(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.caseId),
    index().on(table.at, table.id),
    uniqueIndex().on(table.clientId, table.moderatorId, table.action),
  ],
);
