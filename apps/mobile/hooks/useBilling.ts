import type { Entitlement, Plan } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import type { Billing, PlanOffer, PurchaseResult } from '@/services/billing';
import { localBilling } from '@/services/local-billing';
import { refresh } from '@/stores/query-client';
import { setMe } from '@/stores/session';
import { currentMe } from '@/stores/session-state';
import { showToast } from '@/stores/toasts';
import { isCurrent } from './useMembership';
import { useWrite, type Write } from './useWrite';

/** The one place that chooses the store. */
const billing: Billing = localBilling;

export const usePlanOffers = (): UseQueryResult<PlanOffer[]> =>
  useQuery({ queryKey: keys.plans, queryFn: () => billing.getPlans() });

function grant(entitlement: Entitlement): void {
  const me = currentMe();
  if (me) setMe({ ...me, entitlement });
  // Hangs say whether the viewer may join.
  void refresh(keys.content);
}

const TONES = { purchased: 'good', cancelled: 'neutral', failed: 'danger' } as const;

export const usePurchase = (onPurchased: () => void): Write<Plan, PurchaseResult> =>
  useWrite((plan: Plan) => billing.purchase(plan), {
    refresh: [keys.plans],
    onSuccess(result) {
      showToast(t(`membership.${result.outcome}`), { tone: TONES[result.outcome] });
      if (result.outcome !== 'purchased') return;
      grant(result.entitlement);
      onPurchased();
    },
  });

export const useRestore = (onRestored: () => void): Write<void, Entitlement> =>
  useWrite(() => billing.restore(), {
    onSuccess(entitlement) {
      grant(entitlement);
      if (!isCurrent(entitlement)) return showToast(t('membership.nothingToRestore'));
      showToast(t('membership.restored'), { tone: 'good' });
      onRestored();
    },
  });
