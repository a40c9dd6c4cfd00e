import { limits } from '@crew-meetup/shared';
import type { Airport } from '@crew-meetup/shared/airports';

export type Place =
  | { state: 'at_airport'; airport: string }
  | { state: 'checking' | 'not_asked' | 'denied' | 'unsure' | 'away'; airport: null };

export interface Fix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  takenAt: number;
}

/** Outside every airport, a fix is held to the usual radius. */
const USUAL_RADIUS_M = 3000;

export function placeOf(
  fix: Fix | null,
  airportAt: (lat: number, lon: number) => Airport | undefined,
  now: number,
): Place {
  const unsure: Place = { state: 'unsure', airport: null };
  if (!fix || now - fix.takenAt > limits.presence.fixAgeMs) return unsure;
  const airport = airportAt(fix.latitude, fix.longitude);
  if ((fix.accuracyM ?? Infinity) > (airport?.radiusM ?? USUAL_RADIUS_M)) return unsure;
  return airport
    ? { state: 'at_airport', airport: airport.iata }
    : { state: 'away', airport: null };
}
