import type { RouteOutput, Routes } from '@crew-meetup/shared';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const useReviewQueue = (): PagedQuery<RouteOutput<Routes['listQueue']>> =>
  usePagedQuery(keys.queue, (cursor) => api.listQueue({ query: { cursor } }));

export const useStaffHistory = (
  only: 'decisions' | 'views' | undefined,
): PagedQuery<RouteOutput<Routes['listHistory']>> =>
  usePagedQuery(keys.history(only), (cursor) => api.listHistory({ query: { cursor, only } }));
