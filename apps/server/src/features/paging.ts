import { limits, type Page } from '@crew-meetup/shared';

/** One more than a page, to learn whether another follows. */
export const PAGE_AND_ONE = limits.page.size + 1;

export function toPage<Row, Item>(
  rows: Row[],
  cursorAfter: (last: Row) => number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limits.page.size);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return { items: shown.map(toItem), nextCursor: last ? String(cursorAfter(last)) : null };
}

export const bySeq = (row: { seq: number }): number => row.seq;

/** For lists whose order has no single rising key. */
export const byOffset = (offset: number) => (): number => offset + limits.page.size;

/** A page of what `toItem` lets through, looking no further into `all` than it has to. */
export function slicePage<Row, Item>(
  all: readonly Row[],
  offset: number,
  size: number,
  toItem: (row: Row) => Item | null,
): Page<Item> {
  const items: Item[] = [];
  let passed = 0;
  for (const row of all) {
    const item = toItem(row);
    if (item === null || passed++ < offset) continue;
    if (items.length === size) return { items, nextCursor: String(offset + size) };
    items.push(item);
  }
  return { items, nextCursor: null };
}
