import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crew-meetup/shared';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { postgresFolder } from '../../../../scripts/lib/programs.js';
import { root } from '../../../../scripts/lib/run.js';
import { createSenders } from '../../src/adapters/senders';
import { createUpkeep } from '../../src/db/upkeep';
import { sweep } from '../../src/jobs/sweep';
import { buildServer } from '../../src/server';
import { createTestDatabase } from '../support/database';
import { runSql } from '../support/locations';
import { startPostgres } from '../support/postgres-server';
import { AIRPORT } from './support/client';
import { clientOf, createCommunity } from './support/community';
import { bytesUnder, foundUnder, MB } from './support/files.js';
import { createSite, emailOf, SECRET, STAFF } from './support/site';

/** With a clock and a timer for upkeep that only the test moves. */
async function openEmbedded() {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  const store = await createTestDatabase('embedded');
  onTestFinished(() => store.drop().finally(() => vi.useRealTimers()));
  return { database: await store.open(), dataDir: store.location.dataDir };
}

const wait = (ms) => vi.setSystemTime(Date.now() + ms);

/** As a presence row stores it: the member's id, the code's length, the code. */
const airportOf = ({ id }) =>
  Buffer.concat([Buffer.from(`${id.replaceAll('-', '')}09`, 'hex'), Buffer.from(AIRPORT)]);

test('a year of upkeep leaves the files no larger, and an idle day writes nothing', async () => {
  const { database, dataDir } = await openEmbedded();
  const log = { error: vi.fn() };
  const upkeep = createUpkeep(database, log);
  const logPosition = async () => (await database.query('select pg_current_wal_insert_lsn()')).rows;
  async function passDays(days) {
    for (let round = 0; round < days * 2; round++) {
      wait(12 * HOUR_MS);
      await upkeep.runRound();
    }
  }

  const sizes = [];
  for (let month = 0; month < 12; month += 2) {
    await database.query('delete from users');
    await database.query(`insert into users (identifier, created_at)
      select gen_random_uuid() || '@crew.example', now() from generate_series(1, 2000)`);
    await passDays(2);
    // An erasure starts a new log file, which sets off one more vacuum. This one queues behind it.
    await upkeep.reclaimSpace();
    const settled = await logPosition();
    await passDays(59);
    expect(await logPosition()).toEqual(settled);
    sizes.push(bytesUnder(dataDir));
  }
  expect(Math.max(...sizes.slice(1)) - sizes[1]).toBeLessThan(MB / 4);
  expect(log.error).not.toHaveBeenCalled();
});

test('an erasure that would fill the disk says so, and is tried again', async () => {
  const { database, dataDir } = await openEmbedded();
  const traces = [emailOf('Ada')];
  await database.query(
    `insert into users (identifier, created_at) values ('a', now()), ($1, now())`,
    traces,
  );
  await database.query('delete from users where identifier = $1', traces);
  const [log, freeDiskBytes] = [{ error: vi.fn() }, vi.fn(() => 0)];
  const upkeep = createUpkeep({ ...database, freeDiskBytes }, log);
  await upkeep.runRound();
  expect(log.error.mock.lastCall[0].err.message).toMatch(/disk is too full to erase.*users/);
  expect(foundUnder(dataDir, traces)).toEqual(traces);

  freeDiskBytes.mockReturnValue(100 * MB);
  await upkeep.runRound();
  expect(foundUnder(dataDir, traces)).toEqual([]);
});

test('within a day, nothing that was deleted from any table is in DATA_DIR', async () => {
  const { database, dataDir } = await openEmbedded();
  const site = await createSite();
  const service = await buildServer({
    database,
    clock: () => new Date(),
    secret: SECRET,
    staff: STAFF,
    senders: createSenders({ smtpUrl: site.postOffice.smtpUrl }),
    log: pino({ level: 'silent' }),
  });
  onTestFinished(() => service.close());
  const server = { url: await service.listen({ host: '127.0.0.1', port: 0 }) };
  const community = await createCommunity(site, server);
  const [bea, cleo] = ['bea', 'cleo'].map((name) => clientOf(server, community, name));
  const column = async (text) => (await database.query(text)).rows.flatMap(Object.values);
  const tables = await column(`select tablename from pg_tables where schemaname = 'public'`);

  async function expectErased(traces) {
    expect(foundUnder(dataDir, traces)).toEqual(traces);
    wait(DAY_MS - 5 * MINUTE_MS);
    await sweep(service.context);
    vi.advanceTimersByTime(5 * MINUTE_MS);
    await expect.poll(() => foundUnder(dataDir, traces), { interval: 2_000 }).toEqual([]);
  }

  const texts = new Set<string>();
  for (const table of tables.filter((name) => name !== 'photos')) {
    const values = await column(
      `select jsonb_path_query(to_jsonb(t), 'strict $.** ? (@.type() == "string")') from ${table} t`,
    );
    // Not times and ids, which are stored in binary, nor what chance could spell.
    for (const text of values) if (!/^(.{0,5}$|[\da-f]{4,8}-)/.test(text)) texts.add(text);
  }
  // A photo's kind is also in `photos`, which is not rewritten.
  texts.delete('selfie');
  await database.query('analyze');

  const me = await bea.must('getMe');
  await bea.must('setVisibility', { body: { visible: false } });
  await cleo.must('deleteAccount', { body: { confirm: 'DELETE' } });
  await expectErased([airportOf(me), emailOf('Cleo')]);

  const salts = await column('select uuid_send(salt) from photo_salts');
  wait(31 * DAY_MS);
  await sweep(service.context);
  expect(salts).not.toEqual([]);
  await expectErased(salts);

  const inBlankDatabase = foundUnder(inject('embeddedTemplate'), [...texts]);
  const remaining = foundUnder(dataDir, [...texts]).filter((one) => !inBlankDatabase.includes(one));
  expect(remaining).toEqual(expect.arrayContaining([emailOf('Ada'), 'Flat whites', 'Level 2']));
  const deletes = tables.map((table) => `delete from ${table};`).join('');
  await database.query(
    `do $$ begin set local session_replication_role = replica; ${deletes} end $$`,
  );
  await expectErased(remaining);
  expect(foundUnder(dataDir, [...texts])).toEqual(inBlankDatabase);
});

test('the manual’s daily statements do the same for PostgreSQL, while it serves', async () => {
  const postgres = await startPostgres(['wal_recycle=off']);
  onTestFinished(postgres.stop);
  const site = await createSite({ DATABASE_URL: postgres.url, SECRET });
  const [ada, bea] = (await site.enrol(await site.serve(), ['Ada', 'Bea', 'Cleo'])).members;
  await runSql(postgres.url, 'analyze');
  await ada.must('setVisibility', { body: { visible: false } });
  await bea.must('deleteAccount', { body: { confirm: 'DELETE' } });
  const [{ data_directory: folder }] = await runSql(postgres.url, 'show data_directory');
  const traces = [airportOf(ada), emailOf('Bea')];
  expect(foundUnder(folder, traces)).toEqual(traces);

  const [, input] = /```sql\n(.*?)```/s.exec(readFileSync(join(root, 'docs/operating.md'), 'utf8'));
  const psql = join(postgresFolder(), 'psql');
  execFileSync(psql, ['--no-psqlrc', '--set=ON_ERROR_STOP=1', postgres.url], { input });
  expect(foundUnder(folder, traces)).toEqual([]);
  expect((await ada.must('getHome')).crewCount).toBe(1);
});
