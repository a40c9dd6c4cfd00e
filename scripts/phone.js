// `npm run phone`: the demo on the local network, and Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { mobile, root, run, withTools } from './lib/run.js';

run('node', ['scripts/build.js', 'server', 'demo-web']);

const children = [];
function stopAll(exitCode) {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill();
}
function supervise(child) {
  children.push(child);
  return child.once('exit', (code) => stopAll(code ?? 0));
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));

const demo = supervise(
  spawn(process.execPath, ['dist/cli.js', 'demo', '--lan'], {
    cwd: root,
    stdio: ['ignore', 'pipe', 'inherit'],
  }),
);

createInterface(demo.stdout).on('line', (line) => {
  console.log(line);
  const address = /running at (http:\S+)/.exec(line)?.[1];
  if (!address) return;
  const env = { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? address, WITH_DEMO: '1' };
  supervise(
    spawn('expo', ['start', '--lan', ...process.argv.slice(2)], withTools({ cwd: mobile, env })),
  );
});
