import { ApiError, clientFrameSchema, clientId, CLOSE_CODES, sendFrameSchema } from '@alumni/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Caller } from '../features/accounts/sessions';
import { screen } from '../features/screening/screen';
import { draftOf } from '../features/threads/sending';
import { sendFrame } from '../platform/sockets';
import type { Services } from '../services';
import { admit } from './access';
import { toApiError } from './errors';

const PULSE_MS = 30_000;

const tokenQuery = z.object({ token: z.string() });
const withClientId = z.object({ clientId });

function parseFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function answerFrame(
  services: Services,
  socket: WebSocket,
  userId: string,
  text: string,
): Promise<void> {
  const given = parseFrame(text);
  try {
    if (!services.sockets.admitFrame(userId, services.clock.now())) throw new ApiError('too_many_attempts');
    const { data: frame, error } = clientFrameSchema.safeParse(given);
    if (error) throw ApiError.fromIssues(error.issues);
    if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
    const flags = await screen(services, userId, sendFrameSchema, frame);
    await services.messageQueue.add({ draft: draftOf(frame.threadId, userId, frame), flags });
  } catch (failure) {
    const { body } = toApiError(failure, services.log);
    sendFrame(socket, {
      ...body,
      type: 'error',
      rule: body.rule ?? body.code,
      ...withClientId.safeParse(given).data,
    });
  }
}

// Apart from the route, so that an open socket does not keep its request in memory.
function listen(services: Services, socket: WebSocket, userId: string): void {
  socket.on('message', (data) => {
    if (socket.readyState === socket.OPEN) void answerFrame(services, socket, userId, data.toString());
  });
}

export function serveSocket(app: FastifyInstance, services: Services): void {
  const identify = (request: FastifyRequest): Promise<Caller> =>
    admit(
      { db: services.db, now: services.clock.now() },
      'active',
      tokenQuery.safeParse(request.query).data?.token,
    );

  const pulse = setInterval(() => services.sockets.checkPulse(services.clock.now()), PULSE_MS).unref();
  app.addHook('onClose', () => clearInterval(pulse));

  app.get(
    '/ws',
    {
      websocket: true,
      schema: { hide: true },
      onRequest: async (request) => void (request.caller = await identify(request)),
    },
    async (socket, request) => {
      const { id: userId, sessionId, sessionEndsAt } = request.caller as Caller;
      services.sockets.add({ socket, userId, sessionId, sessionEndsAt });
      listen(services, socket, userId);
      // A sign-out or suspension during the handshake found no socket to close, so look again.
      try {
        await identify(request);
        sendFrame(socket, { type: 'ready' });
      } catch (failure) {
        const { code } = toApiError(failure, services.log);
        socket.close(
          code === 'suspended'
            ? CLOSE_CODES.suspended
            : code === 'signed_out'
              ? CLOSE_CODES.signedOut
              : CLOSE_CODES.restarting,
        );
      }
    },
  );
}
