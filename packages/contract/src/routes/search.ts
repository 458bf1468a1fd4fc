import { z } from 'zod';
import { pageOf, pageQuery, wholeNumber, year, yesOrNo } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { industry, personSchema, role } from './profiles';

export const MATCH_REASON_NAMES = {
  wished_industry: 'Matches your industry',
  same_university: 'Same university',
  highly_rated: 'Highly rated',
  replies_fast: 'Replies fast',
  /** Given when nothing else is. */
  other_field: 'Widen your view',
} as const;
export type MatchReason = keyof typeof MATCH_REASON_NAMES;

const containing = (label: string): z.ZodOptional<z.ZodString> =>
  exemptText('never stored', { label, max: LIMITS.affiliation, optional: true, singleLine: true }).optional();

export const searchQuery = pageQuery.extend({
  /** Defaults to workers for a student, and students for a worker. */
  role: role.optional(),
  industry: industry.optional(),
  company: containing('the company'),
  jobType: containing('the job type'),
  university: containing('the university'),
  joinYear: year.optional(),
  minRating: wholeNumber(1, 5, 'Choose 1 to 5 stars.').optional(),
  repliesFast: yesOrNo.optional(),
});
export type SearchQuery = z.output<typeof searchQuery>;

export const PREMIUM_FILTERS = ['joinYear', 'minRating', 'repliesFast'] as const;

export const matchSchema = personSchema.extend({
  reasons: z.array(z.enum(Object.keys(MATCH_REASON_NAMES) as MatchReason[])),
});
export type Match = z.infer<typeof matchSchema>;

export const searchRoutes = {
  searchPeople: {
    method: 'GET',
    path: '/api/people',
    summary: 'Search students or verified workers, best match first',
    query: searchQuery,
    response: pageOf(matchSchema),
  },
} as const satisfies RouteTable;
