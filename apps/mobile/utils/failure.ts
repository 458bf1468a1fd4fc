import { ApiError } from '@alumni/contract';

/** Any failure as one whose sentence can be shown to the user. */
export function asApiError(failure: unknown): ApiError {
  if (failure instanceof ApiError) return failure;
  console.error(failure);
  return new ApiError('server_error', { message: 'Something went wrong. Try again.' });
}
