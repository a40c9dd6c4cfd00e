import type { ServerFrame } from '@crew-meetup/shared';
import type { QueryKey } from '@tanstack/react-query';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { keys } from '@/lib/query-keys';
import type { AccountServices } from './account-services';

const EVERYTHING = [keys.me, keys.notices, keys.plans, keys.blocks, keys.content, keys.staff];

function outdatedBy(frame: ServerFrame): QueryKey[] {
  switch (frame.type) {
    case 'presence_changed':
      return [keys.airport];
    case 'hangs_changed':
      return [keys.airport, keys.hangs];
    case 'hang_state':
      // A message may have been hidden, or its author suspended.
      return [keys.airport, keys.hang(frame.hangId), keys.messages(frame.hangId), keys.allMyHangs];
    case 'notice':
      return frame.notice.hangId
        ? [keys.notices, keys.airport, keys.hang(frame.notice.hangId), keys.allMyHangs]
        : [keys.notices, keys.me];
    case 'unread_changed':
      return [keys.allMyHangs];
    case 'account_changed':
      return [keys.me, keys.notices];
    case 'queue_changed':
      return [keys.staff];
    case 'resync':
      return EVERYTHING;
    default:
      return [];
  }
}

export interface LiveUpdates {
  start(): Unsubscribe;
}

export function createLiveUpdates({ socket, refresh, device }: AccountServices): LiveUpdates {
  const { isOnline, onResume, onOnlineChange } = device;
  /** Keeps the socket up, and the cache in step with it. */
  function start(): Unsubscribe {
    const stop = stopAll(
      socket.onFrame((frame) => void refresh(...outdatedBy(frame))),
      socket.onOpenChange((isOpen) => isOpen && void refresh(...EVERYTHING)),
      // A refused handshake hides its status. Asking over REST ends a dead session and its retries.
      socket.onLoss(() => void refresh(keys.me)),
      onOnlineChange((online) => (online ? socket.connect() : socket.disconnect())),
      onResume(() => isOnline() && socket.connect()),
      socket.disconnect,
    );
    if (isOnline()) socket.connect();
    return stop;
  }

  return { start };
}
