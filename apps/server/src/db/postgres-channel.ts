import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Channel } from './database';

const NAME = 'crew_meetup';
const RETRY_MS = 500;
const PING_INTERVAL_MS = 10_000;

/** LISTEN and NOTIFY. Each listener has a connection of its own, which it replaces when lost. */
export function postgresChannel(
  pool: pg.Pool,
  config: pg.ClientConfig,
  log: Logger,
): Channel & { close(): Promise<void> } {
  const closing = new AbortController();
  const { signal } = closing;
  const listeners: Promise<void>[] = [];

  async function subscribe(onPayload: (payload: string) => void): Promise<pg.Client> {
    const client = new pg.Client(config);
    client.on('error', () => undefined); // The next ping or the end event reports it.
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${NAME}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** A listener only reads, so without pings it would never notice a server that went silent. */
  async function holdUntilLost(client: pg.Client): Promise<void> {
    const pings = setInterval(() => {
      client.query('select 1').catch(() => client.end());
    }, PING_INTERVAL_MS);
    await once(client, 'end', { signal }).catch(() => undefined);
    clearInterval(pings);
    await client.end();
  }

  async function keepListening(
    first: pg.Client,
    onPayload: (payload: string) => void,
    onResume: () => void,
  ): Promise<void> {
    await holdUntilLost(first);
    if (!signal.aborted) log.warn('Lost the connection that listens for events');
    while (!signal.aborted) {
      const client = await sleep(RETRY_MS, onPayload, { signal })
        .then(subscribe)
        .catch(() => null);
      if (!client) continue;
      log.info('Listening for events again');
      onResume();
      return keepListening(client, onPayload, onResume);
    }
  }

  return {
    async send(payload) {
      await pool.query({
        name: 'notify',
        text: `select pg_notify('${NAME}', $1)`,
        values: [payload],
      });
    },
    async listen(onPayload, onResume) {
      listeners.push(keepListening(await subscribe(onPayload), onPayload, onResume));
    },
    async close() {
      closing.abort();
      await Promise.all(listeners);
    },
  };
}
