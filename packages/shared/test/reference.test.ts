import { describe, expect, test } from 'vitest';
import { airlineByCode, findAirlines } from '../src/reference/airlines';
import { airportAt, airportByCode, findAirports } from '../src/reference/airports';
import { countryByCode, findCountries } from '../src/reference/countries';

describe('airports', () => {
  const all = findAirports('', Infinity);

  test('every one has a name, a known time zone, and a circle that holds its own centre', () => {
    expect(all).toHaveLength(3864);
    for (const airport of all) {
      expect(airport.name).toMatch(/^[^^~]+$/);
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
  ])('a search for "%s" puts %s first', (query, iata) => {
    expect(findAirports(query, 5)[0]?.iata).toBe(iata);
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
    expect(findAirlines('')).toHaveLength(720);
  });

  test.each([
    ['ba', 'BAW'],
    ['baw', 'BAW'],
    ['british', 'BAW'],
    ['aeromexico', 'AMX'],
    ['easy jet', 'EZY'],
    ['Lufthansa', 'DLH'],
  ])('a search for "%s" puts %s first', (query, code) => {
    expect(findAirlines(query)[0]?.code).toBe(code);
  });
});

describe('countries', () => {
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
