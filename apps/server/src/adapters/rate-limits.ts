import { limits, type RateName } from '@crew-meetup/shared';
import { mapValues } from 'es-toolkit';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { Failure } from '../failure';

/** An invisible member's moves must leave no trace, and a frame isn't worth a write. */
const COUNTED_IN_MEMORY: RateName[] = ['airportChanges', 'socketFrames'];

export interface RateLimits {
  /** Throws `too_often` past the limit. */
  spend(name: RateName, key: string): Promise<void>;
  refund(name: RateName, key: string): Promise<void>;
  reset(name: RateName, key: string): Promise<void>;
}

function tooOften(waitMs: number): Failure {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds < 120 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
  return new Failure('too_often', {
    message: `That was too many in a short time. Try again in ${wait}.`,
    retryAfterSeconds: seconds,
  });
}

interface Rate {
  count: number;
  perMs: number;
}

const optionsOf = (name: string, { count, perMs }: Rate): IRateLimiterOptions => ({
  keyPrefix: name,
  points: count,
  duration: perMs / 1000,
});

/** Counts in the database, and so across processes. */
export const sharedCounter = (database: Database, name: string, rate: Rate): RateLimiterAbstract =>
  new RateLimiterPostgres({
    ...optionsOf(name, rate),
    storeClient: {
      query: ({ text, values }: { text: string; values?: unknown[] }) =>
        database.query(text, values),
    },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

export function createRateLimits(database: Database): RateLimits {
  const limiters = mapValues(limits.rate, (rate, name) =>
    COUNTED_IN_MEMORY.includes(name)
      ? new RateLimiterMemory(optionsOf(name, rate))
      : sharedCounter(database, name, rate),
  );

  return {
    async spend(name, key) {
      try {
        await limiters[name].consume(key);
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? tooOften(refusal.msBeforeNext) : refusal;
      }
    },
    refund: async (name, key) => void (await limiters[name].reward(key)),
    reset: async (name, key) => void (await limiters[name].delete(key)),
  };
}
