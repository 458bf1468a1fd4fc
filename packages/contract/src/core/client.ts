import axios, { type AxiosError, type CreateAxiosDefaults } from 'axios';
import { ApiError, errorBodySchema } from './errors';
import { LIMITS } from './limits';
import { pathOf, type Route, type RouteInput, type RouteOutput, type RouteTable } from './route';

export interface ApiClientOptions {
  baseUrl: string;
  token: () => string | null;
  /** Sees every failure before the caller does, with the token that the call carried. */
  onError?: (error: ApiError, token: string | null) => void;
  adapter?: CreateAxiosDefaults['adapter'];
}

/** The input may be left out when the route needs none. */
export type CallArguments<R> =
  object extends RouteInput<R> ? [input?: RouteInput<R>] : [input: RouteInput<R>];

/** Resolves with the route's answer, or rejects with an `ApiError`. */
export type ApiClient<Table extends RouteTable> = <Name extends keyof Table>(
  name: Name,
  ...input: CallArguments<Table[Name]>
) => Promise<RouteOutput<Table[Name]>>;

interface AnyInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: object;
  form?: FormData;
  signal?: AbortSignal;
}

function toApiError({ code, response }: AxiosError): ApiError {
  if (!response) return new ApiError(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const isJson = String(response.headers['content-type']).includes('json');
  const wasDownload = response.config.responseType === 'arraybuffer';
  const body = errorBodySchema.safeParse(
    isJson && wasDownload
      ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer))
      : response.data,
  );
  // A proxy in front of the server answers in words of its own.
  return body.success ? new ApiError(body.data.code, body.data) : new ApiError('server_error');
}

export function createApiClient<Table extends RouteTable>(
  table: Table,
  options: ApiClientOptions,
): ApiClient<Table> {
  const http = axios.create({
    baseURL: options.baseUrl,
    ...(options.adapter && { adapter: options.adapter }),
  });

  return async (name, ...[given]) => {
    const route = table[name] as Route;
    const input = (given ?? {}) as AnyInput;
    const token = options.token();
    const movesFile = route.multipart !== undefined || route.response === 'file';
    try {
      const { data } = await http.request({
        method: route.method,
        url: pathOf(route, input.params),
        params: input.query,
        data: input.form ?? input.body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          // Left alone, axios labels an empty body and React Native's FormData as URL-encoded.
          'Content-Type': input.form ? 'multipart/form-data' : input.body ? 'application/json' : false,
        },
        responseType: route.response === 'file' ? 'arraybuffer' : 'json',
        timeout: movesFile ? LIMITS.transferTimeoutMs : LIMITS.callTimeoutMs,
        signal: input.signal,
      });
      return data;
    } catch (failure) {
      if (!axios.isAxiosError(failure) || failure.code === 'ERR_CANCELED') throw failure;
      const error = toApiError(failure);
      options.onError?.(error, token);
      throw error;
    }
  };
}
