import type { ServerFrame } from '@crew-meetup/shared';
import { throttle } from 'es-toolkit';
import type { DomainEvent } from '../adapters/events';
import { findNotice } from '../features/notices/reading';
import { send, sendToAll, type Connection } from './connection';
import type { Hub } from './hub';
import { unreadSender } from './unread';

/** The frame makes every reviewer fetch the queues again. */
const QUEUE_GAP_MS = 1_000;

/** Turns what was committed, on any process, into frames for this process's sockets. */
export function relayEvents(hub: Hub): (event: DomainEvent) => void {
  const { byUser, context } = hub;
  const socketsOf = (userIds: string[]): Connection[] =>
    userIds.flatMap((id) => [...byUser.of(id)]);

  const sendUnread = unreadSender(hub);
  const queueChanged = throttle(
    () => sendToAll(hub.staff, { type: 'queue_changed' }),
    QUEUE_GAP_MS,
  );

  function refreshAndTell(connections: Iterable<Connection>, frame: ServerFrame): void {
    for (const connection of connections) {
      void hub.refresh(connection).then(() => send(connection, frame));
    }
  }

  return (event) => {
    switch (event.type) {
      case 'hang':
        return sendToAll(socketsOf(event.people), { ...event, type: 'hang_state' });
      case 'thread':
        return void hub.rooms.deliver(event.hangId);
      case 'unread':
        return sendUnread(event.hangId, event.userIds);
      case 'waiting':
      case 'notices':
      case 'blocks':
      case 'posts':
        return sendToAll(socketsOf(event.userIds), { type: `${event.type}_changed` });
      case 'account':
        return refreshAndTell(byUser.of(event.userId), { type: 'account_changed' });
      case 'visibility':
        return sendToAll(byUser.of(event.userId), { type: 'account_changed' });
      case 'notice':
        for (const connection of byUser.of(event.userId)) {
          void hub.enqueue(connection, async () => {
            const notice = await findNotice(context, event.noticeId);
            if (notice) send(connection, { type: 'notice', notice });
          });
        }
        return;
      case 'queue':
        return queueChanged();
      case 'resync':
        return refreshAndTell(hub.all, { type: 'resync', spreadMs: hub.spreadMs });
    }
  };
}
