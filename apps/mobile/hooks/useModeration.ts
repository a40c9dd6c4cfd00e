import type { Founding, Page, ReportAction, ReportGroup, Suspension } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { showToast } from '@/stores/toasts';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

export const useReportQueue = (): PagedQuery<Page<ReportGroup> & { total: number }> =>
  usePagedQuery(keys.reports, (cursor) => api.listReports({ query: { cursor } }));

export interface Resolution {
  id: string;
  action: ReportAction;
  /** The author's. */
  name: string;
}

/** `onSettled` also runs after a refusal, as when another moderator was quicker. */
export const useResolution = (onSettled: () => void): Write<Resolution, unknown> =>
  useWrite(
    ({ id, action }: Resolution) => api.resolveReport({ params: { id }, body: { action } }),
    {
      refresh: [keys.staff, keys.content],
      onSuccess(_, { action, name }) {
        showToast(t(`moderation.reports.done.${action}`, { name }), { tone: 'good' });
        onSettled();
      },
      onFailure: ({ kind }) => void (kind === 'refused' && onSettled()),
    },
  );

export const useSuspensions = (): PagedQuery<Page<Suspension>> =>
  usePagedQuery(keys.suspensions, (cursor) => api.listSuspensions({ query: { cursor } }));

export const useFounding = (): UseQueryResult<Founding> =>
  useQuery({ queryKey: keys.founding, queryFn: () => api.getFounding() });
