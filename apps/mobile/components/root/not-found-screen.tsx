import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { currentMe } from '@/hooks/account';
import { startPathOf } from '@/lib/stage';

export function MissingPageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} back={false}>
      <EmptyState
        icon="search"
        title={t('errors.gone.title')}
        message={t('errors.gone.body')}
        action={{
          label: t('errors.toStart'),
          onPress: () => router.replace(startPathOf(currentMe())),
        }}
      />
    </Screen>
  );
}
