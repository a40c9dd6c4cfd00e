import type { RouteOutput, Routes } from '@crew-meetup/shared';
import { useQuery } from '@tanstack/react-query';
import { serviceQuery } from '@/stores/query-client';

/** Which ways of signing in the server has, and whether it is the demo. Undefined until known. */
export const useService = (): RouteOutput<Routes['getService']> | undefined =>
  useQuery(serviceQuery).data;
