import { act, screen } from 'expo-router/testing-library';
import {
  aHang,
  aHome,
  fakeDevice,
  fakeServer,
  fakeSocket,
  fill,
  idOf,
  landsOn,
  openApp,
  pageOf,
  passTime,
  positions,
  press,
  reopenApp,
} from '../support/app';

const hangId = idOf(100);
const emit = (frame) => act(async () => fakeSocket.emit(frame));

const aMessage = (seq, changes = {}) => ({
  id: idOf(1000 + seq),
  hangId,
  seq,
  kind: 'text',
  body: `Line ${seq}`,
  userId: idOf(2),
  author: { id: idOf(2), firstName: 'Ben' },
  sentAt: new Date().toISOString(),
  ...changes,
});

async function openThread(messages = []) {
  fakeServer.reply('getHang', aHang({ relation: 'guest' }));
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
  await screen.findByText('Line 2');
  expect(screen.getAllByText(/^Line/)).toHaveLength(3);
});

test.each([
  { type: 'resync' },
  { type: 'hang_state', hangId, state: 'open', maxSize: 4, spotsLeft: 2 },
])('a message heard live goes when the history no longer has it, after $type', async (frame) => {
  await openThread();
  await emit({ type: 'message', ...aMessage(1) });
  await screen.findByText('Line 1');
  await passTime(1000);
  await emit(frame);
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('an unsent message is sent again over a new link, under the same id', async () => {
  await openThread();
  await fill('Message', '  On my way ');
  await press('Send');
  await screen.findByText('Sending…');
  await act(async () => fakeSocket.drop());
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await act(async () => fakeSocket.restore());
  const [first, second] = fakeSocket.sent('message');
  expect(second).toEqual({ ...first, body: 'On my way' });

  const message = aMessage(1, { body: 'On my way', userId: idOf(1) });
  await emit({ type: 'sent', clientId: first.clientId, message });
  await emit({ type: 'message', ...message });
  expect(screen.queryByText('Sending…')).toBeNull();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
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

test('a message shows on Home’s card until it has been read, also after a restart', async () => {
  fakeServer.reply('getHome', aHome({ hangs: [aHang({ relation: 'guest' })] }));
  fakeServer.reply('getHang', aHang({ relation: 'guest' }));
  fakeServer.reply('listMessages', pageOf([aMessage(1), aMessage(2, { userId: idOf(1) })]));
  await openApp();
  await screen.findByText('1 new message');
  await emit({ type: 'message', ...aMessage(3) });
  await screen.findByText('Ben: Line 3');

  fakeServer.reply('listMessages', pageOf([1, 3].map((seq) => aMessage(seq))));
  await press(/^2 new messages/);
  await screen.findByText('Line 3');
  await press('Back');
  await landsOn('/');
  expect(screen.queryByText(/new message/)).toBeNull();
  // The card still follows the thread that has just closed.
  expect(fakeSocket.sent('leave_hang')).toEqual([]);

  fakeServer.reply('listMessages', pageOf([1, 3, 4].map((seq) => aMessage(seq))));
  await reopenApp();
  expect(await screen.findByText('1 new message')).toBeOnTheScreen();
});

test('a message reaches Home after the member has left the airport', async () => {
  fakeDevice.position = positions.centralLondon;
  fakeServer.reply('listMyHangs', pageOf([aHang({ relation: 'guest' })]));
  fakeServer.reply('getHang', aHang({ relation: 'guest' }));
  await openApp();
  await screen.findByText('You’re not at an airport');
  await passTime(1000);
  await emit({ type: 'message', ...aMessage(1) });
  await press(/^1 new message · Flat whites in T5/);
  await landsOn(`/hangs/${hangId}/thread`);
});
