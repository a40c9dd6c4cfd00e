// `npm test [-- STEP…]`: every check, or the named ones. A failure doesn't stop the later steps.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromiumPath } from './lib/programs.js';
import { fail, installDependencies, mobile, root, run, succeeds } from './lib/run.js';
import { requireSystemPackages } from './lib/system-packages.js';

const steps = {
  format: () => succeeds('prettier', ['--check', '.']),
  lint: () => succeeds('eslint', ['--max-warnings', '0', '.']),
  types: () =>
    // Generates the routes' types, without which any link passes.
    succeeds('expo', ['customize', 'tsconfig.json'], { cwd: mobile, env: { EXPO_OFFLINE: '1' } }) &&
    ['.', 'apps/mobile']
      .map((project) => succeeds('tsc', ['--noEmit', '-p', project]))
      .every(Boolean),
  unused: () => succeeds('knip', []),
  server: () => succeeds('vitest', ['run', '--project', '!installs']),
  app: () => succeeds('jest', [], { cwd: mobile }),
  browser: () =>
    succeeds('node', ['scripts/build.js']) &&
    succeeds('playwright', ['test', '--config', 'e2e/playwright.config.ts'], {
      env: { CHROMIUM: chromiumPath() },
    }),
  installs: () => succeeds('vitest', ['run', '--project', 'installs']),
};
const systemPackages = {
  server: ['postgresql', 'openssl'],
  browser: ['postgresql', 'chromium-headless-shell'],
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
if (!asked.every((name) => name in steps)) fail(`The steps are: ${Object.keys(steps).join(', ')}`);
installDependencies();
requireSystemPackages(asked.flatMap((name) => systemPackages[name] ?? []));

function runSteps(names) {
  const results = names.map((name) => {
    console.log(`\n== ${name} ==`);
    const started = Date.now();
    const passed = steps[name]();
    return { name, passed, seconds: Math.round((Date.now() - started) / 1000) };
  });
  console.log();
  for (const { name, passed, seconds } of results) {
    console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  }
  return results.every(({ passed }) => passed);
}

/** The steps that use one core or wait for the network run beside the rest, and print after them. */
async function runEveryStep() {
  const beside = ['format', 'lint', 'types', 'unused', 'installs'];
  // Once and first, since steps on both sides would build it.
  run('node', ['scripts/build.js']);
  const log = join(root, 'dist/.test.log');
  const output = openSync(log, 'w');
  const child = spawn(process.execPath, [import.meta.filename, ...beside], {
    stdio: ['ignore', output, output],
  });
  const passed = runSteps(asked.filter((name) => !beside.includes(name)));
  const [exitCode] = await once(child, 'exit');
  console.log(readFileSync(log, 'utf8'));
  return passed && exitCode === 0;
}

const passed = process.argv.length > 2 ? runSteps(asked) : await runEveryStep();
if (!passed) console.error('A step FAILED: see above.');
process.exitCode = passed ? 0 : 1;
