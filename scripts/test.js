// `npm test [-- STEP…]`: every check, or the named ones. A failure doesn't stop the later steps.
import { chromiumPath } from './lib/programs.js';
import { fail, installDependencies, mobile, succeeds } from './lib/run.js';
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
const systemPackages = { server: 'postgresql', browser: ['postgresql', 'chromium-headless-shell'] };

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
if (!asked.every((name) => name in steps)) fail(`The steps are: ${Object.keys(steps).join(', ')}`);
installDependencies();
requireSystemPackages(asked.flatMap((name) => systemPackages[name] ?? []));

const results = asked.map((name) => {
  console.log(`\n== ${name} ==`);
  const started = Date.now();
  const passed = steps[name]();
  return { name, passed, seconds: Math.round((Date.now() - started) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
