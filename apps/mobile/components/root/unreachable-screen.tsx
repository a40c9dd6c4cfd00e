import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { keys } from '@/lib/query-keys';
import { probeServer } from '@/stores/connectivity';
import { refresh } from '@/stores/query-client';
import { signOut } from '@/stores/session';

export function UnreachableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        icon="offline"
        tone="warning"
        message={t('errors.kinds.offline')}
        onRetry={() => probeServer().then(() => refresh(keys.me))}
        style={{ marginVertical: 'auto' }}
      >
        <Button variant="ghost" label={t('signIn.signOut')} onPress={signOut} />
      </ErrorState>
    </Screen>
  );
}
