import { isLive, type HangCard, type Home } from '@crew-meetup/shared';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { hangAsOf } from '@/lib/hang-time';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { usePagedQuery } from './usePagedQuery';

interface AirportHangs {
  hangs: HangCard[];
  isLoadingMore: boolean;
  loadMore(): void;
}

/** The live hangs that came with Home, and further pages once the member scrolls to them. */
export function useAirportHangs(home: Home | undefined, now: Date): AirportHangs {
  const airport = home?.airport.iata ?? null;
  const from = home?.hangsCursor ?? undefined;
  const [scrolledAt, setScrolledAt] = useState<string | null>(null);
  const enabled = from !== undefined && scrolledAt === airport;
  const isFocused = useIsFocused();
  const more = usePagedQuery(
    keys.moreHangs(airport),
    (cursor) => api.listAirportHangs({ airport, query: { cursor } }),
    { enabled: enabled && isFocused, from },
  );
  const hangs = useMemo(() => {
    const first = home?.hangs ?? [];
    const rest = enabled
      ? more.items.filter(({ id }) => !first.some((hang) => hang.id === id))
      : [];
    return [...first, ...rest]
      .map((hang) => hangAsOf(hang, now))
      .filter(({ state }) => isLive(state));
  }, [home?.hangs, enabled, more.items, now]);
  return {
    hangs,
    isLoadingMore: more.query.isLoading || more.query.isFetchingNextPage,
    loadMore: () => (enabled ? more.loadMore() : from && setScrolledAt(airport)),
  };
}
