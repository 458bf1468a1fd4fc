import {
  ApiError,
  LIMITS,
  type OfferAnswer,
  type Page,
  type PageQuery,
  type Posting,
  type PostingInput,
} from '@alumni/contract';
import { and, eq, gte, isNull, lt, ne, not, or, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { found, only } from '../../platform/database/queries';
import { newestFirst } from '../../platform/paging';
import { announceChange, type Reading, type Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import type { Member } from '../accounts/sessions';
import { isPremium } from '../premium/points';
import { profiles } from '../profiles/tables';
import { blockedBetween, inGoodStanding } from '../safety/standing';
import { openThreadOnAcceptance } from './acceptance';
import { postingAnswers, postings } from './tables';
import { postingOf, type PostingParts } from './view';

/** Deadlines are dates in the service's zone. */
function dateAt(now: Date, timeZone: string, later = {}): string {
  return DateTime.fromJSDate(now, { zone: timeZone }).plus(later).toFormat('yyyy-MM-dd');
}

function isOpenOn(today: string): SQL | undefined {
  return and(not(postings.closed), gte(postings.deadline, today));
}

/** Needs the recruiter's profile joined. */
function isShownTo(viewerId: string, now: Date): SQL | undefined {
  return and(
    eq(profiles.isRecruiter, true),
    inGoodStanding(postings.recruiterId, now),
    not(blockedBetween(postings.recruiterId, viewerId)),
  );
}

function selectPostings(
  { db }: Reading,
  viewerId: string,
  which: SQL | undefined,
  { orderBy, limit }: { orderBy: SQL[]; limit: number } = { orderBy: [], limit: 1 },
): Promise<PostingParts[]> {
  return db
    .select({ posting: postings, recruiter: profiles, answered: postingAnswers })
    .from(postings)
    .innerJoin(profiles, eq(profiles.userId, postings.recruiterId))
    .leftJoin(
      postingAnswers,
      and(eq(postingAnswers.postingId, postings.id), eq(postingAnswers.studentId, viewerId)),
    )
    .where(which)
    .orderBy(...orderBy)
    .limit(limit);
}

/** Why this user may not publish a posting now, or null if they may. */
export async function postingRefusal(
  { db, now }: Reading,
  { user, profile }: Pick<Member, 'user' | 'profile'>,
  timeZone: string,
): Promise<ApiError | null> {
  if (!profile.isRecruiter)
    return new ApiError('not_allowed', { message: 'Only recruiters publish internship postings.' });
  if (isPremium(user, now)) return null;
  const open = await db.$count(
    postings,
    and(eq(postings.recruiterId, user.id), isOpenOn(dateAt(now, timeZone))),
  );
  if (open < LIMITS.freeOpenPostings) return null;
  return new ApiError('premium_required', {
    message: `Without Premium you can keep ${LIMITS.freeOpenPostings} posting open. Close one, or subscribe to have no limit.`,
  });
}

export async function publishPosting(
  work: Work,
  { id: recruiterId, profile: recruiter }: Member,
  input: PostingInput,
  timeZone: string,
): Promise<Posting> {
  const { db, now } = work;
  const { clientId, deadline } = input;
  const today = dateAt(now, timeZone);
  const [user] = await lockUsers(work, recruiterId);
  const [repeated] = clientId
    ? await db
        .select()
        .from(postings)
        .where(and(eq(postings.recruiterId, recruiterId), eq(postings.clientId, clientId)))
    : [];
  if (repeated) return postingOf({ posting: repeated, recruiter }, today);

  const refusal = await postingRefusal(work, { user, profile: recruiter }, timeZone);
  if (refusal) throw refusal;
  if (deadline < today || deadline > dateAt(now, timeZone, { years: 1 }))
    throw ApiError.atField('invalid_input', 'deadline', 'Choose a deadline from today to a year from now.');
  const posting = only(
    await db
      .insert(postings)
      .values({ ...input, recruiterId, createdAt: now })
      .returning(),
  );
  announceChange(work, 'everyone', 'offers');
  return postingOf({ posting, recruiter }, today);
}

export async function closePosting(
  work: Work,
  caller: Member,
  id: string,
  timeZone: string,
): Promise<Posting> {
  const posting = found(
    await work.db
      .update(postings)
      .set({ closed: true })
      .where(and(eq(postings.id, id), eq(postings.recruiterId, caller.id)))
      .returning(),
  );
  announceChange(work, 'everyone', 'offers');
  return postingOf({ posting, recruiter: caller.profile }, dateAt(work.now, timeZone));
}

/** Keeps the index of open postings small. Nothing waits for it: every query also looks at the deadline. */
export async function closeOverduePostings({ db, now }: Reading, timeZone: string): Promise<void> {
  await db
    .update(postings)
    .set({ closed: true })
    .where(and(not(postings.closed), lt(postings.deadline, dateAt(now, timeZone))));
}

/** Giving the same answer again changes nothing, so a retry is safe. */
export async function answerPosting(
  work: Work,
  caller: Member,
  id: string,
  answer: OfferAnswer,
  timeZone: string,
): Promise<Posting> {
  const { db, now } = work;
  if (caller.profile.role !== 'student')
    throw new ApiError('not_allowed', { message: 'Internship postings are for students to answer.' });
  const isIt = eq(postings.id, id);
  const { recruiterId } = found(await db.select().from(postings).where(isIt));
  await lockUsers(work, caller.id, recruiterId);
  const parts = found(await selectPostings(work, caller.id, and(isIt, isShownTo(caller.id, now))));
  const current = postingOf(parts, dateAt(now, timeZone));

  if (current.answer === answer) return current;
  if (current.answer)
    throw new ApiError('wrong_state', { message: `You have already ${current.answer} this.` });
  let threadId: string | null = null;
  if (answer === 'accepted') {
    if (!current.open || current.removed)
      throw new ApiError('wrong_state', { message: 'This posting is no longer open.' });
    const deadline = DateTime.fromISO(current.deadline, { locale: 'en' }).toFormat('d MMM yyyy');
    const notice = `Internship posting accepted (deadline ${deadline})`;
    threadId = await openThreadOnAcceptance(work, caller.id, recruiterId, notice);
  }
  await db.insert(postingAnswers).values({ postingId: id, studentId: caller.id, answer, threadId });
  announceChange(work, [caller.id], 'offers');
  return { ...current, answer, threadId };
}

export async function listPostings(
  reading: Reading,
  viewerId: string,
  query: PageQuery & { box: 'open' | 'own' },
  timeZone: string,
): Promise<Page<Posting>> {
  const today = dateAt(reading.now, timeZone);
  const paging = newestFirst(postings.createdAt, postings.id, query);
  const notDeclined = or(isNull(postingAnswers.answer), ne(postingAnswers.answer, 'declined'));
  const inBox =
    query.box === 'own'
      ? eq(postings.recruiterId, viewerId)
      : and(isOpenOn(today), isShownTo(viewerId, reading.now), notDeclined);
  return paging.page(
    await selectPostings(reading, viewerId, and(inBox, paging.where), paging),
    ({ posting }) => [posting.createdAt, posting.id],
    (parts) => postingOf(parts, today),
  );
}
