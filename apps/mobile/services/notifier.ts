import type { Notice } from '@crew-meetup/shared';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { Socket } from './socket';

export interface Notifier {
  /** Starts delivery for the signed-in account, and returns what stops it. */
  register(): Unsubscribe;
  onNotification(listener: (notice: Notice) => void): Unsubscribe;
}

/** Raises what happens while the app is open. Anything else waits on Home and behind its bell. */
export function createLocalNotifier(socket: Socket, isInForeground: () => boolean): Notifier {
  const notifications = createEmitter<Notice>();
  return {
    onNotification: notifications.on,
    register: () =>
      socket.onFrame((frame) => {
        if (frame.type === 'notice' && isInForeground()) notifications.emit(frame.notice);
      }),
  };
}
