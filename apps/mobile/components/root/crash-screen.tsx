import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KitRoot } from '@/components/ui/kit-root';
import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { reportCrash } from '@/services/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <KitRoot>
      <Screen>
        <ErrorState
          title={t('errors.crash.title')}
          message={t('errors.crash.body')}
          onRetry={retry}
          style={{ marginVertical: 'auto' }}
        />
      </Screen>
    </KitRoot>
  );
}
