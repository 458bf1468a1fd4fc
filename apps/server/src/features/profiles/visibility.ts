import { and, eq, not, or, sql } from 'drizzle-orm';
import { found } from '../../platform/database/queries';
import type { Reading } from '../../platform/work';
import { blockedBetween, inGoodStanding } from '../safety/standing';
import { type ProfileRow, profiles } from './tables';

/** A block, a suspension and a missing approval all read as a missing profile, so that none is given away. */
export async function findVisibleProfile(
  { db, now }: Reading,
  viewerId: string,
  userId: string,
): Promise<ProfileRow> {
  const shown = and(inGoodStanding(profiles.userId, now), not(blockedBetween(profiles.userId, viewerId)));
  return found(
    await db
      .select()
      .from(profiles)
      .where(and(eq(profiles.userId, userId), or(sql`${viewerId === userId}`, shown))),
    'This profile is not available.',
  );
}
