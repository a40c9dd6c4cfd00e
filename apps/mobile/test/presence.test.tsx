import { limits, MINUTE_MS } from '@crew-meetup/shared';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { signOut } from '@/hooks/account';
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
const status = () => account().presence.state.getState().status;
const invisible = aMember({ visible: false, presentAt: null });

async function hideOffline() {
  await openApp();
  await placeIs('at_airport', 'LHR');
  await goOffline();
  await act(async () => account().presence.goInvisible());
  expect(status()).toBe('hiding');
  fakeServer.reply('setVisibility', () => {
    fakeServer.reply('getMe', invisible);
    return invisible;
  });
}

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
  await openApp('/', { me: invisible });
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

test('going invisible offline stops heartbeats, survives a restart and is sent later', async () => {
  await hideOffline();
  await reopenApp();
  expect(status()).toBe('hiding');
  await goOnline();
  await passTime(checkEveryMs);
  expect(status()).toBe('invisible');
  expect([...fakeDevice.keychain.keys()]).toEqual(['session.v1']);
  expect(reports()).toEqual(['LHR']);
});

test('after a sign-out and a restart it is still sent, and only then does the token go', async () => {
  await hideOffline();
  await act(signOut);
  await reopenApp();
  const sentBefore = fakeServer.calls().length;
  await goOnline();
  await passTime(10_000);
  const sent = fakeServer.calls().slice(sentBefore);
  expect(sent.filter(({ headers }) => headers.authorization)).toMatchObject([
    { name: 'setVisibility', body: { visible: false } },
    { name: 'signOut' },
  ]);
  expect(fakeDevice.keychain.size).toBe(0);
});

test('a tap on Visible that never gets an answer is undone, and the member is told', async () => {
  await openApp('/', { me: invisible });
  await placeIs('at_airport', 'LHR');
  fakeServer.fail('setVisibility', 'internal');
  await act(async () => account().presence.goVisible());
  expect(screen.getByText('Not confirmed yet. Trying again…')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await passTime(1000);
  expect(screen.getByText(/^We couldn’t make you visible/)).toBeOnTheScreen();
  expect(fakeServer.calls('setVisibility').at(-1).body).toEqual({ visible: false });
  expect(status()).toBe('hiding');
});

test('on reopening, the last airport is known before any reply', async () => {
  await openApp();
  await placeIs('at_airport', 'LHR');
  fakeServer.delay('*');
  await reopenApp();
  expect(account().presence.state.getState().place.airport).toBe('LHR');
});
