import type { QueueEntry } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { PillChoice } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { useBadgeWords, useReviewQueue } from '@/hooks/review';
import { timeAgo } from '@/lib/dates';
import { ApplicantSummary } from './applicant-summary';
import { openDesk, QueueSummary } from './queue-summary';

const AIRLINES_AT_FIRST = 5;

interface AirlineChoiceProps {
  airline?: string;
  onChange(airline?: string): void;
}

/** The airlines that have someone waiting, those with most first. */
function AirlineChoice({ airline = '', onChange }: AirlineChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { airlineName } = useBadgeWords();
  const [showsAll, setShowsAll] = useState(false);
  const { airlines = [], total = 0 } = useReviewQueue().firstPage ?? {};
  const listed = airlines.filter(
    ({ airlineCode }, place) => showsAll || place < AIRLINES_AT_FIRST || airlineCode === airline,
  );
  // The chosen one stays once it is cleared, or an empty list would read as an empty queue.
  const isCleared = airline !== '' && !listed.some(({ airlineCode }) => airlineCode === airline);
  if (total === 0 && !isCleared) return null;
  const counts = [
    { airlineCode: '', count: total },
    ...listed,
    ...(isCleared ? [{ airlineCode: airline, count: 0 }] : []),
  ];
  return (
    <Column gap="xs">
      <PillChoice
        label={t('review.history.airline')}
        options={counts.map(({ airlineCode: value, count }) => ({
          value,
          label: `${value ? airlineName(value) : t('review.history.all')} · ${count}`,
        }))}
        value={airline}
        onChange={(value) => onChange(value || undefined)}
      />
      {listed.length < airlines.length && (
        <Button
          compact
          variant="ghost"
          icon="chevronDown"
          label={t('review.queue.moreAirlines')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}

function QueueRow({
  entry,
  now,
  airline,
}: {
  entry: QueueEntry;
  now: Date;
  airline?: string;
}): ReactNode {
  const { t } = useTranslation();
  // Nothing announces a lease that simply runs out.
  const holder = entry.heldBy && new Date(entry.heldBy.until) > now ? entry.heldBy : null;
  const isClosed = entry.isOwn || (holder !== null && !holder.isYou);
  const held =
    holder &&
    t(holder.isYou ? 'review.marks.heldByYou' : 'review.marks.heldBy', { name: holder.name });
  return (
    <Card disabled={isClosed} onPress={() => openDesk({ id: entry.id, airline })}>
      <Row gap="md">
        <Avatar name={entry.profile.displayName} />
        <Column grow>
          <ApplicantSummary entry={entry} nameStyle={{ preset: 'heading' }}>
            <Text preset="caption" color="muted">
              {t('review.queue.sent', { when: timeAgo(entry.submittedAt, now) })}
            </Text>
            {(entry.isOwn || held) && (
              <Text preset="smallLabel" color="accent">
                {held ?? t('review.marks.own')}
              </Text>
            )}
          </ApplicantSummary>
        </Column>
        <Icon name={isClosed ? 'lock' : 'chevronRight'} color="faint" />
      </Row>
    </Card>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [airline, setAirline] = useState<string>();
  const queue = useReviewQueue(airline);
  const now = useNow();
  return (
    <PagedScreen
      spaced
      title={t('review.console.queue')}
      list={queue}
      header={
        <>
          <AirlineChoice airline={airline} onChange={setAirline} />
          {queue.firstPage && <QueueSummary {...queue.firstPage} airline={airline} />}
        </>
      }
      renderItem={({ item }) => <QueueRow entry={item} {...{ now, airline }} />}
    />
  );
}
