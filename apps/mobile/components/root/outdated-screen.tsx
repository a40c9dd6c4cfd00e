import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportLink } from '@/components/data/support-link';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export function OutdatedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="tip"
        title={t('errors.outdated.title')}
        message={t('errors.outdated.body')}
        style={{ marginVertical: 'auto' }}
      />
      <SupportLink />
    </Screen>
  );
}
