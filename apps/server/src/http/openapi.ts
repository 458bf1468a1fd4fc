import { type Access, errorBodySchema, LIMITS, type Route, routes } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../../package.json';

const WHO_MAY_CALL: Record<Access, string> = {
  anyone: 'Anyone may call this.',
  signedIn: 'For a signed-in user, even a suspended one.',
  active: 'For a signed-in user who is not suspended.',
  member: 'For a user who has a profile and is not suspended.',
  participant: 'For a student or an approved worker who is not suspended.',
  moderator: 'For a moderator.',
};

const OVERVIEW = [
  'Send the token from `POST /auth/login`, or a moderator’s from `POST /api/console/login`, as a bearer header.',
  'A write that takes a `clientId` can be repeated safely. Lengths count characters as a person does.',
  'Chat also runs over a WebSocket at `/ws?token=…`, which OpenAPI cannot describe.',
].join('\n\n');

const OPERATION_IDS = new Map<Route, string>([
  ...Object.entries<Route>(routes).map(([name, route]) => [route, name] as const),
  ...Object.entries<Route>(consoleRoutes).map(([name, route]) => [route, `console.${name}`] as const),
]);

const bytes = z.string().meta({ format: 'binary' });

function formOf({ files, fields }: NonNullable<Route['multipart']>): z.ZodType {
  const file = bytes.describe(`A JPEG, PNG, WebP or PDF of up to ${LIMITS.fileBytes / 1024 / 1024} MB`);
  const parts = Object.fromEntries(files.map((part) => [part, file]));
  return z.object({ ...(fields instanceof z.ZodObject && fields.shape), ...parts });
}

function answer(description: string, mediaType: string, schema: z.ZodType): object {
  return { description, content: { [mediaType]: { schema } } };
}

/** What a reader needs beyond the schemas that Fastify validates with. */
function describe(route: Route): FastifySchema {
  const { access = 'member', summary, multipart, response } = route;
  return {
    operationId: OPERATION_IDS.get(route),
    tags: [route.path.startsWith('/api/console/') ? 'Console' : 'App'],
    summary,
    description: WHO_MAY_CALL[access],
    security: access === 'anyone' ? [] : [{ [access === 'moderator' ? 'moderator' : 'bearer']: [] }],
    ...(multipart && { consumes: ['multipart/form-data'], body: formOf(multipart) }),
    response: {
      200:
        response === 'file' ? answer('The file', '*/*', bytes) : answer('Done', 'application/json', response),
      default: answer('Refused or failed', 'application/json', errorBodySchema),
    },
  };
}

/** Describes at /openapi.json the contract's routes that are added after this. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  const token = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Alumni Match', version, description: OVERVIEW },
      components: { securitySchemes: { bearer: token, moderator: token } },
    },
    transform(found) {
      const route = found.route.config?.contract;
      return jsonSchemaTransform({
        ...found,
        schema: route ? { ...found.schema, ...describe(route) } : { hide: true },
      });
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
