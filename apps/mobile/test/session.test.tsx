import { act, screen } from 'expo-router/testing-library';
import { keys } from '@/lib/query-keys';
import { deviceSession } from '@/hooks/account';
import {
  account,
  aHang,
  aHome,
  aMember,
  anApplicant,
  aNotice,
  aPerson,
  aProfile,
  diskContents,
  fakeDevice,
  fakeServer,
  fakeSocket,
  goOffline,
  goOnline,
  idOf,
  landsOn,
  openApp,
  passTime,
  reopenApp,
} from './support/app';

async function cacheSomeContent() {
  const joined = aHang({ id: idOf(101), title: 'Joined dinner', relation: 'guest' });
  const home = aHome({
    crewCount: 2,
    crew: [aPerson({ firstName: 'Zelda' }), aPerson({ id: idOf(3), firstName: 'Yusuf' })],
    hangs: [aHang()],
  });
  fakeServer.reply('getHome', home);
  await act(async () => {
    account().queryClient.setQueryData(keys.home('LHR'), home);
    account().queryClient.setQueryData(keys.hang(joined.id), joined);
    account().queryClient.setQueryData(keys.hang(idOf(102)), aHang({ title: 'Only browsed' }));
    account().storage.write('draft/post', 'Half a trip report');
  });
  await passTime(1);
}

test('hangs are kept on disk for an offline start, and crew lists never are', async () => {
  await openApp('/safety');
  await cacheSomeContent();
  expect(await diskContents()).not.toMatch(/Zelda|Yusuf|Only browsed|token-of/);

  fakeServer.fail('*', 'offline');
  await reopenApp('/safety');
  await landsOn('/safety');
  expect(account().queryClient.getQueryData(keys.home('LHR'))).toMatchObject({
    crew: [],
    crewOmitted: true,
    hangs: [{ title: 'Flat whites in T5' }],
  });
  expect(account().queryClient.getQueryData(keys.hang(idOf(101))).title).toBe('Joined dinner');
});

test('the last person’s data: nothing of A’s remains for B, not even a late answer', async () => {
  await openApp('/safety');
  await cacheSomeContent();
  expect(await diskContents()).toMatch(/Half a trip report/);
  const release = fakeServer.delay('getHang');
  const late = account()
    .api.getHang({ params: { id: idOf(101) } })
    .catch((failure) => failure.kind);

  await act(deviceSession.signOut);
  await landsOn('/welcome');
  const user = aMember({
    id: idOf(9),
    identifier: 'bo@example.com',
    profile: aProfile({ displayName: 'Bo' }),
  });
  fakeServer.reply('getMe', user);
  fakeServer.reply('getHome', aHome());
  await act(() => deviceSession.begin({ token: 'b', user }));
  release();
  await goOffline();

  expect(await late).toBe('abandoned');
  const cached = account()
    .queryClient.getQueryCache()
    .getAll()
    .map(({ state }) => state.data);
  const everything = JSON.stringify(cached) + (await diskContents());
  expect(everything).toContain('bo@example.com');
  expect(everything).not.toMatch(/ana@|Ana Silva|Zelda|Joined dinner|Flat whites|trip report/);
});

test('a dead session returns to Welcome, wipes the device and stops the socket', async () => {
  await openApp();
  fakeServer.fail('*', 'no_session');
  await act(async () => fakeSocket.drop());
  await landsOn('/welcome');
  expect(fakeDevice.keychain.size).toBe(0);
  expect(await diskContents()).toBe('[]');
  expect(fakeSocket.isLinked()).toBe(false);
});

test('a Wi-Fi login page counts as offline, keeps the token, and passes by itself', async () => {
  await openApp();
  fakeServer.fail('*', 'portal');
  await act(() => account().refresh(keys.me));
  expect(account().device.isOnline()).toBe(false);
  expect(fakeDevice.keychain.size).toBe(1);

  await goOnline();
  expect(screen).toHavePathname('/');
  expect(fakeSocket.isLinked()).toBe(true);
});

test('a suspension closes content and wipes it, and keeps the session', async () => {
  await openApp('/safety');
  await cacheSomeContent();
  fakeServer.reply('getMe', aMember({ status: 'suspended' }));
  fakeServer.fail('listPosts', 'suspended');
  await act(() =>
    account()
      .api.listPosts()
      .catch(() => undefined),
  );

  await screen.findByText('Your account is suspended');
  await passTime(1);
  expect(await diskContents()).not.toMatch(/Joined dinner|Flat whites|trip report/);
  expect(fakeDevice.keychain.size).toBe(1);
});

test('approval opens Home by itself', async () => {
  await openApp('/', { me: anApplicant({ status: 'pending' }) });
  await landsOn('/verification');
  fakeServer.reply('getMe', anApplicant({ status: 'verified' }));
  const notice = aNotice({ kind: 'verification_approved', hangId: null, hangTitle: null });
  await act(async () => fakeSocket.emit({ type: 'notice', notice }));
  await landsOn('/');
  await screen.findByText(/You’re verified/);
});
