import type { Me, Page, ReportAction, ReportGroup, Suspension } from '@crew-meetup/shared';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useWrite, type Write } from './write';

export function useReportQueue(): PagedQuery<Page<ReportGroup> & { total: number }> {
  const { api } = useAccount();
  return usePagedQuery(keys.reports, (cursor) => api.listReports({ query: { cursor } }));
}

export interface Resolution {
  id: string;
  action: ReportAction;
  /** The author's. */
  name: string;
}

/** `onSettled` also runs after a refusal, as when another moderator was quicker. */
export function useResolution(onSettled: () => void): Write<Resolution, unknown> {
  const { api } = useAccount();
  return useWrite(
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
}

export function useSuspensions(): PagedQuery<Page<Suspension>> {
  const { api } = useAccount();
  return usePagedQuery(keys.suspensions, (cursor) => api.listSuspensions({ query: { cursor } }));
}

export function useLiftSuspension(
  onLifted: (lifted: Suspension) => void,
): Write<Suspension, unknown> {
  const { api } = useAccount();
  return useWrite(({ id }: Suspension) => api.liftSuspension({ params: { userId: id } }), {
    refresh: [keys.staff, keys.content],
    onSuccess: (_, lifted) => onLifted(lifted),
  });
}

export function useSuspensionCheck(): Write<void, Me> {
  const { api, setMe } = useAccount();
  return useWrite(() => api.getMe(), {
    onSuccess(me) {
      setMe(me);
      if (me.status === 'suspended') showToast(t('signIn.suspended.still'));
    },
  });
}
