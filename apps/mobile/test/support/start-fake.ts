import path from 'node:path';
import { spawnTestServer } from '../../../server/test/spawn';

/** One fake for the whole run. Jest's workers start after this, so they inherit its address. */
export default async function startFake() {
  const fakeServer = await spawnTestServer(path.join(__dirname, '../../../..'));
  process.env.EXPO_PUBLIC_API_BASE_URL = fakeServer.url;
  Object.assign(globalThis, { fakeServer });
}
