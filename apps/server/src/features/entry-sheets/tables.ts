import { ENTRY_SHEET_STATES } from '@alumni/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

/** The sheet and its correction travel as messages, which gives them reporting, removal and erasure. */
export const entrySheets = pgTable(
  'entry_sheets',
  {
    id: primaryId(),
    threadId: uuid().notNull(),
    studentId: owner(),
    state: text({ enum: ENTRY_SHEET_STATES }).notNull().default('requested'),
  },
  (table) => [index().on(table.studentId)],
);
