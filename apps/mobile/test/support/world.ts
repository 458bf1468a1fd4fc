import { DOCUMENT_KINDS, type RouteName } from '@alumni/contract';
import { type Actor, World } from '../../../server/test/world';
import { samplePicture } from './phone';

export { type Actor, PASSWORD, unique } from '../../../server/test/world';

const origin = process.env.EXPO_PUBLIC_API_BASE_URL;
// The app's default address could be a developer's own server.
if (!origin)
  throw new Error('These tests need the fake server, with its address in EXPO_PUBLIC_API_BASE_URL.');

export const world = new World(origin);

/** A worker whose documents await a moderator. */
export async function pendingWorker() {
  const worker = await world.unverifiedWorker();
  const form = new FormData();
  form.append('legalName', 'Sato Kenichi');
  for (const kind of DOCUMENT_KINDS) form.append(kind, new Blob([samplePicture()]), `${kind}.png`);
  await worker.call('submitVerification', { form });
  return worker;
}

/** This user's next call to the route gets a server error. */
export function failOnce({ id }: Actor, route: RouteName) {
  return world.setFault({ route, userId: id, fail: 'before' });
}
