import type { HangState } from '@crew-meetup/shared';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Channel } from '../db/database';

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
  | { type: 'account'; userId: string }
  | { type: 'notice'; userId: string; noticeId: string }
  /** Made or lifted. Neither side's socket hears of it. */
  | { type: 'block'; userIds: string[] }
  | { type: 'queue' }
  /** Other processes' events may have been missed. */
  | { type: 'resync' };

export interface Events {
  /** This process hears it before the call returns; the others a moment later. */
  publish(event: DomainEvent): void;
  subscribe(listener: (event: DomainEvent) => void): void;
  /** Sends what is waiting for the other processes. */
  flush(): Promise<void>;
}

const BATCH_DELAY_MS = 10;
const PAYLOAD_BYTES = 7_800;

export async function connectEvents(channel: Channel | null, log: Logger): Promise<Events> {
  const origin = randomUUID();
  const listeners: ((event: DomainEvent) => void)[] = [];
  const deliver = (event: DomainEvent): void => listeners.forEach((listener) => listener(event));
  let waiting: string[] = [];
  let waitingBytes = 0;
  let sending = Promise.resolve();

  // A NOTIFY for each commit would halve the rate of joins, so they go in batches, in order.
  function flush(): Promise<void> {
    if (!channel || waiting.length === 0) return sending;
    const payload = `${origin}[${waiting.join(',')}]`;
    waiting = [];
    waitingBytes = 0;
    sending = sending
      .then(() => channel.send(payload))
      .catch((err: unknown) => log.warn({ err }, 'Events did not reach the other processes'));
    return sending;
  }

  await channel?.listen(
    (payload) => {
      if (payload.startsWith(origin)) return;
      (JSON.parse(payload.slice(origin.length)) as DomainEvent[]).forEach(deliver);
    },
    () => deliver({ type: 'resync' }),
  );

  return {
    publish(event) {
      deliver(event);
      if (!channel) return;
      const json = JSON.stringify(event);
      if (waitingBytes + json.length >= PAYLOAD_BYTES) void flush();
      if (waiting.length === 0) setTimeout(flush, BATCH_DELAY_MS);
      waiting.push(json);
      waitingBytes += json.length + 1;
    },
    subscribe: (listener) => void listeners.push(listener),
    flush,
  };
}
