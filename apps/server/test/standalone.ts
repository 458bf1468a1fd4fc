// A test server as a process of its own. It prints one line of JSON when ready, and ends when its input closes.
import { FEATURES } from '../src/features';
import { startTestServer } from './server';

const server = await startTestServer({
  onDisk: process.argv.includes('--on-disk'),
  demo: process.argv.includes('--demo'),
  settings: { OPERATOR_CONTACT: 'help@example.org' },
});
const greetings = await Promise.all(
  FEATURES.map((feature) => feature.greeting?.(server.services, server.url)),
);
console.log(JSON.stringify({ url: server.url, greeting: greetings.filter(Boolean).join('\n') }));

process.stdin.resume().once('close', () => {
  server.app.server.closeAllConnections();
  void server.close().then(() => process.exit(0));
});
