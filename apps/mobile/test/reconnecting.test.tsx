import { act, screen } from 'expo-router/testing-library';
import { onlineManager } from '@tanstack/react-query';
import { fakeServer, fakeSocket, goOffline, openApp, passTime } from './support/app';

test.each([
  ['opens', () => fakeSocket.restore()],
  ['is refused', () => fakeSocket.drop()],
])('back online, what is on screen is fetched once, when the socket %s', async (_, handshake) => {
  await openApp('/base');
  await goOffline();
  const before = fakeServer.calls('listPosts').length;
  fakeServer.recover();
  await passTime(3_000);
  expect(onlineManager.isOnline()).toBe(true);
  await act(async () => handshake());
  await passTime();
  expect(fakeServer.calls('listPosts')).toHaveLength(before + 1);
});

test('only a socket that has been silent is pinged', async () => {
  await openApp('/base');
  for (let round = 0; round < 3; round++) {
    await passTime(15_000);
    await act(async () => fakeSocket.emit({ type: 'notices_changed' }));
  }
  expect(fakeSocket.sent('ping')).toEqual([]);
  await passTime(20_000);
  expect(fakeSocket.sent('ping')).toHaveLength(1);
});

test('back online, Home is current within 10 s although the handshake hangs', async () => {
  await openApp('/');
  await screen.findByText('LHR');
  await goOffline();
  fakeServer.recover();
  await passTime(3_000);
  const before = fakeServer.calls('getHome').length;
  await passTime(8_000);
  expect(fakeServer.calls('getHome')).toHaveLength(before + 1);
});

test('a short loss of the server costs one read of the account, and no write', async () => {
  await openApp('/');
  await screen.findByText('LHR');
  await goOffline();
  const [reads, writes] = ['getMe', 'reportPresence'].map((name) => fakeServer.calls(name).length);
  fakeServer.recover();
  await passTime(3_000);
  await act(async () => fakeSocket.restore());
  await passTime();
  expect(writes).toBeGreaterThan(0);
  expect(fakeServer.calls('getMe')).toHaveLength(reads + 1);
  expect(fakeServer.calls('reportPresence')).toHaveLength(writes);
});

test('after a restart, Home is followed at once, and the rest waits its share of the server’s spread', async () => {
  await openApp('/');
  await screen.findByText('LHR');
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await act(async () => fakeSocket.emit({ type: 'stopping', spreadMs: 10_000 }));
  random.mockRestore();
  await act(async () => fakeSocket.drop());
  const [follows, reads] = [fakeSocket.sent('follow_home'), fakeServer.calls('listNotices')].map(
    ({ length }) => length,
  );
  await act(async () => fakeSocket.restore());
  await passTime(4_000);
  expect(fakeSocket.sent('follow_home')).toHaveLength(follows + 1);
  expect(fakeServer.calls('listNotices')).toHaveLength(reads);
  await passTime(1_000);
  expect(fakeServer.calls('listNotices')).toHaveLength(reads + 1);
});
