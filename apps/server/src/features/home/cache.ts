import { limits, type Person } from '@crew-meetup/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepareAllOrSome } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import { asPerson, inGoodStanding } from '../../db/visibility';
import { liveHangsAt, type HangRecord } from '../hangs/records';
import { earlier } from '../time';
import { cacheByAirport, type AirportList, type ListSource } from './airport-lists';
import { oncePerServer } from '../context';

export interface CrewEntry extends Person {
  sortKey: string;
  lapsesAt: number;
}

/**
 * What everyone at an airport may see, read once for all of them. A viewer's own blocks are
 * applied afterwards and are never cached.
 */
export interface HomeCache {
  /** By first name. */
  crew(airportIata: string): Promise<AirportList<CrewEntry>>;
  /** Soonest first, full ones last. Some may have started since. */
  hangs(airportIata: string): Promise<AirportList<HangRecord>>;
}

const selectCrew = prepareAllOrSome('crew_at_airport', presence.userId, (db, some) =>
  db
    .select({ person: asPerson, lastSeenAt: presence.lastSeenAt })
    .from(presence)
    .innerJoin(users, eq(users.id, presence.userId))
    .where(
      and(
        eq(presence.airportIata, sql.placeholder('airportIata')),
        gt(presence.lastSeenAt, sql.placeholder('seenAfter')),
        inGoodStanding,
        some,
      ),
    ),
);

const ascending = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

const crewIn = (db: Db): ListSource<CrewEntry> => ({
  async load(airportIata, now, ids) {
    const { lifetimeMs } = limits.presence;
    const rows = await selectCrew(db, { airportIata, seenAfter: earlier(now, lifetimeMs), ids });
    return rows.map(({ person, lastSeenAt }) =>
      Object.assign(person, {
        // Without its accent, É sorts with E.
        sortKey: person.firstName.toLowerCase().normalize('NFD').replace(/\p{M}/gu, ''),
        lapsesAt: lastSeenAt.getTime() + lifetimeMs,
      }),
    );
  },
  compare: (a, b) => ascending(a.sortKey, b.sortKey) || ascending(a.id, b.id),
  lapsesAt: ({ lapsesAt }) => lapsesAt,
});

const isFull = (hang: HangRecord): number => Number(hang.headcount >= hang.maxSize);

const hangsIn = (db: Db): ListSource<HangRecord> => ({
  load: (airportIata, now, ids) => liveHangsAt(db, { airportIata, now, ids }),
  compare: (a, b) =>
    isFull(a) - isFull(b) || ascending(a.startIso, b.startIso) || ascending(a.id, b.id),
});

export const homeCacheOf = oncePerServer(({ db, clock, events }): HomeCache => {
  const crew = cacheByAirport(clock, events, crewIn(db));
  const hangs = cacheByAirport(clock, events, hangsIn(db));
  events.subscribe((event) => {
    if (event.type === 'presence') crew.changed(event.airportIata, event.userId);
    if (event.type === 'hang') hangs.changed(event.airportIata, event.hangId);
  });
  return { crew: crew.read, hangs: hangs.read };
});
