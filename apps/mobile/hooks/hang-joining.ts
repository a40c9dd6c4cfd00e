import type { HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { cacheHang, HANG_VIEWS } from '@/lib/hang-cache';
import { describeRefusal } from '@/lib/hang-words';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useHangWrite } from './hangs';
import { requireMembership } from './membership';
import { requireOnline } from './online';
import { useWrite, type Write } from './write';

const ADVICE_SEEN = 'safetyAdviceSeen';
const FIRST_JOIN = 'firstJoin';

export function useWaitForSpot(id: string): Write<void, unknown> {
  const { presence } = useAccount();
  return useHangWrite((api) =>
    api.waitForSpot({ params: { id }, airport: presence.currentAirport() }),
  );
}

type ToastOptions = Parameters<typeof showToast>[1];

interface Joining {
  join(): void;
  isJoining: boolean;
}

/** One tap: it takes the seat, leads to Membership, or says what the server put in the way. */
export function useJoinById(id: string, offerIfFull?: ToastOptions): Joining {
  const { api, presence, queryClient, storage } = useAccount();
  const seat = useWrite(
    () => api.joinHang({ params: { id }, airport: presence.currentAirport() }),
    {
      async onSuccess(joined) {
        await cacheHang(queryClient, joined);
        AccessibilityInfo.announceForAccessibility(t('hangs.relations.guest'));
      },
      refresh: HANG_VIEWS,
      onFailure({ detail }) {
        if (detail?.code === 'membership_required') router.push('/membership');
        else if (detail?.code === 'not_found') showToast(t('hangs.join.gone'));
        else if (detail?.code === 'full') showToast(t('hangs.join.lostRace'), offerIfFull);
        else return false;
        return true;
      },
    },
  );

  function join(): void {
    if (!requireOnline() || !requireMembership()) return;
    if (!storage.read(ADVICE_SEEN)) storage.write(FIRST_JOIN, id);
    void seat.run();
  }

  return { join, isJoining: seat.isPending };
}

/** For a hang on screen, whose known refusal is said without asking the server. */
export function useJoin(hang: HangCard): Joining {
  const wait = useWaitForSpot(hang.id);
  const onPress = (): void => void (requireMembership() && wait.run());
  const offerToWait = hang.waiting
    ? {}
    : { action: { label: t('hangs.waiting.askShort'), onPress } };
  const { join, isJoining } = useJoinById(hang.id, offerToWait);
  const refusal = describeRefusal(hang);
  if (!refusal) return { join, isJoining };
  return { join: () => showToast(refusal, hang.refusal === 'full' ? offerToWait : {}), isJoining };
}

/** The hang whose seat brings up the safety advice, even if the join's own reply is lost. */
export function useFirstJoin(): { hangId: string | undefined; markAdviceSeen(): void } {
  const { storage } = useAccount();
  const [isSeen, setSeen] = useState(false);
  return {
    hangId: isSeen || storage.read(ADVICE_SEEN) ? undefined : storage.read(FIRST_JOIN),
    markAdviceSeen() {
      storage.write(ADVICE_SEEN, true);
      storage.write(FIRST_JOIN, undefined);
      setSeen(true);
    },
  };
}
