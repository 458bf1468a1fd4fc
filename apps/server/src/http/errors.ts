import { ApiError, LIMITS } from '@alumni/contract';
import type { FastifyBaseLogger } from 'fastify';

const FOREIGN_KEY_VIOLATION = '23503';

/** Fastify's own refusals, in words that a person can act on. */
const FRAMEWORK_ERRORS: Record<string, ConstructorParameters<typeof ApiError>> = {
  FST_ERR_CTP_BODY_TOO_LARGE: [
    'too_large',
    { message: `A request may be at most ${LIMITS.bodyBytes / 1024} KB.` },
  ],
  FST_FILES_LIMIT: ['too_large', { message: 'This request holds too many files.' }],
  FST_FIELDS_LIMIT: ['too_large', { message: 'This request holds too many fields.' }],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid_input', { message: 'The request body is not valid JSON.' }],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['invalid_input', { message: 'Send the body as application/json.' }],
  FST_INVALID_MULTIPART_CONTENT_TYPE: [
    'invalid_input',
    { message: 'Send the files as multipart/form-data.' },
  ],
};

/** What the caller is told. A fault of ours is logged, and its details stay here. */
export function toApiError(error: unknown, log: Pick<FastifyBaseLogger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;
  const {
    code = '',
    statusCode = 500,
    cause,
  } = error as { code?: string; statusCode?: number; cause?: { code?: string } };
  // What the write refers to, usually an account, was deleted while it ran.
  if (cause?.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
  const known = FRAMEWORK_ERRORS[code];
  if (known) return new ApiError(...known);
  if (statusCode < 500) return new ApiError('invalid_input', { message: 'The request is malformed.' });
  log.error({ err: error }, 'A request failed');
  return new ApiError('server_error');
}
