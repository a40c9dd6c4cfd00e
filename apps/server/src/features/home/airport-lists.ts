import { MINUTE_MS } from '@crew-meetup/shared';
import { LRUCache } from 'lru-cache';
import type { Events } from '../../adapters/events';

export interface Listed<Item> {
  id: string;
  item: Item;
  /** Unique in its list. */
  sortKey: string;
  /** Whose accounts the item was made from. */
  userIds: string[];
  /** When it drops out with no event to say so. */
  lapsesAt: number;
}

/** All of an airport's items, or only those of them with these ids. */
export type ListSource<Item> = (
  airportIata: string,
  now: Date,
  ids?: string[],
) => Promise<Listed<Item>[]>;

/** It never changes: a later state is another list. */
export interface AirportList<Item> {
  sorted: readonly Listed<Item>[];
  byId: ReadonlyMap<string, Listed<Item>>;
}

export interface AirportLists<Item> {
  read(airportIata: string): Promise<AirportList<Item>>;
  /** The next read fetches this item again. */
  itemChanged(airportIata: string, id: string): void;
  /** The next read of any airport fetches again whatever was made from this account. */
  accountChanged(userId: string): void;
}

interface Entry<Item> {
  /** Each is made from the one before it, and all who ask meanwhile share it. */
  list: Promise<AirportList<Item>>;
  /** `list` has yet to take the changes below, so it will include any more that come. */
  isUpdateWaiting: boolean;
  changedIds: Set<string>;
  changedAccounts: Set<string>;
  /** No item lapses before this. */
  firstLapseAt: number;
  /** By `performance.now()`. */
  loadedAt: number;
  expiresAt: number;
}

/** For a change that no event tells of, such as a commit whose answer never came back. */
const LIFETIME_MS = MINUTE_MS;

const listOf = <Item>(items: Listed<Item>[]): AirportList<Item> => ({
  sorted: items.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1)),
  byId: new Map(items.map((listed) => [listed.id, listed])),
});

/** The ids to read again. The entry forgets the changes that it had noted. */
function takeDueIds<Item>(entry: Entry<Item>, list: AirportList<Item>, now: number): Set<string> {
  const { changedIds: due, changedAccounts } = entry;
  entry.firstLapseAt = Infinity;
  for (const { id, userIds, lapsesAt } of list.sorted) {
    if (lapsesAt <= now || userIds.some((userId) => changedAccounts.has(userId))) due.add(id);
    else entry.firstLapseAt = Math.min(entry.firstLapseAt, lapsesAt);
  }
  entry.changedIds = new Set();
  changedAccounts.clear();
  return due;
}

/** Keeps a sorted list for each airport in step with the database, reading only what changed. */
export function cacheByAirport<Item>(
  clock: () => Date,
  events: Events,
  load: ListSource<Item>,
): AirportLists<Item> {
  const entries = new LRUCache<string, Entry<Item>>({
    max: 1_000,
    ttl: LIFETIME_MS,
    ttlAutopurge: true,
  });

  function entryFor(airportIata: string, now: Date): Entry<Item> {
    const kept = entries.get(airportIata);
    if (kept && now.getTime() < kept.expiresAt && !events.mayHaveMissedSince(kept.loadedAt)) {
      return kept;
    }
    const entry: Entry<Item> = {
      list: load(airportIata, now).then(listOf),
      isUpdateWaiting: false,
      changedIds: new Set(),
      changedAccounts: new Set(),
      firstLapseAt: 0,
      loadedAt: performance.now(),
      expiresAt: now.getTime() + LIFETIME_MS,
    };
    entry.list.catch(() => entries.delete(airportIata));
    entries.set(airportIata, entry);
    return entry;
  }

  async function update(entry: Entry<Item>, airportIata: string): Promise<AirportList<Item>> {
    entry.isUpdateWaiting = true;
    const list = await entry.list;
    entry.isUpdateWaiting = false;
    const now = clock();
    const due = takeDueIds(entry, list, now.getTime());
    if (due.size === 0) return list;
    const fresh = await load(airportIata, now, [...due]);
    entry.firstLapseAt = Math.min(entry.firstLapseAt, ...fresh.map(({ lapsesAt }) => lapsesAt));
    return listOf([...list.sorted.filter(({ id }) => !due.has(id)), ...fresh]);
  }

  return {
    read(airportIata) {
      const now = clock();
      const entry = entryFor(airportIata, now);
      const { changedIds, changedAccounts, firstLapseAt } = entry;
      const isDue = changedIds.size + changedAccounts.size > 0 || firstLapseAt <= now.getTime();
      if (isDue && !entry.isUpdateWaiting) {
        entry.list = update(entry, airportIata);
        entry.list.catch(() => entries.delete(airportIata));
      }
      return entry.list;
    },
    itemChanged: (airportIata, id) => void entries.peek(airportIata)?.changedIds.add(id),
    accountChanged: (userId) => entries.forEach((entry) => entry.changedAccounts.add(userId)),
  };
}
