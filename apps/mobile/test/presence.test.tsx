import { limits } from '@crew-meetup/shared';
import { act, waitFor } from 'expo-router/testing-library';
import {
  account,
  aMember,
  diskContents,
  fakeDevice,
  fakeServer,
  fakeSocket,
  goOffline,
  goOnline,
  openApp,
  passTime,
  positions,
  reopenApp,
} from './support/app';

const { checkEveryMs, fixAgeMs } = limits.presence;
const reports = () => fakeServer.calls('reportPresence').map(({ body }) => body.airportIata);
const placeIs = (state, airport = null) =>
  waitFor(() => expect(account().presence.state.getState().place).toEqual({ state, airport }));

test('a visible member reports the airport’s code, again later, and clears it on leaving', async () => {
  await openApp();
  await placeIs('at_airport', 'LHR');
  expect(fakeSocket.sent('watch_airport').at(-1).airportIata).toBe('LHR');
  await passTime(checkEveryMs);
  expect(reports()).toEqual(['LHR', 'LHR']);

  fakeDevice.position = positions.centralLondon;
  await passTime(checkEveryMs);
  await placeIs('away');
  expect(fakeServer.calls('clearPresence')).toHaveLength(1);
  expect(JSON.stringify(fakeServer.calls()) + (await diskContents())).not.toMatch(/51\.[45]\d\d\d/);
});

test('an invisible member knows the airport and reports nothing', async () => {
  await openApp('/', { me: aMember({ visible: false }) });
  await placeIs('at_airport', 'LHR');
  await passTime(checkEveryMs);
  expect(reports()).toEqual([]);
});

test.each([
  ['a poor fix', { position: { latitude: 51.4887, longitude: -0.4602 }, accuracy: 5000 }],
  ['a stale fix', { fixAgeMs: fixAgeMs + 1000 }],
])('%s gives no presence, and a better one is tried for', async (_name, fix) => {
  Object.assign(fakeDevice, fix);
  await openApp();
  await placeIs('unsure');
  expect(reports()).toEqual([]);

  Object.assign(fakeDevice, { accuracy: 30, fixAgeMs: 0 });
  await passTime(20_000);
  await placeIs('at_airport', 'LHR');
});

test('permission is asked for only on request', async () => {
  Object.assign(fakeDevice, { permission: 'undetermined', answer: 'denied' });
  await openApp();
  await placeIs('not_asked');
  await act(() => account().presence.checkPlace({ ask: true }));
  await placeIs('denied');
});

test('going invisible offline holds at once, survives a restart and is sent later', async () => {
  await openApp();
  await placeIs('at_airport', 'LHR');
  await goOffline();
  await act(account().presence.goInvisible);
  expect(account().presence.isVisible()).toBe(false);

  await reopenApp();
  expect(account().presence.isVisible()).toBe(false);
  fakeServer.reply('setVisibility', () => {
    fakeServer.reply('getMe', aMember({ visible: false }));
    return aMember({ visible: false });
  });
  await goOnline();
  await passTime(checkEveryMs);
  expect(await diskContents()).not.toContain('queuedHide');
  expect(account().presence.isVisible()).toBe(false);
  expect(reports()).toEqual(['LHR']);
});

test('on reopening, the last airport is known before any reply', async () => {
  await openApp();
  await placeIs('at_airport', 'LHR');
  fakeServer.delay('*');
  await reopenApp();
  expect(account().presence.state.getState().place.airport).toBe('LHR');
});
