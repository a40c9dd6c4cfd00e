import {
  DAY_MS,
  isOver,
  limits,
  type Hang,
  type HangCard,
  type Message,
} from '@crew-meetup/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/list-screen';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/hooks/account';
import type { Reported } from '@/hooks/people';
import { useSeenUpTo, useThread, useUnsent } from '@/hooks/thread';
import { describeMoment, describeStartAtAirport, steadyClock } from '@/lib/hang-time';
import { continuesRun, followsPause, type Unsent } from '@/lib/thread';
import { describeLine } from '@/lib/thread-lines';
import { Composer } from './composer';
import { MessageBubble, UnsentBubble } from './message-bubble';
import { PinnedArea } from './pinned-area';
import { ChangeLine, TimeHeading } from './thread-lines';
import { FOLLOW_NEWEST, useListEnd } from './use-list-end';

interface ConversationProps {
  hang: HangCard;
  detail: Hang | undefined;
  now: Date;
}

export function Conversation({ hang, detail, now }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { id: hangId, state } = hang;
  const list = useRef<FlashListRef<Message | Unsent>>(null);
  const { isAtEnd, onScroll, showEnd } = useListEnd(list);
  const { messages, query, loadOlder } = useThread(hangId);
  const unsent = useUnsent(hangId);
  const rows = useMemo(() => [...messages, ...unsent], [messages, unsent]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const [reported, setReported] = useState<Reported | null>(null);

  const seenUpTo = useSeenUpTo(hangId, isAtEnd ? messages.at(-1)?.seq : undefined);
  const unseen = messages.filter(
    ({ kind, seq, userId }) => kind === 'text' && seq > seenUpTo && userId !== me.id,
  );
  const last = rows.at(-1);
  const justSaid = last && ('clientId' in last || last.userId === me.id) ? last.body : undefined;
  // The detail's clock is today's, which an old thread may not have been written under.
  const clock = (!isOver(state) && detail?.clock) || steadyClock(hang.utcOffsetMinutes);

  function renderMessage(message: Message, previous: Message | undefined): ReactNode {
    const { id, kind, body, author, userId } = message;
    if (kind !== 'text')
      return <ChangeLine kind={kind} text={describeLine(message, kind, me.id)} />;
    return (
      <MessageBubble
        body={body}
        continues={continuesRun(message, previous)}
        isSelected={selectedId === id}
        onToggle={() => setSelectedId(selectedId === id ? null : id)}
        from={
          userId === me.id
            ? undefined
            : {
                author,
                onOpen: () => author && setOpened({ ...author, via: 'hang', viaId: hangId }),
                onReport: () => setReported({ targetType: 'message', targetId: id }),
              }
        }
      />
    );
  }

  function renderRow(row: Message | Unsent, previous: Message | undefined): ReactNode {
    if ('clientId' in row) return <UnsentBubble body={row.body} />;
    return (
      <>
        {followsPause(row, previous) && (
          <TimeHeading text={describeMoment(new Date(row.sentAt), clock, now)} />
        )}
        {renderMessage(row, previous)}
      </>
    );
  }

  const emptiness = detail?.threadPurged ? 'purged' : isOver(state) ? 'silent' : 'new';
  return (
    <>
      <ListScreen
        title={hang.title}
        subtitle={describeStartAtAirport(hang, now)}
        banner={
          <>
            {!isOver(state) && <PinnedArea hang={hang} />}
            <LastUpdated query={query} />
          </>
        }
        listRef={list}
        data={rows}
        keyExtractor={(row) => ('clientId' in row ? row.clientId : row.id)}
        renderItem={({ item, index }) => <>{renderRow(item, messages[index - 1])}</>}
        maintainVisibleContentPosition={rows.length > 0 ? FOLLOW_NEWEST : { disabled: true }}
        onScroll={onScroll}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="comment"
              title={t(`thread.empty.${emptiness}.title`)}
              message={t(`thread.empty.${emptiness}.body`, {
                days: limits.hang.threadKeptMs / DAY_MS,
              })}
            />
          </QueryState>
        }
        footer={
          <>
            {!isAtEnd && unseen.length > 0 && (
              <Button
                compact
                variant="ink"
                icon="arrowDown"
                label={t('thread.unread', { count: unseen.length })}
                onPress={showEnd}
                style={{ alignSelf: 'center' }}
              />
            )}
            {isOver(state) ? (
              <Banner icon="lock" message={t(`thread.readOnly.${state}`)} />
            ) : (
              <Composer hang={hang} now={now} justSaid={justSaid} onSent={showEnd} />
            )}
          </>
        }
      />
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
