import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createBlankSiteOn, STAFF } from './support/site';

const dump = readFileSync(new URL('../old-data/0.1.0/postgres.sql', import.meta.url), 'utf8');

test('accounts that 0.1.0 stored raise warnings, and its decisions read as they were made', async () => {
  const site = await createBlankSiteOn('postgres');
  await site.sql(dump);
  // As 0.1.0's desk stored a preset reason with a message.
  await site.sql(
    `update verifications set reason = reason || E'\\nThe name\\nis cut off' where state = 'rejected'`,
  );
  const server = await site.serve();
  const staff = await site.signIn(server, STAFF[1]);

  const warnings = [];
  for (const name of ['ADA', 'Dina']) {
    const applicant = await site.signIn(server, `new-${name.toLowerCase()}@crew.example`);
    await applicant.apply(name);
    warnings.push(
      (await staff.must('getSubmission', { params: { id: applicant.submissionId } })).warnings,
    );
  }
  expect(warnings).toEqual([['same_person'], ['like_suspended', 'same_person']]);

  const history = await staff.allPages('listHistory');
  const rowOf = (name) => history.find(({ memberName }) => memberName === name);
  expect(rowOf('Faye')).toMatchObject({
    action: 'rejected',
    reason: 'Badge unreadable\nThe name\nis cut off',
    reasonCode: 'unreadable',
    message: 'The name\nis cut off',
    note: 'Glare',
  });
  expect(rowOf('Ada')).toMatchObject({
    action: 'approved',
    member: { airlineCode: 'BAW' },
    canRevoke: true,
  });
  expect(rowOf('Dina')).toMatchObject({ action: 'suspended' });
});
