import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { Card } from '@/components/ui/card';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Tag } from '@/components/ui/tag';
import { useReportQueue } from '@/hooks/moderation';
import { useReviewQueue } from '@/hooks/review';
import { QueueSummary } from './queue-summary';
import { UnsentDecisionsNote } from './recent-decisions';

const SECTIONS = [
  [
    'verification',
    [
      ['queue', 'badge'],
      ['history', 'history'],
    ],
  ],
  [
    'moderation',
    [
      ['reports', 'flag'],
      ['suspensions', 'ban'],
      ['founding', 'star'],
    ],
  ],
] as const;

export function ConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, firstPage } = useReviewQueue();
  const reports = useReportQueue().firstPage?.total;
  const openReports = reports ? (
    <Tag tone="danger" label={t('review.console.openReports', { count: reports })} />
  ) : undefined;
  return (
    <Screen title={t('review.console.title')} banner={<LastUpdated query={query} />}>
      <UnsentDecisionsNote />
      <QueryState query={query}>{firstPage && <QueueSummary {...firstPage} />}</QueryState>
      {SECTIONS.map(([section, pages]) => (
        <Fragment key={section}>
          <SectionHeading title={t(`review.console.${section}`)} />
          <Card rows>
            {pages.map(([page, icon]) => (
              <ItemRow
                key={page}
                icon={icon}
                title={t(`review.console.${page}`)}
                subtitle={t(`review.console.${page}Note`)}
                trailing={page === 'reports' ? openReports : undefined}
                onPress={() => router.push(`/staff/${page}`)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
