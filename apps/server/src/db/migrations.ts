import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type { Db, OpenOptions } from './database';
import { rowsOf } from './rows';

/** A schema version is the time stamp of a migration. These are this release's, oldest first. */
export function knownVersions(migrationsFolder: string): number[] {
  return readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis);
}

/** The last migration that the database has had, or 0. */
export async function schemaVersionOf(db: Db): Promise<number> {
  const journal = await rowsOf(
    db,
    sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.length === 0) return 0;
  const [last] = await rowsOf<{ version: number | null }>(
    db,
    sql`select max(created_at) as version from drizzle.__drizzle_migrations`,
  );
  return last?.version ?? 0;
}

/** Applies what is due in one transaction. The caller keeps other processes out meanwhile. */
export async function migrate(
  db: Db,
  { migrationsDir: migrationsFolder, upTo = Infinity }: OpenOptions,
): Promise<void> {
  const version = await schemaVersionOf(db);
  // Drizzle would open such a database, and this release would then misread it.
  if (version !== 0 && !knownVersions(migrationsFolder).includes(version)) {
    throw new Error(
      'The database is from a newer release, and was left as it is. Upgrade crew-meetup.',
    );
  }
  const due = readMigrationFiles({ migrationsFolder }).filter(
    ({ folderMillis }) => folderMillis > version && folderMillis <= upTo,
  );
  if (due.length > 0)
    await new PgDialect().migrate(due, db._.session as PgSession, { migrationsFolder });
}
