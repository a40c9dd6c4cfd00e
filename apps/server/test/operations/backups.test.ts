import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { AIRPORT } from './support/client';
import { expectRefusal } from './support/command';
import { clientOf, createCommunity, onceRestored, readLasting } from './support/community';
import { createBlankSiteOn, createSite, createSiteOn, SECRET } from './support/site';
import { createWorkload, NAMES } from './support/workload';

const succeeded = { code: 0, stderr: '' };

async function backUp(site) {
  const file = join(site.folder, 'crew.backup');
  expect(await site.run(['backup', file])).toMatchObject(succeeded);
  return file;
}

/** A stopped site with a community in it, and its backup. */
async function backedUpSite(engine) {
  const site = await createSiteOn(engine);
  const server = await site.serve({ SECRET });
  const community = await createCommunity(site, server);
  const answers = await readLasting(server, community);
  await server.stop();
  return { site, community, answers, file: await backUp(site) };
}

test.each([
  ['embedded', 'postgres'],
  ['postgres', 'embedded'],
])('a backup of %s restores into %s, all but photos and presence', async (from, to) => {
  const { community, answers, file } = await backedUpSite(from);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(String(gunzipSync(readFileSync(file)))).not.toMatch(
    /"(photos|photo_salts|presence|sealed)"/,
  );

  const site = await createBlankSiteOn(to);
  expect(await site.run(['restore', file], { SECRET })).toMatchObject(succeeded);
  await expect(site.sql('delete from staff_log')).rejects.toThrow('append-only');
  await expect(site.sql(`update posts set author_id = id`)).rejects.toThrow('foreign key');
  const server = await site.serve({ SECRET });
  expect(await readLasting(server, community)).toEqual(onceRestored(answers));
  const [ada, bea, staff, pending] = ['ada', 'bea', 'staff', 'pending'].map((name) =>
    clientOf(server, community, name),
  );
  expect(answers['ada: getMe'].visible).toBe(true);
  await bea.must('reportPresence', { body: { airportIata: AIRPORT } });
  expect((await ada.must('getHome')).crew).toEqual([]);
  const barred = await site.signIn(server, community.barredEmail);
  expect((await barred.must('getMe')).status).toBe('suspended');

  await expect
    .poll(() => pending.must('getMe'))
    .toMatchObject({ status: 'unverified', verification: { state: 'expired' } });
  expect(await pending.allPages('listNotices')).toMatchObject([{ kind: 'verification_expired' }]);
  expect((await staff.must('listQueue')).total).toBe(0);
  await pending.apply('Gwen');
  await staff.decide(pending, { state: 'approved' });
  expect(await pending.allPages('listNotices')).toMatchObject([{ kind: 'verification_approved' }]);
  // Newest first, which holds only if the numbering went on from where it was.
  const { items } = await staff.must('listHistory', { query: { only: 'decisions' } });
  expect(items[0].verificationId).toBe(pending.submissionId);
});

test('a restore sends none of the notices that were waiting to go out', async () => {
  const source = await createSiteOn('postgres');
  const server = await source.serve();
  await source.enrol(server, ['Ada']);
  await server.stop();
  await source.sql('update notices set send_at = now()');

  const site = await createSiteOn('postgres');
  expect(await site.run(['restore', await backUp(source)])).toMatchObject(succeeded);
  expect(await site.sql('select kind, send_at from notices')).toEqual([
    { kind: 'verification_approved', send_at: null },
  ]);
});

test('a backup of PostgreSQL during writes is of one instant', async () => {
  const source = await createSiteOn('postgres');
  const server = await source.serve();
  const workload = await createWorkload((await source.enrol(server, NAMES)).members);
  let file;
  await workload.writeUntil(20, async () => {
    file = await backUp(source).finally(() => server.stop('SIGKILL'));
  });

  const site = await createSiteOn('postgres');
  expect(await site.run(['restore', file])).toMatchObject(succeeded);
  const [{ count }] = await site.sql(
    `select count(*)::int from hang_members where standing = 'seated'`,
  );
  expect([1, 2, 3, 4]).toContain(count);
  expect(await site.sql('select from comments')).not.toEqual([]);
});

test('restore refuses a bad file, another secret or a database in use, and changes nothing', async () => {
  const { site: source, file } = await backedUpSite('postgres');
  expectRefusal(await source.run(['restore', file]), 'This database is not empty');

  const site = await createSiteOn('postgres');
  const bytes = readFileSync(file);
  const text = String(gunzipSync(bytes));
  const checksumAt = bytes.length - 8;
  const badFiles = [
    ['', 'cut short'],
    [text, 'it is not gzipped'],
    [gzipSync('-- PostgreSQL database dump\n'), 'line 1 is malformed'],
    [bytes.subarray(0, -4), 'cut short'],
    [bytes.with(checksumAt, ~bytes[checksumAt]), 'corrupt'],
    [gzipSync(text.replace('{"end":true}\n', '')), 'its end is missing'],
    [gzipSync(text + text), 'is malformed'],
    [gzipSync(text.replace('"version":1', '"version":2')), 'from a newer release'],
    [gzipSync(text.replace('"schemaVersion":', '"schemaVersion":9')), 'from a newer release'],
  ];
  for (const [content, message] of badFiles) {
    writeFileSync(join(site.folder, 'bad'), content);
    expectRefusal(await site.run(['restore', 'bad']), message);
  }
  expectRefusal(await site.run(['restore', 'missing']), "Can't read missing (ENOENT)");
  const otherSecret = { SECRET: `${SECRET}!` };
  expectRefusal(await site.run(['restore', file], otherSecret), 'pass --new-secret');
  expect(await site.sql('select from users')).toEqual([]);

  expect(await site.run(['restore', file, '--new-secret'], otherSecret)).toMatchObject(succeeded);
  const ada = await site.signIn(await site.serve(otherSecret), 'ada@crew.example');
  expect((await ada.must('getMe')).status).toBe('verified');
});

test('backup says why it can’t, and leaves no file behind', async () => {
  const unused = await createSite();
  expectRefusal(await unused.run(['backup', 'crew.backup']), 'There is no database in');
  expect(existsSync(join(unused.folder, 'data'))).toBe(false);

  const site = await createSiteOn('embedded');
  expectRefusal(await site.run(['backup', 'nowhere/crew.backup']), "Can't write nowhere/");
  await site.serve();
  expectRefusal(await site.run(['backup', 'crew.backup']), 'in use by another crew-meetup');
  expect(readdirSync(site.folder)).toEqual([]);
});
