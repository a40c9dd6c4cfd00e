import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../../../package.json';
import { secretFor } from '../../src/commands/secret';
import { buildServer } from '../../src/server';
import { migrationsDir, openAt, runSql } from '../support/locations';
import { onceRestored, readFleeting, readLasting } from './support/community';
import { createBlankSiteOn, SECRET, STAFF } from './support/site';

const oldData = join(import.meta.dirname, '../old-data');
const releases = readdirSync(oldData).filter((name) => /^\d/.test(name));

/** Migrates and serves with the clock stopped at `at`, so that nothing has expired since. */
async function serveAt(at, { location }) {
  const database = await openAt(location);
  const server = await buildServer({
    database,
    clock: () => new Date(at),
    secret: await secretFor(database.db, { SECRET, DATA_DIR: '' }),
    staff: STAFF,
    senders: { email: null, phone: null },
    log: pino({ level: 'silent' }),
  });
  onTestFinished(() => server.close().then(database.close));

  const applied = await database.query('select hash from drizzle.__drizzle_migrations order by id');
  expect(applied.rows, 'A released migration was edited. Add a new one instead.').toEqual(
    readMigrationFiles({ migrationsFolder: migrationsDir }).map(({ hash }) => ({ hash })),
  );
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

test('this release has been recorded', () => {
  expect(releases, 'Run: npm run record-old-data').toContain(manifest.version);
});

describe.each(releases.flatMap((release) => ['embedded', 'postgres'].map((on) => [release, on])))(
  'release %s, on %s',
  (release, engine) => {
    const file = (name) => join(oldData, release, name);
    const { at, community, lasting, fleeting } = JSON.parse(readFileSync(file('answers.json')));
    // It stored a deleted account's suspension, but didn't list it.
    if (release === '0.1.0')
      lasting['staff: listSuspensions'].items.unshift({ deleted: true, displayName: null });

    test('its database opens and reads back', async () => {
      const site = await createBlankSiteOn(engine);
      const { dataDir, databaseUrl } = site.location;
      if (dataDir) {
        const input = brotliDecompressSync(readFileSync(file('embedded.tar.br')));
        execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
      } else {
        await runSql(databaseUrl, readFileSync(file('postgres.sql'), 'utf8'));
      }
      const server = await serveAt(at, site);
      expect(await readLasting(server, community)).toMatchObject(lasting);
      expect(await readFleeting(server, community)).toMatchObject(fleeting);
    });

    test('its backup restores and reads back', async () => {
      const site = await createBlankSiteOn(engine);
      const restored = await site.run(['restore', file('backup.gz')], { SECRET });
      expect(restored).toMatchObject({ code: 0, stderr: '' });
      expect(await readLasting(await serveAt(at, site), community)).toMatchObject(
        onceRestored(lasting),
      );
    });
  },
);
