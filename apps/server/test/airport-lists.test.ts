import { expect, test } from 'vitest';
import { cacheByAirport } from '../src/features/home/airport-lists';

function airportWith(lapses) {
  const airport = { now: 0, lapses, loads: [] };
  const lists = cacheByAirport(
    () => new Date(airport.now),
    { mayHaveMissedSince: () => false },
    {
      async load(_airport, now, ids) {
        airport.loads.push(ids ?? 'all');
        return (ids ?? Object.keys(lapses))
          .filter((id) => lapses[id] > now.getTime())
          .map((id) => ({ id, lapsesAt: lapses[id] }));
      },
      compare: (a, b) => a.id.localeCompare(b.id),
      lapsesAt: ({ lapsesAt }) => lapsesAt,
    },
  );
  return Object.assign(airport, {
    changed: (id) => lists.changed('LHR', id),
    read: async () => (await lists.read('LHR')).sorted.map(({ id }) => id),
  });
}

test('a lapse reads only those people again, and keeps one who has been seen since', async () => {
  const airport = airportWith({ ann: 10_000, bea: 10_000, cat: 20_000, dee: 900_000 });
  await airport.read();
  airport.lapses.bea = 900_000;

  airport.now = 9_999;
  expect(await airport.read()).toEqual(['ann', 'bea', 'cat', 'dee']);
  airport.now = 10_000;
  expect(await airport.read()).toEqual(['bea', 'cat', 'dee']);
  airport.now = 20_000;
  expect(await airport.read()).toEqual(['bea', 'dee']);
  expect(await airport.read()).toEqual(['bea', 'dee']);
  expect(airport.loads).toEqual(['all', ['ann', 'bea'], ['cat']]);
});

test('someone who goes invisible while the list loads is gone from the next read, not at their lapse', async () => {
  const airport = airportWith({ ann: 10_000, bea: 900_000 });
  const loading = airport.read();
  delete airport.lapses.ann;
  airport.changed('ann');
  expect(await loading).toEqual(['ann', 'bea']);
  expect(await airport.read()).toEqual(['bea']);
});
