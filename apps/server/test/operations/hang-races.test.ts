import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createCluster, createSiteOn, numberedNames } from './support/site';

const outcomeOf = ({ body }) => body.error?.code ?? 'done';
const inMs = (ms) => new Date(Date.now() + ms).toISOString();
const kindsIn = async (person, params) =>
  (await person.must('listMessages', { params })).items.map(({ kind }) => kind);
const noticesAbout = async (person, { id }) =>
  (await person.allPages('listNotices'))
    .filter(({ hangId }) => hangId === id)
    .map(({ kind }) => kind);

/** Holds a hang's row as a stalled transaction would. */
async function holdLock(site, { id }) {
  const holder = new pg.Client(site.location.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; select from hangs where id = '${id}' for no key update`);
  return holder;
}

const waitingForLocks = async (site) =>
  (
    await site.sql(
      `select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`,
    )
  ).length;

test('a move races a join, a cancellation and the start, on two servers', async () => {
  const { site, servers, spread } = await createCluster();
  const [host, guest] = spread((await site.enrol(servers[0], ['Host', 'Guest'])).members);
  const hostsTablet = host.on(servers[1]);
  const move = (params, startAt) =>
    host.insist('changeHang', { params, body: { startAt } }).then(outcomeOf);
  const join = (params) => guest.insist('joinHang', { params }).then(outcomeOf);
  const newHang = async () => ({ id: (await host.host(4)).id });

  for (let round = 0; round < 10; round++) {
    // Whoever had a seat before the move is told of it, and nobody else.
    const params = await newHang();
    expect(await Promise.all([join(params), move(params, inMs(3_600_000))])).toEqual([
      'done',
      'done',
    ]);
    const lines = await kindsIn(guest, params);
    expect(lines.toSorted()).toEqual(['joined', 'moved']);
    expect(await noticesAbout(guest, params)).toEqual(lines[0] === 'joined' ? ['hang_moved'] : []);

    // A cancellation is the last word.
    const [moved] = await Promise.all([
      move(params, inMs(7_200_000)),
      hostsTablet.must('cancelHang', { params }),
    ]);
    expect([moved, ...(await kindsIn(guest, params)).slice(2)]).toBeOneOf([
      ['done', 'moved', 'cancelled'],
      ['cancelled', 'cancelled'],
    ]);
    expect(await noticesAbout(guest, params)).toEqual(['hang_cancelled']);

    // Nobody is seated after the host has moved the start to now.
    const startsNow = await newHang();
    const [, joined] = await Promise.all([move(startsNow, inMs(0)), join(startsNow)]);
    expect([joined, ...(await kindsIn(host, startsNow))]).toBeOneOf([
      ['done', 'joined', 'moved'],
      ['started', 'moved'],
    ]);
  }

  // The start passes while a move and a join wait for the lock. A started hang stays started.
  const params = await newHang();
  const holder = await holdLock(site, params);
  const waiting = Promise.all([move(params, inMs(3_600_000)), join(params)]);
  await expect.poll(() => waitingForLocks(site)).toBe(2);
  await holder.query(`update hangs set start_at = '${inMs(0)}' where id = '${params.id}'; commit`);
  expect(await waiting).toEqual(['started', 'started']);
});

test('joins that wait on one locked hang hold one connection, and delay nothing else', async () => {
  const site = await createSiteOn('postgres');
  const [host, other, ...crowd] = (await site.enrol(await site.serve(), numberedNames(12))).members;
  const [locked, free] = [{ id: (await host.host(12)).id }, { id: (await host.host(12)).id }];
  const holder = await holdLock(site, locked);

  // First in a batch with a join elsewhere, then one by one.
  const joins = [crowd[0].insist('joinHang', { params: locked })];
  expect((await other.ask('joinHang', { params: free })).status).toBe(200);
  for (const guest of crowd.slice(1)) {
    joins.push(guest.insist('joinHang', { params: locked }));
    expect((await guest.ask('getHome')).status).toBe(200);
    expect(await waitingForLocks(site)).toBeLessThanOrEqual(1);
  }
  await expect.poll(() => waitingForLocks(site)).toBe(1);
  expect((await fetch(`${host.server.url}/health`)).status).toBe(200);
  expect((await crowd[0].ask('setVisibility', { body: { visible: false } })).status).toBe(200);
  expect((await crowd[0].ask('joinHang', { params: free })).status).toBe(200);

  await holder.query('commit');
  expect((await Promise.all(joins)).map(outcomeOf)).toEqual(Array(10).fill('done'));
});
