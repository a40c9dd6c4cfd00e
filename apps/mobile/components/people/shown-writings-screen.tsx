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
        title={t('people.opened.title')}
        header={writings.items.length > 0 && <Text color="muted">{t('people.opened.intro')}</Text>}
        list={writings}
        renderItem={({ item: { id, targetType, title, body, createdAt } }) => (
          <ReportableText
            caption={`${title ?? t('people.opened.comment')} · ${timeAgo(createdAt, now)}`}
            text={body}
            reportLabel={t('people.opened.report', { text: title ?? body })}
            onReport={() => setReported({ targetType, targetId: id })}
          />
        )}
        empty={
          <EmptyState
            icon="flag"
            title={t('people.opened.emptyTitle')}
            message={t('people.opened.emptyBody')}
          />
        }
      />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
