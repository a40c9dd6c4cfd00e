import type { QueueEntry } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Avatar } from '@/components/ui/avatar';
import { Column, Divider, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { useReviewQueue } from '@/hooks/review';
import { timeAgo } from '@/lib/dates';
import { space } from '@/theme';
import { ApplicantSummary } from './applicant-summary';
import { QueueSummary } from './queue-summary';

function QueueRow({ entry, now }: { entry: QueueEntry; now: Date }): ReactNode {
  const { t } = useTranslation();
  // Nothing announces a lease that simply runs out.
  const holder = entry.heldBy && new Date(entry.heldBy.until) > now ? entry.heldBy : null;
  const isClosed = entry.isOwn || (holder !== null && !holder.isYou);
  return (
    <Tappable
      disabled={isClosed}
      onPress={() => router.navigate(`/staff/review?id=${entry.id}`)}
      style={{ paddingVertical: space.md }}
    >
      <Row gap="md">
        <Avatar name={entry.profile.displayName} />
        <Column grow>
          <ApplicantSummary entry={entry} nameStyle={{ preset: 'strong' }}>
            <Row wrap>
              <Text preset="caption" color="muted">
                {t('review.queue.sent', { when: timeAgo(entry.submittedAt, now) })}
              </Text>
              {entry.isOwn && <Tag label={t('review.marks.own')} />}
              {holder && (
                <Tag
                  tone="accent"
                  icon="eye"
                  label={t(holder.isYou ? 'review.marks.heldByYou' : 'review.marks.heldBy', {
                    name: holder.name,
                  })}
                />
              )}
            </Row>
          </ApplicantSummary>
        </Column>
        <Icon name={isClosed ? 'lock' : 'chevronRight'} color="faint" />
      </Row>
    </Tappable>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const now = useNow();
  return (
    <PagedScreen
      title={t('review.console.queue')}
      list={queue}
      header={queue.firstPage && <QueueSummary {...queue.firstPage} />}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <QueueRow entry={item} now={now} />}
    />
  );
}
