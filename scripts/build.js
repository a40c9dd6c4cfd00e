// Usage: node scripts/build.js [server] [web] [demo-web]. Builds the named parts of dist/ that are stale.
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { fail, installDependencies, mobile, root, run, toStderr } from './lib/run.js';

const dist = join(root, 'dist');
const remove = (path) => rmSync(path, { recursive: true, force: true });
const NOT_SOURCE = /^(node_modules|dist|test|android|ios|expo-env\.d\.ts|\.expo)$/;

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

async function buildIfStale(output, inputs, build, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const input of ['package-lock.json', 'scripts/build.js', ...inputs]) {
    for (const file of filesUnder(join(root, input))) {
      hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
    }
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(dist, `.${output}.inputs`);
  const built = existsSync(join(dist, output)) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.error(`Building dist/${output}…`);
  mkdirSync(dist, { recursive: true });
  remove(stamp);
  await build(join(dist, output));
  writeFileSync(stamp, fingerprint);
}

async function bundleServer() {
  const { build } = await import('tsdown');
  await build({
    config: false,
    cwd: root,
    entry: 'apps/server/src/cli.ts',
    clean: ['dist/*.js', 'dist/migrations'],
    // These come as hundreds of small files, which took half of every start to load.
    deps: {
      alwaysBundle: /^(drizzle-orm|es-toolkit|libphonenumber-js|validator|zod|zod-openapi)(\/|$)/,
      onlyBundle: false,
    },
    fixedExtension: false,
    dts: false,
    logLevel: 'error',
  });
  cpSync(join(root, 'apps/server/migrations'), join(dist, 'migrations'), {
    recursive: true,
    filter: (path) => !path.endsWith('_snapshot.json'),
  });
}

/** Loading this takes the demo a fraction of the time that creating a database would. */
async function dumpBlankDatabase(file) {
  const { PGlite } = await import('@electric-sql/pglite');
  const database = await PGlite.create();
  await writeFile(file, (await database.dumpDataDir('gzip')).stream());
  await database.close();
}

async function exportWeb(folder, settings) {
  const draft = join(mobile, 'dist/web');
  const env = { EXPO_OFFLINE: '1', NODE_ENV: 'production', ...settings };
  const expo = { ...toStderr, cwd: mobile, env };
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], expo);
  const compressible = readdirSync(draft, { recursive: true }).filter((name) =>
    /\.(html|js|css|json|svg|ttf|ico)$/.test(name),
  );
  await Promise.all(
    compressible.map(async (name) => {
      const file = join(draft, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
  remove(folder);
  renameSync(draft, folder);
}

function buildWeb(output, settings) {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const build = (folder) => exportWeb(folder, settings);
  return buildIfStale(output, ['packages/shared', 'apps/mobile'], build, inlined.sort().join());
}

const parts = {
  async server() {
    await buildIfStale('cli.js', ['package.json', 'packages/shared', 'apps/server'], bundleServer);
    await buildIfStale('blank-database.tgz', [], dumpBlankDatabase);
  },
  web: () => buildWeb('web', { WITH_DEMO: '' }),
  'demo-web': () => buildWeb('demo-web', { WITH_DEMO: '1' }),
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(parts);
if (!asked.every((name) => name in parts)) fail(`The parts are: ${Object.keys(parts).join(', ')}`);
installDependencies();
for (const name of asked) await parts[name]();
