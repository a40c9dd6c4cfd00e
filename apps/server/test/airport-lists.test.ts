import { expect, test } from 'vitest';
import { cacheByAirport } from '../src/features/home/airport-lists';

function airportWith(lapses) {
  const airport = { now: 0, lapses, loads: [] };
  const lists = cacheByAirport(
    () => new Date(airport.now),
    { mayHaveMissedSince: () => false },
    async (_airport, now, ids) => {
      airport.loads.push(ids ?? 'all');
      airport.onLoad?.();
      if (airport.isDown) throw new Error('The database is down');
      return (ids ?? Object.keys(lapses))
        .filter((id) => lapses[id] > now.getTime())
        .map((id) => ({ id, sortKey: id, userIds: [`account of ${id}`], lapsesAt: lapses[id] }));
    },
  );
  return Object.assign(airport, {
    changed: (id) => lists.itemChanged('LHR', id),
    accountChanged: lists.accountChanged,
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
  await loading;
  expect(await airport.read()).toEqual(['bea']);
  expect(airport.loads).toEqual(['all', ['ann']]);
});

test('a change to an account reads again what was made from it, even during a load, and nothing else', async () => {
  const airport = airportWith({ ann: 900_000, bea: 900_000 });
  const loading = airport.read();
  airport.accountChanged('account of bea');
  await loading;
  airport.accountChanged('account of someone elsewhere');
  await airport.read();
  expect(airport.loads).toEqual(['all', ['bea']]);
});

test('a change whose read failed is not forgotten', async () => {
  const airport = airportWith({ ann: 900_000, bea: 900_000 });
  await airport.read();
  delete airport.lapses.ann;
  airport.changed('ann');
  airport.isDown = true;
  await expect(airport.read()).rejects.toThrow('down');
  airport.isDown = false;
  expect(await airport.read()).toEqual(['bea']);
});

test('readers who ask together share one load, however fast changes come', async () => {
  const airport = airportWith({ ann: 900_000 });
  await airport.read();
  airport.onLoad = () => airport.changed('ann');
  airport.changed('ann');
  await Promise.all(Array.from({ length: 20 }, airport.read));
  expect(airport.loads).toEqual(['all', ['ann']]);
});
