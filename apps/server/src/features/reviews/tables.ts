import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';
import { visits } from '../visits/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    visitId: uuid()
      .notNull()
      .unique()
      .references(() => visits.id, { onDelete: 'cascade' }),
    studentId: owner(),
    workerId: owner(),
    stars: integer().notNull(),
    comment: text().notNull(),
    removed: boolean().notNull().default(false),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.workerId, table.createdAt, table.id),
    index().on(table.studentId),
    check('reviews_one_to_five_stars', sql`${table.stars} between 1 and 5`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;
