import { HOUR_MS, type Page } from '@crew-meetup/shared';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { oncePerServer, type Context } from '../context';
import { readCursor } from '../paging';
import type { ViewedList } from './airport-view';

/**
 * Encrypted, since a sort key names someone at the airport and proxies log URLs. Remembered, since
 * each encryption differs, which would count as a change to a followed Home.
 */
const cursorsOf = oncePerServer(
  ({ keys }) =>
    new LRUCache<string, string>({
      max: 10_000,
      ttl: HOUR_MS,
      memoMethod: (sortKey) =>
        keys.seal(Buffer.from(JSON.stringify(sortKey))).toString('base64url'),
    }),
);

const sortKeyIn = ({ keys }: Context, cursor: string): string =>
  readCursor(z.string(), () => keys.unseal(Buffer.from(cursor, 'base64url')).toString());

/** Looks no further into the list than it has to. */
export function pageOfList<Item, Shown>(
  context: Context,
  { list, show }: ViewedList<Item, Shown>,
  size: number,
  cursor?: string,
): Page<Shown> {
  const after = cursor === undefined ? '' : sortKeyIn(context, cursor);
  const items: Shown[] = [];
  let lastKey = after;
  for (const { item, sortKey } of list.sorted) {
    const shown = after === '' || sortKey > after ? show(item) : null;
    if (shown === null) continue;
    if (items.length === size) return { items, nextCursor: cursorsOf(context).memo(lastKey) };
    items.push(shown);
    lastKey = sortKey;
  }
  return { items, nextCursor: null };
}
