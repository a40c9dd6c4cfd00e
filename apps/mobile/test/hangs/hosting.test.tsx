import { MINUTE_MS } from '@crew-meetup/shared';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import {
  aHang,
  aHome,
  aMember,
  fakeServer,
  fill,
  idOf,
  openApp,
  passTime,
  press,
} from '../support/app';

const hosted = (changes = {}) => aHang({ relation: 'host', waitingCount: 0, ...changes });
const sentStart = () => fakeServer.calls('createHang').at(-1).body.startAt;

async function openFormAt(now, airport) {
  fakeServer.reply('getHome', aHome({ airport: { ...aHome().airport, ...airport } }));
  fakeServer.reply('createHang', ({ body }) =>
    hosted({ ...body, utcOffsetMinutes: airport.clock.utcOffsetMinutes }),
  );
  await openApp();
  await screen.findByText('London Heathrow Airport');
  jest.setSystemTime(new Date(now));
  await press('Create Hang');
  await fill('Meeting area', 'Arrivals café');
}

test('Clock change: at LHR on 27 March at 12:00Z the latest start is 13:00, and 01:30 isn’t offered', async () => {
  const change = { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 60 };
  await openFormAt('2027-03-27T12:00:00Z', { clock: { utcOffsetMinutes: 0, change } });
  await press('Pick a time', 'radio');
  expect(screen.queryByRole('radio', { name: '01:30' })).toBeNull();
  const times = within(screen.getByLabelText('Tomorrow, after the clocks change')).getAllByRole(
    'radio',
  );
  expect(times[0]).toHaveAccessibleName('02:00');
  expect(times.at(-1)).toHaveAccessibleName('13:00');

  await act(async () => void fireEvent.press(times.at(-1)));
  await screen.findByText(/^Tomorrow 13:00 LHR time/);
  await press('Publish');
  expect(sentStart()).toBe('2027-03-28T12:00:00.000Z');
});

test('19:00 at an airport nine hours ahead is sent as 10:00Z', async () => {
  await openFormAt('2027-03-10T03:00:00Z', { clock: { utcOffsetMinutes: 540, change: null } });
  await press('Pick a time', 'radio');
  await press('19:00', 'radio');
  await press('Publish');
  expect(sentStart()).toBe('2027-03-10T10:00:00.000Z');
});

test('a picked time warns when it is near, and is refused once it has passed', async () => {
  await openFormAt('2027-03-10T12:10:00Z', { clock: { utcOffsetMinutes: 0, change: null } });
  await press('Pick a time', 'radio');
  await press('12:15', 'radio');
  await screen.findByText(/joining closes at the start/);
  await passTime(10 * MINUTE_MS);
  await press('Publish');
  expect(screen.getByText('That time has passed')).toBeOnTheScreen();
  expect(fakeServer.calls('createHang')).toEqual([]);

  // A pill counts from the moment of publishing, however long the form was open.
  await press('15 min', 'radio');
  await passTime(20 * MINUTE_MS);
  await press('Publish');
  expect(sentStart()).toMatch(/^2027-03-10T12:55/);
});

test('a refusal keeps the draft', async () => {
  fakeServer.fail('createHang', 'hosting_limit');
  await openApp('/hangs/new');
  await fill('Meeting area', 'Arrivals café');
  await press('Publish');
  await screen.findByText('You can host 2 upcoming hangs at a time.');
  expect(screen.getByLabelText('Meeting area')).toHaveDisplayValue('Arrivals café');
});

test('a link to the form leads someone without a membership to Membership', async () => {
  const entitlement = { plan: 'none', active: false, expiresAt: null };
  await openApp('/hangs/new', { me: aMember({ entitlement }) });
  await press('See memberships');
  expect(screen).toHavePathname('/membership');
});

test('a run of taps on the size is one change, and a refused one goes back', async () => {
  let hang = hosted();
  fakeServer.reply('getHang', () => hang);
  fakeServer.reply(
    'changeHang',
    ({ body }) => (hang = hosted({ ...body, spotsLeft: body.maxSize - 1 })),
  );
  await openApp(`/hangs/${idOf(100)}`);
  await press('Increase Group size');
  await press('Increase Group size');
  expect(screen.getByText('6 people including you · 5 spots')).toBeOnTheScreen();
  await passTime(1000);
  expect(fakeServer.calls('changeHang').map(({ body }) => body)).toEqual([{ maxSize: 6 }]);

  fakeServer.fail('changeHang', 'below_headcount');
  await press('Decrease Group size');
  await screen.findByText(/can’t go below/);
  await waitFor(() =>
    expect(screen.getByText('6 people including you · 5 spots')).toBeOnTheScreen(),
  );
});

test('the size can’t be changed once the hang has started', async () => {
  fakeServer.reply(
    'getHang',
    hosted({ startAt: new Date(Date.now() + 2 * MINUTE_MS).toISOString() }),
  );
  await openApp(`/hangs/${idOf(100)}`);
  await screen.findByRole('button', { name: 'Increase Group size' });
  await passTime(3 * MINUTE_MS);
  expect(screen.getByText('Started')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Increase Group size' })).toBeNull();
});

test('a host who goes back while Publish is on its way stays there, and is told', async () => {
  await openFormAt('2027-03-10T03:00:00Z', { clock: { utcOffsetMinutes: 0, change: null } });
  const answer = fakeServer.delay('createHang');
  await press('Publish');
  await press('Back');
  await act(async () => answer());
  await screen.findByText(/is published/);
  expect(screen).toHavePathname('/');
});
