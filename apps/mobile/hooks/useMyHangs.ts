import type { HangCard, Page } from '@crew-meetup/shared';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const useMyHangs = (when: 'upcoming' | 'past'): PagedQuery<Page<HangCard>> =>
  usePagedQuery(keys.myHangs(when), (cursor) => api.listMyHangs({ query: { when, cursor } }));
