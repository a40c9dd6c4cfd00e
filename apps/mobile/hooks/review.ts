import { rejectionInput, type RouteOutput, type Routes } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { usePagedQuery, type PagedQuery } from './paged-query';

export function useReviewQueue(): PagedQuery<RouteOutput<Routes['listQueue']>> {
  const { api } = useAccount();
  return usePagedQuery(keys.queue, (cursor) => api.listQueue({ query: { cursor } }));
}

export function useStaffHistory(
  only: 'decisions' | 'views' | undefined,
): PagedQuery<RouteOutput<Routes['listHistory']>> {
  const { api } = useAccount();
  return usePagedQuery(keys.history(only), (cursor) =>
    api.listHistory({ query: { cursor, only } }),
  );
}

type Revocation = z.output<typeof rejectionInput>;

export function useRevocationForm(id: string, onDone: () => void): FormWrite<Revocation> {
  const { api } = useAccount();
  return useFormWrite({
    draftName: `revocation/${id}`,
    resolver: zodResolver(rejectionInput),
    defaultValues: { reason: '', note: '' },
    send: (body) => api.revokeApproval({ params: { id }, body }),
    refresh: [keys.allHistory],
    onSuccess: () => showToast(t('review.revoke.done'), { tone: 'good' }),
    onDone,
  });
}

/** Only the draft: the desk sends the decision. */
export const useRejectionWords = (id: string): FormWrite<{ reason: string; note: string }> =>
  useFormWrite({
    draftName: `rejection/${id}`,
    defaultValues: { reason: '', note: '' },
    send: async () => undefined,
  });
