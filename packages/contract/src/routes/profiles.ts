import { z } from 'zod';
import { byId, instant, year, yesOrNo } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText, userText } from '../core/text';
import { INDUSTRIES } from '../rules/industries';
import { initialsOfName, readTypedInitials, ROLES, VERIFY_STATUSES } from '../rules/people';

export const role = z.enum(ROLES, 'Choose student or working person.');
export const industry = z.enum(INDUSTRIES, 'Choose an industry from the list.');

const affiliation = (label: string): z.ZodString =>
  userText('profile', { label, max: LIMITS.affiliation, singleLine: true });

export const profileInput = z
  .object({
    role,
    displayName: userText('profile', { label: 'your name', max: LIMITS.name, singleLine: true }),
    useInitials: z.boolean().default(false),
    /** Taken from the name when left empty. */
    initials: exemptText('two letters at most', {
      label: 'your initials',
      max: 10,
      optional: true,
      singleLine: true,
    }).default(''),
    university: affiliation('your university'),
    gradYear: year,
    industries: z
      .array(industry)
      .max(LIMITS.industries, `Choose up to ${LIMITS.industries} industries.`)
      .default([]),
    bio: userText('profile', { label: 'your bio', max: LIMITS.bio, optional: true }).default(''),
    /** Workers only. */
    employment: z
      .object({
        company: affiliation('your company'),
        industry,
        jobType: affiliation('your job type'),
        joinYear: year,
      })
      .nullish(),
    /** Must be true the first time. */
    acceptRules: z.boolean().optional(),
  })
  .superRefine((profile, context) => {
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (profile.role === 'worker' && !profile.employment) fault('employment', 'Enter where you work.');
    if (!(profile.initials ? readTypedInitials(profile.initials) : initialsOfName(profile.displayName))) {
      fault('initials', 'Type your initials as one or two Latin letters, such as YT.');
    }
  });
export type ProfileInput = z.output<typeof profileInput>;

export const RULES_NOT_ACCEPTED = 'Accept the community rules and privacy notice to continue.';

const employmentSchema = z.object({ company: z.string(), industry, jobType: z.string(), joinYear: z.int() });
export type Employment = z.infer<typeof employmentSchema>;

const sharedFields = {
  role,
  initials: z.string(),
  university: z.string(),
  gradYear: z.int(),
  industries: z.array(industry),
  employment: employmentSchema.nullable(),
  isRecruiter: z.boolean(),
  rating: z.object({ average: z.number().nullable(), count: z.int() }),
};

export const ownProfileSchema = z.object({
  ...sharedFields,
  displayName: z.string(),
  useInitials: z.boolean(),
  bio: z.string(),
  verifyStatus: z.enum(VERIFY_STATUSES),
  verifyReason: z.string().nullable(),
  recruiterRequested: z.boolean(),
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;

/** A user as others see them. `name` is their initials if they chose so. */
export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  ...sharedFields,
  verified: z.boolean(),
  repliesFast: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** Where the viewer stands with a person, which decides the profile's main action. */
export const relationSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['self', 'open', 'not_verified', 'premium_required', 'paused']) }),
  z.object({ state: z.literal('talking'), threadId: z.string() }),
  z.object({ state: z.enum(['sent', 'received']), requestId: z.string() }),
  z.object({ state: z.literal('declined_recently'), until: instant }),
]);
export type Relation = z.infer<typeof relationSchema>;

export const personDetailSchema = personSchema.extend({ bio: z.string(), relation: relationSchema });
export type PersonDetail = z.infer<typeof personDetailSchema>;

export const verificationFields = z.object({
  legalName: exemptText('read by moderators only', {
    label: 'your legal name',
    max: LIMITS.affiliation,
    singleLine: true,
  }),
  wantsRecruiter: yesOrNo.default(false),
});

export const DOCUMENT_KINDS = ['identity', 'affiliation'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const profileRoutes = {
  saveProfile: {
    method: 'PUT',
    path: '/api/profile',
    access: 'active',
    summary: 'Set up or edit the profile',
    body: profileInput,
    response: ownProfileSchema,
  },
  getPerson: {
    method: 'GET',
    path: '/api/people/:id',
    summary: 'A profile, with where the viewer stands',
    params: byId,
    response: personDetailSchema,
  },
  submitVerification: {
    method: 'POST',
    path: '/api/verification',
    summary: 'Send both documents for verification, replacing any earlier ones',
    multipart: { files: DOCUMENT_KINDS, fields: verificationFields },
    response: ownProfileSchema,
  },
  askToBeRecruiter: {
    method: 'POST',
    path: '/api/recruiter-request',
    summary: 'Ask a moderator for the recruiter flag',
    response: ownProfileSchema,
  },
} as const satisfies RouteTable;
