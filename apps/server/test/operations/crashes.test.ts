import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../support/postgres-server';
import { createSite, createSiteOn, SECRET } from './support/site';
import { createWorkload, NAMES } from './support/workload';

test.each(['embedded', 'postgres'])(
  '%s: 20 rounds of kill -9 during writes lose nothing',
  async (engine) => {
    const site = await createSiteOn(engine);
    const server = await site.serve();
    const workload = await createWorkload((await site.enrol(server, NAMES)).members);

    for (let round = 0; round < 20; round++) {
      await workload.writeUntil(5 + round, () => server.stop('SIGKILL'));
      // PostgreSQL may still be committing what the dead process sent last.
      if (engine === 'postgres') {
        const others = `select from pg_stat_activity where datname = current_database() and application_name = 'crew-meetup'`;
        await expect.poll(() => site.sql(others)).toEqual([]);
      }
      Object.assign(server, await site.serve());
      await workload.expectNothingLost();
    }
  },
);

test('servers ride out a PostgreSQL crash under load, and tell their clients to refetch', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const site = await createSite({ DATABASE_URL: postgres.url, SECRET });
  const servers = await Promise.all([site.serve(), site.serve()]);
  const { members } = await site.enrol(servers[0], NAMES);
  const workload = await createWorkload(
    members.map((member, index) => member.on(servers[index % 2])),
  );
  const threads = await Promise.all(
    servers.map((server) => members[0].on(server).openThread(workload.hangId)),
  );
  const health = () =>
    Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));

  await workload.writeUntil(40, postgres.crash);
  expect(await health()).toEqual([503, 503]);

  await postgres.restart();
  await expect.poll(health).toEqual([200, 200]);
  for (const thread of threads) await expect.poll(() => thread.received('resync')).not.toEqual([]);
  await workload.expectNothingLost();
  threads[0].say('Still here?');
  // The workload's joins and leaves put lines without words in the thread.
  await expect.poll(() => threads[1].heard().filter(Boolean)).toEqual(['Still here?']);
});
