import { hostname } from 'node:os';
import { emailSender } from './email-sender';

export interface OutgoingMessage {
  /** A text message is this sentence alone. */
  subject: string;
  text: string;
}

/** Rejects when the message was not taken. The error names neither the recipient nor the words. */
export type Send = (to: string, message: OutgoingMessage) => Promise<void>;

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

/** The gateway may have sent this text, and charged for it. */
export class UnansweredText extends Error {}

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
      const reason = `The text gateway failed: ${error.cause?.code ?? error.name}`;
      throw error.name === 'TimeoutError' ? new UnansweredText(reason) : new Error(reason);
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
