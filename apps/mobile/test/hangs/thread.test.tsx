import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { splitAtLinks } from '@/lib/thread-links';
import {
  aHang,
  aMessage,
  aNotice,
  diskContents,
  fakeDevice,
  fakeServer,
  fakeSocket,
  fill,
  goOffline,
  idOf,
  landsOn,
  openApp,
  pageOf,
  passTime,
  positions,
  press,
  remountApp,
  reopenApp,
} from '../support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const hangId = idOf(100);
const emit = (frame) => act(async () => fakeSocket.emit(frame));

const marks = () => fakeServer.calls('setReadMark').map(({ body }) => body.seq);

async function openThread(messages = [], hang = {}) {
  fakeServer.reply('getHang', aHang({ relation: 'guest', ...hang }));
  fakeServer.reply('listMessages', pageOf(messages));
  await openApp(`/hangs/${hangId}/thread`);
  await screen.findByText(messages.at(-1)?.body ?? 'No messages yet');
}

test('what came between the history and the subscription is fetched, and nothing shows twice', async () => {
  await openThread([aMessage(1)]);
  expect(fakeSocket.sent('join_hang')).toEqual([{ type: 'join_hang', hangId }]);
  fakeServer.reply('listMessages', pageOf([1, 2, 3].map((seq) => aMessage(seq))));
  await emit({ type: 'subscribed', hangId, lastSeq: 2 });
  await emit({ type: 'message', ...aMessage(3) });
  await emit({ type: 'message', ...aMessage(4, { hangId: idOf(101) }) });
  await screen.findByText('Message 2');
  expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
});

