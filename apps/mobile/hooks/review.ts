import {
  photoKinds,
  type BadgeFacts,
  type HistoryEntry,
  type HistoryFilter,
  type MemberRecord,
  type PhotoKind,
  type ReviewItem,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { t } from '@/lib/i18n';
import { toJpegUri } from '@/lib/jpeg-uri';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import type { UnsentDecision } from '@/sync/review-unsent';
import { useAccount } from './account';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useReference } from './reference';
import { useWrite, type Write } from './write';

export function useReviewQueue(airline?: string): PagedQuery<RouteOutput<Routes['listQueue']>> {
  const { api } = useAccount();
  return usePagedQuery([...keys.staff, 'queue', airline], (cursor) =>
    api.listQueue({ query: { cursor, airline } }),
  );
}

export function useStaffHistory(
  filter: HistoryFilter,
): PagedQuery<RouteOutput<Routes['listHistory']>> {
  const { api } = useAccount();
  return usePagedQuery([...keys.staff, 'history', filter], (cursor) =>
    api.listHistory({ query: { cursor, ...filter } }),
  );
}

export function useReviewers(): RouteOutput<Routes['listReviewers']>['items'] {
  const { api } = useAccount();
  const queryKey = [...keys.staff, 'reviewers'];
  return useQuery({ queryKey, queryFn: () => api.listReviewers() }).data?.items ?? [];
}

export function useOwnDecisions(): HistoryEntry[] {
  const { api } = useAccount();
  const queryKey = [...keys.staff, 'ownDecisions'];
  return useQuery({ queryKey, queryFn: () => api.listOwnDecisions() }).data?.items ?? [];
}

export function useUnsentDecisions(): { unsent: UnsentDecision[]; retry(): void } {
  const { list, retry } = useAccount().unsentDecisions;
  return { unsent: useStore(list), retry };
}

export function useMemberRecord(id: string): UseQueryResult<MemberRecord> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...keys.staff, 'memberRecord', id],
    queryFn: () => api.getMemberRecord({ params: { id } }),
  });
}

/** Each fetch is logged, so they are fetched once, and dropped with their screen. */
export function useSubmissionPhotos(
  id: string,
): UseQueryResult<Partial<Record<PhotoKind, string>>> {
  const { api } = useAccount();
  const fetchPhoto = async (kind: PhotoKind): Promise<[PhotoKind, string]> => [
    kind,
    toJpegUri(await api.getPhoto({ params: { id, kind } })),
  ];
  return useQuery({
    queryKey: ['submissionPhotos', id],
    queryFn: async () => Object.fromEntries(await Promise.all(photoKinds.map(fetchPhoto))),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useUndoDecision(): Write<string, ReviewItem> {
  const { api } = useAccount();
  return useWrite((id: string) => api.undoDecision({ params: { id } }), {
    refresh: [keys.staff],
    onSuccess: () => showToast(t('review.record.undone'), { tone: 'good' }),
  });
}

interface BadgeWords {
  /** The code stands in until the list has loaded. */
  airlineName(airlineCode: string): string;
  /** "British Airways · Cabin crew · LHR". */
  factsOf(facts: BadgeFacts): string;
}

export function useBadgeWords(): BadgeWords {
  const airlines = useReference('airlines');
  const airlineName = (code: string): string => airlines?.airlineByCode(code)?.name ?? code;
  return {
    airlineName,
    factsOf: ({ airlineCode, role, homeBaseIata }) =>
      [airlineName(airlineCode), t(`profile.roles.${role}`), homeBaseIata].join(' · '),
  };
}
