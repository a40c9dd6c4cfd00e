import type { DomainEvent } from '../adapters/events';
import { blockedEitherWay } from '../db/visibility';
import { findNotice } from '../features/notices/notices';
import { send, sendToAll, type Connection } from './connection';
import type { Hub } from './hub';

/** Each of these frames makes a whole airport fetch Home again. */
const REFETCH_GAP_MS = 1_000;

/** Tells of the first change to a key at once, and of those that follow at most once in each gap. */
function throttleByKey(
  tell: (key: string, causes: string[]) => void,
): (key: string, cause?: string) => void {
  const waiting = new Map<string, string[]>();
  function flush(key: string, causes: string[]): void {
    if (causes.length === 0) return void waiting.delete(key);
    waiting.set(key, []);
    setTimeout(() => flush(key, waiting.get(key) ?? []), REFETCH_GAP_MS).unref();
    tell(key, causes);
  }
  return (key, cause = '') => waiting.get(key)?.push(cause) ?? flush(key, [cause]);
}

/** Turns what was committed, on any process, into frames for this process's sockets. */
export function relayEvents(hub: Hub): (event: DomainEvent) => void {
  const { byUser, byAirport, context } = hub;
  const socketsOf = (userIds: string[]): Connection[] =>
    userIds.flatMap((id) => [...byUser.of(id)]);

  const presenceChanged = throttleByKey((airportIata, movers) => {
    // Even the moment at which a blocked person comes or goes is kept back.
    const told = [...byAirport.of(airportIata)].filter(({ viewer }) =>
      movers.some((id) => !blockedEitherWay(viewer.blocks, id)),
    );
    sendToAll(told, { type: 'presence_changed' });
  });
  // To everyone: leaving out those who blocked a guest would tell them where that guest is.
  const hangsChanged = throttleByKey((airportIata) =>
    sendToAll(byAirport.of(airportIata), { type: 'hangs_changed' }),
  );
  const queueChanged = throttleByKey(() => sendToAll(hub.staff, { type: 'queue_changed' }));

  const refreshAndTell = (
    connections: Iterable<Connection>,
    type?: 'account_changed' | 'resync',
  ) => {
    for (const connection of connections) {
      void hub.refresh(connection).then(() => type && send(connection, { type }));
    }
  };

  return (event) => {
    switch (event.type) {
      case 'presence':
        refreshAndTell(byUser.of(event.userId));
        return presenceChanged(event.airportIata, event.userId);
      case 'hang':
        sendToAll(socketsOf(event.people), { ...event, type: 'hang_state' });
        return hangsChanged(event.airportIata);
      case 'thread':
        return void hub.rooms.deliver(event.hangId);
      case 'unread':
        return sendToAll(socketsOf(event.userIds), { type: 'unread_changed' });
      case 'account':
        return refreshAndTell(byUser.of(event.userId), 'account_changed');
      case 'block':
        return refreshAndTell(socketsOf(event.userIds));
      case 'notice':
        for (const connection of byUser.of(event.userId)) {
          void hub.enqueue(connection, async () => {
            const notice = await findNotice(context.db, event.noticeId);
            if (notice) send(connection, { type: 'notice', notice });
          });
        }
        return;
      case 'queue':
        return queueChanged('');
      case 'resync':
        return refreshAndTell(hub.all, 'resync');
    }
  };
}
