import { table, timeZones } from './airports.generated';
import { searchOver } from './search';
import { lazily, readTable } from './table';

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
}

const DEFAULT_RADIUS_M = 3000;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
const tiers = { large: 0, medium: 1, small: 2 };

/** Codes that crew still type, under the code that replaced them. */
const formerCodes: Record<string, string[]> = {
  BER: ['TXL', 'SXF'],
  BSL: ['MLH', 'EAP'],
  BSZ: ['FRU'],
  DJT: ['PBI'],
  KTI: ['PNH'],
  NQZ: ['TSE'],
  RMO: ['KIV'],
  SAI: ['REP'],
};

const airports = lazily(() =>
  readTable<Airport>(table, (cell) => ({
    iata: cell(0),
    name: cell(1).replace('^', ' International Airport').replace('~', ' Airport'),
    city: cell(2),
    country: cell(3),
    timeZone: timeZones[Number(cell(4))]!,
    lat: Number(cell(5)),
    lon: Number(cell(6)),
    radiusM: Number(cell(7)) || DEFAULT_RADIUS_M,
    size: cell(8) === 'l' ? 'large' : cell(8) === 'm' ? 'medium' : 'small',
  })),
);

const search = lazily(() =>
  searchOver(
    // Within a size class, the more sprawling airport is usually the busier one.
    [...airports().values()].sort((a, b) => tiers[a.size] - tiers[b.size] || b.radiusM - a.radiusM),
    ({ iata, name, city, size }) => ({
      codes: [iata, ...(formerCodes[iata] ?? [])],
      names: [city, name],
      tier: tiers[size],
    }),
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

/** By code, former code, name or city. The exact code comes first, then big airports. */
export function findAirports(query: string, limit = 20): Airport[] {
  return search()(query, limit);
}
