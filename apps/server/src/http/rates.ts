import { finished } from 'node:stream';
import { ApiError, LIMITS, type Route } from '@alumni/contract';
import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Calls a minute, as multiples of the RATE_LIMIT setting. Before they sign in, a whole campus may share one address. */
const RATES = {
  ordinary: { user: 1, address: 5 },
  costly: { user: 1 / 20, address: 1 / 2 },
};

function allowance(kind: keyof typeof RATES, setting: number): (request: FastifyRequest) => number {
  return ({ caller }) => Math.ceil(setting * RATES[kind][caller ? 'user' : 'address']);
}

function keyOf({ caller, ip }: FastifyRequest): string {
  // An IPv6 address counts by its network, since one machine has all of that to choose from.
  return caller?.id ?? normalizeIP(ip);
}

/** Counts the calls of each signed-in caller, and of each address for the rest. */
export async function limitRates(app: FastifyInstance, setting: number): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    cache: 100_000,
    keyGenerator: keyOf,
    max: allowance('ordinary', setting),
    errorResponseBuilder: (_, { ttl }) =>
      new ApiError('too_many_attempts', {
        message: `Too many requests. Try again in ${Math.ceil(ttl / 1000)} s.`,
      }),
  });
}

/** A route that hashes a password or redraws an image is counted apart, at a lower rate. */
export function lowerRateOf(route: Route, setting: number): RateLimitOptions | undefined {
  return route.hashesPassword || route.multipart ? { max: allowance('costly', setting) } : undefined;
}

/** An upload is held in memory until it is whole, so each user may have only a few under way. */
export function limitUploadsAtOnce(): (request: FastifyRequest, reply: FastifyReply) => void {
  const underWay = new Map<string, number>();
  function change(key: string, by: number): void {
    const count = (underWay.get(key) ?? 0) + by;
    if (count > 0) underWay.set(key, count);
    else underWay.delete(key);
  }

  return (request, reply) => {
    const key = keyOf(request);
    if ((underWay.get(key) ?? 0) >= LIMITS.uploadsAtOnce) {
      throw new ApiError('too_many_attempts', {
        message: `You can send ${LIMITS.uploadsAtOnce} files at a time. Wait for one to finish.`,
      });
    }
    change(key, 1);
    finished(reply.raw, () => change(key, -1));
  };
}
