import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Senders } from '../adapters/senders';
import { type Events } from '../adapters/events';
import { type Keys } from '../adapters/keys';
import { type RateLimits } from '../adapters/rate-limits';
import type { Db } from '../db/database';
import { type Viewers } from './viewer';

export interface OperatorDetails {
  supportEmail?: string;
  /** The service's own address, for links in emails. */
  publicUrl?: string;
  /** Phone apps older than this version ask to be updated. */
  oldestApp?: string;
}

/** All that a feature may reach outside itself. There is one for each server. */
export interface Context {
  db: Db;
  freeDiskBytes(): number;
  clock: () => Date;
  log: Logger;
  keys: Keys;
  events: Events;
  rates: RateLimits;
  senders: Senders;
  /** Normalised identifiers. */
  staff: ReadonlySet<string>;
  operator: OperatorDetails;
  viewers: Viewers;
  /** The members whom Home lists at an airport. */
  listedCrew(airportIata: string): Promise<{ has(userId: string): boolean }>;
  /** Each account's latest airport, in memory only, to count how often it changes. */
  lastAirports: LRUCache<string, string>;
}

/** State that a feature keeps in memory, made when a server first needs it. */
export function oncePerServer<State>(
  create: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    let state = states.get(context);
    if (state === undefined) states.set(context, (state = create(context)));
    return state;
  };
}
