import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { useShownWritings, type Reported } from '@/hooks/people';
import { timeAgo } from '@/lib/dates';
import { ReportableText } from './reportable-text';

export function ShownWritingsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const writings = useShownWritings();
  const [reported, setReported] = useState<Reported | null>(null);
  return (
    <>
      <PagedScreen
        spaced
        title={t('people.seenPosts.title')}
        header={
          writings.items.length > 0 && <Text color="muted">{t('people.seenPosts.intro')}</Text>
        }
        list={writings}
        renderItem={({ item: { id, targetType, title, body, createdAt } }) => (
          <ReportableText
            caption={`${title ?? t('people.seenPosts.comment')} · ${timeAgo(createdAt, now)}`}
            text={body}
            reportLabel={t('people.seenPosts.report', { text: title ?? body })}
            onReport={() => setReported({ targetType, targetId: id })}
          />
        )}
        empty={
          <EmptyState
            icon="flag"
            title={t('people.seenPosts.emptyTitle')}
            message={t('people.seenPosts.emptyBody')}
          />
        }
      />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
