import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { OfflineNote } from '@/components/data/offline-note';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { useReviewQueue } from '@/hooks/review';
import { useReviewDesk, type DeskView } from '@/hooks/review-desk';
import { describeFailure } from '@/lib/failure-words';
import { DecisionBar } from './decision-bar';
import { GestureRoot } from './photo-gestures';
import { RejectSheet } from './reject-sheet';
import { SubmissionView } from './submission-view';

const centred = { marginVertical: 'auto' } as const;

function EmptyDesk({ view, waiting }: { view: DeskView; waiting?: number }): ReactNode {
  const { t } = useTranslation();
  const { desk, isLoading, failure, skipped } = view;
  if (isLoading) return <LoadingState style={centred} />;
  if (failure) {
    return <ErrorState message={describeFailure(failure)} onRetry={desk.refill} style={centred} />;
  }
  const again = {
    label: t('review.desk.showSkipped'),
    onPress: () => desk.refill({ again: true }),
  };
  return (
    <EmptyState
      icon={waiting ? 'inbox' : 'checkCircle'}
      tone={waiting ? 'accent' : 'good'}
      title={t(waiting ? 'review.desk.nothingFree' : 'review.queue.clear')}
      message={t(waiting ? 'review.desk.nothingFreeNote' : 'review.queue.clearNote')}
      action={waiting && skipped.length > 0 ? again : undefined}
      style={centred}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id?: string }>();
  const view = useReviewDesk(params.id);
  const { desk, current, next, last } = view;
  const waiting = useReviewQueue().firstPage?.total;
  const id = current?.item.id;
  const [rejectingId, setRejectingId] = useState<string>();
  const isRejecting = current !== undefined && rejectingId === id;

  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [id]);
  // The address named only where to start: a reload shouldn't go back there once it is decided.
  useEffect(
    () => void (last && params.id && router.setParams({ id: undefined })),
    [last, params.id],
  );

  // The gestures' root is outside the scroll view, which on Android would otherwise take over a drag.
  return (
    <GestureRoot>
      <Screen
        wide
        title={t('review.desk.title')}
        subtitle={waiting === undefined ? undefined : t('review.queue.waiting', { count: waiting })}
        action={
          current && (
            <Button compact variant="ghost" label={t('review.desk.skip')} onPress={desk.skip} />
          )
        }
        banner={current && <OfflineNote message={t('review.desk.offline')} />}
        scrollRef={scroll}
        footer={
          (current ?? last) && (
            <DecisionBar view={view} hotkeys={!isRejecting} onReject={() => setRejectingId(id)} />
          )
        }
      >
        {current ? (
          <SubmissionView leased={current} next={next} desk={desk} hotkeys={!isRejecting} />
        ) : (
          <EmptyDesk view={view} waiting={waiting} />
        )}
        {isRejecting && (
          <RejectSheet
            item={current.item}
            onClose={() => setRejectingId(undefined)}
            onReject={(decision) => {
              setRejectingId(undefined);
              desk.decide(decision);
            }}
          />
        )}
      </Screen>
    </GestureRoot>
  );
}
