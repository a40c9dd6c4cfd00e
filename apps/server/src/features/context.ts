import { limits } from '@crew-meetup/shared';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { CodeSenders } from '../adapters/code-senders';
import { connectEvents, type Events } from '../adapters/events';
import { deriveKeys, type Keys } from '../adapters/keys';
import { createRateLimits, type RateLimits } from '../adapters/rate-limits';
import type { Database, Db } from '../db/database';
import { staffIdentifier } from './accounts/identifier';
import { createViewers, type Viewers } from './accounts/viewer';
import { createSnapshots, type Snapshots } from './presence/snapshots';

/** All that a feature may reach outside itself. There is one for each server. */
export interface Context {
  db: Db;
  clock: () => Date;
  log: Logger;
  keys: Keys;
  events: Events;
  rates: RateLimits;
  senders: CodeSenders;
  /** Normalised identifiers. */
  staff: ReadonlySet<string>;
  viewers: Viewers;
  snapshots: Snapshots;
  /** Each account's latest airport, in memory only, to count how often it changes. */
  lastAirports: LRUCache<string, string>;
}

export interface ContextOptions extends Pick<Context, 'clock' | 'log' | 'senders'> {
  database: Database;
  secret: string;
  /** Emails and phone numbers, as the operator typed them. */
  staff: string[];
}

export async function createContext(options: ContextOptions): Promise<Context> {
  const { database, clock, log, senders } = options;
  const { db } = database;
  const staff = new Set(options.staff.map(staffIdentifier));
  const events = await connectEvents(database.channel, log);
  return {
    db,
    clock,
    log,
    senders,
    staff,
    events,
    keys: deriveKeys(options.secret),
    rates: createRateLimits(database),
    viewers: createViewers(db, clock, staff),
    snapshots: createSnapshots(db, clock, events),
    lastAirports: new LRUCache({ max: 200_000, ttl: limits.rate.airportChanges.perMs }),
  };
}
