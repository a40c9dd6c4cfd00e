// `npm test [-- STEP…]`: every check, or the named ones. A failure doesn't stop the later steps.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { fail, installDependencies, mobile, run, withTools } from './lib/run.js';
import { requireSystemPackages } from './lib/system-packages.js';

/** Each step's commands: the words, then options. */
const steps = {
  build: [['node scripts/build.js']],
  format: [['prettier --check .']],
  lint: [['eslint --max-warnings 0 .']],
  types: [
    // Generates the routes' types, without which any link passes.
    ['expo customize tsconfig.json', { cwd: mobile, env: { EXPO_OFFLINE: '1' } }],
    ['tsc --noEmit -p .'],
    ['tsc --noEmit -p apps/mobile'],
  ],
  unused: [['knip']],
  server: [['vitest run --project !installs']],
  // One worker, since several would each compile the whole app.
  app: [['jest --maxWorkers 1', { cwd: mobile }]],
  browser: [['node scripts/build.js'], ['playwright test --config e2e/playwright.config.ts']],
  installs: [['vitest run --project installs']],
};
const systemPackages = {
  server: ['postgresql', 'openssl'],
  browser: ['postgresql', 'chromium-headless-shell'],
};
const LOW_PRIORITY = 10;

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
if (!asked.every((name) => name in steps)) fail(`The steps are: ${Object.keys(steps).join(', ')}`);
installDependencies();
requireSystemPackages(asked.flatMap((name) => systemPackages[name] ?? []));

const results = [];
const heldOutput = [];

/** With a `priority` it runs beside other steps, so its output is held until the end. */
async function runStep(name, priority) {
  const isBeside = priority !== undefined;
  const lines = [];
  const print = isBeside ? (line) => lines.push(line) : console.log;
  print(`\n== ${name} ==`);
  const started = Date.now();
  let passed = true;
  for (const [words, options] of steps[name]) {
    const [command, ...args] = words.split(' ');
    const stdio = isBeside ? ['ignore', 'pipe', 'pipe'] : 'inherit';
    const child = spawn(command, args, { ...withTools(options), stdio });
    if (isBeside) setPriority(child.pid, Math.max(priority, getPriority()));
    const streams = isBeside ? [child.stdout, child.stderr] : [];
    const [[exitCode], ...output] = await Promise.all([once(child, 'exit'), ...streams.map(text)]);
    output.filter(Boolean).forEach((printed) => print(printed));
    passed &&= exitCode === 0;
  }
  heldOutput.push(...lines);
  results.push({ name, passed, seconds: Math.round((Date.now() - started) / 1000) });
}

async function runInOrder(names, priority) {
  for (const name of names) await runStep(name, priority);
}

/** The server's and browser's tests run on the real clock. The other steps take what they leave idle. */
async function runEveryStep() {
  // Once and first, since steps on both sides would build it.
  run('node', ['scripts/build.js', 'server']);
  const built = runStep('build', 0);
  await Promise.all([
    Promise.all([runStep('server'), built]).then(() => runStep('browser')),
    built.then(() => runStep('installs', LOW_PRIORITY)),
    built.then(() => runInOrder(['format', 'lint', 'types', 'unused'], LOW_PRIORITY)),
    runStep('app', LOW_PRIORITY),
  ]);
}

await (process.argv.length > 2 ? runInOrder(asked) : runEveryStep());
console.log(heldOutput.join('\n'));
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
if (!results.every(({ passed }) => passed)) {
  console.error('A step FAILED: see above.');
  process.exitCode = 1;
}
