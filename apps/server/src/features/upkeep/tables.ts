import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** The last turn of each timed job that some process finished. */
export const jobRuns = pgTable('job_runs', { name: text().primaryKey(), dueAt: instant().notNull() });

/** One row, which tells this database from any other that is pointed at the same uploads. */
export const databaseIdentity = pgTable('database_identity', {
  onlyRow: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
});
