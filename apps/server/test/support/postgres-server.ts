import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { postgresFolder } from '../../../../scripts/lib/programs.js';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away PostgreSQL on loopback. `url` is that of its maintenance database. */
export async function startPostgres(overrides: string[] = []) {
  const programs = postgresFolder();
  if (!programs) throw new Error('PostgreSQL is not installed. `npm test` says how to get it.');
  const folder = mkdtempSync(join(tmpdir(), 'crew-meetup-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  await promisify(execFile)(
    join(programs, 'initdb'),
    ['--pgdata=.', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );

  let port;
  let server;
  // No test cuts the power, so the system's cache is as good as the disk.
  const settings = [
    'fsync=off',
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...overrides,
  ];
  const launch = () =>
    new Promise<void>((resolve, reject) => {
      const args = ['-D', folder, '-p', `${port}`, ...settings.flatMap((one) => ['-c', one])];
      server = spawn(join(programs, 'postgres'), args, {
        ...options,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      let output = '';
      server.stderr.on('data', (chunk) => {
        output = (output + chunk).slice(-4000);
        if (String(chunk).includes('ready to accept connections')) resolve();
      });
      server.once('close', () => reject(new Error(`PostgreSQL stopped:\n${output}`)));
    });
  /** SIGQUIT skips the checkpoint, so the next start has to recover as after a crash. */
  const halt = async () => {
    if (server.kill('SIGQUIT')) await once(server, 'close');
  };

  // Another program can take the port between the choice and the start.
  for (let triesLeft = 3; ; triesLeft--) {
    port = await freePort();
    try {
      await launch();
      break;
    } catch (error) {
      if (triesLeft === 0) throw error;
    }
  }

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: halt,
    restart: launch,
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
