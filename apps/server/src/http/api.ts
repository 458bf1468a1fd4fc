import type { Readable } from 'node:stream';
import {
  type Access,
  ApiError,
  errorBodySchema,
  type Message,
  type Parsed,
  type Route,
  type Routes,
  type RouteOutput,
  textFieldsOf,
} from '@alumni/contract';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { fileFlags, type Target } from '../features/safety/cases';
import { screen } from '../features/screening/screen';
import type { Reading, Work } from '../platform/work';
import type { Services } from '../services';
import { admit, type Callers } from './access';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Callers[Access];
  }
}

export interface Call<R extends Route> {
  caller: Callers[R extends { access: infer Level extends Access } ? Level : 'member'];
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  request: FastifyRequest;
}

export interface Download {
  name: string;
  mediaType: string;
  content: Readable | string;
}

type Answer<R> = R extends { response: 'file' } ? Download : RouteOutput<R>;

/** Serves the contract's routes. The caller is admitted and the input validated before a handler runs. */
export interface Api {
  /** For reads, and for writes that open their own transaction. The body may hold no user text. */
  handle<R extends Route>(route: R, handler: (reading: Reading, call: Call<R>) => Promise<Answer<R>>): void;
  /** For the one route that joins the chat queue, which screens it as it does socket frames. */
  handleScreeningItself(
    route: Routes['sendMessage'],
    handler: (reading: Reading, call: Call<Routes['sendMessage']>) => Promise<Message>,
  ): void;
  /**
   * Screens the body's user text, then runs the handler in a transaction. Flags are filed in the same one,
   * against the item that `flagged` names, or else against the caller's profile.
   */
  write<R extends Route>(
    route: R,
    handler: (work: Work, call: Call<R>) => Promise<Answer<R>>,
    flagged?: (answer: Answer<R>) => Target,
  ): void;
}

export const DONE = { ok: true } as const;

function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.multipart && {
      description: `Multipart, with the files: ${route.multipart.files.join(', ')}.`,
    }),
    response: { ...(route.response !== 'file' && { 200: route.response }), default: errorBodySchema },
  };
}

function sendDownload(reply: FastifyReply, { name, mediaType, content }: Download): FastifyReply {
  return reply.type(mediaType).header('content-disposition', contentDisposition(name)).send(content);
}

export function createApi(app: FastifyInstance, services: Services): Api {
  const reading = (): Reading => ({ db: services.db, now: services.clock.now() });
  app.decorateRequest('caller', null);

  function serve<R extends Route>(route: R, answer: (call: Call<R>) => Promise<Answer<R>>): void {
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const token = request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];
        request.caller = await admit(reading(), route.access ?? 'member', token);
      },
      handler: async (request, reply) => {
        const { caller, params, query, body } = request;
        const result = await answer({ caller, params, query, body, request } as Call<R>);
        return route.response === 'file' ? sendDownload(reply, result as Download) : result;
      },
    });
  }

  const carriesUserText = ({ body }: Route): boolean => body !== undefined && textFieldsOf(body).length > 0;

  return {
    handle(route, handler) {
      if (carriesUserText(route)) throw new Error(`${route.path} carries user text, so it needs api.write.`);
      serve(route, (call) => handler(reading(), call));
    },

    handleScreeningItself: (route, handler) => serve(route, (call) => handler(reading(), call)),

    write(route, handler, flagged) {
      const textSchema = carriesUserText(route) ? route.body : undefined;
      serve(route, async (call) => {
        if (!textSchema) return services.transact((work) => handler(work, call));
        const author = call.request.caller;
        if (!author) throw new ApiError('signed_out');
        const flags = await screen(services, author.id, textSchema, call.body);
        return services.transact(async (work) => {
          const answer = await handler(work, call);
          await fileFlags(work, flagged?.(answer) ?? { type: 'user', id: author.id }, author.id, flags);
          return answer;
        });
      });
    },
  };
}
