import type { DomainEvent } from '../adapters/events';
import type { Db } from '../db/database';
import type { Context } from './context';

/** One transaction. To avoid deadlocks it locks accounts first, then hangs or submissions. */
export interface Work {
  tx: Db;
  now: Date;
  /** Published once the transaction has committed, and never otherwise. */
  emit(event: DomainEvent): void;
}

const ATTEMPTS = 3;
const DEADLOCK = '40P01';

const isDeadlock = (error: unknown): boolean =>
  error instanceof Error && (error.cause as { code?: string } | undefined)?.code === DEADLOCK;

export async function transact<Result>(
  { db, clock, events }: Context,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const emitted: DomainEvent[] = [];
    try {
      const result = await db.transaction((tx) =>
        run({ tx, now: clock(), emit: (event) => emitted.push(event) }),
      );
      emitted.forEach(events.publish);
      return result;
    } catch (error) {
      // Deleting an account also locks every row that points at it, in no order that we choose.
      if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
    }
  }
}
