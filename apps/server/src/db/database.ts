import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';

/** The database or a transaction on it. Inside a transaction, only its own handle may be used. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Carries short texts between the server processes that share a database. */
export interface Channel {
  /** Reaches every listener, this process's included. At most 7,900 bytes. */
  send(payload: string): Promise<void>;
  /** `onResume` runs after a lost connection is back, since payloads were missed meanwhile. */
  listen(onPayload: (payload: string) => void, onResume: () => void): Promise<void>;
}

/** What the server needs from either engine. */
export interface Database {
  db: Db;
  /** Plain SQL, for libraries that bring their own. */
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[]; rowCount: number }>;
  /** Null on the embedded engine, which only one process can open. */
  channel: Channel | null;
  /** Infinity where this process can't see the disk, as with PostgreSQL. */
  freeDiskBytes(): number;
  close(): Promise<void>;
}

export interface OpenOptions {
  migrationsDir: string;
  log: Logger;
  /** Stops migrating at this schema version; 0 leaves the database as it is. */
  upTo?: number;
}
