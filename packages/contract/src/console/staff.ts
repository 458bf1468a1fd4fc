import { z } from 'zod';
import { done, instant, pageOf, pageQuery } from '../core/fields';
import type { RouteTable } from '../core/route';
import { moderatorOnly, moderatorSchema, verificationRoutes } from './verification';

export const ACTION_NAMES = {
  open_document: 'Opened a document',
  approve: 'Approved',
  reject: 'Rejected',
  grant_recruiter: 'Granted the recruiter flag',
  revoke_recruiter: 'Withheld the recruiter flag',
  open_case: 'Opened a case',
  open_attachment: 'Opened an attachment',
  open_user: 'Opened a user’s record',
  dismiss: 'Dismissed a case',
  remove: 'Removed content',
  restore: 'Restored content',
  card: 'Gave a yellow card',
  undo_card: 'Took back a card',
  suspend: 'Suspended',
  lift: 'Lifted a suspension',
  delete: 'Deleted an account',
  change_words: 'Changed the word lists',
  add_moderator: 'Added a moderator',
} as const;
export type LoggedAction = keyof typeof ACTION_NAMES;

const logEntry = z.object({
  id: z.string(),
  at: instant,
  moderator: z.string(),
  action: z.enum(Object.keys(ACTION_NAMES) as LoggedAction[]),
  userId: z.string().nullable(),
});

export const staffRoutes = {
  listModerators: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/moderators',
    summary: 'Every moderator',
    response: z.object({ items: z.array(moderatorSchema) }),
  },
  addModerator: {
    ...moderatorOnly,
    method: 'POST',
    path: '/api/console/moderators',
    summary: 'Add a moderator',
    body: verificationRoutes.createFirstModerator.body.omit({ code: true }),
    response: done,
  },
  listLog: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/log',
    summary: 'What moderators read and did, newest first',
    query: pageQuery,
    response: pageOf(logEntry),
  },
} as const satisfies RouteTable;
