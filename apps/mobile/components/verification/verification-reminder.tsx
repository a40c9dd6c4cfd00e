import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useMe } from '@/hooks/account';
import { usePhotoDraft, useRenewalStage } from '@/hooks/verification';
import { monthAndYear } from '@/lib/expiry-month';
import { ReminderCard } from './reminder-card';
import { UnsentPhotos } from './unsent-photos';

const openCamera = (): void => router.navigate('/reverify');

/** What a verified member still has to do, or is waiting for, about their verification. */
export function VerificationReminder(): ReactNode {
  const { t } = useTranslation();
  const { status, badgeExpires } = useMe();
  const { changed, selfie, badge } = usePhotoDraft();
  const stage = useRenewalStage();
  if (status !== 'verified') return null;
  if (changed ?? selfie ?? badge) return <UnsentPhotos onContinue={openCamera} />;
  if (!stage || !badgeExpires) return null;
  const isPending = stage === 'pending';
  return (
    <ReminderCard
      icon={isPending ? 'hourglass' : 'badge'}
      tone={isPending ? 'plain' : 'warning'}
      title={t(`verification.renewal.${stage}.title`)}
      body={t(`verification.renewal.${stage}.body`, { month: monthAndYear(badgeExpires) })}
    >
      {!isPending && (
        <Button
          compact
          variant="ink"
          icon="camera"
          label={t('verification.renewal.send')}
          onPress={openCamera}
        />
      )}
    </ReminderCard>
  );
}
