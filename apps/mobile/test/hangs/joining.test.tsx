import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import {
  aHang,
  fakeServer,
  fakeSocket,
  idOf,
  openApp,
  pageOf,
  passTime,
  press,
} from '../support/app';

const path = `/hangs/${idOf(100)}`;

test('a hang that the member waits for is under My Hangs, stays current, and can be joined there', async () => {
  let hang = aHang({ waiting: true, state: 'full', refusal: 'full', spotsLeft: 0 });
  fakeServer.reply('listMyHangs', ({ query }) =>
    pageOf(query.when === (hang.relation ? 'upcoming' : 'waiting') ? [hang] : []),
  );
  fakeServer.reply('joinHang', () => (hang = aHang({ relation: 'guest' })));
  await openApp('/my-hangs');
  expect(await screen.findByRole('button', { name: /^Join: / })).toBeDisabled();
  expect(screen.queryByText('Nothing planned yet')).toBeNull();

  hang = aHang({ waiting: true, spotsLeft: 1 });
  await act(async () => fakeSocket.emit({ type: 'waiting_changed' }));
  await screen.findByText('1 spot left');
  await press(/^Join: /);
  await press('Got it');
  await screen.findByText('You’re in');
  expect(screen.queryByText('You’re waiting for')).toBeNull();
});

test('“Share my plan” gives the time and area, and nobody’s name', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const start = { startAt: '2099-03-10T10:00:00.000Z', utcOffsetMinutes: 540, airportIata: 'NRT' };
  fakeServer.reply('getHang', aHang({ relation: 'guest', title: 'Ben’s birthday', ...start }));
  await openApp(path);
  await press(/^Share my plan/);
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/10.* at 19:00 \(NRT time\)\. Where: Arrivals café$/);
  expect(message).not.toMatch(/Ben|Ana/);
});

test.each(['push', 'navigate'])(
  '“Leave this hang?” doesn’t stay open over another hang, reached by %s',
  async (method) => {
    fakeServer.reply('getHang', ({ params }) => aHang({ ...params, relation: 'guest' }));
    await openApp(path);
    await press('Leave hang');
    await screen.findByText('Leave this hang?');
    await act(async () => router[method](`/hangs/${idOf(101)}`));
    await passTime(1000);
    expect(screen.queryByText('Leave this hang?', { includeHiddenElements: true })).toBeNull();
  },
);

test('a deleted host’s hang says what happened to its area', async () => {
  const gone = { state: 'cancelled', areaText: '', host: null, hostDeleted: true };
  fakeServer.reply('getHang', aHang({ relation: 'guest', ...gone }));
  await openApp(path);
  await screen.findByText(/^The host deleted their account/);
  expect(screen.queryByLabelText('Copy the meeting area')).toBeNull();
});
