import type { Notice } from '@crew-meetup/shared';
import { createEmitter, stopAll, type Unsubscribe } from '@/lib/emitter';
import type { Api } from './api';
import { isInForeground } from './foreground';
import type { Socket } from './socket';

export interface Notifier {
  /** Starts delivery for the signed-in account, and returns what stops it. */
  register(): Unsubscribe;
  onNotification(listener: (notice: Notice) => void): Unsubscribe;
}

/** Raises each notice once while the app is open: live ones, and those stored meanwhile. */
export function createLocalNotifier(api: Api, socket: Socket): Notifier {
  const notifications = createEmitter<Notice>();
  return {
    onNotification: notifications.on,

    register() {
      const raised = new Set<string>();
      let isRegistered = true;

      async function deliver(notices: Notice[]): Promise<void> {
        const unread = notices.filter(({ readAt }) => readAt === null);
        // Raised in the background, it would be gone unseen. Resuming reconnects, and so catches up.
        if (!isRegistered || !isInForeground() || unread.length === 0) return;
        for (const notice of unread.filter(({ id }) => !raised.has(id))) {
          raised.add(notice.id);
          notifications.emit(notice);
        }
        await api.readNotices({ body: { ids: unread.map(({ id }) => id) } });
      }

      // What fails stays unread on the server, and the next reconnect tries again.
      const leaveForLater = (): void => undefined;
      const catchUp = (): void =>
        void api
          .listNotices()
          .then(({ items }) => deliver(items.reverse()))
          .catch(leaveForLater);

      catchUp();
      return stopAll(
        () => (isRegistered = false),
        socket.onOpenChange((isOpen) => isOpen && catchUp()),
        socket.onFrame((frame) => {
          if (frame.type === 'notice') deliver([frame.notice]).catch(leaveForLater);
          if (frame.type === 'resync') catchUp();
        }),
      );
    },
  };
}
