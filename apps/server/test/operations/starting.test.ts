import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { startPostgres } from '../support/postgres-server';
import { Client } from './support/client';
import { expectRefusal } from './support/command';
import { createSite, createSiteOn, SECRET } from './support/site';

test('--help names every command and setting', async () => {
  const { code, stdout } = await (await createSite()).run(['--help']);
  expect(code).toBe(0);
  const names =
    'demo serve backup restore HOST PORT DATA_DIR DATABASE_URL SECRET STAFF SMTP_URL MAIL_FROM SMS_GATEWAY_URL BILLING TRUST_PROXY TEXTS_PER_DAY SUPPORT_EMAIL PUBLIC_URL OLDEST_APP';
  for (const name of names.split(' ')) expect(stdout).toContain(name);
});

describe('serve stops with one clear line', () => {
  test.each([
    [{ BILLING: '' }, /BILLING must be set to "local".*without payment/],
    [{ BILLING: 'stripe', PORT: '70000' }, /PORT must be a number.*BILLING must/],
    [{ SMTP_URL: '', SMS_GATEWAY_URL: ' ' }, /Set SMTP_URL or SMS_GATEWAY_URL/],
    [{ SMTP_URL: 'user:hunter2@127.0.0.1' }, /SMTP_URL must be a URL/],
    [{ SMTP_URL: 'smtp://user:hunter2@mail.example' }, /another machine, set MAIL_FROM/],
    [{ SMTP_URL: 'smtp://user:hunter2%@127.0.0.1' }, /SMTP_URL has a malformed password/],
    [{ SMTP_URL: 'smtp://user:12#hunter2@127.0.0.1' }, /^[^.]*SMTP_URL has a malformed password/],
    [{ SMS_GATEWAY_URL: 'http://user:hunter2/@127.0.0.1' }, /SMS_GATEWAY_URL has a malformed/],
    [
      { SMS_GATEWAY_URL: 'http://user:hunter2@sms.example' },
      /SMS_GATEWAY_URL must start with https/,
    ],
    [{ TEXTS_PER_DAY: 'lots', OLDEST_APP: '2' }, /TEXTS_PER_DAY must be a whole.*OLDEST_APP must/],
    [{ MAIL_FROM: 'Crew Meetup' }, /MAIL_FROM must hold an email address/],
    [{ DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/crew', SECRET }, /DATABASE_URL must be a URL/],
    [{ SECRET: 'hunter2' }, /SECRET must have 32 characters/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must list addresses/],
    [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY must list addresses/],
  ])('for %o, before it writes anything', async (changes, message) => {
    const site = await createSite();
    const result = await site.run(['serve'], changes);
    expectRefusal(result, message);
    expect(result.stderr).not.toContain('hunter2');
    expect(readdirSync(site.folder)).toEqual([]);
  });

  test('for a bad STAFF entry, a missing secret, or a database that is not there', async () => {
    const site = await createSiteOn('postgres');
    expectRefusal(await site.run(['serve'], { STAFF: 'the boss' }), /STAFF/);
    expectRefusal(await site.run(['serve'], { SECRET: '' }), /set SECRET/);
    const DATABASE_URL = `${site.settings.DATABASE_URL}_typo`;
    expectRefusal(
      await site.run(['serve'], { DATABASE_URL }),
      /does not exist.*Check DATABASE_URL/,
    );
  });

  test('for a database server that is down', async () => {
    const postgres = await startPostgres();
    await postgres.stop();
    const site = await createSite({ DATABASE_URL: postgres.url.replace('@', ':hunter2@'), SECRET });
    const result = await site.run(['serve']);
    expectRefusal(result, /Can't open PostgreSQL at 127\.0\.0\.1:\d+/);
    expect(result.stderr).not.toContain('hunter2');
  });

  test('for a busy port, or a secret that the other servers lack', async () => {
    const site = await createSiteOn('postgres');
    const { port } = new URL((await site.serve()).url);
    expectRefusal(await site.run(['serve'], { PORT: port }), `Port ${port} is already in use`);
    expectRefusal(
      await site.run(['serve'], { SECRET: `${SECRET}!` }),
      /set up with another secret/,
    );
  });

  test('for a data folder that is in use, is a file, or has lost its secret', async () => {
    const site = await createSiteOn('embedded');
    const secretFile = join(site.settings.DATA_DIR, 'secret');
    const server = await site.serve();
    expectRefusal(await site.run(['serve']), /in use by another crew-meetup/);
    expectRefusal(
      await site.run(['serve'], { DATA_DIR: secretFile }),
      /Can't write.*Check DATA_DIR/,
    );
    await server.stop();
    rmSync(secretFile);
    expectRefusal(await site.run(['serve']), /set up with another secret/);
  });

  test.each(['embedded', 'postgres'])(
    'for a newer database on %s, which it leaves alone',
    async (engine) => {
      const site = await createSiteOn(engine);
      await site.sql(
        `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 4e12)`,
      );
      expectRefusal(await site.run(['serve']), /from a newer release/);
      expect(await site.sql('select * from secret_check')).toEqual([]);
      expect(
        await site.sql('select max(created_at)::float8 as max from drizzle.__drizzle_migrations'),
      ).toEqual([{ max: 4e12 }]);
    },
  );
});

test('a first serve is empty, private on disk, and has none of the demo; the demo has none of its data', async () => {
  const site = await createSite();
  const server = await site.serve();
  const visitor = new Client(server);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await visitor.must('getService')).toEqual({
    email: true,
    phone: true,
    supportEmail: null,
    oldestApp: null,
  });
  expect((await visitor.ask('enterDemo', { body: { persona: 'staff' } })).status).toBe(404);
  expect(await (await fetch(`${server.url}/openapi.json`)).text()).not.toContain('/demo');
  const bea = { body: { email: 'bea@crew.example' } };
  expect(await visitor.must('startSignIn', bea)).toEqual({
    identifier: 'bea@crew.example',
    resendAfterSeconds: 30,
  });
  expect((await visitor.ask('revealCode', bea)).status).toBe(404);
  const {
    staff,
    members: [ada],
  } = await site.enrol(server, ['Ada']);
  expect(await ada.must('getHome')).toMatchObject({ crewCount: 0, hangs: [] });
  expect((await staff.must('listQueue')).total).toBe(0);
  await server.stop();

  const DATA_DIR = join(site.folder, 'data');
  const files = () =>
    ['', ...readdirSync(DATA_DIR, { recursive: true })].map((name) => {
      const { mode, mtimeMs } = statSync(join(DATA_DIR, name));
      return { name, mtimeMs, othersMay: mode & 0o077 };
    });
  const before = files();
  expect(before.filter(({ othersMay }) => othersMay)).toEqual([]);

  const demo = await site.start(['demo'], { DATA_DIR, HOST: '0.0.0.0' });
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await ada.on(demo).ask('getMe')).status).toBe(401);
  await new Client(demo).must('enterDemo', { body: { persona: 'member' } });
  expect((await demo.stop()).code).toBe(0);
  expect(files()).toEqual(before);

  expect(await ada.on(await site.serve()).must('getMe')).toMatchObject({ status: 'verified' });
});
