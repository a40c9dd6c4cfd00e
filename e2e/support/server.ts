import { randomUUID } from 'node:crypto';
import { runSql, urlOfDatabase } from '../../apps/server/test/support/locations';
import { startCommand } from './command';
import { startInbox } from './inbox';

export const STAFF_EMAILS = ['staff@example.com', 'second-staff@example.com'];
export const SECRET = 'a secret that only these tests use';
export const SUPPORT_EMAIL = 'help@example.com';

/** `crew-meetup serve` on an empty database, or the demo on its own data. */
export async function startServer(command: 'serve' | 'demo', overrides: Record<string, string>) {
  const postgres = process.env.E2E_POSTGRES!;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = urlOfDatabase(postgres, name);
  await runSql(postgres, `create database ${name} template migrated`);
  const inbox = await startInbox();
  const settings = {
    DATABASE_URL: databaseUrl,
    SECRET,
    SUPPORT_EMAIL,
    STAFF: STAFF_EMAILS.join(','),
    ...inbox.settings,
    ...overrides,
  };
  let running = await startCommand(command, settings);
  const { url } = running;

  const stop = () => running.stop();
  /** Again on the same port and data. */
  async function start() {
    running = await startCommand(command, { ...settings, PORT: new URL(url).port });
  }
  return {
    url,
    inbox,
    /** For what only time would bring about. */
    sql: (text: string) => runSql(databaseUrl, text),
    nextCode: inbox.nextCode,
    log: () => running.log(),
    stop,
    start,
    restart: () => stop().then(start),
    async dispose() {
      await running.stop('SIGKILL');
      inbox.close();
      await runSql(postgres, `drop database ${name} with (force)`);
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
