import { z } from 'zod';
import { instant, pageOf, pageQuery } from '../core/fields';
import type { RouteTable } from '../core/route';
import { read } from './parts';

export const ACTION_NAMES = {
  open_document: 'Opened a document',
  approve: 'Approved',
  reject: 'Rejected',
  grant_recruiter: 'Granted the recruiter flag',
  revoke_recruiter: 'Withheld the recruiter flag',
  open_case: 'Opened a case',
  open_attachment: 'Opened an attachment',
  find_users: 'Looked up users',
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
  shut_out: 'Shut out a moderator',
  change_password: 'Changed their password',
} as const;
export type LoggedAction = keyof typeof ACTION_NAMES;

/** The actions that change nothing. */
export const READINGS: LoggedAction[] = [
  'open_document',
  'open_case',
  'open_attachment',
  'find_users',
  'open_user',
];

export const logEntrySchema = z.object({
  id: z.string(),
  at: instant,
  moderator: z.string(),
  action: z.enum(Object.keys(ACTION_NAMES) as LoggedAction[]),
  userId: z.string().nullable(),
  caseId: z.string().nullable(),
  /** The name of the user or moderator concerned. */
  subject: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const logRoutes = {
  listLog: {
    ...read,
    path: '/api/console/log',
    summary: 'What moderators read and did, newest first',
    query: pageQuery.extend({ show: z.enum(['everything', 'changes']).default('everything') }),
    response: pageOf(logEntrySchema),
  },
} as const satisfies RouteTable;
