import type { HangState } from '@crew-meetup/shared';
import type { Logger } from 'pino';
import type { Channel } from '../db/database';
import { joinPeers } from './peers';

/** Something that has been committed. Events hold ids and never words, so each is small. */
export type DomainEvent =
  | { type: 'presence'; airportIata: string; userId: string }
  | {
      type: 'hang';
      hangId: string;
      airportIata: string;
      state: HangState;
      maxSize: number;
      spotsLeft: number;
      /** Everyone seated before or after the change. */
      people: string[];
    }
  | { type: 'thread'; hangId: string }
  | { type: 'unread'; hangId: string; userIds: string[] }
  /** A hang that these members wait for has changed. */
  | { type: 'waiting'; userIds: string[] }
  /** A notice of theirs was read, changed or withdrawn. */
  | { type: 'notices'; userIds: string[] }
  /** They have changed their own blocks, or their own posts or comments. */
  | { type: 'blocks' | 'posts'; userIds: string[] }
  | { type: 'account'; userId: string }
  /** Of an account, only what its own devices know of its presence has changed. */
  | { type: 'visibility'; userId: string }
  | { type: 'notice'; userId: string; noticeId: string }
  | { type: 'queue' }
  /** Other processes' events may have been missed. */
  | { type: 'resync' };

export interface Events {
  /** This process hears it before the call returns; the others a moment later. */
  publish(event: DomainEvent): void;
  subscribe(listener: (event: DomainEvent) => void): void;
  /** Whether what was read at this `performance.now()` must be read again, as an event may be lost. */
  mayHaveMissedSince(time: number): boolean;
  /** Sends what is waiting for the other processes, and stops. */
  close(): Promise<void>;
}

export async function connectEvents(channel: Channel | null, log: Logger): Promise<Events> {
  const listeners: ((event: DomainEvent) => void)[] = [];
  const deliver = (event: DomainEvent): void => listeners.forEach((listener) => listener(event));
  const peers =
    channel &&
    (await joinPeers<DomainEvent>(channel, log, deliver, () => deliver({ type: 'resync' })));
  return {
    publish(event) {
      deliver(event);
      peers?.send(event);
    },
    subscribe: (listener) => void listeners.push(listener),
    mayHaveMissedSince: (time) => peers?.mayHaveMissedSince(time) ?? false,
    close: async () => peers?.close(),
  };
}
