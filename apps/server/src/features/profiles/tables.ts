import { type Industry, ROLES, VERIFY_STATUSES } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { endingsOf } from '../../platform/database/endings';
import { owner } from '../accounts/tables';

export const profiles = pgTable(
  'profiles',
  {
    userId: owner().primaryKey(),
    role: text({ enum: ROLES }).notNull(),
    displayName: text().notNull(),
    initials: text().notNull(),
    useInitials: boolean().notNull(),
    university: text().notNull(),
    gradYear: integer().notNull(),
    industries: text().array().$type<Industry[]>().notNull(),
    bio: text().notNull(),
    /** A moderator took down the profile's text. Saving the profile again brings it back, for moderators to look at again. */
    textRemoved: boolean().notNull().default(false),
    rulesAcceptedAt: instant().notNull(),

    // Employment: all set for a worker, all null for a student.
    company: text(),
    industry: text().$type<Industry>(),
    jobType: text(),
    joinYear: integer(),

    verifyStatus: text({ enum: VERIFY_STATUSES }).notNull().default('none'),
    verifyReason: text(),
    isRecruiter: boolean().notNull().default(false),
    recruiterRequestedAt: instant(),

    // Kept by reputation.ts.
    starSum: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    repliesFast: boolean().notNull().default(false),
    rank: integer().notNull().default(0),

    /** The name as moderators search for it. */
    nameKey: text().notNull().default(''),

    // Kept by search/keys.ts.
    universityKey: text().notNull(),
    companyKey: text().notNull(),
    jobTypeKey: text().notNull(),
    searchTerms: text().array().notNull(),
  },
  (table) => [
    index().on(table.role, table.rank, table.userId),
    index().on(table.role, table.universityKey, table.rank, table.userId),
    index().on(table.industry, table.rank, table.userId),
    index().using('gin', table.searchTerms),
    index().on(table.userId, table.nameKey),
    index('profiles_name_endings').using('gin', endingsOf(table.nameKey)).with({ fastupdate: 'off' }),
    index('profiles_recruiters')
      .on(table.rulesAcceptedAt, table.userId)
      .where(sql`${table.isRecruiter} or ${table.recruiterRequestedAt} is not null`),
  ],
);
export type ProfileRow = typeof profiles.$inferSelect;
