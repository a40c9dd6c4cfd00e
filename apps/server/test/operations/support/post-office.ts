import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server and a text gateway on loopback, which keep what they receive. */
export async function startPostOffice() {
  const office = {
    received: [] as { to: string; text: string; authorization?: string }[],
    /** Runs before each answer. It refuses the message by throwing, or holds it by waiting. */
    beforeAnswer: async () => {},
    codeFor: (to) =>
      /(\d{6}) is your/.exec(office.received.findLast((one) => one.to === to).text)[1],
    smtpUrl: '',
    gatewayUrl: '',
    close() {
      gateway.close().closeAllConnections();
      mail.close();
    },
  };
  const take = async (message) => {
    await office.beforeAnswer();
    office.received.push(message);
  };

  const mail = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, answer) {
      const to = envelope.rcptTo[0].address;
      text(stream)
        .then((body) => take({ to, text: body }))
        .then(
          () => answer(),
          () => answer(new Error(`Mailbox ${to} is unavailable`)),
        );
    },
  });
  mail.on('error', () => {}); // A sender that was killed resets its connection.
  const gateway = createServer(async (request, response) => {
    await take({ ...(await json(request)), authorization: request.headers.authorization }).then(
      () => response.end(),
      () => response.writeHead(502).end(),
    );
  });

  const listen = async (server) => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `127.0.0.1:${server.address().port}`;
  };
  office.smtpUrl = `smtp://${await listen(mail.server)}`;
  office.gatewayUrl = `http://${await listen(gateway)}/send`;
  return office;
}
