import { useSyncExternalStore } from 'react';
import { useAccount } from './account';

export function useSocketOpen(): boolean {
  const { socket } = useAccount();
  return useSyncExternalStore(socket.onOpenChange, socket.isOpen);
}
