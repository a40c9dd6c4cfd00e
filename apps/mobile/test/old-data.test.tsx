import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import {
  account,
  aMember,
  fakeDevice,
  fakeServer,
  fakeSocket,
  goOnline,
  idOf,
  openApp,
} from './support/app';

// Each file is the keychain and disk of a phone that a release left in the middle of everything.
describe.each(readdirSync(`${__dirname}/old-data`))('what %s holds still opens', (file) => {
  const { at, keychain, disk } = require(`./old-data/${file}`);

  async function openOffline(url) {
    jest.useFakeTimers({ now: new Date(at) });
    fakeDevice.keychain = new Map(Object.entries(keychain));
    await AsyncStorage.multiSet(Object.entries(disk));
    fakeServer.fail('*', 'offline');
    fakeSocket.drop();
    await openApp(url, { me: null });
  }

  test.each([
    ['/', 'Flat whites in T5'],
    ['/my-hangs', 'Flat whites in T5'],
    ['/base', 'Quiet room in T5'],
  ])('the saved list at %s', async (url, text) => {
    await openOffline(url);
    expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();
  });

  test.each([
    ['/posts/new', 'Half a trip report'],
    ['/hangs/new', 'By the clock'],
    [`/hangs/${idOf(100)}/thread`, 'Which caf'],
  ])('the draft at %s', async (url, text) => {
    await openOffline(url);
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });

  test('a change of profile with its first photo', async () => {
    await openOffline('/reverify');
    expect(await screen.findByText('Gender: Woman → Nonbinary')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your selfie')).toBeOnTheScreen();
  });

  test('going invisible, a message and a purchase that were still to be sent', async () => {
    fakeServer.reply('setVisibility', aMember({ visible: false }));
    fakeServer.reply('recordPurchase', aMember().entitlement);
    await openOffline('/');
    await goOnline();
    fakeServer.reply(
      'getMe',
      aMember({ entitlement: { plan: 'none', active: false, expiresAt: null } }),
    );
    await account().billing.restore();
    expect(fakeServer.calls('setVisibility').at(-1).body).toEqual({ visible: false });
    expect(fakeSocket.sent('message')[0]).toMatchObject({ body: 'On my way' });
    expect(fakeServer.calls('recordPurchase')).toMatchObject([{ body: { plan: 'monthly' } }]);
  });
});
