import { HOUR_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import {
  account,
  aHang,
  aHome,
  aMember,
  aPerson,
  diskContents,
  fakeDevice,
  fakeServer,
  fakeSocket,
  idOf,
  openApp,
  passTime,
  positions,
  press,
} from '../support/app';

const JOIN = 'Join: Flat whites in T5';

test('one tap takes a seat, which shows before Home has been fetched again', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang()] }));
  fakeServer.reply('joinHang', aHang({ relation: 'guest', spotsLeft: 2 }));
  await openApp();
  await screen.findByRole('img', { name: '1 of 4 seats taken' });
  fakeServer.delay('getHome');
  const answer = fakeServer.delay('joinHang');
  await press(JOIN);
  await press(/^Joining/);
  expect(screen.queryByText('You’re in')).toBeNull();

  await act(async () => answer());
  await press('Got it');
  expect(screen.getByText('You’re in')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '2 of 4 seats taken' })).toBeOnTheScreen();
  expect(fakeServer.calls('joinHang')).toMatchObject([{ headers: { 'airport-code': 'LHR' } }]);
});

test('a first join whose reply is lost still brings the safety advice', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang()] }));
  fakeServer.fail('joinHang', 'timeout');
  await openApp();
  await screen.findByRole('button', { name: JOIN });
  fakeServer.reply('getHome', aHome({ hangs: [aHang({ relation: 'guest' })] }));
  await press(JOIN);
  expect(await screen.findByText('Before you go')).toBeOnTheScreen();
});

test('a hang leaves Home at its start, with no word from the server', async () => {
  const startAt = new Date(Date.now() + 3 * MINUTE_MS).toISOString();
  fakeServer.reply('getHome', aHome({ hangs: [aHang({ startAt })] }));
  await openApp();
  await screen.findByRole('button', { name: JOIN });
  await passTime(4 * MINUTE_MS);
  expect(screen.getByText('No hangs here yet')).toBeOnTheScreen();
});

test('crew arrive live, and See all lists them', async () => {
  await openApp();
  await screen.findByText('No crew visible here right now');
  const crew = Array.from({ length: 50 }, (_, index) =>
    aPerson({ id: idOf(index + 2), firstName: `Crew${index}` }),
  );
  fakeServer.reply('getHome', aHome({ crew, crewCount: 240, crewCursor: '50' }));
  await act(async () => fakeSocket.emit({ type: 'presence_changed' }));
  await screen.findByText('240 crew here');
  expect(screen.queryByText('Crew12')).toBeNull();

  await press('See all');
  expect(await screen.findByText('Crew12')).toBeOnTheScreen();
});

test('Home isn’t fetched while another screen covers it, and catches up on return', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang()] }));
  await openApp();
  await press('Flat whites in T5');
  await screen.findByText('Coffee at LHR');
  await passTime();
  const before = fakeServer.calls('getHome').length;
  fakeServer.reply('getHome', aHome({ crew: [aPerson()], crewCount: 1 }));
  await act(async () => fakeSocket.emit({ type: 'presence_changed' }));
  await passTime(1000);
  expect(fakeServer.calls('getHome')).toHaveLength(before);

  await press('Back');
  expect(await screen.findByText('1 crew here')).toBeOnTheScreen();
});

test('Open Settings opens the phone’s settings', async () => {
  fakeDevice.permission = fakeDevice.answer = 'denied';
  await openApp();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('without precise location, Home says so, names no airport and leads to Settings', async () => {
  fakeDevice.isPrecise = false;
  Linking.openSettings.mockClear();
  await openApp();
  await screen.findByText('Precise location is off');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect([...fakeServer.calls('reportPresence'), ...fakeServer.calls('clearPresence')]).toEqual([]);
});

if (Platform.OS === 'android') {
  test('with location off for the whole phone, Open Settings leads to that switch', async () => {
    fakeDevice.isLocationOn = false;
    await openApp();
    await press('Open Settings');
    expect(Linking.sendIntent.mock.lastCall[0]).toBe('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test('a permission for one time only is asked for again, with no trip to Settings', async () => {
    fakeDevice.permission = 'denied';
    Linking.openSettings.mockClear();
    await openApp();
    await press('Open Settings');
    await screen.findByText('London Heathrow Airport');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
}

test('Home never shows another airport than the device is in', async () => {
  const home = aHome({ crew: [aPerson()], crewCount: 1 });
  fakeServer.reply('getHome', { ...home, airport: { ...home.airport, iata: 'JFK' } });
  await openApp();
  await screen.findByText('Can’t tell yet');
  expect(screen.queryByText('Ben')).toBeNull();

  fakeServer.reply('getHome', home);
  await press('Check again');
  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});

test('another device’s report of another airport stands until this one checks again', async () => {
  await openApp();
  await screen.findByText('London Heathrow Airport');
  fakeServer.reply('getMe', aMember({ presentAt: 'JFK' }));
  await act(async () => fakeSocket.emit({ type: 'account_changed' }));
  await screen.findByText('Another device places you at JFK');
  expect(fakeServer.calls('reportPresence')).toHaveLength(1);

  await press('Check again');
  expect(await screen.findByText('London Heathrow Airport')).toBeOnTheScreen();
});

test('after a flight, the last airport is gone before the new fix arrives', async () => {
  await openApp('/', { me: aMember({ visible: false }) });
  await screen.findByText('London Heathrow Airport');
  jest.setSystemTime(Date.now() + limits.presence.lifetimeMs + HOUR_MS);
  act(() => void account().presence.checkPlace());
  expect(screen.getByText('Finding your airport…')).toBeOnTheScreen();
  await passTime();
});

test('a Home that fails to load offers Retry', async () => {
  fakeServer.fail('getHome', 'internal');
  await openApp();
  await screen.findByText('This didn’t load');
  fakeServer.recover();
  await press('Retry');
  await waitFor(() => expect(screen.getByText('London Heathrow Airport')).toBeOnTheScreen());
});

test('a hang that has a spot again no longer says that the member is waiting for one', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang({ waiting: true })] }));
  await openApp();
  await screen.findByRole('button', { name: JOIN });
  expect(screen.queryByText('Waiting for a spot')).toBeNull();
});

test('an invisible member is told who will see them before they join', async () => {
  fakeServer.reply('getHang', aHang());
  await openApp(`/hangs/${aHang().id}`, { me: aMember({ visible: false }) });
  expect(await screen.findByText(/the people in this hang will see you/)).toBeOnTheScreen();
});

test('who hosted what at an airport leaves the disk once those hangs have all started', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang()] }));
  await openApp();
  await screen.findByRole('button', { name: JOIN });
  fakeDevice.position = positions.centralLondon;
  await act(() => account().presence.checkPlace());
  await passTime(1);
  expect(await diskContents()).toContain('Flat whites');

  jest.setSystemTime(Date.now() + limits.hang.latestStartMs + MINUTE_MS);
  await act(async () => fakeSocket.emit({ type: 'account_changed' }));
  await passTime(1);
  expect(await diskContents()).not.toContain('Flat whites');
});
