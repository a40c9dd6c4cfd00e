import type { Entitlement } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { isCurrent } from '@/hooks/membership';
import { longDate } from '@/lib/dates';
import { space } from '@/theme';
import { describeMembership } from './describe-membership';

export function MembershipSummary({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { expiresAt } = entitlement;
  const state = isCurrent(entitlement) ? 'member' : 'browsing';
  return (
    <Card variant="ink" style={{ gap: space.sm }}>
      <Row>
        <Tag tone="lime" label={t(`membership.${state}.tag`)} />
      </Row>
      <Text preset="hero" level={2}>
        {t(`membership.${state}.title`)}
      </Text>
      {expiresAt !== null && (
        <Text preset="strong" color={state === 'member' ? 'accent' : 'warning'}>
          {state === 'member'
            ? describeMembership(entitlement)
            : t('membership.endedBody', { date: longDate(expiresAt) })}
        </Text>
      )}
      <Text preset="detail" color="muted">
        {t(`membership.${state}.body`)}
      </Text>
    </Card>
  );
}
