import { createStore, type StoreApi } from 'zustand';
import { keys } from '@/lib/query-keys';
import type { AccountServices } from './account-services';

const QUEUED_HIDE = 'queuedHide';

export interface VisibilityWrites {
  choice: StoreApi<{ hideQueued: boolean }>;
  isVisible(): boolean;
  sendQueuedHide(): Promise<void>;
  goInvisible(): Promise<void>;
  goVisible(airport: string | null): Promise<void>;
}

export function createVisibility({
  api,
  storage,
  currentMe,
  setMe,
  refresh,
}: AccountServices): VisibilityWrites {
  /** `hideQueued`: the member went invisible, and the server hasn't confirmed it yet. */
  const store = createStore(() => ({ hideQueued: false }));

  function setHideQueued(hideQueued: boolean): void {
    storage.write(QUEUED_HIDE, hideQueued || undefined);
    store.setState({ hideQueued });
  }

  const isVisible = (): boolean => currentMe()?.visible === true && !store.getState().hideQueued;

  let lastWrite: Promise<unknown> = Promise.resolve();
  let latestChoice = 0;

  /** One at a time, so that the member's last tap is also the last that the server hears. */
  function inTurn(write: () => Promise<void>): Promise<void> {
    const turn = lastWrite.then(write);
    lastWrite = turn.catch(() => undefined);
    return turn;
  }

  /** Sends a queued "go invisible", also one left by an earlier run. If it fails, it stays queued. */
  async function sendQueuedHide(): Promise<void> {
    if (!storage.read(QUEUED_HIDE)) return;
    store.setState({ hideQueued: true });
    await inTurn(async () => {
      if (!store.getState().hideQueued) return;
      const choice = latestChoice;
      setMe(await api.setVisibility({ body: { visible: false } }));
      if (choice === latestChoice) setHideQueued(false);
    }).catch(() => undefined);
  }

  /** Takes effect on the device at once, online or not. */
  function goInvisible(): Promise<void> {
    latestChoice += 1;
    setHideQueued(true);
    return sendQueuedHide();
  }

  function goVisible(airport: string | null): Promise<void> {
    const choice = (latestChoice += 1);
    return inTurn(async () => {
      setMe(
        await api.setVisibility({ body: { visible: true, airportIata: airport ?? undefined } }),
      );
      if (choice === latestChoice) setHideQueued(false);
      void refresh(keys.airport);
    });
  }

  return { choice: store, isVisible, sendQueuedHide, goInvisible, goVisible };
}
