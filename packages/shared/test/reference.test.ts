import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { describe, expect, test } from 'vitest';
import { airlineByCode, findAirlines } from '../src/reference/airlines';
import { airportAt, airportByCode, findAirports } from '../src/reference/airports';
import { countryByCode, findCountries } from '../src/reference/countries';
import { airlineRows } from '../src/reference/airline-rows';
import { airportRows } from '../src/reference/airport-rows';

test.each([
  [
    'airport',
    Object.values(airportRows).join(''),
    3864,
    /^[A-Z]{3}\|[^|]+\|[^|]*(\|-?[\d.]+){2}\|[lms](\|\d*(\|[^|]+)?)?$/,
  ],
  ['airline', airlineRows, 720, /^[A-Z\d]{3}\|([A-Z\d]{2})?\|[^|]+\|[A-Z]{2}$/],
])(
  'every %s row is well formed, and no code is repeated or dropped',
  (_list, text, released, shape) => {
    const rows = text.trim().split('\n');
    expect(rows.filter((row) => !shape.test(row))).toEqual([]);
    expect(new Set(rows.map((row) => row.slice(0, 3))).size).toBe(rows.length);
    expect(rows.length).toBeGreaterThanOrEqual(released);
  },
);

describe('airports', () => {
  const all = findAirports('', Infinity);

  test('every one has a country, a known time zone, and a circle that holds its own centre', () => {
    expect(all.length).toBeGreaterThanOrEqual(3864);
    for (const airport of all) {
      expect(airport.country).toMatch(/^[A-Z]{2}$/);
      expect(airport.radiusM).toBeGreaterThanOrEqual(3000);
      expect(airportAt(airport.lat, airport.lon)?.iata).toBe(airport.iata);
    }
    for (const timeZone of new Set(all.map((airport) => airport.timeZone))) {
      expect(timeZone).toContain('/');
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });

  test('a code gives the airport', () => {
    expect(airportByCode('NRT')).toMatchObject({
      name: 'Narita International Airport',
      city: 'Tokyo',
      country: 'JP',
      timeZone: 'Asia/Tokyo',
      size: 'large',
    });
    expect(airportByCode('constructor')).toBeUndefined();
  });

  test.each([
    ['Terminal 5 at Heathrow', 51.4723, -0.4877, 'LHR'],
    ["Schiphol's farthest runway", 52.362, 4.712, 'AMS'],
    ['central London', 51.508, -0.128, undefined],
    ['the north pole', 90, 0, undefined],
    ['no position', NaN, NaN, undefined],
  ])('%s', (_place, lat, lon, iata) => {
    expect(airportAt(lat, lon)?.iata).toBe(iata);
  });

  test.each([
    ['lhr', 'LHR'],
    [' Heathrow ', 'LHR'],
    ['london', 'LHR'],
    ['gatwick london', 'LGW'],
    ['sao paulo', 'GRU'],
    ['SÃO PAULO', 'GRU'],
    ['Zurich', 'ZRH'],
    ['Zu\u0308rich', 'ZRH'],
    ['O’Hare', 'ORD'],
    ['hongkong', 'HKG'],
    ['los', 'LOS'],
    ['pbi', 'DJT'],
    ['txl', 'BER'],
    ['MLH', 'BSL'],
    ['EAP', 'BSL'],
    ['fru', 'BSZ'],
    ['kiv', 'RMO'],
    ['tse', 'NQZ'],
    ['pnh', 'KTI'],
    ['rep', 'SAI'],
    ['Bangalore', 'BLR'],
    ['Saigon', 'SGN'],
    ['Bombay', 'BOM'],
    ['München', 'MUC'],
    ['Flughafen Muenchen', 'MUC'],
    ['Heathrow International Airport', 'LHR'],
    ['香港', 'HKG'],
    ['Шереметьево', 'SVO'],
    ['Bishkek', 'BSZ'],
    ['bkk', 'BKK'],
  ])('a search for "%s" puts %s first', (query, iata) => {
    expect(findAirports(query, 5)[0]?.iata).toBe(iata);
  });

  test.each([
    ['NYC', ['EWR', 'JFK', 'LGA']],
    ['tyo', ['HND', 'NRT']],
    ['서울', ['GMP', 'ICN']],
  ])('a search for "%s" leads with the city’s airports', (query, codes) => {
    expect(
      findAirports(query, codes.length)
        .map(({ iata }) => iata)
        .sort(),
    ).toEqual(codes);
  });

  test('big airports come before small ones, up to the limit', () => {
    const sizes = findAirports('saint', 100).map((airport) => airport.size);
    expect(new Set(sizes).size).toBeGreaterThan(1);
    expect(sizes).toEqual([...sizes].sort());
    expect(findAirports('a', 7)).toHaveLength(7);
  });

  test.each(['qqqq', '(.*', '✈️'])('a search for "%s" finds nothing', (query) => {
    expect(findAirports(query, 5)).toEqual([]);
  });
});

describe('airlines', () => {
  test('they are keyed on the ICAO code', () => {
    expect(airlineByCode('BAW')).toEqual({
      code: 'BAW',
      iata: 'BA',
      name: 'British Airways',
      country: 'GB',
    });
    expect(airlineByCode('BA')).toBeUndefined();
    expect(airlineByCode('EJM')?.iata).toBeNull();
    expect(findAirlines('').length).toBeGreaterThanOrEqual(720);
  });

  test.each([
    ['ba', 'BAW'],
    ['baw', 'BAW'],
    ['british', 'BAW'],
    ['aeromexico', 'AMX'],
    ['easy jet', 'EZY'],
    ['Lufthansa', 'DLH'],
    ['Emirates Airlines', 'UAE'],
    ['emirates airl', 'UAE'],
    ['Qatar Airlines', 'QTR'],
    ['Delta Airlines', 'DAL'],
    ['Air France', 'AFR'],
  ])('a search for "%s" puts %s first', (query, code) => {
    expect(findAirlines(query)[0]?.code).toBe(code);
  });

  test('a generic word hides no airline, even when another has it', () => {
    expect(findAirlines('Lufthansa Airlines', 2).map(({ name }) => name)).toContain('Lufthansa');
  });
});

describe('countries', () => {
  test('they are those whose numbers the server reads', () => {
    expect(
      Object.fromEntries(findCountries('').map(({ code, callingCode }) => [code, callingCode])),
    ).toEqual(
      Object.fromEntries(getCountries().map((code) => [code, getCountryCallingCode(code)])),
    );
  });

  test('a code gives the name and calling code', () => {
    expect(countryByCode('DE')).toEqual({ code: 'DE', name: 'Germany', callingCode: '49' });
  });

  test.each([
    ['+44', 'GB'],
    ['0049', 'DE'],
    ['uk', 'GB'],
    ['usa', 'US'],
    ['turkiye', 'TR'],
    ['Turkey', 'TR'],
  ])('a search for "%s" puts %s first', (query, code) => {
    expect(findCountries(query)[0]?.code).toBe(code);
  });
});
