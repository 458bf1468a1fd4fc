import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { owner } from '../accounts/tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types can only be inferred.
const writingColumns = () => ({
  id: primaryId(),
  authorId: owner(),
  text: text().notNull(),
  /** Null if written by name. A copy, since initials that changed along with a profile would point to it. */
  underInitials: text(),
  removed: boolean().notNull().default(false),
  clientId: text(),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  { ...writingColumns(), boostedUntil: instant(), boostClientId: text() },
  (table) => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.createdAt, table.id),
    index()
      .on(table.boostedUntil, table.id)
      .where(sql`${table.boostedUntil} is not null`),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const comments = pgTable(
  'comments',
  {
    ...writingColumns(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.postId, table.createdAt, table.id),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export type WritingTable = typeof posts | typeof comments;
