import { noticeTopics, type Notice, type Page, type ServerFrame } from '@crew-meetup/shared';
import { QueryObserver, type UseQueryOptions } from '@tanstack/react-query';
import { router } from 'expo-router';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';
import { noticeDestination, noticeText } from '@/lib/notice-text';
import { keys } from '@/lib/query-keys';
import { serverNow } from '@/services/clock';
import { createLocalNotifier } from '@/services/notifier';
import { dismissToast, showToast } from '@/stores/toasts';
import type { AccountServices } from './account-services';

type NoticeList = Page<Notice> & { unread: number };

export interface Notices {
  start(): Unsubscribe;
  /** Those that are unread or pinned. */
  currentQuery: UseQueryOptions<NoticeList>;
  markRead(id: string): void;
  /** Until it is undone, a pinned notice needs no toast. */
  showPins(): Unsubscribe;
}

/** Rows that come into view together go in one request. */
const GATHER_READS_MS = 200;
const LEAST_REFETCH_MS = 5_000;

/** A free spot goes at the hang's start, which no frame announces. */
function untilFirstSpotCloses(list: NoticeList | undefined): number | false {
  const times = list?.items.flatMap(({ spot }) => (spot ? Date.parse(spot.closesAt) : [])) ?? [];
  return times.length > 0 && Math.max(LEAST_REFETCH_MS, Math.min(...times) - serverNow().getTime());
}

export function createNotices(
  services: AccountServices,
  currentAirport: () => string | null,
): Notices {
  const { api, socket, device, queryClient, refresh, currentMe } = services;
  const notifier = createLocalNotifier(socket, device.isInForeground);
  const currentQuery: Notices['currentQuery'] = {
    queryKey: [...keys.notices, 'current'],
    queryFn: () => api.listNotices({ query: { only: 'current' }, airport: currentAirport() }),
    staleTime: Infinity,
  };
  const current = (): Notice[] =>
    queryClient.getQueryData<NoticeList>(currentQuery.queryKey)?.items ?? [];
  const toastsByNotice = new Map<string, number>();
  const unsentReads = new Set<string>();
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let arePinsShown = false;

  function markRead(id: string): void {
    unsentReads.add(id);
    clearTimeout(gathering);
    gathering = setTimeout(sendReads, GATHER_READS_MS);
  }

  /** What fails is sent again when the server next answers. */
  function sendReads(): void {
    const ids = [...unsentReads];
    if (ids.length === 0) return;
    unsentReads.clear();
    api.readNotices({ body: { ids } }).then(
      // An open socket brings `notices_changed`.
      () => void (socket.isOpen() || refresh(keys.notices)),
      () => ids.forEach((id) => unsentReads.add(id)),
    );
  }

  function dropOutdatedToasts(): void {
    for (const [noticeId, toast] of toastsByNotice) {
      if (current().some(({ id, readAt }) => id === noticeId && !readAt)) continue;
      toastsByNotice.delete(noticeId);
      dismissToast(toast);
    }
  }

  /** A toast is easily missed, so only a tap on it counts as reading. */
  async function toastNotice(notice: Notice): Promise<void> {
    const isOnHome = notice.kind === 'verification_approved' || (notice.pinned && arePinsShown);
    if (isOnHome || !currentMe()?.notifications[noticeTopics[notice.kind]]) return;
    const destination = noticeDestination(notice, currentMe());
    const action = destination && {
      label: t('notices.view'),
      onPress(): void {
        markRead(notice.id);
        router.navigate(destination);
      },
    };
    const toast = showToast(noticeText(notice), { action });
    await refresh(keys.notices);
    toastsByNotice.set(notice.id, toast);
    dropOutdatedToasts();
  }

  const outdatesNotices = (frame: ServerFrame): boolean =>
    frame.type === 'hang_state'
      ? current().some(({ hangId }) => hangId === frame.hangId)
      : frame.type === 'notices_changed' || frame.type === 'waiting_changed';

  function start(): Unsubscribe {
    const observer = new QueryObserver(queryClient, {
      ...currentQuery,
      refetchInterval: ({ state }) => untilFirstSpotCloses(state.data),
    });
    return stopAll(
      observer.subscribe(({ isSuccess, isFetching }) => {
        if (!isSuccess || isFetching) return;
        dropOutdatedToasts();
        sendReads();
      }),
      socket.onFrame((frame) => outdatesNotices(frame) && void refresh(keys.notices)),
      notifier.onNotification((notice) => void toastNotice(notice)),
      notifier.register(),
      () => clearTimeout(gathering),
    );
  }

  function showPins(): Unsubscribe {
    arePinsShown = true;
    return () => (arePinsShown = false);
  }

  return { start, currentQuery, markRead, showPins };
}
