import { useMemo, useState } from 'react';
import { useScreenInFront } from './use-screen-in-front';

/**
 * Keeps a list's order while its screen is in front: rows change in place, and new ones go last.
 * It takes the given order again once the member has looked away, or when `resetKey` changes.
 */
export function useSteadyOrder<T extends { id: string }>(
  items: readonly T[],
  resetKey?: string | number,
): T[] {
  const isInFront = useScreenInFront();
  const [shown, setShown] = useState({ resetKey, ids: [] as string[] });
  const ordered = useMemo(() => {
    const byId = new Map(items.map((item) => [item.id, item]));
    const kept = isInFront && shown.resetKey === resetKey ? shown.ids : [];
    return [...new Set([...kept, ...byId.keys()])].flatMap((id) => byId.get(id) ?? []);
  }, [items, isInFront, shown, resetKey]);
  const ids = ordered.map(({ id }) => id);
  if (shown.resetKey !== resetKey || ids.join() !== shown.ids.join()) setShown({ resetKey, ids });
  return ordered;
}
