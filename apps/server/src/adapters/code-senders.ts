import { hostname } from 'node:os';
import { limits } from '@crew-meetup/shared';
import { createTransport } from 'nodemailer';

/** Rejects when the code was not taken. The error names neither the recipient nor the code. */
type SendCode = (to: string, code: string) => Promise<void>;

/** Null where the operator has set up no way to send. */
export interface CodeSenders {
  email: SendCode | null;
  phone: SendCode | null;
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

const headline = (code: string): string => `${code} is your Airline Crew Meetup sign-in code`;

function emailSender(smtpUrl: string, from: string, timeoutMs: number): SendCode {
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

  return (to, code) =>
    new Promise((resolve, reject) => {
      const fail = (reason: string): void => reject(new Error(`The mail server failed: ${reason}`));
      // Nodemailer's time-outs are for each step, and a message takes several.
      const deadline = setTimeout(fail, timeoutMs, 'ETIMEDOUT');
      transport
        .sendMail({
          from,
          to: { name: '', address: to },
          subject: headline(code),
          text: `${headline(code)}.\n\nIt works once, for ${limits.code.lifetimeMs / 60_000} minutes.\nIf you didn't ask for it, ignore this message.\n`,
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

function textSender(gatewayUrl: string, timeoutMs: number): SendCode {
  const url = new URL(gatewayUrl);
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses a URL that holds a password.
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }

  return async (to, code) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text: `${headline(code)}.` }),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      throw new Error(`The text gateway failed: ${error.cause?.code ?? error.name}`);
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The text gateway failed: status ${response.status}`);
  };
}

export function createCodeSenders({
  smtpUrl,
  mailFrom = `Airline Crew Meetup <no-reply@${hostname()}>`,
  smsGatewayUrl,
  timeoutMs = SEND_TIMEOUT_MS,
}: SenderSettings): CodeSenders {
  return {
    email: smtpUrl ? emailSender(smtpUrl, mailFrom, timeoutMs) : null,
    phone: smsGatewayUrl ? textSender(smsGatewayUrl, timeoutMs) : null,
  };
}
