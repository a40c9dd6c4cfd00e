import type { Plan } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { author } from './accounts';
import { flag, instant } from './columns';

export const purchases = pgTable(
  'purchases',
  {
    store: text().notNull(),
    transactionId: text().notNull(),
    userId: author(),
    plan: text().$type<Plan>().notNull(),
    /** A founder's renewal takes no second spot. */
    tookFoundingSpot: flag(),
    purchasedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.store, t.transactionId] }),
    index().on(t.userId),
    index('purchases_founding')
      .on(t.plan)
      .where(sql`took_founding_spot`),
  ],
);

/** One row, once staff have changed the default cap. */
export const founding = pgTable(
  'founding',
  { id: boolean().primaryKey().default(true), cap: integer().notNull() },
  () => [check('founding_single_row', sql`id`)],
);
