import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openAt } from '../support/locations';
import { createSiteOn, numberedNames } from './support/site';

const APP_TIMEOUT_MS = 15_000;

const outcomeOf = ({ body }) => body.error?.code ?? 'done';

/** While frozen, it keeps connections open and passes nothing on, like a stopped PostgreSQL. */
async function freezableProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port } = url;
  const sockets = [];
  let isFrozen = false;
  function relay(from, to) {
    sockets.push(from);
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => {}).on('close', () => to.destroy());
    if (isFrozen) from.pause();
  }
  const proxy = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    relay(near.setNoDelay(), far);
    relay(far.setNoDelay(), near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = proxy.address().port;
  return {
    url: url.href,
    setFrozen(value) {
      isFrozen = value;
      for (const socket of sockets) socket[value ? 'pause' : 'resume']();
    },
  };
}

test('while PostgreSQL is frozen, every request hears “busy” before the app gives up', async () => {
  const site = await createSiteOn('postgres');
  const proxy = await freezableProxy(site.location.databaseUrl);
  const server = await site.serve({ DATABASE_URL: proxy.url });
  const [host, ...guests] = (await site.enrol(server, numberedNames(6))).members;
  const params = { id: (await host.host(12)).id };
  for (const guest of guests) await guest.must('joinHang', { params });

  proxy.setFrozen(true);
  // More than the pool holds, and the leaves queue behind each other.
  const requests = guests.flatMap((guest) => [
    guest.ask('leaveHang', { params }),
    guest.ask('setVisibility', { body: { visible: false } }),
    guest.ask('listPosts'),
    guest.ask('startSignIn', { body: { email: `${guest.id}@crew.example` } }),
  ]);
  const gaveUp = once(AbortSignal.timeout(APP_TIMEOUT_MS), 'abort').then(() => 'gave up');
  expect(
    await Promise.all(requests.map((request) => Promise.race([request.then(outcomeOf), gaveUp]))),
  ).toEqual(requests.map(() => 'busy'));

  proxy.setFrozen(false);
  await host.must('getHealth');
  await host.must('cancelHang', { params });
});

test('a wait for a lock ends, and so does a transaction that stalls while it holds one', async () => {
  const site = await createSiteOn('postgres');
  const server = await site.serve();
  const [ada] = (await site.enrol(server, ['Ada'])).members;
  const hide = { body: { visible: false } };

  const outsider = new pg.Client(site.location.databaseUrl);
  await outsider.connect();
  await outsider.query('begin; select from users for update');
  expect(outcomeOf(await ada.ask('setVisibility', hide))).toBe('busy');
  await expect.poll(() => server.printed.stdout).toContain('lock timeout');
  await outsider.end();

  const otherProcess = await openAt(site.location);
  onTestFinished(otherProcess.close);
  const stalled = otherProcess.db.transaction(async (tx) => {
    await tx.execute(sql`select from users for update`);
    await ada.must('setVisibility', hide);
  });
  await expect(stalled).rejects.toThrow();
  expect((await ada.must('getMe')).visible).toBe(false);
});

test('/health fails on a database that only reads', async () => {
  const site = await createSiteOn('postgres');
  const { url } = await site.serve();
  const name = new URL(site.location.databaseUrl).pathname.slice(1);
  await site.sql(`alter database ${name} set default_transaction_read_only = on`);
  await site.sql(`select pg_terminate_backend(pid, 60000) from pg_stat_activity
    where datname = current_database() and application_name = 'crew-meetup'`);
  const read = () => fetch(`${url}/me`, { headers: { authorization: `Bearer ${'a'.repeat(43)}` } });
  await expect.poll(async () => (await read()).status).toBe(401);
  expect((await fetch(`${url}/health`)).status).toBe(503);
});
