import { MINUTE_MS, type RouteOutput, type Routes } from '@crew-meetup/shared';
import { useQuery } from '@tanstack/react-query';
import { compare } from 'compare-versions';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { keys } from '@/lib/query-keys';
import { deviceSession } from './account';

/** The ways of signing in, and the support address. Undefined until known. */
export function useService(): RouteOutput<Routes['getService']> | undefined {
  const { publicApi, publicCache } = deviceSession;
  return useQuery(
    { queryKey: keys.service, queryFn: () => publicApi.getService(), staleTime: 10 * MINUTE_MS },
    publicCache.queryClient,
  ).data;
}

/** A browser always has the version that the server holds. */
export function useIsOutdated(): boolean {
  const oldest = useService()?.oldestApp;
  const version = Constants.expoConfig?.version;
  return Platform.OS !== 'web' && !!oldest && !!version && compare(version, oldest, '<');
}
