import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { Failure, failureCode } from '@/lib/failure';
import type { Place } from '@/lib/place';
import { keys } from '@/lib/query-keys';
import type { CachedHome } from '@/lib/saved-queries';
import { api } from '@/services/api';
import { usePlace } from './usePlace';

async function fetchHome(airport: string | null): Promise<CachedHome> {
  const home = await api.getHome({ airport });
  if (home.airport.iata === airport) return home;
  // The server still has a visible member at their last airport.
  throw new Failure('refused', { code: 'not_at_airport', message: '' });
}

/** The member's airport. They are at one only while the device and the server agree on it. */
export function useHome(): { state: Place['state']; query: UseQueryResult<CachedHome> } {
  const { state, airport } = usePlace();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: keys.home(airport),
    queryFn: () => fetchHome(airport),
    // A hub changes every second, which costs roaming data that a covered screen has no use for.
    enabled: isFocused && airport !== null,
  });
  if (failureCode(query.error) !== 'not_at_airport') return { state, query };
  return { state: query.isFetching ? 'checking' : 'unsure', query };
}
