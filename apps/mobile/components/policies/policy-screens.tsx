import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportLink } from '@/components/data/support-link';
import { Button } from '@/components/ui/button';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useMeIfAny } from '@/hooks/account';
import { NumberedPoints } from './numbered-points';

/** These open signed out, so that their web addresses can serve a store listing. */
function PolicyScreen({
  name,
  footer,
}: {
  name: 'rules' | 'privacy' | 'deletion';
  footer?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const points = Object.values(t(`policies.${name}.points`, { returnObjects: true }));
  return (
    <Screen title={t(`policies.${name}.title`)} footer={footer}>
      <Introduction title={t(`policies.${name}.headline`)} body={t(`policies.${name}.intro`)} />
      <NumberedPoints points={points} />
      <SupportLink />
    </Screen>
  );
}

export const RulesScreen = (): ReactNode => <PolicyScreen name="rules" />;

export const PrivacyPolicyScreen = (): ReactNode => <PolicyScreen name="privacy" />;

export function DeletionPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const button = useMeIfAny()
    ? { label: t('settings.deleteAccount'), onPress: () => router.push('/account/delete') }
    : { label: t('signIn.title'), onPress: () => router.push('/sign-in') };
  return <PolicyScreen name="deletion" footer={<Button variant="secondary" {...button} />} />;
}
