import { type Route, routes } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { EXPECTATIONS } from './expectations';
import type { Line, Outcome } from './lines';
import type { Person } from './people';
import type { Scene } from './scene';

export const ALL_ROUTES: [name: string, route: Route][] = [
  ...Object.entries(routes),
  ...Object.entries(consoleRoutes).map(([name, route]): [string, Route] => [`console.${name}`, route]),
];

export function lineOf(name: string) {
  const line = EXPECTATIONS[name];
  if (!line) throw new Error(`The route ${name} needs a line in expectations.ts.`);
  return line;
}

type Fields = Record<string, unknown>;
export interface Request {
  params: Fields;
  query: Fields;
  body?: unknown;
  form?: FormData;
}

async function settled(fields: Fields = {}): Promise<Fields> {
  return Object.fromEntries(
    await Promise.all(Object.entries(fields).map(async ([key, value]) => [key, await value])),
  );
}

/** Makes what the line's call needs, and returns that call. */
export async function prepare(line: Line, scene: Scene, self: Person = scene[line.owner]): Promise<Request> {
  const other = self.profile.role === 'student' ? scene.worker : scene.student;
  const { id, params, query, body, form, given } = line.input(scene, { self, other });
  await given;
  return {
    params: await settled(id ? { id } : params),
    query: await settled(query),
    body: body && (await settled(body)),
    form: await form,
  };
}

/** Whoever the line's call is meant for. */
export async function rightfulCaller(line: Line, scene: Scene) {
  return line.outcomes.owner === 'signed_out' ? scene.moderator() : scene[line.owner];
}

// A lone surrogate has no UTF-8, so it goes as the bytes that a careless client would send.
function inUrl(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** Unlike the typed client, this sends anything, and returns every byte of the answer. */
export async function send(
  origin: string,
  route: Route,
  token: string | null,
  { params, query, body, form }: Request,
) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const search = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [value].flat().map((one) => `${key}=${inUrl(one)}`),
  );
  const start = performance.now();
  const response = await fetch(`${origin}${path}?${search.join('&')}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: form ?? JSON.stringify(body),
  });
  const bytes = await response.arrayBuffer();
  const ms = performance.now() - start;
  // A calendar file folds its long lines.
  const text = new TextDecoder().decode(bytes).replaceAll(/\r\n[ \t]/g, '');
  const outcome: Outcome = response.ok ? 'ok' : JSON.parse(text).code;
  return {
    status: response.status,
    outcome,
    ms,
    text,
    everything: `${[...response.headers].join('\n')}\n${text}`,
  };
}
