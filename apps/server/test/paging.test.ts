import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { bySortKey, keyset } from '../src/features/paging';
import { useWorld } from './support/world';

const world = useWorld();

const order = keyset(
  [sql`n % 2 = 0`, 'desc', 'boolean'],
  [sql`timestamptz '2027-01-06 12:00Z' + n % 3 * interval '1 us'`, 'asc', 'time'],
  [sql`n % 5`, 'desc', 'integer'],
  [sql`md5(n::text)::uuid`, 'asc', 'id'],
);

test('each row’s cursor gives exactly the rows after it, through ties and microseconds', async () => {
  const rowsAfter = (cursor) =>
    world
      .server()
      .context.db.select({ sortKey: order.sortKey })
      .from(sql`generate_series(1, 60) n`)
      .where(order.after(cursor))
      .orderBy(...order.orderBy);
  const all = await rowsAfter();
  expect(all).toHaveLength(60);
  for (const [index, row] of all.entries()) {
    expect(await rowsAfter(bySortKey(row))).toEqual(all.slice(index + 1));
  }
});

test.each(['', '50', 'null', '[true]', '[true,1e300,1,"x"]'])(
  'the cursor %j is refused',
  (sortKey) =>
    expect(() => order.after(bySortKey({ sortKey }))).toThrow(
      'cursor: Use a value from an earlier answer',
    ),
);
