import { resolve } from 'node:path';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const count = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const settings = z.object({
  PORT: count(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user@host/database' })
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must look like https://example.com' }).optional(),
  TIME_ZONE: z
    .string()
    .refine(IANAZone.isValidZone, 'must be a zone such as Asia/Tokyo')
    .default('Asia/Tokyo'),
  OPERATOR_CONTACT: z.string().optional(),
  BILLING: z.stringbool('must be on or off').default(true),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT: count(1, 100_000_000).default(1200),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** A PostgreSQL address. Without one, the embedded database is used. */
  databaseUrl: string | undefined;
  /** The address that users reach, for printed links. */
  publicUrl: string | undefined;
  timeZone: string;
  operatorContact: string | null;
  billingEnabled: boolean;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy: string | undefined;
  /** Calls a minute for each user, and as many socket frames again. */
  rateLimit: number;
  logLevel: string;
  /** Set by the demo's own entry point, never by a setting. */
  demo: boolean;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    timeZone: data.TIME_ZONE,
    operatorContact: data.OPERATOR_CONTACT ?? null,
    billingEnabled: data.BILLING,
    trustProxy: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
    logLevel: data.LOG_LEVEL,
    demo: false,
  };
}

/** The address that users reach, for printed links. */
export function originOf({ publicUrl, host }: Config, port: number): string {
  const shownHost = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host;
  return publicUrl ?? `http://${shownHost}:${port}`;
}
