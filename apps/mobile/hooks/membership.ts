import { foundingCapInput, type Entitlement, type Founding, type Plan } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { z } from 'zod';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { parseWholeNumber } from '@/lib/whole-number';
import type { PlanOffer, PurchaseResult } from '@/services/billing';
import { serverNow } from '@/services/clock';
import type { SimulatedOutcome } from '@/services/local-billing';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from '@/sync/account-services';
import { currentMe, useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { useWrite, type Write } from './write';

/** A saved account may have been fetched before its membership ran out. */
export const isCurrent = ({ active, expiresAt }: Entitlement): boolean =>
  active && (expiresAt === null || new Date(expiresAt) > serverNow());

/** Buying then goes on to Create Hang, which is given `again`. Otherwise it goes back. */
export type AfterBuying = { then: 'host'; again?: string };

/** True for a member who may host, join and post. Anyone else is taken to Membership. */
export function requireMembership(params?: AfterBuying): boolean {
  const me = currentMe();
  if (me && isCurrent(me.entitlement)) return true;
  router.push({ pathname: '/membership', params });
  return false;
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billing } = useAccount();
  return useQuery({ queryKey: keys.plans, queryFn: () => billing.getPlans() });
}

function grant({ currentMe, setMe, refresh }: AccountServices, entitlement: Entitlement): void {
  const me = currentMe();
  if (me) setMe({ ...me, entitlement });
  // Hangs say whether the viewer may join.
  void refresh(keys.content);
}

const TONES = {
  purchased: 'good',
  cancelled: 'neutral',
  failed: 'danger',
  tooLate: 'danger',
} as const;

export function usePurchase(onPurchased: () => void): Write<Plan, PurchaseResult> {
  const account = useAccount();
  return useWrite((plan: Plan) => account.billing.purchase(plan), {
    refresh: [keys.plans],
    onSuccess(result) {
      showToast(t(`membership.${result.outcome}`), { tone: TONES[result.outcome] });
      if (result.outcome === 'purchased') grant(account, result.entitlement);
    },
    onDone: ({ outcome }) => outcome === 'purchased' && onPurchased(),
  });
}

export function useRestore(onRestored: () => void): Write<void, Entitlement> {
  const account = useAccount();
  return useWrite(() => account.billing.restore(), {
    onSuccess(entitlement) {
      grant(account, entitlement);
      if (isCurrent(entitlement)) showToast(t('membership.restored'), { tone: 'good' });
      else showToast(t('membership.nothingToRestore'));
    },
    onDone: (entitlement) => isCurrent(entitlement) && onRestored(),
  });
}

export const useSimulatedPurchase = (): ((outcome: SimulatedOutcome) => void) =>
  useAccount().billing.simulate;

export function useFounding(): UseQueryResult<Founding> {
  const { api } = useAccount();
  return useQuery({ queryKey: keys.founding, queryFn: () => api.getFounding() });
}

const typedCap = z.object({
  cap: z.string().transform(parseWholeNumber).pipe(foundingCapInput.shape.cap),
});

export function useFoundingCapForm(cap: number): FormWrite<{ cap: string }, { cap: number }> {
  const { api } = useAccount();
  return useFormWrite({
    resolver: zodResolver(typedCap),
    defaultValues: { cap: String(cap) },
    send: (body) => api.setFoundingCap({ body }),
    refresh: [keys.founding, keys.plans],
    onSuccess: () => showToast(t('moderation.founding.saved'), { tone: 'good' }),
  });
}
