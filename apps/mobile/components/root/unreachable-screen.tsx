import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { signOut } from '@/hooks/account';
import { probeServer } from '@/hooks/online';
import { usePullRefresh } from '@/hooks/refresh';
import { keys } from '@/lib/query-keys';

export function UnreachableScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshMe = usePullRefresh(keys.me);
  return (
    <Screen>
      <ErrorState
        icon="offline"
        tone="warning"
        message={t('errors.kinds.offline')}
        onRetry={() => probeServer().then(refreshMe)}
        style={{ marginVertical: 'auto' }}
      >
        <Button variant="ghost" label={t('signIn.signOut')} onPress={signOut} />
      </ErrorState>
    </Screen>
  );
}
