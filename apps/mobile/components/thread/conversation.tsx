import { isOver, type Hang, type Message } from '@crew-meetup/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QueryState } from '@/components/data/query-state';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Banner } from '@/components/ui/banner';
import { ListScreen } from '@/components/ui/list-screen';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/hooks/account';
import type { Reported } from '@/hooks/people';
import { useMarkRead, useThread, useUnsent } from '@/hooks/thread';
import { describeMoment } from '@/lib/hang-time';
import { continuesRun, followsPause, type Unsent } from '@/lib/thread';
import { Composer } from './composer';
import { OthersMessage, OwnMessage, ThreadLine } from './message-rows';
import { PinnedArea } from './pinned-area';

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

export function Conversation({ hang, now }: { hang: Hang; now: Date }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const list = useRef<FlashListRef<Message | Unsent>>(null);
  const { messages, query, loadOlder } = useThread(hang.id);
  const unsent = useUnsent();
  const markRead = useMarkRead();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const [reported, setReported] = useState<Reported | null>(null);
  const { state } = hang;
  const timeOf = (instant: string): string =>
    describeMoment(new Date(instant), hang.utcOffsetMinutes, now);
  const showNewest = useCallback(() => list.current?.scrollToEnd({ animated: false }), []);

  const rows = useMemo(
    () => [...messages, ...unsent.filter(({ hangId }) => hangId === hang.id)],
    [messages, unsent, hang.id],
  );

  const isFocused = useIsFocused();
  const lastSeq = messages.at(-1)?.seq;
  useEffect(() => {
    if (isFocused && lastSeq !== undefined) markRead(hang.id, lastSeq);
  }, [markRead, hang.id, isFocused, lastSeq]);

  // The keyboard takes its room from the end of the list.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', showNewest);
    return () => listener.remove();
  }, [showNewest]);

  function renderMessage(message: Message, previous: Message | undefined): ReactNode {
    const { id, kind, body, author } = message;
    if (kind !== 'text') return <ThreadLine text={t(`thread.lines.${kind}`, { size: body })} />;
    const row = { body, continues: continuesRun(message, previous) };
    return (
      <>
        {followsPause(message, previous) && <ThreadLine text={timeOf(message.sentAt)} />}
        {message.userId === me.id ? (
          <OwnMessage {...row} />
        ) : (
          <OthersMessage
            {...row}
            author={author}
            isSelected={selectedId === id}
            onSelect={() => setSelectedId(selectedId === id ? null : id)}
            onOpenAuthor={() => author && setOpened({ ...author, via: 'hang', viaId: hang.id })}
            onReport={() => {
              setSelectedId(null);
              setReported({ targetType: 'message', targetId: id });
            }}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ListScreen
        title={hang.title}
        subtitle={t('hangs.time.atAirport', {
          when: timeOf(hang.startAt),
          airport: hang.airportIata,
        })}
        banner={!isOver(state) && <PinnedArea hang={hang} />}
        listRef={list}
        data={rows}
        keyExtractor={(row) => ('clientId' in row ? row.clientId : row.id)}
        renderItem={({ item, index }) => (
          <>
            {'clientId' in item ? (
              <OwnMessage body={item.body} isUnsent />
            ) : (
              renderMessage(item, messages[index - 1])
            )}
          </>
        )}
        maintainVisibleContentPosition={rows.length > 0 ? FOLLOW_NEWEST : { disabled: true }}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="comment"
              title={t('thread.empty')}
              message={isOver(state) ? undefined : t('thread.emptyHint')}
            />
          </QueryState>
        }
        footer={
          isOver(state) ? (
            <Banner icon="lock" message={t(`thread.readOnly.${state}`)} />
          ) : (
            <Composer hangId={hang.id} onSent={showNewest} />
          )
        }
      />
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
