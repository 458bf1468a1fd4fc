import { type DestinationStream, type Logger, pino } from 'pino';

/** Leaves out the message, in which database errors quote their parameters. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const afterMessage = (error.stack ?? '').split(error.message || '\n').at(-1) ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    at: afterMessage.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** A query string may hold a token or a search. */
function withoutQuery(url: unknown): string {
  return String(url).replace(/[?#].*/s, '');
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: describeError,
        req: ({ method, url }: { method: string; url: string }) => ({ method, path: withoutQuery(url) }),
        // The socket plugin logs this when a socket is opened on the wrong path.
        path: withoutQuery,
      },
      hooks: {
        // With no message of its own, pino would take the error's.
        logMethod(entry, write) {
          const [first, message] = entry;
          const error: unknown = first instanceof Error ? first : (first as { err?: unknown } | null)?.err;
          const quotesError = error instanceof Error && (message === undefined || message === error.message);
          write.apply(this, quotesError ? [{ err: error }, 'Failed'] : entry);
        },
      },
    },
    destination,
  );
}
