import type { ServerFrame } from '@crew-meetup/shared';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { socket } from '@/services/socket';

export const useSocketOpen = (): boolean =>
  useSyncExternalStore(socket.onOpenChange, socket.isOpen);

export function useSocketFrames(listener: (frame: ServerFrame) => void): void {
  const onFrame = useEffectEvent(listener);
  useEffect(() => socket.onFrame((frame) => onFrame(frame)), []);
}
