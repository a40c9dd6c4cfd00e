import { limits, type Page } from '@crew-meetup/shared';
import { and, asc, desc, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { parseInput } from '../failure';

/** One more than a page, to learn whether another follows. */
export const PAGE_AND_ONE = limits.page.size + 1;

export function toPage<Row, Item>(
  rows: Row[],
  cursorAfter: (last: Row) => number | string,
  toItem: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limits.page.size);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return { items: shown.map(toItem), nextCursor: last ? String(cursorAfter(last)) : null };
}

export const bySeq = (row: { seq: number }): number => row.seq;

/** Refuses what no earlier answer could have given. `open` turns the cursor back into JSON. */
export function readCursor<Key>(schema: z.ZodType<Key>, open: () => string): Key {
  const [, key] = attempt(() => schema.parse(JSON.parse(open())));
  return parseInput(z.custom<Key>(Boolean, 'Use a value from an earlier answer'), key, 'cursor');
}

const asIs = (column: SQLWrapper): SQLWrapper => column;

/** How each type of sort key enters a cursor, is checked, and returns to SQL. */
const KEY_TYPES = {
  boolean: { write: asIs, schema: z.boolean(), read: (value: unknown) => sql`${value}::boolean` },
  integer: { write: asIs, schema: z.int(), read: (value: unknown) => sql`${value}::bigint` },
  id: { write: asIs, schema: z.guid(), read: (value: unknown) => sql`${value}::uuid` },
  // In microseconds, which the database keeps and a Date would lose.
  time: {
    write: (column: SQLWrapper) => sql`(extract(epoch from ${column}) * 1000000)::bigint`,
    schema: z.int(),
    read: (value: unknown) => sql`(timestamptz 'epoch' + ${value}::bigint * interval '1 us')`,
  },
};

type SortKey = [column: SQLWrapper, direction: 'asc' | 'desc', type: keyof typeof KEY_TYPES];

export interface Keyset {
  /** Select it under this name, for `bySortKey`. */
  sortKey: SQL<string>;
  orderBy: SQL[];
  /** True of the rows that follow the cursor. With an aggregate among the keys, it is a HAVING. */
  after(cursor: string | undefined): SQL | undefined;
}

/** An order to page by, so that a list which shrinks skips nothing. The keys are unique together, and never null. */
export function keyset(...keys: SortKey[]): Keyset {
  const schemas = keys.map(([, , type]): z.ZodType => KEY_TYPES[type].schema);
  const written = keys.map(([column, , type]) => KEY_TYPES[type].write(column));
  const schema = z.tuple(schemas as [z.ZodType]);
  return {
    sortKey: sql<string>`json_build_array(${sql.join(written, sql`, `)})::text`,
    orderBy: keys.map(([column, direction]) => ({ asc, desc })[direction](column)),
    after(cursor) {
      if (cursor === undefined) return undefined;
      const values: unknown[] = readCursor(schema, () =>
        Buffer.from(cursor, 'base64url').toString(),
      );
      return keys.reduceRight<SQL | undefined>((onTie, [column, direction, type], index) => {
        const value = KEY_TYPES[type].read(values[index]);
        const beyond = sql.raw(direction === 'asc' ? '>' : '<');
        const follows = sql`(${column}) ${beyond} ${value}`;
        // The bound that includes ties lets an index start at the cursor.
        return onTie ? and(sql`(${column}) ${beyond}= ${value}`, or(follows, onTie)) : follows;
      }, undefined);
    },
  };
}

export const bySortKey = (row: { sortKey: string }): string =>
  Buffer.from(row.sortKey).toString('base64url');
