import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { users } from '../src/db/schema';
import { blockedEitherWay, personShownTo } from '../src/db/visibility';
import { lapseOf } from '../src/features/accounts/rows';
import { hashToken, isMember } from '../src/features/viewer';
import { useWorld } from './support/world';

const world = useWorld();

const account = fc.record({
  status: fc.constantFrom('verified', 'verified', 'verified', 'unverified', 'pending', 'rejected'),
  suspendedAt: fc.constantFrom(null, null, null, '2027-01-01T00:00:00Z'),
  blocks: fc.subarray([0, 1, 2], { maxLength: 2 }),
});

test('who may see whom is the same in SQL and in TypeScript', async () => {
  const people = await world.members('Ann', 'Bea', 'Cat');
  const { db, viewers } = world.server().context;
  const answers = new Set();
  const property = fc.asyncProperty(fc.tuple(account, account, account), async (accounts) => {
    await world.sql('delete from blocks');
    for (const [index, { status, suspendedAt, blocks }] of accounts.entries()) {
      const { id } = people[index];
      const blocked = blocks.filter((other) => other !== index).map((other) => people[other].id);
      await world.sql('update users set status = $2, suspended_at = $3 where id = $1', [
        id,
        status,
        suspendedAt,
      ]);
      await world.sql('insert into blocks (blocker_id, blocked_id) select $1, unnest($2::uuid[])', [
        id,
        blocked,
      ]);
    }
    const loaded = await Promise.all(people.map(({ token }) => viewers.load(hashToken(token))));
    for (const [index, seen] of loaded.entries()) {
      expect(lapseOf(accounts[index]) === null).toBe(isMember(seen));
      for (const viewer of loaded) {
        const [{ shown }] = await db
          .select({ shown: sql`${personShownTo(viewer.id)}` })
          .from(users)
          .where(eq(users.id, seen.id));
        expect(shown).toBe(isMember(seen) && !blockedEitherWay(viewer.blocks, seen.id));
        answers.add(shown);
      }
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 40 });
  expect(answers).toEqual(new Set([true, false]));
});
