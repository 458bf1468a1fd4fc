import { PLACE_TYPES, VISIT_STATES } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

/** A visit belongs to the thread of the message that shows it. */
export const visits = pgTable(
  'visits',
  {
    id: primaryId(),
    studentId: owner(),
    workerId: owner(),
    proposerId: uuid().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    placeType: text({ enum: PLACE_TYPES }).notNull(),
    placeName: text().notNull(),
    state: text({ enum: VISIT_STATES }).notNull().default('proposed'),
    replaced: boolean().notNull().default(false),
    proposerPledgedAt: instant().notNull(),
    accepterPledgedAt: instant(),
  },
  (table) => [
    index().on(table.studentId, table.startsAt),
    index().on(table.workerId, table.startsAt),
    check('visits_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
    check('visits_proposed_by_a_member', sql`${table.proposerId} in (${table.studentId}, ${table.workerId})`),
  ],
);
export type VisitRow = typeof visits.$inferSelect;
