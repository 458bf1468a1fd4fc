import { z } from 'zod';
import { byId, instant, pageOf, pageQuery } from '../core/fields';
import type { RouteTable } from '../core/route';
import { DOCUMENT_KINDS, ownProfileSchema } from '../routes/profiles';
import { decision, longPageQuery, read, reasonText } from './parts';

const submissionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  legalName: z.string(),
  submittedAt: instant,
  decidedAt: instant.nullable(),
  profile: ownProfileSchema,
  documents: z.array(z.object({ id: z.string(), kind: z.enum(DOCUMENT_KINDS), mediaType: z.string() })),
});
export type Submission = z.infer<typeof submissionSchema>;

const recruiterSchema = z.object({ userId: z.string(), profile: ownProfileSchema });
export type Recruiter = z.infer<typeof recruiterSchema>;

export const verificationRoutes = {
  listSubmissions: {
    ...read,
    path: '/api/console/submissions',
    summary: 'The verifications that wait, oldest first, and how many wait in all',
    query: longPageQuery,
    response: z.object({ items: z.array(submissionSchema), next: z.string().nullable(), waiting: z.int() }),
  },
  getSubmission: {
    ...read,
    path: '/api/console/submissions/:id',
    summary: 'One verification, waiting or decided',
    params: byId,
    response: submissionSchema,
  },
  getDocument: {
    ...read,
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
    body: z.object({ reason: reasonText() }),
  },
  listRecruiters: {
    ...read,
    path: '/api/console/recruiters',
    summary: 'Approved workers who hold or ask for the recruiter flag',
    query: pageQuery.extend({ only: z.enum(['asking', 'holding']).optional() }),
    response: pageOf(recruiterSchema),
  },
  setRecruiter: {
    ...decision,
    path: '/api/console/recruiters/:id',
    summary: 'Grant, refuse or revoke the recruiter flag',
    body: z.object({ recruiter: z.boolean() }),
  },
} as const satisfies RouteTable;