test.each([
  { type: 'resync' },
  { type: 'hang_state', hangId, state: 'open', maxSize: 4, spotsLeft: 2 },
])('a message heard live goes when the history no longer has it, after $type', async (frame) => {
  await openThread();
  await emit({ type: 'message', ...aMessage(1) });
  await screen.findByText('Message 1');
  await passTime(1000);
  await emit(frame);
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('an unsent message is sent again over a new link, under the same id', async () => {
  await openThread();
  await fill('Message', '  In the lift ');
  await press('Send');
  await screen.findByText('Sending…');
  await act(async () => fakeSocket.drop());
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await act(async () => fakeSocket.restore());
  const [first, second] = fakeSocket.sent('message');
  expect(second).toEqual({ ...first, body: 'In the lift' });

  const message = aMessage(1, { body: 'In the lift', userId: idOf(1) });
  await emit({ type: 'sent', clientId: first.clientId, message });
  await emit({ type: 'message', ...message });
  expect(screen.queryByText('Sending…')).toBeNull();
  expect(screen.getAllByText('In the lift')).toHaveLength(1);
});

test('an unsent message goes out after a restart, without its thread being opened', async () => {
  await openThread();
  await fill('Message', 'Ten minutes late');
  await press('Send');
  await reopenApp('/');
  const [first, second] = fakeSocket.sent('message');
  expect(second).toEqual({ ...first, body: 'Ten minutes late' });

  const message = aMessage(1, { body: first.body, userId: idOf(1) });
  await emit({ type: 'sent', clientId: first.clientId, message });
  await reopenApp('/');
  expect(fakeSocket.sent('message')).toHaveLength(2);
});

test('refused messages all go back into the field, with the reason', async () => {
  await openThread();
  for (const text of ['One', 'Two']) {
    await fill('Message', text);
    await press('Send');
  }
  const error = { code: 'too_often', message: '', retryAfterSeconds: 20 };
  await act(async () => {
    for (const { clientId } of fakeSocket.sent('message'))
      fakeSocket.emit({ type: 'error', error, hangId, clientId });
  });
  await screen.findByText('Your message wasn’t sent. Too many tries. Try again in 20 seconds.');
  expect(screen.getByLabelText('Message')).toHaveProp('value', 'One\nTwo');
});

test('what was typed, and what is unsent, outlive a remount of the root', async () => {
  await openThread();
  await fill('Message', 'Sent');
  await press('Send');
  await fill('Message', 'Half typ');
  await remountApp(`/hangs/${hangId}/thread`);
  expect(await screen.findByLabelText('Message')).toHaveProp('value', 'Half typ');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await reopenApp(`/hangs/${hangId}/thread`);
  expect(await screen.findByLabelText('Message')).toHaveProp('value', 'Half typ');
  expect(fakeSocket.sent('message').map(({ body }) => body)).toEqual(['Sent', 'Sent']);
});

test('a message that came live can be read offline, also after a restart', async () => {
  await openThread();
  await emit({ type: 'message', ...aMessage(1) });
  await screen.findByText('Message 1');
  await goOffline();
  await remountApp(`/hangs/${hangId}/thread`);
  await screen.findByText('Message 1');
  await reopenApp(`/hangs/${hangId}/thread`);
  await screen.findByText('Message 1');
  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
});

test('a thread leaves the disk when its guest is removed', async () => {
  await openThread([aMessage(1)]);
  await press('Back');
  await passTime(1);
  expect(await diskContents()).toContain('Message 1');
  await emit({ type: 'notice', notice: aNotice({ kind: 'hang_removed', hangId }) });
  await passTime(1);
  expect(await diskContents()).not.toContain('Message 1');
});

test('a message that comes during a fetch isn’t lost to its older answer', async () => {
  await openThread([aMessage(1)]);
  const answer = fakeServer.delay('listMessages');
  await emit({ type: 'resync' });
  await passTime();
  await emit({ type: 'message', ...aMessage(2) });
  await act(async () => answer());
  await passTime();
  expect(fakeServer.calls('listMessages').length).toBeGreaterThan(1);
  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

test('Home shows the server’s unread count away from the airport, and fetches no thread', async () => {
  fakeDevice.position = positions.centralLondon;
  const hang = aHang({ relation: 'guest', spotsLeft: 2, guestNames: ['Ana'] });
  const later = aHang({
    id: idOf(101),
    title: 'Dinner',
    relation: 'guest',
    unread: 1,
    startAt: new Date(Date.now() + 9e6).toISOString(),
  });
  fakeServer.reply('listMyHangs', pageOf([hang, later]));
  fakeServer.reply('getHang', hang);
  fakeServer.reply('listMessages', pageOf([aMessage(61)]));
  await openApp();
  await screen.findByText('You’re not at an airport');
  await screen.findByText('With Ben');
  await screen.findByText('1 new message · Dinner');
  await emit({ type: 'unread', hangId, unread: 60 });
  expect(fakeServer.calls('listMessages')).toEqual([]);

  await press('60 new messages');
  await landsOn(`/hangs/${hangId}/thread`);
  await screen.findByText('Message 61');
  expect(marks()).toEqual([61]);
});

test('a message that arrives while scrolled up, or in the background, stays unread until seen', async () => {
  await openThread([aMessage(1)]);
  const scrollTo = (y) =>
    act(async () =>
      fireEvent.scroll(screen.getByText('Message 1'), {
        nativeEvent: {
          contentOffset: { x: 0, y },
          contentSize: { width: 390, height: 1000 },
          layoutMeasurement: { width: 390, height: 600 },
        },
      }),
    );
  await scrollTo(0);
  await emit({ type: 'message', ...aMessage(2) });
  await screen.findByRole('button', { name: '1 new message' });
  expect(marks()).toEqual([1]);
  await scrollTo(400);
  expect(screen.queryByText('1 new message')).toBeNull();
  expect(marks()).toEqual([1, 2]);

  AppState.currentState = 'background';
  await emit({ type: 'message', ...aMessage(3) });
  await passTime(1000);
  AppState.currentState = 'active';
  expect(marks()).toEqual([1, 2]);
});

test('lines say who came and went and what changed, and a line after a pause gets its own time', async () => {
  const at = (time) => ({ sentAt: `2026-03-10T${time}:00.000Z` });
  const start = (time) => ({ startAt: at(time).sentAt, utcOffsetMinutes: 0 });
  await openThread([
    aMessage(1, { ...at('12:15'), kind: 'joined', body: '' }),
    aMessage(2, { ...at('12:15'), kind: 'left', body: '', userId: null, author: null }),
    aMessage(3, { ...at('15:15'), kind: 'area_changed', body: 'West exit' }),
    aMessage(4, {
      ...at('15:15'),
      kind: 'moved',
      move: { from: start('17:44'), to: start('19:00') },
    }),
    aMessage(5, at('15:15')),
  ]);
  for (const text of [
    / 12:15$/,
    'Ben joined',
    'Former member left',
    / 15:15$/,
    'The host changed the meeting area to “West exit”',
    'The host moved the start from 17:44 to 19:00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('one-tap messages come an hour before the start, and a double tap sends one', async () => {
  await openThread([], { startAt: new Date(Date.now() + 62 * 60_000).toISOString() });
  expect(screen.queryByText('On my way')).toBeNull();
  await passTime(3 * 60_000);
  await press('Send “10 minutes late”');
  await press('Send “10 minutes late”');
  expect(fakeSocket.sent('message').map(({ body }) => body)).toEqual(['10 minutes late']);
});

test('a message can be copied, and its link opens only after its host is shown', async () => {
  const body = 'Menu: https://ramen.example.com/menu, or http://other.example.com';
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openThread([aMessage(1, { body })]);
  await press(`Ben: ${body}`);
  expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(1);
  expect(openURL).not.toHaveBeenCalled();
  await press('Open ramen.example.com');
  expect(openURL).toHaveBeenCalledWith('https://ramen.example.com/menu');

  await press(`Ben: ${body}`);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(body);
  await screen.findByText('Copied');
});

test.each([
  ['(Https://Example.com/a?b=1).', [{ href: 'https://Example.com/a?b=1', host: 'example.com' }]],
  ['https://example.com:8443', [{ href: 'https://example.com:8443', host: 'example.com' }]],
  ['https://bank.com@evil.com/', []],
  ['https://bank.com:1@evil.com/', []],
  ['https://аpple.com', []],
  ['example.com http://example.com javascript:alert(1) tel:123 ana@example.com', []],
])('the links in “%s”', (body, links) => {
  const parts = splitAtLinks(body);
  expect(parts.flatMap(({ link }) => link ?? [])).toEqual(links);
  expect(parts.map(({ text }) => text).join('')).toBe(body);
});

test('a purged thread says what happened', async () => {
  fakeServer.reply('getHang', aHang({ relation: 'guest', state: 'ended', threadPurged: true }));
  await openApp(`/hangs/${hangId}/thread`);
  await screen.findByText('Messages are deleted 30 days after a hang ends.');
  expect(screen.queryByText('No messages yet')).toBeNull();
});
