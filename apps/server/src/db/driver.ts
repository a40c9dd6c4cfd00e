// Both engines are reached through node-postgres.
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database } from './database';

// So that count(*) is a number. No stored integer comes near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const drizzleOn = (client: pg.Pool | pg.Client | pg.PoolClient): NodePgDatabase =>
  drizzle({ client, casing: 'snake_case' });

/**
 * Drizzle's own transaction on a pool keeps the connection for good if BEGIN fails, and returns it
 * to the pool, still inside the transaction, if ROLLBACK times out.
 */
function transactionsOn(pool: pg.Pool): NodePgDatabase['transaction'] {
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (run, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzleOn(client);
    handles.set(client, handle);
    let began = false;
    try {
      return await handle.transaction((tx) => {
        began = true;
        return run(tx);
      }, config);
    } finally {
      const reusable = began && client.getTransactionStatus() === 'I';
      client.release(!reusable);
    }
  };
}

export function queriesOn(pool: pg.Pool): Pick<Database, 'db' | 'query'> {
  const db = drizzleOn(pool);
  db.transaction = transactionsOn(pool);
  return {
    db,
    async query(text, values) {
      const { rows, rowCount } = await pool.query(text, values);
      return { rows, rowCount: rowCount ?? 0 };
    },
  };
}
