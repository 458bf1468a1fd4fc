import type { Readable } from 'node:stream';
import {
  type Access,
  ApiError,
  errorBodySchema,
  type Parsed,
  type Route,
  type RouteOutput,
  type ScreenedField,
  textFieldsOf,
} from '@alumni/contract';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import { fileFlags, type Target } from '../features/safety/cases';
import { screen } from '../features/screening/screen';
import type { Reading, Work } from '../platform/work';
import type { Services } from '../services';
import { admit, type Callers } from './access';
import { limitUploadsAtOnce, lowerRateOf } from './rates';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Callers[Access];
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

export interface Call<R extends Route> {
  caller: Callers[R extends { access: infer Level extends Access } ? Level : 'member'];
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  /** What the checker doubted in the body's user text. Text that it refuses never reaches a handler. */
  flags: ScreenedField[];
  request: FastifyRequest;
}

export interface Download {
  name: string;
  mediaType: string;
  content: Readable | string;
}

type Answer<R> = R extends { response: 'file' } ? Download : RouteOutput<R>;

/** Serves the contract's routes. Before a handler runs, the caller is admitted and the input validated and screened. */
export interface Api {
  /** For reads, and for writes that open their own transaction and file the call's `flags` in it. */
  handle<R extends Route>(route: R, handler: (reading: Reading, call: Call<R>) => Promise<Answer<R>>): void;
  /**
   * Runs the handler in a transaction. Flags are filed in the same one,
   * against the item that `flagged` names, or else against the caller's profile.
   */
  write<R extends Route>(
    route: R,
    handler: (work: Work, call: Call<R>) => Promise<Answer<R>>,
    flagged?: (answer: Answer<R>) => Target,
  ): void;
}

export const DONE = { ok: true } as const;

function schemaOf({ params, query, body, response }: Route): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response !== 'file' && { 200: response }), default: errorBodySchema },
  };
}

/** The body's schema, if it holds user text. Throws if the route lets in text that would not be screened. */
export function screenedPartOf({ path, params, query, multipart, body }: Route): z.ZodType | undefined {
  if ([params, query, multipart?.fields].some((part) => part && textFieldsOf(part).length > 0))
    throw new Error(`${path} takes user text outside its JSON body, where it would not be screened.`);
  return body && textFieldsOf(body).length > 0 ? body : undefined;
}

function authorOf({ caller }: FastifyRequest): string {
  if (!caller) throw new ApiError('signed_out');
  return caller.id;
}

function sendDownload(reply: FastifyReply, { name, mediaType, content }: Download): FastifyReply {
  return reply.type(mediaType).header('content-disposition', contentDisposition(name)).send(content);
}

export function createApi(app: FastifyInstance, services: Services): Api {
  const reading = (): Reading => ({ db: services.db, now: services.clock.now() });
  const countCall = app.rateLimit();
  const countUpload = limitUploadsAtOnce();
  app.decorateRequest('caller', null);

  function serve<R extends Route>(route: R, answer: (call: Call<R>) => Promise<Answer<R>>): void {
    const screened = screenedPartOf(route);
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: { contract: route, rateLimit: lowerRateOf(route, services.config.rateLimit) },
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        const token = request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];
        try {
          request.caller = await admit(reading(), route.access ?? 'member', token);
        } catch (refusal) {
          // The hook that counts calls comes after this one, so it would miss these.
          await countCall.call(this, request, reply);
          throw refusal;
        }
        if (route.multipart) countUpload(request, reply);
      },
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        const flags = screened ? await screen(services, authorOf(request), screened, body) : [];
        const result = await answer({ caller, params, query, body, flags, request } as Call<R>);
        return route.response === 'file' ? sendDownload(reply, result as Download) : result;
      },
    });
  }

  return {
    handle: (route, handler) => serve(route, (call) => handler(reading(), call)),

    write: (route, handler, flagged) =>
      serve(route, (call) =>
        services.transact(async (work) => {
          const answer = await handler(work, call);
          if (call.flags.length === 0) return answer;
          const authorId = authorOf(call.request);
          await fileFlags(work, flagged?.(answer) ?? { type: 'user', id: authorId }, authorId, call.flags);
          return answer;
        }),
      ),
  };
}
