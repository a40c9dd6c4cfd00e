import { limits } from '@crew-meetup/shared';
import type * as Airports from '@crew-meetup/shared/airports';

/** `approximate`: the phone gives the app only a position that is kilometres off. */
export type LocationGrant = 'granted' | 'approximate' | 'not_asked' | 'denied';

/** What one check of the device's location found. */
export type Reading = (
  | { state: 'at_airport'; airport: string }
  | { state: Exclude<LocationGrant, 'granted'> | 'checking' | 'unsure' | 'away'; airport: null }
) & {
  /** The airports that the fix's error circle touches. Absent without a recent fix. */
  possibleAirports?: string[];
};

/**
 * Where the app says that the member is. With `unreported` the device knows, and couldn't tell the
 * server. With `elsewhere` another of their devices has since reported another airport.
 */
export type Place =
  | { state: 'at_airport'; airport: string }
  | { state: Exclude<Reading['state'], 'at_airport'> | 'unreported' | 'elsewhere'; airport: null };

export interface Fix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  takenAt: number;
}

/** For a fix that leaves no doubt. Null is outside every airport. */
export const readingAt = (airport: string | null): Reading =>
  airport
    ? { state: 'at_airport', airport, possibleAirports: [airport] }
    : { state: 'away', airport: null, possibleAirports: [] };

/** A fix is stamped by the phone's clock or by the satellites', so it may be recent by either. */
export function readingOf(fix: Fix | null, airports: typeof Airports, clocks: number[]): Reading {
  const unsure: Reading = { state: 'unsure', airport: null };
  if (!fix || fix.accuracyM === null) return unsure;
  if (clocks.every((now) => Math.abs(now - fix.takenAt) > limits.presence.fixAgeMs)) return unsure;

  const airport = airports.airportAt(fix.latitude, fix.longitude);
  if (airport && fix.accuracyM <= airport.radiusM) return readingAt(airport.iata);
  const possibleAirports = airports
    .airportsWithin(fix.latitude, fix.longitude, fix.accuracyM)
    .map(({ iata }) => iata);
  return possibleAirports.length === 0 ? readingAt(null) : { ...unsure, possibleAirports };
}
