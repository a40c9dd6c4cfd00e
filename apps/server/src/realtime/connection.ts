import { limits, serverFrameSchema, type ServerFrame } from '@crew-meetup/shared';
import type { LimitFunction } from 'p-limit';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { AirportView } from '../features/home/airport-view';
import type { Member, Viewer } from '../features/viewer';

/** Gives the frames that bring a client up to date with what its member may see now. */
export type Subscription = (viewer: Member, airport: AirportView | null) => Promise<ServerFrame[]>;

export const HOME = 'home';

export interface Connection {
  socket: WebSocket;
  /** As last read. It only routes frames that name nothing; a client's frames read it afresh. */
  viewer: Viewer;
  /** The device's airport, once `claimAirport` has counted it. */
  claimedAirport: string | null;
  /** Under `HOME` or a hang's id. */
  subscriptions: Map<string, Subscription>;
  threads: Set<string>;
  answeredPing: boolean;
  /** Its work runs in order, so that a stale read never lands on a newer one. */
  inTurn: LimitFunction;
}

export const isOpen = ({ socket }: Connection): boolean => socket.readyState === socket.OPEN;

const frameSchema = z.compile(serverFrameSchema);

/** Through the schema, as for REST, so that no private column can slip out. */
export function sendToAll(connections: Iterable<Connection>, frame: ServerFrame): void {
  let text: string | undefined;
  for (const { socket } of connections) {
    text ??= JSON.stringify(frameSchema.parse(frame));
    // A reader this far behind catches up over REST when it reconnects.
    if (socket.bufferedAmount > limits.socket.backlogBytes) socket.terminate();
    else socket.send(text);
  }
}

export const send = (connection: Connection, frame: ServerFrame): void =>
  sendToAll([connection], frame);
