import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { emailSender } from '../../src/adapters/email-sender';
import { freePort } from '../support/postgres-server';

// Each relay would warn that its built-in certificate is no secret.
vi.spyOn(console, 'error').mockReturnValue();

const TO = 'ada@crew.example';

const send = (url, timeoutMs = 30_000) =>
  emailSender(url, 'codes@crew.example', timeoutMs)(TO, { subject: 'Hello', text: 'Hello' });

async function addressOf(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

/** It takes a login only after STARTTLS, with a certificate that nobody vouches for. */
function startRelay(options = {}) {
  const relay = new SMTPServer({
    disableReverseLookup: true,
    onAuth: ({ username: user, password }, _session, answer) =>
      password === 'p@ss' ? answer(null, { user }) : answer(new Error('Wrong password')),
    onData: (stream, _session, answer) => stream.resume().on('end', answer),
    ...options,
  });
  return addressOf(relay.on('error', () => {}).server);
}

const startOther = (onConnection) =>
  addressOf(
    createServer({ allowHalfOpen: true }, (socket) => onConnection(socket.on('error', () => {}))),
  );

const refusal = ({ address }, _session, answer) => answer(new Error(`Not ${address}`));

test('a relay on this machine gets its login over STARTTLS, whatever its certificate', async () => {
  await expect(send(`smtp://crew:p%40ss@${await startRelay()}`)).resolves.toBeUndefined();
});

test.each([
  ['its certificate is not valid', 'smtp://RELAY?requireTLS=true', {}],
  ['its certificate is not valid', 'smtps://RELAY', { secure: true }],
  ['that port doesn’t start with TLS', 'smtps://RELAY', {}],
  ['it doesn’t offer STARTTLS', 'smtp://RELAY?requireTLS=true', { disabledCommands: ['STARTTLS'] }],
  ['it refused the user name or password', 'smtp://crew:wrong@RELAY', {}],
  ['it refused the sender', 'smtp://crew:p%40ss@RELAY', { onMailFrom: refusal }],
  ['it refused the recipient', 'smtp://crew:p%40ss@RELAY', { onRcptTo: refusal }],
])('the error says that %s (%s), and names nobody', async (cause, url, options) => {
  const error = await send(url.replace('RELAY', await startRelay(options))).catch((one) => one);
  expect(error.message).toContain(cause);
  expect(error.message).not.toContain('@');
});

test('a closed port and a wrong one are told apart', async () => {
  await expect(send(`smtp://127.0.0.1:${await freePort()}`)).rejects.toThrow('nothing listens');
  const imap = await startOther((socket) => socket.end('* OK IMAP ready\r\n'));
  await expect(send(`smtp://${imap}`)).rejects.toThrow('no SMTP greeting came');
  const tlsOnly = await startRelay({ secure: true });
  await expect(send(`smtp://${tlsOnly}`, 3_000)).rejects.toThrow('no SMTP greeting came');
});

test('a server that drips loses its connection at the deadline', async () => {
  let closed;
  const dripping = await startOther((socket) => {
    socket.write('220 ready\r\n');
    const drip = setInterval(() => socket.write('250-still here\r\n'), 50);
    closed = new Promise((resolve) => socket.on('close', () => resolve(clearInterval(drip))));
  });
  await expect(send(`smtp://${dripping}`, 1_500)).rejects.toThrow('it took too long');
  await expect(closed).resolves.toBeUndefined();
});
