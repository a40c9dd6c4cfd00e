import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileChanges } from '@/components/profile/profile-changes';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useMe } from '@/hooks/account';
import { usePhotoDraft, usePhotoSubmission } from '@/hooks/verification';
import { describeFailure } from '@/lib/failure-words';
import { showToast } from '@/stores/toasts';
import { ReminderCard } from './reminder-card';

const SHARED_WIDTH = { flexGrow: 1 };

/** A submission that was begun and hasn't reached staff. `onContinue` leads to the camera. */
export function UnsentPhotos({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { selfie, badge, changed, discard } = usePhotoDraft();
  const { send, progress, failure } = usePhotoSubmission(() =>
    showToast(t('verification.camera.unreadable.title'), { tone: 'danger' }),
  );
  const isComplete = Boolean(selfie && badge);
  const isSending = progress !== undefined;
  const subject = changed ? 'change' : 'photos';
  return (
    <ReminderCard
      icon="upload"
      tone={failure ? 'danger' : 'warning'}
      title={t(`verification.unsent.${subject}.title`)}
      body={failure ? describeFailure(failure) : t(`verification.unsent.${subject}.body`)}
    >
      {profile && changed && <ProfileChanges before={profile} after={changed} />}
      {isSending && <ProgressBar label={t('verification.capture.progress')} value={progress} />}
      <Row wrap>
        <Button
          compact
          decides
          variant="tinted"
          label={t('verification.unsent.discard')}
          disabled={isSending}
          onPress={discard}
          style={SHARED_WIDTH}
        />
        <Button
          compact
          decides={isComplete}
          variant="ink"
          label={t(isComplete ? 'common.retry' : 'verification.unsent.continue')}
          busy={isSending}
          onPress={isComplete ? send : onContinue}
          style={SHARED_WIDTH}
        />
      </Row>
    </ReminderCard>
  );
}
