import { z } from 'zod';
import {
  byId,
  calendarDate,
  clientId,
  clockTime,
  done,
  instant,
  pageOf,
  pageQuery,
  wholeNumber,
} from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText, userText } from '../core/text';

export const PLACE_TYPES = ['cafe', 'office', 'online', 'other'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];
export const PLACE_TYPE_NAMES: Record<PlaceType, string> = {
  cafe: 'Café',
  office: 'Office',
  online: 'Online',
  other: 'Other',
};

export const VISIT_STATES = ['proposed', 'accepted', 'declined', 'cancelled', 'completed'] as const;
export type VisitState = (typeof VISIT_STATES)[number];

const noAlcohol = z
  .boolean('Tick the pledge that no alcohol will be served.')
  .refine(Boolean, 'Tick the pledge that no alcohol will be served.');

/** The shape of the visit form. `visitPlanError` holds its safety rules. */
export const visitInput = z.object({
  date: calendarDate,
  startTime: clockTime,
  endTime: clockTime,
  placeType: z.enum(
    PLACE_TYPES,
    'Choose café, office, online or other. Homes and private rooms are not allowed.',
  ),
  placeName: userText('visit', { label: 'the name of the place', max: LIMITS.placeName, singleLine: true }),
  noAlcohol,
  clientId,
});
export type VisitInput = z.output<typeof visitInput>;

export const visitSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** The message that shows this visit as a card. */
  messageId: z.string(),
  proposerId: z.string(),
  studentId: z.string(),
  workerId: z.string(),
  start: instant,
  end: instant,
  placeType: z.enum(PLACE_TYPES),
  placeName: z.string(),
  state: z.enum(VISIT_STATES),
  /** Declined by a counter-proposal. */
  replaced: z.boolean(),
  proposerPledgedAt: instant,
  accepterPledgedAt: instant.nullable(),
  reviewed: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

export const reviewInput = z.object({
  stars: wholeNumber(1, 5, 'Choose 1 to 5 stars.'),
  comment: userText('review', { label: 'your comment', max: LIMITS.review, optional: true }).default(''),
  clientId,
});

export const reviewSchema = z.object({
  id: z.string(),
  studentInitials: z.string(),
  /** Null once removed. */
  stars: z.int().nullable(),
  comment: z.string(),
  removed: z.boolean(),
  createdAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;

export const conductInput = z.object({
  keptRules: z.boolean('Answer yes or no.'),
  details: exemptText('a report must be able to quote abuse', {
    label: 'what happened',
    max: LIMITS.reportReason,
    optional: true,
  }).default(''),
});

const step = { method: 'POST', params: byId, response: visitSchema } as const;

export const visitRoutes = {
  proposeVisit: {
    ...step,
    path: '/api/threads/:id/visits',
    access: 'participant',
    summary: 'Propose a visit in a thread',
    body: visitInput,
  },
  counterVisit: {
    ...step,
    path: '/api/visits/:id/counter',
    access: 'participant',
    summary: 'Replace a proposal with another',
    body: visitInput,
  },
  acceptVisit: {
    ...step,
    path: '/api/visits/:id/accept',
    access: 'participant',
    summary: 'Accept a proposal, with the pledge',
    body: z.object({ noAlcohol }),
  },
  declineVisit: { ...step, path: '/api/visits/:id/decline', summary: 'Decline a proposal' },
  cancelVisit: {
    ...step,
    path: '/api/visits/:id/cancel',
    summary: 'Cancel a proposal, or an accepted visit that has not started',
  },
  completeVisit: {
    ...step,
    path: '/api/visits/:id/complete',
    summary: 'Mark an accepted visit completed, once it has started',
  },
  getVisit: {
    method: 'GET',
    path: '/api/visits/:id',
    summary: 'One visit',
    params: byId,
    response: visitSchema,
  },
  listUpcomingVisits: {
    method: 'GET',
    path: '/api/visits',
    summary: 'Up to 100 accepted visits, soonest first: those ahead, and the last 30 days’ not yet completed',
    response: z.object({ items: z.array(visitSchema) }),
  },
  getVisitCalendar: {
    method: 'GET',
    path: '/api/visits/:id/calendar.ics',
    summary: 'An accepted visit as a calendar file',
    params: byId,
    response: 'file',
  },
  reviewVisit: {
    method: 'POST',
    path: '/api/visits/:id/review',
    summary: 'Review a completed visit, as its student',
    params: byId,
    body: reviewInput,
    response: reviewSchema,
  },
  answerConduct: {
    method: 'POST',
    path: '/api/visits/:id/conduct',
    summary: 'Say privately whether a completed visit kept to the rules. "No" files a report',
    params: byId,
    body: conductInput,
    response: done,
  },
  listReviews: {
    method: 'GET',
    path: '/api/people/:id/reviews',
    summary: 'The reviews of a worker, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(reviewSchema),
  },
} as const satisfies RouteTable;
