import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { stopAll } from '@/lib/emitter';
import { isInForeground, onResume } from '@/services/foreground';
import { createReviewDesk, type DeskState, type ReviewDesk } from '@/stores/review-desk';
import type { Leased } from '@/stores/review-line';
import { useAccount } from './account';
import { useSocketFrames } from './socket';

/** Long enough that a double tap can't decide the next applicant unseen. */
const SETTLE_MS = 300;
/** Nothing announces that another reviewer's lease has run out. */
const LOOK_AGAIN_MS = 30_000;

export interface DeskView extends DeskState {
  desk: ReviewDesk;
  current?: Leased;
  next?: Leased;
  /** The one on screen has been there for a moment, and no undo is about to replace it. */
  isSettled: boolean;
}

/** Holds leases for as long as the screen is open. */
export function useReviewDesk(firstId: string | undefined): DeskView {
  const { api, device } = useAccount();
  const [desk] = useState(() => createReviewDesk(api));
  const state = useStore(desk.state);
  const [current, next] = useStore(desk.line);

  const open = useEffectEvent(() => desk.open(firstId));
  useEffect(() => {
    open();
    return desk.close;
  }, [desk]);

  // Only an empty desk looks for work by itself: renewing a lease changes the queue too, and a
  // desk that nobody is looking at shouldn't keep an applicant from other reviewers.
  const lookForWork = (): void => void (!current && isInForeground() && desk.refill());
  useSocketFrames(({ type }) => ['queue_changed', 'resync'].includes(type) && lookForWork());
  const lookAgain = useEffectEvent(lookForWork);
  useEffect(() => {
    const look = (): void => lookAgain();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    return stopAll(
      () => clearInterval(timer),
      device.onOnlineChange((online) => online && look()),
      onResume(look),
    );
  }, [device]);

  const id = current?.item.id;
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(id), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return { ...state, desk, current, next, isSettled: settledId === id && !state.isUndoing };
}
