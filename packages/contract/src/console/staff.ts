import { z } from 'zod';
import { instant, pageOf } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { email, newPassword, password } from '../routes/accounts';
import { BY_A_MODERATOR, change, decision, longPageQuery, read } from './parts';

const moderatorSchema = z.object({ id: z.string(), name: z.string(), email: z.string() });
const signedIn = z.object({ token: z.string(), moderator: moderatorSchema });

const colleagueSchema = moderatorSchema.extend({ createdAt: instant, shutOutAt: instant.nullable() });
export type Colleague = z.infer<typeof colleagueSchema>;

const newModerator = z.object({
  name: exemptText(BY_A_MODERATOR, { label: 'a name', max: LIMITS.name, singleLine: true }),
  email,
  password: newPassword,
});

export const staffRoutes = {
  createFirstModerator: {
    method: 'POST',
    path: '/api/console/setup',
    access: 'anyone',
    hashesPassword: true,
    summary: 'Create the first moderator, with the code that the server printed',
    body: newModerator.extend({ code: exemptText('a secret', { label: 'the set-up code', max: 100 }) }),
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/api/console/login',
    access: 'anyone',
    hashesPassword: true,
    summary: 'Sign in as a moderator',
    body: z.object({ email, password }),
    response: signedIn,
  },
  signOut: { ...change, path: '/api/console/logout', summary: 'End this moderator session' },
  getModerator: {
    ...read,
    path: '/api/console/me',
    summary: 'The moderator who is signed in',
    response: moderatorSchema,
  },
  changePassword: {
    ...change,
    path: '/api/console/password',
    hashesPassword: true,
    summary: 'Change this moderator’s password and end their other sessions',
    body: z.object({ currentPassword: password, newPassword }),
  },
  listModerators: {
    ...read,
    path: '/api/console/moderators',
    summary: 'Moderators past and present, oldest first',
    query: longPageQuery,
    response: pageOf(colleagueSchema),
  },
  addModerator: {
    ...change,
    path: '/api/console/moderators',
    hashesPassword: true,
    summary: 'Add a moderator, or let one who was shut out back in with a new password',
    body: newModerator,
  },
  shutOutModerator: {
    ...decision,
    path: '/api/console/moderators/:id/shut-out',
    summary: 'End another moderator’s sessions and right to sign in. Their log entries stay',
  },
} as const satisfies RouteTable;
