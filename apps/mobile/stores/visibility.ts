import { create } from 'zustand';
import { keys } from '@/lib/query-keys';
import { accountStorage } from '@/services/account-storage';
import { api } from '@/services/api';
import { refresh } from './query-client';
import { onWipe, setMe } from './session';
import { currentMe } from './session-state';

const QUEUED_HIDE = 'queuedHide';

/** `hideQueued`: the member went invisible, and the server hasn't confirmed it yet. */
export const useVisibilityStore = create(() => ({ hideQueued: false }));
onWipe(() => useVisibilityStore.setState({ hideQueued: false }));

function setHideQueued(hideQueued: boolean): void {
  accountStorage.write(QUEUED_HIDE, hideQueued || undefined);
  useVisibilityStore.setState({ hideQueued });
}

export const isVisible = (): boolean =>
  currentMe()?.visible === true && !useVisibilityStore.getState().hideQueued;

let lastWrite: Promise<unknown> = Promise.resolve();
let latestChoice = 0;

/** One at a time, so that the member's last tap is also the last that the server hears. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const turn = lastWrite.then(write);
  lastWrite = turn.catch(() => undefined);
  return turn;
}

/** Sends a queued "go invisible", also one left by an earlier run. If it fails, it stays queued. */
export async function sendQueuedHide(): Promise<void> {
  if (!accountStorage.read(QUEUED_HIDE)) return;
  useVisibilityStore.setState({ hideQueued: true });
  await inTurn(async () => {
    if (!useVisibilityStore.getState().hideQueued) return;
    const choice = latestChoice;
    setMe(await api.setVisibility({ body: { visible: false } }));
    if (choice === latestChoice) setHideQueued(false);
  }).catch(() => undefined);
}

/** Takes effect on the device at once, online or not. */
export function goInvisible(): Promise<void> {
  latestChoice += 1;
  setHideQueued(true);
  return sendQueuedHide();
}

export function goVisible(airport: string | null): Promise<void> {
  const choice = (latestChoice += 1);
  return inTurn(async () => {
    setMe(await api.setVisibility({ body: { visible: true, airportIata: airport ?? undefined } }));
    if (choice === latestChoice) setHideQueued(false);
    void refresh(keys.airport);
  });
}
