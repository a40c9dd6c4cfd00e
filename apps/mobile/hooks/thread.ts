import type { Message } from '@crew-meetup/shared';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { keys } from '@/lib/query-keys';
import { mergeThread, type Heard, type HistoryPage, type Unsent } from '@/lib/thread';
import type { Api } from '@/services/api';
import { useAccount } from './account';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useSocketFrames } from './socket';

interface Thread {
  messages: Message[];
  history: PagedQuery<HistoryPage>;
}

async function fetchHistory(
  api: Api,
  id: string,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const askedAt = Date.now();
  return { ...(await api.listMessages({ params: { id }, query: { cursor } })), askedAt };
}

/** A participant's view of a thread: its history over REST, and what follows over the socket. */
export function useThread(hangId: string): Thread {
  const { api, refresh, threads } = useAccount();
  const [heard, setHeard] = useState<Heard[]>([]);
  const history = usePagedQuery(keys.messages(hangId), (cursor) =>
    fetchHistory(api, hangId, cursor),
  );
  const askedAt = history.firstPage?.askedAt;
  const messages = useMemo(
    () => (askedAt === undefined ? [] : mergeThread(history.items, askedAt, heard)),
    [history.items, askedAt, heard],
  );

  useEffect(() => threads.follow(hangId), [threads, hangId]);

  useSocketFrames((frame) => {
    if (frame.type === 'subscribed' && frame.hangId === hangId) {
      // The socket carries only what comes after `lastSeq`.
      if (frame.lastSeq > (messages.at(-1)?.seq ?? 0)) void refresh(keys.messages(hangId));
    } else if (frame.type === 'message' || frame.type === 'sent') {
      const message = frame.type === 'sent' ? frame.message : frame;
      const entry = { message, at: Date.now() };
      if (message.hangId === hangId) setHeard((earlier) => [...earlier, entry]);
    }
  });

  return { messages, history };
}

export function useReadUpTo(hangId: string): number {
  const { threads, storage } = useAccount();
  return (
    useStore(threads.readUpTo, (marks) => marks[hangId]) ??
    storage.read<number>(`readUpTo/${hangId}`) ??
    0
  );
}

export function useMarkRead(): (hangId: string, seq: number) => void {
  const { threads, storage } = useAccount();
  return useCallback(
    (hangId, seq) => {
      storage.write(`readUpTo/${hangId}`, seq);
      threads.readUpTo.setState({ [hangId]: seq });
    },
    [threads, storage],
  );
}

export const useUnsent = (): Unsent[] =>
  useStore(useAccount().outbox.state, ({ unsent }) => unsent);

export function useTypedMessage(hangId: string): {
  text: string;
  setText(text: string): void;
  sendText(body: string): void;
} {
  const { outbox } = useAccount();
  return {
    text: useStore(outbox.state, ({ typed }) => typed[hangId] ?? ''),
    setText: (text) => outbox.setTyped(hangId, text),
    sendText: (body) => outbox.sendTyped(hangId, body),
  };
}
