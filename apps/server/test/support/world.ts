import { DAY_MS, MINUTE_MS } from '@crew-meetup/shared';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';
import { createLog } from '../../src/commands/log';
import { remindStaffOfUnsafeReports } from '../../src/features/safety/staff-reminder';
import { remindStaffOfLateQueue } from '../../src/features/verification/late-queue';
import { sweep } from '../../src/jobs/sweep';
import { buildServer } from '../../src/server';
import { callerFor, on } from './caller';
import { createTestDatabase } from './database';
import { twoPhotos } from './pictures';
import { openSocket } from './socket';

const START = '2027-01-06T12:00:00Z';
const STAFF = ['rita@staff.test', 'raj@staff.test'];

export const profileWith = (changes = {}) => ({
  displayName: 'Ann Example',
  birthDate: '1995-06-15',
  gender: 'woman',
  airlineCode: 'BAW',
  role: 'cabin',
  homeBaseIata: 'LHR',
  ...changes,
});

export const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();

export const hangWith = (changes = {}) => ({
  category: 'coffee',
  title: 'Coffee',
  areaText: 'Arrivals café',
  startAt: inMinutes(30),
  maxSize: 4,
  ...changes,
});

/**
 * Gives each test of a file the real server on an empty database, with the clock standing still.
 * A test fails if the server logs an error that it didn't take from `faults`.
 */
export function useWorld() {
  let storage, database, server, listening, reviewer;
  const logged = [];

  async function start(options = {}) {
    async function deliver(to, message) {
      const code = /^\d+(?= is your)/.exec(message.subject)?.[0];
      if (code) world.codes.push({ to, code });
      else world.sent.push({ to, ...message });
    }
    listening = undefined;
    server = await buildServer({
      // What crosses processes is tested with real ones, under operations/.
      database: { ...database, channel: null },
      clock: () => new Date(),
      secret: 'a secret that only these tests use',
      staff: STAFF,
      senders: { email: deliver, phone: deliver },
      log: createLog('error', { write: (line) => logged.push(line) }),
      ...options,
    });
  }

  const world = {
    codes: [],
    /** Every email and text but the codes. */
    sent: [],
    nobody: callerFor(() => server),
    server: () => server,
    faults: () => logged.splice(0),
    sql: async (text, values) => (await database.query(text, values)).rows,
    tables: async () =>
      (await world.sql(`select tablename from pg_tables where schemaname = 'public'`)).map(
        ({ tablename }) => tablename,
      ),
    /** Every row of every table, as text. */
    async dump() {
      const rows = [];
      for (const table of await world.tables()) {
        rows.push(...(await world.sql(`select '${table} ' || t::text as row from ${table} t`)));
      }
      return rows.map(({ row }) => row).join('\n');
    },
    async empty() {
      const deletes = (await world.tables()).map((table) => `delete from ${table};`).join('');
      await world.sql(
        `do $$ begin set local session_replication_role = replica; ${deletes} end $$`,
      );
      reviewer = undefined;
    },
    wait: (ms) => vi.setSystemTime(Date.now() + ms),
    goTo: (time) => vi.setSystemTime(new Date(time)),
    /** What the server does once a minute. */
    async sweep() {
      for (const job of [sweep, remindStaffOfLateQueue, remindStaffOfUnsafeReports])
        await job(server.context);
    },
    async restart(options) {
      await server.close();
      await start(options);
    },
    url: () => (listening ??= server.listen({ host: '127.0.0.1', port: 0 })),
    socketOf: async ({ token }) =>
      openSocket(`${await world.url()}/socket`, [], {
        headers: { authorization: `Bearer ${token}` },
      }),

    async signIn(identifier = { email: `${randomUUID()}@crew.test` }) {
      await world.nobody.startSignIn({ body: identifier });
      const { code } = world.codes.findLast(({ to }) => to === (identifier.email ?? to));
      const { token, user } = await world.nobody.finishSignIn({ body: { ...identifier, code } });
      return Object.assign(
        callerFor(() => server, token),
        { id: user.id, identifier: user.identifier },
      );
    },
    staff: () => (reviewer ??= world.signIn({ email: STAFF[0] })),
    otherStaff: () => world.signIn({ email: STAFF[1] }),

    async applicant(profile = {}, identifier = undefined) {
      const person = await world.signIn(identifier);
      await person.putProfile({ body: profileWith(profile) });
      person.submission = await person.submitPhotos({ files: await twoPhotos() });
      return person;
    },
    decide: async (submission, reason = undefined) =>
      (await world.staff()).decide(
        on(submission, { body: reason ? { state: 'rejected', reason } : { state: 'approved' } }),
      ),
    /** Verified, paying and visible at LHR, unless told otherwise. */
    async member(displayName = 'Ann', options = {}) {
      const { at = 'LHR', visible = true, paying = true, identifier, ...profile } = options;
      const person = await world.applicant({ displayName, ...profile }, identifier);
      await world.decide(person.submission);
      if (paying) await world.buy(person);
      await person.setVisibility({ body: { visible, airportIata: at ?? undefined } });
      return Object.assign(person, { airport: at });
    },
    async members(...names) {
      const people = [];
      for (const name of names) people.push(await world.member(name));
      return people;
    },
    buy: (person, plan = 'annual', transactionId = randomUUID()) =>
      person.recordPurchase({ body: { plan, store: 'local', transactionId } }),
    async hang(host, changes = {}, ...guests) {
      const hang = await host.createHang({ body: hangWith(changes) });
      for (const guest of guests) await guest.joinHang(on(hang));
      return hang;
    },
    async moderate(reporter, targetType, target, action) {
      const body = { targetType, targetId: target.id, reason: 'other' };
      const report = await reporter.createReport({ body });
      await (await world.staff()).resolveReport(on(report, { body: { action } }));
    },
    suspend: (person, reporter) => world.moderate(reporter, 'user', person, 'suspend'),
    noticesOf: async (person) =>
      (await person.listNotices()).items
        .map(({ kind }) => kind)
        .filter((kind) => kind !== 'verification_approved'),
    crewSeenBy: async (person) => (await person.getHome()).crew.map(({ firstName }) => firstName),
  };

  beforeAll(async () => {
    storage = await createTestDatabase();
    database = await storage.open();
  });
  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(START) });
    world.codes.length = world.sent.length = 0;
    await world.empty();
    await start();
  });
  afterEach(async () => {
    await server.close();
    // PGlite's timers read the same clock, and overflow when it goes back by weeks.
    if (Date.now() - Date.parse(START) > 20 * DAY_MS) {
      await database.close();
      vi.setSystemTime(new Date(START));
      database = await storage.open();
    }
    vi.useRealTimers();
    expect(world.faults()).toEqual([]);
  });
  afterAll(() => storage.drop());
  return world;
}
