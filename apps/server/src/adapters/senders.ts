import { hostname } from 'node:os';
import { createTransport } from 'nodemailer';

export interface OutgoingMessage {
  /** A text message is this sentence alone. */
  subject: string;
  text: string;
}

/** Rejects when the message was not taken. The error names neither the recipient nor the words. */
type Send = (to: string, message: OutgoingMessage) => Promise<void>;

/** Null where the operator has set up no way to send. */
export interface Senders {
  email: Send | null;
  phone: Send | null;
}

export interface SenderSettings {
  smtpUrl?: string;
  mailFrom?: string;
  smsGatewayUrl?: string;
  timeoutMs?: number;
}

/** Well inside the 15 s after which the app gives up, so that the member sees the reason. */
const SEND_TIMEOUT_MS = 8_000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function emailSender(smtpUrl: string, from: string, timeoutMs: number): Send {
  const url = new URL(smtpUrl);
  // Nodemailer ignores other options beside a URL, but reads them from its query.
  const defaults = {
    // A code crosses no network unencrypted. A relay on this machine rarely has a valid certificate.
    [LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return (to, message) =>
    new Promise((resolve, reject) => {
      const fail = (reason: string): void => reject(new Error(`The mail server failed: ${reason}`));
      // Nodemailer's time-outs are for each step, and a message takes several.
      const deadline = setTimeout(fail, timeoutMs, 'ETIMEDOUT');
      transport
        .sendMail({
          from,
          to: { name: '', address: to },
          ...message,
        })
        .then(
          () => resolve(),
          // The server's own words often quote the address.
          (error: { code?: string; command?: string; responseCode?: number }) =>
            fail([error.code, error.command, error.responseCode].filter(Boolean).join(' ')),
        )
        .finally(() => clearTimeout(deadline));
    });
}

function textSender(gatewayUrl: string, timeoutMs: number): Send {
  const url = new URL(gatewayUrl);
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses a URL that holds a password.
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }

  return async (to, message) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text: `${message.subject}.` }),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      throw new Error(`The text gateway failed: ${error.cause?.code ?? error.name}`);
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The text gateway failed: status ${response.status}`);
  };
}

export function createSenders({
  smtpUrl,
  mailFrom = `Airline Crew Meetup <no-reply@${hostname()}>`,
  smsGatewayUrl,
  timeoutMs = SEND_TIMEOUT_MS,
}: SenderSettings): Senders {
  return {
    email: smtpUrl ? emailSender(smtpUrl, mailFrom, timeoutMs) : null,
    phone: smsGatewayUrl ? textSender(smsGatewayUrl, timeoutMs) : null,
  };
}
