import { hangStateAt, isLive, isOver, limits } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endedIfStartedBy, liveAt, notOver, openAt } from '../src/db/hang-conditions';
import { hangs } from '../src/db/schema';
import { on } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const { durationMs } = limits.hang;
const sinceStart = fc.oneof(
  fc.constantFrom(-1, 0, 1, durationMs - 1, durationMs, durationMs + 1),
  fc.integer({ min: -2 * durationMs, max: 2 * durationMs }),
);

test('SQL and TypeScript agree on a hang’s state', async () => {
  const [ann, bea, cat, waiting] = await world.members('Ann', 'Bea', 'Cat', 'Dee');
  const hang = await world.hang(ann, { maxSize: 3 }, bea, cat);
  await waiting.waitForSpot(on(hang));
  const { db } = world.server().context;
  const startAt = new Date(hang.startAt);
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(
      sinceStart,
      fc.boolean(),
      fc.constantFrom(3, 4, 12),
      async (ms, cancelled, maxSize) => {
        const now = new Date(startAt.getTime() + ms);
        await db.update(hangs).set({ cancelled, maxSize });
        const [inSql] = await db
          .select({
            live: liveAt(now),
            open: sql`${openAt(now)}`,
            notOver: notOver(endedIfStartedBy(now)),
          })
          .from(hangs);
        const state = hangStateAt({ startAt, cancelled, maxSize, headcount: 3 }, now);
        seen.add(state);
        expect(inSql).toEqual({
          live: isLive(state),
          open: state === 'open',
          notOver: !isOver(state),
        });
      },
    ),
    { seed: 20270109, numRuns: 200 },
  );
  expect([...seen].sort()).toEqual(['cancelled', 'ended', 'full', 'open', 'started']);
});
