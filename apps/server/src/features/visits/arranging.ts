import {
  ApiError,
  type Visit,
  type VisitInput,
  visitInterval,
  visitPlanError,
  type VisitState,
} from '@alumni/contract';
import { and, eq, gt, lt, or } from 'drizzle-orm';
import { only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { deliverOne, findSent } from '../threads/delivery';
import { findOpenThread } from '../threads/membership';
import { lockStudentAndWorker } from '../threads/pairing';
import { changeVisit, lockVisit } from './change';
import { visits } from './tables';
import { attendedBy, findVisit } from './view';

async function refuseOverlap({ db }: Work, people: string[], start: Date, end: Date): Promise<void> {
  const clash = and(
    or(...people.map(attendedBy)),
    eq(visits.state, 'accepted'),
    lt(visits.startsAt, end),
    gt(visits.endsAt, start),
  );
  if (await db.$count(visits, clash)) throw ApiError.atField('visit_overlap', 'startTime');
}

function requireState(visit: Visit, ...allowed: VisitState[]): void {
  if (allowed.includes(visit.state)) return;
  const message =
    visit.state === 'proposed'
      ? 'This visit has not been accepted.'
      : `This visit has been ${visit.replaced ? 'replaced' : visit.state}.`;
  throw new ApiError('wrong_state', { message });
}

function requireInvitee(visit: Visit, userId: string): void {
  if (visit.proposerId === userId)
    throw new ApiError('not_allowed', { message: 'Only the other person can answer your proposal.' });
}

export interface Proposal {
  proposerId: string;
  input: VisitInput;
  timeZone: string;
}

export async function proposeVisit(
  work: Work,
  threadId: string,
  { proposerId, input, timeZone }: Proposal,
  replacing?: Visit,
): Promise<Visit> {
  const { db, now } = work;
  const pair = await lockStudentAndWorker(work, threadId, proposerId, 'Visits');
  const card = { threadId, senderId: proposerId, clientId: input.clientId ?? null };
  const [repeated] = await findSent(work, [card]);
  if (repeated?.visit) return repeated.visit;
  if (repeated) throw new ApiError('wrong_state');

  const broken = visitPlanError(input, timeZone, now);
  if (broken) throw broken;
  const { start, end } = visitInterval(input, timeZone);
  // Only the proposer's own diary: the other person's is theirs to know.
  await refuseOverlap(work, [proposerId], start, end);
  if (replacing) {
    requireState(replacing, 'proposed');
    await changeVisit(work, replacing, { state: 'declined', replaced: true });
  }

  const { placeType, placeName } = input;
  const { id } = only(
    await db
      .insert(visits)
      .values({
        ...pair,
        proposerId,
        startsAt: start,
        endsAt: end,
        placeType,
        placeName,
        proposerPledgedAt: now,
      })
      .returning(),
  );
  await deliverOne(work, {
    ...card,
    kind: 'visit',
    text: replacing ? 'Proposed another time or place' : 'Proposed a visit',
    visitId: id,
  });
  return findVisit(db, id, proposerId);
}

export async function counterVisit(work: Work, id: string, proposal: Proposal): Promise<Visit> {
  const visit = await lockVisit(work, id, proposal.proposerId);
  requireInvitee(visit, proposal.proposerId);
  return proposeVisit(work, visit.threadId, proposal, visit);
}

export type Step = Exclude<VisitState, 'proposed'>;

const CONDITIONS: Record<
  Step,
  (work: Work, visit: Visit, userId: string, hasStarted: boolean) => void | Promise<void>
> = {
  async accepted(work, visit, userId, hasStarted) {
    requireState(visit, 'proposed');
    if (hasStarted)
      throw new ApiError('visit_out_of_range', {
        message: 'The time of this proposal has passed. Propose another.',
      });
    await findOpenThread(work, visit.threadId, userId);
    await refuseOverlap(work, [visit.studentId, visit.workerId], new Date(visit.start), new Date(visit.end));
  },
  declined: (_, visit) => requireState(visit, 'proposed'),
  cancelled(_, visit, _userId, hasStarted) {
    requireState(visit, 'proposed', 'accepted');
    if (visit.state === 'accepted' && hasStarted)
      throw new ApiError('wrong_state', { message: 'A visit that has started cannot be cancelled.' });
  },
  completed(_, visit, _userId, hasStarted) {
    requireState(visit, 'accepted');
    if (!hasStarted)
      throw new ApiError('wrong_state', { message: 'A visit can be marked completed once it has started.' });
  },
};

/** Taking the same step again changes nothing, so a retry is safe. */
export async function advanceVisit(work: Work, id: string, userId: string, step: Step): Promise<Visit> {
  const visit = await lockVisit(work, id, userId);
  if (step === 'accepted' || step === 'declined') requireInvitee(visit, userId);
  if (visit.state === step) return visit;
  await CONDITIONS[step](work, visit, userId, new Date(visit.start) <= work.now);
  const pledge = step === 'accepted' ? { accepterPledgedAt: work.now } : {};
  return changeVisit(work, visit, { state: step, ...pledge }, { text: `Visit ${step}`, by: userId });
}
