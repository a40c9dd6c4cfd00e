import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';

interface QueueSummaryProps {
  total: number;
  oldestSubmittedAt: string | null;
}

export function QueueSummary({ total, oldestSubmittedAt }: QueueSummaryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={total ? 'inbox' : 'checkCircle'}
          tone={total ? 'accent' : 'good'}
          size={52}
        />
        <Column grow style={{ gap: 0 }}>
          <Text preset="title" level={2}>
            {total ? t('review.queue.waiting', { count: total }) : t('review.queue.clear')}
          </Text>
          <Text preset="detail" color="muted">
            {oldestSubmittedAt
              ? t('review.queue.oldest', { when: timeAgo(oldestSubmittedAt, now) })
              : t('review.queue.clearNote')}
          </Text>
        </Column>
      </Row>
      {total > 0 && (
        <Button label={t('review.queue.next')} onPress={() => router.navigate('/staff/review')} />
      )}
    </Card>
  );
}
