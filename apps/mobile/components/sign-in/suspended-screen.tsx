import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportLink } from '@/components/data/support-link';
import { DownloadDataRow } from '@/components/settings/download-data-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { signOut } from '@/hooks/account';
import { useOwnSuspensionReason } from '@/hooks/moderation';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = useOwnSuspensionReason();
  return (
    <Screen
      title={t('common.appName')}
      back={false}
      footer={<Button variant="secondary" label={t('signIn.signOut')} onPress={signOut} />}
    >
      <IconTile icon="ban" tone="danger" size={56} />
      <Text preset="hero" level={2}>
        {t('moderation.suspended.title')}
      </Text>
      <Text color="muted">{t('moderation.suspended.body')}</Text>
      {reason !== null && (
        <Card>
          <Text preset="overline" color="muted">
            {t('moderation.suspended.reason')}
          </Text>
          <Text selectable>{reason}</Text>
        </Card>
      )}
      <SupportLink lead={t('moderation.suspended.appeal')} />
      <Card rows>
        <DownloadDataRow />
        <ItemRow
          destructive
          icon="trash"
          title={t('moderation.suspended.delete')}
          onPress={() => router.push('/account/delete')}
        />
      </Card>
    </Screen>
  );
}
