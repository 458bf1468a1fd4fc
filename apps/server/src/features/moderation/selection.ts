import { type Column, eq } from 'drizzle-orm';
import type { TimePaging } from '../../platform/paging';

/** Which rows a loader is to fetch: a page of them, or one. */
export type Selection = Omit<TimePaging, 'page'>;

export function onlyRow(column: Column, id: string): Selection {
  return { where: eq(column, id), orderBy: [], limit: 1 };
}
