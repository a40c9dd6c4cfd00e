import { DAY_MS, HOUR_MS, MINUTE_MS, type Me } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { SupportLink } from '@/components/data/support-link';
import { Card } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useNow } from '@/hooks/now';
import { dateAndTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { StatusHero } from './status-hero';

function describeWait(ms: number): string {
  const [minutes, hours] = [Math.ceil(ms / MINUTE_MS / 5) * 5, Math.round(ms / HOUR_MS)];
  if (minutes <= 5) return t('verification.wait.short');
  if (minutes < 60) return t('verification.wait.minutes', { minutes });
  if (hours < 24) return t('verification.wait.hours', { count: hours });
  return t('verification.wait.days', { count: Math.round(ms / DAY_MS) });
}

export function PendingStatus({
  submittedAt,
  isRenewal,
}: NonNullable<Me['verification']>): ReactNode {
  const { usualWaitSeconds } = useMe();
  const usualMs = (usualWaitSeconds ?? 0) * 1000;
  const isLate = useNow().getTime() - Date.parse(submittedAt) > Math.max(DAY_MS, 2 * usualMs);
  const purpose = isRenewal ? 'renewal' : 'application';
  return (
    <>
      <StatusHero
        icon="hourglass"
        tone="lime"
        title={t('verification.pending.title')}
        body={t(`verification.pending.${purpose}.body`)}
      >
        {usualWaitSeconds !== null && (
          <>
            <Divider />
            <Column gap="xs">
              <Text preset="overline" color="muted">
                {t('verification.wait.title')}
              </Text>
              <Text preset="title" color="accent">
                {describeWait(usualMs)}
              </Text>
            </Column>
          </>
        )}
      </StatusHero>
      <Card rows>
        <ItemRow
          leading={<IconTile icon="check" tone="good" size={36} />}
          title={t('verification.pending.sent')}
          subtitle={dateAndTime(submittedAt)}
        />
        <ItemRow
          leading={<IconTile icon="eye" tone="lime" size={36} />}
          title={t('verification.pending.review')}
          subtitle={t('verification.pending.reviewNote')}
        />
        <ItemRow
          icon={isRenewal ? 'home' : 'lock'}
          title={t('verification.pending.home')}
          subtitle={t(`verification.pending.${purpose}.homeNote`)}
        />
      </Card>
      {isLate && <SupportLink lead={t('verification.wait.late')} />}
    </>
  );
}
