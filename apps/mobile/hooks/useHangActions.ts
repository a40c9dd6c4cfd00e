import type { Hang, HangCard } from '@crew-meetup/shared';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { HANG_VIEWS, showHang } from '@/stores/hang-cache';
import { refresh } from '@/stores/query-client';
import { showToast } from '@/stores/toasts';
import { useWrite, type Write } from './useWrite';

export const useCancelHang = (id: string): Write<void, Hang> =>
  useWrite(() => api.cancelHang({ params: { id } }), { onSuccess: showHang, refresh: HANG_VIEWS });

export const useRemoveGuest = (id: string): Write<string, Hang> =>
  useWrite((userId: string) => api.removeGuest({ params: { id, userId } }), {
    onSuccess: showHang,
    refresh: HANG_VIEWS,
  });

// These two answer without the hang, so they stay busy until it has been fetched again.

export const useLeaveHang = ({ id, title }: HangCard): Write<void, unknown> =>
  useWrite(() => api.leaveHang({ params: { id } }), {
    refresh: HANG_VIEWS,
    onSuccess() {
      showToast(t('hangs.leave.done', { title }));
      return refresh(keys.hang(id));
    },
  });

export const useStopWaiting = (id: string): Write<void, unknown> =>
  useWrite(() => api.stopWaiting({ params: { id } }), {
    refresh: HANG_VIEWS,
    onSuccess: () => refresh(keys.hang(id)),
  });
