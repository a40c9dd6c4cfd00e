// `npm run record-old-data`: keeps what this release stores, for later releases to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../../../package.json';
import { postgresFolder } from '../../../../scripts/lib/programs.js';
import { loadSnapshot, readSnapshot } from '../../src/db/snapshot';
import {
  clientOf,
  createCommunity,
  readFleeting,
  readLasting,
} from '../operations/support/community';
import { createSite, SECRET, STAFF } from '../operations/support/site';
import { createTestDatabase } from '../support/database';
import { openAt } from '../support/locations';

const folder = join(import.meta.dirname, manifest.version);
const keep = (name, content) => writeFileSync(join(folder, name), content);
const outputOf = (program, ...args) => execFileSync(program, args, { maxBuffer: 2 ** 28 });

/** The same rows in PostgreSQL, as SQL that needs no psql to load. */
async function dumpAsPostgres(dataDir) {
  const store = await createTestDatabase('postgres');
  onTestFinished(store.drop);
  const [from, to] = [await openAt({ dataDir }), await store.open()];
  await from.db.transaction((source) =>
    to.db.transaction((target) => loadSnapshot(target, readSnapshot(source, []))),
  );
  await from.close();

  const { rows } = await to.query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of rows) {
    const { rowCount } = await to.query(`select from ${tablename}`);
    expect(rowCount, `createCommunity must put rows in ${tablename}`).toBeGreaterThan(0);
  }
  const options = ['--inserts', '--no-owner', '--no-privileges', store.location.databaseUrl];
  const dump = String(outputOf(join(postgresFolder(), 'pg_dump'), ...options));
  return dump.replace(/^(--$|-- |\\(un)?restrict |SET transaction_timeout).*\n+/gm, '');
}

test(`records ${manifest.version}`, async () => {
  const site = await createSite({ SECRET });
  const server = await site.serve();
  const community = await createCommunity(site, server);
  // The email to staff leaves a row too, and takes up to a minute.
  const report = { targetType: 'post', targetId: community.post.params.id, reason: 'unsafe' };
  await clientOf(server, community, 'ada').must('createReport', { body: report });
  await expect
    .poll(
      () =>
        site.postOffice.received.some(({ to, text }) => to === STAFF[0] && /unsafe/i.test(text)),
      { timeout: 120_000 },
    )
    .toBe(true);
  const record = {
    at: new Date(),
    community,
    lasting: await readLasting(server, community),
    fleeting: await readFleeting(server, community),
  };
  await server.stop();

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  keep('answers.json', `${JSON.stringify(record, null, 2)}\n`);
  const dataDir = join(site.folder, 'data');
  // The widest window finds what the folder's three catalogues share.
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  keep('embedded.tar.br', brotliCompressSync(outputOf('tar', '-cC', dataDir, '.'), { params }));
  expect(await site.run(['backup', join(folder, 'backup.gz')])).toMatchObject({ code: 0 });
  keep('postgres.sql', await dumpAsPostgres(dataDir));
});
