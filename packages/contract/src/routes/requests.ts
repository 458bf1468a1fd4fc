import { z } from 'zod';
import { byId, clientId, id, instant, pageOf, pageQuery, wholeNumber } from '../core/fields';
import type { RouteTable } from '../core/route';
import { PRESET_COUNT } from '../rules/presets';
import { personSchema } from './profiles';

export const REQUEST_STATES = ['pending', 'accepted', 'declined', 'expired', 'withdrawn'] as const;
export type RequestState = (typeof REQUEST_STATES)[number];

export const talkRequestSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  other: personSchema,
  presetId: z.int(),
  text: z.string(),
  state: z.enum(REQUEST_STATES),
  /** Set once accepted. */
  threadId: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant,
});
export type TalkRequest = z.infer<typeof talkRequestSchema>;

export const talkRequestInput = z.object({
  toId: id,
  presetId: wholeNumber(1, PRESET_COUNT, 'Choose one of the opening messages.'),
  /** The user agrees to pay a point if the day's requests are used up. */
  spendPoint: z.boolean().default(false),
  clientId,
});

const answer = { method: 'POST', params: byId, response: talkRequestSchema } as const;

export const requestRoutes = {
  sendRequest: {
    method: 'POST',
    path: '/api/requests',
    access: 'participant',
    summary: 'Send a preset opening message. Crossing their pending request opens the thread at once',
    body: talkRequestInput,
    response: talkRequestSchema,
  },
  listRequests: {
    method: 'GET',
    path: '/api/requests',
    summary: 'Pending requests received, or those sent that are pending, declined or expired',
    query: pageQuery.extend({ box: z.enum(['received', 'sent']).default('received') }),
    response: pageOf(talkRequestSchema),
  },
  getRequestAllowance: {
    method: 'GET',
    path: '/api/request-allowance',
    summary: 'How many free requests are left today',
    response: z.object({ left: z.int(), resetsAt: instant }),
  },
  acceptRequest: {
    ...answer,
    path: '/api/requests/:id/accept',
    access: 'participant',
    summary: 'Accept a request, which opens its thread',
  },
  declineRequest: { ...answer, path: '/api/requests/:id/decline', summary: 'Decline a request' },
  withdrawRequest: { ...answer, path: '/api/requests/:id/withdraw', summary: 'Take back a request' },
} as const satisfies RouteTable;
