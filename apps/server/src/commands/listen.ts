import type { Server } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Database } from '../db/database';

/** Under the 30 s after which most supervisors kill a process. */
const DRAIN_TIMEOUT_MS = 25_000;
/** After a restart every open app connects at once. Linux allows this many by default. */
const LISTEN_BACKLOG = 4096;

export const urlOf = (host: string, port: number): string =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/**
 * A closing server waits for connections that a client merely keeps: those that browsers open ahead
 * of need, and those whose request ends during the drain. Returns the function that closes them.
 */
function trackSpareConnections(http: Server): () => void {
  const open = new Set<Socket>();
  http.on('connection', (socket) => open.add(socket.once('close', () => open.delete(socket))));
  return () => {
    http.keepAliveTimeout = 1;
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  };
}

/** Listens until SIGTERM or SIGINT, then lets requests finish and exits. Returns the real port. */
export async function listenUntilStopped(
  server: FastifyInstance,
  { host, port, database, log }: { host: string; port: number; database: Database; log: Logger },
): Promise<number> {
  await server.ready();
  const dropSpareConnections = trackSpareConnections(server.server);
  const options = { host, port, backlog: LISTEN_BACKLOG };
  await server.listen(options).catch(async ({ code }: NodeJS.ErrnoException) => {
    await server.close();
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT.`
        : `Can't listen on ${urlOf(host, port)} (${code}). Check HOST and PORT.`,
    );
  });

  const crash = (err: unknown): never => {
    log.fatal({ err }, 'Stopping after an unexpected error');
    process.exit(1);
  };
  // Node's own report would print the parameters of a failed query.
  process.on('uncaughtException', crash);

  async function stop(): Promise<void> {
    log.info('Stopping');
    setTimeout(() => crash(new Error('Requests did not finish in time')), DRAIN_TIMEOUT_MS).unref();
    dropSpareConnections();
    await server.close();
    await database.close();
    log.info('Stopped');
  }
  // Ctrl-C under npm arrives twice, so a repeat must not cut the drain short.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0), crash)));
  }
  return (server.server.address() as AddressInfo).port;
}
