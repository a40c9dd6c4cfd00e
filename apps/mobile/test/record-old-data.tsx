// `npm run record-old-data`: keeps what this release stores on a phone, for later releases to open.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { writeFileSync } from 'node:fs';
import { version } from '../package.json';
import first from './old-data/0.1.0.json';
import {
  aHang,
  aHome,
  aMember,
  aPost,
  fakeDevice,
  fakeServer,
  fakeSocket,
  fill,
  openApp,
  pageOf,
  passTime,
  press,
  remountApp,
} from './support/app';

test(`records ${version}`, async () => {
  // The first release's phone, in the middle of everything, is upgraded and then used.
  jest.useFakeTimers({ now: new Date(first.at) });
  fakeDevice.keychain = new Map(Object.entries(first.keychain));
  await AsyncStorage.multiSet(Object.entries(first.disk));
  const hang = aHang({ relation: 'guest' });
  fakeServer.reply('getHome', aHome({ hangs: [hang] }));
  fakeServer.reply('getHang', hang);
  fakeServer.reply('getMe', aMember({ presentAt: 'LHR' }));
  fakeServer.reply('listMyHangs', ({ query }) => pageOf(query.when === 'upcoming' ? [hang] : []));
  fakeServer.reply('listPosts', pageOf([aPost()]));
  for (const write of ['setVisibility', 'createPost']) fakeServer.fail(write, 'internal');
  fakeSocket.drop();

  await openApp('/', { me: null });
  for (const url of ['/my-hangs', '/base', `/hangs/${hang.id}/thread`, '/posts/new']) {
    await passTime(100);
    await remountApp(url);
  }
  await fill('Title', 'Osaka');
  await press('Post');
  await screen.findByText(/went wrong on our side/);

  const disk = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const record = { at: new Date(), keychain: Object.fromEntries(fakeDevice.keychain), disk };
  expect(JSON.stringify(record)).toMatch(/unsentHides.*draft-attempt/);
  writeFileSync(`${__dirname}/old-data/${version}.json`, `${JSON.stringify(record, null, 2)}\n`);
}, 600_000);
