import { isLive, type HangCard, type Home, type Page, type Person } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { Failure, failureCode } from '@/lib/failure';
import { hangAsOf } from '@/lib/hang-time';
import type { Place } from '@/lib/place';
import { keys } from '@/lib/query-keys';
import type { CachedHome } from '@/lib/saved-queries';
import type { Api } from '@/services/api';
import { useAccount } from './account';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { usePlace } from './presence';

async function fetchHome(api: Api, airport: string | null): Promise<CachedHome> {
  const home = await api.getHome({ airport });
  if (home.airport.iata === airport) return home;
  // The server still has a visible member at their last airport.
  throw new Failure('refused', { code: 'not_at_airport', message: '' });
}

/** The member's airport. They are at one only while the device and the server agree on it. */
export function useHome(): { state: Place['state']; query: UseQueryResult<CachedHome> } {
  const { api } = useAccount();
  const { state, airport } = usePlace();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: keys.home(airport),
    queryFn: () => fetchHome(api, airport),
    // A hub changes every second, which costs roaming data that a covered screen has no use for.
    enabled: isFocused && airport !== null,
  });
  if (failureCode(query.error) !== 'not_at_airport') return { state, query };
  return { state: query.isFetching ? 'checking' : 'unsure', query };
}

interface AirportHangs {
  hangs: HangCard[];
  isLoadingMore: boolean;
  loadMore(): void;
}

/** The live hangs that came with Home, and further pages once the member scrolls to them. */
export function useAirportHangs(home: Home | undefined, now: Date): AirportHangs {
  const { api } = useAccount();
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

export function useCrewList(airport: string | null, enabled: boolean): PagedQuery<Page<Person>> {
  const { api } = useAccount();
  return usePagedQuery(
    keys.moreCrew(airport),
    (cursor) => api.listCrew({ airport, query: { cursor } }),
    { enabled },
  );
}
