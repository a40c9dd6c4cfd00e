import { limits, serverFrameSchema, type ServerFrame } from '@crew-meetup/shared';
import type { WebSocket } from 'ws';
import type { Viewer } from '../features/viewer';

export interface Connection {
  socket: WebSocket;
  /** As last read. It only routes frames that name nothing; a client's frames read it afresh. */
  viewer: Viewer;
  /** From `watch_airport`, once `claimAirport` has counted it. */
  claimedAirport: string | null;
  /** Whose changes this connection hears of. */
  airportIata: string | null;
  threads: Set<string>;
  answeredPing: boolean;
  /** The end of this connection's work, which runs in order. */
  work: Promise<void>;
}

export const isOpen = ({ socket }: Connection): boolean => socket.readyState === socket.OPEN;

/** Through the schema, as for REST, so that no private column can slip out. */
export function sendToAll(connections: Iterable<Connection>, frame: ServerFrame): void {
  let text: string | undefined;
  for (const { socket } of connections) {
    text ??= JSON.stringify(serverFrameSchema.parse(frame));
    // A reader this far behind catches up over REST when it reconnects.
    if (socket.bufferedAmount > limits.socket.backlogBytes) socket.terminate();
    else socket.send(text);
  }
}

export const send = (connection: Connection, frame: ServerFrame): void =>
  sendToAll([connection], frame);
