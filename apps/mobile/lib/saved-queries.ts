import { DAY_MS, limits, type Hang, type Home } from '@crew-meetup/shared';
import { partialMatchKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { keys } from './query-keys';
import { savedThread } from './thread';

/** Raise it when a saved answer changes shape. `upgradeStoredData` then converts the older ones. */
export const SAVED_QUERIES_VERSION = '2';
export const SAVED_QUERIES_LIFETIME_MS = 7 * DAY_MS;

/** Home as the cache holds it. Read back from disk, it has no crew until the server answers. */
export type CachedHome = Home & { crewOmitted?: true };

const whole = (data: unknown): unknown => data;
const firstPage = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});
const withoutCrew = (home: Home): CachedHome => ({
  ...home,
  crew: [],
  crewCount: 0,
  crewCursor: null,
  crewOmitted: true,
});

/** The allow-list. Who is at an airport must never be on it. */
const savers: [prefix: QueryKey, save: (data: never) => unknown][] = [
  [keys.me, whole],
  [[...keys.notices, 'current'], whole],
  [keys.homes, withoutCrew],
  [keys.hangs, (hang: Hang) => (hang.relation ? hang : undefined)],
  [keys.messages('').slice(0, -1), savedThread],
  [keys.allMyHangs, firstPage],
  [keys.feeds, firstPage],
  [keys.post('').slice(0, -1), whole],
  [keys.comments('').slice(0, -1), whole],
];

/** The part of a query's data that may be written to disk, if any. */
export function savedPartOf(queryKey: QueryKey, data: unknown): unknown {
  if (data === undefined) return undefined;
  return savers.find(([prefix]) => partialMatchKey(queryKey, prefix))?.[1](data as never);
}

/** An airport's hangs have all started within a day. After that they would only say who was where. */
export function savedLifetimeOf(queryKey: QueryKey): number {
  if (partialMatchKey(queryKey, keys.airport)) return limits.hang.latestStartMs;
  return partialMatchKey(queryKey, keys.me) ? Infinity : SAVED_QUERIES_LIFETIME_MS;
}
