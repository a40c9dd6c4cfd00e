import { expect, test } from 'vitest';
import { createCluster, numberedNames, STAFF } from './support/site';

test('held decisions outlive their server, and take effect once among the others', async () => {
  const {
    site,
    servers: [victim, survivor],
  } = await createCluster();
  const applicants = await site.admitApplicants(survivor, numberedNames(10));
  const staff = await site.signIn(victim, STAFF[0]);
  await Promise.all(applicants.map((one) => staff.decide(one, { state: 'approved', hold: true })));
  await victim.stop('SIGKILL');
  const statuses = () => site.sql('select distinct status from users where profile is not null');
  expect(await statuses()).toEqual([{ status: 'pending' }]);

  await site.serve();
  await expect.poll(statuses, { timeout: 30_000, interval: 500 }).toEqual([{ status: 'verified' }]);
  // A second application would have replaced its notice with one of a higher number.
  expect(await site.sql('select count(*)::int, max(seq)::int from notices')).toEqual([
    { count: 10, max: 10 },
  ]);
});
