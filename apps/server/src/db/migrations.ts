import { readMigrationFiles } from 'drizzle-orm/migrator';

type Query = (text: string) => Promise<{ rows: unknown[] }>;

/** The time stamps of the migrations that a database has had, oldest first. */
export async function appliedMigrations(query: Query): Promise<number[]> {
  const journal = await query(
    `select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.rows.length === 0) return [];
  const { rows } = await query('select created_at from drizzle.__drizzle_migrations order by 1');
  return (rows as { created_at: number }[]).map((row) => row.created_at);
}

/** Drizzle would open a database from a later release, and this code would then misread it. */
export async function refuseNewerDatabase(query: Query, migrationsFolder: string): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis);
  if ((await appliedMigrations(query)).some((stamp) => !known.includes(stamp))) {
    throw new Error(
      'The database is from a newer release, and was left as it is. Upgrade crew-meetup.',
    );
  }
}
