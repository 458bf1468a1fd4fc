import type { ApiError, Obstacle, Offer, Posting } from '@alumni/contract';
import type { ProfileRow } from '../profiles/tables';
import { personOf } from '../profiles/view';
import type { OfferRow, PostingAnswerRow, PostingRow } from './tables';

type Shared = Pick<Offer, 'id' | 'title' | 'body' | 'removed' | 'createdAt'>;

function sharedFields({ id, title, body, removed, createdAt }: OfferRow | PostingRow): Shared {
  return {
    id,
    removed,
    title: removed ? '' : title,
    body: removed ? '' : body,
    createdAt: createdAt.toISOString(),
  };
}

export function offerOf(row: OfferRow, other: ProfileRow): Offer {
  const { kind, fromId, toId, state, threadId } = row;
  return { ...sharedFields(row), kind, fromId, toId, state, threadId, other: personOf(other) };
}

export interface PostingParts {
  posting: PostingRow;
  recruiter: ProfileRow;
  /** The viewer's. */
  answered?: PostingAnswerRow | null;
}

export function postingOf({ posting, recruiter, answered }: PostingParts, today: string): Posting {
  return {
    ...sharedFields(posting),
    kind: 'internship',
    recruiterId: posting.recruiterId,
    recruiter: personOf(recruiter),
    deadline: posting.deadline,
    open: !posting.closed && posting.deadline >= today,
    answer: answered?.answer ?? null,
    threadId: answered?.threadId ?? null,
  };
}

export function obstacleOf(refusal: ApiError | null): { obstacle: Obstacle } {
  return { obstacle: refusal && { code: refusal.code, message: refusal.message } };
}
