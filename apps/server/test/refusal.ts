import { ApiError } from '@alumni/contract';

/** The body of the error that a call ends in. A call that succeeds fails the test. */
export async function refusal(call: Promise<unknown>) {
  const outcome = await call.catch((error: unknown) => error);
  if (outcome instanceof ApiError) return outcome.body;
  throw new Error('The call was not refused.', { cause: outcome });
}

export async function codeOf(call: Promise<unknown>) {
  return (await refusal(call)).code;
}
