import type { ServerFrame } from '@crew-meetup/shared';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useAccount } from './account';

export function useSocketOpen(): boolean {
  const { socket } = useAccount();
  return useSyncExternalStore(socket.onOpenChange, socket.isOpen);
}

export function useSocketFrames(listener: (frame: ServerFrame) => void): void {
  const { socket } = useAccount();
  const onFrame = useEffectEvent(listener);
  useEffect(() => socket.onFrame((frame) => onFrame(frame)), []);
}
