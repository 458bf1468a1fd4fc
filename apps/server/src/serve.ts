import type { AddressInfo } from 'node:net';
import { takeOrders } from './admin/channel';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { scheduleJobs } from './jobs';
import { originOf } from './platform/config';
import { exitWithMessage, OperatorError } from './platform/operator-error';
import type { Services } from './services';

// After this long, calls still running are cut off rather than waited for.
const DRAIN_MS = 10_000;
// A long job or a silent database is not waited for beyond this. Whatever was committed is safe.
const EXIT_MS = 25_000;

/** Listens, prints the addresses, and drains on SIGINT or SIGTERM. Resolves with the address that users reach. */
export async function serve(services: Services): Promise<string> {
  const { host, port } = services.config;
  const app = await buildApp(services);
  await services.wordList.current();
  await app
    .listen({ host, port, listenTextResolver: () => 'Listening' })
    .catch(async (error: NodeJS.ErrnoException) => {
      await services.close();
      throw new OperatorError(
        `Could not listen on ${host}, port ${port} (${error.code}). Set PORT or HOST to a free address.`,
      );
    });
  const origin = originOf(services.config, (app.server.address() as AddressInfo).port);
  const stopOrders = services.database.kind === 'embedded' ? await takeOrders(services, origin) : undefined;
  const stopJobs = scheduleJobs(services);

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    // A connection that is kept alive after its last call would hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 50);
    setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, DRAIN_MS);
    setTimeout(
      () => exitWithMessage(new OperatorError('Stopped without waiting longer for the database.')),
      EXIT_MS,
    );
    stopOrders?.();
    await Promise.all([app.close(), stopJobs()]);
    await services.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

  const greetings = await Promise.all(FEATURES.map((feature) => feature.greeting?.(services, origin)));
  console.log(
    [
      '',
      'Alumni Match is running.',
      `  App:      ${origin}/`,
      `  Console:  ${origin}/console/`,
      `  API:      ${origin}/openapi.json`,
      '',
      ...greetings.filter(Boolean),
    ].join('\n'),
  );
  return origin;
}
