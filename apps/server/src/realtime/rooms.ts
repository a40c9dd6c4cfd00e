import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../features/context';
import { deliveriesAfter, threadEnds } from '../features/thread/thread';
import { sendToAll, type Connection } from './connection';

interface Room {
  listeners: Set<Connection>;
  /** The last message that has gone out. */
  seq: number;
  inTurn: LimitFunction;
}

/**
 * The threads that this process's sockets listen to. Messages are read back from the database in
 * order, so an event only has to say "look", and a lost or reordered one loses nothing.
 */
export class Rooms {
  readonly #rooms = new Map<string, Room>();

  constructor(private readonly context: Context) {}

  /** Returns the `seq` after which this connection gets every message. */
  enter(connection: Connection, hangId: string, lastSeq: number): number {
    let room = this.#rooms.get(hangId);
    if (!room) {
      room = { listeners: new Set(), seq: lastSeq, inTurn: pLimit(1) };
      this.#rooms.set(hangId, room);
      // A message may have been stored since `lastSeq` was read.
      void this.deliver(hangId);
    }
    room.listeners.add(connection);
    connection.threads.add(hangId);
    return room.seq;
  }

  exit(connection: Connection, hangId: string): void {
    connection.threads.delete(hangId);
    const room = this.#rooms.get(hangId);
    if (room?.listeners.delete(connection) && room.listeners.size === 0) this.#rooms.delete(hangId);
  }

  async deliver(hangId: string): Promise<void> {
    const room = this.#rooms.get(hangId);
    // A delivery that has yet to start will find this message too.
    if (!room || room.inTurn.pendingCount > 0) return;
    const { db, log } = this.context;
    await room
      .inTurn(async () => {
        for (const { message, readerIds } of await deliveriesAfter(db, hangId, room.seq)) {
          const readers = [...room.listeners].filter(({ viewer }) => readerIds.includes(viewer.id));
          sendToAll(readers, { ...message, type: 'message' });
          room.seq = message.seq;
        }
      })
      .catch((err: unknown) => log.warn({ err }, 'Messages will be delivered late'));
  }

  /** For messages whose event never came, as when another process died just after storing one. */
  async catchUp(): Promise<void> {
    if (this.#rooms.size === 0) return;
    for (const { id, lastSeq } of await threadEnds(this.context.db, [...this.#rooms.keys()])) {
      if (lastSeq > (this.#rooms.get(id)?.seq ?? lastSeq)) await this.deliver(id);
    }
  }
}
