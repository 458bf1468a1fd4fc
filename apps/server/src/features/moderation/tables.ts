import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';

export const moderators = pgTable('moderators', {
  id: primaryId(),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

export const moderatorSessions = pgTable('moderator_sessions', {
  id: primaryId(),
  moderatorId: uuid()
    .notNull()
    .references(() => moderators.id, { onDelete: 'cascade' }),
  tokenDigest: text().notNull().unique(),
  endsAt: instant().notNull(),
});
