import { photoKinds } from '@crew-meetup/shared';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { FrameProps } from '@/components/ui/frame';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePhotoCapture, usePhotoSubmission, useSubmissionPause } from '@/hooks/verification';
import { CaptureFooter, CaptureTrouble } from './capture-footer';
import { PrivacyNote } from './privacy-note';
import { ShotCard } from './shot-card';
import { SubmissionLimit } from './submission-limit';

interface CaptureStepsProps extends Omit<FrameProps, 'footer'> {
  /** Above the two shots. */
  intro?: ReactNode;
  /** At the end. */
  children?: ReactNode;
}

/** Two guided shots, then a look at both before they are sent. */
export function CaptureSteps({ intro, children, ...frame }: CaptureStepsProps): ReactNode {
  const { t } = useTranslation();
  const capture = usePhotoCapture();
  const submission = usePhotoSubmission(capture.onUnreadable);
  const isPaused = useSubmissionPause() !== undefined;
  const missing = photoKinds.find((kind) => !capture.photos[kind]);

  // The button is at the bottom, and what it brings about is at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(
    () => void scroll.current?.scrollTo({ y: 0, animated: false }),
    [missing, capture.trouble, submission.failure],
  );

  return (
    <Screen
      {...frame}
      scrollRef={scroll}
      footer={!isPaused && <CaptureFooter {...{ capture, submission, missing }} />}
    >
      <CaptureTrouble {...{ capture, submission }} />
      <SubmissionLimit />
      {intro}
      {!missing && <Text color="muted">{t('verification.capture.check')}</Text>}
      {photoKinds.map((kind) => (
        <ShotCard
          key={kind}
          kind={kind}
          photo={capture.photos[kind]}
          open={kind === (missing ?? kind)}
          locked={isPaused || capture.preparing !== undefined || submission.progress !== undefined}
          onRetake={() => capture.take(kind)}
        />
      ))}
      <PrivacyNote />
      {children}
    </Screen>
  );
}
