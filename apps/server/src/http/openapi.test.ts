import { expect, test } from 'vitest';
import { ALL_ROUTES } from '../../test/every-route/calling';
import { fieldPathsOf } from '../../test/every-route/fields';
import { sharedServer } from '../../test/server';

const { url } = await sharedServer();
const { paths, components } = await (await fetch(`${url}/openapi.json`)).json();

const namesIn = (schema: Parameters<typeof fieldPathsOf>[0]) =>
  fieldPathsOf(schema).flatMap((path) => (path.length === 1 ? path : []));

test('it lists the contract’s routes and no others', () => {
  const listed = Object.values<object>(paths).flatMap(Object.values);
  expect(listed.map(({ operationId }) => operationId).sort()).toEqual(
    ALL_ROUTES.map(([name]) => name).sort(),
  );
});

test('each route has its caller, parameters, body and answers', () => {
  for (const [name, { method, path, access, params, query, body, multipart, response }] of ALL_ROUTES) {
    const {
      security,
      parameters = [],
      requestBody,
      responses,
    } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const form = requestBody?.content[multipart ? 'multipart/form-data' : 'application/json'].schema;
    expect(
      {
        schemes: security
          .flatMap(Object.keys)
          .filter((scheme: string) => scheme in components.securitySchemes),
        parameters: parameters.map((parameter: { name: string }) => parameter.name).sort(),
        fields: Object.keys(form?.properties ?? {}),
        answer: Object.keys(responses[200].content),
        error: responses.default.content['application/json'].schema.required,
      },
      name,
    ).toEqual({
      schemes: access === 'anyone' ? [] : [access === 'moderator' ? 'moderator' : 'bearer'],
      parameters: [...namesIn(params), ...namesIn(query)].sort(),
      fields: [...namesIn(body ?? multipart?.fields), ...(multipart?.files ?? [])],
      answer: [response === 'file' ? '*/*' : 'application/json'],
      error: ['code', 'message'],
    });
  }
});

test('a field with a default is optional, and text has its length', () => {
  expect(paths['/api/posts'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['text'],
    properties: { text: { type: 'string', maxLength: 280 } },
  });
  expect(paths['/api/posts'].get.parameters).toMatchObject([{ required: false }, { required: false }]);
});
