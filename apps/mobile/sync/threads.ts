import { messageSchema, type Message, type ServerFrame } from '@crew-meetup/shared';
import pLimit from 'p-limit';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { cacheUnread } from '@/lib/hang-cache';
import { keys } from '@/lib/query-keys';
import { withMessages, type CachedThread } from '@/lib/thread';
import type { AccountServices } from './account-services';

/** Keeps threads in the query cache: their history over REST, and what follows over the socket. */
export interface Threads {
  /** The server has the last word on all that is cached, so a hidden or blocked message goes. */
  fetchAfresh(hangId: string): Promise<CachedThread>;
  loadOlder(hangId: string, cursor: string): Promise<void>;
  /** Several screens can show one thread, and the socket carries it until the last has gone. */
  follow(hangId: string): Unsubscribe;
  /** For a hang that the member is no longer in, whose thread must not stay on the phone. */
  forget(hangId: string): void;
  start(): Unsubscribe;
}

export function createThreads({ api, socket, queryClient, refresh }: AccountServices): Threads {
  const followers = new Map<string, number>();
  const inTurn = pLimit(1);
  const subscribe = (hangId: string): void => void socket.send({ type: 'join_hang', hangId });
  const cached = (hangId: string): CachedThread | undefined =>
    queryClient.getQueryData(keys.messages(hangId));
  const lastSeqOf = (hangId: string): number => cached(hangId)?.messages.at(-1)?.seq ?? 0;
  const change = (hangId: string, update: (thread: CachedThread) => CachedThread): void =>
    void queryClient.setQueryData<CachedThread>(keys.messages(hangId), (it) => it && update(it));
  const forget = (hangId: string): void =>
    queryClient.removeQueries({ queryKey: keys.messages(hangId) });

  async function fetchPage(id: string, cursor?: string): Promise<CachedThread> {
    const { items, nextCursor } = await api.listMessages({ params: { id }, query: { cursor } });
    return { messages: items, olderCursor: nextCursor };
  }

  async function fetchAfresh(hangId: string): Promise<CachedThread> {
    const knownUpTo = lastSeqOf(hangId);
    const cachedWhere = (test: (seq: number) => boolean): Message[] =>
      cached(hangId)?.messages.filter(({ seq }) => test(seq)) ?? [];
    let thread = await fetchPage(hangId);
    while (
      thread.olderCursor &&
      thread.messages.length < cachedWhere((seq) => seq <= knownUpTo).length
    ) {
      thread = withMessages(await fetchPage(hangId, thread.olderCursor), thread.messages);
    }
    const cameMeanwhile = cachedWhere((seq) => seq > knownUpTo);
    return withMessages(thread, cameMeanwhile);
  }

  async function loadOlder(hangId: string, cursor: string): Promise<void> {
    const isNext = (): boolean => cached(hangId)?.olderCursor === cursor;
    const older = isNext() && (await fetchPage(hangId, cursor));
    if (older && isNext()) change(hangId, ({ messages }) => withMessages(older, messages));
  }

  function add(message: Message): void {
    const key = keys.messages(message.hangId);
    // Until a fetch has succeeded, messages before this one may be missing.
    if (queryClient.getQueryState(key)?.status !== 'success') void refresh(key);
    change(message.hangId, (thread) => withMessages(thread, [message]));
  }

  function setUnread(hangId: string, unread: number): void {
    cacheUnread(queryClient, hangId, unread);
    // An answer on its way may carry an older count.
    const counting = [keys.hang(hangId), keys.allMyHangs];
    void refresh(...counting.filter((queryKey) => queryClient.isFetching({ queryKey })));
  }

  function receive(frame: ServerFrame): void {
    switch (frame.type) {
      case 'message':
        return add(messageSchema.parse(frame));
      case 'sent':
        return add(frame.message);
      case 'unread':
        return setUnread(frame.hangId, frame.unread);
      case 'subscribed':
        // The socket carries only what comes after `lastSeq`.
        if (frame.lastSeq > lastSeqOf(frame.hangId)) void refresh(keys.messages(frame.hangId));
        return;
      case 'notice':
        if (frame.notice.kind === 'hang_removed' && frame.notice.hangId)
          forget(frame.notice.hangId);
    }
  }

  return {
    fetchAfresh,
    forget,
    loadOlder: (hangId, cursor) => inTurn(loadOlder, hangId, cursor),
    follow(hangId) {
      followers.set(hangId, (followers.get(hangId) ?? 0) + 1);
      subscribe(hangId);
      return () => {
        const others = (followers.get(hangId) ?? 1) - 1;
        if (others > 0) return void followers.set(hangId, others);
        followers.delete(hangId);
        socket.send({ type: 'leave_hang', hangId });
      };
    },
    start: () =>
      stopAll(
        socket.onOpenChange((isOpen) => isOpen && [...followers.keys()].forEach(subscribe)),
        socket.onFrame(receive),
      ),
  };
}
