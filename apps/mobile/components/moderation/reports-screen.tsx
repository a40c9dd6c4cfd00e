import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/states';
import { useReportQueue, useResolution, type Resolution } from '@/hooks/moderation';
import { useNow } from '@/hooks/now';
import { ReportCard } from './report-card';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const queue = useReportQueue();
  const total = queue.firstPage?.total;
  const [asked, setAsked] = useState<Resolution>();
  const resolution = useResolution(() => setAsked(undefined));
  return (
    <>
      <PagedScreen
        spaced
        title={t('moderation.reports.title')}
        subtitle={total ? t('moderation.reports.open', { count: total }) : undefined}
        list={queue}
        renderItem={({ item }) => (
          <ReportCard
            group={item}
            now={now}
            onAction={(action) =>
              setAsked({ id: item.id, action, name: item.author?.displayName ?? '' })
            }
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
      {asked && (
        <ConfirmSheet
          open
          destructive={asked.action !== 'dismiss'}
          title={t(`moderation.reports.confirm.${asked.action}.title`, { name: asked.name })}
          message={t(`moderation.reports.confirm.${asked.action}.body`)}
          confirmLabel={t(`moderation.reports.actions.${asked.action}`)}
          busy={resolution.isPending}
          onConfirm={() => resolution.run(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
