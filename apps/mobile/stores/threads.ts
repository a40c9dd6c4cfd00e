import { create } from 'zustand';
import type { Unsubscribe } from '@/lib/emitter';
import { accountStorage } from '@/services/account-storage';
import { socket } from '@/services/socket';
import { onWipe } from './session';

const followers = new Map<string, number>();

/** Several screens can show one thread, and the socket carries it until the last has gone. */
export function followThread(hangId: string): Unsubscribe {
  const subscribe = (): void => void socket.send({ type: 'join_hang', hangId });
  followers.set(hangId, (followers.get(hangId) ?? 0) + 1);
  subscribe();
  const stop = socket.onOpenChange((isOpen) => isOpen && subscribe());
  return () => {
    stop();
    const others = (followers.get(hangId) ?? 1) - 1;
    followers.set(hangId, others);
    if (others === 0) socket.send({ type: 'leave_hang', hangId });
  };
}

const entryFor = (hangId: string): string => `readUpTo/${hangId}`;

const useMarks = create<Record<string, number>>(() => ({}));
onWipe(() => useMarks.setState({}, true));

/** The `seq` of the last message that was on screen. Only this device knows it. */
export const useReadUpTo = (hangId: string): number =>
  useMarks((marks) => marks[hangId]) ?? accountStorage.read<number>(entryFor(hangId)) ?? 0;

export function markRead(hangId: string, seq: number): void {
  accountStorage.write(entryFor(hangId), seq);
  useMarks.setState({ [hangId]: seq });
}
