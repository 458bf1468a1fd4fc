import { ApiError, LIMITS } from '@alumni/contract';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { FEATURES } from '../features';
import type { Services } from '../services';
import { createApi } from './api';
import { toApiError } from './errors';
import { serveOpenApi } from './openapi';
import { servePages } from './pages';
import { limitRates } from './rates';
import { serveSocket } from './socket';

function sendError(failure: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const error = toApiError(failure, request.log);
  void reply.code(error.status).type('application/json').send(error.body);
}

function applyContractSchemas(app: FastifyInstance): void {
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (given) => {
    const { data, error } = schema.safeParse(given ?? {});
    return error ? { error: ApiError.fromIssues(error.issues) } : { value: data };
  });
  // Many clients label an empty body as JSON, which the stock parser refuses.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body, done),
  );
}

async function addGuards(app: FastifyInstance, { config }: Services): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        frameSrc: ['blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // A server on the local network has no TLS.
        upgradeInsecureRequests: null,
      },
    },
  });
  // Sessions are bearer tokens and never cookies, so another origin gains nothing by calling.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await limitRates(app, config.rateLimit);
}

/** The whole HTTP and socket interface, not yet listening. `beforeRoutes` may add hooks that every route passes. */
export async function buildApp(
  services: Services,
  beforeRoutes?: (app: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: services.config.logLevel !== 'debug' }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.transferTimeoutMs,
    // Lets go of a download whose reader has stopped. Sockets have their own pulse.
    connectionTimeout: LIMITS.transferTimeoutMs,
    trustProxy: services.config.trustProxy ?? false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  applyContractSchemas(app);

  await app.register(websocket, {
    options: { maxPayload: LIMITS.frameBytes },
    errorHandler(err, socket, request) {
      // A frame that is too large or malformed has closed its socket already, with a code that says so.
      if ('code' in err && String(err.code).startsWith('WS_ERR_')) return;
      request.log.warn({ err }, 'A socket failed');
      socket.terminate();
    },
    preClose: () => services.sockets.askAllToReconnect(),
  });
  await addGuards(app, services);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 2, fields: 10, fieldSize: 4096 },
  });
  await serveOpenApi(app);

  beforeRoutes?.(app);
  const api = createApi(app, services);
  for (const feature of FEATURES) feature.routes(api, services);
  serveSocket(app, services);
  await servePages(app);
  return app;
}
