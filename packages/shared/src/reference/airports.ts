import { airportRows } from './airport-rows';
import { searchOver } from './search';
import { lazily, readRows } from './table';

export interface Airport {
  iata: string;
  name: string;
  /** Empty for a few remote airports. */
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** An IANA name. */
  timeZone: string;
  lat: number;
  lon: number;
  radiusM: number;
  size: 'large' | 'medium' | 'small';
  /** For search: former and local names, and former and metropolitan codes. */
  otherNames: string[];
}

const DEFAULT_RADIUS_M = 3000;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
const tiers = { large: 0, medium: 1, small: 2 };

const airports = lazily(
  () =>
    new Map(
      Object.entries(airportRows).flatMap(([heading, rows]) => {
        const [country = '', timeZone = ''] = heading.split(' ');
        return readRows<Airport>(rows, (cell) => ({
          iata: cell(0),
          name: cell(1),
          city: cell(2),
          country,
          timeZone,
          lat: Number(cell(3)),
          lon: Number(cell(4)),
          size: cell(5) === 'l' ? 'large' : cell(5) === 'm' ? 'medium' : 'small',
          radiusM: Number(cell(6)) || DEFAULT_RADIUS_M,
          otherNames: cell(7) ? cell(7).split(', ') : [],
        }));
      }),
    ),
);

const search = lazily(() =>
  searchOver(
    // Within a size class, the more sprawling airport is usually the busier one.
    [...airports().values()].sort((a, b) => tiers[a.size] - tiers[b.size] || b.radiusM - a.radiusM),
    ({ iata, name, city, size, otherNames }) => ({
      codes: [iata],
      names: [city, name, ...otherNames],
      tier: tiers[size],
    }),
    'airport international intl aeroport aeropuerto aeroporto flughafen',
  ),
);

/** Takes today's IATA code, in capitals. */
export function airportByCode(iata: string): Airport | undefined {
  return airports().get(iata);
}

function metresTo(airport: Airport, lat: number, lon: number): number {
  const haversine =
    Math.sin(((airport.lat - lat) * RADIANS) / 2) ** 2 +
    Math.cos(lat * RADIANS) *
      Math.cos(airport.lat * RADIANS) *
      Math.sin(((airport.lon - lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Of the airports whose circle holds the position, the one with the nearest centre. */
export function airportAt(lat: number, lon: number): Airport | undefined {
  let nearest: Airport | undefined;
  let least = Infinity;
  for (const airport of airports().values()) {
    if (Math.abs(airport.lat - lat) * RADIANS * EARTH_RADIUS_M > airport.radiusM) continue;
    const metres = metresTo(airport, lat, lon);
    if (metres <= airport.radiusM && metres < least) [nearest, least] = [airport, metres];
  }
  return nearest;
}

/** The airports whose circle overlaps the one of `radiusM` around the position. */
export const airportsWithin = (lat: number, lon: number, radiusM: number): Airport[] =>
  [...airports().values()].filter(
    (airport) => metresTo(airport, lat, lon) <= airport.radiusM + radiusM,
  );

/** By code, name, city or any of its other names. The exact code comes first, then big airports. */
export function findAirports(query: string, limit = 20): Airport[] {
  return search()(query, limit);
}
