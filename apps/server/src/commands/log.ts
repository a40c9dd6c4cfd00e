import { DrizzleQueryError } from 'drizzle-orm/errors';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SafeError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: SafeError;
}

/** Drizzle's message lists the query's parameters; its cause says what went wrong. */
const unwrapped = (error: Error): Error =>
  error instanceof DrizzleQueryError ? (error.cause ?? new Error('A query failed')) : error;

/** SQL's data errors and JSON's syntax errors quote the value, which may be a member's. */
export function safeMessage(thrown: unknown): string {
  if (!(thrown instanceof Error)) return 'Something that is not an Error was thrown';
  const error: Error & { code?: unknown } = unwrapped(thrown);
  if (/^22\w{3}$/.test(String(error.code))) return `The database refused a value (${error.code})`;
  return error instanceof SyntaxError ? 'Malformed text' : error.message;
}

/** Named fields only: drivers hang parameters and rows on their errors. */
function safeError(thrown: unknown): SafeError {
  if (!(thrown instanceof Error)) return { type: typeof thrown, message: safeMessage(thrown) };
  const { constructor, code, cause } = unwrapped(thrown) as NodeJS.ErrnoException;
  return {
    type: constructor.name,
    message: safeMessage(thrown),
    code,
    stack: thrown.stack
      ?.replace(thrown.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: cause === undefined ? undefined : safeError(cause),
  };
}

/** One JSON object a line. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: safeError,
        // A URL or an address can tell who looked at what, and from where.
        req: (request: { method?: string; routeOptions?: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
      hooks: {
        // pino and Fastify would otherwise use an error's own message as the line's.
        logMethod(args, write) {
          const [first, message] = args;
          const err = first instanceof Error ? first : (first as { err?: unknown } | null)?.err;
          const quotesError = err instanceof Error && (message ?? err.message) === err.message;
          write.apply(this, quotesError ? [first, safeMessage(err)] : args);
        },
      },
    },
    destination,
  );
}
