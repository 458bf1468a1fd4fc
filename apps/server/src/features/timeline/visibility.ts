import { type SQL, sql } from 'drizzle-orm';
import { blockedBetween, inGoodStanding } from '../safety/standing';
import type { WritingTable } from './tables';

/**
 * By name, a block, a suspension and a lapsed approval all hide a post or comment, so that none is given away.
 * Under initials none of them does, since vanishing along with a profile would point to it. Reporting hides it instead.
 */
export function visibleTo(viewerId: string, { id, authorId, underInitials }: WritingTable, now: Date): SQL {
  const reported = sql`exists (
    select from cases c join reports r on r.case_id = c.id where c.target_id = ${id} and r.reporter_id = ${viewerId}
  )`;
  return sql`case
    when ${authorId} = ${viewerId} then true
    when ${underInitials} is not null then not ${reported}
    else ${inGoodStanding(authorId, now)} and not ${blockedBetween(authorId, viewerId)}
  end`;
}
