import { closeCodes } from '@crew-meetup/shared';
import { throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import type { Context } from '../features/context';
import { viewAirport } from '../features/home/airport-view';
import { presentOrClaimedAirport } from '../features/presence/whereabouts';
import { isMember, type Member, type Viewer } from '../features/viewer';
import { HOME, isOpen, send, type Connection } from './connection';
import { Groups } from './groups';
import { refetchHints } from './refetch-hints';
import { Rooms } from './rooms';

const SPREAD_MS_PER_SOCKET = 10;
const LONGEST_SPREAD_MS = 30_000;

/** This process's open sockets, by whose they are and what they listen to. */
export class Hub {
  readonly all = new Set<Connection>();
  readonly staff = new Set<Connection>();
  readonly byUser = new Groups<Connection>();
  readonly rooms: Rooms;
  /** While the database is away, every socket fails in every round. */
  readonly #warn = throttle(
    (err: unknown) => this.context.log.warn({ err }, 'Sockets were not brought up to date'),
    1_000,
    { edges: ['leading'] },
  );

  constructor(readonly context: Context) {
    this.rooms = new Rooms(context);
  }

  /** Over how long the apps should spread their requests, when all have to fetch everything again. */
  get spreadMs(): number {
    return Math.min(this.all.size * SPREAD_MS_PER_SOCKET, LONGEST_SPREAD_MS);
  }

  add(socket: WebSocket, viewer: Viewer): Connection {
    const connection: Connection = {
      socket,
      viewer,
      claimedAirport: null,
      subscriptions: new Map([[HOME, refetchHints()]]),
      threads: new Set(),
      answeredPing: true,
      inTurn: pLimit(1),
    };
    this.all.add(connection);
    this.byUser.add(viewer.id, connection);
    if (viewer.isStaff) this.staff.add(connection);
    // Now, since later changes are measured from what the member could see on connecting.
    void this.enqueue(connection, () => this.update(connection));
    return connection;
  }

  remove(connection: Connection): void {
    this.all.delete(connection);
    this.staff.delete(connection);
    this.byUser.delete(connection.viewer.id, connection);
    for (const hangId of connection.threads) this.rooms.exit(connection, hangId);
  }

  enqueue(connection: Connection, task: () => unknown): Promise<unknown> {
    return connection.inTurn(task).catch(this.#warn);
  }

  refresh(connection: Connection): Promise<unknown> {
    return this.enqueue(connection, () => this.reread(connection));
  }

  /** The account as it stands now. Closes the socket of one that may no longer have it. */
  async reread(connection: Connection): Promise<Viewer | null> {
    if (!isOpen(connection)) return null;
    const viewer = await this.context.viewers.load(connection.viewer.tokenHash);
    if (!viewer || viewer.suspended) {
      connection.socket.close(viewer ? closeCodes.suspended : closeCodes.no_session);
      return null;
    }
    connection.viewer = viewer;
    return viewer;
  }

  async update(connection: Connection): Promise<void> {
    const viewer = await this.reread(connection);
    if (viewer && isMember(viewer)) await this.runSubscriptions(connection, viewer);
  }

  /** `viewer` must have been read just now. */
  async runSubscriptions(connection: Connection, viewer: Member): Promise<void> {
    const iata = presentOrClaimedAirport(viewer, connection.claimedAirport);
    const airport = iata ? await viewAirport(this.context, viewer, iata) : null;
    for (const subscription of connection.subscriptions.values()) {
      for (const frame of await subscription(viewer, airport)) send(connection, frame);
    }
  }
}
