import type { RouteOutput, Routes } from '@crew-meetup/shared';
import { useQuery } from '@tanstack/react-query';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';

/** Which ways of signing in the server has. Undefined until known. */
export const useService = (): RouteOutput<Routes['getService']> | undefined =>
  useQuery({ queryKey: keys.service, queryFn: () => api.getService() }).data;
