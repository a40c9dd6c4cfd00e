import type { HangCategory } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { author, owner } from './accounts';
import { flag, instant } from './columns';

export const hangs = pgTable(
  'hangs',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: author(),
    airportIata: text().notNull(),
    category: text().$type<HangCategory>().notNull(),
    title: text().notNull(),
    note: text().notNull().default(''),
    areaText: text().notNull(),
    startAt: instant().notNull(),
    utcOffsetMinutes: integer().notNull(),
    maxSize: integer().notNull(),
    womenOnly: flag(),
    onlyAirlineCode: text(),
    ageMin: integer(),
    ageMax: integer(),
    cancelled: flag(),
    hidden: flag(),
    /** The thread's latest message. Raising it locks the hang, so messages commit in order. */
    lastSeq: integer().notNull().default(0),
    threadPurged: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.airportIata, t.startAt),
    index().on(t.hostId, t.startAt),
    index('hangs_unpurged')
      .on(t.startAt)
      .where(sql`not thread_purged`),
  ],
);

export const hangReference = (): PgUUIDBuilderInitial<''> =>
  uuid().references(() => hangs.id, { onDelete: 'cascade' });

export type SeatStatus = 'seated' | 'waiting' | 'removed';

export const hangMembers = pgTable(
  'hang_members',
  {
    hangId: hangReference().notNull(),
    userId: owner(),
    standing: text().$type<SeatStatus>().notNull(),
    joinedAt: instant().notNull(),
    /** They have seen the thread up to here. */
    readSeq: integer().notNull().default(0),
  },
  (t) => [primaryKey({ columns: [t.hangId, t.userId] }), index().on(t.userId)],
);
