import type { Logger } from 'pino';
import { Failure } from './failure';

/**
 * Node's codes for a lost connection, and PostgreSQL's for one, a shutdown, a time-out of any kind,
 * or a server that only reads, as during a failover.
 */
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|08\w{3}|25006|25P03|53300|55P03|57\w{3})$/;
/** The driver's own errors have no code. */
const DRIVER_GAVE_UP = /Connection terminated|timeout|not queryable/;
const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = '53100';

/** Inside the 15 s after which the app gives up. */
const ANSWER_WITHIN_MS = 12_000;

/** What the caller is told of any error. One that wasn't meant for them is logged instead. */
export function toFailure(err: unknown, log: Pick<Logger, 'warn' | 'error'>): Failure {
  if (err instanceof Failure) return err;
  const { code = '', message = '' } = ((err as Error | undefined)?.cause ?? err ?? {}) as {
    code?: string;
    message?: string;
  };
  // What the request points at was deleted while it ran.
  if (code === FOREIGN_KEY_VIOLATION) return new Failure('not_found');
  if (code === DISK_FULL) {
    log.error({ err }, 'The database’s disk is full');
    return new Failure('storage_full');
  }
  if (code ? DATABASE_AWAY.test(code) : DRIVER_GAVE_UP.test(message)) {
    log.warn({ err }, 'The database is busy or not answering');
    return new Failure('busy');
  }
  log.error({ err }, 'A request failed');
  return new Failure('internal');
}

/** Each wait for the database has a limit, but a request can be queued behind many of them. */
export function answerInTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Failure('busy')), ANSWER_WITHIN_MS);
    void answer.then(resolve, reject).then(() => clearTimeout(deadline));
  });
}
