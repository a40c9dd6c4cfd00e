import { limits, MINUTE_MS, type Message } from '@crew-meetup/shared';

/** The newest part of a thread, as the cache holds it: what was fetched and what came live. */
export interface CachedThread {
  messages: Message[];
  /** Leads to the messages before these. */
  olderCursor: string | null;
}

/** The member's own message, until the server has stored it. */
export interface Unsent {
  hangId: string;
  clientId: string;
  body: string;
}

/** Each message once, in order. */
export function withMessages(thread: CachedThread, more: Message[]): CachedThread {
  const bySeq = new Map([...more, ...thread.messages].map((message) => [message.seq, message]));
  return { ...thread, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** What the disk keeps. The way to older messages comes back with the next fetch. */
export const savedThread = ({ messages }: CachedThread): CachedThread => ({
  messages: messages.slice(-limits.page.size),
  olderCursor: null,
});

const PAUSE_MS = 10 * MINUTE_MS;

/** A message or a line gets the time above it when it follows a silence. */
export const followsPause = (message: Message, previous: Message | undefined): boolean =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;

/** A run of messages from one person shows their name once. */
export const continuesRun = (message: Message, previous: Message | undefined): boolean =>
  previous?.kind === 'text' &&
  previous.userId === message.userId &&
  !followsPause(message, previous);
