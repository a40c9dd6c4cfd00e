import type { Logger } from 'pino';
import type { Database } from './database';

export type DatabaseLocation = { dataDir: string } | { databaseUrl: string };

export interface OpenOptions {
  migrationsDir: string;
  log: Logger;
  /** Stops migrating at this schema version; 0 leaves the database as it is. */
  upTo?: number;
}

/** Opens the database and migrates it. What it throws is one line that an operator can act on. */
export async function openDatabase(
  location: DatabaseLocation,
  options: OpenOptions,
): Promise<Database> {
  // Each engine is loaded only when it is used, which shortens the start.
  return 'databaseUrl' in location
    ? (await import('./postgres')).openPostgres(location.databaseUrl, options)
    : (await import('./embedded')).openEmbedded(location.dataDir, options);
}
