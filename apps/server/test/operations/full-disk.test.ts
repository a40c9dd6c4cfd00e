import { expect, test } from 'vitest';
import { openAt } from '../support/locations';
import { photoForm } from './support/client';
import { expectRefusal } from './support/command';
import { bytesUnder, MB } from './support/files.js';
import { createSiteOnSmallDisk } from './support/small-disk';

const STORAGE_FULL = { status: 503, body: { error: { code: 'storage_full' } } };

test('1,000 photos that fall due together are purged on a disk that is 81% full', async () => {
  const site = await createSiteOnSmallDisk();
  const database = await openAt(site);
  await database.query(`insert into users (identifier, created_at) values ('a@b.example', now())`);
  for (let submission = 0; submission < 500; submission++) {
    await database.query(`
      with submission as (
        insert into verifications (user_id, state, profile, submitted_at)
        select id, 'rejected', '{"firstName": "Ada"}', now() from users returning id)
      insert into photos (verification_id, kind, sealed, fingerprint, delete_at)
      select id, unnest('{selfie,badge}'::text[]), repeat(id::text, 8000)::bytea, '', now()
      from submission`);
  }
  await database.close();
  const before = bytesUnder(site.dataDir);
  expect(before).toBeGreaterThan(300 * MB);
  site.leaveFree((before * 19) / 81);

  // It sweeps as it starts.
  const { code, stdout } = await (await site.serve()).stop();
  expect(stdout).not.toMatch(/"level":"(error|fatal)"/);
  expect(code).toBe(0);
  const reopened = await openAt(site);
  expect((await reopened.query('select from photos').finally(reopened.close)).rows).toEqual([]);
});

test('as the disk fills, uploads are refused first, then /health fails with the writes', async () => {
  const site = await createSiteOnSmallDisk();
  const server = await site.serve();
  const [ada] = (await site.enrol(server, ['Ada'])).members;
  const [bea] = await site.admitApplicants(server, ['Bea']);
  const post = { body: { type: 'tip', title: 'Lockers', body: 'Level 2' } };

  site.leaveFree(100 * MB);
  const form = photoForm(Buffer.alloc(MB), Buffer.alloc(MB));
  expect(await bea.ask('submitPhotos', { form })).toMatchObject(STORAGE_FULL);
  await ada.must('setVisibility', { body: { visible: false } });
  await ada.must('getHealth');

  site.leaveFree(-MB);
  expect(await ada.ask('createPost', post)).toMatchObject(STORAGE_FULL);
  await expect.poll(() => ada.ask('getHealth')).toMatchObject(STORAGE_FULL);
  expect(server.printed.stdout).toMatch(/nearly full, so photos are refused.*disk is full/s);

  site.leaveFree(1000 * MB);
  await expect.poll(() => ada.ask('getHealth')).toMatchObject({ status: 200 });
  await ada.must('createPost', post);
  await bea.apply('Bea');
});

test('a start that a full disk stops names it, and loses nothing', async () => {
  const site = await createSiteOnSmallDisk();
  const server = await site.serve();
  const [ada] = (await site.enrol(server, ['Ada'])).members;
  await server.stop('SIGKILL');

  site.leaveFree(-MB);
  const refusal = /The disk that holds .+ is full\. Free 64 MB/;
  expectRefusal(await site.run(['serve']), refusal);
  expectRefusal(await site.run(['backup', 'crew.backup']), refusal);
  expectRefusal(await site.run(['serve'], { DATA_DIR: `${site.dataDir}-new` }), refusal);

  site.leaveFree(64 * MB);
  expect(await ada.on(await site.serve()).must('getMe')).toMatchObject({ status: 'verified' });
});
