import { clientFrameSchema, closeCodes, limits, type ClientFrame } from '@crew-meetup/shared';
import { z } from 'zod';
import { Failure, parseInput } from '../failure';
import { toFailure } from '../faults';
import { admit } from '../features/viewer';
import { postMessage, threadEndFor } from '../features/thread/thread';
import { newIdFor } from '../features/new-id';
import { claimAirport } from '../features/presence/whereabouts';
import { readJson } from '../json';
import { HOME, isOpen, send, type Connection } from './connection';
import { followHang, followHome } from './following';
import type { Hub } from './hub';

async function act(hub: Hub, connection: Connection, frame: ClientFrame): Promise<void> {
  const { context, rooms } = hub;
  const { subscriptions } = connection;
  if (frame.type === 'ping') return send(connection, { type: 'pong' });
  if (frame.type === 'leave_hang') return rooms.exit(connection, frame.hangId);
  if (frame.type === 'unfollow_home') return void subscriptions.delete(HOME);
  if (frame.type === 'unfollow_hang') return void subscriptions.delete(frame.hangId);
  const viewer = admit(await hub.reread(connection), 'member');

  switch (frame.type) {
    case 'watch_airport': {
      const { airportIata } = frame;
      connection.claimedAirport =
        airportIata && (await claimAirport(context, viewer.id, airportIata));
      return hub.runSubscriptions(connection, viewer);
    }
    case 'follow_home':
      connection.claimedAirport = await claimAirport(context, viewer.id, frame.airportIata);
      subscriptions.set(HOME, followHome(context, frame));
      return hub.runSubscriptions(connection, viewer);
    case 'follow_hang': {
      const { followedHangs } = limits.socket;
      const others = [...subscriptions.keys()].filter((key) => ![HOME, frame.hangId].includes(key));
      if (others.length >= followedHangs) {
        throw new Failure('too_often', {
          message: `A socket may follow ${followedHangs} hangs at once.`,
        });
      }
      subscriptions.set(frame.hangId, followHang(context, frame));
      return hub.runSubscriptions(connection, viewer);
    }
    case 'join_hang': {
      const { hangId } = frame;
      const { threads } = limits.socket;
      if (connection.threads.size >= threads && !connection.threads.has(hangId)) {
        throw new Failure('too_often', {
          message: `A socket may follow ${threads} threads at once.`,
        });
      }
      const end = await threadEndFor(context.db, hangId, viewer.id);
      if (!isOpen(connection)) return;
      const lastSeq = rooms.enter(connection, hangId, end);
      return send(connection, { type: 'subscribed', hangId, lastSeq });
    }
    case 'message': {
      const { hangId, body, clientId } = frame;
      const id = newIdFor(context.keys, viewer.id, `message ${hangId}`, clientId);
      const message = await postMessage(context, viewer, { id, hangId, body });
      if (clientId) send(connection, { type: 'sent', clientId, message });
    }
  }
}

/** So that a client can tell which of its frames was refused, even a malformed one. */
function subjectOf(json: unknown): { hangId?: string; clientId?: string; followId?: number } {
  const { hangId, clientId, followId } = (json ?? {}) as Record<string, unknown>;
  const echo = (value: unknown): string | undefined =>
    typeof value === 'string' ? value.slice(0, 200) : undefined;
  return {
    hangId: echo(hangId),
    clientId: echo(clientId),
    followId: z.int().safeParse(followId).data,
  };
}

export async function receiveFrame(hub: Hub, connection: Connection, text: string): Promise<void> {
  const { rates, log } = hub.context;
  try {
    await rates.spend('socketFrames', connection.viewer.id);
  } catch {
    return connection.socket.close(closeCodes.too_often);
  }
  let json: unknown;
  try {
    json = readJson(text);
    await act(hub, connection, parseInput(clientFrameSchema, json, 'frame'));
  } catch (error) {
    send(connection, { type: 'error', error: toFailure(error, log).detail, ...subjectOf(json) });
  }
}
