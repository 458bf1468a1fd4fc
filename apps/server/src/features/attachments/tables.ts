import type { ScreenedField } from '@alumni/contract';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

/** Every file on disk: attachments, and verification documents. */
export const files = pgTable(
  'files',
  {
    id: primaryId(),
    ownerId: owner(),
    /** The thread that it was uploaded for. Null for a verification document. */
    threadId: uuid(),
    name: text().notNull(),
    /** What the checker doubted in the name. It reaches moderators if the file is sent. */
    nameFlags: jsonb().$type<ScreenedField[]>().notNull(),
    mediaType: text().notNull(),
    bytes: integer().notNull(),
    width: integer(),
    height: integer(),
    uploadedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type FileRow = typeof files.$inferSelect;
