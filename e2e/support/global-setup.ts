import { runSql, urlOfDatabase } from '../../apps/server/test/support/locations';
import { startPostgres } from '../../apps/server/test/support/postgres-server';
import { startCommand } from './command';
import { SECRET } from './server';

/** One PostgreSQL for the whole run, with a migrated database that each test copies. */
export default async function makeEmptyDatabase() {
  const postgres = await startPostgres();
  process.env.E2E_POSTGRES = postgres.url;
  try {
    await runSql(postgres.url, 'create database migrated');
    const server = await startCommand('serve', {
      DATABASE_URL: urlOfDatabase(postgres.url, 'migrated'),
      SECRET,
      // Required, and never called here.
      SMTP_URL: 'smtp://127.0.0.1:2525',
    });
    await server.stop();
  } catch (error) {
    await postgres.stop();
    throw error;
  }
  return postgres.stop;
}
