import type { HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { describeRefusal } from '@/lib/hang-words';
import { t } from '@/lib/i18n';
import { api } from '@/services/api';
import { noteJoinAttempt } from '@/stores/first-join';
import { HANG_VIEWS, showHang } from '@/stores/hang-cache';
import { currentAirport } from '@/stores/presence';
import { showToast } from '@/stores/toasts';
import { requireMembership } from './useMembership';
import { requireOnline } from './useOnline';
import { useWrite, type Write } from './useWrite';

export const useWaitForSpot = (id: string): Write<void, unknown> =>
  useWrite(() => api.waitForSpot({ params: { id }, airport: currentAirport() }), {
    onSuccess: showHang,
    refresh: HANG_VIEWS,
  });

/** One tap: it takes the seat, leads to Membership, or says what stands in the way. */
export function useJoin(
  hang: HangCard,
  onSeated?: (hang: HangCard) => void,
): { join(): void; isJoining: boolean } {
  const { id } = hang;
  const wait = useWaitForSpot(id);
  const offerToWait = hang.waiting
    ? {}
    : {
        action: {
          label: t('hangs.waiting.askShort'),
          onPress: () => requireMembership() && void wait.run(),
        },
      };
  const seat = useWrite(() => api.joinHang({ params: { id }, airport: currentAirport() }), {
    async onSuccess(joined) {
      await showHang(joined);
      AccessibilityInfo.announceForAccessibility(t('hangs.relations.guest'));
      onSeated?.(joined);
    },
    refresh: HANG_VIEWS,
    onFailure({ detail }) {
      if (detail?.code === 'membership_required') router.push('/membership');
      else if (detail?.code === 'not_found') showToast(t('hangs.join.gone'));
      else if (detail?.code === 'full') showToast(t('hangs.join.lostRace'), offerToWait);
      else return false;
      return true;
    },
  });

  function join(): void {
    const refusal = describeRefusal(hang);
    if (refusal) return showToast(refusal, hang.refusal === 'full' ? offerToWait : {});
    if (!requireOnline() || !requireMembership()) return;
    noteJoinAttempt(id);
    void seat.run();
  }

  return { join, isJoining: seat.isPending };
}
