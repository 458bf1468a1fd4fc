import { TARGET_TYPES } from '@alumni/contract';
import { CASE_QUEUES } from '@alumni/contract/console';
import { RULES, type Span } from '@alumni/text-check';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

export const blocks = pgTable(
  'blocks',
  { blockerId: owner(), blockedId: owner(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

/** In force while `until` lies ahead, so a suspension lifts itself. */
export const suspensions = pgTable('suspensions', {
  userId: owner().primaryKey(),
  reason: text().notNull(),
  until: instant().notNull(),
  /** Cards brought it about, so taking one back can lift it. */
  byCards: boolean().notNull().default(false),
});

/** All the reports and flags on one item, awaiting one decision. */
export const cases = pgTable(
  'cases',
  {
    id: primaryId(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: owner(),
    state: text({ enum: ['open', 'actioned', 'dismissed'] })
      .notNull()
      .default('open'),
    /** The gravest rule in question, and its place in the queue: higher is worse. */
    rule: text({ enum: RULES }),
    severity: integer().notNull(),
    flagged: boolean().notNull(),
    reported: boolean().notNull(),
    /** Its decision took the item down, and that has not been undone. */
    removed: boolean().notNull().default(false),
    openedAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    uniqueIndex('cases_one_open_per_item')
      .on(table.targetType, table.targetId)
      .where(sql`${table.state} = 'open'`),
    index().on(table.targetId),
    index().on(table.authorId, table.openedAt),
    // Severity is negated so that the whole key ascends, and one row comparison finds the next page.
    ...CASE_QUEUES.map((queue) =>
      index(`cases_${queue}_queue`)
        .on(sql`(-${table.severity})`, table.openedAt, table.id)
        .where(sql`${table.state} = 'open' and ${table[queue]}`),
    ),
  ],
);
export type CaseRow = typeof cases.$inferSelect;

/** The text as it stood when it was flagged or reported. */
export const snapshots = pgTable(
  'snapshots',
  {
    id: primaryId(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    rule: text({ enum: RULES }),
    spans: jsonb().$type<Span[]>().notNull(),
    /** Why the checker flagged it. Empty if it was only reported. */
    reasons: text().array().notNull(),
    takenAt: instant().notNull(),
  },
  (table) => [index().on(table.caseId)],
);

/** Only the case names the target, so a report outlives its subject's erasure with no link to them. */
export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    caseId: uuid().references(() => cases.id, { onDelete: 'set null' }),
    reporterId: owner(),
    rule: text({ enum: RULES }),
    reason: text().notNull(),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.caseId), uniqueIndex().on(table.reporterId, table.clientId)],
);

export const yellowCards = pgTable(
  'yellow_cards',
  {
    id: primaryId(),
    userId: owner(),
    caseId: uuid()
      .unique()
      .references(() => cases.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
