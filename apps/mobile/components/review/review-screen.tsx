import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { OfflineNote } from '@/components/data/offline-note';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { useBadgeWords, useReviewQueue } from '@/hooks/review';
import { useReviewDesk, type DeskView } from '@/hooks/review-desk';
import { describeFailure } from '@/lib/failure-words';
import { describeLoss } from '@/lib/review-loss';
import { DecisionBar } from './decision-bar';
import { DeskSheet, type DeskSheetKind, type OpenSheet } from './desk-sheet';
import { GestureRoot } from './photo-gestures';
import { RecentDecisions, UnsentDecisionsNote } from './recent-decisions';
import { SubmissionView } from './submission-view';
import { usePhotosSeen } from './use-photos-seen';

function NothingToDecide({ view, waiting }: { view: DeskView; waiting?: number }): ReactNode {
  const { t } = useTranslation();
  const { desk, current, isLoading, failure, skipped } = view;
  if (current?.loss) {
    const { id, profile } = current.item;
    return (
      <EmptyState
        role="alert"
        icon="info"
        title={t('review.lost.title')}
        message={describeLoss(current.loss, profile.displayName)}
        action={{ label: t('review.lost.next'), decides: id, onPress: () => desk.skip(id) }}
      />
    );
  }
  if (isLoading) return <LoadingState />;
  if (failure) return <ErrorState message={describeFailure(failure)} onRetry={desk.refill} />;
  const again = {
    label: t('review.desk.showSkipped'),
    onPress: () => desk.refill({ again: true }),
  };
  return (
    <EmptyState
      icon={waiting ? 'inbox' : 'checkCircle'}
      tone={waiting ? 'plain' : 'lime'}
      title={t(waiting ? 'review.desk.nothingFree' : 'review.queue.clear')}
      message={t(waiting ? 'review.desk.nothingFreeNote' : 'review.queue.clearNote')}
      action={waiting && skipped.length > 0 ? again : undefined}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const { id, airline } = useLocalSearchParams<{ id?: string; airline?: string }>();
  return <Desk key={airline} wantedId={id} airline={airline} />;
}

function Desk({ wantedId, airline }: { wantedId?: string; airline?: string }): ReactNode {
  const { t } = useTranslation();
  const { airlineName } = useBadgeWords();
  const view = useReviewDesk(wantedId, airline);
  const { desk, current, next, last, awaitedId } = view;
  const waiting = useReviewQueue(airline).firstPage?.total;
  const shown = current?.loss ? undefined : current;
  const id = shown?.item.id;
  const [sheet, setSheet] = useState<OpenSheet>();
  const open = (kind: DeskSheetKind): void =>
    void (shown && !awaitedId && setSheet({ kind, item: shown.item }));

  const scroll = useRef<ScrollView>(null);
  const photos = usePhotosSeen(shown, scroll);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [id]);

  const count = waiting !== undefined && t('review.queue.waiting', { count: waiting });
  const recent = <RecentDecisions {...view} />;
  // The gestures' root is outside the scroll view, which on Android would otherwise take over a drag.
  return (
    <GestureRoot>
      <Screen
        wide
        title={t('review.desk.title')}
        subtitle={[airline && airlineName(airline), count].filter(Boolean).join(' · ')}
        action={
          id && (
            <Button
              key={id}
              compact
              variant="tinted"
              label={t('review.desk.skip')}
              decides={id}
              onPress={() => desk.skip(id)}
            />
          )
        }
        banner={
          <>
            {shown && <OfflineNote message={t('review.desk.offline')} />}
            <UnsentDecisionsNote />
          </>
        }
        scrollRef={scroll}
        footer={
          (current ?? last) && (
            <DecisionBar
              view={view}
              arePhotosSeen={photos.areSeen}
              hotkeys={!sheet}
              onOpen={open}
            />
          )
        }
      >
        {shown ? (
          <SubmissionView
            leased={shown}
            next={next}
            photoViews={photos.views}
            hotkeys={!sheet}
            onRenew={desk.renew}
            onOpen={open}
          >
            {recent}
          </SubmissionView>
        ) : (
          <>
            <NothingToDecide view={view} waiting={waiting} />
            {recent}
          </>
        )}
        {sheet && <DeskSheet {...sheet} view={view} onClose={() => setSheet(undefined)} />}
      </Screen>
    </GestureRoot>
  );
}
