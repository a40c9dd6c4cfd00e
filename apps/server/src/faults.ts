import type { Logger } from 'pino';
import { Failure } from './failure';

/** Node's codes for a lost connection, and PostgreSQL's for one, a shutdown or a time-out. */
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|08\w{3}|53300|57\w{3})$/;
/** The driver's own errors have no code. */
const DRIVER_GAVE_UP = /Connection terminated|timeout|not queryable/;
const FOREIGN_KEY_VIOLATION = '23503';

/** What the caller is told of any error. One that wasn't meant for them is logged instead. */
export function toFailure(err: unknown, log: Pick<Logger, 'warn' | 'error'>): Failure {
  if (err instanceof Failure) return err;
  const { code = '', message = '' } = ((err as Error | undefined)?.cause ?? err ?? {}) as {
    code?: string;
    message?: string;
  };
  // What the request points at was deleted while it ran.
  if (code === FOREIGN_KEY_VIOLATION) return new Failure('not_found');
  if (code ? DATABASE_AWAY.test(code) : DRIVER_GAVE_UP.test(message)) {
    log.warn({ err }, 'The database is not answering');
    return new Failure('busy');
  }
  log.error({ err }, 'A request failed');
  return new Failure('internal');
}
