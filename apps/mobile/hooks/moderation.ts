import {
  suspensionInput,
  type ContentType,
  type Page,
  type ReportGroup,
  type SafetyRecord,
  type Suspension,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import type { Failure } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount, useMe } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useWrite, type Write } from './write';

const refresh = [keys.staff, keys.content];

/** A group under its target's id, which stays the same as further reports arrive. */
export type ReportedTarget = ReportGroup & { lastReportId: string };

export function useReportQueue(): PagedQuery<Page<ReportedTarget> & { total: number }> {
  const { api } = useAccount();
  return usePagedQuery(keys.reports, async (cursor) => {
    const page = await api.listReports({ query: { cursor } });
    const items = page.items.map((group) => ({
      ...group,
      id: group.targetId,
      lastReportId: group.id,
    }));
    return { ...page, items };
  });
}

/** Its sheet closes too when another moderator was quicker. */
const closeIfResolved =
  (close: () => void) =>
  ({ detail }: Failure): void =>
    void (detail?.code === 'already_resolved' && close());

export function useResolution(
  { lastReportId: id }: ReportedTarget,
  { onResolved, close }: { onResolved(): void; close(): void },
): Write<'dismiss' | 'hide', unknown> {
  const { api } = useAccount();
  return useWrite((action) => api.resolveReport({ params: { id }, body: { action } }), {
    refresh,
    onSuccess: onResolved,
    onDone: close,
    onFailure: closeIfResolved(close),
  });
}

const suspensionForm = suspensionInput.extend({ alsoHide: z.boolean() });

/** With `reported`, it also resolves those reports. */
export function useSuspensionForm(
  userId: string,
  reported: ReportedTarget | undefined,
  close: () => void,
): FormWrite<z.output<typeof suspensionForm>> {
  const { api } = useAccount();
  return useFormWrite({
    draftName: `suspension/${reported?.id ?? userId}`,
    resolver: zodResolver(suspensionForm),
    defaultValues: {
      reason: t('moderation.suspend.usualReason'),
      alsoHide: reported !== undefined && canHide(reported),
    },
    send: (body) =>
      reported
        ? api.resolveReport({
            params: { id: reported.lastReportId },
            body: { ...body, action: 'suspend' },
          })
        : api.suspendMember({ params: { userId }, body }),
    refresh,
    onSuccess: () => showToast(t('moderation.suspend.done'), { tone: 'good' }),
    onDone: close,
    onFailure: closeIfResolved(close),
  });
}

export const canHide = ({ targetType, targetState }: ReportGroup): boolean =>
  targetType !== 'user' && targetState !== 'deleted';

export function useSuspensions(): PagedQuery<Page<Suspension>> {
  const { api } = useAccount();
  return usePagedQuery(keys.suspensions, (cursor) => api.listSuspensions({ query: { cursor } }));
}

export function useLiftSuspension(
  userId: string,
  name: string,
  onDone: () => void,
): Write<void, unknown> {
  const { api } = useAccount();
  return useWrite(() => api.liftSuspension({ params: { userId } }), {
    refresh,
    onSuccess: () => showToast(t('moderation.suspensions.done', { name }), { tone: 'good' }),
    onDone,
  });
}

export function useSafetyRecord(userId: string): UseQueryResult<SafetyRecord> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...keys.staff, 'safetyRecord', userId],
    queryFn: () => api.getSafetyRecord({ params: { userId } }),
  });
}

interface Hiding {
  targetType: ContentType;
  id: string;
  hide: boolean;
}

export function useHiding(onDone?: () => void): Write<Hiding, unknown> {
  const { api } = useAccount();
  return useWrite(
    ({ hide, ...params }: Hiding) =>
      hide ? api.hideContent({ params }) : api.unhideContent({ params }),
    {
      refresh,
      onSuccess: (_, { hide }) =>
        showToast(t(hide ? 'moderation.reports.done.hide' : 'moderation.record.unhidden'), {
          tone: 'good',
        }),
      onDone,
    },
  );
}

const ASK_IF_LIFTED_EVERY_MS = 5_000;

/** A suspended account has no socket, so this keeps asking until the suspension is lifted. */
export function useOwnSuspensionReason(): string | null {
  const account = useAccount();
  useEffect(() => {
    const ask = (): void => void (account.device.isInForeground() && account.refresh(keys.me));
    const timer = setInterval(ask, ASK_IF_LIFTED_EVERY_MS);
    return () => clearInterval(timer);
  }, [account]);
  return useMe().suspensionReason;
}
