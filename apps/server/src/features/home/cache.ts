import { foldText, limits, type Person } from '@crew-meetup/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepareAllOrSome } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import { asPerson, inGoodStanding } from '../../db/visibility';
import { liveHangsAt, type HangRecord } from '../hangs/records';
import { earlier } from '../time';
import { cacheByAirport, type AirportList, type ListSource } from './airport-lists';
import { oncePerServer } from '../context';

/**
 * What everyone at an airport may see, read once for all of them. A viewer's own blocks are
 * applied afterwards and are never cached.
 */
export interface HomeCache {
  /** By first name. */
  crew(airportIata: string): Promise<AirportList<Person>>;
  /** Soonest first, full ones last. */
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

const crewIn =
  (db: Db): ListSource<Person> =>
  async (airportIata, now, ids) => {
    const { lifetimeMs } = limits.presence;
    const rows = await selectCrew(db, { airportIata, seenAfter: earlier(now, lifetimeMs), ids });
    return rows.map(({ person, lastSeenAt }) => ({
      id: person.id,
      item: Object.freeze(person),
      sortKey: [foldText(person.firstName), person.id].join('\t'),
      userIds: [person.id],
      lapsesAt: lastSeenAt.getTime() + lifetimeMs,
    }));
  };

const hangsIn =
  (db: Db): ListSource<HangRecord> =>
  async (airportIata, now, ids) =>
    (await liveHangsAt(db, { airportIata, now, ids })).map((hang) => ({
      id: hang.id,
      item: hang,
      sortKey: [Number(hang.headcount >= hang.maxSize), hang.startIso, hang.id].join(''),
      userIds: hang.seats.map(({ userId }) => userId),
      lapsesAt: hang.startAt.getTime(),
    }));

export const homeCacheOf = oncePerServer(({ db, clock, events }): HomeCache => {
  const crew = cacheByAirport(clock, events, crewIn(db));
  const hangs = cacheByAirport(clock, events, hangsIn(db));
  events.subscribe((event) => {
    if (event.type === 'presence') crew.itemChanged(event.airportIata, event.userId);
    if (event.type === 'hang') hangs.itemChanged(event.airportIata, event.hangId);
    if (event.type === 'account') {
      crew.accountChanged(event.userId);
      hangs.accountChanged(event.userId);
    }
  });
  return { crew: crew.read, hangs: hangs.read };
});
