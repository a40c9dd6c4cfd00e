import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { StatusHero } from '@/components/verification/status-hero';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';

interface QueueSummaryProps {
  total: number;
  oldestSubmittedAt: string | null;
  airline?: string;
}

export const openDesk = (params: { id?: string; airline?: string }): void =>
  router.navigate({ pathname: '/staff/review', params });

export function QueueSummary({ total, oldestSubmittedAt, airline }: QueueSummaryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (!oldestSubmittedAt) {
    return (
      <StatusHero
        icon="checkCircle"
        tone="lime"
        title={t('review.queue.clear')}
        body={t('review.queue.clearNote')}
      />
    );
  }
  return (
    <StatusHero
      title={t('review.queue.waiting', { count: total })}
      body={t('review.queue.oldest', { when: timeAgo(oldestSubmittedAt, now) })}
    >
      <Button label={t('review.queue.next')} onPress={() => openDesk({ airline })} />
    </StatusHero>
  );
}
