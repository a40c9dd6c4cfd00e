import { limits } from '@crew-meetup/shared';
import { LRUCache } from 'lru-cache';
import { connectEvents } from '../adapters/events';
import { deriveKeys } from '../adapters/keys';
import { createRateLimits } from '../adapters/rate-limits';
import type { Database } from '../db/database';
import { staffIdentifier } from './accounts/identifier';
import { createViewers } from './sessions/viewers';
import { homeCacheOf } from './home/cache';
import type { Context } from './context';

export interface ContextOptions extends Pick<Context, 'clock' | 'log' | 'senders'> {
  database: Database;
  secret: string;
  /** Emails and phone numbers, as the operator typed them. */
  staff: string[];
  operator?: Context['operator'];
}

export async function createContext(options: ContextOptions): Promise<Context> {
  const { database, clock, log, senders } = options;
  const { db } = database;
  const staff = new Set(options.staff.map(staffIdentifier));
  const events = await connectEvents(database.channel, log);
  const context: Context = {
    db,
    clock,
    log,
    senders,
    staff,
    events,
    freeDiskBytes: database.freeDiskBytes,
    operator: options.operator ?? {},
    keys: deriveKeys(options.secret),
    rates: createRateLimits(database),
    viewers: createViewers({ db, clock, staff, log }),
    listedCrew: async (airportIata) => (await homeCacheOf(context).crew(airportIata)).byId,
    lastAirports: new LRUCache({ max: 200_000, ttl: limits.rate.airportChanges.perMs }),
  };
  return context;
}
