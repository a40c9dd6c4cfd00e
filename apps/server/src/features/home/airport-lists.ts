import { MINUTE_MS } from '@crew-meetup/shared';
import { LRUCache } from 'lru-cache';
import type { Events } from '../../adapters/events';

export interface ListSource<Item> {
  /** All of an airport's items, or only those of them with these ids. */
  load(airportIata: string, now: Date, ids?: string[]): Promise<Item[]>;
  compare(a: Item, b: Item): number;
  /** When an item drops out with no event to say so. */
  lapsesAt?(item: Item): number;
}

/** Updated in place, so use it before the next `await`. */
export interface AirportList<Item> {
  sorted: Item[];
  byId: Map<string, Item>;
}

export interface AirportLists<Item> {
  read(airportIata: string): Promise<AirportList<Item>>;
  /** The next read fetches this item again. */
  changed(airportIata: string, id: string): void;
}

interface Entry<Item> {
  /** The end of a chain of loads, so that an older read never lands on a newer one. */
  list: Promise<AirportList<Item>>;
  /** By id, the time from which an item must be read again: when it lapses, or 0 after a change. */
  dueAt: Map<string, number>;
  /** By `performance.now()`. */
  loadedAt: number;
  expiresAt: number;
}

/** For a change that no event tells of, such as a commit whose answer never came back. */
const LIFETIME_MS = MINUTE_MS;

/** Keeps a sorted list for each airport in step with the database, one changed item at a time. */
export function cacheByAirport<Item extends { id: string }>(
  clock: () => Date,
  events: Events,
  source: ListSource<Item>,
): AirportLists<Item> {
  const entries = new LRUCache<string, Entry<Item>>({
    max: 1_000,
    ttl: LIFETIME_MS,
    ttlAutopurge: true,
  });

  async function load(
    { dueAt, expiresAt }: Omit<Entry<Item>, 'list'>,
    airportIata: string,
    ids?: string[],
  ): Promise<Item[]> {
    const items = await source.load(airportIata, clock(), ids);
    for (const item of items) {
      const lapsesAt = source.lapsesAt?.(item) ?? Infinity;
      if (lapsesAt < (dueAt.get(item.id) ?? expiresAt)) dueAt.set(item.id, lapsesAt);
    }
    return items;
  }

  function start(airportIata: string, now: number): Entry<Item> {
    const entry = {
      dueAt: new Map<string, number>(),
      loadedAt: performance.now(),
      expiresAt: now + LIFETIME_MS,
    };
    const list = load(entry, airportIata).then((items) => ({
      sorted: items.sort(source.compare),
      byId: new Map(items.map((item) => [item.id, item])),
    }));
    return Object.assign(entry, { list });
  }

  function patch(entry: Entry<Item>, airportIata: string, ids: string[]): void {
    for (const id of ids) entry.dueAt.delete(id);
    entry.list = entry.list.then(async (list) => {
      const { sorted, byId } = list;
      const fresh = await load(entry, airportIata, ids);
      for (const id of ids) {
        const old = byId.get(id);
        if (old && byId.delete(id)) sorted.splice(sorted.indexOf(old), 1);
      }
      for (const item of fresh) {
        sorted.splice(
          sorted.findLastIndex((other) => source.compare(other, item) < 0) + 1,
          0,
          item,
        );
        byId.set(item.id, item);
      }
      return list;
    });
  }

  return {
    read(airportIata) {
      const now = clock().getTime();
      let entry = entries.get(airportIata);
      if (!entry || now >= entry.expiresAt || events.mayHaveMissedSince(entry.loadedAt)) {
        entries.set(airportIata, (entry = start(airportIata, now)));
      } else {
        const dueIds = [...entry.dueAt].filter(([, at]) => at <= now).map(([id]) => id);
        if (dueIds.length === 0) return entry.list;
        patch(entry, airportIata, dueIds);
      }
      entry.list.catch(() => entries.delete(airportIata));
      return entry.list;
    },
    changed: (airportIata, id) => void entries.peek(airportIata)?.dueAt.set(id, 0),
  };
}
