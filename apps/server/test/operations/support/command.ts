import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from 'vitest';
import { root } from '../../../../../scripts/lib/run.js';

const builtCommand = [
  process.execPath,
  `--import=${new URL('../../support/no-fsync.js', import.meta.url)}`,
  // Optimising PGlite's code would double the work of a process that lives for seconds.
  '--liftoff-only',
  join(root, 'dist/cli.js'),
];

/** Runs crew-meetup with these settings and none from the tests' own environment. */
export function launch(args, settings, { command, cwd }: { command?: string; cwd: string }) {
  const [program, ...before] = command ? [command] : builtCommand;
  const child = spawn(program, [...before, ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const exited = once(child, 'close').then(([code]) => ({ code, ...printed }));

  return {
    printed,
    exited,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
    /** The address that it prints once it listens. */
    listening: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const url = /running at (http:[^\s"]+)[\s"]/.exec(printed.stdout)?.[1];
          if (url) resolve(url);
        });
        exited.then((result) => reject(new Error(`It exited: ${JSON.stringify(result)}`)), reject);
      }),
  };
}

export function expectRefusal({ code, stderr }, message: string | RegExp) {
  expect(stderr).toMatch(message);
  expect(stderr).toMatch(/^crew-meetup: .+\n$/);
  expect(code).toBe(1);
}
