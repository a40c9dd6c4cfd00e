import { rmSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { onTestFinished } from 'vitest';
import { databaseFolder } from '../../../src/db/data-folder';
import { createTestDatabase } from '../../support/database';
import { runSql, temporaryFolder } from '../../support/locations';
import { atATime } from './at-a-time';
import { Client } from './client';
import { launch } from './command';
import { startPostOffice } from './post-office';

export const SECRET = 'a secret for tests, long enough to be taken';
export const STAFF = [1, 2, 3, 4].map((n) => `reviewer${n}@staff.example`);

export const numberedNames = (length) => Array.from({ length }, (_, n) => `Crew${n}`);
export const emailOf = (name) => `${name.toLowerCase()}@crew.example`;

/**
 * What an operator has: a working folder, a mail server, a text gateway and settings. Everything
 * that it starts ends with the test.
 */
export async function createSite({ command, ...storage }: Record<string, string> = {}) {
  const folder = temporaryFolder();
  const postOffice = await startPostOffice();
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((one) => one.stop('SIGKILL')));
    postOffice.close();
    rmSync(folder, { recursive: true });
  });

  const settings = {
    BILLING: 'local',
    STAFF: STAFF.join(', '),
    SMTP_URL: postOffice.smtpUrl,
    SMS_GATEWAY_URL: postOffice.gatewayUrl,
    ...storage,
  };
  const begin = (args, changes = {}) => {
    const started = launch(args, { ...settings, ...changes }, { command, cwd: folder });
    processes.push(started);
    return started;
  };
  async function start(args, changes?) {
    const started = begin(args, changes);
    return { ...started, url: await started.listening() };
  }
  const signIn = (server, identifier) => new Client(server).signIn(identifier, postOffice);

  /** Signs these people in and sends their photos. Each gets a `submissionId`. */
  const admitApplicants = (server, names) =>
    atATime(16, names, async (name) => {
      const applicant = await signIn(server, emailOf(name));
      await applicant.apply(name);
      return applicant;
    });

  /** Takes people the whole way, through the API, to visible and paying members at one airport. */
  async function enrol(server, names) {
    const staff = await signIn(server, STAFF[0]);
    const members = await admitApplicants(server, names);
    await atATime(8, members, async (member) => {
      await staff.decide(member, { state: 'approved' });
      await member.arriveAsPayingMember();
    });
    return { staff, members };
  }

  return {
    folder,
    settings,
    postOffice,
    start,
    signIn,
    admitApplicants,
    enrol,
    serve: (changes?) => start(['serve'], changes),
    /** For a command that ends by itself. */
    run: (args, changes?) => begin(args, changes).exited,
  };
}

/** A site with a migrated database of its own. */
export async function createSiteOn(engine) {
  const store = await createTestDatabase(engine);
  onTestFinished(store.drop);
  const { dataDir, databaseUrl } = store.location;
  const site = await createSite(
    dataDir ? { DATA_DIR: dataDir } : { DATABASE_URL: databaseUrl, SECRET },
  );
  /** Straight to the database, which if embedded must not be in use. */
  async function sql(text) {
    if (databaseUrl) return runSql(databaseUrl, text);
    const database = await PGlite.create(databaseFolder(dataDir));
    return (await database.query(text).finally(() => database.close())).rows;
  }
  return { ...site, location: store.location, sql };
}

/** The same with an empty folder, or a database without tables, as an operator's new one is. */
export async function createBlankSiteOn(engine) {
  const site = await createSiteOn(engine);
  const { dataDir } = site.location;
  if (dataDir) rmSync(databaseFolder(dataDir), { recursive: true });
  else await site.sql('drop schema public, drizzle cascade; create schema public');
  return site;
}

/** Two servers on one PostgreSQL database. `spread` puts every other client on each. */
export async function createCluster() {
  const site = await createSiteOn('postgres');
  const servers = await Promise.all([site.serve(), site.serve()]);
  const spread = (clients) => clients.map((client, index) => client.on(servers[index % 2]));
  return { site, servers, spread };
}
