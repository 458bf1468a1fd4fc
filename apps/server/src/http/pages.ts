import { ApiError } from '@alumni/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PATHS } from '../paths';

const API_PATH = /^\/(api|auth|me|ws)([/?]|$)/;
const CONSOLE_PATH = /^\/console([/?]|$)/;
const HASHED_FILE = /[\\/]dist[\\/](_expo|assets)[\\/]/;

/** The app's web build at / and the console at /console. Each routes by itself, so any page gets its index. */
export async function servePages(app: FastifyInstance): Promise<void> {
  for (const [prefix, root] of [
    ['/', PATHS.app],
    ['/console/', PATHS.console],
  ] as const) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: prefix === '/',
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsFile = /\.\w+$/.test(url) && !headers.accept?.includes('text/html');
    if (method !== 'GET' || API_PATH.test(url) || wantsFile) {
      throw new ApiError('not_found', { message: 'There is nothing at this address.' });
    }
    return reply.code(200).sendFile('index.html', CONSOLE_PATH.test(url) ? PATHS.console : PATHS.app);
  });
}
