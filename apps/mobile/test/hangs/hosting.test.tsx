import { MINUTE_MS } from '@crew-meetup/shared';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import {
  aHang,
  aHome,
  aMember,
  fakeServer,
  fill,
  goOffline,
  idOf,
  landsOn,
  pageOf,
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

const UTC = { clock: { utcOffsetMinutes: 0, change: null } };
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();
const changes = () => fakeServer.calls('changeHang').map(({ body }) => body);

/** Turns a wheel as a screen reader does, and returns every row that it passes. */
async function turn(name, steps) {
  const passed = [];
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  while (passed.length < Math.abs(steps)) {
    const wheel = await screen.findByLabelText(name);
    await act(async () => fireEvent(wheel, 'accessibilityAction', { nativeEvent }));
    passed.push(screen.getByLabelText(name).props['aria-valuetext']);
  }
  return passed;
}

test('Clock change: at LHR on 27 March at 12:00Z the latest start is 13:00, and 01:30 isn’t offered', async () => {
  const change = { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 60 };
  await openFormAt('2027-03-27T12:00:00Z', { clock: { utcOffsetMinutes: 0, change } });
  await press(/^Start, in LHR time/);
  expect(await turn('Day', 1)).toEqual(['Tomorrow']);
  expect((await turn('Hour', -11)).slice(-3)).toEqual(['03', '02', '00']);
  expect((await turn('Hour', 13)).slice(-3)).toEqual(['12', '13', '13']);
  expect(await turn('Minute', 1)).toEqual(['00']);
  expect(screen.getByText('Starts in 24 h, after the clocks change')).toBeOnTheScreen();

  await press('Start at 13:00');
  await screen.findByText('Tomorrow 13:00 · in 24 h');
  await press('Publish');
  expect(sentStart()).toBe('2027-03-28T12:00:00.000Z');
});

test('when the clocks go back, each of the two hours from 01:00 can be picked', async () => {
  const change = { at: '2027-10-31T01:00:00.000Z', utcOffsetMinutes: 0 };
  await openFormAt('2027-10-30T23:02:00Z', { clock: { utcOffsetMinutes: 60, change } });
  await press(/^Start, in LHR time: Today 00:35/);
  expect(await turn('Hour', 2)).toEqual(['01', '01 again']);
  await press('Start at 01:35');
  await press('Publish');
  expect(sentStart()).toBe('2027-10-31T01:35:00.000Z');
});

test('19:00 at an airport nine hours ahead is sent as 10:00Z', async () => {
  await openFormAt('2027-03-10T03:28:00Z', { clock: { utcOffsetMinutes: 540, change: null } });
  await press(/^Start, in LHR time: Today 13:00/);
  await turn('Hour', 6);
  await press('Start at 19:00');
  await press('Publish');
  expect(sentStart()).toBe('2027-03-10T10:00:00.000Z');
});

test('a picked time warns when it is near, and 40 s after it the form stops and offers another', async () => {
  await openFormAt('2027-03-10T12:09:00Z', UTC);
  await press(/^Start, in LHR time/);
  await press('Start at 12:40');
  jest.setSystemTime(new Date('2027-03-10T12:35:00Z'));
  await passTime(15_000);
  await screen.findByText(/joining closes at the start/);
  jest.setSystemTime(new Date('2027-03-10T12:40:40Z'));
  await press('Publish');
  expect(screen.getByText('That time has passed')).toBeOnTheScreen();
  expect(fakeServer.calls('createHang')).toEqual([]);

  await passTime(15_000);
  await press('Start at 13:00 instead');
  expect(screen.queryByText('That time has passed')).toBeNull();
  await press('Publish');
  expect(sentStart()).toBe('2027-03-10T13:00:00.000Z');
});

test('“In 15 min” counts from publishing, however long the form was open, and rounds up', async () => {
  await openFormAt('2027-03-10T12:10:00Z', UTC);
  await press('In 15 min', 'radio');
  jest.setSystemTime(new Date('2027-03-10T12:31:00Z'));
  await passTime(15_000);
  await press('Publish');
  expect(sentStart()).toBe('2027-03-10T12:50:00.000Z');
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

test('offline, the size and an open question are disabled, and a tap says why', async () => {
  const hang = hosted({ maxSize: 6, spotsLeft: 3 });
  fakeServer.reply('getHang', hang);
  await openApp(`/hangs/${hang.id}`);
  await press('Cancel hang');
  await passTime(1000);
  const controls = () =>
    ['Increase Group size', 'That’s everyone', 'Yes, cancel it'].map((name) =>
      screen.getByRole('button', { name, includeHiddenElements: true }),
    );
  for (const control of controls()) expect(control).toBeEnabled();
  await goOffline();
  await passTime(1000);
  for (const control of controls()) expect(control).toBeDisabled();
  await press('Yes, cancel it');
  await screen.findByText(/^You’re offline/);
  expect(fakeServer.calls('cancelHang')).toEqual([]);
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
  await openFormAt('2027-03-10T03:00:00Z', UTC);
  const answer = fakeServer.delay('createHang');
  await press('Publish');
  await press('Back');
  await act(async () => answer());
  await screen.findByText(/is published/);
  expect(screen).toHavePathname('/');
});

async function openEdit(hang) {
  fakeServer.reply('getHang', hang);
  fakeServer.reply('changeHang', ({ body }) => ({ ...hang, ...body }));
  await openApp(`/hangs/${hang.id}`);
  await press(/^Edit hang/);
}

test('an abandoned area is never saved, and an edit sends only what changed', async () => {
  await openEdit(hosted());
  await fill('Meeting area', 'My hotel');
  await press('Back');
  await press(/^Edit hang/);
  expect(await screen.findByLabelText('Meeting area')).toHaveDisplayValue('Arrivals café');
  await fill('Note', 'Red scarf');
  await press('Save changes');
  await landsOn(`/hangs/${idOf(100)}`);
  expect(changes()).toEqual([{ note: 'Red scarf' }]);
});

test('after a lost reply, +30 min is still one move, and a field that was changed back is sent', async () => {
  const hang = hosted({ spotsLeft: 1, guestNames: ['Ben', 'Cleo'] });
  const startAt = new Date(Date.parse(hang.startAt) + 30 * MINUTE_MS).toISOString();
  await openEdit(hang);
  await screen.findByText('Ben and Cleo will be told what you change.');
  await press('+30 min', 'radio');
  await fill('Meeting area', 'My hotel');
  fakeServer.fail('changeHang', 'timeout');
  fakeServer.reply('getHang', { ...hang, startAt, areaText: 'My hotel' });
  await press('Save changes');
  await passTime(1000);

  fakeServer.recover();
  await fill('Meeting area', 'Arrivals café');
  await press('Save changes');
  expect(changes()).toEqual([
    { startAt, areaText: 'My hotel' },
    { startAt, areaText: 'Arrivals café' },
  ]);
});

test('a host with no guests is offered “Push back 30 min” on Home shortly before the start', async () => {
  let hang = hosted({ startAt: inMinutes(12) });
  const startAt = new Date(Date.parse(hang.startAt) + 30 * MINUTE_MS).toISOString();
  fakeServer.reply('listMyHangs', () => pageOf([hang]));
  fakeServer.reply('changeHang', ({ body }) => (hang = { ...hang, ...body }));
  await openApp();
  await screen.findByText('Only you so far');
  expect(screen.queryByText('Push back 30 min')).toBeNull();
  await passTime(3 * MINUTE_MS);
  await press('Push back 30 min');
  await screen.findByText('Next hang · in 39 min');
  expect(changes()).toEqual([{ startAt }]);
  expect(screen.queryByText('Push back 30 min')).toBeNull();
});

test('“That’s everyone” sets the size to the headcount, and a slow change is followed by the next', async () => {
  let hang = hosted({ maxSize: 6, spotsLeft: 3 });
  fakeServer.reply('getHang', () => hang);
  fakeServer.reply(
    'changeHang',
    ({ body }) => (hang = hosted({ ...body, spotsLeft: body.maxSize - 3 })),
  );
  await openApp(`/hangs/${hang.id}`);
  const answer = fakeServer.delay('changeHang');
  await press('That’s everyone');
  await passTime(1000);
  expect(screen.getByLabelText('Saving the group size')).toBeOnTheScreen();
  await press('Increase Group size');
  await passTime(1000);
  await act(async () => answer());
  await passTime();
  expect(changes()).toEqual([{ maxSize: 3 }, { maxSize: 4 }]);
  expect(screen.queryByLabelText('Saving the group size')).toBeNull();
});
