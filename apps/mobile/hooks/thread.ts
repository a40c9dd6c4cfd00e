import type { Message } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { describeFailure } from '@/lib/failure-words';
import { keys } from '@/lib/query-keys';
import type { CachedThread, Unsent } from '@/lib/thread';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useOnline } from './online';

interface Thread {
  query: UseQueryResult<CachedThread>;
  messages: Message[];
  loadOlder(): Promise<void>;
}

const NO_MESSAGES: Message[] = [];

/** A participant's view of a thread, which stays current while it is shown. */
export function useThread(hangId: string): Thread {
  const { threads } = useAccount();
  const query = useQuery({
    queryKey: keys.messages(hangId),
    queryFn: () => threads.fetchAfresh(hangId),
  });
  useEffect(() => threads.follow(hangId), [threads, hangId]);

  async function loadOlder(): Promise<void> {
    // A list asks only once, and the disk's copy has no cursor until the fetch under way brings it.
    const { data } = query.isFetching ? await query.refetch({ cancelRefetch: false }) : query;
    const cursor = data?.olderCursor;
    if (!cursor) return;
    await threads.loadOlder(hangId, cursor).catch((error) => showToast(describeFailure(error)));
  }

  return { query, messages: query.data?.messages ?? NO_MESSAGES, loadOlder };
}

/**
 * The `seq` up to which the member has seen the thread, which the server is told. `newestInView`
 * is undefined while the thread's end is scrolled out of sight.
 */
export function useSeenUpTo(hangId: string, newestInView: number | undefined): number {
  const { api, device } = useAccount();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(device.onResume, device.isInForeground);
  const isOnline = useOnline();
  const [seq, setSeq] = useState(0);
  if (isFocused && isInForeground && newestInView && newestInView > seq) setSeq(newestInView);
  useEffect(() => {
    if (seq === 0 || !isOnline) return;
    // After a failure the messages stay unread, until the next message or visit.
    api.setReadMark({ params: { id: hangId }, body: { seq } }).catch(() => undefined);
  }, [api, hangId, seq, isOnline]);
  return seq;
}

export function useUnsent(hangId: string): Unsent[] {
  const all = useStore(useAccount().outbox.state, ({ unsent }) => unsent);
  return useMemo(() => all.filter((message) => message.hangId === hangId), [all, hangId]);
}

export function useTypedMessage(hangId: string): {
  text: string;
  setText(text: string): void;
  sendText(body: string): void;
} {
  const { outbox } = useAccount();
  return {
    text: useStore(outbox.state, ({ typed }) => typed[hangId] ?? ''),
    setText: (text) => outbox.setTyped(hangId, text),
    sendText: (body) => outbox.send(hangId, body),
  };
}
