import { RULES } from '@alumni/text-check';
import { z } from 'zod';
import { byId, clientId, id, instant, pageOf } from '../core/fields';
import type { RouteTable } from '../core/route';
import { exemptText, isBlank } from '../core/text';
import { TARGET_TYPES } from '../routes/safety';
import { messageSchema } from '../routes/threads';
import { logEntrySchema } from './log';
import { decision, longPageQuery, markedTextSchema, read, reasonText } from './parts';

export const PENALTIES = ['card', 'suspend', 'delete'] as const;
export type Penalty = (typeof PENALTIES)[number];

export const CASE_QUEUES = ['reported', 'flagged'] as const;
export type CaseQueue = (typeof CASE_QUEUES)[number];

/** Allowed phrases go out to every phone, so only a few of a user's words may become one. */
export const LONGEST_QUOTED_PHRASE = 30;

const rule = z.enum(RULES).nullable();

export const caseSummarySchema = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  authorId: z.string(),
  authorName: z.string().nullable(),
  rule,
  state: z.enum(['open', 'actioned', 'dismissed']),
  flagged: z.boolean(),
  reportCount: z.int(),
  /** Opened by refused texts alone, so there is nothing to remove. */
  refusalsOnly: z.boolean(),
  removed: z.boolean(),
  openedAt: instant,
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const caseDetailSchema = caseSummarySchema.extend({
  snapshots: z.array(markedTextSchema),
  reports: z.array(z.object({ rule, reason: z.string(), createdAt: instant })),
  around: z.array(messageSchema),
  /** For a comment, the post above it as it now stands. */
  question: z.object({ text: z.string(), removed: z.boolean() }).nullable(),
  /** What moderators have done about it, oldest first. */
  actions: z.array(logEntrySchema),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;

export const caseRoutes = {
  countQueues: {
    ...read,
    path: '/api/console/counts',
    summary: 'How much waits in each queue',
    response: z.object({ verification: z.int(), reported: z.int(), flagged: z.int(), recruiters: z.int() }),
  },
  listCases: {
    ...read,
    path: '/api/console/cases',
    summary: 'The open cases of a queue, worst and then oldest first',
    query: longPageQuery.extend({ queue: z.enum(CASE_QUEUES) }),
    response: pageOf(caseSummarySchema),
  },
  getCase: {
    ...read,
    path: '/api/console/cases/:id',
    summary: 'A case with its text, reports and the messages around it. Each opening is logged',
    params: byId,
    response: caseDetailSchema,
  },
  getCaseFile: {
    ...read,
    path: '/api/console/cases/:id/messages/:messageId/file',
    summary: 'The attachment of a message around a case. Each opening is logged',
    params: z.object({ id, messageId: id }),
    response: 'file',
  },
  decideCase: {
    ...decision,
    path: '/api/console/cases/:id/decision',
    summary:
      'Decide a case, once. With neither removal nor a penalty it is dismissed, and may allow a phrase',
    body: z
      .object({
        remove: z.boolean(),
        penalty: z.enum(PENALTIES).nullable(),
        reason: reasonText(true).default(''),
        /** A few words of the flagged text. They are erased with their author's account. */
        allow: exemptText('part of a text that has been screened', {
          label: 'the phrase',
          max: LONGEST_QUOTED_PHRASE,
          singleLine: true,
        }).optional(),
        clientId,
      })
      .refine((body) => !body.penalty || !isBlank(body.reason), {
        path: ['reason'],
        error: 'Enter a reason.',
      })
      .refine((body) => body.allow === undefined || !(body.remove || body.penalty), {
        path: ['allow'],
        error: 'Only a dismissal can allow a phrase.',
      }),
  },
  undoRemoval: {
    ...decision,
    path: '/api/console/cases/:id/restore',
    summary: 'Bring back what a case removed',
  },
} as const satisfies RouteTable;
