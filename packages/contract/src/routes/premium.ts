import { z } from 'zod';
import { instant, instantInput, pageOf, pageQuery } from '../core/fields';
import type { RouteTable } from '../core/route';

export const POINT_REASON_NAMES = {
  monthly_grant: 'Monthly Premium points',
  extra_request: 'Extra talk request',
  post_boost: 'Timeline boost',
} as const;
export type PointReason = keyof typeof POINT_REASON_NAMES;

export const pointEntrySchema = z.object({
  id: z.string(),
  delta: z.int(),
  reason: z.enum(Object.keys(POINT_REASON_NAMES) as PointReason[]),
  at: instant,
});
export type PointEntry = z.infer<typeof pointEntrySchema>;

export const subscriptionSchema = z.object({
  isPremium: z.boolean(),
  premiumUntil: instant.nullable(),
  /** Another month follows at `premiumUntil`. */
  renews: z.boolean(),
  points: z.int(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const onSubscription = { path: '/api/subscription', response: subscriptionSchema } as const;

export const premiumRoutes = {
  getSubscription: { ...onSubscription, method: 'GET', summary: 'The caller’s Premium and points' },
  subscribe: {
    ...onSubscription,
    method: 'POST',
    summary: 'Start Premium, or resume its renewal. A month that is running is not granted again',
  },
  restoreSubscription: {
    ...onSubscription,
    method: 'POST',
    path: '/api/subscription/restore',
    summary: 'Apply any renewal that is due, and return the subscription. It never starts one',
  },
  cancelSubscription: {
    ...onSubscription,
    method: 'DELETE',
    summary: 'Stop renewing. Premium lasts to the end of the running month, and points stay',
  },
  listPoints: {
    method: 'GET',
    path: '/api/points',
    summary: 'The point ledger, newest first',
    query: pageQuery,
    response: pageOf(pointEntrySchema),
  },
} as const satisfies RouteTable;

/** Served by the demo alone, and so kept out of the table of routes. */
export const demoRoutes = {
  renewEarly: {
    method: 'POST',
    path: '/api/demo/renewal',
    summary: 'Make the renewal that is due at the given time happen now',
    body: z.object({ due: instantInput }),
    response: subscriptionSchema,
  },
} as const satisfies RouteTable;
