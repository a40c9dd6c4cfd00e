import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { startCommand } from './command';
import { startInbox } from './inbox';

export const STAFF_EMAILS = ['staff@example.com', 'second-staff@example.com'];

/** `crew-meetup serve` on an empty database, or the demo on its own data. */
export async function startServer(command: 'serve' | 'demo', overrides: Record<string, string>) {
  const root = process.env.E2E_ROOT!;
  const dataDir = await mkdtemp(join(root, 'data-'));
  if (command === 'serve') await cp(join(root, 'empty'), dataDir, { recursive: true });
  const inbox = await startInbox();
  const settings = {
    DATA_DIR: dataDir,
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
    nextCode: inbox.nextCode,
    log: () => running.log(),
    stop,
    start,
    restart: () => stop().then(start),
    async dispose() {
      await running.stop('SIGKILL');
      inbox.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
