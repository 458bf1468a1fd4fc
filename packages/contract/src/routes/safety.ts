import { RULES, WORD_LISTS } from '@alumni/text-check';
import { z } from 'zod';
import { byId, clientId, done, id, instant, pageOf, pageQuery } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';

export const TARGET_TYPES = ['user', 'message', 'post', 'comment', 'review', 'offer', 'posting'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const reportInput = z.object({
  targetType: z.enum(TARGET_TYPES, 'Say what kind of thing you are reporting.'),
  targetId: id,
  /** The rule that the reporter thinks was broken, if one fits. */
  rule: z.enum(RULES).nullish(),
  reason: exemptText('a report must be able to quote abuse', {
    label: 'what happened',
    max: LIMITS.reportReason,
  }),
  clientId,
});

export const listEntrySchema = z.object({
  text: z.string(),
  list: z.enum(WORD_LISTS),
  rule: z.enum(RULES).nullable(),
  except: z.array(z.string()).optional(),
  context: z.string().optional(),
});

export const blockedPersonSchema = z.object({
  id: z.string(),
  name: z.string(),
  initials: z.string(),
  blockedAt: instant,
});
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;

export const yellowCardSchema = z.object({ id: z.string(), reason: z.string(), createdAt: instant });

export const safetyRoutes = {
  report: {
    method: 'POST',
    path: '/api/reports',
    summary: 'Report a user or something they wrote',
    body: reportInput,
    response: done,
  },
  block: { method: 'PUT', path: '/api/blocks/:id', summary: 'Block a user', params: byId, response: done },
  unblock: {
    method: 'DELETE',
    path: '/api/blocks/:id',
    summary: 'Lift a block',
    params: byId,
    response: done,
  },
  listBlocks: {
    method: 'GET',
    path: '/api/blocks',
    summary: 'The users whom the caller has blocked',
    query: pageQuery,
    response: pageOf(blockedPersonSchema),
  },
  listYellowCards: {
    method: 'GET',
    path: '/api/yellow-cards',
    summary: 'The caller’s card history',
    query: pageQuery,
    response: pageOf(yellowCardSchema),
  },
  getRefuseList: {
    method: 'GET',
    path: '/api/refuse-list',
    access: 'active',
    summary:
      'The list with which the app refuses text at once. Entries are null if the given version is current',
    query: z.object({
      version: exemptText('a version', { label: 'the version', max: 64, optional: true }).optional(),
    }),
    response: z.object({ version: z.string(), entries: z.array(listEntrySchema).nullable() }),
  },
  noteRefusal: {
    method: 'POST',
    path: '/api/refusals',
    access: 'active',
    summary: 'Tell the rule, never the text, of a refusal by the app: one client id for each different text',
    body: z.object({ rule: z.enum(RULES), clientId }),
    response: done,
  },
} as const satisfies RouteTable;
