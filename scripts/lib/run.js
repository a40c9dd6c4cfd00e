// These scripts start before anything is installed, so they import Node's own modules only.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');
export const mobile = join(root, 'apps/mobile');

/** Spawn options under which the project's tools are on the PATH. */
export const withTools = ({ cwd = root, env } = {}) => ({
  cwd,
  stdio: 'inherit',
  shell: process.platform === 'win32',
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
    ...env,
  },
});

export function succeeds(command, args, options) {
  const { status, error } = spawnSync(command, args, { ...withTools(options), ...options?.spawn });
  if (error) console.error(error.message);
  return status === 0;
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export function run(command, args, options) {
  if (!succeeds(command, args, options)) fail(`Failed: ${command} ${args.join(' ')}`);
}

/** Installs the locked dependencies, unless they are there and the lock file hasn't changed since. */
export function installDependencies() {
  const installed = join(root, 'node_modules/.package-lock.json');
  const whole = existsSync(installed) && existsSync(join(root, 'node_modules/tsdown'));
  if (whole && statSync(installed).mtimeMs >= statSync(join(root, 'package-lock.json')).mtimeMs)
    return;
  console.error('Installing dependencies…');
  // The flags undo what an outer `npm install --global` or `npm pack --dry-run` hands down.
  const flags = [
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--no-global',
    '--no-dry-run',
    '--no-json',
  ];
  run(
    'npm',
    [...(whole ? ['install', '--no-save'] : ['ci']), ...flags, '--prefix', root],
    toStderr,
  );
}

/** Leaves stdout to the command that asked for the build, such as `npm pack --json`. */
export const toStderr = { spawn: { stdio: ['ignore', 2, 2] } };
