import type { Entitlement } from '@crew-meetup/shared';
import { isCurrent } from '@/hooks/membership';
import { longDate } from '@/lib/dates';
import { t } from '@/lib/i18n';

/** "Annual · until 6 January 2028". */
export function describeMembership(entitlement: Entitlement): string {
  const { plan, expiresAt } = entitlement;
  if (plan === 'none') return t('membership.status.none');
  const name = t(`membership.plans.${plan}`);
  if (expiresAt === null) return name;
  const date = longDate(expiresAt);
  return isCurrent(entitlement)
    ? t('membership.status.active', { plan: name, date })
    : t('membership.status.ended', { date });
}
