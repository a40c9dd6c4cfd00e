import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '@/lib/emitter';
import type { AccountServices } from './account-services';

export interface Threads {
  /** Several screens can show one thread, and the socket carries it until the last has gone. */
  follow(hangId: string): Unsubscribe;
  /** By hang, the `seq` of the last message that was on screen since the app started. */
  readUpTo: StoreApi<Record<string, number>>;
  start(): Unsubscribe;
}

export function createThreads({ socket }: AccountServices): Threads {
  const followers = new Map<string, number>();
  const subscribe = (hangId: string): void => void socket.send({ type: 'join_hang', hangId });
  return {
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
    readUpTo: createStore(() => ({})),
    start: () =>
      socket.onOpenChange((isOpen) => isOpen && [...followers.keys()].forEach(subscribe)),
  };
}
