import type { Entitlement, Plan } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { useLeave } from '@/components/navigation/use-leave';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { isCurrent, usePlanOffers, usePurchase, useRestore } from '@/hooks/membership';
import { useOnline } from '@/hooks/online';
import { longDate } from '@/lib/dates';
import { describeMembership } from './describe-membership';
import { LocalBillingNote } from './local-billing-note';
import { PlanCard } from './plan-card';

function Standing({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { expiresAt } = entitlement;
  const isMember = isCurrent(entitlement);
  return (
    <>
      <Introduction
        title={t(isMember ? 'membership.activeTitle' : 'membership.headline')}
        body={t(isMember ? 'membership.activeBody' : 'membership.pitch')}
      />
      {isMember && <Banner tone="good" message={describeMembership(entitlement)} />}
      {!isMember && expiresAt !== null && (
        <Banner tone="warning" message={t('membership.endedBody', { date: longDate(expiresAt) })} />
      )}
    </>
  );
}

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useMe();
  const isOnline = useOnline();
  const leave = useLeave();
  const offers = usePlanOffers();
  const [plan, setPlan] = useState<Plan>('monthly');
  const chosen = offers.data?.find((offer) => offer.plan === plan && offer.spotsLeft !== 0);
  const purchase = usePurchase(leave);
  const restore = useRestore(leave);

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
      <Standing entitlement={entitlement} />
      <QueryState query={offers}>
        {(all) => (
          <Column role="radiogroup" aria-label={t('membership.choose')}>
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
