import type { Me } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNote } from '@/components/data/offline-note';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/hooks/account';
import { useBackButton } from '@/hooks/back-button';
import { usePullRefresh } from '@/hooks/refresh';
import { usePhotoDraft } from '@/hooks/verification';
import { keys } from '@/lib/query-keys';
import { ApplicantLinks } from './applicant-links';
import { CaptureSteps } from './capture-steps';
import { PendingStatus } from './pending-status';
import { RejectedStatus, RestoreProfileButton } from './rejected-status';

export function VerificationScreen(): ReactNode {
  const me = useMe();
  // A new submission starts over at its status.
  return <Application key={me.verification?.submittedAt} me={me} />;
}

function Application({ me: { verification, canRestoreProfile } }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const refresh = usePullRefresh(keys.me);
  const photoDraft = usePhotoDraft();
  const [isRetaking, setIsRetaking] = useState(
    () => (photoDraft.read('selfie') ?? photoDraft.read('shooting')) !== undefined,
  );
  const leave = verification && isRetaking ? () => setIsRetaking(false) : undefined;
  useBackButton(leave);
  const settings = (
    <IconButton
      icon="settings"
      label={t('verification.links.settings')}
      onPress={() => router.push('/account')}
    />
  );

  if (!verification || isRetaking) {
    return (
      <CaptureSteps
        title={t('verification.capture.title')}
        subtitle={verification ? undefined : t('verification.capture.firstStep')}
        back={leave ?? false}
        action={settings}
        intro={
          verification?.reason && (
            <Banner
              tone="warning"
              title={t('verification.capture.lastReason')}
              message={verification.reason}
            />
          )
        }
      >
        <ApplicantLinks />
      </CaptureSteps>
    );
  }

  const { state, reason, submittedAt } = verification;
  const needsPhotos = state === 'rejected' || state === 'expired';
  const retake = (): void => setIsRetaking(true);
  return (
    <Screen
      title={t('verification.title')}
      back={false}
      action={settings}
      banner={<OfflineNote message={t('verification.offline')} />}
      onRefresh={refresh}
      footer={
        needsPhotos && (
          <Button icon="camera" label={t('verification.rejected.resubmit')} onPress={retake} />
        )
      }
    >
      {state === 'rejected' && <RejectedStatus reason={reason ?? ''} />}
      {state === 'expired' && (
        <EmptyState
          icon="clock"
          tone="warning"
          title={t('verification.expired.title')}
          message={t('verification.expired.body')}
        />
      )}
      {!needsPhotos && <PendingStatus submittedAt={submittedAt} />}
      {canRestoreProfile && <RestoreProfileButton />}
      <ApplicantLinks />
      {!needsPhotos && (
        <Button variant="ghost" label={t('verification.pending.replace')} onPress={retake} />
      )}
    </Screen>
  );
}
