import type { Message } from '@crew-meetup/shared';
import { useEffect, useMemo, useState } from 'react';
import { keys } from '@/lib/query-keys';
import { mergeThread, type Heard, type HistoryPage } from '@/lib/thread';
import { api } from '@/services/api';
import { refresh } from '@/stores/query-client';
import { followThread } from '@/stores/threads';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useSocketFrames } from './useSocket';

interface Thread {
  messages: Message[];
  history: PagedQuery<HistoryPage>;
}

async function fetchHistory(id: string, cursor: string | undefined): Promise<HistoryPage> {
  const askedAt = Date.now();
  return { ...(await api.listMessages({ params: { id }, query: { cursor } })), askedAt };
}

/** A participant's view of a thread: its history over REST, and what follows over the socket. */
export function useThread(hangId: string): Thread {
  const [heard, setHeard] = useState<Heard[]>([]);
  const history = usePagedQuery(keys.messages(hangId), (cursor) => fetchHistory(hangId, cursor));
  const askedAt = history.firstPage?.askedAt;
  const messages = useMemo(
    () => (askedAt === undefined ? [] : mergeThread(history.items, askedAt, heard)),
    [history.items, askedAt, heard],
  );

  useEffect(() => followThread(hangId), [hangId]);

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
