import {
  ApiError,
  LIMITS,
  mayParticipate,
  type Offer,
  OFFER_KIND_NAMES,
  type OfferAnswer,
  type OfferInput,
  type Page,
  type PageQuery,
} from '@alumni/contract';
import { and, eq, gt, gte, ne, not, type SQL } from 'drizzle-orm';
import { DAY, dayAround, shifted } from '../../platform/clock';
import { found, only } from '../../platform/database/queries';
import { newestFirst } from '../../platform/paging';
import { announceChange, type Reading, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { type ProfileRow, profiles } from '../profiles/tables';
import { findVisibleProfile } from '../profiles/visibility';
import { blockedBetween, inGoodStanding } from '../safety/standing';
import { openThreadOnAcceptance } from './acceptance';
import { offers } from './tables';
import { offerOf } from './view';

/** Why this user may not send this person an offer now, or null if they may. */
export async function offerRefusal(
  { db, now }: Reading,
  sender: Member,
  other: ProfileRow,
  timeZone: string,
): Promise<ApiError | null> {
  if (sender.profile.role !== 'worker' || other.role !== 'student')
    return new ApiError('not_allowed', { message: 'Scouts and offers go from working people to students.' });
  if (!mayParticipate(sender.profile)) return new ApiError('not_verified');

  const sent = (...which: SQL[]): PromiseLike<number> =>
    db.$count(offers, and(eq(offers.fromId, sender.id), ...which));
  const toThem = eq(offers.toId, other.userId);
  const waitBegan = shifted(now, -LIMITS.declineWaitDays * DAY);
  if (await sent(toThem, eq(offers.state, 'sent')))
    return new ApiError('already_open', { message: 'Your last offer is waiting for their answer.' });
  if (await sent(toThem, eq(offers.state, 'declined'), gt(offers.answeredAt, waitBegan)))
    return new ApiError('declined_recently');
  if (await db.$count(users, and(eq(users.id, other.userId), eq(users.paused, true))))
    return new ApiError('paused');
  if ((await sent(gte(offers.createdAt, dayAround(now, timeZone).start))) >= LIMITS.offersPerDay) {
    return new ApiError('daily_limit', {
      message: `You have sent today’s ${LIMITS.offersPerDay} scouts and offers. Send more after midnight.`,
    });
  }
  return null;
}

export async function sendOffer(
  work: Work,
  caller: Member,
  input: OfferInput,
  timeZone: string,
): Promise<Offer> {
  const { toId, clientId } = input;
  await lockUsers(work, caller.id, toId);
  const student = await findVisibleProfile(work, caller.id, toId);
  const [repeated] = clientId
    ? await work.db
        .select({ offer: offers, other: profiles })
        .from(offers)
        .innerJoin(profiles, eq(profiles.userId, offers.toId))
        .where(and(eq(offers.fromId, caller.id), eq(offers.clientId, clientId)))
    : [];
  if (repeated) return offerOf(repeated.offer, repeated.other);

  const refusal = await offerRefusal(work, caller, student, timeZone);
  if (refusal) throw refusal;
  const offer = only(
    await work.db
      .insert(offers)
      .values({ ...input, fromId: caller.id, createdAt: work.now })
      .returning(),
  );
  announceChange(work, [caller.id, toId], 'offers');
  return offerOf(offer, student);
}

/** Giving the same answer again changes nothing, so a retry is safe. */
export async function answerOffer(
  work: Work,
  caller: Member,
  id: string,
  answer: OfferAnswer,
): Promise<Offer> {
  const { db, now } = work;
  const isIt = and(eq(offers.id, id), eq(offers.toId, caller.id));
  const { fromId } = found(await db.select().from(offers).where(isIt));
  await lockUsers(work, caller.id, fromId);
  const offer = found(await db.select().from(offers).where(isIt).for('no key update'));
  const sender = await findVisibleProfile(work, caller.id, fromId);

  if (offer.state === answer) return offerOf(offer, sender);
  if (offer.state !== 'sent')
    throw new ApiError('wrong_state', { message: `You have already ${offer.state} this.` });
  if (offer.removed && answer === 'accepted')
    throw new ApiError('wrong_state', { message: 'A moderator has removed this.' });

  const threadId =
    answer === 'accepted'
      ? await openThreadOnAcceptance(work, caller.id, fromId, `${OFFER_KIND_NAMES[offer.kind]} accepted`)
      : null;
  const answered = only(
    await db.update(offers).set({ state: answer, threadId, answeredAt: now }).where(isIt).returning(),
  );
  announceChange(work, [caller.id, fromId], 'offers');
  return offerOf(answered, sender);
}

function receivedBy(userId: string, now: Date): SQL | undefined {
  return and(
    eq(offers.toId, userId),
    ne(offers.state, 'declined'),
    inGoodStanding(offers.fromId, now),
    not(blockedBetween(offers.fromId, userId)),
  );
}

// A suspension hides an offer as a block does, so that its sender cannot tell the two apart.
function sentBy(userId: string, now: Date): SQL | undefined {
  return and(
    eq(offers.fromId, userId),
    inGoodStanding(offers.toId, now),
    not(blockedBetween(offers.toId, userId)),
  );
}

/** The offers that this user could accept now. */
export function awaitingAnswerFrom(userId: string, now: Date): SQL | undefined {
  return and(receivedBy(userId, now), eq(offers.state, 'sent'), not(offers.removed));
}

export async function listOffers(
  { db, now }: Reading,
  userId: string,
  query: PageQuery & { box: 'received' | 'sent' },
): Promise<Page<Offer>> {
  const paging = newestFirst(offers.createdAt, offers.id, query);
  const received = query.box === 'received';
  const rows = await db
    .select({ offer: offers, other: profiles })
    .from(offers)
    .innerJoin(profiles, eq(profiles.userId, received ? offers.fromId : offers.toId))
    .where(and((received ? receivedBy : sentBy)(userId, now), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ offer }) => [offer.createdAt, offer.id],
    ({ offer, other }) => offerOf(offer, other),
  );
}
