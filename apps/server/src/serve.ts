import type { AddressInfo } from 'node:net';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { scheduleJobs } from './jobs';
import { OperatorError } from './platform/operator-error';
import type { Services } from './services';

// After this long, calls still running are cut off rather than waited for.
const DRAIN_MS = 10_000;

/** Listens, prints the addresses, and drains on SIGINT or SIGTERM. Resolves with the address that users reach. */
export async function serve(services: Services): Promise<string> {
  const { host, port, publicUrl } = services.config;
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
  const stopJobs = scheduleJobs(services);

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, DRAIN_MS).unref();
    await Promise.all([app.close(), stopJobs()]);
    await services.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

  const shownHost = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host;
  const origin = publicUrl ?? `http://${shownHost}:${(app.server.address() as AddressInfo).port}`;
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
