import { RULES } from '@alumni/text-check';
import { z } from 'zod';

/** Every failure's stable code, with its HTTP status and the sentence shown unless a closer one is given. */
export const ERRORS = {
  invalid_input: [400, 'Some of this needs correcting.'],
  signed_out: [401, 'Please sign in again.'],
  wrong_credentials: [401, 'That e-mail and password do not match.'],
  suspended: [403, 'Your account is suspended.'],
  profile_required: [403, 'Set up your profile first.'],
  not_verified: [403, 'Verification pending. You can do this once a moderator has approved your documents.'],
  premium_required: [403, 'This needs Premium.'],
  billing_off: [403, 'Premium is not on sale on this service at the moment.'],
  not_allowed: [403, 'You cannot do this.'],
  unavailable: [403, 'This person cannot be reached at the moment.'],
  not_found: [404, 'This is no longer available.'],
  email_taken: [409, 'An account with this e-mail already exists. Sign in instead.'],
  wrong_state: [409, 'This has changed in the meantime. Refresh and look again.'],
  paused: [409, 'This person has paused new requests and offers.'],
  already_open: [409, 'You already have one open with this person.'],
  declined_recently: [409, 'This person declined recently. You can try again 30 days after that.'],
  not_enough_points: [409, 'You do not have enough points.'],
  already_reviewed: [409, 'You have already reviewed this visit.'],
  visit_overlap: [409, 'This overlaps another accepted visit. Choose another time.'],
  too_large: [413, 'This is too large to send.'],
  storage_full: [413, 'You have used all of your space for attachments.'],
  unsupported_file: [415, 'Choose a JPEG, PNG or WebP image, or a PDF.'],
  text_refused: [422, 'This breaks the community rules.'],
  visit_too_late: [422, 'Visits must end by 21:00. Choose an earlier end time.'],
  visit_too_early: [422, 'Visits start at 06:00 or later.'],
  visit_ends_first: [422, 'The end must be after the start.'],
  visit_out_of_range: [422, 'Choose a time in the future, within a year from now.'],
  visit_private_place: [
    422,
    'Visits cannot be in a home, karaoke room, other private room or drinking place. Choose a public place.',
  ],
  daily_limit: [429, 'You have reached the limit for today.'],
  too_many_attempts: [429, 'Too many attempts. Wait a little, then try again.'],
  server_error: [500, 'Something went wrong on our side. Try again.'],
  // Raised by the client, which got no answer.
  offline: [0, 'Could not reach the server. Check your connection and try again.'],
  timeout: [0, 'The server took too long to answer. Try again.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const suspensionSchema = z.object({ reason: z.string(), until: z.string() });
export type Suspension = z.infer<typeof suspensionSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  /** A sentence for each field at fault, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `text_refused`: the rule broken and the words that broke it. */
  rule: z.enum(RULES).optional(),
  words: z.array(z.string()).optional(),
  /** With `suspended`. */
  suspension: suspensionSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Thrown by the server's rules, and thrown again by the client that receives it. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    details: Partial<Omit<ErrorBody, 'code'>> = {},
  ) {
    super(details.message ?? ERRORS[code][1]);
    this.body = { ...details, code, message: this.message };
  }

  static atField(code: ErrorCode, field: string, message: string = ERRORS[code][1]): ApiError {
    return new ApiError(code, { message, fields: { [field]: message } });
  }

  static fromIssues(issues: readonly z.core.$ZodIssue[]): ApiError {
    const fields = new Map<string, string>();
    for (const { path, message } of issues.slice(0, 20)) {
      const field = path.join('.');
      if (!fields.has(field)) fields.set(field, message);
    }
    return new ApiError('invalid_input', { message: issues[0]?.message, fields: Object.fromEntries(fields) });
  }

  get status(): number {
    return ERRORS[this.code][0];
  }

  /** Whether sending the same thing again could succeed. */
  get retryable(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'too_many_attempts';
  }
}
