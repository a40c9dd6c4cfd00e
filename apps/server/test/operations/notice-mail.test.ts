import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { unreadCounts } from '../../src/features/hangs/unread';
import { openAt } from '../support/locations';
import { createBlankSiteOn, createSiteOn, emailOf, numberedNames } from './support/site';

/** A mail server as a provider runs one: no mail without a login, and no login before STARTTLS. */
async function startMailProvider(folder) {
  const [key, cert] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], {
    stdio: 'ignore',
  });
  const provider = { received: [], stalled: 0, isStalling: false };
  const server = new SMTPServer({
    key: readFileSync(key),
    cert: readFileSync(cert),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, answer) =>
      password === 'p@ss' ? answer(null, { user: username }) : answer(new Error('Wrong password')),
    async onData(stream, { envelope, secure, user }, answer) {
      const raw = await text(stream);
      if (provider.isStalling) return void provider.stalled++;
      provider.received.push({ to: envelope.rcptTo[0].address, secure, user, raw });
      answer();
    },
  });
  server.on('error', () => {}); // A sender that was killed resets its connection.
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const SMTP_URL = `smtp://crew:p%40ss@127.0.0.1:${server.server.address().port}?ignoreTLS=false&requireTLS=true`;
  return Object.assign(provider, { settings: { SMTP_URL, NODE_EXTRA_CA_CERTS: cert } });
}

test('two servers mail each notice once over STARTTLS, through a stalled mail server and a crash', async () => {
  const site = await createSiteOn('postgres');
  const provider = await startMailProvider(site.folder);
  const names = numberedNames(11);
  const first = await site.serve();
  const [host, ...guests] = (await site.enrol(first, ['Host', ...names])).members;
  const params = { id: (await host.host(12)).id };
  for (const guest of guests) await guest.must('joinHang', { params });
  await first.stop();
  await site.sql('delete from notices');
  const servePair = () => Promise.all([1, 2].map(() => site.serve(provider.settings)));
  const skipTheWait = () =>
    site.sql('update notices set send_at = now() where send_at is not null');

  provider.isStalling = true;
  const pair = await servePair();
  await host.on(pair[0]).must('cancelHang', { params });
  await skipTheWait();
  await expect.poll(() => provider.stalled).toBeGreaterThanOrEqual(10);
  for (const server of pair) expect((await host.on(server).ask('getHome')).status).toBe(200);
  expect(
    await site.sql(`select from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction' and query like '%notices%'`),
  ).toEqual([]);
  await Promise.all(pair.map((server) => server.stop('SIGKILL')));

  provider.isStalling = false;
  await skipTheWait();
  await servePair();
  await expect.poll(() => site.sql('select from notices where send_at is not null')).toEqual([]);
  expect(provider.received.map(({ to }) => to).sort()).toEqual(names.map(emailOf).sort());
  for (const mail of provider.received) {
    expect(mail).toMatchObject({ secure: true, user: 'crew' });
    expect(mail.raw).toContain('Subject: Crew Meetup: a hang was cancelled');
    expect(mail.raw).not.toMatch(/LHR|Flat whites|Arrivals|Host/);
  }
});

test('upgrading from 0.1.0 mails no old notice and lights up no old thread', async () => {
  const site = await createBlankSiteOn('postgres');
  await site.sql(readFileSync(join(import.meta.dirname, '../old-data/0.1.0/postgres.sql'), 'utf8'));
  const database = await openAt(site.location);
  onTestFinished(database.close);

  expect(await site.sql('select distinct send_at from notices where read_at is null')).toEqual([
    { send_at: null },
  ]);
  const [{ hang_id, host_id }] = await site.sql(
    `select hang_id, host_id from hang_messages join hangs on hangs.id = hang_id
     where kind = 'text' and user_id <> host_id`,
  );
  expect(await unreadCounts(database.db, [{ hangId: hang_id, userId: host_id }])).toMatchObject([
    { unread: 0 },
  ]);
});
