import { countryRows } from './country-rows';
import { searchOver } from './search';
import { lazily, readRows } from './table';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** Digits only, as in "44". */
  callingCode: string;
}

const otherNames: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'America'],
};

/** Where several share a calling code, the ones that most of its numbers belong to. */
const mainCountries = 'US CA RU GB AU IT NO FI MA RE GP CW SH'.split(' ');

const countries = lazily(
  () =>
    new Map(
      readRows<Country>(countryRows, (cell) => ({
        code: cell(0),
        name: cell(1),
        callingCode: cell(2),
      })),
    ),
);

const search = lazily(() =>
  searchOver([...countries().values()], ({ code, name, callingCode }) => ({
    codes: mainCountries.includes(code) ? [code, callingCode] : [code],
    names: [name, callingCode, ...(otherNames[code] ?? [])],
  })),
);

/** Takes the two-letter code, in capitals. */
export function countryByCode(code: string): Country | undefined {
  return countries().get(code);
}

/** By name, two-letter code or calling code ("+44", "0044"). An empty query lists them all. */
export function findCountries(query: string, limit = Infinity): Country[] {
  return search()(query.replace(/^\s*(\+|00)/, ''), limit);
}
