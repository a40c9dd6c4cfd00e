// npm runs this to make a package (`npm pack`, or an install from a git URL), which needs dist/.
// It also runs it after an install in the checkout itself, which doesn't.
import { realpathSync } from 'node:fs';
import { root } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const packing = ['pack', 'publish'].includes(command) || realpathSync(project ?? root) !== root;
if (packing) await import('./build.js');
