import { defaultNoticeSwitches } from '@crew-meetup/shared';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import {
  aMember,
  aNotice,
  fakeServer,
  fakeSocket,
  idOf,
  landsOn,
  noticeList,
  openApp,
  passTime,
  press,
} from './support/app';

const CANCELLED = '“Flat whites in T5” was cancelled.';
const withSpotsOff = aMember({ notifications: { ...defaultNoticeSwitches, spots: false } });

async function arrive(notice) {
  fakeServer.reply('listNotices', noticeList(notice));
  await act(async () => fakeSocket.emit({ type: 'notice', notice }));
  await passTime(500);
}

test('a toast reads its notice only when it is tapped', async () => {
  await openApp('/settings');
  await arrive(aNotice({ pinned: true }));
  expect(screen.getByText(CANCELLED)).toBeOnTheScreen();
  expect(fakeServer.calls('readNotices')).toEqual([]);
  await press('View');
  await landsOn(`/hangs/${idOf(100)}`);
  await passTime(500);
  expect(fakeServer.calls('readNotices')).toMatchObject([{ body: { ids: [idOf(200)] } }]);
});

test('a toast goes when its notice is withdrawn', async () => {
  await openApp('/settings');
  await arrive(aNotice({ kind: 'spot_open' }));
  expect(screen.getByText(/A spot opened/)).toBeOnTheScreen();
  fakeServer.reply('listNotices', noticeList());
  await act(async () => fakeSocket.emit({ type: 'waiting_changed' }));
  await passTime(500);
  expect(screen.queryByText(/A spot opened/)).toBeNull();
});

test('a switch is saved, and stops its toasts', async () => {
  fakeServer.reply('setNoticeSwitches', withSpotsOff);
  await openApp('/account/notifications');
  await press(/Free spots/, 'switch');
  expect(fakeServer.calls('setNoticeSwitches')[0].body).toEqual({ spots: false });
  expect(screen.getByRole('switch', { name: /Free spots/ })).not.toBeChecked();
  await arrive(aNotice({ kind: 'spot_open' }));
  expect(screen.queryByText(/A spot opened/)).toBeNull();
});

test('a notice that comes in the background raises no toast, and waits on the bell', async () => {
  await openApp('/');
  AppState.currentState = 'background';
  await arrive(aNotice({ kind: 'guest_left' }));
  expect(screen.queryByText(/A guest left/)).toBeNull();
  AppState.currentState = 'active';
  await press('Notices, 1 unread');
  await press(/A guest left/);
  await landsOn(`/hangs/${idOf(100)}`);
});

test('a free spot leaves Home at the hang’s start, with no frame to say so', async () => {
  await openApp('/');
  const spot = { airportIata: 'LHR', closesAt: new Date(Date.now() + 20_000).toISOString() };
  await arrive(aNotice({ kind: 'spot_open', pinned: true, spot }));
  expect(screen.getAllByText(/A spot opened/)).toHaveLength(1);
  fakeServer.reply('listNotices', noticeList());
  await passTime(21_000);
  expect(screen.queryByText(/A spot opened/)).toBeNull();
});

test.each([
  [{ kind: 'hang_removed' }, /removed you/],
  [{ hangHidden: true }, CANCELLED],
])('a notice with %j doesn’t lead to a hang that is closed to the member', async (change, text) => {
  await openApp('/settings');
  await arrive(aNotice(change));
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});
