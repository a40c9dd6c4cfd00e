// `npm start`: installs and builds what is missing, then becomes the demo, so signals reach it.
import { run } from './lib/run.js';

run('node', ['scripts/build.js', 'server', 'demo-web']);
process.argv.splice(2, 0, 'demo');
await import('../dist/cli.js');
