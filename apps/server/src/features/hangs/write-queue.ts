import pLimit, { type LimitFunction } from 'p-limit';
import { oncePerServer, type Context } from '../context';

const queuesOf = oncePerServer(() => new Map<string, { limit: LimitFunction; writes: number }>());

/**
 * Writes to one hang take turns here, and not at its row lock, so that however many wait for a
 * locked hang they hold one database connection between them.
 */
export async function queueWrite<Result>(
  context: Context,
  hangId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const queues = queuesOf(context);
  const queue = queues.get(hangId) ?? { limit: pLimit(1), writes: 0 };
  queues.set(hangId, queue);
  queue.writes++;
  try {
    return await queue.limit(write);
  } finally {
    if (--queue.writes === 0) queues.delete(hangId);
  }
}
