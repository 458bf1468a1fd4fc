import { z } from 'zod';
import { byId, calendarDate, clientId, id, instant, pageOf, pageQuery } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { userText } from '../core/text';
import { personSchema } from './profiles';

/** The kinds that are sent to one student. An internship is posted for all of them. */
export const SENT_OFFER_KINDS = ['scout', 'offer'] as const;
export const OFFER_KIND_NAMES = { scout: 'Scout', offer: 'Offer', internship: 'Internship' } as const;

export const OFFER_STATES = ['sent', 'accepted', 'declined'] as const;
export const OFFER_ANSWERS = ['accepted', 'declined'] as const;
export type OfferAnswer = (typeof OFFER_ANSWERS)[number];

const written = {
  title: userText('offer', { label: 'the title', max: LIMITS.offerTitle, singleLine: true }),
  body: userText('offer', { label: 'the details', max: LIMITS.offerBody }),
  clientId,
};

export const offerInput = z.object({
  toId: id,
  kind: z.enum(SENT_OFFER_KINDS, 'Choose a scout or an offer.'),
  ...written,
});
export type OfferInput = z.output<typeof offerInput>;

export const postingInput = z.object({ ...written, deadline: calendarDate });
export type PostingInput = z.output<typeof postingInput>;

const shown = {
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Taken down by a moderator: it has no title or body, and reads "Removed". */
  removed: z.boolean(),
  /** Set once accepted. */
  threadId: z.string().nullable(),
  createdAt: instant,
};

export const offerSchema = z.object({
  ...shown,
  kind: z.enum(SENT_OFFER_KINDS),
  fromId: z.string(),
  toId: z.string(),
  other: personSchema,
  state: z.enum(OFFER_STATES),
});
export type Offer = z.infer<typeof offerSchema>;

export const postingSchema = z.object({
  ...shown,
  kind: z.literal('internship'),
  recruiterId: z.string(),
  recruiter: personSchema,
  /** The last day on which it is open, in the service's zone. */
  deadline: z.string(),
  open: z.boolean(),
  /** The viewer's own. */
  answer: z.enum(OFFER_ANSWERS).nullable(),
});
export type Posting = z.infer<typeof postingSchema>;

/** Lets a composer say so before anything is typed. */
const obstacleSchema = z.object({
  obstacle: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type Obstacle = z.infer<typeof obstacleSchema>['obstacle'];

const onOffer = { method: 'POST', params: byId, response: offerSchema } as const;
const onPosting = { method: 'POST', params: byId, response: postingSchema } as const;

export const offerRoutes = {
  sendOffer: {
    method: 'POST',
    path: '/api/offers',
    access: 'participant',
    summary: 'Send a student a scout or an offer',
    body: offerInput,
    response: offerSchema,
  },
  getOfferObstacle: {
    method: 'GET',
    path: '/api/people/:id/offer-obstacle',
    summary: 'Why an offer to this person would be refused now, if it would',
    params: byId,
    response: obstacleSchema,
  },
  listOffers: {
    method: 'GET',
    path: '/api/offers',
    summary: 'Offers received and not declined, or all those sent; newest first',
    query: pageQuery.extend({ box: z.enum(['received', 'sent']).default('received') }),
    response: pageOf(offerSchema),
  },
  acceptOffer: {
    ...onOffer,
    path: '/api/offers/:id/accept',
    summary: 'Accept an offer, which opens a thread',
  },
  declineOffer: { ...onOffer, path: '/api/offers/:id/decline', summary: 'Decline an offer' },

  publishPosting: {
    method: 'POST',
    path: '/api/postings',
    access: 'participant',
    summary: 'Publish an internship posting, as a recruiter',
    body: postingInput,
    response: postingSchema,
  },
  getPostingObstacle: {
    method: 'GET',
    path: '/api/posting-obstacle',
    summary: 'Why a new posting would be refused now, if it would',
    response: obstacleSchema,
  },
  listPostings: {
    method: 'GET',
    path: '/api/postings',
    summary: 'Open internship postings that the caller has not declined, or all of their own; newest first',
    query: pageQuery.extend({ box: z.enum(['open', 'own']).default('open') }),
    response: pageOf(postingSchema),
  },
  acceptPosting: {
    ...onPosting,
    path: '/api/postings/:id/accept',
    summary: 'Accept a posting, which opens a thread with its recruiter',
  },
  declinePosting: { ...onPosting, path: '/api/postings/:id/decline', summary: 'Hide a posting' },
  closePosting: { ...onPosting, path: '/api/postings/:id/close', summary: 'Close one’s own posting' },
} as const satisfies RouteTable;
