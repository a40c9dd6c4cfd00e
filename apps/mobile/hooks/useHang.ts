import type { Hang } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { currentAirport } from '@/stores/presence';

export function useHang(id: string | undefined): UseQueryResult<Hang> {
  return useQuery({
    queryKey: keys.hang(id ?? ''),
    queryFn: () => api.getHang({ params: { id: id ?? '' }, airport: currentAirport() }),
    enabled: id !== undefined,
  });
}
