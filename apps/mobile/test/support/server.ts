import { castOn } from '../../../server/test/cast';

export { PASSWORD, unique } from '../../../server/test/cast';
export { watchCalls } from './network';

export function fakeOrigin() {
  const origin = process.env.EXPO_PUBLIC_API_BASE_URL;
  // The app's default address could be a developer's own server.
  if (!origin)
    throw new Error('These tests need the fake server, with its address in EXPO_PUBLIC_API_BASE_URL.');
  return origin;
}

export const { newAccount, newStudent, newWorker, newTalk, reject, suspend, failOnce, advance } =
  castOn(fakeOrigin);
