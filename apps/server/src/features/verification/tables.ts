import { DOCUMENT_KINDS } from '@alumni/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';
import { files } from '../attachments/tables';

/** A worker's latest documents. Sending new ones makes a new row, so a decision names what it was made on. */
export const submissions = pgTable(
  'submissions',
  {
    id: primaryId(),
    userId: owner().unique(),
    legalName: text().notNull(),
    submittedAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [index().on(table.decidedAt, table.submittedAt)],
);

export const documents = pgTable(
  'documents',
  {
    submissionId: uuid()
      .notNull()
      .references(() => submissions.id, { onDelete: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    fileId: uuid()
      .notNull()
      .unique()
      .references(() => files.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.submissionId, table.kind] })],
);
