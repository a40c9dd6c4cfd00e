import type { Database, OpenOptions } from './database';

export type DatabaseLocation = { dataDir: string } | { databaseUrl: string };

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
