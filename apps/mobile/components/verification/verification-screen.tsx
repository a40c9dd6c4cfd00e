import type { Me } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNote } from '@/components/data/offline-note';
import { SupportLink } from '@/components/data/support-link';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { useBackButton } from '@/hooks/back-button';
import { usePullRefresh } from '@/hooks/refresh';
import { usePhotoDraft, useSubmissionPause } from '@/hooks/verification';
import { keys } from '@/lib/query-keys';
import { ApplicantLinks } from './applicant-links';
import { CaptureSteps } from './capture-steps';
import { PendingStatus } from './pending-status';
import { LastReason, RejectedStatus, RestoreProfileButton } from './rejected-status';
import { SubmissionLimit } from './submission-limit';
import { UnsentPhotos } from './unsent-photos';

export function VerificationScreen(): ReactNode {
  const me = useMe();
  // A new submission starts over at its status.
  return <Application key={me.verification?.submittedAt} me={me} />;
}

function Application({ me: { verification, canRestoreProfile } }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const refresh = usePullRefresh(keys.me);
  const { selfie, badge, shooting } = usePhotoDraft();
  const isPaused = useSubmissionPause() !== undefined;
  const isPending = verification?.state === 'pending';
  const hasPhotos = Boolean(selfie ?? badge);
  // Photos left unsent never stand in front of a submission that is waiting.
  const [isRetaking, setIsRetaking] = useState(!isPending && (hasPhotos || shooting !== undefined));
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
          isPending ? (
            <Banner icon="hourglass" message={t('verification.pending.stillWaiting')} />
          ) : (
            verification && <LastReason {...verification} />
          )
        }
      >
        <ApplicantLinks />
      </CaptureSteps>
    );
  }

  const retake = (): void => setIsRetaking(true);
  return (
    <Screen
      title={t('verification.title')}
      back={false}
      action={settings}
      banner={<OfflineNote message={t('verification.offline')} />}
      onRefresh={refresh}
      footer={
        !isPending && (
          <Button
            icon="camera"
            label={t('verification.rejected.resubmit')}
            disabled={isPaused}
            onPress={retake}
          />
        )
      }
    >
      {isPending ? <PendingStatus {...verification} /> : <RejectedStatus {...verification} />}
      {isPending && (hasPhotos || shooting) && <UnsentPhotos onContinue={retake} />}
      {!isPending && isPaused && <SubmissionLimit />}
      {canRestoreProfile && <RestoreProfileButton />}
      <ApplicantLinks />
      {isPending ? (
        <Button variant="ghost" label={t('verification.pending.replace')} onPress={retake} />
      ) : (
        <SupportLink />
      )}
    </Screen>
  );
}
