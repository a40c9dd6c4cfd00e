import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { signOut } from '@/hooks/account';
import { useSuspensionCheck } from '@/hooks/moderation';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const check = useSuspensionCheck();
  return (
    <Screen title={t('common.appName')} back={false}>
      <EmptyState
        icon="ban"
        tone="danger"
        title={t('signIn.suspended.title')}
        message={t('signIn.suspended.body')}
        style={{ marginVertical: 'auto' }}
      />
      <Button
        label={t('signIn.suspended.check')}
        busy={check.isPending}
        onPress={() => check.run()}
      />
      <Button variant="secondary" label={t('signIn.signOut')} onPress={signOut} />
      <Button
        variant="ghostDestructive"
        label={t('signIn.suspended.delete')}
        onPress={() => router.push('/account/delete')}
      />
    </Screen>
  );
}
