import type { Hang, HangCard, Page } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { cacheHang, HANG_VIEWS, listedHang } from '@/lib/hang-cache';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { requireOnline } from './online';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useWrite, type Write } from './write';

export function useHang(id: string | undefined): UseQueryResult<Hang> {
  const { api, presence } = useAccount();
  return useQuery({
    queryKey: keys.hang(id ?? ''),
    queryFn: () => api.getHang({ params: { id: id ?? '' }, airport: presence.currentAirport() }),
    enabled: id !== undefined,
  });
}

export function useMyHangs(when: 'upcoming' | 'past'): PagedQuery<Page<HangCard>> {
  const { api } = useAccount();
  return usePagedQuery(keys.myHangs(when), (cursor) =>
    api.listMyHangs({ query: { when, cursor } }),
  );
}

export function useCancelHang(id: string): Write<void, Hang> {
  const { api, queryClient } = useAccount();
  return useWrite(() => api.cancelHang({ params: { id } }), {
    onSuccess: (hang) => cacheHang(queryClient, hang),
    refresh: HANG_VIEWS,
  });
}

export function useRemoveGuest(id: string): Write<string, Hang> {
  const { api, queryClient } = useAccount();
  return useWrite((userId: string) => api.removeGuest({ params: { id, userId } }), {
    onSuccess: (hang) => cacheHang(queryClient, hang),
    refresh: HANG_VIEWS,
  });
}

// These two answer without the hang, so they stay busy until it has been fetched again.

export function useLeaveHang({ id, title }: Pick<HangCard, 'id' | 'title'>): Write<void, unknown> {
  const { api, refresh } = useAccount();
  return useWrite(() => api.leaveHang({ params: { id } }), {
    refresh: HANG_VIEWS,
    onSuccess() {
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

/** A run of taps becomes one change, and so one line in the thread. */
const SETTLE_MS = 400;

/** The size follows the host's taps at once, and goes back if the server refuses it. */
export function useResize({ id, maxSize }: HangCard): { size: number; resize(size: number): void } {
  const { api, queryClient } = useAccount();
  const [wanted, setWanted] = useState<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());
  const change = useWrite(
    (size: number) => api.changeHang({ params: { id }, body: { maxSize: size } }),
    { onSuccess: (hang) => cacheHang(queryClient, hang), refresh: HANG_VIEWS },
  );

  async function send(size: number): Promise<void> {
    await (lastSent.current = lastSent.current.then(() => change.run(size)));
    setWanted((latest) => (latest === size ? null : latest));
  }

  return {
    size: wanted ?? maxSize,
    resize(size) {
      if (!requireOnline()) return;
      setWanted(size);
      clearTimeout(timer.current);
      // It outlives the screen, so that going back straight away loses nothing.
      timer.current = setTimeout(() => void send(size), SETTLE_MS);
    },
  };
}

export const useListedHang = (id: string, airport: string | null): HangCard | undefined =>
  listedHang(useAccount().queryClient, id, airport);
