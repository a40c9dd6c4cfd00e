import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileChanges } from '@/components/profile/profile-changes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { usePhotoDraft, useRenewalStage } from '@/hooks/verification';
import { monthAndYear } from '@/lib/expiry-month';
import { CaptureSteps } from './capture-steps';
import { PendingStatus } from './pending-status';
import { LastReason } from './rejected-status';

/** A verified member's new photos: for the change that Edit Profile has kept, or of a new badge. */
export function ReverifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, verification, badgeExpires } = useMe();
  const renewal = useRenewalStage();
  // Sending empties the draft a moment before this screen closes.
  const [changed] = useState(usePhotoDraft().changed);
  if (profile && changed) {
    return (
      <CaptureSteps
        title={t('verification.capture.changeTitle')}
        intro={<ProfileChanges before={profile} after={changed} />}
      />
    );
  }
  if (!renewal || !verification || !badgeExpires) return <Redirect href="/settings" />;
  if (renewal === 'pending') {
    return (
      <Screen title={t('verification.renewal.title')}>
        <PendingStatus {...verification} />
      </Screen>
    );
  }
  return (
    <CaptureSteps
      title={t('verification.renewal.title')}
      intro={
        <>
          <Text color="muted">
            {t('verification.renewal.asked.body', { month: monthAndYear(badgeExpires) })}
          </Text>
          <LastReason {...verification} />
        </>
      }
    />
  );
}
