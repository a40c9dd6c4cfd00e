import { airlineRows } from './airline-rows';
import { searchOver } from './search';
import { lazily, readRows } from './table';

export interface Airline {
  /** The ICAO code. IATA codes can't be the key: some are shared and some carriers have none. */
  code: string;
  iata: string | null;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

const airlines = lazily(
  () =>
    new Map(
      readRows<Airline>(airlineRows, (cell) => ({
        code: cell(0),
        iata: cell(1) || null,
        name: cell(2),
        country: cell(3),
      })),
    ),
);

const search = lazily(() =>
  searchOver(
    [...airlines().values()],
    ({ code, iata, name }) => ({
      codes: iata ? [code, iata] : [code],
      names: [name],
    }),
    'airlines airways aviation lines aerolineas lineas linhas aereas',
  ),
);

/** Takes the ICAO code, in capitals. */
export function airlineByCode(code: string): Airline | undefined {
  return airlines().get(code);
}

/** By name, ICAO code or IATA code. An empty query lists them all, by name. */
export function findAirlines(query: string, limit = Infinity): Airline[] {
  return search()(query, limit);
}
