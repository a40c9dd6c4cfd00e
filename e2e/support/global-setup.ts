import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCommand } from './command';

/** Creating a database takes seconds and copying one doesn't, so an empty one is made once. */
export default async function makeEmptyDatabase() {
  const root = await mkdtemp(join(tmpdir(), 'crew-meetup-e2e-'));
  process.env.E2E_ROOT = root;
  const server = await startCommand('serve', {
    DATA_DIR: join(root, 'empty'),
    // Required, and never called here.
    SMTP_URL: 'smtp://127.0.0.1:2525',
  });
  await server.stop();
  return () => rm(root, { recursive: true, force: true });
}
