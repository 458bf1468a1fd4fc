import { ApiError } from '@alumni/contract';
import { isAnyOf, only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { type UserRow, users } from './tables';

/**
 * Makes work on these users take turns, and returns them as they now stand, in the order asked for.
 * Lock users before threads: one order everywhere keeps deadlocks away.
 */
export async function lockUsers<const Ids extends readonly string[]>(
  { db }: Work,
  ...ids: Ids
): Promise<{ [Index in keyof Ids]: UserRow }> {
  const rows = await db
    .select()
    .from(users)
    .where(isAnyOf(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  if (rows.length < new Set(ids).size) throw new ApiError('not_found');
  return ids.map((id) => only(rows.filter((row) => row.id === id))) as { [Index in keyof Ids]: UserRow };
}
