import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { createUpkeep } from '../../src/db/upkeep';
import { createTestDatabase } from '../support/database';
import { migrationsDir, openAt, runSql, temporaryFolder } from '../support/locations';

async function freshDatabase(engine) {
  const store = await createTestDatabase(engine);
  onTestFinished(store.drop);
  const database = await store.open();
  await database.query('create table marks (n int)');
  return { ...store, database };
}

describe.each(['embedded', 'postgres'])('%s', (engine) => {
  test('counts are numbers, and a failed transaction leaves nothing', async () => {
    const { database } = await freshDatabase(engine);
    expect(await database.query('insert into marks values ($1), (2)', [1])).toEqual({
      rows: [],
      rowCount: 2,
    });
    const failing = database.db.transaction(async (tx) => {
      await tx.execute(sql`insert into marks values (3)`);
      throw new Error('changed my mind');
    });
    await expect(failing).rejects.toThrow('changed my mind');
    expect(await database.query('select count(*) from marks')).toEqual({
      rows: [{ count: 2 }],
      rowCount: 1,
    });
    expect((await database.query('show random_page_cost')).rows).toEqual([
      { random_page_cost: '1.1' },
    ]);
  });

  test('an upgrade applies all its migrations or none', async () => {
    const { database, location } = await freshDatabase(engine);
    await database.query('insert into marks values (1)');
    await database.close();

    const later = temporaryFolder();
    onTestFinished(() => fs.rmSync(later, { recursive: true }));
    fs.cpSync(migrationsDir, later, { recursive: true });
    const journalFile = join(later, 'meta/_journal.json');
    const journal = JSON.parse(fs.readFileSync(journalFile));
    journal.entries.push({ tag: 'first', when: 4e12 }, { tag: 'second', when: 5e12 });
    fs.writeFileSync(journalFile, JSON.stringify(journal));
    fs.writeFileSync(join(later, 'first.sql'), 'update marks set n = n + 10');
    const upgradeWith = (second) => {
      fs.writeFileSync(join(later, 'second.sql'), second);
      return openDatabase(location, { migrationsDir: later, log: pino({ level: 'silent' }) });
    };

    await expect(upgradeWith('select 1 / 0')).rejects.toThrow();
    await (await openAt(location)).close();
    const upgraded = await upgradeWith('update marks set n = n * 2');
    const { rows } = await upgraded.query('select n from marks').finally(upgraded.close);
    expect(rows).toEqual([{ n: 22 }]);
  });
});

describe('embedded', () => {
  test('every commit calls fsync before it is confirmed', async () => {
    const { database } = await freshDatabase('embedded');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());
    for (let n = 0; n < 5; n++) {
      fsync.mockClear();
      await database.query('insert into marks values ($1)', [n]);
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockClear();
    await database.query('select * from marks');
    expect(fsync).not.toHaveBeenCalled();
  });

  test('a folder opens once at a time', async () => {
    const { database, open } = await freshDatabase('embedded');
    await expect(open()).rejects.toThrow('in use by another crew-meetup');
    await database.close();
    expect((await (await open()).query('select * from marks')).rows).toEqual([]);
  });

  test('root is kept out of a folder that the service owns', async () => {
    const { location, open, drop } = await createTestDatabase('embedded');
    onTestFinished(drop);
    if (process.getuid() === 0) fs.chownSync(join(location.dataDir, 'lock'), 1, 1);
    const getuid = vi.spyOn(process, 'getuid').mockReturnValue(0);
    onTestFinished(() => getuid.mockRestore());
    await expect(open()).rejects.toThrow('Run this as that user');
  });

  test('other work gets a turn between queued queries', async () => {
    const { database } = await freshDatabase('embedded');
    let finished = 0;
    const queries = Array.from({ length: 20 }, () =>
      database.query('select 1').then(() => finished++),
    );
    await queries[0];
    await new Promise(setImmediate);
    expect(finished).toBeLessThan(5);
    await Promise.all(queries);
  });

  test('upkeep gives back the space of deleted rows', async () => {
    const { database } = await freshDatabase('embedded');
    const size = async () =>
      (await database.query(`select pg_relation_size('marks') as bytes`)).rows[0].bytes;
    await database.query('insert into marks select generate_series(1, 10000)');
    await database.query('delete from marks');
    expect(await size()).toBeGreaterThan(100_000);
    await createUpkeep(database, pino()).reclaimSpace();
    expect(await size()).toBe(0);
  });

  test('a first start that was cut short is done again', async () => {
    const dataDir = temporaryFolder();
    onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
    fs.mkdirSync(join(dataDir, 'database.new'));
    fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), '1');
    await (await openAt({ dataDir })).close();
    expect(fs.readdirSync(dataDir)).toEqual(['database', 'lock']);
  });
});

describe('postgres', () => {
  const cutConnections = ({ databaseUrl }) =>
    runSql(
      databaseUrl,
      `select pg_terminate_backend(pid, 60000) from pg_stat_activity
       where datname = current_database() and application_name = 'crew-meetup'`,
    );

  test('connections lost inside transactions fail those only, and never drain the pool', async () => {
    const { database, location } = await freshDatabase('postgres');
    for (let round = 0; round < 12; round++) {
      const cutOff = database.db.transaction(async (tx) => {
        await tx.execute(sql`insert into marks values (1)`);
        await cutConnections(location);
      });
      await expect(cutOff).rejects.toThrow();
    }
    expect((await database.query('select * from marks')).rows).toEqual([]);
  });

  test('a listener that lost its connection says so, and listens again', async () => {
    const { database, location, open } = await freshDatabase('postgres');
    const heard = [];
    await database.channel.listen(
      (payload) => heard.push(payload),
      () => heard.push('resumed'),
    );
    await database.channel.send('own');
    await expect.poll(() => heard).toEqual(['own']);
    await cutConnections(location);
    await expect.poll(() => heard).toEqual(['own', 'resumed']);
    await (await open()).channel.send("another's");
    await expect.poll(() => heard).toEqual(['own', 'resumed', "another's"]);
  });
});
