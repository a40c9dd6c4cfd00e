import { BEARER_PROTOCOL, limits } from '@crew-meetup/shared';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { Failure } from '../failure';
import { toFailure } from '../faults';
import type { Viewer } from '../features/viewer';
import type { Context } from '../features/context';
import { isOpen, sendToAll } from './connection';
import { receiveFrame } from './frames';
import { authorise, refuse } from './handshake';
import { startHeartbeat } from './heartbeat';
import { Hub } from './hub';
import { relayEvents } from './relay';
import { startUpdateRounds } from './update-rounds';

const GOING_AWAY = 1001;
const CLOSE_GRACE_MS = 1_000;
const ignore = (): void => undefined;

function serveSocket(hub: Hub, socket: WebSocket, viewer: Viewer): void {
  const connection = hub.add(socket, viewer);
  let unanswered = 0;
  socket.on('message', (data) => {
    // Reading stops while frames wait, so a fast sender fills its own buffer and not ours.
    unanswered++;
    socket.pause();
    void hub.enqueue(connection, async () => {
      if (isOpen(connection)) await receiveFrame(hub, connection, String(data));
      if (--unanswered === 0) socket.resume();
    });
  });
  socket.on('pong', () => (connection.answeredPing = true));
  // ws has already closed the socket with the matching code.
  socket.on('error', ignore);
  socket.on('close', () => void connection.inTurn(() => hub.remove(connection)));
}

/** Serves the WebSocket. Returns how to stop, which lets each frame under way finish. */
export function serveRealtime(server: Server, context: Context): () => Promise<void> {
  const hub = new Hub(context);
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: limits.socket.frameBytes,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });
  context.events.subscribe(relayEvents(hub));
  const stopHeartbeat = startHeartbeat(hub);
  const stopUpdating = startUpdateRounds(hub);

  server.on('upgrade', async (request, stream, head) => {
    stream.on('error', ignore);
    try {
      const viewer = await authorise(context, request);
      const { perAccount } = limits.socket;
      if (hub.byUser.of(viewer.id).size >= perAccount) {
        throw new Failure('too_often', {
          message: `An account may have ${perAccount} sockets open.`,
        });
      }
      sockets.handleUpgrade(request, stream, head, (socket) => serveSocket(hub, socket, viewer));
    } catch (error) {
      refuse(stream, toFailure(error, context.log));
    }
  });

  return async () => {
    stopHeartbeat();
    stopUpdating();
    sockets.close();
    sendToAll(hub.all, { type: 'stopping', spreadMs: hub.spreadMs });
    await Promise.all(
      [...hub.all].map((connection) =>
        hub.enqueue(connection, async () => {
          connection.socket.close(GOING_AWAY);
          setTimeout(() => connection.socket.terminate(), CLOSE_GRACE_MS).unref();
        }),
      ),
    );
  };
}
