import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { EmptyState } from '@/components/ui/states';
import { dateAndTime } from '@/lib/dates';
import { space } from '@/theme';

export function PendingStatus({ submittedAt }: { submittedAt: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="hourglass"
        title={t('verification.pending.title')}
        message={t('verification.pending.body')}
        style={{ paddingVertical: space.sm }}
      />
      <Card variant="inset" rows>
        <ItemRow
          leading={<IconTile icon="check" tone="good" />}
          title={t('verification.pending.sent')}
          subtitle={dateAndTime(submittedAt)}
        />
        <ItemRow
          icon="eye"
          title={t('verification.pending.review')}
          subtitle={t('verification.pending.reviewNote')}
        />
        <ItemRow
          leading={<IconTile icon="lock" tone="neutral" />}
          title={t('verification.pending.home')}
          subtitle={t('verification.pending.homeNote')}
        />
      </Card>
    </>
  );
}
