import type { Plan } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { goBack } from '@/components/ui/frame';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { usePlanOffers, usePurchase, useRestore } from '@/hooks/membership';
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
  const purchase = usePurchase(goBack);
  const restore = useRestore(goBack);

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
    </Screen>
  );
}
