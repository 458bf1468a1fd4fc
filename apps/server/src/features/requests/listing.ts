import type { Page, PageQuery, TalkRequest } from '@alumni/contract';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging';
import type { Reading } from '../../platform/work';
import type { Member } from '../accounts/sessions';
import { profiles } from '../profiles/tables';
import { blockedBetween, inGoodStanding } from '../safety/standing';
import { talkRequests } from './tables';
import { isAwaitingAnswer, talkRequestOf } from './view';

/** The requests that this user could answer now. */
export function receivedBy(userId: string, now: Date): SQL | undefined {
  return and(eq(talkRequests.toId, userId), isAwaitingAnswer(now), inGoodStanding(talkRequests.fromId, now));
}

// A suspension hides a request as a block does, so that its sender cannot tell the two apart.
function sentBy(userId: string, now: Date): SQL | undefined {
  return and(
    eq(talkRequests.fromId, userId),
    inArray(talkRequests.state, ['pending', 'declined', 'expired']),
    inGoodStanding(talkRequests.toId, now),
    not(blockedBetween(talkRequests.toId, userId)),
  );
}

export async function listRequests(
  { db, now }: Reading,
  caller: Member,
  query: PageQuery & { box: 'received' | 'sent' },
): Promise<Page<TalkRequest>> {
  const paging = newestFirst(talkRequests.createdAt, talkRequests.id, query);
  const received = query.box === 'received';
  const rows = await db
    .select({ request: talkRequests, other: profiles })
    .from(talkRequests)
    .innerJoin(profiles, eq(profiles.userId, received ? talkRequests.fromId : talkRequests.toId))
    .where(and(received ? receivedBy(caller.id, now) : sentBy(caller.id, now), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ request }) => [request.createdAt, request.id],
    ({ request, other }) => talkRequestOf(request, caller.profile, other, now),
  );
}
