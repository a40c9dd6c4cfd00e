import { MINUTE_MS, type Message, type Page } from '@crew-meetup/shared';

/** A page of history, with the device's time at which it was asked for. */
export type HistoryPage = Page<Message> & { askedAt: number };

/** A message that came over the socket. */
export interface Heard {
  message: Message;
  at: number;
}

/** The member's own message, until the server has stored it. */
export interface Unsent {
  hangId: string;
  clientId: string;
  body: string;
}

/**
 * Each message once, in order. History has the last word on whatever was heard before it was asked
 * for, so a message that has since been hidden or blocked goes.
 */
export function mergeThread(history: Message[], askedAt: number, heard: Heard[]): Message[] {
  const newer = heard.filter(({ at }) => at >= askedAt).map(({ message }) => message);
  const bySeq = new Map([...newer, ...history].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

const PAUSE_MS = 10 * MINUTE_MS;

/** A message gets the time above it when it follows a silence. */
export const followsPause = (message: Message, previous: Message | undefined): boolean =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;

/** A run of messages from one person shows their name once. */
export const continuesRun = (message: Message, previous: Message | undefined): boolean =>
  previous?.kind === 'text' &&
  previous.userId === message.userId &&
  !followsPause(message, previous);
