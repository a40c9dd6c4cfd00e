import type { ServerFrame } from '@crew-meetup/shared';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { keys, LIVE_KEYS } from '@/lib/query-keys';
import type { AccountServices } from './account-services';
import { followShownAnswers } from './following';

function outdatedBy(frame: ServerFrame): QueryKey[] {
  switch (frame.type) {
    case 'presence_changed':
      return [keys.airport];
    case 'hangs_changed':
      return [keys.airport, keys.hangs];
    case 'hang_state':
      // A message may have been hidden, or its author suspended.
      return [keys.hang(frame.hangId), keys.messages(frame.hangId), keys.allMyHangs];
    case 'notice':
      return frame.notice.hangId
        ? [keys.notices, keys.hang(frame.notice.hangId), keys.allMyHangs]
        : [keys.notices, keys.me];
    case 'waiting_changed':
      return [keys.allMyHangs];
    case 'blocks_changed':
      return [keys.blocks, keys.content];
    case 'posts_changed':
      return [keys.feeds, keys.posts, keys.allComments];
    case 'account_changed':
      return [keys.me, keys.notices];
    case 'queue_changed':
      return [keys.staff];
    default:
      return [];
  }
}

export interface LiveUpdates {
  start(): Unsubscribe;
}

export function createLiveUpdates(services: AccountServices): LiveUpdates {
  const { socket, refresh, queryClient } = services;
  const { isOnline, onResume, onOnlineChange } = services.device;
  let wasOffline = false;
  let pauseMs = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  /** Frames may have been missed. Where every app missed them, each waits its own time. */
  function catchUp(): void {
    wasOffline = false;
    pause ??= setTimeout(fetchMissed, pauseMs);
  }

  function endPause(): void {
    clearTimeout(pause);
    pause = undefined;
    pauseMs = 0;
  }

  /** Home is left out, since following it brings the difference. */
  function fetchMissed(): void {
    endPause();
    const missed = [keys.me, ...LIVE_KEYS]
      .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
      .map(([queryKey]) => queryKey)
      .filter((queryKey) => !partialMatchKey(queryKey, keys.homes));
    void refresh(...missed);
  }

  /** Keeps the socket up, and the cache in step with it. */
  function start(): Unsubscribe {
    const stop = stopAll(
      followShownAnswers(services),
      socket.onFrame((frame) => void refresh(...outdatedBy(frame))),
      socket.onFrame((frame) => {
        if ('spreadMs' in frame) pauseMs = Math.random() * (frame.spreadMs ?? 0);
        if (frame.type === 'resync') catchUp();
      }),
      socket.onOpenChange((isOpen) => isOpen && catchUp()),
      // A refused handshake hides its status. Asking over REST ends a dead session and its retries.
      // Some networks let no WebSocket through, so catching up can't wait for one.
      socket.onLoss(() => (wasOffline ? catchUp() : void refresh(keys.me))),
      onOnlineChange((online) => {
        wasOffline = true;
        if (online) socket.connect();
        else socket.disconnect();
      }),
      onResume(() => isOnline() && socket.connect()),
      socket.disconnect,
      endPause,
    );
    if (isOnline()) socket.connect();
    return stop;
  }

  return { start };
}
