import pg from 'pg';
import type { Database, OpenOptions } from './database';
import { drizzleOn, queriesOn } from './driver';
import { migrate } from './migrations';
import { postgresChannel } from './postgres-channel';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 10_000;
/** Requests that wait for a stalled transaction would otherwise take every connection. */
const LOCK_TIMEOUT_MS = 2_000;
/** Frees the locks of a process that froze. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5_000;

/** On a connection of its own, since a migration, or the wait for another's, may take long. */
async function migrateOnce(config: pg.ClientConfig, options: OpenOptions): Promise<void> {
  const client = new pg.Client(config);
  client.on('error', () => undefined); // The query under way fails with the same error.
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      const where = `${client.host}:${client.port}`;
      throw new Error(
        `Can't open PostgreSQL at ${where} (${error.message || error.code}). Check DATABASE_URL.`,
      );
    });
    const encoding = (await client.query('show server_encoding')).rows[0].server_encoding as string;
    if (encoding !== 'UTF8')
      throw new Error(`The database's encoding is ${encoding}, but must be UTF8.`);
    await client.query(`select pg_advisory_lock(hashtext('crew-meetup migrations'))`);
    await migrate(drizzleOn(client), options);
  } finally {
    await client.end();
  }
}

export async function openPostgres(databaseUrl: string, options: OpenOptions): Promise<Database> {
  const { log } = options;
  const connection: pg.ClientConfig = {
    connectionString: databaseUrl,
    application_name: 'crew-meetup',
    options: '-c random_page_cost=1.1 -c jit=off -c timezone=UTC -c datestyle=ISO',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  await migrateOnce(connection, options);

  const bounded: pg.ClientConfig = {
    ...connection,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client's own clock, for a server that has stopped answering.
    query_timeout: STATEMENT_TIMEOUT_MS + 1_000,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
  const pool = new pg.Pool({ ...bounded, max: POOL_SIZE, idleTimeoutMillis: 60_000 });
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  // The pool doesn't listen to a connection that is lent out, whose error would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));

  const channel = postgresChannel(pool, bounded, log);
  let closed: Promise<void> | undefined;

  return {
    ...queriesOn(pool),
    channel,
    freeDiskBytes: () => Infinity,
    close: () => (closed ??= channel.close().then(() => pool.end())),
  };
}
