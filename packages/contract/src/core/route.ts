import type { z } from 'zod';

/**
 * Who may call a route. From `signedIn` to `participant`, each level asks more than the one before:
 * a session, no suspension, a profile, and being a student or an approved worker.
 */
export type Access = 'anyone' | 'signedIn' | 'active' | 'member' | 'participant' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Defaults to `member`. */
  access?: Access;
  /** Hashing is slow on purpose, so the route has a lower rate. */
  hashesPassword?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with these file parts and text parts. */
  multipart?: { files: readonly string[]; fields?: z.ZodType };
  /** `file` answers with bytes, not JSON. */
  response: z.ZodType | 'file';
}

export type RouteTable = Record<string, Route>;

type Part<R, Key extends string> = R extends Record<Key, infer Schema extends z.ZodType> ? Schema : never;

/** What a client passes: only the parts that the route has. */
export type RouteInput<R> = (R extends { params: z.ZodType }
  ? { params: z.input<Part<R, 'params'>> }
  : unknown) &
  (R extends { query: z.ZodType } ? { query?: z.input<Part<R, 'query'>> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<Part<R, 'body'>> } : unknown) &
  (R extends { multipart: object } ? { form: FormData } : unknown) & { signal?: AbortSignal };

/** A part of the request after validation. */
export type Parsed<R, Key extends 'params' | 'query' | 'body'> = z.output<Part<R, Key>>;

export type RouteOutput<R> = R extends { response: 'file' } ? ArrayBuffer : z.output<Part<R, 'response'>>;

export function pathOf(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
