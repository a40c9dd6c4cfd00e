import type { PhotoKind } from '@crew-meetup/shared';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useOnline } from '@/hooks/online';
import type { PhotoCapture, PhotoSubmission } from '@/hooks/verification';
import { describeFailure } from '@/lib/failure-words';

/** What went wrong with the camera or the upload. */
export function CaptureTrouble({
  capture: { trouble },
  submission: { failure },
}: Omit<CaptureFooterProps, 'missing'>): ReactNode {
  const { t } = useTranslation();
  if (trouble) {
    const isDenied = trouble.problem === 'denied';
    const settings = { label: t('verification.camera.openSettings'), onPress: openSettings };
    return (
      <Banner
        role="alert"
        tone={isDenied ? 'warning' : 'danger'}
        icon="camera"
        title={t(`verification.camera.${trouble.problem}.title`)}
        message={t(`verification.camera.${trouble.problem}.body`)}
        action={isDenied ? settings : undefined}
      />
    );
  }
  return (
    failure && (
      <Banner
        tone="danger"
        title={t(
          failure.detail ? 'verification.capture.failed' : 'verification.capture.unconfirmed',
        )}
        message={t('verification.capture.kept', { cause: describeFailure(failure) })}
      />
    )
  );
}

interface CaptureFooterProps {
  capture: PhotoCapture;
  submission: PhotoSubmission;
  /** The next photo to take. */
  missing?: PhotoKind;
}

/** The one next step: take a photo, or send both. */
export function CaptureFooter({ capture, submission, missing }: CaptureFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { progress, failure, send } = submission;
  if (capture.preparing) return <Button busy label={t('verification.capture.preparing')} />;
  if (missing) {
    const step = capture.trouble?.problem === 'unreadable' ? 'retake' : 'take';
    return (
      <Button
        icon="camera"
        label={t(`verification.${missing}.${step}`)}
        onPress={() => capture.take(missing)}
      />
    );
  }
  const isSending = progress !== undefined;
  const label = failure ? t('common.retry') : t('verification.capture.submit');
  return (
    <>
      {isSending && <ProgressBar label={t('verification.capture.progress')} value={progress} />}
      <Button
        icon={failure ? 'refresh' : 'upload'}
        label={
          isSending
            ? t('verification.capture.sending', { percent: Math.floor(progress * 100) })
            : label
        }
        busy={isSending}
        unavailable={!isOnline && !isSending}
        onPress={send}
      />
    </>
  );
}
