import { execFileSync } from 'node:child_process';
import { root } from '../../../../scripts/lib/run.js';

/** These tests run the built command, as an operator would. */
export default function setUp() {
  execFileSync(process.execPath, ['scripts/build.js', 'server'], { cwd: root, stdio: 'inherit' });
}
