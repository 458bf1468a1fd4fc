import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { endingsOf } from '../../platform/database/endings';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    premiumUntil: instant(),
    points: integer().notNull().default(0),
    snsSharePermitted: boolean().notNull().default(false),
    paused: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('users_points_not_negative', sql`${table.points} >= 0`),
    index().on(table.id, table.email),
    index('users_email_endings').using('gin', endingsOf(table.email)).with({ fastupdate: 'off' }),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** A column whose row belongs to a user, and is erased with them. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type, @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder types can only be inferred.
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { id: primaryId(), userId: owner(), tokenDigest: text().notNull().unique(), endsAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

export const passwordResets = pgTable('password_resets', {
  userId: owner().primaryKey(),
  codeDigest: text().notNull().unique(),
  endsAt: instant().notNull(),
});

export const signInAttempts = pgTable('sign_in_attempts', {
  keyDigest: text().primaryKey(),
  attempts: integer().notNull(),
  endsAt: instant().notNull(),
});
