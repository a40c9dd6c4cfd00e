import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileChanges } from '@/components/profile/profile-changes';
import { useMe } from '@/hooks/account';
import { usePhotoDraft } from '@/hooks/verification';
import { CaptureSteps } from './capture-steps';

/** New photos for the change that Edit Profile has put in the draft. */
export function ReverifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile: approved } = useMe();
  const photoDraft = usePhotoDraft();
  const [changed] = useState(() => photoDraft.read('profile'));
  if (!approved || !changed) return <Redirect href="/account/profile" />;
  return (
    <CaptureSteps
      title={t('verification.capture.changeTitle')}
      profile={changed}
      intro={<ProfileChanges before={approved} after={changed} />}
    />
  );
}
