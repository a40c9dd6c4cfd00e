import type { Message } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { describeFailure } from '@/lib/failure-words';
import { keys } from '@/lib/query-keys';
import type { CachedThread, Unsent } from '@/lib/thread';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';

interface Thread {
  query: UseQueryResult<CachedThread>;
  messages: Message[];
  loadOlder(): void;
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

  function loadOlder(): void {
    const cursor = query.data?.olderCursor;
    if (cursor)
      threads.loadOlder(hangId, cursor).catch((error) => showToast(describeFailure(error)));
  }

  return { query, messages: query.data?.messages ?? NO_MESSAGES, loadOlder };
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
