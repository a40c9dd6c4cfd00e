import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { keys } from '@/lib/query-keys';
import { probeServer } from '@/stores/connectivity';
import { refresh } from '@/stores/query-client';
import { signOut } from '@/stores/session';

const centred = { marginVertical: 'auto' } as const;

/** Shown until it is known who is signed in, so that no guard turns a deep link away too soon. */
export function StartingScreen({ unreachable }: { unreachable: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {unreachable ? (
        <ErrorState
          icon="offline"
          tone="warning"
          message={t('errors.kinds.offline')}
          onRetry={() => probeServer().then(() => refresh(keys.me))}
          style={centred}
        >
          <Button variant="ghost" label={t('signIn.signOut')} onPress={signOut} />
        </ErrorState>
      ) : (
        <LoadingState style={centred} />
      )}
    </Screen>
  );
}
