import type { Hang, HangCard, MyHang, Page } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failureCode } from '@/lib/failure';
import { cacheHang, HANG_VIEWS, listedHang } from '@/lib/hang-cache';
import { hangAsOf } from '@/lib/hang-time';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import type { Api } from '@/services/api';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { usePlace } from './presence';
import { useWrite, type Write } from './write';

export function useHang(id: string | undefined): UseQueryResult<Hang> {
  const { api, presence } = useAccount();
  return useQuery({
    queryKey: keys.hang(id ?? ''),
    queryFn: () => api.getHang({ params: { id: id ?? '' }, airport: presence.currentAirport() }),
    enabled: id !== undefined,
  });
}

/** The hang as of now, from a list until its detail has come. */
export function useKnownHang(
  id: string,
  now: Date,
): { hang: HangCard | undefined; query: UseQueryResult<Hang> } {
  const { queryClient } = useAccount();
  const { airport } = usePlace();
  const query = useHang(id);
  const isGone = failureCode(query.error) === 'not_found';
  const known = query.data ?? (isGone ? undefined : listedHang(queryClient, id, airport));
  return { hang: known && hangAsOf(known, now), query };
}

export function useMyHangs(when: 'upcoming' | 'waiting' | 'past'): PagedQuery<Page<MyHang>> {
  const { api, presence } = useAccount();
  return usePagedQuery(keys.myHangs(when), (cursor) =>
    api.listMyHangs({
      query: { when, cursor },
      // Only joining depends on where the member is.
      airport: when === 'waiting' ? presence.currentAirport() : null,
    }),
  );
}

export const useHasUnreadMessages = (): boolean =>
  useMyHangs('upcoming').items.some(({ unread }) => unread > 0);

/** A write that answers with the hang. */
export function useHangWrite<Input = void>(
  send: (api: Api, input: Input) => Promise<Hang>,
): Write<Input, Hang> {
  const { api, queryClient } = useAccount();
  return useWrite((input: Input) => send(api, input), {
    onSuccess: (hang) => cacheHang(queryClient, hang),
    refresh: HANG_VIEWS,
  });
}

export const useCancelHang = (id: string): Write<void, Hang> =>
  useHangWrite((api) => api.cancelHang({ params: { id } }));

export const useRemoveGuest = (id: string): Write<string, Hang> =>
  useHangWrite((api, userId) => api.removeGuest({ params: { id, userId } }));

/** It takes the new start, not a span, so that sending it twice moves the hang once. */
export const useMoveStart = (id: string): Write<Date, Hang> =>
  useHangWrite((api, start) =>
    api.changeHang({ params: { id }, body: { startAt: start.toISOString() } }),
  );

// These two answer without the hang, so they stay busy until it has been fetched again.

export function useLeaveHang({ id, title }: Pick<HangCard, 'id' | 'title'>): Write<void, unknown> {
  const { api, refresh, threads } = useAccount();
  return useWrite(() => api.leaveHang({ params: { id } }), {
    refresh: HANG_VIEWS,
    onSuccess() {
      threads.forget(id);
      showToast(t('hangs.leave.done', { title }));
      return refresh(keys.hang(id));
    },
  });
}

export function useStopWaiting(id: string): Write<void, unknown> {
  const { api, refresh } = useAccount();
  return useWrite(() => api.stopWaiting({ params: { id } }), {
    refresh: HANG_VIEWS,
    onSuccess: () => refresh(keys.hang(id)),
  });
}
