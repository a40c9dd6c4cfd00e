import { closeCodes } from '@crew-meetup/shared';
import type { WebSocket } from 'ws';
import { isMember, type Viewer } from '../features/viewer';
import type { Context } from '../features/context';
import { presentOrClaimedAirport } from '../features/presence/whereabouts';
import { isOpen, type Connection } from './connection';
import { Groups } from './groups';
import { Rooms } from './rooms';

/** This process's open sockets, by whose they are and what they listen to. */
export class Hub {
  readonly all = new Set<Connection>();
  readonly staff = new Set<Connection>();
  readonly byUser = new Groups<Connection>();
  readonly byAirport = new Groups<Connection>();
  readonly rooms: Rooms;

  constructor(readonly context: Context) {
    this.rooms = new Rooms(context);
  }

  add(socket: WebSocket, viewer: Viewer): Connection {
    const connection: Connection = {
      socket,
      viewer,
      claimedAirport: null,
      airportIata: null,
      threads: new Set(),
      answeredPing: true,
      work: Promise.resolve(),
    };
    this.all.add(connection);
    this.byUser.add(viewer.id, connection);
    if (viewer.isStaff) this.staff.add(connection);
    // Again, since an event may have passed between the handshake's read and now.
    void this.refresh(connection);
    return connection;
  }

  remove(connection: Connection): void {
    this.all.delete(connection);
    this.staff.delete(connection);
    this.byUser.delete(connection.viewer.id, connection);
    this.#listenAt(connection, null);
    for (const hangId of connection.threads) this.rooms.exit(connection, hangId);
  }

  /** Runs after the connection's earlier work, so that a stale read never lands on a newer one. */
  enqueue(connection: Connection, task: () => Promise<void>): Promise<void> {
    connection.work = connection.work
      .then(task)
      .catch((err: unknown) =>
        this.context.log.warn({ err }, 'A socket was not brought up to date'),
      );
    return connection.work;
  }

  refresh(connection: Connection): Promise<void> {
    return this.enqueue(connection, async () => {
      if (isOpen(connection)) await this.reread(connection);
    });
  }

  /** The account as it stands now. Closes the socket of one that may no longer have it. */
  async reread(connection: Connection): Promise<Viewer | null> {
    const viewer = await this.context.viewers.load(connection.viewer.tokenHash);
    if (!viewer || viewer.suspended) {
      connection.socket.close(viewer ? closeCodes.suspended : closeCodes.no_session);
      return null;
    }
    connection.viewer = viewer;
    this.locate(connection);
    return viewer;
  }

  locate(connection: Connection): void {
    const { viewer, claimedAirport } = connection;
    const listens = isOpen(connection) && isMember(viewer);
    this.#listenAt(connection, listens ? presentOrClaimedAirport(viewer, claimedAirport) : null);
  }

  #listenAt(connection: Connection, airportIata: string | null): void {
    if (connection.airportIata) this.byAirport.delete(connection.airportIata, connection);
    connection.airportIata = airportIata;
    if (airportIata) this.byAirport.add(airportIata, connection);
  }
}
