import { RULES } from '@alumni/text-check';
import { z } from 'zod';
import { suspensionSchema } from '../core/errors';
import { byId, id, instant } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText, isBlank } from '../core/text';
import { TARGET_TYPES, yellowCardSchema } from '../routes/safety';
import { messageSchema } from '../routes/threads';
import { BY_A_MODERATOR, decision, moderatorOnly } from './verification';

const rule = z.enum(RULES).nullable();
const reason = (optional: boolean): z.ZodString =>
  exemptText(BY_A_MODERATOR, { label: 'a reason', max: LIMITS.reportReason, optional });

export const PENALTIES = ['card', 'suspend', 'delete'] as const;
export type Penalty = (typeof PENALTIES)[number];

export const markedTextSchema = z.object({
  text: z.string(),
  spans: z.array(z.tuple([z.int(), z.int()])),
  reasons: z.array(z.string()),
});
export type MarkedText = z.infer<typeof markedTextSchema>;

const caseSummary = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  authorId: z.string(),
  rule,
  state: z.enum(['open', 'actioned', 'dismissed']),
  removed: z.boolean(),
  openedAt: instant,
});
export type CaseSummary = z.infer<typeof caseSummary>;

const userSummary = z.object({ id: z.string(), email: z.string(), name: z.string().nullable() });

export const userRecordSchema = userSummary.extend({
  suspension: suspensionSchema.nullable(),
  cards: z.array(yellowCardSchema),
  cases: z.array(caseSummary),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

const read = { ...moderatorOnly, method: 'GET' } as const;

export const caseRoutes = {
  countQueues: {
    ...read,
    path: '/api/console/counts',
    summary: 'How much waits in each queue',
    response: z.object({ verification: z.int(), reported: z.int(), flagged: z.int() }),
  },
  listCases: {
    ...read,
    path: '/api/console/cases',
    summary: 'The first 100 open cases of a queue, worst and then oldest first',
    query: z.object({ queue: z.enum(['reported', 'flagged']) }),
    response: z.object({ items: z.array(caseSummary) }),
  },
  getCase: {
    ...read,
    path: '/api/console/cases/:id',
    summary: 'A case with its text, reports and the messages around it. Each opening is logged',
    params: byId,
    response: caseSummary.extend({
      snapshots: z.array(markedTextSchema),
      reports: z.array(z.object({ rule, reason: z.string() })),
      around: z.array(messageSchema),
    }),
  },
  getCaseFile: {
    ...read,
    path: '/api/console/cases/:id/messages/:messageId/file',
    summary: 'The attachment of a message around a case',
    params: z.object({ id, messageId: id }),
    response: 'file',
  },
  decideCase: {
    ...decision,
    path: '/api/console/cases/:id/decision',
    summary: 'Decide a case, once. Neither removal nor a penalty dismisses it',
    body: z
      .object({
        remove: z.boolean(),
        penalty: z.enum(PENALTIES).nullable(),
        reason: reason(true).default(''),
      })
      .refine((body) => !body.penalty || !isBlank(body.reason), {
        path: ['reason'],
        error: 'Enter a reason.',
      }),
  },
  undoRemoval: {
    ...decision,
    path: '/api/console/cases/:id/restore',
    summary: 'Bring back what a case removed',
  },
  findUsers: {
    ...read,
    path: '/api/console/users',
    summary: 'Up to 100 users whose name or e-mail holds the text',
    query: z.object({
      text: exemptText('never stored', { label: 'a name or e-mail', max: 254, singleLine: true }),
    }),
    response: z.object({ items: z.array(userSummary) }),
  },
  getUser: {
    ...read,
    path: '/api/console/users/:id',
    summary: 'A user’s cards, suspension and latest cases',
    params: byId,
    response: userRecordSchema,
  },
  penalise: {
    ...decision,
    path: '/api/console/users/:id/penalty',
    summary: 'Card, suspend or delete a user',
    body: z.object({ penalty: z.enum(PENALTIES, 'Choose a penalty.'), reason: reason(false) }),
  },
  liftSuspension: { ...decision, path: '/api/console/users/:id/lift', summary: 'End a suspension early' },
  undoCard: {
    ...decision,
    path: '/api/console/cards/:id/undo',
    summary: 'Take back a card, and the suspension that it brought',
  },
} as const satisfies RouteTable;
