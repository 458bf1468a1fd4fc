import { z } from 'zod';
import { suspensionSchema } from '../core/errors';
import { byId, clientId, instant, pageOf, pageQuery } from '../core/fields';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { ownProfileSchema } from '../routes/profiles';
import { yellowCardSchema } from '../routes/safety';
import { caseSummarySchema, PENALTIES } from './cases';
import { decision, longPageQuery, read, reasonText } from './parts';

const identity = z.object({ id: z.string(), email: z.string(), name: z.string().nullable() });

const userSummarySchema = identity.extend({ affiliation: z.string().nullable(), suspended: z.boolean() });
export type UserSummary = z.infer<typeof userSummarySchema>;

const userRecordSchema = identity.extend({
  joinedAt: instant,
  profile: ownProfileSchema.nullable(),
  suspension: suspensionSchema.nullable(),
  cards: z.array(yellowCardSchema),
  cases: z.array(caseSummarySchema),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

export const userRoutes = {
  findUsers: {
    ...read,
    path: '/api/console/users',
    summary: 'Users whose name or e-mail holds the text, in any case, width or kana. Each lookup is logged',
    query: longPageQuery.extend({
      text: exemptText('never stored', { label: 'a name or e-mail', max: 254, singleLine: true }),
    }),
    response: pageOf(userSummarySchema),
  },
  getUser: {
    ...read,
    path: '/api/console/users/:id',
    summary: 'A user’s profile, cards, suspension and latest cases. Each opening is logged',
    params: byId,
    response: userRecordSchema,
  },
  listUserCases: {
    ...read,
    path: '/api/console/users/:id/cases',
    summary: 'Every case about a user, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(caseSummarySchema),
  },
  penalise: {
    ...decision,
    path: '/api/console/users/:id/penalty',
    summary: 'Card, suspend or delete a user',
    body: z.object({ penalty: z.enum(PENALTIES, 'Choose a penalty.'), reason: reasonText(), clientId }),
  },
  liftSuspension: { ...decision, path: '/api/console/users/:id/lift', summary: 'End a suspension early' },
  undoCard: {
    ...decision,
    path: '/api/console/cards/:id/undo',
    summary: 'Take back a card, and the suspension that it brought',
  },
} as const satisfies RouteTable;
