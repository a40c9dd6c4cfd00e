import { router, useFocusEffect } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { stopAll } from '@/lib/emitter';
import { createReviewDesk, type DeskState, type ReviewDesk } from '@/sync/review-desk';
import type { Leased } from '@/sync/review-leases';
import { useAccount } from './account';

/** Nothing announces that another reviewer's lease has run out. */
const LOOK_AGAIN_MS = 30_000;

export interface DeskView extends DeskState {
  desk: ReviewDesk;
  current?: Leased;
  next?: Leased;
}

/** Holds leases for as long as the screen is open. `wantedId` comes from the screen's address. */
export function useReviewDesk(wantedId: string | undefined, airline: string | undefined): DeskView {
  const account = useAccount();
  const { device, socket } = account;
  const [desk] = useState(() => createReviewDesk(account, account.unsentDecisions, airline));
  const state = useStore(desk.state);
  const [current, next] = useStore(desk.leases);

  useEffect(() => desk.open(), [desk]);
  useEffect(() => {
    if (wantedId) desk.show(wantedId);
  }, [desk, wantedId]);
  // The address named only where to start: a reload shouldn't go back there once it is decided.
  const isWantedDecided = wantedId !== undefined && state.last?.leased.item.id === wantedId;
  useEffect(() => {
    if (isWantedDecided) router.setParams({ id: undefined });
  }, [isWantedDecided]);
  useFocusEffect(desk.renew);

  // Only an empty desk looks for work by itself: renewing a lease changes the queue too, and a
  // desk that nobody is looking at shouldn't keep an applicant from other reviewers.
  const catchUp = useEffectEvent(() => {
    if (current) desk.reread();
    else if (device.isInForeground()) desk.refill();
  });
  useEffect(() => {
    const look = (): void => catchUp();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    return stopAll(
      () => clearInterval(timer),
      socket.onFrame(({ type }) => ['queue_changed', 'resync'].includes(type) && look()),
      device.onOnlineChange((online) => online && look()),
      device.onResume(look),
    );
  }, [device, socket]);

  return { ...state, desk, current, next };
}
