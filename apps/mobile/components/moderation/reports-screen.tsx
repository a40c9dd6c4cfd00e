import type { ReportAction } from '@crew-meetup/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useSteadyOrder } from '@/components/ui/use-steady-order';
import { useReportQueue, type ReportedTarget } from '@/hooks/moderation';
import { useNow } from '@/hooks/now';
import { ReportCard } from './report-card';
import { ResolutionSheet } from './resolution-sheet';
import { SuspendSheet } from './suspension-sheets';

interface Choice {
  reported: ReportedTarget;
  action: ReportAction;
}

function Confirmation({ reported, action, onClose }: Choice & { onClose: () => void }): ReactNode {
  const { authorId, author } = reported;
  if (action !== 'suspend')
    return <ResolutionSheet reported={reported} action={action} onClose={onClose} />;
  return (
    authorId !== null && (
      <SuspendSheet
        userId={authorId}
        name={author?.displayName}
        reported={reported}
        onClose={onClose}
      />
    )
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const queue = useReportQueue();
  const total = queue.firstPage?.total;
  const list = useRef<FlashListRef<ReportedTarget>>(null);
  const [sortings, setSortings] = useState(0);
  const items = useSteadyOrder(queue.items, sortings);
  const hasUnsafeFurtherDown = items.some(
    ({ unsafe }, place) => unsafe && items[place - 1]?.unsafe === false,
  );
  const [choice, setChoice] = useState<Choice>();
  return (
    <>
      <PagedScreen
        spaced
        title={t('moderation.reports.title')}
        subtitle={total ? t('moderation.reports.open', { count: total }) : undefined}
        list={{ ...queue, items }}
        footer={
          hasUnsafeFurtherDown && (
            <Button
              variant="ink"
              icon="warning"
              label={t('moderation.reports.unsafeFirst')}
              onPress={() => {
                setSortings(sortings + 1);
                list.current?.scrollToOffset({ offset: 0 });
              }}
            />
          )
        }
        listRef={list}
        renderItem={({ item }) => (
          <ReportCard
            group={item}
            now={now}
            onAction={(action) => setChoice({ reported: item, action })}
          />
        )}
        empty={
          <EmptyState
            icon="checkCircle"
            tone="good"
            title={t('moderation.reports.emptyTitle')}
            message={t('moderation.reports.emptyBody')}
          />
        }
      />
      {choice && <Confirmation {...choice} onClose={() => setChoice(undefined)} />}
    </>
  );
}
