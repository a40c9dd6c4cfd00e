import { create } from 'zustand';
import { accountStorage } from '@/services/account-storage';
import { onWipe } from './session';

const ADVICE_SEEN = 'safetyAdviceSeen';

/** The hang whose seat brings up the safety advice, even if the join's own reply is lost. */
export const useFirstJoin = create<{ hangId: string | null }>(() => ({ hangId: null }));
onWipe(() => useFirstJoin.setState({ hangId: null }));

export function noteJoinAttempt(hangId: string): void {
  if (!accountStorage.read(ADVICE_SEEN)) useFirstJoin.setState({ hangId });
}

export function markAdviceSeen(): void {
  accountStorage.write(ADVICE_SEEN, true);
  useFirstJoin.setState({ hangId: null });
}
