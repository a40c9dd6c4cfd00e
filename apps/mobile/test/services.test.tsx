import Bugsnag from '@bugsnag/expo';
import { screen } from '@testing-library/react-native';
import { correctClock, serverNow } from '@/services/clock';
import { startCrashReports } from '@/services/crash-reports';
import { serverAddress } from '@/services/server-address';
import { account, aMember, fakeServer, openApp, press } from './support/app';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['no answer', (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject))],
  [
    'a body that breaks off, as Android reports it',
    async () => ({ status: 200, headers: new Headers(), text: () => new Promise(() => {}) }),
  ],
])('a request times out after 15 s with %s', async (_, answer) => {
  jest.useFakeTimers();
  const realFetch = globalThis.fetch;
  globalThis.fetch = (_url, { signal }) => answer(signal);
  const failed = jest.fn();
  const { sendHttp } = jest.requireActual('@/services/http');
  sendHttp({ method: 'GET', url: 'https://crew.test/me', headers: {} }).catch(failed);
  globalThis.fetch = realFetch;
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].kind).toBe('timeout');
});

test('the server’s clock corrects the phone’s', () => {
  jest.useFakeTimers({ now: new Date('2020-01-01T00:00:00Z') });
  correctClock('Wed, 06 Jan 2027 12:00:00 GMT');
  correctClock(null);
  expect(serverNow().toISOString()).toBe('2027-01-06T12:00:00.500Z');
});

test('a release build refuses plain HTTP', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(serverAddress()).toBe('https://crew.test');
  process.env.EXPO_PUBLIC_API_URL = 'http://crew.test';
  try {
    expect(serverAddress).toThrow('https://');
  } finally {
    process.env.EXPO_PUBLIC_API_URL = 'https://crew.test';
  }
});

test('a purchase whose reply was lost is sent again as the same one', async () => {
  await openApp();
  fakeServer.reply('recordPurchase', aMember().entitlement);
  account().billing.simulate('cancelled');
  expect(await account().billing.purchase('annual')).toEqual({ outcome: 'cancelled' });

  account().billing.simulate('purchased');
  fakeServer.fail('recordPurchase', 'timeout');
  await expect(account().billing.purchase('annual')).rejects.toMatchObject({ kind: 'timeout' });
  fakeServer.recover();
  expect((await account().billing.purchase('annual')).entitlement.active).toBe(true);
  await account().billing.restore();

  const ids = fakeServer.calls('recordPurchase').map(({ body }) => body.transactionId);
  expect(ids).toEqual([ids[0], ids[0]]);
});

test('crash reports need a key, and carry only the error’s class and stack', () => {
  startCrashReports();
  expect(Bugsnag.start).not.toHaveBeenCalled();

  process.env.EXPO_PUBLIC_BUGSNAG_KEY = 'key';
  startCrashReports();
  const [{ onError, enabledBreadcrumbTypes }] = Bugsnag.start.mock.calls[0];
  // The real library looks for its folder as it loads.
  jest.requireMock('expo-file-system').Paths = { cache: { uri: 'cache' } };
  const { Event } = jest.requireActual('@bugsnag/expo');
  const thrown = new TypeError('Bearer secret', { cause: { airport: 'LHR' } });
  const events = [thrown, { token: 'secret' }].map((value) => {
    const event = Event.create(value, false, undefined, 'promise rejection tracking');
    Object.assign(event, { context: 'LHR', request: { url: 'LHR' }, device: { id: 'secret' } });
    event.setUser('secret');
    expect(JSON.stringify(event.toJSON().metaData)).toMatch(/secret|LHR/);
    onError(event);
    return event;
  });
  expect(enabledBreadcrumbTypes).toEqual([]);
  expect(JSON.stringify(events)).toContain('TypeError');
  expect(JSON.stringify(events)).not.toMatch(/secret|LHR/);
});

test('a screen that crashes is reported, and Retry brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crash = new Error('No dates today');
  const broken = jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(() => {
    throw crash;
  });
  jest.spyOn(Bugsnag, 'isStarted').mockReturnValue(true);
  await openApp('/settings');
  await screen.findByText('Your account and drafts are safe. Try again.');
  expect(Bugsnag.notify).toHaveBeenCalledWith(crash);

  broken.mockRestore();
  await press('Retry');
  await screen.findByRole('tab', { name: 'Settings' });
});
