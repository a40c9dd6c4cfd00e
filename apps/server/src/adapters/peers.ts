import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Channel } from '../db/database';

/** The other server processes on the same database. */
export interface Peers<Message> {
  send(message: Message): void;
  /** False promises that every message sent from `time` until `SILENCE_MS` ago has arrived. */
  mayHaveMissedSince(time: number): boolean;
  close(): Promise<void>;
}

const BATCH_DELAY_MS = 10;
const PAYLOAD_BYTES = 7_800;
const PULSE_MS = 500;
const SILENCE_MS = 1_500;

/**
 * Messages go in numbered batches, since a NOTIFY for each commit would halve the rate of joins.
 * A batch can be lost, so each process also pulses: a gap in its numbers shows a failed send, its
 * silence a crash, and silence from ourselves a deaf connection.
 */
export async function joinPeers<Message>(
  channel: Channel,
  log: Logger,
  onMessage: (message: Message) => void,
  onResume: () => void,
): Promise<Peers<Message>> {
  const self = randomUUID();
  const heard = new Map<string, { number: number; at: number }>([[self, { number: 0, at: 0 }]]);
  let doubtedAt = 0;
  let batches = 0;
  let waiting: string[] = [];
  let waitingBytes = 0;
  const inTurn = pLimit(1);

  function flush(): Promise<void> {
    const payload = `["${self}",${++batches},[${waiting.join(',')}]]`;
    const isPulse = waiting.length === 0;
    waiting = [];
    waitingBytes = 0;
    return inTurn(() => channel.send(payload)).catch((err: unknown) => {
      if (!isPulse) log.warn({ err }, 'Events did not reach the other processes');
    });
  }

  await channel.listen((payload) => {
    const [sender, number, messages] = JSON.parse(payload) as [string, number, Message[]];
    const at = performance.now();
    if (heard.get(sender)?.number !== number - 1) doubtedAt = at;
    heard.set(sender, { number, at });
    if (sender !== self) messages.forEach(onMessage);
  }, onResume);
  // The others must know of this process before it can commit anything.
  await flush();
  const pulses = setInterval(() => inTurn.activeCount === 0 && void flush(), PULSE_MS).unref();

  return {
    send(message) {
      const json = JSON.stringify(message);
      if (waitingBytes + json.length >= PAYLOAD_BYTES) void flush();
      // With no other process known, the next pulse is soon enough.
      if (waiting.length === 0 && heard.size > 1) {
        setTimeout(() => waiting.length > 0 && void flush(), BATCH_DELAY_MS);
      }
      waiting.push(json);
      waitingBytes += json.length + 1;
    },
    mayHaveMissedSince(time) {
      const now = performance.now();
      for (const [sender, { at }] of heard) {
        if (now - at < SILENCE_MS) continue;
        doubtedAt = now;
        if (sender !== self) heard.delete(sender);
      }
      return time <= doubtedAt && now - time >= SILENCE_MS;
    },
    close() {
      clearInterval(pulses);
      return waiting.length > 0 ? flush() : inTurn(() => undefined);
    },
  };
}
