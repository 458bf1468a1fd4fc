import { z } from 'zod';
import { byId, done, instant, pageOf, pageQuery } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { email, newPassword, password } from '../routes/accounts';
import { DOCUMENT_KINDS, ownProfileSchema } from '../routes/profiles';

export const BY_A_MODERATOR = 'written by a moderator';

export const moderatorSchema = z.object({ id: z.string(), name: z.string(), email: z.string() });
const signedIn = z.object({ token: z.string(), moderator: moderatorSchema });

export const submissionSchema = z.object({
  id: z.string(),
  legalName: z.string(),
  submittedAt: instant,
  profile: ownProfileSchema,
  documents: z.array(z.object({ id: z.string(), kind: z.enum(DOCUMENT_KINDS), mediaType: z.string() })),
});
export type Submission = z.infer<typeof submissionSchema>;

const recruiterSchema = z.object({ userId: z.string(), profile: ownProfileSchema });
export type Recruiter = z.infer<typeof recruiterSchema>;

export const moderatorOnly = { access: 'moderator' } as const;
export const decision = { ...moderatorOnly, method: 'POST', params: byId, response: done } as const;

export const verificationRoutes = {
  createFirstModerator: {
    method: 'POST',
    path: '/api/console/setup',
    access: 'anyone',
    summary: 'Create the first moderator, with the code that the server printed',
    body: z.object({
      code: exemptText('a secret', { label: 'the set-up code', max: 100 }),
      name: exemptText(BY_A_MODERATOR, { label: 'your name', max: LIMITS.name, singleLine: true }),
      email,
      password: newPassword,
    }),
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/api/console/login',
    access: 'anyone',
    summary: 'Sign in as a moderator',
    body: z.object({ email, password }),
    response: signedIn,
  },
  signOut: {
    ...moderatorOnly,
    method: 'POST',
    path: '/api/console/logout',
    summary: 'End this moderator session',
    response: done,
  },
  listSubmissions: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/submissions',
    summary: 'The 100 verifications that have waited longest, and how many wait in all',
    response: z.object({ items: z.array(submissionSchema), waiting: z.int() }),
  },
  getDocument: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/documents/:id',
    summary: 'A verification document. Each opening is logged',
    params: byId,
    response: 'file',
  },
  approve: {
    ...decision,
    path: '/api/console/submissions/:id/approve',
    summary: 'Approve a worker',
    body: z.object({ recruiter: z.boolean().default(false) }),
  },
  reject: {
    ...decision,
    path: '/api/console/submissions/:id/reject',
    summary: 'Reject documents, with a reason that the worker sees',
    body: z.object({ reason: exemptText(BY_A_MODERATOR, { label: 'a reason', max: LIMITS.reportReason }) }),
  },
  listRecruiters: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/recruiters',
    summary: 'Approved workers who hold or ask for the recruiter flag',
    query: pageQuery,
    response: pageOf(recruiterSchema),
  },
  setRecruiter: {
    ...decision,
    path: '/api/console/recruiters/:id',
    summary: 'Grant, refuse or revoke the recruiter flag',
    body: z.object({ recruiter: z.boolean() }),
  },
} as const satisfies RouteTable;
