import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

/** Enough for the service's own plain-text mail. */
function readMail(raw: string) {
  const [head, ...body] = raw.split('\r\n\r\n');
  return {
    subject: /^Subject: (.*)/m.exec(head.replace(/\r\n\s+/g, ' '))![1],
    text: body.join('\n\n').replaceAll('=\r\n', '').replaceAll('\r\n', '\n').trim(),
  };
}

/** A mail server and a text gateway on loopback, which keep what they are sent. */
export async function startInbox() {
  const codes = new Map<string, string[]>();
  const others: { to: string; subject: string; text: string }[] = [];
  function keep(to: string, message: { subject: string; text: string }) {
    const code = /(\d{6}) is your/.exec(message.subject)?.[1];
    if (code) codes.set(to, [...(codes.get(to) ?? []), code]);
    else others.push({ to, ...message });
  }

  const mail = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      void text(stream).then((message) => {
        keep(envelope.rcptTo[0].address, readMail(message));
        done();
      }),
  });
  // A server that is killed mid-conversation resets its connection.
  mail.on('error', () => undefined);
  const gateway = createServer(async (request, response) => {
    const message = (await json(request)) as { to: string; text: string };
    keep(message.to, { subject: message.text, text: message.text });
    response.end();
  });
  const listeners = [mail.listen(0, '127.0.0.1'), gateway.listen(0, '127.0.0.1')];
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const [mailPort, gatewayPort] = listeners.map((it) => (it.address() as AddressInfo).port);

  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
      SMS_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}`,
    },
    /** Takes the oldest unread code for an email address or an E.164 number. */
    async nextCode(to: string) {
      await expect.poll(() => codes.get(to)?.length ?? 0, `a code for ${to}`).toBeGreaterThan(0);
      return codes.get(to)!.shift()!;
    },
    /** Every email or text so far but the codes. */
    mailTo: (address: string) =>
      others.filter(({ to }) => to === address).map(({ subject, text }) => ({ subject, text })),
    close() {
      mail.close();
      gateway.close();
    },
  };
}
