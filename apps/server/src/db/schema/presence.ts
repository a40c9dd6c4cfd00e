import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { instant } from './columns';

/** Only visible members have a row, and it never holds a coordinate. */
export const presence = pgTable(
  'presence',
  {
    userId: owner().primaryKey(),
    airportIata: text().notNull(),
    enteredAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (t) => [index().on(t.airportIata)],
);
