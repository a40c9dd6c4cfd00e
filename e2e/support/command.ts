import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** Runs the built command on a free port, with none of this shell's settings. */
export async function startCommand(command: 'serve' | 'demo', settings: Record<string, string>) {
  const child = spawn(process.execPath, [CLI, command], {
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', BILLING: 'local', ...settings },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output);
        if (address) resolve(address[0]);
      });
    }
    exited.then(() => reject(new Error(`crew-meetup ${command} stopped:\n${output}`)), reject);
  });
  return {
    url,
    log: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
