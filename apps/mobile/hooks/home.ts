import { isLive, type HangCard, type Home } from '@crew-meetup/shared';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { failureCode } from '@/lib/failure';
import { hangAsOf } from '@/lib/hang-time';
import type { Place } from '@/lib/place';
import type { CachedHome } from '@/lib/saved-queries';
import { addNextPage, dropFurtherCrew, homeQuery, nextCursorOf, type HomeList } from '@/sync/home';
import { useAccount } from './account';
import { usePlace } from './presence';

/** The member's airport. They are at one only while the device and the server agree on it. */
export function useHome(): { state: Place['state']; query: UseQueryResult<CachedHome> } {
  const account = useAccount();
  const { state, airport } = usePlace();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...homeQuery(account, airport),
    // Only an enabled query is followed, so a covered screen costs no roaming data.
    enabled: isFocused && airport !== null,
  });
  if (failureCode(query.error) !== 'not_at_airport') return { state, query };
  return { state: query.isFetching ? 'checking' : 'unsure', query };
}

interface MorePages {
  isLoadingMore: boolean;
  /** For a list's `onEndReached`. The page joins Home's own list. */
  loadMore(): void;
}

function useMorePages(home: Home | undefined, list: HomeList): MorePages {
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (shown: Home) => addNextPage(account, shown, list),
  });
  return {
    isLoadingMore: isPending,
    loadMore: () => home && nextCursorOf(home, list) && !isPending && mutate(home),
  };
}

export function useAirportHangs(
  home: Home | undefined,
  now: Date,
): MorePages & { hangs: HangCard[] } {
  const listed = home?.hangs;
  const hangs = useMemo(
    () => (listed ?? []).map((hang) => hangAsOf(hang, now)).filter(({ state }) => isLive(state)),
    [listed, now],
  );
  return { hangs, ...useMorePages(home, 'hangs') };
}

/** For "See all". Its further pages go when it closes. */
export function useMoreCrew(home: Home | undefined): MorePages {
  const account = useAccount();
  const airport = home?.airport.iata;
  useEffect(() => () => void (airport && dropFurtherCrew(account, airport)), [account, airport]);
  return useMorePages(home, 'crew');
}
