import { limits, type AirportClock, type Person } from '@crew-meetup/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Events } from '../../adapters/events';
import type { Db } from '../../db/database';
import { presence, users } from '../../db/schema';
import { asPerson, firstName, inGoodStanding } from '../../db/visibility';
import { prepareLiveHangs, type HangRecord } from '../hangs/records';
import { earlier } from '../time';
import { airportClock } from './airport-clock';
import { knownAirport } from './whereabouts';

export interface CrewSnapshot {
  /** By first name. */
  people: Person[];
  ids: ReadonlySet<string>;
}

export interface HangsSnapshot {
  /** Soonest first, full ones last. */
  hangs: HangRecord[];
  clock: AirportClock;
}

/**
 * What everyone at an airport may see, read once for all of them. A viewer's own blocks are
 * applied afterwards and are never cached.
 */
export interface Snapshots {
  crew(airportIata: string): Promise<CrewSnapshot>;
  hangs(airportIata: string): Promise<HangsSnapshot>;
}

/** Events drop a snapshot at once. This bounds the harm when another process's event is lost. */
const LIFETIME_MS = 1_500;

interface Cache<Snapshot> {
  read(airportIata: string): Promise<Snapshot>;
  drop(airportIata: string): void;
}

// It holds promises, so a read that began before a change can't be stored after it.
function cachePerAirport<Snapshot>(
  clock: () => Date,
  load: (airportIata: string, now: Date) => Promise<Snapshot>,
): Cache<Snapshot> {
  const cache = new LRUCache<string, Promise<Snapshot>>({
    max: 500,
    ttl: LIFETIME_MS,
    ttlResolution: 0,
    perf: { now: () => clock().getTime() },
  });
  return {
    read(airportIata) {
      const cached = cache.get(airportIata);
      if (cached) return cached;
      const loading = load(airportIata, clock());
      cache.set(airportIata, loading);
      loading.catch(() => cache.delete(airportIata));
      return loading;
    },
    drop: (airportIata) => void cache.delete(airportIata),
  };
}

export function createSnapshots(db: Db, clock: () => Date, events: Events): Snapshots {
  const selectCrew = db
    .select({
      people: sql<Person[] | null>`json_agg(${asPerson} order by lower(${firstName}), ${users.id})`,
    })
    .from(presence)
    .innerJoin(users, eq(users.id, presence.userId))
    .where(
      and(
        eq(presence.airportIata, sql.placeholder('airportIata')),
        gt(presence.lastSeenAt, sql.placeholder('seenAfter')),
        inGoodStanding,
      ),
    )
    .prepare('crew_at_airport');
  const liveHangs = prepareLiveHangs(db);

  const crew = cachePerAirport(clock, async (airportIata, now) => {
    const seenAfter = earlier(now, limits.presence.lifetimeMs);
    const [row] = await selectCrew.execute({ airportIata, seenAfter });
    const people = row?.people ?? [];
    return { people, ids: new Set(people.map(({ id }) => id)) };
  });
  const hangs = cachePerAirport(clock, async (airportIata, now) => ({
    hangs: await liveHangs(airportIata, now),
    clock: airportClock(knownAirport(airportIata).timeZone, now),
  }));

  events.subscribe((event) => {
    if (event.type === 'presence') crew.drop(event.airportIata);
    if (event.type === 'hang') hangs.drop(event.airportIata);
  });
  return { crew: crew.read, hangs: hangs.read };
}
