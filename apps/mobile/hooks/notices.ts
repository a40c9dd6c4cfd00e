import type { Notice, NoticeSwitches, Page } from '@crew-meetup/shared';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { keys } from '@/lib/query-keys';
import { size } from '@/theme';
import { useAccount, useMe } from './account';
import { useAccountSwitch, type AccountSwitch } from './account-switch';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useWrite, type Write } from './write';

export function useNoticeSwitch(name: keyof NoticeSwitches): AccountSwitch {
  const { api } = useAccount();
  return useAccountSwitch(useMe().notifications[name], (value) =>
    api.setNoticeSwitches({ body: { [name]: value } }),
  );
}

export function useNotices(): PagedQuery<Page<Notice>> {
  const { api, presence } = useAccount();
  return usePagedQuery([...keys.notices, 'all'], (cursor) =>
    api.listNotices({ query: { cursor }, airport: presence.currentAirport() }),
  );
}

const useCurrentNotices = () => useQuery(useAccount().notices.currentQuery).data;

export const useUnreadNoticeCount = (): number => useCurrentNotices()?.unread ?? 0;

/** For the screen that shows them. */
export function usePinnedNotices(): Notice[] {
  useFocusEffect(useAccount().notices.showPins);
  const items = useCurrentNotices()?.items;
  return useMemo(() => items?.filter(({ pinned }) => pinned) ?? [], [items]);
}

/** For a notice that has a set piece of its own. It goes at once on `markRead`, offline too. */
export function useUnreadNotice(kind: Notice['kind']): { notice?: Notice; markRead(): void } {
  const { notices } = useAccount();
  const [readId, setReadId] = useState<string>();
  const notice = useCurrentNotices()?.items.find(
    (item) => item.kind === kind && !item.readAt && item.id !== readId,
  );
  return {
    notice,
    markRead() {
      if (!notice) return;
      setReadId(notice.id);
      notices.markRead(notice.id);
    },
  };
}

export function useDismissNotice(id: string): Write<void, unknown> {
  const { api, refresh } = useAccount();
  return useWrite(() => api.dismissNotices({ body: { ids: [id] } }), {
    onSuccess: () => refresh(keys.notices),
  });
}

const LOOK_EVERY_MS = 600;

/** Marks a notice as read once the view with this ref has been on screen at two looks in a row. */
export function useReadWhenSeen({ id, readAt }: Notice): RefObject<View | null> {
  const { notices, device } = useAccount();
  const ref = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (readAt) return undefined;
      let wasInView = false;
      const timer = setInterval(() => {
        ref.current?.measureInWindow((_left, top, _width, height) => {
          const middle = top + height / 2;
          // A header or the tab bar covers each end of the window.
          const fromEdge = Math.min(middle, Dimensions.get('window').height - middle);
          const isInView = device.isInForeground() && fromEdge > size.tabBar;
          if (isInView && wasInView) {
            clearInterval(timer);
            notices.markRead(id);
          }
          wasInView = isInView;
        });
      }, LOOK_EVERY_MS);
      return () => clearInterval(timer);
    }, [id, readAt, notices, device]),
  );
  return ref;
}
