import { z } from 'zod';
import { suspensionSchema } from '../core/errors';
import { done, instant } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { countCharacters, exempt, exemptText, tidy } from '../core/text';
import { ownProfileSchema } from './profiles';

const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@example.com.';

export const email = exempt(
  'never shown to other users',
  z
    .string({ error: NOT_AN_EMAIL })
    .trim()
    .max(254, { error: NOT_AN_EMAIL, abort: true })
    .overwrite(tidy)
    .toLowerCase()
    .regex(z.regexes.email, NOT_AN_EMAIL),
);

export const password = exemptText('a secret', { label: 'your password', max: LIMITS.passwordMax }).overwrite(
  (text) => text.normalize('NFKC'),
);

export const newPassword = password.refine(
  (text) => countCharacters(text) >= LIMITS.passwordMin,
  `Use at least ${LIMITS.passwordMin} characters.`,
);

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  status: z.enum(['active', 'suspended']),
  suspension: suspensionSchema.nullable(),
  /** Null until profile setup is done. */
  profile: ownProfileSchema.nullable(),
  yellowCards: z.int(),
  isPremium: z.boolean(),
  premiumUntil: instant.nullable(),
  points: z.int(),
  snsSharePermitted: z.boolean(),
  /** New requests and offers are turned away. */
  paused: z.boolean(),
  createdAt: instant,
});
export type Account = z.infer<typeof accountSchema>;

const signedIn = z.object({ token: z.string(), account: accountSchema });

export const serviceInfoSchema = z.object({
  timeZone: z.string(),
  operatorContact: z.string().nullable(),
  billingEnabled: z.boolean(),
  demo: z.boolean(),
  /** The server's clock, which decides what is in the past. */
  now: instant,
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;

export const accountRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: 'Whether the server and its database answer',
    response: done,
  },
  getServiceInfo: {
    method: 'GET',
    path: '/api/service',
    access: 'anyone',
    summary: 'The time zone, clock and operator of this service',
    response: serviceInfoSchema,
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'anyone',
    hashesPassword: true,
    summary: 'Create an account and sign in',
    body: z.object({ email, password: newPassword }),
    response: signedIn,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'anyone',
    hashesPassword: true,
    summary: 'Sign in',
    body: z.object({ email, password }),
    response: signedIn,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    access: 'signedIn',
    summary: 'End this session',
    response: done,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'active',
    hashesPassword: true,
    summary: 'Change the password and end all other sessions',
    body: z.object({ currentPassword: password, newPassword }),
    response: done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'anyone',
    hashesPassword: true,
    summary:
      'Set a new password with the one-time code of a /reset-password?code= link from the operator, and sign in',
    body: z.object({
      code: exemptText('a secret', { label: 'the reset code', max: 100, singleLine: true }),
      newPassword,
    }),
    response: signedIn,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    summary: 'The signed-in account',
    response: accountSchema,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/me',
    access: 'active',
    summary: 'Change the share permission, or pause new requests and offers',
    body: z.object({ snsSharePermitted: z.boolean().optional(), paused: z.boolean().optional() }),
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    summary: 'Erase the account with all of its records and files',
    response: done,
  },
} as const satisfies RouteTable;
