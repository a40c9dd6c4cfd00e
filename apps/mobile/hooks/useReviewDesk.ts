import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { onReconnect } from '@/stores/connectivity';
import { createReviewDesk, type DeskState, type ReviewDesk } from '@/stores/review-desk';
import type { Leased } from '@/stores/review-line';
import { useSocketFrames } from './useSocket';

/** Long enough that a double tap can't decide the next applicant unseen. */
const SETTLE_MS = 300;
/** Nothing announces that another reviewer's lease has run out. */
const LOOK_AGAIN_MS = 30_000;

export interface DeskView extends DeskState {
  desk: ReviewDesk;
  current?: Leased;
  /** The one on screen has been there for a moment, and no undo is about to replace it. */
  isSettled: boolean;
}

/** Holds leases for as long as the screen is open. */
export function useReviewDesk(firstId: string | undefined): DeskView {
  const [desk] = useState(createReviewDesk);
  const state = useStore(desk.state);
  const current = useStore(desk.line, ([first]) => first);

  const open = useEffectEvent(() => desk.open(firstId));
  useEffect(() => {
    open();
    return desk.close;
  }, [desk]);

  useEffect(() => onReconnect(() => desk.refill()), [desk]);
  useSocketFrames(({ type }) => {
    // Renewing a lease changes the queue too, so only an empty desk may answer by leasing.
    if (!current && (type === 'queue_changed' || type === 'resync')) desk.refill();
  });

  const id = current?.item.id;
  useEffect(() => {
    const timer = id ? undefined : setInterval(() => desk.refill(), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [desk, id]);

  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(id), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return { ...state, desk, current, isSettled: settledId === id && !state.isUndoing };
}
