import { createTransport } from 'nodemailer';
import { isLoopback } from './loopback';
import type { Send } from './senders';

interface MailError extends Error {
  code?: string;
  /** The system's or OpenSSL's, which Nodemailer replaces with one of its own. */
  originalCode?: string;
  command?: string;
  responseCode?: number;
}

/** The first that matches the error's codes and message. */
const CAUSES: [sign: RegExp, cause: string][] = [
  [/^EAUTH/, 'it refused the user name or password'],
  [/^EENVELOPE MAIL FROM/, 'it refused the sender; check MAIL_FROM and the login'],
  [/^EENVELOPE RCPT TO/, 'it refused the recipient'],
  [/^(EENVELOPE|EMESSAGE)/, 'it refused the message'],
  [/^EDNS/, 'its name was not found'],
  [/ECONNREFUSED/, 'nothing listens on that port'],
  [/WRONG_VERSION_NUMBER|PACKET_LENGTH/, 'that port doesn’t start with TLS; try smtp://'],
  [/^EPROTOCOL|Greeting never/, 'no SMTP greeting came; check the port, or try smtps://'],
  [/certificate/i, 'its certificate is not valid'],
  [/^ETLS STARTTLS/, 'it doesn’t offer STARTTLS'],
  [/ABORT|^ETIMEDOUT/, 'it took too long'],
];

/** Without the server's own words, which often quote the address. */
function describe({ code, originalCode, command, responseCode, message }: MailError): string {
  const codes = [code, originalCode, command, responseCode].filter(Boolean).join(' ');
  const cause = CAUSES.find(([sign]) => sign.test(`${codes} ${message}`))?.[1];
  return `The mail server failed: ${cause ?? 'the connection was lost'} (${codes})`;
}

/** A code crosses no network unencrypted. A relay on this machine rarely has a valid certificate. */
function encryptionFor(url: URL): Record<string, boolean> {
  const isAskedFor = url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true';
  if (isAskedFor || !isLoopback(url)) return { requireTLS: true };
  // Many take a login only after STARTTLS.
  return url.username ? { 'tls.rejectUnauthorized': false } : { ignoreTLS: true };
}

export function emailSender(smtpUrl: string, from: string, timeoutMs: number): Send {
  const url = new URL(smtpUrl);
  // In the query, where the operator's own options win.
  const defaults = {
    ...encryptionFor(url),
    // Before the whole send's deadline, so that a port that stays silent is named as the cause.
    connectionTimeout: timeoutMs * 0.9,
    greetingTimeout: timeoutMs * 0.9,
    // A server that drips would never answer a polite close either.
    socketCloseTimeout: 0,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return async (address, message) => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      await transport.sendMail({ from, to: { name: '', address }, ...message, signal });
    } catch (error) {
      throw new Error(describe(error as MailError));
    }
  };
}
