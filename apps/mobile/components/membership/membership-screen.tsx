import type { Plan } from '@crew-meetup/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { PolicyLinks } from '@/components/policies/policy-links';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { goBack } from '@/components/ui/frame';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { usePlanOffers, usePurchase, useRestore, type AfterBuying } from '@/hooks/membership';
import { useOnline } from '@/hooks/online';
import { LocalBillingNote } from './local-billing-note';
import { MembershipSummary } from './membership-summary';
import { PlanCard } from './plan-card';

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useMe();
  const isOnline = useOnline();
  const offers = usePlanOffers();
  const [plan, setPlan] = useState<Plan>(
    entitlement.plan === 'none' ? 'monthly' : entitlement.plan,
  );
  const chosen = offers.data?.find((offer) => offer.plan === plan && offer.isOffered);
  const { then, again } = useLocalSearchParams<Partial<AfterBuying>>();
  const carryOn = (): void =>
    then === 'host'
      ? router.replace({ pathname: '/hangs/new', params: again ? { again } : {} })
      : goBack();
  const purchase = usePurchase(carryOn);
  const restore = useRestore(carryOn);

  const actions = (
    <>
      <Button
        label={
          chosen
            ? t('membership.buyPlan', { plan: t(`membership.plans.${plan}`), price: chosen.price })
            : t('membership.buy')
        }
        busy={purchase.isPending}
        disabled={!chosen}
        decides
        unavailable={!isOnline}
        onPress={() => purchase.run(plan)}
      />
      <Button
        compact
        variant="ghost"
        label={t('membership.restore')}
        busy={restore.isPending}
        unavailable={!isOnline}
        onPress={() => restore.run()}
      />
    </>
  );
  return (
    <Screen title={t('membership.title')} banner={<LastUpdated query={offers} />} footer={actions}>
      <MembershipSummary entitlement={entitlement} />
      <QueryState query={offers}>
        {(all) => (
          <Column gap="sm" role="radiogroup" aria-label={t('membership.choose')}>
            {all.map((offer) => (
              <PlanCard
                key={offer.plan}
                offer={offer}
                selected={offer === chosen}
                onSelect={() => setPlan(offer.plan)}
              />
            ))}
          </Column>
        )}
      </QueryState>
      <LocalBillingNote />
      <PolicyLinks />
    </Screen>
  );
}
