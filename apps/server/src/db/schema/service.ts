import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** rate-limiter-flexible's layout. Unlogged: a crash may reset the counts. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** One row: a keyed hash that shows whether SECRET is the one that this data was stored under. */
export const secretCheck = pgTable('secret_check', { fingerprint: text().primaryKey() });
