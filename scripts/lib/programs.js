// Finds the programs that the tests need from the system.
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

export function onPath(name) {
  return process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);
}

/** The folder with `initdb` and `postgres`. Debian and Homebrew keep it off the PATH. */
export function postgresFolder() {
  const initdb = onPath('initdb');
  if (initdb) return dirname(realpathSync(initdb));
  return ['/usr/lib/postgresql', '/opt/homebrew/opt', '/usr/local/opt']
    .filter(existsSync)
    .flatMap((parent) => readdirSync(parent).map((name) => join(parent, name, 'bin')))
    .filter((folder) => existsSync(join(folder, 'initdb')))
    .sort()
    .at(-1);
}

/** CHROMIUM names the browser where it is somewhere else. */
export function chromiumPath() {
  return [
    process.env.CHROMIUM,
    // The shell has no windows or toolbars to set up, so it runs the tests several times as fast.
    ...['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].map(onPath),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find((path) => path && existsSync(path));
}
