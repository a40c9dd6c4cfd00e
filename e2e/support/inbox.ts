import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

/** A mail server and a text gateway on loopback, which keep the codes that they are sent. */
export async function startInbox() {
  const codes = new Map<string, string[]>();
  const keep = (to: string, message: string) =>
    codes.set(to, [...(codes.get(to) ?? []), /(\d{6}) is your/.exec(message)![1]]);

  const mail = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      void text(stream).then((message) => {
        keep(envelope.rcptTo[0].address, message);
        done();
      }),
  });
  // A server that is killed mid-conversation resets its connection.
  mail.on('error', () => undefined);
  const gateway = createServer(async (request, response) => {
    const message = (await json(request)) as { to: string; text: string };
    keep(message.to, message.text);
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
    close() {
      mail.close();
      gateway.close();
    },
  };
}
