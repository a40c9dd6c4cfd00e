import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../../../../scripts/lib/run.js';
import { Client } from '../operations/support/client';
import { createSite } from '../operations/support/site';
import { temporaryFolder } from '../support/locations';

/** A user's shell: without what `npm test` and Vitest add, but with npm's own registry settings. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(NODE_ENV|VITEST.*|GIT_.*|INIT_CWD|npm_(package|lifecycle|command|config_local).*)$/.test(
        name,
      ),
  ),
);
const run = (cwd, command, ...args) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 });

const sources = {
  async 'the npm pack tarball'(folder) {
    await run(root, 'npm', 'pack', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]);
  },
  /** A repository of the files as they are now, committed or not. */
  async 'a git URL'(folder) {
    const repository = join(folder, 'crew-meetup.git');
    const author = [
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@crew.example',
      '-c',
      'commit.gpgsign=false',
    ];
    const git = (...args) =>
      run(root, 'git', '--git-dir', repository, '--work-tree', root, ...author, ...args);
    await run(folder, 'git', 'init', '--bare', repository);
    await git('add', '--all');
    await git('commit', '--message', 'Snapshot');
    return `git+${pathToFileURL(repository)}`;
  },
};

test.each(Object.keys(sources))('%s installs a whole crew-meetup, without Expo', async (name) => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const source = await sources[name](folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--prefer-offline', source);

  const installed = Object.keys(
    JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8')).packages,
  );
  expect(installed).toContain('node_modules/fastify');
  expect(installed.filter((path) => /\b(expo|react|metro|bugsnag)\b/.test(path))).toEqual([]);

  const site = await createSite({ command: join(folder, 'node_modules/.bin/crew-meetup') });
  expect((await site.run(['--help'])).stdout).toContain('serve');

  const demo = await site.start(['demo']);
  const { user } = await new Client(demo).must('enterDemo', { body: { persona: 'member' } });
  expect(user.status).toBe('verified');

  const server = await site.serve();
  const [ada, bea] = (await site.enrol(server, ['Ada', 'Bea'])).members;
  expect(await bea.must('joinHang', { params: { id: (await ada.host(2)).id } })).toMatchObject({
    state: 'full',
  });

  const page = await (await fetch(server.url)).text();
  const script = await fetch(server.url + /<script src="(\/app\/[^"]+)"/.exec(page)[1], {
    headers: { 'accept-encoding': 'br' },
  });
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.headers.get('content-encoding')).toBe('br');
});

test('npm run bench gets as far as choosing a benchmark', async () => {
  await expect(run(root, 'npm', 'run', 'bench', '--', 'no-such-name')).rejects.toMatchObject({
    stderr: expect.stringContaining('The benchmarks are: hub, home'),
  });
});
